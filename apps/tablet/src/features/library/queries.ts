import { queryOptions } from '@tanstack/react-query';
import type { Article } from './article';
import type { Search } from './search';

async function loadArticles(): Promise<Article[]> {
  return (await import('./generated/articles.json')).default;
}

async function loadSearch(): Promise<Search> {
  const [articles, { createSearch }, index] = await Promise.all([
    loadArticles(),
    import('./search'),
    import('./generated/search-index.json'),
  ]);
  return createSearch(articles, index.default.serialised);
}

const FOR_GOOD = { staleTime: Infinity, gcTime: Infinity };

/** Loads when the Library is first used, so that a launch pays nothing for it. */
export const articlesQuery = queryOptions({
  queryKey: ['library', 'articles'],
  queryFn: loadArticles,
  ...FOR_GOOD,
});

/** Loads when the search field is first used. */
export const searchQuery = queryOptions({
  queryKey: ['library', 'search'],
  queryFn: loadSearch,
  ...FOR_GOOD,
});
