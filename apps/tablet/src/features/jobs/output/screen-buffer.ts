import { CursorLine } from './cursor-line';
import type { Scrollback } from './scrollback';
import { joinSpans, type Span, type SpanAttributes } from './span';

/** Rows that the cursor can address: more than any tablet shows at once. */
const ROW_COUNT = 100;

const LINE_FEED: Span = { stream: 'stdout', text: '\n', t: 0, style: '' };

/**
 * The last `ROW_COUNT` lines of output, which the cursor can address. Lines above the cursor are
 * stored in the scrollback and popped when it moves up, so append-only output is never copied.
 * An `attributes` parameter applies to the line feeds or spaces that the method adds.
 */
export class ScreenBuffer {
  readonly cursorLine: CursorLine;
  /** The lines below the cursor, from top to bottom, without their line feeds. */
  private linesBelow: Span[][] = [];
  /** The scrollback line index of row 0. Only `clear` decreases it. */
  private topLineIndex = 0;

  constructor(private readonly scrollback: Scrollback) {
    this.cursorLine = new CursorLine((span) => scrollback.add(span));
  }

  /** The spans that are not in the scrollback: the cursor's line and the lines below it. */
  getActiveSpans(): Span[] {
    const spansBelow = this.linesBelow.flatMap((line) => [LINE_FEED, ...line]);
    return joinSpans(this.cursorLine.getSpans(), spansBelow);
  }

  isCursorOnLastLine(): boolean {
    return this.linesBelow.length === 0;
  }

  /** Zero-based, from the top of the screen. */
  getCursorRow(): number {
    return Math.min(this.scrollback.lineCount - this.topLineIndex, ROW_COUNT - 1);
  }

  /** `row` is clamped to the screen. The cursor also stops below a line that spans two blocks. */
  moveCursor(row: number, column: number, attributes: SpanAttributes): void {
    const targetRow = Math.min(Math.max(row, 0), ROW_COUNT - 1);
    // Line feeds on the last row have scrolled the screen since the previous move.
    this.topLineIndex = this.scrollback.lineCount - this.getCursorRow();
    while (this.getCursorRow() > targetRow) {
      const lineAbove = this.scrollback.popLine();
      if (!lineAbove) break;
      this.linesBelow.unshift(this.cursorLine.getSpans());
      this.cursorLine.setSpans(lineAbove);
    }
    while (this.getCursorRow() < targetRow) this.moveToNextLine(attributes);
    this.cursorLine.moveToColumn(column);
  }

  moveToNextLine(attributes: SpanAttributes): void {
    this.cursorLine.commitLine();
    this.scrollback.add({ ...attributes, text: '\n' });
    this.cursorLine.setSpans(this.linesBelow.shift() ?? []);
  }

  /** Moves to column 0 of an empty last line, which is added if the last line has text. */
  moveToEmptyLastLine(attributes: SpanAttributes): void {
    while (!this.isCursorOnLastLine()) this.moveToNextLine(attributes);
    if (this.cursorLine.getSpans().length > 0) this.moveToNextLine(attributes);
    this.cursorLine.moveToColumn(0);
  }

  /** Replaces the text up to and including the cursor's column with spaces. */
  eraseToLineStart(attributes: SpanAttributes): void {
    const column = this.cursorLine.getColumn();
    this.cursorLine.moveToColumn(0);
    this.cursorLine.write({ ...attributes, text: ' '.repeat(column + 1) });
    this.cursorLine.moveToColumn(column);
  }

  eraseLine(): void {
    const column = this.cursorLine.getColumn();
    this.cursorLine.setSpans([]);
    this.cursorLine.moveToColumn(column);
  }

  /** From row 0, column 0 this is the same as `clear`. */
  eraseToScreenEnd(): void {
    if (this.getCursorRow() === 0 && this.cursorLine.getColumn() === 0) return this.clear();
    this.cursorLine.eraseAfterCursor();
    this.linesBelow = [];
  }

  /** Also clears the scrollback, which would stay visible since the console has no fixed height. */
  clear(): void {
    this.scrollback.clear();
    this.cursorLine.setSpans([]);
    this.linesBelow = [];
    this.topLineIndex = 0;
  }
}
