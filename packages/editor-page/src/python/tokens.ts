import { type OpenString, scanLine } from './scan';
import { NAME } from './structure';
import { CONSTANTS, KEYWORDS } from './words';

/** Named after the palette colour that it takes. */
export type TokenKind = 'keyword' | 'string' | 'number' | 'function' | 'type' | 'tag' | 'comment';

const TYPES = 'bool bytearray bytes complex dict float frozenset int list object set str tuple';

const RESERVED = new Map<string, TokenKind>([
  ...KEYWORDS.map((word) => [word, 'keyword'] as const),
  ...CONSTANTS.map((word) => [word, 'number'] as const),
  ...TYPES.split(' ').map((word) => [word, 'type'] as const),
  ['self', 'tag'],
  ['cls', 'tag'],
]);

const NUMBER = String.raw`0[xXoObB][\da-fA-F_]+|(?:\d[\d_]*\.?[\d_]*|\.\d[\d_]*)(?:[eE][+-]?\d+)?[jJ]?`;
const WORD = new RegExp(`(${NAME})|${NUMBER}`, 'gu');
const CLASS_NAME = /^_*[A-Z][A-Z\d]*[a-z]/;
/** `match` and `case` are keywords only where they head a block. */
const SOFT_KEYWORD_LINE = /^\s*(?:match|case)\s[^=.,].*:/;

function kindOfName(line: string, name: string, at: number): TokenKind | undefined {
  const reserved = RESERVED.get(name);
  if (reserved === 'keyword' || (reserved && line[at - 1] !== '.')) return reserved;
  const isFirst = (): boolean => line.search(/[^\s@]/) === at;
  if ((name === 'match' || name === 'case') && isFirst() && SOFT_KEYWORD_LINE.test(line))
    return 'keyword';
  if (CLASS_NAME.test(name) || line.endsWith('class ', at)) return 'type';
  const isDecorator = line[at - 1] === '@' && isFirst();
  return isDecorator || line[at + name.length] === '(' ? 'function' : undefined;
}

/** Reports a line's coloured tokens in order. Returns the string left open. */
export function tokenizeLine(
  line: string,
  carried: OpenString | null,
  emit: (kind: TokenKind, from: number, to: number) => void,
): OpenString | null {
  return scanLine(line, carried, (stretch, from, to) => {
    if (from === to) return;
    if (stretch !== 'code') return emit(stretch === 'comment' ? 'comment' : 'string', from, to);
    for (const match of line.slice(from, to).matchAll(WORD)) {
      const at = from + match.index;
      const kind = match[1] ? kindOfName(line, match[1], at) : 'number';
      if (kind) emit(kind, at, at + match[0].length);
    }
  });
}
