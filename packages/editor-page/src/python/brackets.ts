import type { EditorState } from '@codemirror/state';
import { Decoration, EditorView } from '@codemirror/view';
import { codeAfter, codeBefore } from './context';
import { closerOf, CLOSERS, openerBefore, OPENERS } from './structure';

const matching = Decoration.mark({ class: 'cm-matchingBracket' });

/** The partner of a bracket at `offset`, looked for within `lines` of it and outside strings. */
function partnerOf(state: EditorState, offset: number, lines?: number): number | null {
  const bracket = state.sliceDoc(offset, offset + 1);
  if (OPENERS.includes(bracket)) {
    const code = codeAfter(state, offset, lines);
    const closer = code.startsWith(bracket) ? closerOf(code, 0) : -1;
    return code[closer] === CLOSERS[OPENERS.indexOf(bracket)] ? offset + closer : null;
  }
  if (!CLOSERS.includes(bracket)) return null;
  const { code, from } = codeBefore(state, offset + 1, lines);
  const opener = code.endsWith(bracket) ? openerBefore(code, code.length - 1) : -1;
  return code[opener] === OPENERS[CLOSERS.indexOf(bracket)] ? from + opener : null;
}

export const pythonBracketMatching = EditorView.decorations.compute(
  ['doc', 'selection'],
  (state) => {
    const { head, empty } = state.selection.main;
    for (const offset of empty ? [head - 1, head] : []) {
      if (offset < 0 || offset >= state.doc.length) continue;
      const partner = partnerOf(state, offset, 0) ?? partnerOf(state, offset);
      if (partner === null) continue;
      return Decoration.set(
        [offset, partner].map((at) => matching.range(at, at + 1)),
        true,
      );
    }
    return Decoration.none;
  },
);
