import { create } from 'zustand';
import { SECTIONS } from './article';

/** Characters. A whole error message fits. */
const MAX_QUERY = 200;

/** One opening of an article. */
export interface Visit {
  key: number;
  articleId: string;
  /** Which of the article's parts to start at. */
  part: number;
  /** Points that it was scrolled by when a link led away from it. */
  offset?: number;
}

interface LibraryState {
  query: string;
  visit: Visit | null;
  /** The visits that links led away from, oldest first. */
  earlier: Visit[];
  openSections: string[];
  /** The key of a visit that the tree did not start, and so must scroll to. */
  revealed: number | null;
}

export const useLibrary = create<LibraryState>(() => ({
  query: '',
  visit: null,
  earlier: [],
  openSections: [SECTIONS[0].id],
  revealed: null,
}));

/** What stands beside the tree until an article is chosen. */
export const FIRST_VISIT: Visit = { key: 0, articleId: 'coilpad/getting-started', part: 0 };

let lastKey = FIRST_VISIT.key;

function visitTo(articleId: string, part = 0): Visit {
  return { key: ++lastKey, articleId, part };
}

function reveal(visit: Visit, earlier: Visit[]): void {
  const openSections = visit.articleId.split('/', 1);
  useLibrary.setState({ visit, earlier, openSections, revealed: visit.key });
}

export function setQuery(query: string): void {
  useLibrary.setState({ query: query.slice(0, MAX_QUERY) });
}

export function toggleSection(id: string): void {
  useLibrary.setState(({ openSections }) => ({
    revealed: null,
    openSections: openSections.includes(id)
      ? openSections.filter((open) => open !== id)
      : [...openSections, id],
  }));
}

export function chooseFromTree(articleId: string): void {
  useLibrary.setState({ visit: visitTo(articleId), earlier: [] });
}

export function showArticle(articleId: string, part?: number): void {
  reveal(visitTo(articleId, part), []);
}

export function showSearch(query: string): void {
  setQuery(query);
  useLibrary.setState({ visit: null, earlier: [] });
}

export function followLink(from: Visit, articleId: string): void {
  reveal(visitTo(articleId), [...useLibrary.getState().earlier, from]);
}

/** Returns along the last link, or to the topics if there was none. */
export function stepBack(): void {
  const { earlier } = useLibrary.getState();
  const previous = earlier.at(-1);
  if (previous) reveal(previous, earlier.slice(0, -1));
  else useLibrary.setState({ visit: null });
}
