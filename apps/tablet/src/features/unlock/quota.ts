/** Free uses of each counted action, for the life of the installation. */
export const FREE_USES = 3;

export const COUNTERS = [
  'imports',
  'codingSessions',
  'aiSessions',
  'previews',
  'jobs',
  'deployments',
] as const;

export type Counter = (typeof COUNTERS)[number];

export const COUNTER_NAMES: Record<Counter, { title: string; plural: string }> = {
  imports: { title: 'Imports', plural: 'imports' },
  codingSessions: { title: 'Coding sessions', plural: 'coding sessions' },
  aiSessions: { title: 'AI sessions', plural: 'AI sessions' },
  previews: { title: 'Previews', plural: 'previews' },
  jobs: { title: 'Jobs', plural: 'jobs' },
  deployments: { title: 'Deployments', plural: 'deployments' },
};

export interface Usage extends Record<Counter, number> {
  unlocked: boolean;
  unlockVerifiedAt: number | null;
}

export const FRESH_USAGE: Usage = {
  imports: 0,
  codingSessions: 0,
  aiSessions: 0,
  previews: 0,
  jobs: 0,
  deployments: 0,
  unlocked: false,
  unlockVerifiedAt: null,
};

/** Null when there is no limit. */
export function remaining(usage: Usage, counter: Counter): number | null {
  return usage.unlocked ? null : FREE_USES - usage[counter];
}

export function afterUse(usage: Usage, counter: Counter): Usage {
  return remaining(usage, counter) ? { ...usage, [counter]: usage[counter] + 1 } : usage;
}

/** The note beside a counted action, or undefined if `remainingCount` is null (no limit). */
export function formatRemaining(remainingCount: number | null): string | undefined {
  return remainingCount === null ? undefined : `${remainingCount} left`;
}
