/** Where added wheels are unpacked, at the project's root. */
export const PACKAGES_FOLDER = '.packages';

const LITTER_NAMES = new Set([
  '__macosx',
  '.ds_store',
  '.fseventsd',
  '.spotlight-v100',
  '.trashes',
  '$recycle.bin',
  'desktop.ini',
  'thumbs.db',
]);

/** The last name in a path. */
export function baseName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

/** The folder that holds a path. The project's root is `''`. */
export function parentOf(path: string): string {
  return path.slice(0, Math.max(path.lastIndexOf('/'), 0));
}

/** Returns `['a/b/c', 'a/b', 'a']` for `a/b/c`. */
export function listPathAndAncestors(path: string): string[] {
  return path === '' ? [] : [path, ...listPathAndAncestors(parentOf(path))];
}

export function joinPath(...parts: string[]): string {
  return parts.filter((part) => part !== '').join('/');
}

/** In lower case and without the dot. Empty for `Makefile` and `.gitignore`. */
export function extensionOf(path: string): string {
  const name = baseName(path);
  const dot = name.lastIndexOf('.');
  return dot > 0 ? name.slice(dot + 1).toLowerCase() : '';
}

export function isPythonPath(path: string): boolean {
  return extensionOf(path) === 'py';
}

/** Whether `path` is `folder` itself or lies anywhere below it. */
export function isWithin(path: string, folder: string): boolean {
  return folder === '' || path === folder || path.startsWith(`${folder}/`);
}

/** Where `path` is once `from` has moved to `to`. A path outside `from` stays as it is. */
export function pathAfterMove(path: string, from: string, to: string): string {
  return isWithin(path, from) ? to + path.slice(from.length) : path;
}

/** Whether macOS or Windows, and not a person, put this path or a folder above it there. */
export function isSystemLitter(path: string): boolean {
  return path
    .split('/')
    .some((name) => name.startsWith('._') || LITTER_NAMES.has(name.toLowerCase()));
}
