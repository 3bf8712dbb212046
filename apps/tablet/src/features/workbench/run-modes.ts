export const DEBUG = { label: 'Debug', options: { mode: 'debug' } } as const;
export const EXPLORE = { label: 'Run, then explore', options: { mode: 'prompt' } } as const;
