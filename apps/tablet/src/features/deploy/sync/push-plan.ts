import type { FileVersion, OutgoingFile, RemoteEntry } from '@coilpad/contracts';
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { getServices } from '../../../services';
import { baseName, composed, listPathAndAncestors, nameKey, parentOf } from '../../files';
import type { SkippedEntry } from '../../transfer';
import { getBlobId } from './blob-ids';
import { holdReason, mayCarryKey, PRIVATE_KEY_BLOCK, type HoldReason } from './held-files';
import { createIgnoreTest } from './ignore-rules';
import type { PushBase } from './push-base';
import {
  byPath,
  fileAt,
  forEachInBatches,
  getStoredPath,
  indexByNameKey,
  inPathOrder,
  readProjectSide,
  type ProjectEntry,
} from './sides';

/** GitHub warns above this size, and refuses a file of twice as much. */
const MAX_FILE_BYTES = 50 * 1024 * 1024;

export interface Upload extends OutgoingFile {
  status: 'added' | 'changed';
  /** It would replace a file on the branch that this project never had. */
  replaces: boolean;
  hold: HoldReason | null;
}

/** Paths are spelled as in the repository, and each list is sorted by them. */
export interface PushPlan {
  base: PushBase;
  /** Those with a `hold` go only if the user ticks them. */
  uploads: Upload[];
  deletions: string[];
  skipped: SkippedEntry[];
  unchanged: FileVersion[];
  ignoredCount: number;
  isProjectEmpty: boolean;
}

type BranchEntry = Omit<RemoteEntry, 'mode'>;
type RemoteSide = Map<string, BranchEntry>;

async function readText({ source }: ProjectEntry): Promise<string> {
  return legacyHookDecode(await getServices().files.read(source));
}

async function readIgnoreTest(files: [string, ProjectEntry][]): Promise<(path: string) => boolean> {
  const sources = new Map<string, string>();
  for (const [path, file] of files) {
    if (baseName(path) === '.gitignore')
      sources.set(parentOf(path), composed(await readText(file)));
  }
  return createIgnoreTest(sources);
}

/** What the branch holds once `deletions` are gone, and with them any folder that they empty. */
function kindsAfter(remote: RemoteSide, deletions: Set<string>): Map<string, RemoteEntry['kind']> {
  const kinds = new Map<string, RemoteEntry['kind']>();
  for (const [path, { kind }] of remote) {
    if (kind === 'folder' || deletions.has(path)) continue;
    kinds.set(path, kind);
    for (let folder = parentOf(path); !kinds.has(folder); folder = parentOf(folder)) {
      kinds.set(folder, 'folder');
    }
  }
  return kinds;
}

/**
 * Returns why the file cannot be pushed, or null. A remote entry that collides with `path` is never
 * removed, because the project may never have contained it.
 */
function getSkipReason(
  path: string,
  size: number,
  remoteKinds: Map<string, RemoteEntry['kind']>,
  remotePathsByKey: Map<string, string>,
): string | null {
  if (size > MAX_FILE_BYTES) return 'Larger than 50 MB';
  for (const prefix of listPathAndAncestors(path)) {
    const expectedKind = prefix === path ? 'file' : 'folder';
    const actualKind = remoteKinds.get(prefix) ?? expectedKind;
    if (actualKind !== expectedKind) {
      return `The branch has a ${actualKind} named “${baseName(prefix)}”`;
    }
  }
  // A clone on macOS or Windows cannot check out two paths that differ only by letter case.
  const caseVariant = remoteKinds.has(path) ? undefined : remotePathsByKey.get(nameKey(path));
  if (caseVariant) return `The branch has “${caseVariant}”, which differs only by letter case`;
  return null;
}

/**
 * Compares the project with `base`, without network access. A file is hashed only if its size equals
 * that of the remote file.
 */
export async function planPush(projectId: string, base: PushBase): Promise<PushPlan> {
  const local = await readProjectSide(projectId);
  const files = [...local].filter(([, { kind }]) => kind === 'file');
  const synced = byPath(base.baseline?.files ?? []);
  const remote = byPath<BranchEntry>(
    base.parent?.entries ??
      Array.from(synced.values(), (file) => ({ ...file, kind: 'file' as const })),
  );
  const deletions = [...synced.keys()].filter(
    (path) => fileAt(remote, path) && !fileAt(local, path),
  );
  const kinds = kindsAfter(remote, new Set(deletions));
  const remotePathsByKey = indexByNameKey([...kinds.keys()]);
  const isIgnored = await readIgnoreTest(files);
  const plan: PushPlan = {
    base,
    uploads: [],
    deletions: deletions.map((path) => getStoredPath(remote, path)).sort(),
    skipped: [],
    unchanged: [],
    ignoredCount: 0,
    isProjectEmpty: files.length === 0,
  };

  await forEachInBatches(files, async ([path, file]) => {
    const { source, size } = file;
    const theirs = fileAt(remote, path);
    const reason = getSkipReason(path, size, kinds, remotePathsByKey);
    if (!theirs && isIgnored(path)) {
      plan.ignoredCount += 1;
    } else if (theirs?.size === size && (await getBlobId(file)) === theirs.id) {
      plan.unchanged.push({ path: theirs.path, id: theirs.id, size });
    } else if (reason) {
      plan.skipped.push({ path, reason });
    } else {
      const hasPrivateKey = mayCarryKey(path, size) && PRIVATE_KEY_BLOCK.test(await readText(file));
      plan.uploads.push({
        path: getStoredPath(remote, path),
        source,
        size,
        status: theirs ? 'changed' : 'added',
        replaces: theirs !== undefined && synced.get(path)?.id !== theirs.id,
        hold: hasPrivateKey ? 'key' : holdReason(path),
      });
    }
  });
  for (const list of [plan.uploads, plan.skipped, plan.unchanged]) list.sort(inPathOrder);
  return plan;
}

/** What goes, given the held files that the user has ticked. */
export function chosenUploads({ uploads }: PushPlan, ticked: ReadonlySet<string>): Upload[] {
  return uploads.filter(({ hold, path }) => hold === null || ticked.has(path));
}
