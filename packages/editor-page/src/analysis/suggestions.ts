import { expressionStart, NAME, openCall, openerBefore, splitOutside } from '../python/structure';
import { CONSTANTS, EXPRESSION_KEYWORDS, KEYWORDS } from '../python/words';
import { type Entity, type EntityKind, membersOf } from './entity';
import { parameterName, splitSignature } from './parameters';
import type { Resolver } from './resolver';
import type { Scope } from './scopes';

/** A place in a file, with the masked code of its statement up to there. */
export interface Place {
  scope: Scope;
  offset: number;
  code: string;
}

export interface Suggestion {
  label: string;
  type: EntityKind | 'keyword';
  detail?: string;
  /** Orders suggestions that match equally well, from -99 to 99. */
  boost?: number;
}

export interface Suggestions {
  list: Suggestion[];
  /** False when there were too many to send, so that each further key must ask again. */
  isWhole: boolean;
  startsStatement: boolean;
}

/** Enough that a few more letters narrow the list down without another question. */
const SUGGESTION_LIMIT = 150;
const BOOST = { keywordArgument: 4, ownName: 3, common: 2, keyword: 1, constant: -1 };

const IS_NAME = new RegExp(`^${NAME}=?$`, 'u');
const NEW_NAME_AHEAD = /\b(def|class|as)\s+$|\b(for|lambda)\s((?!\bin\b)[^:])*$/;
/** Listed before the rarer names that begin alike, such as `pow` and `repr`. */
const COMMON = new Set(
  'print input int len range str return import def for if else while open append split'.split(' '),
);

/** Names, and how to describe the ones that match. */
interface Pool {
  names: string[];
  describe(name: string): Omit<Suggestion, 'label'>;
}

function poolOf(entity: Pick<Entity, 'names' | 'member'> | null, boost = 0): Pool {
  return {
    names: entity?.names() ?? [],
    describe(name): Omit<Suggestion, 'label'> {
      const member = entity?.member(name);
      const isConstant = member?.libraryName && name === name.toUpperCase();
      return {
        type: member?.kind ?? 'variable',
        detail: member?.signature,
        boost: isConstant ? BOOST.constant : boost,
      };
    },
  };
}

function fixedPool(names: string[], type: Suggestion['type'], boost = 0): Pool {
  return { names, describe: () => ({ type, boost }) };
}

function importPools(resolver: Resolver, before: string, path: string): Pool[] {
  const prefix = /^(?:from\s+|import\s+(?:[^]*,\s*)?)(\S*)$/.exec(before)?.[1];
  if (prefix !== undefined) return [fixedPool(resolver.moduleNames(prefix, path), 'module')];
  const [, module, keyword] = /^from\s+(\S+)\s+(import\b)?/.exec(before) ?? [];
  if (!module) return [];
  return [keyword ? poolOf(resolver.module(module, path)) : fixedPool(['import'], 'keyword')];
}

function keywordArguments(resolver: Resolver, { scope, offset }: Place, before: string): string[] {
  const call = /[(,]\s*$/.test(before) ? openCall(before) : null;
  const signature = call && resolver.valueOf(call.callee, scope, offset)?.signature;
  return splitSignature(signature ?? '()')
    .filter((parameter) => parameter.includes('='))
    .map((parameter) => `${parameterName(parameter)}=`);
}

/** `before` is the statement's code up to the name being typed. */
function poolsAt(resolver: Resolver, place: Place, before: string): Pool[] {
  const { scope, offset } = place;
  if (NEW_NAME_AHEAD.test(before)) return [];
  if (/^(from|import)\s/.test(before)) return importPools(resolver, before, scope.path);
  if (before.endsWith('.')) {
    const end = before.slice(0, -1).trimEnd().length;
    return [
      poolOf(resolver.valueOf(before.slice(expressionStart(before, end), end), scope, offset)),
    ];
  }
  if (/^(async\s+)?def\s/.test(before) && !before.includes('->')) {
    const parameters = splitOutside(before.slice(before.indexOf('(') + 1), ',');
    const isSelf = parameters.length === 1 && scope.parent?.kind === 'class';
    if (!/[:=]/.test(parameters.at(-1)?.text ?? ''))
      return [fixedPool(isSelf ? ['self'] : [], 'variable')];
  }

  const namespaces = resolver.namespaces(scope, offset);
  const builtins = namespaces.pop() ?? null;
  const keywords = openerBefore(before, before.length) < 0 ? KEYWORDS : EXPRESSION_KEYWORDS;
  return [
    fixedPool(keywordArguments(resolver, place, before), 'variable', BOOST.keywordArgument),
    poolOf(
      membersOf(() => namespaces),
      BOOST.ownName,
    ),
    fixedPool([...keywords, ...CONSTANTS], 'keyword', BOOST.keyword),
    fixedPool(['match', 'case'], 'keyword', BOOST.constant),
    poolOf(builtins),
  ];
}

/** Names that begin as `typed` does and hold its letters in order. Private ones wait for a `_`. */
function matcher(typed: string): RegExp {
  return typed
    ? new RegExp(
        `^${[...typed].map((letter, index) => (index ? `[^${letter}]*${letter}` : letter)).join('')}`,
        'iu',
      )
    : /^[^_]/;
}

/** What can complete `typed`, the part of a name that `place` ends with. */
export function suggestionsAt(resolver: Resolver, place: Place, typed: string): Suggestions {
  const before = place.code.slice(0, place.code.length - typed.length);
  const pattern = matcher(typed);
  const found = new Map<string, Pool>();
  for (const pool of poolsAt(resolver, place, before)) {
    for (const name of pool.names) {
      if (pattern.test(name) && IS_NAME.test(name) && !found.has(name)) found.set(name, pool);
    }
  }
  const distance = (name: string): number =>
    name.startsWith(typed) ? name.length : Number.MAX_SAFE_INTEGER;
  const list = [...found]
    .sort(([first], [second]) => distance(first) - distance(second))
    .slice(0, SUGGESTION_LIMIT)
    .map(([label, pool]) => {
      const { boost = 0, ...description } = pool.describe(label);
      return {
        label,
        ...description,
        boost: COMMON.has(label) ? Math.max(boost, BOOST.common) : boost,
      };
    });
  return { list, isWhole: found.size <= SUGGESTION_LIMIT, startsStatement: before === '' };
}
