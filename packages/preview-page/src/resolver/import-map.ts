import * as v from 'valibot';
import { locate } from './address';

const specifiers = v.optional(v.record(v.string(), v.string()), {});
const importMap = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ imports: specifiers, scopes: v.optional(v.record(v.string(), specifiers), {}) }),
);

/** Gives a module's address, or null for a bare name that the map does not know. */
export type ModuleResolver = (specifier: string, importer: string) => string | null;

const isAddress = (specifier: string): boolean => /^(\.{0,2}\/|[a-z][a-z\d+.-]*:)/i.test(specifier);
const covers = (key: string, text: string): boolean =>
  key === text || (key.endsWith('/') && text.startsWith(key));
const longestFirst = ([first]: [string, unknown], [second]: [string, unknown]): number =>
  second.length - first.length;

/** Follows a page's import map. One that cannot be read is ignored, as in a browser. */
export function moduleResolver(mapText: string | null, base: string): ModuleResolver {
  const parsed = v.safeParse(importMap, mapText);
  const { imports, scopes } = parsed.success ? parsed.output : v.parse(importMap, '{}');
  const absolute = (text: string): string => locate(text, base).address;
  const rulesOf = (table: Record<string, string>): [string, string][] =>
    Object.entries(table)
      .map(([key, value]): [string, string] => [
        isAddress(key) ? absolute(key) : key,
        absolute(value),
      ])
      .sort(longestFirst);
  const general = rulesOf(imports);
  const scoped = Object.entries(scopes)
    .map(([scope, table]): [string, [string, string][]] => [absolute(scope), rulesOf(table)])
    .sort(longestFirst);

  return (specifier, importer) => {
    const address = isAddress(specifier) ? locate(specifier, importer).address : null;
    const name = address ?? specifier;
    const rule = scoped
      .flatMap(([scope, rules]) => (covers(scope, importer) ? rules : []))
      .concat(general)
      .find(([key]) => covers(key, name));
    return rule ? rule[1] + name.slice(rule[0].length) : address;
  };
}
