import type { EditorPane } from './editor-tool';

/** Points, like every width here. */
export const TREE_WIDTH = 280;

/** The least that the code or a pane keeps when the two stand side by side. */
export const MIN_COLUMN_WIDTH = 300;

/** Below this, the tree gives up its column while a pane is open. */
const THREE_COLUMNS_FROM = 1080;

/** Whether the tree has a column of its own. Otherwise it is a drawer. */
export function treeDocks(window: { width: number; wide: boolean }, paneOpen: boolean): boolean {
  return window.wide && (!paneOpen || window.width >= THREE_COLUMNS_FROM);
}

/** `room` is what the code and the pane share. */
export function paneWidthWithin(room: number, wanted: EditorPane['width']): number {
  const width = wanted === 'half' ? room / 2 : wanted;
  return Math.round(Math.max(MIN_COLUMN_WIDTH, Math.min(width, room - MIN_COLUMN_WIDTH)));
}

/** The toolbar's own buttons and the least of the title, with and without its optional buttons. */
const TOOLBAR_FIXED = { roomy: 400, tight: 260 };
const TOOLBAR_ROOMY_FROM = 600;
const FULL_TOOLS_FROM = 1000;

/** A typical compact tool button, at the standard text size. */
const TOOL_WIDTH = 84;

interface ToolbarRoom {
  /** Whether the optional buttons show. */
  roomy: boolean;
  /** Whether a tool's remaining count goes below its name. */
  compact: boolean;
  /** At least 1, so that Run or Preview is always in the toolbar. */
  toolCount: number;
}

export function toolbarRoom(width: number, fontScale: number): ToolbarRoom {
  const roomy = width >= TOOLBAR_ROOMY_FROM;
  const free = width - TOOLBAR_FIXED[roomy ? 'roomy' : 'tight'];
  const toolCount = Math.max(1, Math.floor(free / (TOOL_WIDTH * fontScale)));
  return { roomy, compact: width < FULL_TOOLS_FROM * fontScale, toolCount };
}
