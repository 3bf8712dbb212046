import type { EditorCursor, EditorDocumentId } from '@coilpad/contracts';
import { toast } from '../../../components';
import { lookUp } from '../../library';
import { updateSettings } from '../../settings';
import { askBreakpointCondition, receiveBreakpoints } from '../documents/breakpoints';
import { openInPage, showActiveInPage } from '../documents/page-documents';
import { updatePosition } from '../documents/positions';
import { editAt } from '../documents/tabs';
import { getTab, useTabs } from '../documents/tabs-store';
import { receiveChanges } from '../documents/typing';
import type { PageMessage } from './messages';
import { usePageStatus, type Check } from './page-status';
import { answerReadFile, renewPythonFiles } from './python-files';

function moveCursor(id: EditorDocumentId, [anchor, head, line, column]: EditorCursor): void {
  updatePosition(id, { anchor, head, line, column });
}

function recordCheck(id: EditorDocumentId, check: Check): void {
  const { checks } = usePageStatus.getState();
  const ofOpenTabs = useTabs.getState().tabs.map((tab) => [tab.id, checks[tab.id]] as const);
  usePageStatus.setState({ checks: { ...Object.fromEntries(ofOpenTabs), [id]: check } });
}

function handleDocumentMessage(message: Extract<PageMessage, { doc: number }>): unknown {
  const tab = getTab(message.doc);
  if (!tab) return;
  switch (message.type) {
    case 'change':
      moveCursor(tab.id, message.cursor);
      return receiveChanges(tab.id, message.version, message.changes);
    case 'cursor':
      return moveCursor(tab.id, message.cursor);
    case 'scroll':
      return updatePosition(tab.id, { top: message.top });
    case 'checked':
      return recordCheck(tab.id, message);
    case 'breakpoints':
      return receiveBreakpoints(tab.path, message.breakpoints);
    case 'editBreakpoint':
      return askBreakpointCondition(tab.path, message.line);
  }
}

/** Acts on one message at once. Returns a promise where the work goes on. */
export function handlePageMessage(message: PageMessage): unknown {
  if ('doc' in message) return handleDocumentMessage(message);
  switch (message.type) {
    case 'ready':
      useTabs.getState().tabs.forEach(openInPage);
      showActiveInPage();
      return renewPythonFiles();
    case 'focus':
      return usePageStatus.setState({ focused: message.focused });
    case 'fontSize':
      return updateSettings({ fontSize: message.fontSize });
    case 'readFile':
      return answerReadFile(message.id, message.path);
    case 'openLocation':
      return editAt(message.path, message);
    case 'lookUp':
      return lookUp(message.word);
    case 'notice':
      return toast(message.message, message.tone);
  }
}
