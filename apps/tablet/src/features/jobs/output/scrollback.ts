import {
  appendText,
  countSpanBytes,
  characterBoundary,
  joinSpans,
  plainText,
  splitSpans,
  type Span,
} from './span';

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

function endsWithLineFeed(spans: readonly Span[]): boolean {
  return spans.at(-1)?.text.endsWith('\n') ?? false;
}

interface ScrollbackListener {
  onAppend(span: Span): void;
  /** Called when `popLine` or `clear` removes text that `onAppend` has reported. */
  onRemove(): void;
}

/** The output above the cursor, split into blocks at offsets that depend on the text alone. */
export class Scrollback {
  /** Line feeds since the last `clear`, including those in blocks that the cap has dropped. */
  lineCount = 0;

  private blocks: Block[] = [];
  /** Blocks before this index are past the cap, and are freed many at a time. */
  private firstKept = 0;
  private keptBytes = 0;
  private nextId = 0;
  private open: Span[] = [];
  private openLines = 0;
  private openLength = 0;

  constructor(private readonly listener?: ScrollbackListener) {}

  add(span: Span): void {
    this.listener?.onAppend(span);
    const { text } = span;
    let start = 0;
    let lineEnd = text.indexOf('\n');
    while (start < text.length) {
      const limit = start + LONGEST_BLOCK - this.openLength;
      let end = limit;
      while (lineEnd >= 0 && lineEnd < end) {
        const nextLine = lineEnd + 1;
        lineEnd = text.indexOf('\n', nextLine);
        this.lineCount += 1;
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

  /**
   * Removes the last line and returns it without its line feed. Returns null, and removes nothing,
   * unless that line is complete and lies within one block.
   */
  popLine(): Span[] | null {
    const blockIndex = this.open.length > 0 ? this.blocks.length : this.blocks.length - 1;
    if (blockIndex < this.firstKept) return null;
    const sealedBlock = this.blocks[blockIndex];
    const spans = sealedBlock?.spans ?? this.open;
    if (!endsWithLineFeed(spans)) return null;

    const text = plainText(spans).slice(0, -1);
    const lineStart = text.lastIndexOf('\n') + 1;
    const previousBlock = this.blocks[blockIndex - 1];
    if (lineStart === 0 && previousBlock && !endsWithLineFeed(previousBlock.spans)) return null;

    if (sealedBlock) {
      this.blocks.pop();
      this.keptBytes -= sealedBlock.bytes;
      this.nextId -= 1;
    }
    const [spansWithoutLineFeed] = splitSpans(spans, text.length);
    const [remainingSpans, line] = splitSpans(spansWithoutLineFeed, lineStart);
    this.open = remainingSpans;
    this.openLines = text.split('\n').length - 1;
    this.openLength = lineStart;
    this.lineCount -= 1;
    this.listener?.onRemove();
    return line;
  }

  clear(): void {
    this.lineCount = 0;
    this.blocks = [];
    this.firstKept = 0;
    this.keptBytes = 0;
    this.nextId = 0;
    this.open = [];
    this.openLines = 0;
    this.openLength = 0;
    this.listener?.onRemove();
  }

  /** The newest blocks that fit the cap together with `activeSpans`, which follow them. */
  getTail(activeSpans: readonly Span[]): Output {
    const spans = joinSpans(this.open, activeSpans);
    const last: Block = { id: this.nextId, spans, bytes: countSpanBytes(spans) };
    const blocks = this.blocks.slice(this.fit(last.bytes).first);
    if (spans.length > 0) blocks.push(last);
    return { blocks, truncated: (blocks[0]?.id ?? 0) > 0 };
  }

  private seal(): void {
    const bytes = countSpanBytes(this.open);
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
