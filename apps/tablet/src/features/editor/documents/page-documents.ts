import { sendState } from '../page/connection';
import { sendBreakpoints, sendExecutionLine } from './breakpoints';
import { buffers, textOf } from './buffers';
import { positionOf } from './positions';
import { getActiveTab, showsCode, type Tab } from './tabs-store';

/** Hands the app's copy of a file to the page, when it is first read and after a page restart. */
export function openInPage({ id, path }: Tab): void {
  const buffer = buffers.get(id);
  if (!buffer) return;
  const { anchor, head, top } = positionOf(id);
  sendState({
    type: 'open',
    doc: id,
    path,
    text: textOf(buffer),
    version: buffer.version,
    selection: [anchor, head],
    top,
    undoEntries: buffer.undoLog.entries,
  });
  sendBreakpoints(path);
}

export function showActiveInPage(): void {
  const tab = getActiveTab();
  sendState({ type: 'show', doc: tab && showsCode(tab) ? tab.id : null });
  sendExecutionLine();
}
