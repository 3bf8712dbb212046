import { EditorView } from '@codemirror/view';
import type { MessageToEditorPage } from '@coilpad/contracts';
import { listen, send } from './bridge';
import { COMMANDS } from './commands';
import { configure } from './configuration';
import { createState } from './create-state';
import { clamp, identity, offsetOf } from './document-state';
import {
  closeDocument,
  currentView,
  isOpen,
  openDocument,
  openStates,
  reveal,
  showDocument,
  stateOf,
  updateDocument,
} from './documents';
import { commitComposition } from './editing/composition';
import { interceptKey, typeText } from './editing/keyboard';
import { setBreakpoints } from './gutters/breakpoints';
import { setExecutionPoint } from './gutters/execution-line';
import { renaming } from './languages/support';
import { forgetFileTexts, receiveFileText, setProjectFiles } from './python/project-files';
import { handleRequest, cancelSearch } from './requests';

function receive(message: MessageToEditorPage): void {
  const view = currentView();
  const showsDocument = isOpen(view.state.facet(identity).doc);
  switch (message.type) {
    case 'request':
      return void handleRequest(message);
    case 'configure':
      return configure(view, message);
    case 'open':
      return openDocument(
        message.doc,
        createState(message),
        clamp(message.top ?? 0, 0, message.text.length),
      );
    case 'show':
      return showDocument(message.doc);
    case 'close':
      forgetFileTexts();
      return closeDocument(message.doc);
    case 'rename':
      if (!isOpen(message.doc)) return;
      return updateDocument(message.doc, { effects: renaming(stateOf(message.doc), message.path) });
    case 'goTo': {
      if (!isOpen(message.doc)) return;
      const state = stateOf(message.doc);
      const from = offsetOf(state, message.line, message.column);
      return reveal(message.doc, from, clamp(from + (message.length ?? 0), from, state.doc.length));
    }
    case 'command':
      if (!showsDocument) return;
      commitComposition(view);
      return void COMMANDS[message.name](view);
    case 'type':
      commitComposition(view);
      return typeText(view, message.text);
    case 'breakpoints':
      return updateDocument(message.doc, { effects: setBreakpoints.of(message.breakpoints) });
    case 'executionLine':
      for (const state of openStates()) {
        const { doc } = state.facet(identity);
        const offset = message.at?.doc === doc ? offsetOf(state, message.at.line) : null;
        updateDocument(doc, { effects: setExecutionPoint.of(offset) });
      }
      return;
    case 'projectFiles':
      return setProjectFiles(message.paths);
    case 'fileText':
      return receiveFileText(message.id, message.text);
    case 'cancelSearch':
      return cancelSearch();
  }
}

let lastHeight = window.innerHeight;

/** The app shrinks the page to make room for the on-screen keyboard, which may hide the cursor. */
function scrollCursorIntoViewAfterShrink(): void {
  const view = currentView();
  if (view.hasFocus && window.innerHeight < lastHeight) {
    const yMargin = view.defaultLineHeight;
    view.dispatch({
      effects: EditorView.scrollIntoView(view.state.selection.main.head, { yMargin }),
    });
  }
  lastHeight = window.innerHeight;
}

// `resize` can fire between a key's DOM mutation and CodeMirror's MutationObserver callback, and a
// dispatch at that point discards the key. The microtask runs after that callback.
window.addEventListener('resize', () => queueMicrotask(scrollCursorIntoViewAfterShrink));
window.addEventListener('keydown', (event) => interceptKey(currentView(), event), {
  capture: true,
});
listen(receive);
send({ type: 'ready' });
