import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import type { FileStat } from '@coilpad/contracts';

/** The longest name, in UTF-8 bytes, that both tablets' file systems accept. */
const MAX_NAME_BYTES = 255;

const SEPARATOR = /[/\\:]/;
// eslint-disable-next-line no-control-regex -- finding these characters is the point
const CONTROL_CHARACTER = /[\u0000-\u001f\u007f-\u009f]/;

/** Needs no normalising, for which Hermes calls the platform: slow over thousands of names. */
const PLAIN_ASCII = /^[ -~]*$/;

/** With accents as a keyboard types them, so that a script finds a file that macOS named. */
export function composed(name: string): string {
  return PLAIN_ASCII.test(name) ? name : name.normalize('NFC');
}

/** Equal for names or paths that differ only by letter case or Unicode form. */
export function nameKey(name: string): string {
  if (PLAIN_ASCII.test(name)) return name.toLowerCase();
  return name.normalize('NFD').toUpperCase().toLowerCase().normalize('NFC');
}

export function sameName(first: string, second: string): boolean {
  return nameKey(first) === nameKey(second);
}

function isTooLong(name: string): boolean {
  return name.length * 3 > MAX_NAME_BYTES && utf8fromStringLoose(name).length > MAX_NAME_BYTES;
}

/** Why a name cannot be used beside `siblings`. For a rename, leave the old name out of them. */
export function nameProblem(name: string, siblings: readonly string[]): string | null {
  if (name.trim() === '') return 'Enter a name.';
  if (name === '.' || name === '..') return `A name cannot be “${name}”.`;
  if (SEPARATOR.test(name)) return 'A name cannot contain / \\ or :';
  if (CONTROL_CHARACTER.test(name)) return 'A name cannot contain control characters.';
  if (isTooLong(name)) return 'This name is too long.';
  const key = nameKey(name);
  const taken = siblings.find((sibling) => nameKey(sibling) === key);
  return taken === undefined ? null : `“${taken}” already exists.`;
}

/** `name` if no sibling has it, or else the first free one of `notes 2.txt`, `notes 3.txt`… */
export function freeName(
  name: string,
  siblings: readonly string[],
  kind: FileStat['kind'] = 'file',
): string {
  const taken = new Set(siblings.map(nameKey));
  const ending = (kind === 'file' && /.(\.[^.]{1,16})$/.exec(name)?.[1]) || '';
  const stem = [...name.slice(0, name.length - ending.length)];
  let candidate = name;
  for (let number = 2; taken.has(nameKey(candidate)); number++) {
    while (isTooLong(`${stem.join('')} ${number}${ending}`)) stem.pop();
    candidate = `${stem.join('')} ${number}${ending}`;
  }
  return candidate;
}

/** A name from outside the app, with a hyphen for each rejected character, or else `fallback`. */
export function acceptableName(name: string, fallback: string): string {
  const cleaned = [...composed(name)]
    .map((each) => (SEPARATOR.test(each) || CONTROL_CHARACTER.test(each) ? '-' : each))
    .join('')
    .trim();
  return nameProblem(cleaned, []) ? fallback : cleaned;
}
