/** What is typed at the prompt, and the selection in it. */
export interface Draft {
  text: string;
  start: number;
  end: number;
}

export const INDENT = '    ';

/** A comment, or a string that may still be open. An open triple-quoted one is captured. */
const LITERAL =
  /#.*|("""|''')(?:\\[^]|[^\\])*?\1|((?:"""|''')[^]*)|(["'])(?:\\[^]|(?!\3)[^\\\n])*\3?/g;
const BLOCK_START = /^(?:@|(?:async|class|def|for|if|try|while|with)\b|match\b.*:\s*$)/;
const BLOCK_SEQUEL = /^(?:elif|else|except|finally)\b/;
const BLOCK_END = /^\s*(?:return|pass|break|continue|raise)\b/;
const NAME_CHARACTER = /[\w.\u00c0-\uffff]/;

export function draftOf(text: string): Draft {
  return { text, start: text.length, end: text.length };
}

export function insert({ text, start, end }: Draft, added: string): Draft {
  const cursor = start + added.length;
  return { text: text.slice(0, start) + added + text.slice(end), start: cursor, end: cursor };
}

/** The code without its comments, each string made empty, and an open one made a bracket. */
function skeletonOf(source: string): string {
  return source.replace(LITERAL, (literal, _quotes, open) => {
    if (open) return '("';
    return literal.startsWith('#') ? ' ' : '""';
  });
}

function hasOpenBracket(skeleton: string): boolean {
  return skeleton.split(/[([{]/).length > skeleton.split(/[)\]}]/).length;
}

/** As at Python's own prompt, a block goes on until a blank line. */
function needsMoreLines(source: string): boolean {
  const skeleton = skeletonOf(source);
  if (hasOpenBracket(skeleton) || skeleton.endsWith('\\')) return true;
  if (source.slice(source.lastIndexOf('\n') + 1).trim() === '') return false;
  const lastStatement = skeleton
    .split('\n')
    .filter((line) => /^[^\s)\]}]/.test(line))
    .at(-1);
  return [BLOCK_START, BLOCK_SEQUEL].some((pattern) => pattern.test(lastStatement ?? ''));
}

function indentAfter(before: string): string {
  const line = before.slice(before.lastIndexOf('\n') + 1);
  const indent = line.slice(0, line.length - line.trimStart().length);
  if (skeletonOf(line).trimEnd().endsWith(':')) return indent + INDENT;
  return BLOCK_END.test(line) ? indent.slice(INDENT.length) : indent;
}

/** The draft with a new line, or null if Enter should run it. */
function afterEnter(draft: Draft): Draft | null {
  const { text, start, end } = draft;
  const isWithinLines = text.includes('\n') && text.slice(end).trim() !== '';
  if (!isWithinLines && !needsMoreLines(text)) return null;
  return insert(draft, `\n${indentAfter(text.slice(0, start))}`);
}

/**
 * The draft once the field holds `text`, or null if it should run. Not every keyboard reports a
 * cancelable key event for Enter or Tab, so each is detected by the character that it inserts.
 */
export function applyTextChange(draft: Draft, text: string, completion?: string): Draft | null {
  if (text === insert(draft, '\t').text) return applyTab(draft, completion);
  let differsAt = 0;
  while (differsAt < text.length && text[differsAt] === draft.text[differsAt]) differsAt++;
  for (const cursor of [draft.start, differsAt]) {
    const atCursor = { text: draft.text, start: cursor, end: cursor };
    if (text[cursor] === '\n' && insert(atCursor, '\n').text === text) return afterEnter(atCursor);
  }
  const cursor = Math.max(text.length - draft.text.slice(draft.end).length, differsAt);
  return { text, start: cursor, end: cursor };
}

/** Takes one level of indentation from the cursor's line. */
export function outdent(draft: Draft): Draft {
  const start = draft.text.slice(0, draft.start).lastIndexOf('\n') + 1;
  const width = /^ {0,4}/.exec(draft.text.slice(start))?.[0].length ?? 0;
  const cursor = Math.max(draft.start - width, start);
  return { ...insert({ ...draft, start, end: start + width }, ''), start: cursor, end: cursor };
}

/** The dotted name that ends at the cursor. Empty in a string, a comment or a number. */
export function wordAtCursor({ text, start }: Draft): string {
  const skeleton = skeletonOf(text.slice(0, start));
  let from = skeleton.length;
  while (from > 0 && NAME_CHARACTER.test(skeleton.charAt(from - 1))) from--;
  const word = skeleton.slice(from);
  return /^[\d.]/.test(word) ? '' : word;
}

export function withCompletion(draft: Draft, name: string): Draft {
  const typed = wordAtCursor(draft).split('.').at(-1) ?? '';
  return insert({ ...draft, start: draft.start - typed.length }, name);
}

/** Tab accepts `completion`, or indents if there is none. */
function applyTab(draft: Draft, completion: string | undefined): Draft {
  return completion ? withCompletion(draft, completion) : insert(draft, INDENT);
}

/** What is sent to Python. Code pasted from inside a block loses its shared indentation. */
export function sourceOf({ text }: Draft): string {
  const lines = text.trimEnd().split(/\r?\n/);
  const first = lines.findIndex((line) => line.trim() !== '');
  const indent = /^\s*/.exec(lines[first] ?? '')?.[0] ?? '';
  return lines
    .slice(first)
    .map((line) => (line.startsWith(indent) ? line.slice(indent.length) : line))
    .join('\n');
}
