import { closeBrackets } from '@codemirror/autocomplete';
import { indentOnInput } from '@codemirror/language';
import { EditorState } from '@codemirror/state';
import { EditorView, highlightActiveLine, highlightSpecialChars } from '@codemirror/view';
import type { MessageToEditorPage } from '@coilpad/contracts';
import { editingKeys } from './commands';
import { completion } from './completion/support';
import { configuration } from './configuration';
import { clamp, exactText, version } from './document-state';
import { focusTracking } from './editing/focus';
import { plainPunctuation, VERBATIM_INPUT } from './editing/keyboard';
import { pinchToResize } from './editing/pinch';
import { createUndoHistory } from './editing/undo-history';
import { breakpoints } from './gutters/breakpoints';
import { executionPoint } from './gutters/execution-line';
import { selectingLineNumbers } from './gutters/line-numbers';
import { fileSupport } from './languages/support';
import { liveCheck } from './problems/live-check';
import { problemCard } from './problems/problem-card';
import { findAndReplace } from './search/find-panel';

/** The caret and the selection are the browser's own: they bring its handles and cost no script. */
const common = [
  EditorView.contentAttributes.of({ ...VERBATIM_INPUT, 'aria-label': 'Code', tabindex: '0' }),
  highlightActiveLine(),
  highlightSpecialChars(),
  selectingLineNumbers,
  indentOnInput(),
  closeBrackets(),
  plainPunctuation,
  focusTracking,
  pinchToResize,
  breakpoints,
  executionPoint,
  completion,
  liveCheck,
  problemCard,
  findAndReplace,
  editingKeys,
];

export function createState(open: Extract<MessageToEditorPage, { type: 'open' }>): EditorState {
  const text = exactText(open.text);
  const [anchor = 0, head] = open.selection?.map((offset) => clamp(offset, 0, text.length)) ?? [];
  return EditorState.create({
    doc: text,
    selection: { anchor, head },
    extensions: [
      version.init(() => open.version),
      open.readOnly ? [EditorState.readOnly.of(true), EditorView.editable.of(false)] : [],
      configuration(),
      createUndoHistory(text, open.undoEntries ?? []),
      common,
      fileSupport(open.doc, open.path, text),
    ],
  });
}
