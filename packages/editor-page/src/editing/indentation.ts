/** Enough lines to see how a file is indented, and few enough to cost nothing at any size. */
export const INDENT_SAMPLE_LINES = 500;

export function leadingSpace(line: string): string {
  return /^[ \t]*/.exec(line)?.[0] ?? '';
}

export function isBlank(line: string): boolean {
  return !/\S/.test(line);
}

/** The commonest step by which a block's first line is indented, or null if there are no blocks. */
export function detectIndentUnit(lines: Iterable<string>): string | null {
  const votes = new Map<string, number>();
  let previous = '';
  for (const line of lines) {
    if (isBlank(line)) continue;
    const step = leadingSpace(line).slice(leadingSpace(previous).length);
    const opensBlock = ':{[(>'.includes(previous.trimEnd().at(-1) ?? ' ');
    if (opensBlock && /^(\t| {2,8})$/.test(step)) votes.set(step, (votes.get(step) ?? 0) + 1);
    previous = line;
  }
  return [...votes].sort((first, second) => second[1] - first[1])[0]?.[0] ?? null;
}

interface Surroundings {
  /** The text on the line before and after the place where the block goes. */
  before: string;
  after: string;
  unit: string;
  /** Indexes of the block's lines whose leading space is data, as in a multi-line string. */
  literalLines: ReadonlySet<number>;
}

/** Re-indents a block of code to the depth and the indent unit of the line that it joins. */
export function fitBlock(
  block: string,
  { before, after, unit, literalLines }: Surroundings,
): string {
  const lines = block.split('\n');
  const code = lines.filter((line, index) => !isBlank(line) && !literalLines.has(index));
  if (code.length === 0 || (lines.length === 1 && !isBlank(before))) return block;

  const margin = code.reduce((least, line) => Math.min(least, leadingSpace(line).length), Infinity);
  const ownUnit = detectIndentUnit(code) ?? unit;
  const depth = leadingSpace(before + after);
  // With the cursor inside a line's indentation, the rest of it follows the block.
  const depthAfter = depth.slice(before.length);

  return lines
    .map((line, index) => {
      if (literalLines.has(index)) return line;
      if (isBlank(line)) return index === lines.length - 1 ? leadingSpace(before) : '';
      const own = leadingSpace(line);
      const nesting = own.slice(margin).replaceAll(ownUnit, unit);
      return (index === 0 ? depthAfter : depth) + nesting + line.slice(own.length);
    })
    .join('\n');
}
