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

/** The width of the toolbar's own buttons plus the title's minimum, with and without the optional buttons. */
const TOOLBAR_FIXED_WIDTH = { wide: 400, narrow: 260 };
const WIDE_TOOLBAR_MIN_WIDTH = 600;
const FULL_SIZE_TOOLS_MIN_WIDTH = 1000;

/** A typical compact tool button, at the standard text size. */
const TOOL_WIDTH = 84;

interface ToolbarLayout {
  /** Whether the optional buttons show. */
  isWide: boolean;
  /** Whether a tool's remaining count goes below its name. */
  compact: boolean;
  /** At least 1, so that Run or Preview is always in the toolbar. */
  toolCount: number;
}

export function getToolbarLayout(width: number, fontScale: number): ToolbarLayout {
  const isWide = width >= WIDE_TOOLBAR_MIN_WIDTH;
  const availableWidth = width - TOOLBAR_FIXED_WIDTH[isWide ? 'wide' : 'narrow'];
  const toolCount = Math.max(1, Math.floor(availableWidth / (TOOL_WIDTH * fontScale)));
  return { isWide, compact: width < FULL_SIZE_TOOLS_MIN_WIDTH * fontScale, toolCount };
}
