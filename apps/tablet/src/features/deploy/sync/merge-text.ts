import { compareLines, splitLines } from '../../files';
import {
  applyFormat,
  hasMixedEncodings,
  hasMixedLineEndings,
  mergeFormats,
  normalizeText,
} from './text-format';

/** `mine` and `theirs` both contain every non-conflicting edit, and resolve conflicts their way. */
export interface TextMerge {
  mine: Uint8Array;
  theirs: Uint8Array;
  hasConflict: boolean;
}

type Side = 'mine' | 'theirs';

/** Replaces the base's lines from `start` up to `end`. */
interface Edit {
  side: Side;
  start: number;
  end: number;
  text: string;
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

/** Returns the merged text twice, with the conflicts resolved for each side. */
function mergeLines(base: string, mine: string, theirs: string): Record<Side, string> {
  const baseLines = splitLines(base);
  const regions = regionsOf([
    ...editsOf(baseLines, splitLines(mine), 'mine'),
    ...editsOf(baseLines, splitLines(theirs), 'theirs'),
  ]);
  let myResult = '';
  let theirResult = '';
  let lineIndex = 0;
  for (const region of regions) {
    const unchangedText = baseLines.slice(lineIndex, region.start).join('');
    const myText = textOf(baseLines, region, 'mine');
    const theirText = textOf(baseLines, region, 'theirs');
    myResult += unchangedText + (myText ?? theirText);
    theirResult += unchangedText + (theirText ?? myText);
    lineIndex = region.end;
  }
  const suffix = baseLines.slice(lineIndex).join('');
  return { mine: myResult + suffix, theirs: theirResult + suffix };
}

/**
 * Runs a three-way merge by line. A change of line endings or BOM never conflicts. Returns null if
 * a version contains a NUL byte, or if the result would mix two encodings.
 */
export function mergeText(
  baseBytes: Uint8Array,
  myBytes: Uint8Array,
  theirBytes: Uint8Array,
): TextMerge | null {
  const versions = [baseBytes, myBytes, theirBytes];
  if (versions.some((bytes) => bytes.includes(0))) return null;
  // Mixed line endings could not be restored after a conversion to LF.
  const preserveLineEndings = versions.some(hasMixedLineEndings);
  const base = normalizeText(baseBytes, preserveLineEndings);
  const mine = normalizeText(myBytes, preserveLineEndings);
  const theirs = normalizeText(theirBytes, preserveLineEndings);

  const merged = mergeLines(base.text, mine.text, theirs.text);
  const result = {
    mine: applyFormat(merged.mine, mergeFormats(base.format, mine.format, theirs.format)),
    theirs: applyFormat(merged.theirs, mergeFormats(base.format, theirs.format, mine.format)),
    hasConflict: merged.mine !== merged.theirs,
  };
  const sides = [myBytes, theirBytes];
  if (hasMixedEncodings(result.mine, sides) || hasMixedEncodings(result.theirs, sides)) return null;
  return result;
}
