import * as v from 'valibot';
import { countUtf8Bytes } from './utf8-length';

export const spanSchema = v.object({
  stream: v.picklist(['stdout', 'stderr', 'system']),
  /** Holds line ends and tabs, and no other control character. */
  text: v.string(),
  /** Milliseconds from the job's start to the first character. */
  t: v.number(),
  /** See `ansi-style.ts`. */
  style: v.string(),
});

/** A stretch of output with one look. */
export type Span = Readonly<v.InferOutput<typeof spanSchema>>;

/** Every field of a span except its text. */
export type SpanAttributes = Omit<Span, 'text'>;

function withText({ stream, t, style }: Span, text: string): Span {
  return { stream, text, t, style };
}

/** Adds `text` in the look of `look`, merging it into the last span where that looks the same. */
export function appendText(spans: Span[], look: Span, text: string): void {
  if (!text) return;
  const last = spans.at(-1);
  if (last?.stream === look.stream && last.style === look.style) {
    spans[spans.length - 1] = withText(last, last.text + text);
  } else {
    spans.push(text === look.text ? look : withText(look, text));
  }
}

export function joinSpans(first: readonly Span[], second: readonly Span[]): Span[] {
  const spans = [...first];
  for (const span of second) appendText(spans, span, span.text);
  return spans;
}

/** Splits `spans` at `offset`, in UTF-16 code units of their concatenated text. */
export function splitSpans(spans: readonly Span[], offset: number): [Span[], Span[]] {
  const left: Span[] = [];
  const right: Span[] = [];
  let remaining = offset;
  for (const span of spans) {
    appendText(left, span, span.text.slice(0, remaining));
    appendText(right, span, span.text.slice(remaining));
    remaining = Math.max(remaining - span.text.length, 0);
  }
  return [left, right];
}

export function plainText(spans: readonly Span[]): string {
  return spans.map((span) => span.text).join('');
}

/** The UTF-8 size of the text plus that of its styles, which can be many times larger. */
export function countSpanBytes(spans: readonly Span[]): number {
  const textBytes = countUtf8Bytes(plainText(spans));
  return spans.reduce((bytes, { style }) => bytes + style.length, textBytes);
}

/** The first offset from `offset` on at which the text can be cut without halving a character. */
export function characterBoundary(text: string, offset: number): number {
  const unit = text.charCodeAt(offset);
  return unit >= 0xdc00 && unit <= 0xdfff ? offset + 1 : offset;
}
