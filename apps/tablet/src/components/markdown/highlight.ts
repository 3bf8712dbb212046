import css from 'highlight.js/lib/languages/css';
import javascript from 'highlight.js/lib/languages/javascript';
import json from 'highlight.js/lib/languages/json';
import python from 'highlight.js/lib/languages/python';
import xml from 'highlight.js/lib/languages/xml';
// lowlight 3 has no core entry point, so Metro would bundle all of its grammars.
import { lowlight } from 'lowlight/lib/core.js';
import type { SyntaxRole } from '../../theme';

for (const [name, grammar] of Object.entries({ css, javascript, json, python, xml })) {
  lowlight.registerLanguage(name, grammar);
}

type SyntaxNode = ReturnType<typeof lowlight.highlight>['children'][number];

/** Characters past which a block stays plain: its spans would take seconds to lay out. */
const MAX_HIGHLIGHTED = 100_000;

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

/** Splits code into coloured spans whose text, joined, is exactly the code. */
export function highlight(code: string, language: string): CodeSpan[] {
  if (code.length > MAX_HIGHLIGHTED || !lowlight.registered(language))
    return [{ text: code, role: null }];
  return lowlight.highlight(language, code).children.flatMap((node) => collectSpans(node, null));
}
