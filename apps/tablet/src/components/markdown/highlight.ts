import css from 'highlight.js/lib/languages/css';
import javascript from 'highlight.js/lib/languages/javascript';
import json from 'highlight.js/lib/languages/json';
import python from 'highlight.js/lib/languages/python';
import xml from 'highlight.js/lib/languages/xml';
// lowlight 3 has no core entry point, so Metro would bundle all of its grammars.
import { lowlight } from 'lowlight/lib/core.js';
import { sliceText } from '../../services';
import type { SyntaxRole } from '../../theme';

for (const [name, grammar] of Object.entries({ css, javascript, json, python, xml })) {
  lowlight.registerLanguage(name, grammar);
}

type SyntaxNode = ReturnType<typeof lowlight.highlight>['children'][number];

/** A longer block is not highlighted, because its spans would take seconds to lay out. */
const MAX_HIGHLIGHTED_CHARACTERS = 100_000;
/** A longer line is truncated for display. iOS draws each `Text` into one bitmap of its full size. */
const MAX_LINE_CHARACTERS = 500;

const ROLES: Record<string, SyntaxRole | null> = {
  'hljs-keyword': 'keyword',
  'hljs-meta': 'keyword',
  'hljs-string': 'string',
  'hljs-regexp': 'string',
  'hljs-number': 'number',
  'hljs-literal': 'number',
  'hljs-title': 'function',
  'hljs-built_in': 'function',
  'hljs-attr': 'type',
  'hljs-attribute': 'type',
  'hljs-type': 'type',
  'hljs-name': 'tag',
  'hljs-selector-tag': 'tag',
  'hljs-selector-class': 'tag',
  'hljs-selector-id': 'tag',
  'hljs-comment': 'comment',
  'hljs-subst': null,
};

export interface CodeSpan {
  text: string;
  role: SyntaxRole | null;
}

function collectSpans(node: SyntaxNode, parentRole: SyntaxRole | null): CodeSpan[] {
  if (node.type === 'text') return [{ text: node.value, role: parentRole }];
  const [scope = ''] = node.properties.className;
  const scopeRole = ROLES[scope];
  const role = scopeRole === undefined ? parentRole : scopeRole;
  return node.children.flatMap((child) => collectSpans(child, role));
}

function truncateLine(line: string): string {
  if (line.length <= MAX_LINE_CHARACTERS) return line;
  return `${sliceText(line, 0, MAX_LINE_CHARACTERS)}…`;
}

/** Splits `code` into coloured spans for display, truncating lines at `MAX_LINE_CHARACTERS`. */
export function highlightCode(code: string, language: string): CodeSpan[] {
  const text = code.split('\n').map(truncateLine).join('\n');
  if (text.length > MAX_HIGHLIGHTED_CHARACTERS || !lowlight.registered(language)) {
    return [{ text, role: null }];
  }
  return lowlight.highlight(language, text).children.flatMap((node) => collectSpans(node, null));
}

/** Returns the spans of each line. A multi-line string or comment keeps its role on every line. */
export function highlightLines(code: string, language: string): CodeSpan[][] {
  const lines: CodeSpan[][] = [[]];
  for (const span of highlightCode(code, language)) {
    for (const [index, text] of span.text.split('\n').entries()) {
      if (index > 0) lines.push([]);
      if (text) lines.at(-1)?.push({ text, role: span.role });
    }
  }
  return lines;
}
