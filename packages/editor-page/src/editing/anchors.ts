import { firstIndexWhere } from '../binary-search';

/** The offsets of the same line in two texts. */
interface Anchor {
  before: number;
  after: number;
}

/** Each line's offset, or -1 for a line that occurs more than once. */
function uniqueLines(text: string): Map<string, number> {
  const offsets = new Map<string, number>();
  let offset = 0;
  for (const line of text.split('\n')) {
    // A formatter may indent every line anew.
    const code = line.trimStart();
    offsets.set(code, offsets.has(code) ? -1 : offset);
    offset += line.length + 1;
  }
  return offsets;
}

/** The longest run of lines that occur once in both texts and in the same order: a patience diff. */
export function anchorsOf(before: string, after: string): Anchor[] {
  interface Link extends Anchor {
    previous: Link | undefined;
  }
  const inAfter = uniqueLines(after);
  /** For each length, the run of that length which ends earliest in `after`. */
  const runs: Link[] = [];
  for (const [line, offset] of uniqueLines(before)) {
    const match = inAfter.get(line) ?? -1;
    if (offset < 0 || match < 0) continue;
    const length = firstIndexWhere(runs.length, (index) => (runs[index]?.after ?? 0) > match);
    runs[length] = { before: offset, after: match, previous: runs[length - 1] };
  }
  const anchors: Anchor[] = [];
  for (let link = runs.at(-1); link; link = link.previous) anchors.push(link);
  return anchors.reverse();
}
