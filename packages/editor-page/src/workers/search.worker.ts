import type { EditorChange, EditorRequests, EditorSearchQuery } from '@coilpad/contracts';
import { compile, describeMatches, findMatches, replacementFor } from '../search/matching';
import { serve } from './serve';

/** Beyond this many replacements in a file, one large change is cheaper than as many small ones. */
const SEPARATE_CHANGE_LIMIT = 10_000;

type Search = EditorRequests['search'];

const handlers = {
  searchFiles({ query, files, limit }: Search['params']): Search['result'] {
    const pattern = compile(query);
    let remaining = limit;
    return files.flatMap(({ path, text }) => {
      const matches = remaining > 0 ? describeMatches(text, query, pattern, remaining) : [];
      remaining -= matches.length;
      return matches.length > 0 ? [{ path, matches }] : [];
    });
  },

  /** Each match's start, then its end. */
  find(query: EditorSearchQuery, text: string): Uint32Array {
    const offsets: number[] = [];
    for (const match of findMatches(text, query)) {
      offsets.push(match.index, match.index + match[0].length);
    }
    return Uint32Array.from(offsets);
  },

  /** The changes for every match, or for the one that starts at `only`. */
  replace(
    { query, only }: { query: EditorSearchQuery; only?: number },
    text: string,
  ): EditorChange[] {
    const changes: EditorChange[] = [];
    for (const match of findMatches(text, query)) {
      if (only !== undefined && match.index !== only) continue;
      changes.push([match.index, match.index + match[0].length, replacementFor(match, query)]);
    }
    if (changes.length <= SEPARATE_CHANGE_LIMIT) return changes;
    const parts = changes.map(
      ([from, , insert], index) => text.slice(changes[index - 1]?.[1] ?? from, from) + insert,
    );
    return [[changes[0]?.[0] ?? 0, changes.at(-1)?.[1] ?? 0, parts.join('')]];
  },
};

export type SearchWorker = typeof handlers;
serve(handlers);
