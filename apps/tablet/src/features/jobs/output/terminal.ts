/* eslint-disable no-control-regex -- This file parses control characters. */
import type { OutputStream } from '@coilpad/contracts';
import { changeStyle, type Style } from './ansi-style';
import { ScreenBuffer } from './screen-buffer';
import type { Scrollback } from './scrollback';
import type { Span, SpanAttributes } from './span';

/** Every control character except tab, line feed and the ESC of an SGR (colour) sequence. */
const CONTROL = /[\x00-\x08\x0b-\x1f\x7f](?!(?<=\x1b)\[[\d;]{0,64}m)/g;

/**
 * A CSI sequence, an OSC sequence (title or link), or a short escape sequence. The length limits
 * keep a stray ESC from consuming the output that follows it.
 */
const ESCAPE =
  /\x1b(?:\[([0-?]{0,64})[ -/]{0,2}([@-~])|\][^\x00-\x1f]{0,2048}(?:\x07|\x1b\\)|[ -/]{1,2}[0-~]|[0-Z\\^-~])/y;

/** A prefix of `ESCAPE` that reaches the end of the chunk. */
const INCOMPLETE_ESCAPE =
  /\x1b(?:\[[0-?]{0,64}[ -/]{0,2}|\][^\x00-\x1f]{0,2048}\x1b?|[ -/]{0,2})$/y;

/** The parameter of the erase commands `J` and `K`. */
const ERASE_MODE = { toEnd: 0, toStart: 1, all: 2 };

/**
 * Parses output as a terminal does: colours, cursor movement and erasure. Other sequences are
 * dropped. The result does not depend on how the text is split into chunks.
 */
export class Terminal {
  private readonly screen: ScreenBuffer;
  private style: Style = '';
  private lastStream: OutputStream = 'system';
  private savedCursor = { row: 0, column: 0 };
  private readonly incompleteEscapes = { stdout: '', stderr: '', system: '' };

  constructor(private readonly scrollback: Scrollback) {
    this.screen = new ScreenBuffer(scrollback);
  }

  /** The spans that are not in the scrollback: the cursor's line and the lines below it. */
  getActiveSpans(): Span[] {
    return this.screen.getActiveSpans();
  }

  write(stream: OutputStream, chunk: string, t: number): void {
    if (!chunk) return;
    const attributes = { stream, t, style: '' };
    if (stream !== this.lastStream) this.switchStream(attributes);
    const text = this.incompleteEscapes[stream] + chunk;
    this.incompleteEscapes[stream] = '';
    for (let start = 0; start < text.length;) {
      CONTROL.lastIndex = start;
      const controlOffset = CONTROL.exec(text)?.index ?? text.length;
      if (controlOffset > start) this.printText(text.slice(start, controlOffset), attributes);
      if (controlOffset === text.length) return;
      start = controlOffset + this.executeControl(text, controlOffset, attributes);
    }
  }

  /** A system message starts on its own line, and no stream overwrites another's earlier lines. */
  private switchStream(attributes: SpanAttributes): void {
    this.lastStream = attributes.stream;
    if (attributes.stream === 'system' || !this.screen.isCursorOnLastLine()) {
      this.screen.moveToEmptyLastLine(attributes);
    }
  }

  /** `text` holds no control characters except tabs, line feeds and SGR sequences. */
  private printText(text: string, attributes: SpanAttributes): void {
    const { screen, scrollback } = this;
    const writeAtCursor = (span: Span): void => screen.cursorLine.write(span);
    const lastLineStart = text.lastIndexOf('\n') + 1;
    for (let start = 0; start < lastLineStart;) {
      const lineEnd = text.indexOf('\n', start);
      this.emitSpans(text.slice(start, lineEnd), attributes, writeAtCursor);
      if (screen.isCursorOnLastLine()) {
        // Fast path: the remaining complete lines overwrite nothing, so they bypass the cursor.
        screen.cursorLine.commitLine();
        const completeLines = text.slice(lineEnd, lastLineStart);
        this.emitSpans(completeLines, attributes, (span) => scrollback.add(span));
        break;
      }
      screen.moveToNextLine(attributes);
      start = lineEnd + 1;
    }
    this.emitSpans(text.slice(lastLineStart), attributes, writeAtCursor);
  }

  /** Splits `text` into spans at its SGR sequences. The `system` stream is never styled. */
  private emitSpans(text: string, { stream, t }: SpanAttributes, emit: (span: Span) => void): void {
    for (let start = 0; start < text.length;) {
      const escapeOffset = text.indexOf('\x1b', start);
      const segment = text.slice(start, escapeOffset < 0 ? text.length : escapeOffset);
      if (segment) emit({ stream, text: segment, t, style: stream === 'system' ? '' : this.style });
      if (escapeOffset < 0) return;
      start = text.indexOf('m', escapeOffset) + 1;
      this.style = changeStyle(this.style, text.slice(escapeOffset + 2, start - 1));
    }
  }

  /** Executes the control character at `offset`. Returns the number of code units consumed. */
  private executeControl(text: string, offset: number, attributes: SpanAttributes): number {
    const control = text[offset];
    const { cursorLine } = this.screen;
    if (control === '\r') cursorLine.moveToColumn(0);
    if (control === '\b') cursorLine.moveToColumn(cursorLine.getColumn() - 1);
    if (control !== '\x1b') return 1;

    ESCAPE.lastIndex = offset;
    const match = ESCAPE.exec(text);
    if (match) {
      const [sequence, parameters = '', finalByte] = match;
      this.executeCommand(finalByte ?? sequence, parameters, attributes);
      return sequence.length;
    }
    INCOMPLETE_ESCAPE.lastIndex = offset;
    if (!INCOMPLETE_ESCAPE.test(text)) return 1;
    this.incompleteEscapes[attributes.stream] = text.slice(offset);
    return text.length - offset;
  }

  /** `command` is the final byte of a CSI sequence, or the whole of any other escape sequence. */
  private executeCommand(command: string, parameters: string, attributes: SpanAttributes): void {
    const { screen } = this;
    const row = screen.getCursorRow();
    const column = screen.cursorLine.getColumn();
    const [firstParameter, secondParameter] = parameters.split(';').map(Number);
    const count = firstParameter || 1;
    switch (command) {
      case 'A': // Cursor up
        return screen.moveCursor(row - count, column, attributes);
      case 'B': // Cursor down
        return screen.moveCursor(row + count, column, attributes);
      case 'C': // Cursor forward
        return screen.moveCursor(row, column + count, attributes);
      case 'D': // Cursor back
        return screen.moveCursor(row, column - count, attributes);
      case 'E': // Next line
        return screen.moveCursor(row + count, 0, attributes);
      case 'F': // Previous line
        return screen.moveCursor(row - count, 0, attributes);
      case 'G': // Absolute column, one-based
        return screen.moveCursor(row, count - 1, attributes);
      case 'H': // Absolute row and column, one-based
      case 'f':
        return screen.moveCursor(count - 1, (secondParameter || 1) - 1, attributes);
      case 's': // Save cursor
      case '\x1b7':
        this.savedCursor = { row, column };
        return;
      case 'u': // Restore cursor
      case '\x1b8':
        return screen.moveCursor(this.savedCursor.row, this.savedCursor.column, attributes);
      case 'J': // Erase in display
        if (firstParameter === ERASE_MODE.toEnd) screen.eraseToScreenEnd();
        if (firstParameter === ERASE_MODE.all) screen.clear();
        return;
      case 'K': // Erase in line
        if (firstParameter === ERASE_MODE.toEnd) screen.cursorLine.eraseAfterCursor();
        if (firstParameter === ERASE_MODE.toStart) screen.eraseToLineStart(attributes);
        if (firstParameter === ERASE_MODE.all) screen.eraseLine();
        return;
      case '\x1bc': // Full reset
        this.style = '';
        return screen.clear();
    }
  }
}
