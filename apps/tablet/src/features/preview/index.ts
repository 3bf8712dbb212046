import type { EditorTool } from '../editor';
export const previewTool: EditorTool = { commands: [] };
