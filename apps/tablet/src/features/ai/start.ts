import { reportingErrors } from '../../components';
import { fileChanges } from '../files';
import { extendJobs } from '../jobs';
import { beforeProjectDelete, onOpenProjectChange } from '../projects';
import { followMove, leaveConversation } from './conversation/conversation-store';
import { forgetDraft } from './conversation/drafts';
import { FixWithAi } from './FixWithAi';
import { loadProviderSettings, readKeyEndings } from './providers/provider-store';

export async function startAi(): Promise<void> {
  extendJobs('ai', { Actions: FixWithAi });
  onOpenProjectChange(leaveConversation);
  beforeProjectDelete(forgetDraft);
  fileChanges.subscribe(followMove);
  await loadProviderSettings();
  // Android's keystore is slow, so the launch does not wait for it.
  reportingErrors(readKeyEndings);
}
