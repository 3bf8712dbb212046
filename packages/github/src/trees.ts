import type { FileVersion, RemoteEntry } from '@coilpad/contracts';
import { fromHex } from '@exodus/bytes/hex.js';
import { utf8fromString } from '@exodus/bytes/utf8.js';
import { hostError } from './errors';
import { gitObject, type GitObject } from './objects';

/** As GitHub lists it. Inside a tree, git writes it without the leading zero. */
export const FOLDER_MODE = '040000';
const FILE_MODE = '100644';
const ID_BYTES = 20;

type Folder = Map<string, { mode: string; id: string }>;

function split(path: string): [folder: string, name: string] {
  const slash = path.lastIndexOf('/');
  return [path.slice(0, Math.max(slash, 0)), path.slice(slash + 1)];
}

function compareBytes(left: Uint8Array, right: Uint8Array): number {
  let index = 0;
  while (index < left.length && left[index] === right[index]) index += 1;
  return (left[index] ?? -1) - (right[index] ?? -1);
}

/** Git orders a tree by the bytes of its names, reading a folder's as if it ended in a slash. */
function treeObject(folder: Folder): GitObject {
  const rows = Array.from(folder, ([name, { mode, id }]) => ({
    order: utf8fromString(mode === FOLDER_MODE ? `${name}/` : name),
    label: utf8fromString(`${Number(mode)} ${name}\0`),
    id,
  })).sort((left, right) => compareBytes(left.order, right.order));

  const content = new Uint8Array(rows.reduce((sum, row) => sum + row.label.length + ID_BYTES, 0));
  let offset = 0;
  for (const { label, id } of rows) {
    content.set(label, offset);
    content.set(fromHex(id), offset + label.length);
    offset += label.length + ID_BYTES;
  }
  return gitObject('tree', content);
}

function nameClash(path: string): Error {
  return hostError('refused', `“${path}” is a file on one side and not on the other.`);
}

/**
 * Applies changes to a commit's entries, and gives the new root with every tree that was rebuilt.
 * Only folders on the way to a change are rebuilt; all else keeps its id and mode.
 */
export function editTrees(
  entries: RemoteEntry[],
  files: FileVersion[],
  deletions: string[],
): { root: string; trees: GitObject[] } {
  const folders = new Map<string, Folder>();

  function open(path: string): Folder {
    let folder = folders.get(path);
    if (!folder) {
      folder = new Map();
      folders.set(path, folder);
      open(split(path)[0]);
    }
    return folder;
  }

  open('');
  for (const path of deletions) open(split(path)[0]);
  for (const { path } of files) open(split(path)[0]);
  for (const entry of entries) {
    const [parent, name] = split(entry.path);
    if (name !== '') folders.get(parent)?.set(name, entry);
  }
  for (const { path, id, kind } of entries) {
    // A listing cannot carry a name that is not UTF-8, and rebuilding from it would rename the file.
    if (kind === 'folder' && folders.has(path) && treeObject(open(path)).id !== id) {
      throw hostError(
        'refused',
        `GitHub’s listing of “${path}/” is not exact, so it was left alone.`,
      );
    }
  }

  for (const path of deletions) {
    const [parent, name] = split(path);
    open(parent).delete(name);
  }

  const filesIn = new Map<string, FileVersion[]>([...folders.keys()].map((path) => [path, []]));
  for (const file of files) filesIn.get(split(file.path)[0])?.push(file);

  /** Runs after the folder's subfolders, so that a file can take an emptied one's name. */
  function finish(path: string): GitObject {
    const folder = open(path);
    for (const file of filesIn.get(path) ?? []) {
      const name = split(file.path)[1];
      const mode = folder.get(name)?.mode ?? FILE_MODE;
      if (!mode.startsWith('100')) throw nameClash(file.path);
      folder.set(name, { mode, id: file.id });
    }
    return treeObject(folder);
  }

  const trees: GitObject[] = [];
  const deepestFirst = [...folders.keys()].sort((left, right) => right.length - left.length);
  for (const path of deepestFirst.slice(0, -1)) {
    const tree = finish(path);
    const [parent, name] = split(path);
    if ((open(parent).get(name)?.mode ?? FOLDER_MODE) !== FOLDER_MODE) throw nameClash(path);
    if (tree.content.length === 0) {
      open(parent).delete(name);
    } else {
      open(parent).set(name, { mode: FOLDER_MODE, id: tree.id });
      trees.push(tree);
    }
  }
  const root = finish('');
  return { root: root.id, trees: [...trees, root] };
}
