import type { EditorTool } from './editor-tool';
export type { EditorTool } from './editor-tool';
export async function startEditor(): Promise<void> {}
export function EditorScreen(_props: { tools: EditorTool[]; visible: boolean }): null {
  return null;
}
