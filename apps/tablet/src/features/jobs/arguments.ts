import { split } from 'shlex';

/** Characters; far more than anyone types, and small enough for a job's record. */
const LONGEST_ARGUMENTS = 32_000;

export type ParsedArguments = { args: string[] } | { problem: string };

/** Splits the Arguments field as a POSIX shell would. Nothing is expanded. */
export function parseArguments(text: string): ParsedArguments {
  if (text.length > LONGEST_ARGUMENTS) {
    const limit = LONGEST_ARGUMENTS.toLocaleString('en-US');
    return { problem: `Arguments can be ${limit} characters at most. Attach a file instead.` };
  }
  try {
    const args = split(text);
    if (!args.some((argument) => argument.includes('\0'))) return { args };
    return { problem: 'An argument cannot hold a null character.' };
  } catch (error) {
    return {
      problem: String(error).includes('quoted')
        ? `A quote is not closed. Close it, or write \\' or \\" for the character itself.`
        : 'Nothing follows the last backslash. Write \\\\ for the character itself.',
    };
  }
}

/** Undoes the smart punctuation of text pasted from a document or a web page. */
export function straightenPunctuation(text: string): string {
  return text
    .replace(/[“”„]/g, '"')
    .replace(/[‘’]/g, "'")
    .replace(/(^|\s)[–—](?=\w)/g, '$1--');
}
