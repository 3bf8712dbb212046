import { parser as jsonParser } from '@lezer/json';
import { parse } from 'acorn';
import type { Parser, ParserOptions } from 'prettier';
import { parsers as styleParsers } from 'prettier/plugins/postcss';
import { type Finding, offsetsIn } from './finding';
import { explainTypography } from './typography';

/** Comments and strings are matched only to be passed over. */
const CSS_CURLY_QUOTE = /\/\*[^]*?(?:\*\/|$)|"[^"\n]*"|'[^'\n]*'|([“”„‘’‚])/g;

function errorAt(offset: number, message: string): Finding {
  return { from: offset, to: offset, severity: 'error', message };
}

/** The first syntax error that one of Prettier's parsers meets. */
export async function parserErrors(parser: Parser, text: string): Promise<Finding[]> {
  try {
    await parser.parse(text, {} as ParserOptions);
    return [];
  } catch (error) {
    const { message, loc } = error as Error & { loc?: { start: { line: number; column: number } } };
    if (!loc) throw error;
    const reason = message.replace(/^CssSyntaxError: |(\. It may happen|\s\(\d+:\d+\))[^]*/g, '');
    return [errorAt(offsetsIn(text)(loc.start.line, loc.start.column), reason)];
  }
}

function scriptError(text: string, sourceType: 'module' | 'script'): Finding | null {
  try {
    parse(text, { ecmaVersion: 'latest', sourceType });
    return null;
  } catch (error) {
    const { message, pos } = error as Error & { pos?: number };
    if (pos === undefined) throw error;
    return errorAt(
      pos,
      pos < text.length ? message.replace(/ \(\d+:\d+\)$/, '') : 'Unexpected end of the script',
    );
  }
}

/** A file may be a module or a classic script; the reading that gets further is the one meant. */
export function checkJavaScript(text: string): Finding[] {
  const asModule = scriptError(text, 'module');
  const asScript = asModule && scriptError(text, 'script');
  if (!asModule || !asScript) return [];
  return explainTypography(text, [asScript.from > asModule.from ? asScript : asModule]);
}

export async function checkCss(text: string): Promise<Finding[]> {
  const quotes = [...text.matchAll(CSS_CURLY_QUOTE)]
    .filter((match) => match[1])
    .map(({ index }) => errorAt(index, 'Unexpected quote'));
  return explainTypography(text, [...quotes, ...(await parserErrors(styleParsers.css, text))]);
}

function isJson(text: string): boolean {
  try {
    JSON.parse(text);
    return true;
  } catch {
    return false;
  }
}

/** `JSON.parse` is the judge. Not every engine says where it failed, so a parser finds the place. */
export function checkJson(text: string): Finding[] {
  if (text.trim() === '' || isJson(text)) return [];
  const cursor = jsonParser.parse(text).cursor();
  while (!cursor.type.isError && cursor.next());
  const offset = text.length - text.slice(cursor.from).trimStart().length;
  const before = text.slice(0, offset).trimEnd();
  const character = text.charAt(offset);

  if (before.endsWith(',') && /[\]}]/.test(character)) {
    const comma = before.length - 1;
    const fix: Finding['fix'] = { title: 'Remove the comma', changes: [[comma, comma + 1, '']] };
    return [{ ...errorAt(comma, 'JSON allows no comma after the last item'), fix }];
  }
  const message = character ? `Unexpected \`${character}\` in JSON` : 'The JSON ends too early';
  return explainTypography(text, [errorAt(offset, message)]);
}
