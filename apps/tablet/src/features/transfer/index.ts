export { deviceImportSources } from './device-sources';
export { transferActions } from './export-project';
export { planImport, type ImportEntry, type ImportPlan } from './import-plan';
export { importProject, type ImportRequest } from './import-project';
export { showSkipped } from './import-reports';
export { stageImport } from './stage-import';
export { openZip, type ZipEntry } from './zip/read-zip';
