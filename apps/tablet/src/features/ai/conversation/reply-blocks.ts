interface Prose {
  kind: 'prose';
  text: string;
  lineCount: number;
  endsBlank: boolean;
}

export interface FencedCode {
  kind: 'code';
  language: string;
  /** Exactly as written, less the fence's own indent, and without the last line's end. */
  code: string;
  lineCount: number;
  /** The last `FOLDED_LINES` lines. */
  tail: string[];
  fence: string;
  indent: number;
  /** Whether its closing fence has come. */
  closed: boolean;
}

export type ReplyBlock = Prose | FencedCode;

/** How much of a long code block is drawn until the user asks for all of it. */
export const FOLDED_LINES = 24;
/** Prose this long ends at its next paragraph, so that only the newest part is parsed again. */
const PROSE_SOFT_LIMIT_LINES = 12;
/** Prose with no paragraph break, such as a long list, ends at its next unindented line. */
const PROSE_HARD_LIMIT_LINES = 40;

const OPENING_FENCE = /^( *(?:(?:[-*+]|\d+[.)]) +)?)(`{3,}|~{3,})(.*)/;

function openFence(line: string): FencedCode | null {
  const [, lead = '', fence, info = ''] = OPENING_FENCE.exec(line) ?? [];
  if (!fence || (fence.startsWith('`') && info.includes('`'))) return null;
  const [language = ''] = info.trim().toLowerCase().split(/[\s:]/, 1);
  const indent = lead.length;
  return { kind: 'code', language, code: '', lineCount: 0, tail: [], fence, indent, closed: false };
}

function addToCode(block: FencedCode, line: string): FencedCode {
  const indent = line.search(/[^ ]|$/);
  const rest = line.slice(indent);
  // As in CommonMark, a fence indented four further is content, such as an example in a docstring.
  if (indent < block.indent + 4 && rest.startsWith(block.fence) && /^(`+|~+)\s*$/.test(rest)) {
    return { ...block, closed: true };
  }
  const content = line.slice(Math.min(indent, block.indent));
  return {
    ...block,
    code: block.lineCount ? block.code + '\n' + content : content,
    lineCount: block.lineCount + 1,
    tail: [...block.tail, content].slice(-FOLDED_LINES),
  };
}

function continuesProse({ lineCount, endsBlank }: Prose, line: string): boolean {
  if (!/^[^\s|]/.test(line)) return true;
  return lineCount < (endsBlank ? PROSE_SOFT_LIMIT_LINES : PROSE_HARD_LIMIT_LINES);
}

/** What the newest block becomes with one more line: itself grown, or itself and a new block. */
function addLine(last: ReplyBlock | undefined, rawLine: string): ReplyBlock[] {
  const line = rawLine.replace(/\r$/, '');
  if (last?.kind === 'code' && !last.closed) return [addToCode(last, line)];

  const before = last ? [last] : [];
  const code = openFence(line);
  if (code) return [...before, code];

  const endsBlank = !line.trim();
  if (last?.kind === 'prose' && continuesProse(last, line)) {
    return [{ ...last, text: `${last.text}\n${line}`, lineCount: last.lineCount + 1, endsBlank }];
  }
  return endsBlank ? before : [...before, { kind: 'prose', text: line, lineCount: 1, endsBlank }];
}

interface ReplyReader {
  push(piece: string): void;
  /** The reply so far. A finished block keeps its identity, so it is never drawn again. */
  blocks(): ReplyBlock[];
}

/** Splits a reply into prose and code as it arrives, reading each line once. */
export function createReplyReader(): ReplyReader {
  const blocks: ReplyBlock[] = [];
  let unfinishedLine = '';
  return {
    push(piece) {
      const [first, ...others] = piece.split('\n');
      unfinishedLine += first;
      for (const next of others) {
        blocks.push(...addLine(blocks.pop(), unfinishedLine));
        unfinishedLine = next;
      }
    },
    blocks: () =>
      unfinishedLine
        ? [...blocks.slice(0, -1), ...addLine(blocks.at(-1), unfinishedLine)]
        : [...blocks],
  };
}
