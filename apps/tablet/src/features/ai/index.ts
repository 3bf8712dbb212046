import type { EditorTool } from '../editor';
export async function startAi(): Promise<void> {}
export const aiTool: EditorTool = { commands: [] };
export function AiSettings(): null {
  return null;
}
