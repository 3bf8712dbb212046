import { fieldValues, type PackageMetadata } from './metadata';
import { allows } from './requirements';

const EXTENSION_MODULE = /\.(?:so|pyd|dylib)$/i;

interface Wheel {
  metadata: PackageMetadata;
  /** The text of its `WHEEL` file. Its own name is not used, since downloads get renamed. */
  manifest: string;
  paths: string[];
}

function suitsPython(tag: string, pythonVersion: string): boolean {
  const [major, minor] = pythonVersion.split('.');
  const [, implementation, tagMajor, tagMinor = ''] = /^([a-z]+)(\d)(\d*)$/.exec(tag) ?? [];
  if (tagMajor !== major) return false;
  if (implementation === 'py') return Number(tagMinor) <= Number(minor);
  return implementation === 'cp' && [minor, ''].includes(tagMinor);
}

/** Why the wheel cannot be used here, or null if it can. */
export function wheelProblem(
  { metadata, manifest, paths }: Wheel,
  pythonVersion: string,
): string | null {
  const tags = fieldValues(manifest, 'Tag');
  const pureTags = tags.filter((tag) => tag.endsWith('-none-any'));
  const compiled = pureTags.length === 0 ? tags[0] : paths.find((at) => EXTENSION_MODULE.test(at));
  if (compiled) {
    return (
      `It holds compiled code (${compiled}), which Coilpad cannot load. ` +
      'Only pure-Python wheels work: their names end in none-any.whl.'
    );
  }
  if (tags.length === 0 || !fieldValues(manifest, 'Wheel-Version')[0]?.startsWith('1.')) {
    return 'It is in a wheel format that Coilpad does not know.';
  }
  const ours = `Coilpad has Python ${pythonVersion}.`;
  // Some tools write several Pythons into one tag, as in a file's name.
  const pythons = pureTags.flatMap((tag) => tag.replace(/-.*/, '').split('.'));
  if (!pythons.some((python) => suitsPython(python, pythonVersion))) {
    return `It is for another Python (${pythons.join(', ')}). ${ours}`;
  }
  const { requiresPython } = metadata;
  return allows(requiresPython, pythonVersion)
    ? null
    : `It needs Python ${requiresPython}. ${ours}`;
}

/** Where an entry goes in the package's folder. Null for scripts, headers and other data. */
export function installedPath(path: string): string | null {
  const [, scheme, rest] = /^[^/]+\.data\/([^/]*)\/?(.*)/.exec(path) ?? [];
  if (scheme === undefined) return path;
  return (['purelib', 'platlib'].includes(scheme) && rest) || null;
}
