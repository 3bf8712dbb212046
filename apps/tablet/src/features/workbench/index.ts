import type { EditorTool } from '../editor';
export async function startWorkbench(): Promise<void> {}
export const workbenchTool: EditorTool = { commands: [] };
