import type { HttpReply, RemoteEntry, RepoHost, Snapshot } from '@coilpad/contracts';
import * as v from 'valibot';
import { hostError } from './errors';
import { readJson, repoPath } from './http';
import type { Rest } from './rest';
import { FOLDER_MODE } from './trees';

/** Files and folders in one commit. The list is held in memory, at some 300 bytes an entry. */
const MAX_ENTRIES = 200_000;

/** Git knows this tree without storing it, so it is not asked for. */
const EMPTY_TREE = '4b825dc642cb6eb9a060e54bf8d69288fbee4904';

const objectId = v.pipe(v.string(), v.regex(/^[0-9a-f]{40}$/));
const withTree = v.object({ tree: v.object({ sha: objectId }) });
const branchReply = v.object({
  name: v.string(),
  commit: v.object({ sha: objectId, commit: withTree }),
});
const treeReply = v.object({
  truncated: v.boolean(),
  tree: v.array(
    v.object({
      path: v.string(),
      mode: v.string(),
      sha: objectId,
      size: v.optional(v.number(), 0),
    }),
  ),
});
const comparison = v.object({ status: v.picklist(['diverged', 'ahead', 'behind', 'identical']) });

const KINDS: Record<string, RemoteEntry['kind']> = {
  [FOLDER_MODE]: 'folder',
  '120000': 'link',
  '160000': 'submodule',
};

/** A repository with no commits answers 409. */
function isMissing({ status }: HttpReply): boolean {
  return status === 404 || status === 409;
}

type SnapshotCalls = Pick<
  RepoHost,
  'readBranch' | 'readCommit' | 'isInHistory' | 'downloadFile' | 'downloadArchive'
>;

export function snapshotCalls(rest: Rest): SnapshotCalls {
  const under = (repo: string, path: string): string => `/repos/${repoPath(repo)}/${path}`;

  async function readSnapshot(repo: string, commit: string, rootId: string): Promise<Snapshot> {
    const entries: RemoteEntry[] = [
      { path: '', id: rootId, size: 0, kind: 'folder', mode: FOLDER_MODE },
    ];

    /** GitHub cuts a long recursive listing short; such a folder is read level by level. */
    async function readFolder(id: string, prefix: string): Promise<void> {
      const address = under(repo, `git/trees/${id}`);
      const deep = readJson(await rest.call(`${address}?recursive=1`), treeReply);
      const listing = deep.truncated ? readJson(await rest.call(address), treeReply) : deep;
      if (listing.truncated || entries.length + listing.tree.length > MAX_ENTRIES) {
        throw hostError('refused', 'This repository has too many files for Coilpad.');
      }
      for (const { path, mode, sha, size } of listing.tree) {
        entries.push({ path: prefix + path, id: sha, size, kind: KINDS[mode] ?? 'file', mode });
        if (deep.truncated && mode === FOLDER_MODE) await readFolder(sha, `${prefix}${path}/`);
      }
    }

    if (rootId !== EMPTY_TREE) await readFolder(rootId, '');
    return { commit, entries };
  }

  return {
    async readBranch(repo, branch) {
      const reply = await rest.call(under(repo, `branches/${encodeURIComponent(branch)}`));
      if (isMissing(reply)) return null;
      const { name, commit } = readJson(reply, branchReply);
      // The old name of a renamed branch redirects to the new one.
      return name === branch ? readSnapshot(repo, commit.sha, commit.commit.tree.sha) : null;
    },
    async readCommit(repo, commit) {
      const reply = await rest.call(under(repo, `git/commits/${commit}`));
      if (isMissing(reply)) return null;
      return readSnapshot(repo, commit, readJson(reply, withTree).tree.sha);
    },
    async isInHistory(repo, commit, head) {
      if (commit === head) return true;
      // Only the first page carries the patches, which can run to megabytes.
      const reply = await rest.call(under(repo, `compare/${commit}...${head}?per_page=1&page=2`));
      return !isMissing(reply) && readJson(reply, comparison).status === 'ahead';
    },
    downloadFile: async (repo, id, target, signal) =>
      rest.download(under(repo, `git/blobs/${id}`), target, signal, {
        Accept: 'application/vnd.github.raw+json',
      }),
    downloadArchive: async (repo, commit, target, signal) =>
      rest.download(under(repo, `zipball/${commit}`), target, signal),
  };
}
