import type { EditorSearchMatch, EditorSearchQuery } from '@coilpad/contracts';

/** In characters: what fits a result row on either side of a match, and of the match itself. */
const CONTEXT_BEFORE = 40;
const CONTEXT_AFTER = 120;
const SHOWN_MATCH = 200;

const WORD_AT_END = /[\p{L}\p{M}\p{N}_]$/u;
const WORD_AT_START = /^[\p{L}\p{M}\p{N}_]/u;
const ESCAPES: Record<string, string> = { '\\n': '\n', '\\t': '\t', '\\\\': '\\', $$: '$' };

/** A pattern that matches exactly `text`. */
export function literal(text: string): string {
  return text.replace(/[\\^$.*+?()[\]{}|/]/g, '\\$&');
}

export function compile({ text, regex, matchCase, wholeWord }: EditorSearchQuery): RegExp {
  const flags = matchCase ? 'gm' : 'gim';
  // An accent is saved as one character by some editors and as two by others.
  const forms = new Set([text, text.normalize('NFC'), text.normalize('NFD')]);
  const source = regex ? text : [...forms].map(literal).join('|');
  try {
    const pattern = new RegExp(source, `${flags}u`);
    // Preferring a match that ends with its word lets `in|index` find the second.
    return wholeWord && !/\((?!\?[:=!])/.test(source)
      ? new RegExp(String.raw`(?:${source})(?![\p{L}\p{M}\p{N}_])|${source}`, pattern.flags)
      : pattern;
  } catch {
    // Unicode mode refuses harmless habits such as `\-` and a lone `{`.
  }
  try {
    return new RegExp(source, flags);
  } catch (error) {
    const reason = (error as SyntaxError).message.split(': ').at(-1)?.toLowerCase();
    throw new Error(`The pattern is not valid: ${reason}.`, { cause: error });
  }
}

function splitsWord(text: string, offset: number): boolean {
  return (
    WORD_AT_END.test(text.slice(Math.max(0, offset - 2), offset)) &&
    WORD_AT_START.test(text.slice(offset, offset + 2))
  );
}

export function* findMatches(
  text: string,
  query: EditorSearchQuery,
  pattern = compile(query),
): Generator<RegExpExecArray> {
  if (query.text === '') return;
  for (const match of text.matchAll(pattern)) {
    const end = match.index + match[0].length;
    if (!query.wholeWord || !(splitsWord(text, match.index) || splitsWord(text, end))) yield match;
  }
}

export function replacementFor(
  match: RegExpExecArray,
  { replacement = '', regex }: EditorSearchQuery,
): string {
  if (!regex) return replacement;
  return replacement.replace(
    /\\[nt\\]|\$(?:[$&]|(\d\d?)|<(\w+)>)/g,
    (token, digits?: string, name?: string) => {
      if (name) return match.groups && name in match.groups ? (match.groups[name] ?? '') : token;
      if (!digits) return ESCAPES[token] ?? match[0];
      // With one group, `$10` is that group and a zero.
      const number = Number(digits) < match.length ? digits : digits.charAt(0);
      if (Number(number) >= match.length) return token;
      return (match[Number(number)] ?? '') + digits.slice(number.length);
    },
  );
}

/** A slice that leaves out half of a surrogate pair at either end. */
function excerpt(text: string, from: number, to: number): string {
  return text.slice(from, to).replace(/^[\udc00-\udfff]|[\ud800-\udbff]$/g, '');
}

/** Up to `limit` matches, each with its place and what a result row shows. */
export function describeMatches(
  text: string,
  query: EditorSearchQuery,
  pattern: RegExp,
  limit: number,
): EditorSearchMatch[] {
  const described: EditorSearchMatch[] = [];
  let [line, lineStart, lineEnd] = [0, 0, -1];
  for (const match of findMatches(text, query, pattern)) {
    if (described.length >= limit) break;
    const [from, to] = [match.index, match.index + match[0].length];
    while (lineEnd < from) {
      line++;
      lineStart = lineEnd + 1;
      const next = text.indexOf('\n', lineStart);
      lineEnd = next < 0 ? text.length : next;
    }
    described.push({
      from,
      to,
      line,
      column: from - lineStart + 1,
      before: excerpt(text, Math.max(lineStart, from - CONTEXT_BEFORE), from).trimStart(),
      text: excerpt(text, from, Math.min(to, lineEnd, from + SHOWN_MATCH)),
      after: excerpt(text, to, Math.min(lineEnd, to + CONTEXT_AFTER)),
      replacement: query.replacement === undefined ? undefined : replacementFor(match, query),
    });
  }
  return described;
}
