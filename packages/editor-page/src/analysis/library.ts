import { type Entity, type EntityKind, membersOf, namesUnder, UNKNOWN } from './entity';

/**
 * `type` is a module's name, a class's key, or the class of a variable or of a function's result:
 * `builtins.str`, `builtins.list[builtins.str]`, `Self` or nothing.
 */
type Entry = [kind: EntityKind, signature: string, summary: string, type: string];

/** Made at build time by `scripts/library_index.py`. */
interface LibraryIndex {
  modules: Record<string, { summary: string; members: Record<string, Entry> }>;
  classes: Record<string, { bases: string[]; members: Record<string, Entry> }>;
}

/** The types of the variables that the runner gives a script. */
const PREDEFINED: Record<string, string> = {
  input_file_text: 'builtins.str',
  input_files: 'builtins.list[builtins.str]',
  __name__: 'builtins.str',
  __file__: 'builtins.str',
};

function own<Value>(record: Record<string, Value>, key: string): Value | undefined {
  return Object.hasOwn(record, key) ? record[key] : undefined;
}

function splitType(type: string): { key: string; item: string } {
  const [key = '', item = ''] = type.split(/[[\]]/);
  return { key, item };
}

/** As the documentation names it: `str.split` and `io.StringIO`. */
function publicName(name: string): string {
  return name.replace(/^(builtins\.|_(?!_))/, '');
}

/** Python's standard library. */
export class Library {
  constructor(private readonly index: LibraryIndex) {}

  /** `prefix` is empty, or a package's name and a dot. */
  moduleNames(prefix: string): string[] {
    return namesUnder(prefix, Object.keys(this.index.modules));
  }

  module(name: string): Entity | null {
    const module = own(this.index.modules, name);
    if (!module) return null;
    return {
      ...UNKNOWN,
      kind: 'module',
      summary: module.summary,
      libraryName: name,
      names: () => [...Object.keys(module.members), ...this.moduleNames(`${name}.`)],
      member: (member) => {
        const entry = own(module.members, member);
        return entry
          ? this.entity(entry, `${name}.${member}`, '')
          : this.module(`${name}.${member}`);
      },
    };
  }

  /** The names that every script has without importing them. */
  globals(): Entity {
    const predefined: Entity = {
      ...UNKNOWN,
      names: () => Object.keys(PREDEFINED),
      member: (name) => {
        const value = this.instance(own(PREDEFINED, name) ?? '');
        return value && { ...value, libraryName: name };
      },
    };
    return { ...UNKNOWN, ...membersOf(() => [this.module('builtins'), predefined]) };
  }

  /** A value of a type, written as in an entry. */
  instance(type: string): Entity | null {
    const { key, item } = splitType(type);
    if (!own(this.index.classes, key)) return null;
    const member = (name: string): Entity | null => {
      const entry = own(this.allMembers(key), name);
      return entry ? this.entity(entry, `${key}.${name}`, key) : null;
    };
    return {
      ...UNKNOWN,
      libraryName: publicName(key),
      names: () => Object.keys(this.allMembers(key)),
      member,
      item: () => this.instance(item) ?? member('__next__')?.call() ?? this.iterated(key),
    };
  }

  private iterated(key: string): Entity | null {
    return this.instance(splitType(own(this.allMembers(key), '__iter__')?.[3] ?? '').item);
  }

  private allMembers(key: string): Record<string, Entry> {
    const { bases = [], members = {} } = own(this.index.classes, key) ?? {};
    const inherited = bases.map((base) => this.allMembers(splitType(base).key)).reverse();
    return Object.assign({}, ...inherited, members);
  }

  private entity([kind, signature, summary, type]: Entry, name: string, owner: string): Entity {
    if (kind === 'module') return this.module(type) ?? { ...UNKNOWN, kind };
    const value = this.instance(type.replace(/\bSelf\b/, owner));
    const libraryName = publicName(name);
    if (kind === 'variable') return { ...(value ?? UNKNOWN), libraryName };
    const members = kind === 'class' && value ? value : UNKNOWN;
    return { ...members, kind, signature, summary, libraryName, call: () => value };
  }
}
