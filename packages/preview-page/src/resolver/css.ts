import { tokenize, tokenTypes } from 'css-tree/tokenizer';
import { string, url } from 'css-tree/utils';
import { needsResolving } from './address';
import { applyEdits, lineCounter, type Edit, type Parts } from './template';

const MAY_HOLD_ADDRESS = /url\(|@import|image-set\(/i;
const TAKES_ADDRESS = /^(url|(-webkit-)?image-set)\($/i;

/** Finds the addresses in a style sheet or a `style` attribute. */
export function compileCss(source: string, firstLine = 1): Parts {
  if (!MAY_HOLD_ADDRESS.test(source)) return [source];
  const edits: Edit[] = [];
  const lineAt = lineCounter(source, firstLine);
  const openFunctions: string[] = [];
  let atRule = '';

  function found(written: string, start: number, end: number, before = '', after = ''): void {
    if (atRule === '@namespace' || !needsResolving(written)) return;
    const kind = atRule === '@import' ? 'style' : 'file';
    const parts: Parts = [`${before}"`, { kind, written, line: lineAt(start) }, `"${after}`];
    edits.push({ start, end, parts });
  }

  tokenize(source, (type, start, end) => {
    switch (type) {
      case tokenTypes.AtKeyword:
        atRule = source.slice(start, end).toLowerCase();
        break;
      case tokenTypes.Semicolon:
      case tokenTypes.LeftCurlyBracket:
        atRule = '';
        break;
      case tokenTypes.Function:
      case tokenTypes.LeftParenthesis:
        openFunctions.push(source.slice(start, end));
        break;
      case tokenTypes.RightParenthesis:
        openFunctions.pop();
        break;
      case tokenTypes.Url:
        found(url.decode(source.slice(start, end)), start, end, 'url(', ')');
        break;
      case tokenTypes.String: {
        const inside = openFunctions.at(-1);
        if (inside === undefined ? atRule === '@import' : TAKES_ADDRESS.test(inside)) {
          found(string.decode(source.slice(start, end)), start, end);
        }
      }
    }
  });
  return applyEdits(source, edits);
}
