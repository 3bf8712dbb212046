export { announceOutsideChanges, beforeFileChange, fileChanges, giveNotice } from './changes';
export type { FileChange, FileNotice } from './changes';
export type { WriteReason } from './keeping/versions';
export { absolutePath, listFolder, namesIn, statEntry, walkProject } from './listing';
export { acceptableName, composed, freeName, nameKey, nameProblem, sameName } from './names';
export {
  createFile,
  deleteEntry,
  destroyEntry,
  duplicateEntry,
  moveEntry,
  placeEntry,
} from './operations';
export {
  baseName,
  extensionOf,
  isPythonPath,
  isSystemLitter,
  isWithin,
  joinPath,
  listPathAndAncestors,
  PACKAGES_FOLDER,
  parentOf,
  pathAfterMove,
} from './paths';
export { inScratchFolder } from './scratch';
export { sumSizes } from './sizes';
export { sameBytes } from './text/codec';
export { compareLines, splitLines } from './text/compare-lines';
export { ENCODINGS, isTextEncoding, type TextEncoding } from './text/encodings';
export { readTextFile, SaveConflict, saveTextFile, stillHolds } from './text/text-file';
export type { TextFile, UneditableFile } from './text/text-file';
export { moveFileIn, writeFile } from './writing';
export { addFilesFromPicker } from './add-files';
export { DiffView } from './diff/DiffView';
export { askNewEntry } from './entry-actions';
export { showEntryMenu } from './entry-menu';
export { FileHistoryScreen } from './keeping/FileHistoryScreen';
export { RecentlyDeletedScreen } from './keeping/RecentlyDeletedScreen';
export { shareFile, shareText } from './sharing';
export { pickProjectFiles } from './sheets/pick-project-files';
export { startFiles } from './start';
export { useFileQuery } from './use-file-query';
export { FileViewer } from './viewers/FileViewer';
export { viewKindOf } from './viewers/view-kind';
