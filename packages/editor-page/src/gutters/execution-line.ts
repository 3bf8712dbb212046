import { StateEffect, StateField } from '@codemirror/state';
import { Decoration, EditorView } from '@codemirror/view';

/** An offset on the line that the debugger is on. */
export const setExecutionPoint = StateEffect.define<number | null>();

const highlight = Decoration.line({ class: 'execution-line' });

export const executionPoint = StateField.define<number | null>({
  create: () => null,
  update(offset, { effects, changes }) {
    for (const effect of effects) if (effect.is(setExecutionPoint)) return effect.value;
    return offset === null ? null : changes.mapPos(offset, 1);
  },
  provide: (field) =>
    EditorView.decorations.compute([field, 'doc'], (state) => {
      const offset = state.field(field);
      if (offset === null) return Decoration.none;
      return Decoration.set(highlight.range(state.doc.lineAt(offset).from));
    }),
});
