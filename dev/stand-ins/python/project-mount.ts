import type { FileEntry } from '@coilpad/contracts';

import type { PageLink } from './page-link';
import { ANSWER_BYTES, type FileChange } from './protocol';

const FOLDER_MODE = 0o040755;
const FILE_MODE = 0o100644;
/** Emscripten numbers its errors as WASI does. */
const EIO = 29;
/** The app creates and adds to this directory while a prompt is open, so it is never cached. */
const PACKAGES_DIRECTORY = '.packages';

interface Node {
  mode: number;
  timestamp: number;
  usedBytes: number;
  /** A file's bytes. A folder keeps its children here, by name. */
  contents: Uint8Array | null;
  node_ops: NodeOperations;
  stream_ops: StreamOperations;
}

interface NodeOperations {
  lookup(parent: Node, name: string): Node;
  readdir(node: Node): string[];
  mknod(parent: Node, name: string, mode: number, device: number): Node;
  rename(node: Node, parent: Node, name: string): void;
  unlink(parent: Node, name: string): void;
  rmdir(parent: Node, name: string): void;
  setattr(node: Node, attributes: { size?: number }): void;
}

type Transfer = (
  stream: { node: Node },
  heap: Int8Array,
  offset: number,
  length: number,
  position: number,
) => number;

interface StreamOperations {
  read: Transfer;
  write: Transfer;
  close?(stream: { node: Node }): void;
}

interface FileSystemType {
  mount(mount: unknown): Node;
}

export interface EmscriptenFiles {
  filesystems: {
    MEMFS: FileSystemType & { node_ops: NodeOperations; stream_ops: StreamOperations };
  };
  ErrnoError: new (code: number) => Error;
  getPath(node: Node): string;
  isDir(mode: number): boolean;
  lookupNode(parent: Node, name: string): Node;
  mkdirTree(path: string): void;
  mount(type: FileSystemType, options: object, path: string): void;
  unmount(path: string): void;
}

/**
 * Shows the project to Python as a memory file system that fetches folders and bytes from the page
 * when they are first used, and reports each change as it happens.
 */
