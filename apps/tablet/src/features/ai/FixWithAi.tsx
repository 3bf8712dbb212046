import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { Button } from '../../components';
import { showPane } from '../editor';
import { statEntry } from '../files';
import { type Job, type JobPartProps, openJobFile, readTraceback } from '../jobs';
import { openProject } from '../projects';
import { PANE_ID } from './ai-tool';
import { loadDraft, setDraft } from './conversation/drafts';
import { appendFixRequest } from './conversation/rules';
import { updatePreferences } from './providers/provider-store';

/** Opens the failing file and fills in the prompt. Sending it is left to the user. */
async function prepareFix(job: Job): Promise<void> {
  const traceback = await readTraceback(job);
  const path = traceback?.path ?? job.scriptPath;
  const hasFile = !!path && !!(await statEntry(job.projectId, path));
  const opened = hasFile
    ? await openJobFile(job, path, traceback?.line ?? undefined)
    : await openProject(job.projectId);
  if (!opened) return;

  const evidence = traceback?.text ?? `Exit code ${job.exitCode ?? 'unknown'}, with no traceback.`;
  setDraft(job.projectId, appendFixRequest(await loadDraft(job.projectId), evidence));
  showPane(PANE_ID);
  if (hasFile) await updatePreferences({ includeFile: true });
}

export function FixWithAi({ job }: JobPartProps): ReactNode {
  if (job.status !== 'failed') return null;
  return (
    <Button
      label="Fix with AI"
      variant="secondary"
      icon={Sparkles}
      onPress={() => prepareFix(job)}
    />
  );
}
