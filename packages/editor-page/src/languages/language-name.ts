export type WebLanguage = 'html' | 'css' | 'javascript' | 'json';
export type LanguageName = 'python' | WebLanguage | 'markdown' | 'text';

const EXTENSIONS: [RegExp, LanguageName][] = [
  [/\.py[iw]?$/i, 'python'],
  [/\.html?$/i, 'html'],
  [/\.css$/i, 'css'],
  [/\.[cm]?js$/i, 'javascript'],
  [/\.(json|webmanifest|ipynb)$/i, 'json'],
  [/\.(md|markdown)$/i, 'markdown'],
];

export function languageOf(path: string): LanguageName {
  return EXTENSIONS.find(([pattern]) => pattern.test(path))?.[1] ?? 'text';
}
