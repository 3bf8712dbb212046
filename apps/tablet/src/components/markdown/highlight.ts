import css from 'highlight.js/lib/languages/css';
import javascript from 'highlight.js/lib/languages/javascript';
import json from 'highlight.js/lib/languages/json';
import python from 'highlight.js/lib/languages/python';
import xml from 'highlight.js/lib/languages/xml';
import { createLowlight } from 'lowlight';
import type { SyntaxRole } from '../../theme';

const lowlight = createLowlight({ css, javascript, json, python, xml });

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

function spansOf(node: SyntaxNode, inherited: SyntaxRole | null): CodeSpan[] {
  if (node.type === 'text') return [{ text: node.value, role: inherited }];
  if (node.type !== 'element') return [];
  const [scope = ''] = node.properties.className as string[];
  const own = ROLES[scope];
  return node.children.flatMap((child) => spansOf(child, own === undefined ? inherited : own));
}

/** Splits code into coloured spans whose text, joined, is exactly the code. */
export function highlight(code: string, language: string): CodeSpan[] {
  if (code.length > MAX_HIGHLIGHTED || !lowlight.registered(language))
    return [{ text: code, role: null }];
  return lowlight.highlight(language, code).children.flatMap((node) => spansOf(node, null));
}
