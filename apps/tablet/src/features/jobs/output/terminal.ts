/* eslint-disable no-control-regex -- Control characters are what this file reads. */
import type { OutputStream } from '@coilpad/contracts';
import { changeStyle, type Style } from './ansi-style';
import { CursorLine } from './cursor-line';
import type { Span } from './span';

/** Every control character but tab, line feed and the start of a colour code. */
const CONTROL = /[\x00-\x08\x0b-\x1f\x7f](?!(?<=\x1b)\[[\d;]{0,64}m)/g;

/**
 * A control sequence, a title or link, or a short escape. The bounds keep a stray escape
 * character from swallowing the output that follows it.
 */
const ESCAPE =
  /\x1b(?:\[([0-?]{0,64})[ -/]{0,2}([@-~])|\][^\x00-\x1f]{0,2048}(?:\x07|\x1b\\)|[ -/]{1,2}[0-~]|[0-Z\\^-~])/y;

/** The start of an `ESCAPE` whose rest has not arrived. */
const UNFINISHED_ESCAPE =
  /\x1b(?:\[[0-?]{0,64}[ -/]{0,2}|\][^\x00-\x1f]{0,2048}\x1b?|[ -/]{0,2})$/y;

/**
 * Reads output as a one-line terminal would: colours, and moving or erasing within the line.
 * Other codes are dropped. The result is the same wherever the text was cut into chunks.
 */
export class Terminal {
  private readonly cursorLine: CursorLine;
  private style: Style = '';
  private readonly heldBack: Record<OutputStream, string> = { stdout: '', stderr: '', system: '' };

  /** `commit` takes the text that can no longer change. */
  constructor(private readonly commit: (span: Span) => void) {
    this.cursorLine = new CursorLine(commit);
  }

  /** The text after the last line end. */
  line(): Span[] {
    return this.cursorLine.spans();
  }

  write(stream: OutputStream, chunk: string, t: number): void {
    const text = this.heldBack[stream] + chunk;
    const look = { stream, text: '', t, style: '' };
    this.heldBack[stream] = '';
    for (let start = 0; start < text.length;) {
      CONTROL.lastIndex = start;
      const control = CONTROL.exec(text)?.index ?? text.length;
      if (control > start) this.print(text.slice(start, control), look);
      start = control < text.length ? control + this.obey(text, control, look) : control;
    }
  }

  /** Whole lines skip the cursor, which is what makes a flood of output cheap. */
  private print(text: string, look: Span): void {
    const atCursor = (span: Span): void => this.cursorLine.write(span);
    const firstEnd = text.indexOf('\n');
    const lastLine = text.lastIndexOf('\n') + 1;
    if (firstEnd >= 0) {
      this.paint(text.slice(0, firstEnd), look, atCursor);
      this.cursorLine.finish();
      this.paint(text.slice(firstEnd, lastLine), look, this.commit);
    }
    this.paint(text.slice(lastLine), look, atCursor);
  }

  /** Cuts text into spans at its colour codes. The app's own lines are never coloured. */
  private paint(text: string, { stream, t }: Span, take: (span: Span) => void): void {
    for (let start = 0; start < text.length;) {
      const code = text.indexOf('\x1b', start);
      const piece = text.slice(start, code < 0 ? undefined : code);
      if (piece) take({ stream, text: piece, t, style: stream === 'system' ? '' : this.style });
      if (code < 0) return;
      start = text.indexOf('m', code) + 1;
      this.style = changeStyle(this.style, text.slice(code + 2, start - 1));
    }
  }

  /** Acts on the control character at `offset`, and returns how much text that used. */
  private obey(text: string, offset: number, look: Span): number {
    const control = text[offset];
    if (control === '\r') this.cursorLine.moveTo(0);
    if (control === '\b') this.cursorLine.moveTo(this.cursorLine.column() - 1);
    if (control !== '\x1b') return 1;

    ESCAPE.lastIndex = offset;
    const match = ESCAPE.exec(text);
    if (match) {
      this.obeySequence(match, look);
      return match[0].length;
    }
    UNFINISHED_ESCAPE.lastIndex = offset;
    if (!UNFINISHED_ESCAPE.test(text)) return 1;
    this.heldBack[look.stream] = text.slice(offset);
    return text.length - offset;
  }

  private obeySequence([, parameters = '', command]: RegExpExecArray, look: Span): void {
    const line = this.cursorLine;
    const count = Number(parameters) || 1;
    if (command === 'G') line.moveTo(count - 1);
    if (command === 'C') line.moveTo(line.column() + count);
    if (command === 'D') line.moveTo(line.column() - count);
    if (command !== 'K') return;
    if (parameters !== '1') line.eraseAfterCursor();
    if (parameters === '1' || parameters === '2') {
      const blanks = ' '.repeat(line.column());
      line.moveTo(0);
      line.write({ ...look, text: blanks });
    }
  }
}
