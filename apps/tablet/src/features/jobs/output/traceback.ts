import type { Output } from './scrollback';
import { appendText, plainText, type Span } from './span';

export interface Frame {
  path: string;
  line: number;
}

export interface Traceback {
  text: string;
  /** The exception's class, without its module. */
  exception: string | null;
  /** The innermost place in the project. */
  path: string | null;
  line: number | null;
}

/** Text to show, with the place that a tap on it opens. */
export interface Passage {
  spans: Span[];
  frame: Frame | null;
}

/** A frame in a project file, whose path is relative, with the source lines beneath it. */
const FRAME = /^( +(?:\| +)?)File "([^/<\n][^\n]*?)", line (\d+).*(?:\n\1 {2}.*)*\n?/gm;

const HEADING = /^(?:Traceback|[ +]*Exception Group Traceback) \(most recent call last\):$/gm;
/** A syntax error in the entry script has a frame and no heading. */
const BARE_FRAME = /^ {2}File ".*", line \d+$/gm;
/** What Python prints between the tracebacks of chained exceptions. */
const CHAIN_LINK = /(?:another exception occurred|the following exception):\n\n$/;
const EXCEPTION = /^(?: {2}\| )?(?:[\w<>]+\.)*([A-Za-z_]\w*)(?::|$)/m;

/** Cuts a block into ordinary text and the frames of tracebacks. */
export function splitAtFrames(spans: readonly Span[]): Passage[] {
  const passages: Passage[] = [];
  let text: Span[] = [];
  for (const span of spans) {
    let start = 0;
    for (const match of span.stream === 'stderr' ? span.text.matchAll(FRAME) : []) {
      const [whole, , path = '', line] = match;
      appendText(text, span, span.text.slice(start, match.index));
      passages.push(
        { spans: text, frame: null },
        { spans: [{ ...span, text: whole }], frame: { path, line: Number(line) } },
      );
      text = [];
      start = match.index + whole.length;
    }
    appendText(text, span, span.text.slice(start));
  }
  passages.push({ spans: text, frame: null });
  return passages.filter((passage) => passage.spans.length > 0);
}

/** The last traceback on standard error, together with those that it is chained to. */
export function findTraceback(output: Output): Traceback | null {
  const errors = plainText(
    output.blocks.flatMap((block) => block.spans.filter((span) => span.stream === 'stderr')),
  );
  const startsOf = (pattern: RegExp): number[] =>
    Array.from(errors.matchAll(pattern), (match) => match.index);
  const headings = startsOf(HEADING);
  const starts = headings.length > 0 ? headings : startsOf(BARE_FRAME);
  let start = starts.pop();
  if (start === undefined) return null;

  const last = errors.slice(start);
  for (const earlier of starts.reverse()) {
    if (!CHAIN_LINK.test(errors.slice(earlier, start))) break;
    start = earlier;
  }
  const frame = Array.from(last.matchAll(FRAME)).at(-1);
  return {
    text: errors.slice(start).trimEnd(),
    exception: EXCEPTION.exec(last)?.[1] ?? null,
    path: frame?.[2] ?? null,
    line: frame ? Number(frame[3]) : null,
  };
}
