/** What a wheel's `METADATA` file says of its package. */
export interface PackageMetadata {
  name: string;
  version: string;
  summary: string;
  /** A version specifier, which is empty if any Python will do. */
  requiresPython: string;
  /** Such as `idna (<4,>=2.5) ; extra == "socks"`. */
  requirements: string[];
}

const VALID_NAME = /^[a-z0-9](?:[\w.-]*[a-z0-9])?$/i;

/** The form in which names are compared, and the name of a package's folder. */
export function canonicalName(name: string): string {
  return name.toLowerCase().replace(/[-_.]+/g, '-');
}

/** The values of one field, in the email-like form of `METADATA` and `WHEEL`. */
export function fieldValues(text: string, field: string): string[] {
  const [head = ''] = text.trimStart().split(/\r?\n\r?\n/, 1);
  const prefix = `${field.toLowerCase()}:`;
  return head
    .replace(/\r?\n[ \t]/g, ' ')
    .split('\n')
    .filter((line) => line.toLowerCase().startsWith(prefix))
    .map((line) => line.slice(prefix.length).trim());
}

/** Null without a valid name and a version. */
export function parseMetadata(text: string): PackageMetadata | null {
  const first = (field: string): string => fieldValues(text, field)[0] ?? '';
  const [name, version] = [first('Name'), first('Version')];
  if (!VALID_NAME.test(name) || !version) return null;
  return {
    name,
    version,
    // Older versions of setuptools write UNKNOWN for a missing field.
    summary: first('Summary').replace(/^UNKNOWN$/, ''),
    requiresPython: first('Requires-Python'),
    requirements: fieldValues(text, 'Requires-Dist'),
  };
}
