import type { FileEntry, FileError, FileErrorCode, FileStat, FileSystem } from '@coilpad/contracts';
import { createSerialQueue } from '../../../apps/tablet/src/services/serial-queue';

/** A file or folder. A file's bytes are kept in parts, so that appending copies nothing. */
export interface TreeNode extends FileStat {
  id: number;
  parentId: number;
  name: string;
  parts: { id: number; size: number }[];
}

export interface DiskChange {
  putNodes?: TreeNode[];
  putParts?: [id: number, bytes: Uint8Array][];
  /** Ids of nodes and parts, which are drawn from one sequence. */
  remove?: number[];
}

/** Where the tree keeps its bytes. A change lands whole or not at all. */
export interface Disk {
  readPart(id: number): Promise<Uint8Array>;
  commit(change: DiskChange): Promise<void>;
}

const DOCUMENTS = '/documents';
const CACHE = '/cache';

const MESSAGES: Record<FileErrorCode, string> = {
  'not-found': 'does not exist',
  exists: 'already exists',
  'no-space': 'does not fit',
  failed: 'is not of the right kind',
};

function fileError(code: FileErrorCode, path: string): FileError {
  return Object.assign(new Error(`“${path.split('/').pop()}” ${MESSAGES[code]}.`), { code });
}

function folderNode(id: number, parentId: number, name: string): TreeNode {
  return { id, parentId, name, kind: 'folder', size: 0, modifiedAt: Date.now(), parts: [] };
}

/** A file system whose tree is held in memory and written through to a `Disk`. */
export function createTreeFileSystem(disk: Disk, stored: TreeNode[] = []): FileSystem {
  const root = folderNode(0, -1, '');
  const children = new Map<number, Map<string, TreeNode>>();
  const inTurn = createSerialQueue();
  let lastId = 0;
  let lastWriteAt = 0;

  const idsOf = (node: TreeNode): number[] => [node.id, ...node.parts.map((part) => part.id)];
  const childrenOf = (node: TreeNode): TreeNode[] => [...(children.get(node.id)?.values() ?? [])];
  const subtree = (node: TreeNode): TreeNode[] => [node, ...childrenOf(node).flatMap(subtree)];
  const statOf = ({ kind, size, modifiedAt }: TreeNode): FileStat => ({ kind, size, modifiedAt });
  const unlink = (node: TreeNode): unknown => children.get(node.parentId)?.delete(node.name);

  function link(node: TreeNode): void {
    children.set(node.parentId, (children.get(node.parentId) ?? new Map()).set(node.name, node));
    lastId = Math.max(lastId, node.id, node.parts.at(-1)?.id ?? 0);
  }

  function find(path: string): TreeNode | undefined {
    let node: TreeNode | undefined = root;
    for (const name of path.split('/')) if (name && node) node = children.get(node.id)?.get(name);
    return node;
  }

  function existing(path: string, kind?: FileStat['kind']): TreeNode {
    const node = find(path);
    if (!node) throw fileError('not-found', path);
    if (kind && node.kind !== kind) throw fileError('failed', path);
    return node;
  }

  function placeOf(path: string): Pick<TreeNode, 'parentId' | 'name'> {
    const cut = path.lastIndexOf('/');
    return { parentId: existing(path.slice(0, cut), 'folder').id, name: path.slice(cut + 1) };
  }

  function entriesOf(folder: TreeNode, prefix: string, deep: boolean): FileEntry[] {
    return childrenOf(folder).flatMap((node) => {
      const entry = { ...statOf(node), path: prefix + node.name };
      return deep && node.kind === 'folder'
        ? [entry, ...entriesOf(node, `${entry.path}/`, deep)]
        : entry;
    });
  }

  async function store(path: string, chunks: Uint8Array[], appending: boolean): Promise<void> {
    const old = find(path) && existing(path, 'file');
    const putParts = chunks.map((bytes): [number, Uint8Array] => [++lastId, new Uint8Array(bytes)]);
    const parts = [
      ...(appending && old ? old.parts : []),
      ...putParts.map(([id, bytes]) => ({ id, size: bytes.length })),
    ];
    // A tablet's clock is finer than a millisecond, so two writes never share a time.
    lastWriteAt = Math.max(Date.now(), lastWriteAt + 0.01);
    const size = parts.reduce((sum, part) => sum + part.size, 0);
    const node: TreeNode = {
      ...placeOf(path),
      id: old?.id ?? ++lastId,
      kind: 'file',
      size,
      modifiedAt: lastWriteAt,
      parts,
    };
    await disk.commit({
      putNodes: [node],
      putParts,
      remove: appending ? [] : old?.parts.map((part) => part.id),
    });
    link(node);
  }

  async function rename(node: TreeNode, to: string, displaced?: TreeNode): Promise<void> {
    const moved = { ...node, ...placeOf(to) };
    await disk.commit({ putNodes: [moved], remove: displaced && idsOf(displaced) });
    unlink(node);
    link(moved);
  }

  [folderNode(1, 0, DOCUMENTS.slice(1)), folderNode(2, 0, CACHE.slice(1)), ...stored].forEach(link);

  return {
    documentsFolder: DOCUMENTS,
    cacheFolder: CACHE,
    stat: (path) =>
      inTurn(async () => {
        const node = find(path);
        return node ? statOf(node) : null;
      }),
    list: (folder) => inTurn(async () => entriesOf(existing(folder, 'folder'), '', false)),
    walk: (folder) => inTurn(async () => entriesOf(existing(folder, 'folder'), '', true)),
    read: (path, { offset, length } = { offset: 0, length: Infinity }) =>
      inTurn(async () => {
        const file = existing(path, 'file');
        const bytes = new Uint8Array(Math.max(0, Math.min(length, file.size - offset)));
        let start = -offset;
        for (const part of file.parts) {
          if (start < bytes.length && start + part.size > 0) {
            const content = await disk.readPart(part.id);
            bytes.set(
              content.subarray(Math.max(0, -start), bytes.length - start),
              Math.max(0, start),
            );
          }
          start += part.size;
        }
        return bytes;
      }),
    write: (path, bytes) => inTurn(() => store(path, [bytes], false)),
    append: (path, bytes) => inTurn(() => store(path, [bytes], true)),
    replace: (from, to) =>
      inTurn(() => rename(existing(from, 'file'), to, find(to) && existing(to, 'file'))),
    move: (from, to) =>
      inTurn(() => {
        const node = existing(from);
        if (find(to)) throw fileError('exists', to);
        if (to.startsWith(`${from}/`)) throw fileError('failed', to);
        return rename(node, to);
      }),
    copy: (from, to) =>
      inTurn(async () => {
        const { parts } = existing(from, 'file');
        if (find(to)) throw fileError('exists', to);
        await store(to, await Promise.all(parts.map((part) => disk.readPart(part.id))), false);
      }),
    makeFolder: (path) =>
      inTurn(async () => {
        let parent = root;
        const putNodes: TreeNode[] = [];
        for (const name of path.split('/').filter(Boolean)) {
          const found = children.get(parent.id)?.get(name);
          if (found?.kind === 'file') throw fileError('exists', name);
          parent = found ?? folderNode(++lastId, parent.id, name);
          if (!found) putNodes.push(parent);
        }
        if (putNodes.length > 0) await disk.commit({ putNodes });
        putNodes.forEach(link);
      }),
    remove: (path) =>
      inTurn(async () => {
        const node = find(path);
        if (!node) return;
        const doomed = subtree(node);
        await disk.commit({ remove: doomed.flatMap(idsOf) });
        unlink(node);
        for (const { id } of doomed) children.delete(id);
      }),
  };
}
