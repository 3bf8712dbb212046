export {
  askBreakpointCondition,
  getBreakpoints,
  setBreakpointCondition,
  toggleBreakpoint,
  useBreakpoints,
  type Breakpoint,
} from './documents/breakpoints';
export { bufferChanges, getBufferText } from './documents/buffers';
export { insertAtCursor, replaceFileText } from './documents/edits';
export { saveAll } from './documents/saving';
export type {
  EditorCommand,
  EditorContext,
  EditorPane,
  EditorPaneProps,
  EditorTool,
} from './editor-tool';
export { EditorScreen } from './EditorScreen';
export { KeyRow } from './keys/KeyRow';
export { symbolKeys, type RowKey } from './keys/row-keys';
export { openFile, showExecutionLine } from './open-file';
export { closePane, isPaneOpen, showPane } from './panes/panes-store';
export { readCurrentText } from './project-files';
export { startEditor } from './start-editor';
