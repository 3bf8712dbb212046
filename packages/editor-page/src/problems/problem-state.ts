import {
  type ChangeDesc,
  type EditorState,
  RangeSet,
  StateEffect,
  StateField,
  type TransactionSpec,
} from '@codemirror/state';
import { Decoration, type DecorationSet, EditorView, gutterLineClass } from '@codemirror/view';
import type { EditorChange, EditorProblem } from '@coilpad/contracts';
import type { Finding } from '../checks/finding';
import { placeOf } from '../document-state';
import { createUndoStep } from '../editing/whole-edits';
import { ClassMarker } from '../gutters/class-marker';

export interface Problem extends Finding {
  id: number;
}

interface Check {
  marks: DecorationSet;
  lineMarks: RangeSet<ClassMarker>;
  /** The edits made since the text was checked, if any. */
  edits: ChangeDesc | null;
}

const LINE_MARKERS = {
  error: new ClassMarker('has-error'),
  warning: new ClassMarker('has-warning'),
};

export const setProblems = StateEffect.define<Problem[]>();

/** A range that can be seen and tapped: within one line, and never empty in a text with any code. */
function visibleRange(state: EditorState, problem: Problem): { from: number; to: number } {
  let line = state.doc.lineAt(problem.from);
  if (problem.from < line.to) {
    const to = problem.to > problem.from ? problem.to : (state.wordAt(problem.from)?.to ?? 0);
    return { from: problem.from, to: Math.min(Math.max(to, problem.from + 1), line.to) };
  }
  while (line.length === 0 && line.number > 1) line = state.doc.line(line.number - 1);
  const last = /(\w+|.)$/u.exec(line.text.slice(-20))?.[0] ?? '';
  return { from: line.to - last.length, to: line.to };
}

function checkOf(state: EditorState, problems: Problem[]): Check {
  const marks = problems.flatMap((problem) => {
    const { from, to } = visibleRange(state, problem);
    const mark = Decoration.mark({ class: `problem ${problem.severity}`, problem });
    return from < to ? mark.range(from, to) : [];
  });
  const lineMarks = marks.map(({ from, value }) =>
    LINE_MARKERS[(value.spec.problem as Problem).severity].range(state.doc.lineAt(from).from),
  );
  return {
    marks: Decoration.set(marks, true),
    lineMarks: RangeSet.of(lineMarks, true),
    edits: null,
  };
}

/** Null until the document has been checked once. */
export const lastCheck = StateField.define<Check | null>({
  create: () => null,
  update(check, { effects, changes, docChanged, startState }) {
    for (const effect of effects)
      if (effect.is(setProblems)) return checkOf(startState, effect.value);
    if (!check || !docChanged) return check;
    return {
      marks: check.marks.map(changes),
      lineMarks: check.lineMarks.map(changes),
      edits: check.edits?.composeDesc(changes.desc) ?? changes.desc,
    };
  },
  provide: (field) => [
    EditorView.decorations.from(field, (check) => check?.marks ?? Decoration.none),
    gutterLineClass.from(field, (check) => check?.lineMarks ?? RangeSet.empty),
  ],
});

/** The problems that touch a range, in order, with `from` and `to` as they now stand. */
export function problemsBetween(state: EditorState, start = 0, end = state.doc.length): Problem[] {
  const found: Problem[] = [];
  state.field(lastCheck)?.marks.between(start, end, (from, to, mark) => {
    found.push({ ...(mark.spec.problem as Problem), from, to });
  });
  return found.sort((first, second) => first.from - second.from);
}

export function listProblems(state: EditorState): EditorProblem[] {
  return problemsBetween(state).map(({ id, severity, message, from, fix }) => ({
    id,
    severity,
    message,
    ...placeOf(state, from),
    fix: fix?.title ?? null,
  }));
}

/** Null when the problem has gone, or the user has edited the text that its fix would change. */
export function fixing(state: EditorState, id: number): TransactionSpec | null {
  const changes = problemsBetween(state).find((problem) => problem.id === id)?.fix?.changes;
  const edits = state.field(lastCheck)?.edits;
  if (!changes || state.readOnly) return null;
  if (!edits) return createUndoStep(changes);
  if (
    changes.some(([from, to]) => edits.touchesRange(Math.min(from + 1, to), Math.max(to - 1, from)))
  )
    return null;
  return createUndoStep(
    changes.map(([from, to, insert]): EditorChange => {
      const start = edits.mapPos(from, 1);
      return [start, start + to - from, insert];
    }),
  );
}
