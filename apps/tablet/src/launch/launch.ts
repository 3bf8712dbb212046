import type { Services } from '@coilpad/contracts';
import { onlineManager } from '@tanstack/react-query';
import { reportError, toast } from '../components';
import { startAi } from '../features/ai';
import { startDeploy } from '../features/deploy';
import { startEditor } from '../features/editor';
import { startFiles } from '../features/files';
import { startJobs } from '../features/jobs';
import { startProjects } from '../features/projects';
import { startSettings } from '../features/settings';
import { startUnlock } from '../features/unlock';
import { startWorkbench } from '../features/workbench';
import { clearScratchFolders, provideServices, unreadableRecords } from '../services';
import { clearSecretsOfEarlierInstall } from './first-launch';

function reportUnreadableRecords(): void {
  unreadableRecords.subscribe(({ noun, cause }) => {
    const fault = cause === 'newer' ? 'needs a newer version of Coilpad' : 'is damaged';
    toast(`A stored ${noun} ${fault}, and was set aside. Your files are untouched.`, 'warning');
  });
}

/** Loads what the first screen needs. Rejects if the app cannot safely run without it. */
export async function launch(services: Services): Promise<void> {
  provideServices(services);
  services.device.onUnhandledError(reportError);
  onlineManager.setEventListener((setOnline) => services.network.subscribe(setOnline));
  reportUnreadableRecords();

  await Promise.all([
    clearScratchFolders().catch(reportError),
    clearSecretsOfEarlierInstall().catch(reportError),
  ]);
  await Promise.all([startUnlock(), startSettings(), startFiles(), startProjects()]);

  // A fault in one of these must not keep users from their files.
  for (const start of [startEditor, startJobs, startWorkbench, startAi, startDeploy]) {
    await start().catch(reportError);
  }
}
