import { appendText, characterBoundary, joinSpans, plainText, type Span } from './span';

/** Characters that a carriage return can go back over. Longer lines wrap, as on a terminal. */
const LINE_WIDTH = 1000;

/** Splits spans after `count` characters. */
function splitSpans(spans: readonly Span[], count: number): [Span[], Span[]] {
  const left: Span[] = [];
  const right: Span[] = [];
  let remaining = count;
  for (const span of spans) {
    let offset = 0;
    for (; remaining > 0 && offset < span.text.length; remaining--) {
      offset = characterBoundary(span.text, offset + 1);
    }
    appendText(left, span, span.text.slice(0, offset));
    appendText(right, span, span.text.slice(offset));
  }
  return [left, right];
}

function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** The last line of output, which a script can still overwrite. */
export class CursorLine {
  private beforeCursor: Span[] = [];
  private afterCursor: Span[] = [];
  private lengthBeforeCursor = 0;

  /** `commit` takes the text that can no longer change. */
  constructor(private readonly commit: (span: Span) => void) {}

  spans(): Span[] {
    return joinSpans(this.beforeCursor, this.afterCursor);
  }

  column(): number {
    return countCharacters(plainText(this.beforeCursor));
  }

  /** Writes text with no line end over whatever is at the cursor. */
  write(span: Span): void {
    const { text } = span;
    for (let start = 0; start < text.length;) {
      if (this.lengthBeforeCursor >= LINE_WIDTH) this.commitBeforeCursor();
      const end = characterBoundary(text, start + LINE_WIDTH - this.lengthBeforeCursor);
      const piece = text.slice(start, end);
      appendText(this.beforeCursor, span, piece);
      this.lengthBeforeCursor += piece.length;
      if (this.afterCursor.length > 0) {
        [, this.afterCursor] = splitSpans(this.afterCursor, countCharacters(piece));
      }
      start = end;
    }
  }

  /** The cursor stays within the line's text. */
  moveTo(column: number): void {
    [this.beforeCursor, this.afterCursor] = splitSpans(this.spans(), column);
    this.lengthBeforeCursor = plainText(this.beforeCursor).length;
  }

  eraseAfterCursor(): void {
    this.afterCursor = [];
  }

  /** Commits the whole line, and starts an empty one. */
  finish(): void {
    this.commitBeforeCursor();
    this.afterCursor.forEach(this.commit);
    this.afterCursor = [];
  }

  private commitBeforeCursor(): void {
    this.beforeCursor.forEach(this.commit);
    this.beforeCursor = [];
    this.lengthBeforeCursor = 0;
  }
}
