import { type EditorState, Prec, type TransactionSpec } from '@codemirror/state';
import { EditorView, keymap } from '@codemirror/view';
import { stretchAt } from './context';
import { prefixBefore } from './scan';

const WORD_CHARACTER = /\p{ID_Continue}/u;

/** What typing a quote or a bracket does. Null leaves it to the stock handling. */
function pairing(state: EditorState, key: string): TransactionSpec | null {
  const { from, to, anchor, head } = state.selection.main;
  const isQuote = key === '"' || key === "'";
  if (from < to) {
    if (!isQuote) return null;
    const changes = [from, to].map((offset) => ({ from: offset, insert: key }));
    return { changes, selection: { anchor: anchor + 1, head: head + 1 } };
  }

  const before = state.sliceDoc(Math.max(0, from - 3), from);
  const next = state.sliceDoc(from, from + 1);
  const selection = { anchor: from + 1 };
  const closedBy = (closer: string): TransactionSpec => ({
    changes: { from, insert: key + closer },
    selection,
  });
  const stretch = stretchAt(state, from);

  if (key === '}') {
    const beyond = next === key ? stretchAt(state, from + 1) : 'code';
    return typeof beyond === 'object' && beyond.prefix.includes('f') ? { selection } : null;
  }
  if (typeof stretch === 'object') {
    if (isQuote) {
      const isEscaped = /(^|[^\\])\\$/.test(before);
      return next === key && stretch.quote.startsWith(key) && !isEscaped ? { selection } : null;
    }
    const opensField = key === '{' && stretch.prefix.includes('f') && !WORD_CHARACTER.test(next);
    return closedBy(opensField ? '}' : '');
  }
  if (stretch === 'comment') return closedBy('');
  if (!isQuote || WORD_CHARACTER.test(next)) return null;
  if (before.endsWith(key + key)) return before === key.repeat(3) ? null : closedBy(key.repeat(3));
  const followsName = WORD_CHARACTER.test(before.slice(-1)) && !prefixBefore(before, before.length);
  return followsName ? null : closedBy(key);
}

function deleteEmptyString(view: EditorView): boolean {
  const { state } = view;
  const { head, empty } = state.selection.main;
  if (!empty || head === 0 || state.readOnly) return false;
  if (!/^(""|'')$/.test(state.sliceDoc(head - 1, head + 1))) return false;
  const stretch = stretchAt(state, head);
  if (typeof stretch !== 'object' || stretch.quote.length > 1) return false;
  if (state.sliceDoc(Math.max(0, head - 2), head - 1) === '\\') return false;
  view.dispatch({ changes: { from: head - 1, to: head + 1 }, userEvent: 'delete.backward' });
  return true;
}

/** Pairs quotes and f-string braces, and nothing in prose. The stock pairing needs a syntax tree. */
export const pythonQuotes = Prec.high([
  EditorView.inputHandler.of((view, from, to, text) => {
    const { main } = view.state.selection;
    if (!/^["'([{}]$/.test(text) || view.composing || view.state.readOnly) return false;
    const spec = from === main.from && to === main.to ? pairing(view.state, text) : null;
    if (spec) view.dispatch(spec, { userEvent: 'input.type', scrollIntoView: true });
    return spec !== null;
  }),
  keymap.of([{ key: 'Backspace', run: deleteEmptyString }]),
]);
