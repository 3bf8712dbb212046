import { getBreakpoints } from '../editor';

export const DEBUG = {
  label: 'Debug',
  options: { mode: 'debug' },
  getHint: (): string | null =>
    getBreakpoints().length > 0 ? 'Choose Debug to pause at your breakpoints.' : null,
} as const;

export const EXPLORE = { label: 'Run, then explore', options: { mode: 'prompt' } } as const;
