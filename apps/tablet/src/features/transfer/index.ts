export { deviceImportSources } from './device-sources';
export { transferActions } from './export-project';
export { planImport, type ImportEntry, type ImportPlan } from './import-plan';
export { importProject, type ImportRequest } from './import-project';
export { stageImport } from './stage-import';
export { openZip, type ZipEntry } from './zip/read-zip';
