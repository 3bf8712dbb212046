import type { OutputStream } from '@coilpad/contracts';
import { createSerialQueue, createSignal } from '../../../services';
import { appendToOutputFile, replaceOutputFile } from './output-file';
import { OUTPUT_CAP_BYTES, Scrollback, type Output } from './scrollback';
import { appendText, type Span } from './span';
import { Terminal } from './terminal';

/** Milliseconds between saves, and so of output that a sudden end of the app can lose. */
const SAVE_DELAY_MS = 250;
/** The same during a flood, when each save rewrites the whole file. */
const REWRITE_DELAY_MS = 2000;

/** A job's output while it arrives: the tail in memory, and the same in its file soon after. */
export class OutputLog {
  /** Gives the number of characters that arrived. */
  readonly changes = createSignal<number>();
  /** The script has ended or waits for an answer, so what it printed should show at once. */
  readonly pauses = createSignal<void>();

  private readonly scrollback = new Scrollback();
  private readonly terminal = new Terminal((span) => this.keep(span));
  private readonly inOrder = createSerialQueue();
  private unsaved: Span[] = [];
  private unsavedLength = 0;
  /** Added to the file since it was last written whole. */
  private appendedBytes = 0;
  private nextSaveAt = 0;
  private saveTimer: ReturnType<typeof setTimeout> | undefined;
  private lastStream: OutputStream = 'system';

  constructor(private readonly path: string) {}

  write(stream: OutputStream, text: string, t: number): void {
    if (stream === 'system' && this.lastStream !== 'system' && this.terminal.line().length > 0) {
      this.terminal.write(stream, '\n', t);
    }
    this.lastStream = stream;
    this.terminal.write(stream, text, t);
    this.changes.emit(text.length);
    this.saveTimer ??= setTimeout(
      () => {
        // A failed save is made good by the next one, and `close` reports what stays unsaved.
        this.inOrder(() => this.save(this.outgrewFile())).catch(() => undefined);
      },
      Math.min(Math.max(this.nextSaveAt - Date.now(), 0), REWRITE_DELAY_MS),
    );
  }

  read(): Output {
    return this.scrollback.tail(this.terminal.line());
  }

  /** Leaves the file holding the tail and nothing more. */
  close(): Promise<void> {
    clearTimeout(this.saveTimer);
    this.pauses.emit();
    return this.inOrder(() => this.save(true));
  }

  private keep(span: Span): void {
    this.scrollback.add(span);
    this.unsavedLength += span.text.length;
    if (this.outgrewFile()) this.unsaved.length = 0;
    else appendText(this.unsaved, span, span.text);
  }

  private outgrewFile(): boolean {
    return this.appendedBytes + this.unsavedLength > OUTPUT_CAP_BYTES;
  }

  private async save(whole: boolean): Promise<void> {
    const entry = { truncated: false, spans: this.unsaved, line: this.terminal.line() };
    this.unsaved = [];
    this.unsavedLength = 0;
    this.saveTimer = undefined;
    this.nextSaveAt = Date.now() + (whole ? REWRITE_DELAY_MS : SAVE_DELAY_MS);
    try {
      if (whole) {
        const { blocks, truncated } = this.scrollback.tail([]);
        const spans = blocks.flatMap((block) => block.spans);
        this.appendedBytes = 0;
        await replaceOutputFile(this.path, { ...entry, truncated, spans });
      } else {
        const added = await appendToOutputFile(this.path, entry);
        this.appendedBytes += added;
      }
    } catch (error) {
      this.appendedBytes = Infinity;
      throw error;
    }
  }
}
