import type { PushedCommit, PushRequest, RepoHost } from '@coilpad/contracts';
import type { Disk, Spool } from './disk';
import { branchMoved, hasCode, hostError } from './errors';
import { pause } from './http';
import { commitObject } from './objects';
import { createPackBuilder, type PackedFile } from './pack';
import { updateCommand, type ReceivePack } from './receive-pack';
import type { Session } from './session';
import { editTrees } from './trees';

/** GitHub takes at most 2 GB in one push. */
const MAX_PUSH_BYTES = 2_000_000_000;

/** The wait before each try at asking how an upload ended, so that a connection can return. */
const INQUIRY_DELAYS_MS = [0, 500, 1500];

interface PushTools extends Pick<RepoHost, 'isInHistory'> {
  disk: Disk;
  session: Session;
  receivePack: ReceivePack;
}

/** Sent as the update's old id. It is also the commit's parent, so nothing is ever forced. */
function expectedHead({ createsBranch, parent }: PushRequest): string | null {
  return createsBranch ? null : (parent?.commit ?? null);
}

async function writeRequestBody(
  { disk, session }: PushTools,
  request: PushRequest,
  body: Spool,
): Promise<{ commit: string; packed: PackedFile[] }> {
  const entries = request.parent?.entries ?? [];
  const totalBytes = request.files.reduce((sum, { size }) => sum + size, 0);
  if (totalBytes > MAX_PUSH_BYTES) {
    throw hostError('refused', 'GitHub takes at most 2 GB in one push. Leave some files out.');
  }
  return disk.withSpool(async (objects) => {
    const pack = createPackBuilder(disk, objects, entries);
    const packed = await pack.addFiles(request.files, (filesDone, bytesDone) =>
      request.onProgress({ phase: 'packing', filesDone, fraction: bytesDone / (totalBytes || 1) }),
    );
    const { root, trees } = editTrees(entries, packed, request.deletions);
    const commit = commitObject({
      tree: root,
      parent: request.parent?.commit ?? null,
      author: await session.getAuthor(),
      message: request.message,
    });
    for (const object of [...trees, commit]) await pack.add(object);
    await body.write(updateCommand(request.branch, expectedHead(request), commit.id));
    await pack.writeTo(body);
    return { commit: commit.id, packed };
  });
}

/**
 * Asks the host what became of an upload that failed. A lost reply may hide a commit that landed,
 * and servers word the refusal of a stale update in many ways.
 */
async function inquire(
  { receivePack, isInHistory }: PushTools,
  request: PushRequest,
  commit: string,
): Promise<'landed' | 'moved' | 'unchanged' | 'unknown'> {
  for (const delay of INQUIRY_DELAYS_MS) {
    await pause(delay);
    try {
      const head = (await receivePack.readHeads(request.repo)).get(request.branch) ?? null;
      if (head === expectedHead(request)) return 'unchanged';
      return head !== null && (await isInHistory(request.repo, commit, head)) ? 'landed' : 'moved';
    } catch (error) {
      if (!hasCode(error, 'unreachable')) break;
    }
  }
  return 'unknown';
}

/** Git stores refs as paths, so the branches `fix` and `fix/typo` cannot both exist. */
function requireNoRefConflict(branch: string, existingBranches: string[]): void {
  const conflictingBranch = existingBranches.find(
    (existing) => existing.startsWith(`${branch}/`) || branch.startsWith(`${existing}/`),
  );
  if (conflictingBranch === undefined) return;
  throw hostError(
    'refused',
    `Git cannot have a branch “${branch}” beside “${conflictingBranch}”. Use another name.`,
  );
}

export async function push(tools: PushTools, request: PushRequest): Promise<PushedCommit> {
  const heads = await tools.receivePack.readHeads(request.repo);
  const head = heads.get(request.branch) ?? null;
  if (head !== expectedHead(request) || (!request.parent && heads.size > 0)) throw branchMoved();
  requireNoRefConflict(request.branch, [...heads.keys()]);

  return tools.disk.withSpool(async (body) => {
    const { commit, packed } = await writeRequestBody(tools, request, body);
    const { source, size } = await body.flush();
    const pushed = { commit, files: packed.map(({ end, ...version }) => version) };
    await request.beforeUpload(pushed);

    let filesDone = 0;
    function reportSent(bytes: number): void {
      while ((packed[filesDone]?.end ?? Infinity) <= bytes) filesDone += 1;
      request.onProgress({ phase: 'uploading', filesDone, fraction: bytes / size });
    }

    reportSent(0);
    try {
      await tools.receivePack.upload(request.repo, source, reportSent);
    } catch (error) {
      const isReplyLost = hasCode(error, 'unreachable');
      if (!isReplyLost && !hasCode(error, 'refused')) throw error;
      const outcome = await inquire(tools, request, commit);
      if (outcome === 'moved') throw branchMoved();
      if (outcome === 'unknown' && isReplyLost) {
        throw hostError(
          'unconfirmed',
          'The connection dropped before GitHub answered. Coilpad will check whether the commit arrived when it can reach GitHub again.',
        );
      }
      if (outcome !== 'landed') throw error;
    }
    reportSent(size);
    return pushed;
  });
}
