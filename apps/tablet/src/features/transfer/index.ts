import type { ImportSource, ProjectAction } from '../projects';
export const deviceImportSources: ImportSource[] = [];
export const transferActions: ProjectAction[] = [];
export { planImport } from './import-plan';
export type { ImportEntry, ImportPlan } from './import-plan';
export { stageImport } from './stage-import';
export { openZip } from './zip/read-zip';
export type { ZipEntry } from './zip/read-zip';
