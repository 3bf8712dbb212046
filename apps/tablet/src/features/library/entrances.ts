import { showTab } from '../../navigation/navigate';
import { queryClient } from '../../services';
import exceptions from './generated/exceptions.json';
import { setQuery, showArticle, showSearch } from './library-store';
import { findWord } from './look-up';
import { articlesQuery } from './queries';

export function openArticle(id: string, part?: number): void {
  setQuery('');
  showArticle(id, part);
  showTab('Library');
}

/**
 * Opens the article on a name from the code, or searches for it if no article lists it.
 * `path` names the file that it is from; without one it is taken for Python.
 */
export async function lookUp(word: string, path = ''): Promise<void> {
  const passage = findWord(await queryClient.fetchQuery(articlesQuery), word, path);
  if (passage) return openArticle(passage.article.id, passage.part);
  showSearch(word);
  showTab('Library');
}

/** The id of the article on an exception class, if there is one. It loads no article. */
export function articleForException(name: string): string | null {
  return Object.entries<string>(exceptions).find(([listed]) => listed === name)?.[1] ?? null;
}
