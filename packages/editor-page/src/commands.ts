import { closeBracketsKeymap, nextSnippetField, prevSnippetField } from '@codemirror/autocomplete';
import {
  copyLineDown,
  cursorCharLeft,
  cursorCharRight,
  cursorLineBoundaryBackward,
  cursorLineBoundaryForward,
  cursorLineDown,
  cursorLineUp,
  defaultKeymap,
  deleteLine,
  historyKeymap,
  indentLess,
  indentMore,
  moveLineDown,
  moveLineUp,
  redo,
  selectAll,
  toggleComment,
  undo,
} from '@codemirror/commands';
import { foldAll, foldKeymap, indentUnit, unfoldAll } from '@codemirror/language';
import { countColumn } from '@codemirror/state';
import { type EditorView, keymap } from '@codemirror/view';
import type { EditorCommand } from '@coilpad/contracts';
import { acceptSuggestion, suggest } from './completion/support';
import { isBlank } from './editing/indentation';
import { goToDefinition } from './languages/navigation';
import { formatDocument } from './problems/format';
import { nextProblem } from './problems/problem-card';
import { openFind } from './search/find-panel';

/** Indents the selected lines or, after some text, fills up to the next tab stop. */
function indentOrPad(view: EditorView): boolean {
  const { state } = view;
  const { head, empty } = state.selection.main;
  const before = state.sliceDoc(state.doc.lineAt(head).from, head);
  if (!empty || isBlank(before) || state.readOnly) return indentMore(view);
  const unit = state.facet(indentUnit);
  const padding = unit.slice(countColumn(before, state.tabSize) % unit.length);
  view.dispatch(state.replaceSelection(padding), {
    userEvent: 'input.indent',
    scrollIntoView: true,
  });
  return true;
}

function tab(view: EditorView): boolean {
  return acceptSuggestion(view) || nextSnippetField(view) || indentOrPad(view);
}

function outdent(view: EditorView): boolean {
  return prevSnippetField(view) || indentLess(view);
}

export const COMMANDS: Record<EditorCommand, (view: EditorView) => unknown> = {
  focus: (view) => view.focus(),
  blur: () => (document.activeElement as HTMLElement | null)?.blur(),
  undo,
  redo,
  tab,
  indent: indentMore,
  outdent,
  left: cursorCharLeft,
  right: cursorCharRight,
  up: cursorLineUp,
  down: cursorLineDown,
  lineStart: cursorLineBoundaryBackward,
  lineEnd: cursorLineBoundaryForward,
  selectAll,
  comment: toggleComment,
  moveLineUp,
  moveLineDown,
  duplicateLine: copyLineDown,
  deleteLine,
  find: openFind,
  complete: suggest,
  format: formatDocument,
  goToDefinition,
  nextProblem,
  foldAll,
  unfoldAll,
};

export const editingKeys = keymap.of([
  { key: 'Tab', run: tab, shift: outdent },
  { key: 'Mod-Shift-z', run: redo, preventDefault: true },
  { key: 'Mod-Shift-i', run: formatDocument },
  { key: 'F12', run: goToDefinition },
  { key: 'Mod-b', run: goToDefinition },
  ...closeBracketsKeymap,
  ...defaultKeymap,
  ...historyKeymap,
  ...foldKeymap,
]);
