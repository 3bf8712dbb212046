import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import * as v from 'valibot';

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

export function plainText(spans: readonly Span[]): string {
  return spans.map((span) => span.text).join('');
}

const BEYOND_ASCII = /[\u0080-\uffff]/;

/** The size of the text as UTF-8, with its colour codes, which can outweigh it many times. */
export function byteLength(spans: readonly Span[]): number {
  const text = plainText(spans);
  const textBytes = BEYOND_ASCII.test(text) ? utf8fromStringLoose(text).length : text.length;
  return spans.reduce((bytes, { style }) => bytes + style.length, textBytes);
}

/** The first offset from `offset` on at which the text can be cut without halving a character. */
export function characterBoundary(text: string, offset: number): number {
  const unit = text.charCodeAt(offset);
  return unit >= 0xdc00 && unit <= 0xdfff ? offset + 1 : offset;
}
