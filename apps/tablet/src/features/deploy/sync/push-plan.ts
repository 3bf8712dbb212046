import type { FileVersion, OutgoingFile, RemoteEntry } from '@coilpad/contracts';
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { getServices } from '../../../services';
import { baseName, composed, joinPath, parentOf } from '../../files';
import { holdReason, mayCarryKey, PRIVATE_KEY_BLOCK, type HoldReason } from './held-files';
import { createIgnoreTest } from './ignore-rules';
import type { PushBase } from './push-base';
import {
  byPath,
  fileAt,
  forEachInBatches,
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

export interface SkippedFile {
  path: string;
  reason: string;
}

/** Paths are spelled as in the repository, and each list is sorted by them. */
export interface PushPlan {
  base: PushBase;
  /** Those with a `hold` go only if the user ticks them. */
  uploads: Upload[];
  deletions: string[];
  skipped: SkippedFile[];
  /** With the time of last change at which each was found equal to the branch's. */
  unchanged: (FileVersion & { modifiedAt: number })[];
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

/** Why a file cannot go at all. Making room for it would delete what the project never had. */
function obstacle(
  path: string,
  size: number,
  kinds: Map<string, RemoteEntry['kind']>,
): string | null {
  if (size > MAX_FILE_BYTES) return 'Larger than 50 MB';
  for (let part = path; part !== ''; part = parentOf(part)) {
    const needed = part === path ? 'file' : 'folder';
    const found = kinds.get(part) ?? needed;
    if (found !== needed) return `The branch has a ${found} named “${baseName(part)}”`;
  }
  return null;
}

function remoteSpelling(remote: RemoteSide, path: string): string {
  if (path === '') return '';
  return remote.get(path)?.path ?? joinPath(remoteSpelling(remote, parentOf(path)), baseName(path));
}

/**
 * Compares the project with what a push builds on, without the network. A file is read only if its
 * size does not show that it differs, and not again if `earlier` found it unchanged.
 */
export async function planPush(
  projectId: string,
  base: PushBase,
  earlier?: PushPlan,
): Promise<PushPlan> {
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
  const isIgnored = await readIgnoreTest(files);
  const checked = byPath(earlier?.unchanged ?? []);
  const plan: PushPlan = {
    base,
    uploads: [],
    deletions: deletions.map((path) => remoteSpelling(remote, path)).sort(),
    skipped: [],
    unchanged: [],
    ignoredCount: 0,
    isProjectEmpty: files.length === 0,
  };

  async function isEqual(path: string, file: ProjectEntry, theirs: FileVersion): Promise<boolean> {
    if (file.size !== theirs.size) return false;
    if (checked.get(path)?.modifiedAt === file.modifiedAt) return true;
    return (await getServices().repoHost.identify(file)) === theirs.id;
  }

  await forEachInBatches(files, async ([path, file]) => {
    const { source, size, modifiedAt } = file;
    const theirs = fileAt(remote, path);
    const reason = obstacle(path, size, kinds);
    if (!theirs && isIgnored(path)) {
      plan.ignoredCount += 1;
    } else if (theirs && (await isEqual(path, file, theirs))) {
      plan.unchanged.push({ path: theirs.path, id: theirs.id, size, modifiedAt });
    } else if (reason) {
      plan.skipped.push({ path, reason });
    } else {
      const carriesKey = mayCarryKey(path, size) && PRIVATE_KEY_BLOCK.test(await readText(file));
      plan.uploads.push({
        path: remoteSpelling(remote, path),
        source,
        size,
        status: theirs ? 'changed' : 'added',
        replaces: theirs !== undefined && !synced.has(path),
        hold: carriesKey ? 'key' : holdReason(path),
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
