export { deviceImportSources } from './device-sources';
export { exportProject, transferActions } from './export-project';
export { planImport, type ImportEntry, type SkippedEntry } from './import-plan';
export { importProject, type ImportRequest } from './import-project';
export { showSkipped } from './import-reports';
export { stageImport } from './stage-import';
export { withProgress } from './with-progress';
export { openZip, type ZipEntry } from './zip/read-zip';
