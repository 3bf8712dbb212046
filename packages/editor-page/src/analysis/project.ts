import { namesUnder } from './entity';
import type { Scope } from './scopes';

/** Each installed distribution's directory is on `sys.path`, as the project's root is. */
function getImportPath(path: string): string {
  return path.replace(/^\.packages\/[^/]+\//, '');
}

function getModuleName(path: string): string {
  return getImportPath(path).replace(/\.py$/, '').replaceAll('/', '.');
}

/** The project's own and installed modules, by dotted name. */
export class Project {
  private readonly pathsByName: Map<string, string>;

  constructor(
    paths: string[],
    /** Null when the file's text is not at hand. */
    private readonly scopesOf: (path: string) => Scope | null,
  ) {
    const sources = paths.filter((path) => path.endsWith('.py'));
    this.pathsByName = new Map(sources.map((path) => [getModuleName(path), path]));
  }

  /** `prefix` is empty, or a package's name and a dot. */
  moduleNames(prefix: string): string[] {
    return namesUnder(prefix, this.pathsByName.keys());
  }

  /** What an import in `importer` may name: a module beside that file, or one at the root. */
  candidates(imported: string, importer: string): string[] {
    const name = imported.replace(/^\.+/, '');
    const levels = imported.length - name.length;
    const parentPackage = getImportPath(importer).split('/').slice(0, -Math.max(levels, 1));
    const sibling = [...parentPackage, name].join('.');
    return levels > 0 ? [sibling] : [sibling, name];
  }

  /** The file that holds a module's or a package's own code. */
  pathOf(name: string): string | undefined {
    return (
      this.pathsByName.get(name ? `${name}.__init__` : '__init__') ?? this.pathsByName.get(name)
    );
  }

  scopeOf(name: string): Scope | null {
    const path = this.pathOf(name);
    return path === undefined ? null : this.scopesOf(path);
  }
}
