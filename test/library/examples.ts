import path from 'node:path';
import { readArticles } from '../../apps/tablet/scripts/read-articles';

export interface Example {
  name: string;
  code: string;
  /** The named blocks above it in its article, by path. */
  files: Record<string, string>;
  arguments: string;
  input: string;
  output: string;
  error: string;
}

const FENCE = /^```(\S*) ?(.*)\n([\s\S]*?)^```$/gm;
const NO_CONSOLE = { arguments: '', input: '', output: '', error: '' };

export const articles = readArticles(path.join(__dirname, '../../apps/tablet/library'));

/** The Library's examples in one language, each with the blocks that say how its run goes. */
export function examplesIn(wanted: string) {
  return articles.flatMap(({ id, body }) => {
    const examples: Example[] = [];
    let files = {};
    let latest: Example | undefined;
    for (const [, language, fileName, code] of body.matchAll(FENCE)) {
      if (fileName) files = { ...files, [fileName]: code };
      else if (language in NO_CONSOLE) Object.assign(latest ?? {}, { [language]: code });
      else if (language !== wanted) latest = undefined;
      else {
        latest = { name: `${id}, example ${examples.length + 1}`, code, files, ...NO_CONSOLE };
        examples.push(latest);
      }
    }
    return examples;
  });
}
