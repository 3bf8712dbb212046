import { format } from 'date-fns/format';
import { formatSize } from '../../../services';
import { sumSizes } from '../sizes';

/** What history calls the version that a write of each kind replaced. */
export const REASON_LABELS = {
  autosave: 'Before editing',
  save: 'Before saving',
  ai: 'Before an AI replace',
  replace: 'Before a project-wide replace',
  incoming: 'Before incoming changes',
  restore: 'Before a restore',
  overwrite: 'Before being overwritten',
};

export type WriteReason = keyof typeof REASON_LABELS;

/** The bytes that history and Recently deleted share in one project. */
export const KEEPING_BUDGET_BYTES = 500 * 1024 * 1024;

/** While the user types, one version is kept this often, in milliseconds. */
const AUTOSAVE_VERSION_INTERVAL = 2 * 60_000;

/** Keeps a file's history short enough to read through. */
const MAX_AUTOSAVE_VERSIONS_PER_FILE = 100;

export interface Version {
  /** The file that it is a version of. */
  path: string;
  replacedAt: number;
  reason: WriteReason;
  size: number;
}

export interface ComingWrite {
  reason: WriteReason;
  oldSize: number;
  newSize: number;
}

export function describeVersion(version: Version): { label: string; detail: string } {
  return {
    label: REASON_LABELS[version.reason],
    detail: `${format(version.replacedAt, 'd MMM yyyy, HH:mm:ss')} · ${formatSize(version.size)}`,
  };
}

/** Only an autosave may go without keeping what it replaces. */
export function deservesVersion(
  write: ComingWrite,
  newest: Version | undefined,
  now: number,
): boolean {
  if (write.reason !== 'autosave') return true;
  if (write.oldSize === 0) return false;
  if (newest?.reason !== 'autosave' || write.newSize < write.oldSize / 2) return true;
  return Math.abs(now - newest.replacedAt) >= AUTOSAVE_VERSION_INTERVAL;
}

/** Of one file's versions, newest first, the autosaves past the limit. */
export function surplusAutosaves(versions: Version[]): Version[] {
  const autosaves = versions.filter((version) => version.reason === 'autosave');
  return autosaves.slice(MAX_AUTOSAVE_VERSIONS_PER_FILE);
}

/**
 * The versions to drop so that the rest fit in `budgetBytes`: autosaves first, oldest first. Each
 * file's newest autosave and newest other version stay even then.
 */
export function versionsOverBudget(versions: Version[], budgetBytes: number): Version[] {
  const rank = (version: Version): number => (version.reason === 'autosave' ? 0 : 1);
  const ordered = [...versions].sort(
    (first, second) => rank(first) - rank(second) || first.replacedAt - second.replacedAt,
  );
  const newest = new Map(ordered.map((version) => [`${rank(version)}${version.path}`, version]));
  const retained = new Set(newest.values());
  let excess = sumSizes(versions) - budgetBytes;
  return ordered.filter((version) => {
    if (excess <= 0 || retained.has(version)) return false;
    excess -= version.size;
    return true;
  });
}
