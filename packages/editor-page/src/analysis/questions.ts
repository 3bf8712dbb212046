import type { EditorSymbol } from '@coilpad/contracts';
import { expressionStart, nameAtEnd, openCall } from '../python/structure';
import type { Entity } from './entity';
import type { Library } from './library';
import { Project } from './project';
import { Resolver } from './resolver';
import { ScopeCache } from './scope-cache';
import type { Scope } from './scopes';
import { type Place, type Suggestions, suggestionsAt } from './suggestions';

type OutlineEntry = Omit<EditorSymbol, 'line' | 'column'> & { at: number };

export interface Answers {
  suggestions: Suggestions;
  /** Of the call that is open at the offset. */
  signature: Pick<Entity, 'signature' | 'summary' | 'libraryName'>;
  /** Of the name that ends at the offset. */
  definition: { path: string; line: number; column: number } | null;
  libraryName: string | null;
  outline: OutlineEntry[];
}

export interface Inquiry {
  question: keyof Answers;
  path: string;
  offset: number;
  projectPaths: string[];
  /** The texts of the project files that earlier replies were missing. */
  files: Map<string, string>;
}

/** The answer is final when no file is missing. */
export interface Reply {
  answer: Answers[keyof Answers];
  missing: string[];
}

const cache = new ScopeCache();

function outlineOf(scope: Scope, depth: number): OutlineEntry[] {
  return scope.children.flatMap((child) => [
    { name: child.name, kind: child.kind === 'class' ? 'class' : 'function', depth, at: child.at },
    ...outlineOf(child, depth + 1),
  ]);
}

function constantsOf(module: Scope): OutlineEntry[] {
  return [...module.bindings].flatMap(([name, [first]]): OutlineEntry | [] => {
    const isAssigned = first?.source.by === 'value' || first?.source.by === 'annotation';
    return isAssigned && /^[A-Z][A-Z\d_]+$/.test(name)
      ? { name, kind: 'variable', depth: 0, at: first.at }
      : [];
  });
}

function entityAt(resolver: Resolver, { scope, offset, code }: Place): Entity | null {
  const expression = code.slice(expressionStart(code, code.length));
  const before = code.slice(0, code.length - expression.length);
  if (!/^(from|import)\s/.test(code) || /\sas\s+$/.test(before))
    return resolver.valueOf(expression, scope, offset);
  const module = /^from\s+(\S+)\s+import\b/.exec(before)?.[1];
  return module
    ? (resolver.module(module, scope.path)?.member(expression) ?? null)
    : resolver.module(expression, scope.path);
}

/** Answers a question about a place in `text`, the Python file at `path`. */
export function inquire(
  library: Library,
  { question, path, offset, projectPaths, files }: Inquiry,
  text: string,
): Reply {
  const missing = new Set<string>();
  const textOf = (file: string): string | undefined => (file === path ? text : files.get(file));
  const project = new Project(projectPaths, (file) => {
    const source = textOf(file);
    if (source === undefined) missing.add(file);
    return source === undefined ? null : cache.scopesOf(file, source);
  });
  const resolver = new Resolver(library, project);
  const place = cache.placeAt(path, text, offset, question === 'definition');

  const answers: { [Question in keyof Answers]: () => Answers[Question] } = {
    suggestions: () => suggestionsAt(resolver, place, nameAtEnd(place.code)),
    signature() {
      const callee = openCall(place.code)?.callee ?? '';
      const { signature, summary, libraryName } =
        resolver.valueOf(callee, place.scope, offset) ?? {};
      return { signature, summary, libraryName };
    },
    definition() {
      const origin = entityAt(resolver, place)?.origin;
      if (!origin) return null;
      const lines = (textOf(origin.path) ?? '').slice(0, origin.offset).split('\n');
      return { path: origin.path, line: lines.length, column: (lines.at(-1)?.length ?? 0) + 1 };
    },
    libraryName: () => entityAt(resolver, place)?.libraryName ?? null,
    outline() {
      const module = cache.scopesOf(path, text);
      return [...constantsOf(module), ...outlineOf(module, 0)].sort(
        (first, second) => first.at - second.at,
      );
    },
  };
  return { answer: answers[question](), missing: [...missing] };
}
