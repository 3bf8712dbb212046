import type { OutputStream } from '@coilpad/contracts';
import { createSerialQueue, createSignal } from '../../../services';
import { appendToOutputFile, replaceOutputFile } from './output-file';
import { OUTPUT_CAP_BYTES, Scrollback, type Output } from './scrollback';
import { appendText, type Span } from './span';
import { Terminal } from './terminal';

/** Milliseconds between saves, and so of output that a sudden end of the app can lose. */
const SAVE_DELAY_MS = 250;
/** Milliseconds from a save that rewrote the whole file to the next save. */
const REWRITE_DELAY_MS = 2000;

/** A job's output while it arrives: the tail in memory, and the same in its file soon after. */
export class OutputLog {
  /** Gives the number of characters that arrived. */
  readonly changes = createSignal<number>();
  /** The script has ended or waits for an answer, so what it printed should show at once. */
  readonly pauses = createSignal<void>();

  private readonly scrollback = new Scrollback({
    onAppend: (span) => this.bufferSpan(span),
    onRemove: () => this.requireRewrite(),
  });
  private readonly terminal = new Terminal(this.scrollback);
  private readonly inOrder = createSerialQueue();
  private unsaved: Span[] = [];
  private unsavedLength = 0;
  /** Bytes appended to the file since it was last rewritten. */
  private appendedBytes = 0;
  /** True when appending cannot bring the file up to date within the cap. */
  private needsRewrite = false;
  private nextSaveAt = 0;
  private saveTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly path: string) {}

  write(stream: OutputStream, text: string, t: number): void {
    this.terminal.write(stream, text, t);
    this.changes.emit(text.length);
    this.saveTimer ??= setTimeout(
      () => {
        // After a failure the next save rewrites the file, and `close` rejects if that fails too.
        this.inOrder(() => this.save(this.needsRewrite)).catch(() => undefined);
      },
      Math.min(Math.max(this.nextSaveAt - Date.now(), 0), REWRITE_DELAY_MS),
    );
  }

  read(): Output {
    return this.scrollback.getTail(this.terminal.getActiveSpans());
  }

  /** Leaves the file holding the tail and nothing more. */
  close(): Promise<void> {
    clearTimeout(this.saveTimer);
    this.pauses.emit();
    return this.inOrder(() => this.save(true));
  }

  private bufferSpan(span: Span): void {
    if (this.needsRewrite) return;
    appendText(this.unsaved, span, span.text);
    this.unsavedLength += span.text.length;
    if (this.appendedBytes + this.unsavedLength > OUTPUT_CAP_BYTES) this.requireRewrite();
  }

  private requireRewrite(): void {
    this.needsRewrite = true;
    this.unsaved = [];
  }

  private async save(rewrite: boolean): Promise<void> {
    const entry = { truncated: false, spans: this.unsaved, line: this.terminal.getActiveSpans() };
    this.unsaved = [];
    this.unsavedLength = 0;
    this.needsRewrite = false;
    this.saveTimer = undefined;
    this.nextSaveAt = Date.now() + (rewrite ? REWRITE_DELAY_MS : SAVE_DELAY_MS);
    try {
      if (rewrite) {
        const { blocks, truncated } = this.scrollback.getTail([]);
        const spans = blocks.flatMap((block) => block.spans);
        this.appendedBytes = 0;
        await replaceOutputFile(this.path, { ...entry, truncated, spans });
      } else {
        const added = await appendToOutputFile(this.path, entry);
        this.appendedBytes += added;
      }
    } catch (error) {
      this.requireRewrite();
      throw error;
    }
  }
}
