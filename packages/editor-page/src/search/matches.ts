import { type Range, StateEffect, StateField } from '@codemirror/state';
import {
  Decoration,
  type DecorationSet,
  type EditorView,
  ViewPlugin,
  type ViewUpdate,
} from '@codemirror/view';
import { firstIndexWhere } from '../binary-search';

/** The matches in one version of a document, in order. There can be millions. */
export class Matches {
  constructor(private readonly offsets: ArrayLike<number> = []) {}

  get count(): number {
    return this.offsets.length / 2;
  }

  at(index: number): { from: number; to: number } {
    return { from: this.offsets[index * 2] ?? -1, to: this.offsets[index * 2 + 1] ?? -1 };
  }

  /** The index of the first match that starts at or after `offset`; `count` if none does. */
  firstFrom(offset: number): number {
    return firstIndexWhere(this.count, (index) => this.at(index).from >= offset);
  }

  /** The index of the match that is exactly this range, or -1. */
  indexOf({ from, to }: { from: number; to: number }): number {
    const index = this.firstFrom(from);
    return this.at(index).from === from && this.at(index).to === to ? index : -1;
  }
}

export const setMatches = StateEffect.define<Matches>();

/** Null from an edit until the worker has searched the new text. */
export const currentMatches = StateField.define<Matches | null>({
  create: () => null,
  update(matches, { effects, docChanged }) {
    for (const effect of effects) if (effect.is(setMatches)) return effect.value;
    return docChanged ? null : matches;
  },
});

const matchMark = Decoration.mark({ class: 'match' });
const selectedMark = Decoration.mark({ class: 'match selected' });

function marksInView({ state, visibleRanges }: EditorView, matches: Matches): DecorationSet {
  const selected = matches.indexOf(state.selection.main);
  const marks: Range<Decoration>[] = [];
  for (const visible of visibleRanges) {
    const end = matches.firstFrom(visible.to);
    for (let index = matches.firstFrom(visible.from); index < end; index++) {
      const { from, to } = matches.at(index);
      if (from < to) marks.push((index === selected ? selectedMark : matchMark).range(from, to));
    }
  }
  return Decoration.set(marks);
}

export const matchHighlighting = ViewPlugin.define(
  () => ({
    marks: Decoration.none,
    update({ view, state, changes }: ViewUpdate): void {
      const matches = state.field(currentMatches);
      this.marks = matches ? marksInView(view, matches) : this.marks.map(changes);
    },
  }),
  { decorations: (plugin) => plugin.marks },
);
