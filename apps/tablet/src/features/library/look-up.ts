import { partsOf, sectionOf, type Article, type Language } from './article';

/** An article, and which of its parts to start reading at. */
export interface Passage {
  article: Article;
  part: number;
}

/** The languages that a word in this file may belong to, the likeliest first. */
function languagesOf(path: string): Language[] {
  if (/\.html?$/i.test(path)) return ['html', 'css', 'javascript'];
  if (/\.css$/i.test(path)) return ['css', 'html'];
  if (/\.[cm]?js$/i.test(path)) return ['javascript'];
  return ['python'];
}

function lastName(term: string): string {
  return term.slice(term.lastIndexOf('.') + 1);
}

/** Starts at the first part that has the name as code, unless the whole article is about it. */
function passageAbout(article: Article, term: string): Passage {
  const name = lastName(term);
  const mentions = (text: string): boolean => text.split(/[^\w-]+/).includes(name);
  if (term === article.terms[0] || mentions(article.title)) return { article, part: 0 };
  const part = partsOf(article).findIndex((text) =>
    text.match(/```[\s\S]*?```|`[^`]+`/g)?.some(mentions),
  );
  return { article, part: Math.max(part, 0) };
}

/**
 * The passages that explain a name, best first: those that list it, then those that list what it
 * belongs to (`json` for `json.loads`), then those that list it as a member (`str.split` for `split`).
 */
export function findTerm(articles: Article[], term: string): Passage[] {
  const names = term.split('.');
  const owners = names.map((_, dropped) => names.slice(0, names.length - dropped).join('.'));
  const found = new Set([
    ...owners.flatMap((owner) => articles.filter(({ terms }) => terms.includes(owner))),
    ...articles.filter(({ terms }) => terms.some((listed) => listed.endsWith(`.${term}`))),
  ]);
  return [...found].map((article) => passageAbout(article, term));
}

/** The passage on a word of the file at `path`: `for` in a script is not Python's `for`. */
export function findWord(articles: Article[], word: string, path: string): Passage | undefined {
  const passages = findTerm(articles, word);
  return languagesOf(path).flatMap((language) =>
    passages.filter(({ article }) => sectionOf(article)?.language === language),
  )[0];
}

/** Article ids by the name of the exception class that they explain. */
export function exceptionArticles(articles: Article[]): Record<string, string> {
  return Object.fromEntries(
    articles
      .filter(({ section }) => section === 'errors')
      .flatMap(({ id, terms }) =>
        terms.filter((term) => /^[A-Z]/.test(term)).map((name) => [name, id]),
      ),
  );
}
