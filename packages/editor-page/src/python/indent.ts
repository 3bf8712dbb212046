import { type IndentContext, indentService } from '@codemirror/language';
import { isBlank } from '../editing/indentation';
import { codeBefore, stretchAt } from './context';
import { openerBefore, splitStatements, type Statement } from './structure';

/** Typing one of these moves its line to where it belongs. */
export const REINDENTED_ON_INPUT = /^\s*(?:else:|elif |except[ :]|finally:|case [^=].*:|[)\]}])$/;

/** `case` is a soft keyword, so it counts only before a pattern and a colon. */
const CLAUSE_KEYWORD = /^(?:(?:elif|else|except|finally)\b|case(?= [^=].*:))/;

/** For each clause keyword, the headers that the clause aligns with. */
const PRECEDING_HEADERS: Record<string, RegExp> = {
  elif: /^(if|elif)\b/,
  else: /^(if|elif|for|async\s+for|while|except)\b/,
  except: /^(try|except)\b/,
  finally: /^(try|except|else)\b/,
  case: /^case [^=]/,
};
const ENDS_BLOCK = /^(return|pass|break|continue|raise)\b/;

/** The column of the nearest enclosing header, no deeper than `deepest`, that a clause continues. */
function headerColumn(
  context: IndentContext,
  code: string,
  statements: Statement[],
  header: RegExp,
  deepest: number,
): number | null {
  let limit = deepest;
  for (const { from, to, indent } of [...statements].reverse()) {
    const column = context.countColumn(indent);
    if (column > limit) continue;
    if (header.test(code.slice(from, to))) return column;
    limit = column - 1;
  }
  return null;
}

/** Null keeps the indentation that the line has, or that the line before a new one has. */
function getIndentColumn(context: IndentContext, offset: number): number | null {
  const { state, unit } = context;
  const lineStart = context.lineAt(offset, 1).from;
  if (typeof stretchAt(state, lineStart) === 'object') return null;
  const { code, from } = codeBefore(state, lineStart);
  const statements = splitStatements(code);
  const last = statements.at(-1);
  if (!last) return null;
  const ahead = context.textAfterPos(lineStart).trimStart();

  const opener = openerBefore(code, code.length, last.from);
  if (opener >= 0) {
    const line = state.doc.lineAt(from + opener);
    const isHangingIndent = isBlank(code.slice(opener + 1, line.to - from));
    if (!isHangingIndent) return context.countColumn(line.text, from + opener + 1 - line.from);
    return context.lineIndent(line.from, -1) + (/^[)\]}]/.test(ahead) ? 0 : unit);
  }

  const text = code.slice(last.from).trimEnd();
  const header = PRECEDING_HEADERS[CLAUSE_KEYWORD.exec(ahead)?.[0] ?? ''];
  const isFirstCase = /^match\b[^]*:$/.test(text);
  if (header && !isFirstCase)
    return headerColumn(context, code, statements, header, context.lineIndent(offset, -1));

  const isNewLine = context.simulatedBreak !== null;
  if (!isNewLine || last.to < code.length) return null;
  const column = context.countColumn(last.indent);
  if (text.endsWith(':') || text.endsWith('\\')) return column + unit;
  // A string that began above the excerpt hides how its statement is indented.
  if (last.from === 0 && from > 0) return null;
  return ENDS_BLOCK.test(text) && ahead === '' ? Math.max(0, column - unit) : column;
}

export const pythonIndentation = indentService.of(getIndentColumn);
