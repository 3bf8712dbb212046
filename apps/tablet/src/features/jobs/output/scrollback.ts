import { appendText, byteLength, characterBoundary, joinSpans, type Span } from './span';

/** Bytes of UTF-8 that a job keeps. Beyond it, the oldest blocks go. */
export const OUTPUT_CAP_BYTES = 1024 * 1024;

/** A block is one row of the console's list: under a screenful, so that it lays out in a frame. */
const BLOCK_LINES = 24;
/** Characters after which a block ends at the next line end. */
const BLOCK_LENGTH = 1000;
/** Characters at which a block ends even in the middle of a line. */
const LONGEST_BLOCK = 4000;

export interface Block {
  /** Counts up from the start of the output. */
  id: number;
  spans: readonly Span[];
  bytes: number;
}

export interface Output {
  blocks: readonly Block[];
  /** Earlier output was dropped. */
  truncated: boolean;
}

/** Output that can no longer change, cut into blocks at places that depend on the text alone. */
export class Scrollback {
  private blocks: Block[] = [];
  /** Blocks before this index are past the cap, and are freed many at a time. */
  private firstKept = 0;
  private keptBytes = 0;
  private nextId = 0;
  private open: Span[] = [];
  private openLines = 0;
  private openLength = 0;

  add(span: Span): void {
    const { text } = span;
    let start = 0;
    let lineEnd = text.indexOf('\n');
    while (start < text.length) {
      const limit = start + LONGEST_BLOCK - this.openLength;
      let end = limit;
      while (lineEnd >= 0 && lineEnd < end) {
        const nextLine = lineEnd + 1;
        lineEnd = text.indexOf('\n', nextLine);
        this.openLines += 1;
        if (this.openLines >= BLOCK_LINES || this.openLength + nextLine - start >= BLOCK_LENGTH) {
          end = nextLine;
        }
      }
      const piece = text.slice(start, characterBoundary(text, end));
      appendText(this.open, span, piece);
      this.openLength += piece.length;
      start += piece.length;
      if (end <= text.length) this.seal();
    }
  }

  /** The newest blocks that fit the cap together with `line`, the unfinished last line. */
  tail(line: readonly Span[]): Output {
    const spans = joinSpans(this.open, line);
    const last: Block = { id: this.nextId, spans, bytes: byteLength(spans) };
    const blocks = this.blocks.slice(this.fit(last.bytes).first);
    if (spans.length > 0) blocks.push(last);
    return { blocks, truncated: (blocks[0]?.id ?? 0) > 0 };
  }

  private seal(): void {
    const bytes = byteLength(this.open);
    this.blocks.push({ id: this.nextId++, spans: this.open, bytes });
    this.keptBytes += bytes;
    this.open = [];
    this.openLines = 0;
    this.openLength = 0;
    ({ first: this.firstKept, bytes: this.keptBytes } = this.fit(0));
    if (this.firstKept > this.blocks.length / 8) {
      this.blocks = this.blocks.slice(this.firstKept);
      this.firstKept = 0;
    }
  }

  private fit(reservedBytes: number): { first: number; bytes: number } {
    let first = this.firstKept;
    let bytes = this.keptBytes;
    for (let block; bytes + reservedBytes > OUTPUT_CAP_BYTES && (block = this.blocks[first]);) {
      bytes -= block.bytes;
      first += 1;
    }
    return { first, bytes };
  }
}
