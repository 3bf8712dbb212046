import type { FileEntry } from '@coilpad/contracts';

export interface TreeRow {
  path: string;
  kind: FileEntry['kind'];
  depth: number;
  expanded: boolean;
}

/** The rows in view, top to bottom. A folder that is not listed yet shows no contents. */
export function treeRows(
  listings: ReadonlyMap<string, FileEntry[]>,
  expandedFolders: ReadonlySet<string>,
): TreeRow[] {
  const rows: TreeRow[] = [];
  const addFolder = (folder: string, depth: number): void => {
    for (const { path, kind } of listings.get(folder) ?? []) {
      const expanded = kind === 'folder' && expandedFolders.has(path);
      rows.push({ path, kind, depth, expanded });
      if (expanded) addFolder(path, depth + 1);
    }
  };
  addFolder('', 0);
  return rows;
}
