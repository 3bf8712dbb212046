import {
  parse,
  type AnyNode,
  type Function as FunctionNode,
  type Identifier,
  type Program,
} from 'acorn';
import { fullAncestor } from 'acorn-walk';
import { needsResolving } from './address';
import { compileCss } from './css';
import {
  applyEdits,
  lineCounter,
  type Edit,
  type Parts,
  type Reference,
  type Template,
} from './template';

/** The global through which compiled scripts reach the frame's runtime. */
export const RUNTIME = '__coilpad';

/** Runs in every loop and function, and lets the runtime stop a script that never yields. */
export const GUARD = `--${RUNTIME}.fuel<0&&${RUNTIME}.refuel()`;

const SCRIPT_ADDRESS = /<script\b[^<>]*?\ssrc=["']?([^"'\s<>]+)/gi;
/** Globals whose `location` property is the frame's native one. */
const LOCATION_OWNERS = new Set(['document', 'window']);

interface ScriptOptions {
  module?: boolean;
  firstLine?: number;
  /** What the script's imports are relative to, if not the page. */
  address?: string;
}

function stringIn(node: AnyNode | null | undefined): string | null {
  return node?.type === 'Literal' && typeof node.value === 'string' ? node.value : null;
}

const isName = (node: AnyNode, name: string): boolean =>
  node.type === 'Identifier' && node.name === name;

/** False for `super` and for part of an optional chain, whose meaning a wrapping call would change. */
function canWrap(node: AnyNode): boolean {
  if (node.type === 'MemberExpression') return !node.optional && canWrap(node.object);
  if (node.type === 'CallExpression') return !node.optional && canWrap(node.callee);
  return node.type !== 'Super';
}

function isLocationOwner(node: AnyNode | null | undefined): node is Identifier {
  return node?.type === 'Identifier' && LOCATION_OWNERS.has(node.name);
}

/** Finds the scripts in markup for `document.write`, which start to load as they are written. */
export function compileWritten(markup: string): Parts {
  const edits: Edit[] = [];
  for (const { 0: tag, 1: written = '', index } of markup.matchAll(SCRIPT_ADDRESS)) {
    if (!needsResolving(written)) continue;
    const end = index + tag.length;
    edits.push({ start: end - written.length, end, parts: [{ kind: 'script', written, line: 0 }] });
  }
  return applyEdits(markup, edits);
}

/** The files behind a lazy import, a worker, a font, a written script or a synchronous request. */
function hintsIn(node: AnyNode): Reference[] {
  const hint = (kind: Reference['kind'], source: AnyNode | undefined): Reference[] => {
    const written = stringIn(source);
    return written !== null && needsResolving(written) ? [{ kind, written, line: 0 }] : [];
  };
  if (node.type === 'ImportExpression' && !node.options) return hint('import', node.source);
  if (node.type === 'NewExpression' && isName(node.callee, 'Worker')) {
    return hint('file', node.arguments[0]);
  }
  if (node.type === 'NewExpression' && isName(node.callee, 'FontFace')) {
    return compileCss(stringIn(node.arguments[1]) ?? '').filter((part) => typeof part !== 'string');
  }
  if (node.type === 'CallExpression' && node.callee.type === 'MemberExpression') {
    const [first, address, waits] = node.arguments;
    if (isName(node.callee.property, 'write')) {
      return compileWritten(stringIn(first) ?? '').filter((part) => typeof part !== 'string');
    }
    const synchronous = waits?.type === 'Literal' && waits.value === false;
    if (synchronous && isName(node.callee.property, 'open')) return hint('file', address);
  }
  return [];
}

function parseScript(source: string, module: boolean): Program | null {
  try {
    return parse(source, {
      ecmaVersion: 'latest',
      sourceType: module ? 'module' : 'script',
      allowReturnOutsideFunction: true,
    });
  } catch {
    return null;
  }
}

/**
 * Guards loops and functions, finds imports, and routes `location`, which a page cannot replace,
 * through the runtime. Every line keeps its number. Code that does not parse is left as it is,
 * for the browser to report in its own words.
 */
export function compileScript(source: string, options: ScriptOptions = {}): Template {
  const program = parseScript(source, options.module ?? false);
  if (!program) return { parts: [source], hints: [] };

  const address = JSON.stringify(options.address ?? null);
  const lineAt = lineCounter(source, options.firstLine ?? 1);
  const openers: Edit[] = [];
  const closers: Edit[] = [];
  const replacements: Edit[] = [];
  const hints: Reference[] = [];

  function insert(position: number, text: string): void {
    openers.push({ start: position, end: position, parts: [text] });
  }

  function wrap(node: AnyNode, before: string, after: string): void {
    insert(node.start, before);
    closers.push({ start: node.end, end: node.end, parts: [after] });
  }

  function guardFunction({ body }: FunctionNode): void {
    if (body.type !== 'BlockStatement') return wrap(body, `(${GUARD},`, ')');
    const lastDirective = body.body.filter((statement) => 'directive' in statement).at(-1);
    insert(lastDirective?.end ?? body.start + 1, `;${GUARD};`);
  }

  function routeLocationName(node: AnyNode, parent: AnyNode | undefined): void {
    const assigned =
      parent?.type === 'UpdateExpression' ||
      ((parent?.type === 'ForInStatement' || parent?.type === 'ForOfStatement') &&
        parent.left === node);
    if (assigned) return;
    const key = parent?.type === 'Property' && parent.shorthand ? 'location:' : '';
    wrap(node, `${key}${RUNTIME}.read(`, ')');
  }

  fullAncestor(program, (node, _state, ancestors, role) => {
    // In `new a.location.B()`, a call put around `a` would take the `new`.
    const isConstructed = (): boolean =>
      ancestors.some(
        (outer) => outer.type === 'NewExpression' && outer.callee.start === node.start,
      );
    hints.push(...hintsIn(node));
    switch (node.type) {
      case 'DoWhileStatement':
      case 'ForInStatement':
      case 'ForOfStatement':
      case 'ForStatement':
      case 'WhileStatement':
        if (node.body.type === 'BlockStatement') insert(node.body.start + 1, `;${GUARD};`);
        else wrap(node.body, `{;${GUARD};`, '}');
        break;
      case 'ArrowFunctionExpression':
      case 'FunctionDeclaration':
      case 'FunctionExpression':
        guardFunction(node);
        break;
      case 'ExportAllDeclaration':
      case 'ExportNamedDeclaration':
      case 'ImportDeclaration': {
        const written = stringIn(node.source);
        if (!node.source || written === null || /^(data|blob):/.test(written)) break;
        const { start, end } = node.source;
        const kind = node.attributes.length > 0 ? 'file' : 'import';
        replacements.push({
          start,
          end,
          parts: ['"', { kind, written, line: lineAt(start) }, '"'],
        });
        break;
      }
      case 'ImportExpression':
        replacements.push({
          start: node.start,
          end: node.start + 'import'.length,
          parts: [`${RUNTIME}.importer(${address})`],
        });
        break;
      case 'MetaProperty':
        if (node.meta.name === 'import') wrap(node, `${RUNTIME}.meta(`, `,${address})`);
        break;
      case 'CallExpression': {
        const [code] = node.arguments;
        if (code && isName(node.callee, 'eval')) wrap(code, `${RUNTIME}.code(`, ')');
        break;
      }
      case 'AssignmentExpression':
        if (node.operator === '=' && isName(node.left, 'location')) {
          wrap(node.right, `${RUNTIME}.assign(location,(`, '))');
        }
        break;
      case 'Identifier':
        // A name that is being declared or assigned has the role "VariablePattern".
        if (node.name === 'location' && role === 'Identifier' && !isConstructed()) {
          routeLocationName(node, ancestors.at(-2));
        }
        break;
      case 'MemberExpression': {
        const { object, property, computed } = node;
        if (computed ? stringIn(property) === 'location' : isName(property, 'location')) {
          // The space separates the call from a keyword, as in `return(a).b.location`.
          if (canWrap(object) && !isConstructed()) wrap(object, ` ${RUNTIME}.owner((`, '))');
        } else if (computed && isLocationOwner(object)) {
          wrap(property, `${RUNTIME}.mapKey(${object.name},(`, '))');
        }
        break;
      }
      case 'VariableDeclarator':
        if (node.id.type !== 'ObjectPattern' || !isLocationOwner(node.init)) break;
        for (const property of node.id.properties) {
          if (property.type !== 'Property' || property.shorthand || property.computed) continue;
          if (!isName(property.key, 'location')) continue;
          wrap(property.key, `[${RUNTIME}.mapKey(${node.init.name},"`, '")]');
        }
    }
  });

  // The walk visits inner nodes first, so where two edits open together the later one goes first.
  return { parts: applyEdits(source, [...closers, ...openers.reverse(), ...replacements]), hints };
}

const MAY_NEED_COMPILING =
  /\b(for|while|function|location|import|eval)\b|=>|\b(document|window)\s*\[/;

/** Compiles a handler attribute or a string given to `eval`. Compiling twice changes nothing. */
export function compileSnippet(source: string): string {
  if (!MAY_NEED_COMPILING.test(source) || source.includes(RUNTIME)) return source;
  return compileScript(source).parts.join('');
}
