import type { EditorSearchMatch, EditorSearchQuery, FileEntry } from '@coilpad/contracts';
import { viewKindOf } from '../../files';
import { askPage, flushPage, sendState } from '../page/connection';
import { listOwnFiles, readCurrentText } from '../project-files';

/** Nobody reads more matches than this, and each one crosses the bridge. */
export const MAX_MATCHES = 10_000;

/** One message to the page. Small enough that the first results come soon and typing stays smooth. */
const BATCH_FILES = 100;
const BATCH_BYTES = 1024 * 1024;

/** After the first results, the list is redrawn at most this often. */
const REPORT_INTERVAL_MS = 250;

export interface FileMatches {
  path: string;
  matches: EditorSearchMatch[];
}

export interface Findings {
  files: FileMatches[];
  matchCount: number;
  /** From 0 to 1, which is the end. */
  progress: number;
  /** Text files that are too large, in another encoding or unreadable. */
  unsearched: string[];
}

export const NO_FINDINGS: Findings = { files: [], matchCount: 0, progress: 0, unsearched: [] };

function inBatches(files: FileEntry[]): string[][] {
  const batches: { paths: string[]; bytes: number }[] = [];
  for (const { path, size } of files) {
    const last = batches.at(-1);
    if (last && last.paths.length < BATCH_FILES && last.bytes + size <= BATCH_BYTES) {
      last.paths.push(path);
      last.bytes += size;
    } else {
      batches.push({ paths: [path], bytes: size });
    }
  }
  return batches.map(({ paths }) => paths);
}

async function readBatch(
  projectId: string,
  paths: string[],
): Promise<{ texts: { path: string; text: string }[]; unsearched: string[] }> {
  const files = await Promise.all(
    paths.map(async (path) => ({
      path,
      file: await readCurrentText(projectId, path).catch(() => null),
    })),
  );
  return {
    texts: files.flatMap(({ path, file }) =>
      file?.kind === 'text' ? { path, text: file.text } : [],
    ),
    unsearched: files
      .filter(({ file }) => file?.kind !== 'text' && file?.kind !== 'binary')
      .map(({ path }) => path),
  };
}

/**
 * Reports all that has been found so far as it goes. The page's worker does the matching,
 * since Hermes has no thread on which a runaway pattern could be stopped.
 */
export async function searchProject(
  projectId: string,
  query: EditorSearchQuery,
  signal: AbortSignal,
  report: (findings: Findings) => void,
): Promise<void> {
  const stopMatching = (): void => sendState({ type: 'cancelSearch' });
  const [files] = await Promise.all([listOwnFiles(projectId), flushPage()]);
  const batches = inBatches(files.filter(({ path }) => viewKindOf(path) !== 'image'));
  let findings = NO_FINDINGS;
  let reportedAt = 0;
  let reading = readBatch(projectId, batches[0] ?? []);
  for (const index of batches.keys()) {
    const { texts, unsearched } = await reading;
    if (signal.aborted) return;
    reading = readBatch(projectId, batches[index + 1] ?? []);
    signal.addEventListener('abort', stopMatching);
    const limit = MAX_MATCHES - findings.matchCount;
    const found = await askPage('search', { query, files: texts, limit }).finally(() =>
      signal.removeEventListener('abort', stopMatching),
    );
    if (signal.aborted) return;
    findings = {
      files: found.length > 0 ? [...findings.files, ...found] : findings.files,
      matchCount: found.reduce((sum, { matches }) => sum + matches.length, findings.matchCount),
      progress: (index + 1) / batches.length,
      unsearched: [...findings.unsearched, ...unsearched],
    };
    if (findings.matchCount >= MAX_MATCHES) break;
    if (Date.now() - reportedAt < REPORT_INTERVAL_MS) continue;
    report(findings);
    reportedAt = Date.now();
  }
  if (!signal.aborted) report({ ...findings, progress: 1 });
}
