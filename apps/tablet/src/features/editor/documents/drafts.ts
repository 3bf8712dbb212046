import { utf8fromStringLoose, utf8toStringLoose } from '@exodus/bytes/utf8.js';
import { v4 as uuid } from 'uuid';
import * as v from 'valibot';
import type { EditorDocumentId } from '@coilpad/contracts';
import {
  createSerialQueue,
  getServices,
  projectDataFolder,
  writeAtomically,
  writeJsonFile,
} from '../../../services';
import { baseName, inScratchFolder, joinPath, parentOf, placeEntry } from '../../files';
import { buffers, textOf } from './buffers';
import { getTab, useTabs, type Tab } from './tabs-store';

const draftFile = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ version: v.literal(1), path: v.string(), text: v.string() }),
);

/** Each draft's file, and the tab as it was when that was written. */
const drafts = new Map<EditorDocumentId, { location: string; tab: Tab }>();
const inTurn = createSerialQueue();

const draftsFolder = (projectId: string): string => `${projectDataFolder(projectId)}/drafts`;

/** A draft fails where the save did, as on a full disk, and the tab already says so. */
function attempt(task: () => Promise<void>): void {
  inTurn(task).catch(() => undefined);
}

/** Copies text that its own file cannot take to a draft, so that it outlasts the app. */
export function keepDrafts(): void {
  for (const [id, { location }] of drafts) {
    if (getTab(id)?.trouble) continue;
    drafts.delete(id);
    attempt(() => getServices().files.remove(location));
  }
  for (const tab of useTabs.getState().tabs) {
    const buffer = buffers.get(tab.id);
    const draft = drafts.get(tab.id);
    if (!tab.trouble || !buffer || draft?.tab === tab) continue;
    const location = draft?.location ?? `${draftsFolder(buffer.projectId)}/${uuid()}.json`;
    drafts.set(tab.id, { location, tab });
    attempt(() => writeJsonFile(location, { version: 1, path: tab.path, text: textOf(buffer) }));
  }
}

async function recover(projectId: string, location: string): Promise<string | null> {
  const { files } = getServices();
  const draft = v.safeParse(draftFile, utf8toStringLoose(await files.read(location)));
  if (!draft.success) return null;
  const { path, text } = draft.output;
  const wanted = joinPath(parentOf(path), `recovered-${baseName(path)}`);
  const placed = await inScratchFolder(async (scratch) => {
    await writeAtomically(`${scratch}/text`, utf8fromStringLoose(text));
    return placeEntry(projectId, `${scratch}/text`, wanted, 'file');
  });
  await files.remove(location);
  return placed;
}

/** Turns drafts that the app's end left behind into files beside their originals. Gives the paths. */
export function recoverDrafts(projectId: string): Promise<string[]> {
  const { files } = getServices();
  const folder = draftsFolder(projectId);
  return inTurn(async () => {
    const entries = (await files.stat(folder)) ? await files.list(folder) : [];
    const paths = await Promise.all(
      entries.map(({ path }) => recover(projectId, `${folder}/${path}`)),
    );
    return paths.filter((path) => path !== null);
  });
}
