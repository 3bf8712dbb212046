export { announceOutsideChanges, beforeFileChange, fileChanges } from './changes';
export type { FileChange, FileNotice } from './changes';
export type { WriteReason } from './keeping/versions';
export { absolutePath, listFolder, namesIn, statEntry, walkProject } from './listing';
export { acceptableName, composed, freeName, nameKey, nameProblem, sameName } from './names';
export {
  createFile,
  createFolder,
  deleteEntry,
  destroyEntry,
  duplicateEntry,
  moveEntry,
  placeEntry,
} from './operations';
export {
  baseName,
  extensionOf,
  isSystemLitter,
  isWithin,
  joinPath,
  PACKAGES_FOLDER,
  parentOf,
  pathAfterMove,
} from './paths';
export { inScratchFolder } from './scratch';
export { decodeText, encodeText, looksBinary, sameBytes } from './text/codec';
export { compareLines, type LineRun } from './text/compare-lines';
export type { TextEncoding } from './text/encodings';
export { readTextFile, SaveConflict, saveTextFile } from './text/text-file';
export type { TextFile, UneditableFile } from './text/text-file';
export { moveFileIn, writeFile } from './writing';
export async function startFiles(): Promise<void> {}
export function FileHistoryScreen(_props: { projectId: string; path: string }): null {
  return null;
}
export function RecentlyDeletedScreen(_props: { projectId: string }): null {
  return null;
}
