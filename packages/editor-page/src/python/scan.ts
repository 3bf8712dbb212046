/** A string literal that has begun and not ended. It is all that one line passes to the next. */
export interface OpenString {
  quote: string;
  /** In lower case: `f`, `rb` and so on. */
  prefix: string;
}

export type Stretch = 'code' | 'comment' | OpenString;

/** Code is also reported where it is empty, as between a closing quote and the line's end. */
type Visitor = (stretch: Stretch, from: number, to: number) => void;

const QUOTE_OR_HASH = /["'#]/g;
const STRING_SPECIAL = /["'\\{]/g;
const PREFIX = /(?:^|\W)(rb|br|rf|fr|[rbfu])$/i;
/** A replacement field that closes on its line. The bounds keep a stray brace cheap. */
const FIELD = /\{(?:[^{}'"]|'[^']{0,200}'|"[^"]{0,200}"|\{[^{}]{0,200}\}){0,400}\}/y;

function indexFrom(pattern: RegExp, text: string, from: number): number {
  pattern.lastIndex = from;
  return pattern.test(text) ? pattern.lastIndex - 1 : -1;
}

/** The string prefix that `text` has just before `index`, if any. */
export function prefixBefore(text: string, index: number): string {
  return PREFIX.exec(text.slice(Math.max(0, index - 3), index))?.[1]?.toLowerCase() ?? '';
}

/** Returns the offset after the closing quote, or -1 if the line ends first. */
function scanString(
  text: string,
  start: number,
  body: number,
  open: OpenString,
  visit?: Visitor,
): number {
  let from = start;
  let index = body;
  while ((index = indexFrom(STRING_SPECIAL, text, index)) >= 0) {
    if (text.startsWith(open.quote, index)) {
      visit?.(open, from, index + open.quote.length);
      return index + open.quote.length;
    }
    if (text.startsWith('{{', index) || (text[index] === '\\' && text[index + 1] !== '{')) {
      index += 2;
      continue;
    }
    const fieldEnd = open.prefix.includes('f') ? indexFrom(FIELD, text, index) : -1;
    const inside = ++index;
    if (fieldEnd < 0) continue;
    if (visit) {
      visit(open, from, inside);
      // In a field `#` belongs to the format, as in `{value:#x}`.
      scanLine(text.slice(inside, fieldEnd), null, (stretch, innerFrom, innerTo) =>
        visit(stretch === 'comment' ? open : stretch, inside + innerFrom, inside + innerTo),
      );
    }
    from = index = fieldEnd;
  }
  visit?.(open, from, text.length);
  return -1;
}

/** Splits a line of Python into code, strings and a comment. Returns the string left open. */
export function scanLine(
  text: string,
  carried: OpenString | null,
  visit?: Visitor,
): OpenString | null {
  let open = carried;
  let position = open ? scanString(text, 0, 0, open, visit) : 0;
  while (position >= 0) {
    const index = indexFrom(QUOTE_OR_HASH, text, position);
    const mark = text.charAt(index);
    if (index < 0 || mark === '#') {
      visit?.('code', position, index < 0 ? text.length : index);
      if (index >= 0) visit?.('comment', index, text.length);
      return null;
    }
    const quote = text.startsWith(mark.repeat(3), index) ? mark.repeat(3) : mark;
    open = { quote, prefix: prefixBefore(text, index) };
    const start = index - open.prefix.length;
    visit?.('code', position, start);
    position = scanString(text, start, index + quote.length, open, visit);
  }
  return open?.quote.length === 3 || text.endsWith('\\') ? open : null;
}

function fillerOf(stretch: 'comment' | OpenString): string {
  if (stretch === 'comment') return ' ';
  return stretch.prefix.includes('b') ? "'" : '"';
}

/**
 * Python of the same length in which only code is left to match: comments become spaces, strings
 * runs of `"` and bytes runs of `'`, line breaks inside them included.
 */
export function mask(text: string, carried: OpenString | null = null): string {
  const parts: string[] = [];
  let open = carried;
  for (const line of text.split('\n')) {
    open = scanLine(line, open, (stretch, from, to) => {
      parts.push(stretch === 'code' ? line.slice(from, to) : fillerOf(stretch).repeat(to - from));
    });
    parts.push(open ? fillerOf(open) : '\n');
  }
  parts.pop();
  return parts.join('');
}

/** Indexes of the lines that begin inside a string, other than a docstring. */
export function linesInsideData(text: string): Set<number> {
  const indexes = new Set<number>();
  let open: OpenString | null = null;
  let isDocstring = false;
  let followsHeader = true;
  text.split('\n').forEach((line, index) => {
    if (!open) isDocstring = followsHeader && /^\s*r?["']/.test(line);
    else if (!isDocstring) indexes.add(index);
    open = scanLine(line, open);
    followsHeader = line.trimEnd().endsWith(':');
  });
  return indexes;
}
