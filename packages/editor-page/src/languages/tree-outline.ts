import { ensureSyntaxTree, syntaxTree } from '@codemirror/language';
import type { EditorState } from '@codemirror/state';
import type { EditorSymbol } from '@coilpad/contracts';
import type { SyntaxNode, Tree } from '@lezer/common';
import { placeOf } from '../document-state';

/** After this long an outline is made from the part of the file that has been parsed. */
const PARSE_TIME_LIMIT_MS = 500;
/** In characters: what fits a row. */
const NAME_LIMIT = 80;
const LANDMARKS =
  /^(h[1-6]|head|body|header|nav|main|section|article|aside|footer|form|table|script|style)$/i;

type Reader = (node: { from: number; to: number } | null | undefined) => string;
type Entry = Pick<EditorSymbol, 'name' | 'kind'> & { depth?: number };

function wholeTree(state: EditorState): Tree {
  return ensureSyntaxTree(state, state.doc.length, PARSE_TIME_LIMIT_MS) ?? syntaxTree(state);
}

function elementEntry(node: SyntaxNode, read: Reader): Entry | null {
  const tag = read(node.firstChild?.getChild('TagName'));
  const idAttribute = node.firstChild
    ?.getChildren('Attribute')
    .find((attribute) => read(attribute.firstChild) === 'id');
  const id = read(idAttribute?.lastChild).replace(/["']/g, '');
  if (!id && !LANDMARKS.test(tag)) return null;
  const heading = /^h\d$/i.test(tag) ? read(node.getChild('Text')) : '';
  return { name: `${tag}${id && `#${id}`} ${heading}`, kind: 'element' };
}

function entryOf(node: SyntaxNode, read: Reader): Entry | null {
  const level = /^(?:ATX|Setext)Heading(\d)$/.exec(node.name)?.[1];
  if (level) {
    return {
      name: read(node).replace(/^#+|\n[^]*/g, ''),
      kind: 'heading',
      depth: Number(level) - 1,
    };
  }
  switch (node.name) {
    case 'ClassDeclaration':
      return { name: read(node.getChild('VariableDefinition')), kind: 'class' };
    case 'FunctionDeclaration':
      return { name: read(node.getChild('VariableDefinition')), kind: 'function' };
    case 'MethodDeclaration':
      return { name: read(node.getChild('PropertyDefinition')), kind: 'function' };
    case 'VariableDefinition': {
      if (node.parent?.name !== 'VariableDeclaration') return null;
      if (node.nextSibling?.nextSibling?.name.includes('Function'))
        return { name: read(node), kind: 'function' };
      return /^(Script|ExportDeclaration)$/.test(node.parent.parent?.name ?? '')
        ? { name: read(node), kind: 'variable' }
        : null;
    }
    case 'RuleSet':
    case 'MediaStatement':
    case 'KeyframesStatement':
      return { name: read({ from: node.from, to: node.lastChild?.from ?? node.to }), kind: 'rule' };
    case 'Property': {
      const key = read(node.getChild('PropertyName'));
      return key.startsWith('"') && node.parent?.parent?.type.isTop
        ? { name: key.slice(1, -1), kind: 'variable' }
        : null;
    }
    case 'Element':
      return elementEntry(node, read);
    default:
      return null;
  }
}

/** The outline of a file in any language that has a syntax tree. */
export function treeOutline(state: EditorState): EditorSymbol[] {
  const read: Reader = (node) =>
    node ? state.sliceDoc(node.from, Math.min(node.to, node.from + NAME_LIMIT)) : '';
  const symbols: EditorSymbol[] = [];
  let enclosingEnds: number[] = [];
  wholeTree(state).iterate({
    enter({ node }) {
      const entry = entryOf(node, read);
      const name = entry?.name.replace(/\s+/g, ' ').trim();
      if (!entry || !name) return;
      enclosingEnds = enclosingEnds.filter((end) => end > node.from);
      symbols.push({ depth: enclosingEnds.length, ...entry, name, ...placeOf(state, node.from) });
      enclosingEnds.push(node.to);
    },
  });
  return symbols;
}

/** Where a JavaScript name is declared: in the innermost block around `offset`, or else anywhere. */
export function treeDefinition(state: EditorState, offset: number): number | null {
  const word = state.wordAt(offset);
  if (!word) return null;
  const name = state.sliceDoc(word.from, word.to);
  const candidates: { at: number; reach: number }[] = [];
  wholeTree(state).iterate({
    enter({ node }) {
      if (!node.name.endsWith('Definition') || state.sliceDoc(node.from, node.to) !== name) return;
      let scope = node.parent;
      while (scope && !/^(Block|Script|ParamList|ForSpec)$/.test(scope.name)) scope = scope.parent;
      if (scope && /^(ParamList|ForSpec)$/.test(scope.name)) scope = scope.parent;
      const reach =
        scope && scope.from <= offset && offset <= scope.to
          ? scope.to - scope.from
          : state.doc.length + 1;
      candidates.push({ at: node.from, reach });
    },
  });
  return candidates.sort((first, second) => first.reach - second.reach)[0]?.at ?? null;
}
