import { latin1fromString, latin1toString } from '@exodus/bytes/single-byte.js';
import { compareLines } from '../../files';

/** Both hold every edit that does not clash. They differ only where edits do. */
export interface TextMerge {
  mine: Uint8Array;
  theirs: Uint8Array;
  hasClash: boolean;
}

type Side = 'mine' | 'theirs';

/** Replaces the base's lines from `start` up to `end`. */
interface Edit {
  side: Side;
  start: number;
  end: number;
  text: string;
}

/** One character a byte, so that the encoding, a BOM and line ends all pass through untouched. */
function linesOf(bytes: Uint8Array): string[] {
  return latin1toString(bytes).match(/[^\n]+\n?|\n/g) ?? [];
}

function editsOf(base: string[], lines: string[], side: Side): Edit[] {
  return compareLines(base, lines)
    .filter((run) => !run.same)
    .map(({ oldStart, oldCount, newStart, newCount }) => ({
      side,
      start: oldStart,
      end: oldStart + oldCount,
      text: lines.slice(newStart, newStart + newCount).join(''),
    }));
}

interface Region {
  start: number;
  end: number;
  edits: Edit[];
}

/** Joins edits that overlap or touch, since git too trusts no order between neighbouring lines. */
function regionsOf(edits: Edit[]): Region[] {
  const regions: Region[] = [];
  for (const edit of edits.sort((first, second) => first.start - second.start)) {
    const last = regions.at(-1);
    if (last && edit.start <= last.end) {
      last.end = Math.max(last.end, edit.end);
      last.edits.push(edit);
    } else {
      regions.push({ start: edit.start, end: edit.end, edits: [edit] });
    }
  }
  return regions;
}

/** The region as one side has it. Null if that side left it alone. */
function textOf(base: string[], region: Region, side: Side): string | null {
  const edits = region.edits.filter((edit) => edit.side === side);
  let text = '';
  let line = region.start;
  for (const edit of edits) {
    text += base.slice(line, edit.start).join('') + edit.text;
    line = edit.end;
  }
  return edits.length === 0 ? null : text + base.slice(line, region.end).join('');
}

/** Merges two sets of edits to `base` line by line. Null if any of the three is not plain text. */
export function mergeText(
  base: Uint8Array,
  mine: Uint8Array,
  theirs: Uint8Array,
): TextMerge | null {
  if ([base, mine, theirs].some((bytes) => bytes.includes(0))) return null;
  const lines = linesOf(base);
  const regions = regionsOf([
    ...editsOf(lines, linesOf(mine), 'mine'),
    ...editsOf(lines, linesOf(theirs), 'theirs'),
  ]);
  let withMine = '';
  let withTheirs = '';
  let line = 0;
  for (const region of regions) {
    const untouched = lines.slice(line, region.start).join('');
    const myText = textOf(lines, region, 'mine');
    const theirText = textOf(lines, region, 'theirs');
    withMine += untouched + (myText ?? theirText);
    withTheirs += untouched + (theirText ?? myText);
    line = region.end;
  }
  const rest = lines.slice(line).join('');
  return {
    mine: latin1fromString(withMine + rest),
    theirs: latin1fromString(withTheirs + rest),
    hasClash: withMine !== withTheirs,
  };
}
