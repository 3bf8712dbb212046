import type { ImportSource, ProjectAction } from '../projects';
export const deviceImportSources: ImportSource[] = [];
export const transferActions: ProjectAction[] = [];
