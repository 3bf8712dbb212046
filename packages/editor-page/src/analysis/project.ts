import { namesUnder } from './entity';
import type { Scope } from './scopes';

function moduleNameOf(path: string): string {
  return path.replace(/\.py$/, '').replaceAll('/', '.');
}

/** The project's modules, named by their dotted paths from its root. */
export class Project {
  private readonly pathsByName: Map<string, string>;

  constructor(
    paths: string[],
    /** Null when the file's text is not at hand. */
    private readonly scopesOf: (path: string) => Scope | null,
  ) {
    const sources = paths.filter((path) => path.endsWith('.py'));
    this.pathsByName = new Map(sources.map((path) => [moduleNameOf(path), path]));
  }

  /** `prefix` is empty, or a package's name and a dot. */
  moduleNames(prefix: string): string[] {
    return namesUnder(prefix, this.pathsByName.keys());
  }

  /** What an import in `importer` may name: a module beside that file, or one at the root. */
  candidates(imported: string, importer: string): string[] {
    const name = imported.replace(/^\.+/, '');
    const levels = imported.length - name.length;
    const beside = [...importer.split('/').slice(0, -Math.max(levels, 1)), name].join('.');
    return levels > 0 ? [beside] : [beside, name];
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
