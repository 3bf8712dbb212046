import type { EditorTool } from '../editor';
import type { ImportSource } from '../projects';
export async function startDeploy(): Promise<void> {}
export const deployTool: EditorTool = { commands: [] };
export function HostingSettings(): null {
  return null;
}
export function DeployScreen(_props: { projectId: string }): null {
  return null;
}
export const hostImportSources: ImportSource[] = [];
