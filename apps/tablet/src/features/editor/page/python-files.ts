import { createThrottle } from '../../../services';
import { isPythonPath } from '../../files';
import { useTabs } from '../documents/tabs-store';
import { listModulePaths, readCurrentText } from '../project-files';
import { sendState } from './connection';

/** Lets a burst of file changes, or the first paint of a project, pass before the walk. */
const LISTING_DELAY_MS = 300;

let outdated = true;
const listingThrottle = createThrottle(() => void sendListing());

async function sendListing(): Promise<void> {
  outdated = false;
  const { projectId } = useTabs.getState();
  // Without a listing, completion offers less. The tree reports what is wrong with the directory.
  const paths = projectId ? await listModulePaths(projectId).catch(() => []) : [];
  if (projectId !== useTabs.getState().projectId) return;
  sendState({ type: 'projectFiles', paths });
}

/** Tells the page the project's modules. The project is walked only once a Python file is open. */
export function offerPythonFiles(): void {
  if (outdated && useTabs.getState().tabs.some(({ path }) => isPythonPath(path))) {
    listingThrottle.schedule(LISTING_DELAY_MS);
  }
}

export function renewPythonFiles(): void {
  outdated = true;
  offerPythonFiles();
}

export async function answerReadFile(id: number, path: string): Promise<void> {
  const { projectId } = useTabs.getState();
  const file = projectId ? await readCurrentText(projectId, path).catch(() => null) : null;
  sendState({ type: 'fileText', id, text: file?.kind === 'text' ? file.text : null });
}
