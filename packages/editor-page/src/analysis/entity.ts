export type EntityKind = 'module' | 'class' | 'function' | 'variable';

/** Anything that a name or an expression can stand for. Its members are worked out when asked. */
export interface Entity {
  kind: EntityKind;
  /** The parameters in brackets, for what can be called. */
  signature?: string;
  summary?: string;
  /** Its dotted name, if it is part of the standard library. */
  libraryName?: string;
  /** Where the project defines it. */
  origin?: { path: string; offset: number };
  names(): string[];
  member(name: string): Entity | null;
  /** What calling it gives. */
  call(): Entity | null;
  /** What a loop over it gives. */
  item(): Entity | null;
}

/** Stands for a value of which nothing is known, and supplies the defaults for the others. */
export const UNKNOWN: Entity = {
  kind: 'variable',
  names: () => [],
  member: () => null,
  call: () => null,
  item: () => null,
};

/** Members that are looked for in each of several places in turn, as in a class and its bases. */
export function membersOf(sources: () => (Entity | null)[]): Pick<Entity, 'names' | 'member'> {
  return {
    names: () => sources().flatMap((source) => source?.names() ?? []),
    member(name): Entity | null {
      for (const source of sources()) {
        const found = source?.member(name);
        if (found) return found;
      }
      return null;
    },
  };
}

/** The names one level below `prefix` among dotted names; `prefix` is empty or ends in a dot. */
export function namesUnder(prefix: string, dottedNames: Iterable<string>): string[] {
  const below = [...dottedNames].filter((name) => name.startsWith(prefix));
  return [...new Set(below.map((name) => name.slice(prefix.length).replace(/\..*/, '')))];
}
