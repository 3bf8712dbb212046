import type { CheckerApi } from '../checks/finding';
import { languageOf } from '../languages/language-name';
import { WorkerLink } from '../workers/worker-link';

/** In characters. Parsers need about a hundred times a file's size, which a web view may not get. */
export const CHECKED_LENGTH_LIMIT = 2_000_000;

const ruff = new WorkerLink<CheckerApi>('ruff');
const web = new WorkerLink<CheckerApi>('web');

/** The worker that checks and formats a file, if its language has one. */
export function checkerFor(path: string): WorkerLink<CheckerApi> | null {
  const language = languageOf(path);
  if (language === 'markdown' || language === 'text') return null;
  return language === 'python' ? ruff : web;
}
