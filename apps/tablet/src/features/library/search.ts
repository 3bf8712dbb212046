import MiniSearch, { type Options, type SearchResult } from 'minisearch';
import { sectionOf, type Article } from './article';
import { findTerm, type Passage } from './look-up';

/** More than anyone reads before changing the query. */
const MAX_RESULTS = 15;
/** Words of a query that count. It bounds the time that a pasted paragraph takes. */
const MAX_WORDS = 8;
/** Letters below which a word is too common to look for in running text, or to correct. */
const MIN_TEXT_WORD = 3;
/** Letters from which a word may have two wrong ones and still be recognised. */
const MIN_TWO_TYPO_WORD = 7;

/** Words of a question that say nothing of its subject. `for`, `in` and `with` are Python's. */
const FILLER = new Set(
  'a an are can do does how i it my of on that the to use what when why you your'.split(' '),
);

const LABEL_FIELDS = ['title', 'terms', 'headings'];
const boost = { title: 8, section: 4, terms: 4, summary: 3, headings: 3 };

/** Lower case and singular, so that "Dictionaries" finds "dictionary". */
function normalise(word: string): string {
  return word
    .toLowerCase()
    .replace(/(..)ies$/, '$1y')
    .replace(/(..[^s])s$/, '$1');
}

function wordsOf(text: string): string[] {
  return (text.match(/[A-Za-z\d\u00c0-\u024f]+/g) ?? []).filter(
    (word) => !FILLER.has(word.toLowerCase()),
  );
}

const OPTIONS: Options = {
  fields: [...LABEL_FIELDS, 'section', 'summary', 'body'],
  tokenize: wordsOf,
  // `ValueError` is also found by "value" and "error".
  processTerm: (word) =>
    [...new Set([word, ...word.replace(/([a-z])([A-Z])/g, '$1 $2').split(' ')])].map(normalise),
  searchOptions: { boost, processTerm: normalise },
};

/** Runs at build time. An article's id in the index is its position in the list. */
export function buildIndex(articles: Article[]): string {
  const index = new MiniSearch(OPTIONS);
  index.addAll(
    articles.map((article, position) => ({
      ...article,
      id: position,
      section: sectionOf(article)?.title,
      terms: article.terms.join(' '),
      headings: article.body.match(/^## .*/gm)?.join(' '),
    })),
  );
  return JSON.stringify(index);
}

/** The word with each pair of neighbours exchanged: one slip, though two edits. */
function swapsOf(word: string): string[] {
  return Array.from(
    { length: word.length - 1 },
    (_, at) => word.slice(0, at) + word.charAt(at + 1) + word.charAt(at) + word.slice(at + 2),
  );
}

/** A word is taken for a typo only when nothing starts with it. */
function searchWord(index: MiniSearch, word: string): SearchResult[] {
  if (word.length < MIN_TEXT_WORD)
    return index.search(word, { prefix: true, fields: LABEL_FIELDS });
  const asTyped = index.search(word, { prefix: true });
  if (asTyped.length > 0) return asTyped;
  const swapped = index.search(swapsOf(word).join(' '));
  if (swapped.length > 0) return swapped;
  return index.search(word, { fuzzy: word.length < MIN_TWO_TYPO_WORD ? 1 : 2 });
}

/** Positions of articles, best first. Matching more of the words outweighs matching one well. */
function rank(index: MiniSearch, query: string): number[] {
  const totals = new Map<number, { score: number; words: number }>();
  for (const word of [...new Set(wordsOf(query))].slice(0, MAX_WORDS))
    for (const { id, score } of searchWord(index, word)) {
      const total = totals.get(id as number) ?? { score: 0, words: 0 };
      totals.set(id as number, { score: total.score + score, words: total.words + 1 });
    }
  return [...totals]
    .map(([position, { score, words }]) => ({ position, score: score * words ** 2 }))
    .sort((first, second) => second.score - first.score)
    .map(({ position }) => position);
}

export type Search = (query: string) => Passage[];

/** `serialised` is what `buildIndex` made of the same articles. */
export function createSearch(articles: Article[], serialised: string): Search {
  const index = MiniSearch.loadJSON(serialised, OPTIONS);
  return (query) => {
    const named = findTerm(articles, query.trim());
    const ranked = rank(index, query)
      .slice(0, MAX_RESULTS)
      .flatMap((position) => articles[position] ?? [])
      .filter((article) => !named.some((passage) => passage.article === article));
    return [...named, ...ranked.map((article) => ({ article, part: 0 }))].slice(0, MAX_RESULTS);
  };
}
