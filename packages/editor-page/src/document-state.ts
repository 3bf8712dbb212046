import { type ChangeSpec, type EditorState, Facet, StateField, Text } from '@codemirror/state';
import type { EditorChange, EditorDocumentId } from '@coilpad/contracts';

interface Identity {
  doc: EditorDocumentId;
  path: string;
}

export const identity = Facet.define<Identity, Identity>({
  combine: (values) => values[0] ?? { doc: -1, path: '' },
});

export const version = StateField.define<number>({
  create: () => 0,
  update: (value, transaction) => (transaction.docChanged ? value + 1 : value),
});

/** Splits at LF alone. CodeMirror would also split at a stray CR, and so alter the app's text. */
export function exactText(text: string): Text {
  return Text.of(text.split('\n'));
}

export function toChangeSpec(changes: EditorChange[]): ChangeSpec {
  return changes.map(([from, to, insert]) => ({ from, to, insert: exactText(insert) }));
}

export function clamp(value: number, lowest: number, highest: number): number {
  return Math.max(lowest, Math.min(value, highest));
}

export function placeOf(state: EditorState, offset: number): { line: number; column: number } {
  const line = state.doc.lineAt(offset);
  return { line: line.number, column: offset - line.from + 1 };
}

/** The nearest offset that exists. */
export function offsetOf({ doc }: EditorState, lineNumber: number, column = 1): number {
  const line = doc.line(clamp(lineNumber, 1, doc.lines));
  return line.from + clamp(column - 1, 0, line.length);
}
