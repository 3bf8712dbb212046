import { type EditorState, StateField } from '@codemirror/state';
import { mask, type OpenString, scanLine, type Stretch } from './scan';

/** Lines between checkpoints: the most that is scanned again to learn how a line begins. */
const CHECKPOINT_LINES = 64;
/** How far indentation, brackets and calls are looked for around the cursor. */
const NEARBY_LINES = 60;
/** In characters. Lines that add up to more are generated data, not worth a scan on each key. */
const NEARBY_LENGTH_LIMIT = 50_000;

/** The string open at every 64th line, filled in as far as it has been asked for. */
export const checkpoints = StateField.define<(OpenString | null)[]>({
  create: () => [null],
  update(known, { docChanged, changes, startState }) {
    if (!docChanged) return known;
    let first = startState.doc.length;
    changes.iterChangedRanges((from) => (first = Math.min(first, from)));
    return known.slice(0, Math.ceil(startState.doc.lineAt(first).number / CHECKPOINT_LINES));
  },
});

let lastLongLine: { text: string; carried: OpenString | null; open: OpenString | null } | undefined;

/** Scans a line, but a line of data only once, however often the user types below it. */
function passOver(text: string, carried: OpenString | null): OpenString | null {
  if (text.length <= NEARBY_LENGTH_LIMIT) return scanLine(text, carried);
  if (lastLongLine?.text !== text || lastLongLine.carried !== carried) {
    lastLongLine = { text, carried, open: scanLine(text, carried) };
  }
  return lastLongLine.open;
}

/** The string that is open where a line begins. */
export function carriedInto(state: EditorState, lineNumber: number): OpenString | null {
  const known = state.field(checkpoints);
  const nearest = Math.min(Math.floor((lineNumber - 1) / CHECKPOINT_LINES), known.length - 1);
  let open = known[nearest] ?? null;
  let scanned = nearest * CHECKPOINT_LINES;
  if (scanned + 1 === lineNumber) return open;
  for (const text of state.doc.iterLines(scanned + 1, lineNumber)) {
    open = passOver(text, open);
    if (++scanned % CHECKPOINT_LINES === 0) known[scanned / CHECKPOINT_LINES] = open;
  }
  return open;
}

/** What a character typed at `offset` would be part of. */
export function stretchAt(state: EditorState, offset: number): Stretch {
  const line = state.doc.lineAt(offset);
  const column = offset - line.from;
  const touching: Stretch[] = [];
  scanLine(line.text, carriedInto(state, line.number), (stretch, from, to) => {
    if (from <= column && column <= to) touching.push(stretch);
  });
  return touching.includes('code') ? 'code' : (touching[0] ?? 'code');
}

interface Excerpt {
  /** Masked, as by `mask`. */
  code: string;
  from: number;
}

/** Whole lines around the one at `offset`: as many of those asked for as the length limit allows. */
function maskedLines(state: EditorState, offset: number, above: number, below: number): Excerpt {
  const { doc } = state;
  const { number } = doc.lineAt(offset);
  const first = doc.line(Math.max(number - above, 1));
  const { to } = doc.line(Math.min(number + below, doc.lines));
  if (to - first.from <= NEARBY_LENGTH_LIMIT) {
    const code = mask(doc.sliceString(first.from, to), carriedInto(state, first.number));
    return { code, from: first.from };
  }
  if (above + below === 0) return { code: '', from: offset };
  return maskedLines(state, offset, above >> 1, below >> 1);
}

export function codeBefore(state: EditorState, offset: number, lines = NEARBY_LINES): Excerpt {
  const { code, from } = maskedLines(state, offset, lines, 0);
  return { code: code.slice(0, offset - from), from };
}

export function codeAfter(state: EditorState, offset: number, lines = NEARBY_LINES): string {
  const { code, from } = maskedLines(state, offset, 0, lines);
  return code.slice(offset - from);
}
