export { writeAtomically } from './atomic-write';
export { getServices, provideServices } from './current';
export { describeError, hasErrorCode } from './errors';
export {
  clearScratchFolders,
  makeScratchFolder,
  projectDataFolder,
  projectFolder,
  projectsFolder,
} from './folders';
export { writeJsonFile } from './json-file';
export { queryClient } from './query-client';
export { defineRecords, unreadableRecords } from './records';
export { createSerialQueue } from './serial-queue';
export { createSignal } from './signal';
export { sliceText } from './slice-text';
export { createThrottle, type Throttle } from './throttle';
export { countOf, formatAgo, formatSize } from './wording';
