import { AppState } from 'react-native';
import { reportingErrors } from '../../components';
import { beforeFileChange, fileChanges, type FileChange } from '../files';
import {
  beforeProjectClose,
  beforeProjectDelete,
  getOpenProjectId,
  onOpenProjectChange,
} from '../projects';
import { useDebugMarks } from './documents/breakpoints';
import { followFileChange, prepareForFileChange } from './documents/disk-changes';
import { keepDrafts } from './documents/drafts';
import { usePositions } from './documents/positions';
import { saveAll, saveHeldText } from './documents/saving';
import { mayClose } from './documents/tabs';
import { selectActiveTab, useTabs } from './documents/tabs-store';
import { pageMessages, sendCommand } from './page/connection';
import { handlePageMessage } from './page/handle-message';
import { offerPythonFiles, renewPythonFiles } from './page/python-files';
import { followInTree, revealInTree } from './tree/tree-store';
import { forgetWorkspace, storeWorkspace, storeWorkspaceSoon, switchWorkspace } from './workspace';

const isOpen = (projectId: string): boolean => projectId === useTabs.getState().projectId;

function followOpenProject(): void {
  reportingErrors(() => switchWorkspace(getOpenProjectId()));
  renewPythonFiles();
}

function followFiles(change: FileChange): void {
  if (!isOpen(change.projectId)) return;
  followInTree(change);
  reportingErrors(() => followFileChange(change));
  if (change.kind !== 'written') renewPythonFiles();
}

/** The system may suspend the app at any moment, so what is held is written before the page is asked. */
async function saveBeforeSuspension(): Promise<void> {
  await Promise.all([saveHeldText(), storeWorkspace(), saveAll()]);
  await storeWorkspace();
}

async function prepareToClose(): Promise<boolean> {
  sendCommand('blur');
  const allowed = await mayClose('');
  await storeWorkspace();
  return allowed;
}

export async function startEditor(): Promise<void> {
  pageMessages.subscribe((message) => reportingErrors(() => handlePageMessage(message)));
  fileChanges.subscribe(followFiles);
  beforeFileChange(async (notice) => isOpen(notice.projectId) && prepareForFileChange(notice));
  beforeProjectClose(prepareToClose);
  beforeProjectDelete(forgetWorkspace);
  onOpenProjectChange(followOpenProject);
  AppState.addEventListener('change', (state) => {
    if (state !== 'active') void saveBeforeSuspension();
  });
  useTabs.subscribe((state, previous) => {
    const path = selectActiveTab(state)?.path;
    if (path && path !== selectActiveTab(previous)?.path) revealInTree(path);
    offerPythonFiles();
    void storeWorkspace();
  });
  useTabs.subscribe(keepDrafts);
  useDebugMarks.subscribe(storeWorkspace);
  usePositions.subscribe(storeWorkspaceSoon);
  followOpenProject();
}
