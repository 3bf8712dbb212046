import { countOf } from '../../services';
import type { SkippedEntry } from '../transfer';
import type { HoldReason } from './sync/held-files';
import { chosenUploads, type PushPlan, type Upload } from './sync/push-plan';

export type ChangeRow =
  | { kind: 'heading'; title: string; note: string }
  | { kind: 'note'; text: string }
  /** `order` is its place among the files that are uploaded. */
  | { kind: 'upload'; upload: Upload; order: number }
  | { kind: 'deletion'; path: string }
  | { kind: 'held'; path: string; reason: HoldReason; isTicked: boolean }
  | ({ kind: 'skipped' } & SkippedEntry);

function section(title: string, note: string, rows: ChangeRow[]): ChangeRow[] {
  return rows.length === 0 ? [] : [{ kind: 'heading', title, note }, ...rows];
}

/** Such as "2 added, 1 deleted". */
function tally(uploads: Upload[], deleted: number): string {
  const added = uploads.filter(({ status }) => status === 'added').length;
  return Object.entries({ added, changed: uploads.length - added, deleted })
    .filter(([, count]) => count > 0)
    .map(([word, count]) => countOf(count, word, word))
    .join(', ');
}

/** The review as one list. Files that are skipped come first, where a long list cannot hide them. */
export function changeRows(plan: PushPlan, ticked: ReadonlySet<string>): ChangeRow[] {
  const uploads = chosenUploads(plan, ticked);
  const changes: ChangeRow[] = [
    ...plan.deletions.map((path) => ({ kind: 'deletion', path }) as const),
    ...uploads.map((upload, order) => ({ kind: 'upload', upload, order }) as const),
  ];
  const held = plan.uploads.flatMap(({ path, hold }): ChangeRow[] =>
    hold ? [{ kind: 'held', path, reason: hold, isTicked: ticked.has(path) }] : [],
  );
  const nothing: ChangeRow = { kind: 'note', text: 'No changes to push.' };
  const ignored: ChangeRow = {
    kind: 'note',
    text: `.gitignore leaves out ${countOf(plan.ignoredCount, 'file')}.`,
  };
  return [
    ...section(
      'Skipped',
      'These cannot be pushed',
      plan.skipped.map((file) => ({ kind: 'skipped', ...file })),
    ),
    ...section(
      'Changes',
      tally(uploads, plan.deletions.length),
      changes.length > 0 ? changes : [nothing],
    ),
    ...section(
      'Left out',
      held.length > 0 ? 'Tick a file to push it' : '',
      plan.ignoredCount > 0 ? [...held, ignored] : held,
    ),
  ];
}
