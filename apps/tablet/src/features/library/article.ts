export interface Article {
  /** Its file's path in the library folder, without `.md`: `python/lists`. */
  id: string;
  section: string;
  title: string;
  summary: string;
  /** The names in code that it explains, such as `len` and `str.split`. */
  terms: string[];
  /** Markdown. */
  body: string;
}

export type Language = 'python' | 'html' | 'css' | 'javascript';

/** In the order of the topic tree. An id is also a folder's name. */
export const SECTIONS = [
  { id: 'coilpad', title: 'Using Coilpad', language: 'python' },
  { id: 'python', title: 'Python language', language: 'python' },
  { id: 'modules', title: 'Python modules', language: 'python' },
  { id: 'errors', title: 'Python errors', language: 'python' },
  { id: 'html', title: 'HTML', language: 'html' },
  { id: 'css', title: 'CSS', language: 'css' },
  { id: 'javascript', title: 'JavaScript', language: 'javascript' },
] as const satisfies { id: string; title: string; language: Language }[];

export type Section = (typeof SECTIONS)[number];

export function sectionOf(article: Article): Section | undefined {
  return SECTIONS.find(({ id }) => id === article.section);
}

/** The body, cut before each second-level heading. */
export function partsOf(article: Article): string[] {
  return article.body.split(/^(?=## )/m);
}

/** The id of the article that `loops.md` or `../python/loops.md` names. */
export function linkTarget(from: Article, link: string): string {
  const path = link.replace(/\.md$/, '');
  return path.startsWith('../') ? path.slice('../'.length) : `${from.section}/${path}`;
}
