import { appendText, characterBoundary, joinSpans, plainText, splitSpans, type Span } from './span';

/** UTF-16 code units that the cursor can move back over. Text before them is committed. */
const MAX_LINE_LENGTH = 1000;

function countColumns(text: string): number {
  return Array.from(text).length;
}

/** Splits `spans` after `column` code points, or at their end if they hold fewer. */
function splitAtColumn(spans: readonly Span[], column: number): [Span[], Span[]] {
  const text = plainText(spans);
  let offset = 0;
  for (let index = 0; index < column && offset < text.length; index++) {
    offset = characterBoundary(text, offset + 1);
  }
  return splitSpans(spans, offset);
}

/** The line that the cursor is on. */
export class CursorLine {
  private beforeCursor: Span[] = [];
  private afterCursor: Span[] = [];
  private lengthBeforeCursor = 0;
  /** Columns between the end of the text and the cursor. The next write fills them with spaces. */
  private paddingColumns = 0;

  /** `commit` receives each span that leaves the line. */
  constructor(private readonly commit: (span: Span) => void) {}

  getSpans(): Span[] {
    return joinSpans(this.beforeCursor, this.afterCursor);
  }

  getColumn(): number {
    return countColumns(plainText(this.beforeCursor)) + this.paddingColumns;
  }

  /** Overwrites the text at the cursor. `span.text` must not contain a line feed. */
  write(span: Span): void {
    if (this.paddingColumns > 0) {
      this.overwrite({ ...span, text: ' '.repeat(this.paddingColumns), style: '' });
      this.paddingColumns = 0;
    }
    this.overwrite(span);
  }

  /** `column` is zero-based, and is clamped to the range from 0 to `MAX_LINE_LENGTH`. */
  moveToColumn(column: number): void {
    const targetColumn = Math.min(Math.max(column, 0), MAX_LINE_LENGTH);
    [this.beforeCursor, this.afterCursor] = splitAtColumn(this.getSpans(), targetColumn);
    const textBeforeCursor = plainText(this.beforeCursor);
    this.lengthBeforeCursor = textBeforeCursor.length;
    this.paddingColumns = targetColumn - countColumns(textBeforeCursor);
  }

  /** Replaces the line's content with `spans`, and moves the cursor to column 0. */
  setSpans(spans: Span[]): void {
    this.beforeCursor = [];
    this.afterCursor = spans;
    this.lengthBeforeCursor = 0;
    this.paddingColumns = 0;
  }

  eraseAfterCursor(): void {
    this.afterCursor = [];
  }

  /** Commits the whole line, and starts an empty one. */
  commitLine(): void {
    this.commitBeforeCursor();
    this.afterCursor.forEach(this.commit);
    this.setSpans([]);
  }

  private overwrite(span: Span): void {
    const { text } = span;
    for (let start = 0; start < text.length;) {
      if (this.lengthBeforeCursor >= MAX_LINE_LENGTH) this.commitBeforeCursor();
      const end = characterBoundary(text, start + MAX_LINE_LENGTH - this.lengthBeforeCursor);
      const segment = text.slice(start, end);
      appendText(this.beforeCursor, span, segment);
      this.lengthBeforeCursor += segment.length;
      if (this.afterCursor.length > 0) {
        [, this.afterCursor] = splitAtColumn(this.afterCursor, countColumns(segment));
      }
      start = end;
    }
  }

  private commitBeforeCursor(): void {
    this.beforeCursor.forEach(this.commit);
    this.beforeCursor = [];
    this.lengthBeforeCursor = 0;
  }
}
