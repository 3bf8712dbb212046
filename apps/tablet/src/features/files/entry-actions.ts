import type { FileStat } from '@coilpad/contracts';
import { askName, confirm, toast } from '../../components';
import { formatSize, hasErrorCode } from '../../services';
import { deleteOrphanedVersions, fitsInRecentlyDeleted } from './keeping/budget';
import { DAYS_KEPT } from './keeping/recently-deleted';
import { KEEPING_BUDGET_BYTES } from './keeping/versions';
import { namesIn } from './listing';
import { composed, nameProblem } from './names';
import {
  createFile,
  createFolder,
  deleteEntry,
  destroyEntry,
  duplicateEntry,
  moveEntry,
} from './operations';
import { baseName, joinPath, parentOf } from './paths';
import { pickDestination } from './sheets/pick-destination';

/** Asks for a name and creates it in `folder`. Resolves to its path, or null on Cancel. */
export async function askNewEntry(
  projectId: string,
  folder: string,
  kind: FileStat['kind'],
): Promise<string | null> {
  const siblings = await namesIn(projectId, folder);
  const pathFor = (name: string): string => joinPath(folder, composed(name));
  const answer = await askName({
    title: `New ${kind}`,
    confirmLabel: 'Create',
    placeholder: kind === 'file' ? 'main.py' : 'data',
    hint: folder === '' ? undefined : `In ${folder}`,
    validate: (name) => nameProblem(name, siblings),
    submit: (name) => (kind === 'file' ? createFile : createFolder)(projectId, pathFor(name)),
  });
  return answer === undefined ? null : pathFor(answer);
}

export async function askRename(projectId: string, path: string): Promise<void> {
  const folder = parentOf(path);
  const siblings = (await namesIn(projectId, folder)).filter((name) => name !== baseName(path));
  await askName({
    title: 'Rename',
    confirmLabel: 'Rename',
    initialValue: baseName(path),
    validate: (name) => nameProblem(name, siblings),
    submit: (name) => moveEntry(projectId, path, joinPath(folder, composed(name))),
  });
}

export async function askMove(projectId: string, path: string): Promise<void> {
  const folder = await pickDestination(projectId, path);
  if (folder === undefined) return;
  await moveEntry(projectId, path, joinPath(folder, baseName(path)));
  toast(`Moved “${baseName(path)}” to ${folder === '' ? 'the top of the project' : folder}`);
}

export async function duplicate(projectId: string, path: string): Promise<void> {
  toast(`Duplicated as “${baseName(await duplicateEntry(projectId, path))}”`);
}

async function askPermanentDelete(projectId: string, path: string, cause: string): Promise<void> {
  const confirmed = await confirm({
    title: `Delete “${baseName(path)}” permanently?`,
    message: `${cause} This delete is permanent.`,
    confirmLabel: 'Delete permanently',
    destructive: true,
  });
  if (!confirmed) return;
  await destroyEntry(projectId, path);
  await deleteOrphanedVersions(projectId, [path]);
}

export async function askDelete(projectId: string, path: string): Promise<void> {
  if (!(await fitsInRecentlyDeleted(projectId, path))) {
    const cause = `It does not fit in Recently deleted, which holds ${formatSize(KEEPING_BUDGET_BYTES)} for each project.`;
    return askPermanentDelete(projectId, path, cause);
  }
  const confirmed = await confirm({
    title: `Delete “${baseName(path)}”?`,
    message: `You can restore it from Recently deleted for ${DAYS_KEPT} days.`,
    confirmLabel: 'Delete',
    destructive: true,
  });
  if (!confirmed) return;
  try {
    await deleteEntry(projectId, path);
  } catch (error) {
    if (!hasErrorCode(error, 'no-space')) throw error;
    await askPermanentDelete(
      projectId,
      path,
      'This tablet is too full to keep it in Recently deleted.',
    );
  }
}
