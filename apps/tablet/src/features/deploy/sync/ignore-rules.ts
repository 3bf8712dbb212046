import ignore, { type Ignore } from 'ignore';
import { parentOf } from '../../files';

/** The rules of one `.gitignore`, which apply to paths less their first `prefixLength` characters. */
interface Level {
  prefixLength: number;
  rules: Ignore;
}

function createRules(): Ignore {
  return ignore({ ignorecase: false, allowRelativePaths: true });
}

/** The deepest file that says anything about a path decides. A folder's path ends in a slash. */
function isExcluded(levels: Level[], path: string): boolean {
  for (const { prefixLength, rules } of levels) {
    const { ignored, unignored } = rules.test(path.slice(prefixLength));
    if (ignored || unignored) return ignored;
  }
  return false;
}

/** Stops an outer file's verdict on a folder, overruled by a deeper one, from covering its contents. */
function admit(level: Level, folder: string): Level {
  const relative = `${folder.slice(level.prefixLength)}/`;
  if (!level.rules.ignores(relative)) return level;
  const anyFolderThatDeep = `!/${relative.replace(/[^/]+/g, '*')}`;
  return { ...level, rules: createRules().add(level.rules).add(anyFolderThatDeep) };
}

/** Tells whether git would ignore a file. `sources` has each `.gitignore`'s text by its folder. */
export function createIgnoreTest(sources: Map<string, string>): (path: string) => boolean {
  const levelsByFolder = new Map<string, Level[] | null>();

  /** Deepest first. Null inside an ignored folder, from which nothing can be brought back. */
  function findLevels(folder: string): Level[] | null {
    const outer = folder === '' ? [] : levelsIn(parentOf(folder));
    if (!outer || isExcluded(outer, `${folder}/`)) return null;
    const levels = outer.map((level) => admit(level, folder));
    const source = sources.get(folder);
    if (source === undefined) return levels;
    const prefixLength = folder === '' ? 0 : folder.length + 1;
    return [{ prefixLength, rules: createRules().add(source) }, ...levels];
  }

  function levelsIn(folder: string): Level[] | null {
    if (!levelsByFolder.has(folder)) levelsByFolder.set(folder, findLevels(folder));
    return levelsByFolder.get(folder) ?? null;
  }

  return (path) => {
    const levels = levelsIn(parentOf(path));
    return !levels || isExcluded(levels, path);
  };
}
