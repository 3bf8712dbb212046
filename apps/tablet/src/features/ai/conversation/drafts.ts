import * as v from 'valibot';
import { create } from 'zustand';
import { reportError } from '../../../components';
import { createSerialQueue, defineRecords } from '../../../services';

/** Far more than can be sent, and far less than a record can hold. */
const STORED_LIMIT_CHARACTERS = 100_000;

const records = defineRecords({ kind: 'ai-draft', noun: 'prompt', version: 1, schema: v.string() });
const inOrder = createSerialQueue();

/** What is in the prompt box, by project. */
export const useDrafts = create<Partial<Record<string, string>>>(() => ({}));

function store(projectId: string, draft: string): void {
  inOrder(() =>
    draft
      ? records.write(projectId, draft.slice(0, STORED_LIMIT_CHARACTERS))
      : records.remove(projectId),
  ).catch((error: unknown) => reportError(error, 'Could not keep the prompt'));
}

export async function loadDraft(projectId: string): Promise<string> {
  const stored = await inOrder(() => records.read(projectId));
  const draft = useDrafts.getState()[projectId] ?? stored ?? '';
  useDrafts.setState({ [projectId]: draft });
  return draft;
}

export function setDraft(projectId: string, draft: string): void {
  useDrafts.setState({ [projectId]: draft });
  store(projectId, draft);
}

/** Empties the box of a prompt that is on its way. It stays stored, in case the app is ended. */
export function takeDraft(projectId: string, prompt: string): void {
  if (useDrafts.getState()[projectId] === prompt) useDrafts.setState({ [projectId]: '' });
}

/** Ends what `takeDraft` began, unless the user has typed something new meanwhile. */
export function settleDraft(projectId: string, draft: string): void {
  if (!useDrafts.getState()[projectId]) setDraft(projectId, draft);
}

export function forgetDraft(projectId: string): Promise<void> {
  return inOrder(() => records.remove(projectId));
}
