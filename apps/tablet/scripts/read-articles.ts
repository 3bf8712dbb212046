import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import * as v from 'valibot';
import { SECTIONS, type Article } from '../src/features/library/article';

const FrontMatter = v.strictObject({
  title: v.string(),
  summary: v.string(),
  terms: v.optional(v.string(), ''),
  order: v.pipe(v.string(), v.digits(), v.transform(Number)),
});

function readArticle(folder: string, section: string, name: string): [number, Article] {
  const bytes = readFileSync(path.join(folder, section, name));
  const text = new TextDecoder().decode(bytes).replaceAll('\r\n', '\n');
  const [, head = '', body = ''] = /^---\n(.*?)\n---\n(.*)$/s.exec(text) ?? [];
  const fields = [...head.matchAll(/^(\w+): *(.*\S)/gm)].map(([, key, value]) => [key, value]);
  const parsed = v.safeParse(FrontMatter, Object.fromEntries(fields));
  if (!parsed.success)
    throw new Error(`Bad front matter in ${section}/${name}:\n${v.summarize(parsed.issues)}`);

  const { title, summary, terms, order } = parsed.output;
  const id = `${section}/${path.basename(name, '.md')}`;
  return [
    order,
    { id, section, title, summary, terms: terms.split(/, */).filter(Boolean), body: body.trim() },
  ];
}

/** Every article under `folder`, in the order of the topic tree. */
export function readArticles(folder: string): Article[] {
  return SECTIONS.flatMap(({ id }) =>
    readdirSync(path.join(folder, id))
      .filter((name) => name.endsWith('.md'))
      .map((name) => readArticle(folder, id, name))
      .sort(([first], [second]) => first - second)
      .map(([, article]) => article),
  );
}
