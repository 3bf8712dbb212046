import type { EditorChange, EditorSearchMatch, EditorSearchQuery } from '@coilpad/contracts';
import { describeError } from '../../../services';
import { readTextFile, saveTextFile } from '../../files';
import { buffers, textOf } from '../documents/buffers';
import { rewriteTab } from '../documents/edits';
import { findTab } from '../documents/tabs-store';
import { applyChanges, toRope } from '../documents/text-changes';
import { askPage } from '../page/connection';
import type { FileMatches } from './search-project';

export interface ReplaceOutcome {
  matchCount: number;
  fileCount: number;
  /** Files that were left as they were. */
  failures: { path: string; cause: string }[];
}

const CHANGED_SINCE = 'It changed after the preview.';

function asPreviewed(matches: EditorSearchMatch[]): string {
  return JSON.stringify(
    matches.map(({ before, text, after, replacement }) => [before, text, after, replacement]),
  );
}

/** Matches the text again, so that only what the preview showed is replaced, wherever it now is. */
async function replaced(
  text: string,
  query: EditorSearchQuery,
  { path, matches: previewed }: FileMatches,
): Promise<string> {
  const [found] = await askPage('search', {
    query,
    files: [{ path, text }],
    limit: previewed.length,
  });
  const matches = found?.matches ?? [];
  const changes = matches.map(({ from, to, replacement = '' }): EditorChange => [
    from,
    to,
    replacement,
  ]);
  const rope = applyChanges(toRope(text), changes);
  if (!rope || asPreviewed(matches) !== asPreviewed(previewed)) throw new Error(CHANGED_SINCE);
  return rope.toString();
}

async function replaceInFile(
  projectId: string,
  query: EditorSearchQuery,
  found: FileMatches,
): Promise<void> {
  const tab = findTab(found.path);
  const buffer = tab && buffers.get(tab.id);
  if (tab && buffer?.projectId === projectId) {
    const { version } = buffer;
    const text = await replaced(textOf(buffer), query, found);
    if (!(await rewriteTab(tab, text, 'replace', version))) throw new Error(CHANGED_SINCE);
    return;
  }
  const file = await readTextFile(projectId, found.path, tab?.encoding);
  if (file.kind !== 'text') throw new Error(CHANGED_SINCE);
  const text = await replaced(file.text, query, found);
  await saveTextFile(projectId, found.path, text, file, 'replace');
}

/** Replaces previewed matches, each file whole or not at all. History keeps what each one held. */
export async function replaceInProject(
  projectId: string,
  query: EditorSearchQuery,
  files: FileMatches[],
): Promise<ReplaceOutcome> {
  const outcome: ReplaceOutcome = { matchCount: 0, fileCount: 0, failures: [] };
  for (const file of files) {
    try {
      await replaceInFile(projectId, query, file);
      outcome.matchCount += file.matches.length;
      outcome.fileCount += 1;
    } catch (error) {
      outcome.failures.push({ path: file.path, cause: describeError(error) });
    }
  }
  return outcome;
}