export function mountProject(fs: EmscriptenFiles, link: PageLink, folder: string): void {
  const { MEMFS } = fs.filesystems;
  const { node_ops: nodes, stream_ops: streams } = MEMFS;
  const unfetched = new WeakSet<Node>();
  /** Changed before their end. The page can only write whole files, so these are sent on close. */
  const patched = new WeakSet<Node>();
  const windows = new WeakMap<Node, { offset: number; bytes: Uint8Array }>();

  const report = (change: FileChange): void => link.post({ type: 'change', change });
  const pathOf = (parent: Node, name: string): string => `${fs.getPath(parent)}/${name}`;

  function reportBytes(kind: 'write' | 'append', node: Node, from = 0): void {
    const bytes = new Uint8Array(node.contents?.subarray(from, node.usedBytes) ?? []);
    report({ kind, path: fs.getPath(node), bytes });
  }

  function fetchRange(node: Node, offset: number, length: number): Uint8Array {
    const bytes = link.ask({ kind: 'read', path: fs.getPath(node), offset, length });
    if (!bytes) throw new fs.ErrnoError(EIO);
    return bytes;
  }

  function fetchFile(node: Node, length = node.usedBytes): void {
    if (!unfetched.has(node)) return;
    node.contents = length > 0 ? fetchRange(node, 0, length) : null;
    node.usedBytes = node.contents?.length ?? 0;
    unfetched.delete(node);
  }

  function fetchFolder(node: Node): boolean {
    if (!unfetched.has(node)) return false;
    const listing = link.askText({ kind: 'list', path: fs.getPath(node) });
    if (listing === null) throw new fs.ErrnoError(EIO);
    const knownNames = new Set(nodes.readdir(node));
    for (const entry of JSON.parse(listing) as FileEntry[]) {
      if (knownNames.has(entry.path)) continue;
      const mode = entry.kind === 'folder' ? FOLDER_MODE : FILE_MODE;
      const child = adopt(nodes.mknod(node, entry.path, mode, 0));
      unfetched.add(Object.assign(child, { usedBytes: entry.size, timestamp: entry.modifiedAt }));
    }
    return unfetched.delete(node);
  }

  const folderOperations: Partial<NodeOperations> = {
    lookup(parent, name) {
      if (name === PACKAGES_DIRECTORY) unfetched.add(parent);
      const isListed = fetchFolder(parent) && nodes.readdir(parent).includes(name);
      return isListed ? fs.lookupNode(parent, name) : nodes.lookup(parent, name);
    },
    readdir(node) {
      if (fs.getPath(node) === `${folder}/${PACKAGES_DIRECTORY}`) unfetched.add(node);
      fetchFolder(node);
      return nodes.readdir(node);
    },
    mknod(parent, name, mode, device) {
      const node = adopt(nodes.mknod(parent, name, mode, device));
      if (fs.isDir(mode)) report({ kind: 'makeFolder', path: fs.getPath(node) });
      else reportBytes('write', node);
      return node;
    },
    rename(node, parent, name) {
      const [path, to] = [fs.getPath(node), pathOf(parent, name)];
      const isFolder = fs.isDir(node.mode);
      if (isFolder && nodes.readdir(parent).includes(name)) parent.node_ops.rmdir(parent, name);
      nodes.rename(node, parent, name);
      report({ kind: isFolder ? 'move' : 'replace', path, to });
    },
    unlink(parent, name) {
      const node = fs.lookupNode(parent, name);
      nodes.unlink(parent, name);
      // A stream that is still open on the file must not bring it back.
      Object.assign(node.node_ops, { setattr: nodes.setattr });
      Object.assign(node.stream_ops, { write: streams.write, close: undefined });
      report({ kind: 'remove', path: pathOf(parent, name) });
    },
    rmdir(parent, name) {
      fetchFolder(fs.lookupNode(parent, name));
      nodes.rmdir(parent, name);
      report({ kind: 'remove', path: pathOf(parent, name) });
    },
  };

  const fileOperations: Partial<NodeOperations> = {
    setattr(node, attributes) {
      const resized = attributes.size !== undefined && attributes.size !== node.usedBytes;
      if (resized) fetchFile(node, attributes.size);
      nodes.setattr(node, attributes);
      if (resized) reportBytes('write', node);
    },
  };

  const fileStreamOperations: StreamOperations = {
    read(stream, heap, offset, length, position) {
      const { node } = stream;
      if (!unfetched.has(node)) return streams.read(stream, heap, offset, length, position);
      const end = Math.min(position + length, node.usedBytes);
      if (end <= position) return 0;
      let held = windows.get(node);
      if (!held || position < held.offset || end > held.offset + held.bytes.length) {
        const bytes = fetchRange(node, position, Math.max(length, ANSWER_BYTES));
        windows.set(node, (held = { offset: position, bytes }));
      }
      const bytes = held.bytes.subarray(position - held.offset, end - held.offset);
      heap.set(bytes, offset);
      return bytes.length;
    },
    write(stream, heap, offset, length, position) {
      const { node } = stream;
      fetchFile(node);
      if (position !== node.usedBytes) patched.add(node);
      const count = streams.write(stream, heap, offset, length, position);
      if (!patched.has(node)) reportBytes('append', node, position);
      return count;
    },
    close({ node }) {
      windows.delete(node);
      if (patched.delete(node)) reportBytes('write', node);
    },
  };

  function adopt(node: Node): Node {
    const isFolder = fs.isDir(node.mode);
    node.node_ops = { ...node.node_ops, ...(isFolder ? folderOperations : fileOperations) };
    if (!isFolder) node.stream_ops = { ...node.stream_ops, ...fileStreamOperations };
    return node;
  }

  function mount(options: unknown): Node {
    const root = adopt(MEMFS.mount(options));
    unfetched.add(root);
    return root;
  }

  fs.mkdirTree(folder);
  fs.mount({ mount }, {}, folder);
}
