import type { EditorChange } from '@coilpad/contracts';
import type { Finding } from './finding';

/** A curly quote and, if its line has one, the text up to the quote that closes it. */
const CURLY_QUOTED = /[“”„](?:[^“”"\n]*[“”"])?|[‘’‚](?:(?:[^‘’'\n]|’(?=\p{L}))*[‘’'])?/uy;
const UNUSUAL_SPACE = /[\u00a0\u2000-\u200a\u202f\u3000]+/y;

function matchAt(pattern: RegExp, text: string, offset: number): string | undefined {
  pattern.lastIndex = offset;
  return pattern.exec(text)?.[0];
}

/** A finding with its fix, if a word processor's stand-in for plain punctuation is at `from`. */
export function typographyAt(text: string, from: number): Finding | null {
  const found = (length: number, message: string, title: string, insert: string): Finding => {
    const changes: EditorChange[] = [[from, from + length, insert]];
    return { from, to: from + length, severity: 'error', message, fix: { title, changes } };
  };

  const quoted = matchAt(CURLY_QUOTED, text, from);
  if (quoted) {
    const quote = /^[“”„]/.test(quoted) ? '"' : "'";
    const straight = quoted.length === 1 ? quote : quote + quoted.slice(1, -1) + quote;
    return found(
      quoted.length,
      'Curly quotes do not work in code',
      'Use straight quotes',
      straight,
    );
  }
  const spaces = matchAt(UNUSUAL_SPACE, text, from)?.length;
  if (spaces)
    return found(
      spaces,
      'This is not an ordinary space',
      'Use ordinary spaces',
      ' '.repeat(spaces),
    );
  if (/[–—−]/.test(text.charAt(from)))
    return found(1, 'This dash is not a minus sign', 'Use a minus sign', '-');
  return null;
}

/**
 * Replaces the syntax errors on a line by their cause, where that is pasted typography. A paste
 * brings many, so each fix mends all of its kind.
 */
export function explainTypography(text: string, errors: Finding[]): Finding[] {
  const causes: Finding[] = [];
  const fixes = new Map<string, EditorChange[]>();
  for (const from of errors.map((error) => error.from).sort((first, second) => first - second)) {
    const cause = from < (causes.at(-1)?.to ?? 0) ? null : typographyAt(text, from);
    if (!cause?.fix) continue;
    const { title } = cause.fix;
    const changes = fixes.get(title) ?? [];
    changes.push(...cause.fix.changes);
    fixes.set(title, changes);
    causes.push({ ...cause, fix: { title, changes } });
  }
  const lineStartOf = ({ from }: Finding): number => from && text.lastIndexOf('\n', from - 1) + 1;
  const explained = new Set(causes.map(lineStartOf));
  return [...causes, ...errors.filter((error) => !explained.has(lineStartOf(error)))];
}
