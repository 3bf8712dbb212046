const SHOWN_CHARACTERS = 4;
/** Several times the longest key that a provider issues. */
const KEY_LIMIT_CHARACTERS = 1000;

/** Removes what copying from a web page adds: outer spaces, line ends and zero-width marks. */
export function cleanKey(typed: string): string {
  return typed.replace(/[\u200b-\u200f\u2060]/g, '').trim();
}

export function keyProblem(key: string): string | null {
  if (!key) return 'Paste a key first.';
  if (key.length > KEY_LIMIT_CHARACTERS) return 'This is too long to be a key. Copy it again.';
  if (/[^!-~]/.test(key)) return 'A key has no spaces or accented characters. Copy it again.';
  return null;
}

/** All that is ever shown of a key. Nothing, if that would be the whole of it. */
export function keyEnding(key: string): string {
  return key.length > SHOWN_CHARACTERS ? key.slice(-SHOWN_CHARACTERS) : '';
}
