import type { AiContext, AiProviderId } from '@coilpad/contracts';
import { v4 as uuid } from 'uuid';
import { reportingErrors } from '../../../components';
import { getServices } from '../../../services';
import { runCounted } from '../../unlock';
import { aiErrorCode, describeFailure } from '../failure-wording';
import { obtainConsent } from '../providers/consent';
import { useProviderStore } from '../providers/provider-store';
import { updateTurn, useConversation } from './conversation-store';
import { readFileToSend } from './current-text';
import { settleDraft, takeDraft } from './drafts';
import { createReplyReader } from './reply-blocks';
import { logRequest } from './request-log';
import { buildHistory, type Turn, withoutRetried } from './rules';

interface Question {
  projectId: string;
  provider: AiProviderId;
  prompt: string;
  /** The current file, whether or not it is to be sent. */
  path: string | null;
}

/** Fills a turn with its reply, at most once a frame, and resolves to how it ended. */
async function streamInto(
  turn: Turn,
  context: Omit<AiContext, 'model' | 'onText'>,
): Promise<Turn['status']> {
  const { ai } = getServices();
  const { id, provider, prompt } = turn;
  const service = provider === 'ondevice' ? ai.onDevice : ai.cloud[provider];
  const config = provider === 'ondevice' ? null : useProviderStore.getState().configs[provider];
  const reader = createReplyReader();
  let reply = '';
  let frame: number | null = null;

  function onText(piece: string): void {
    reply += piece;
    reader.push(piece);
    frame ??= requestAnimationFrame(() => {
      frame = null;
      updateTurn(id, { blocks: reader.blocks() });
    });
  }

  const ending = await service
    .generate(prompt, { ...context, model: config?.model ?? '', onText })
    .then(
      ({ complete }) => ({ status: complete ? 'complete' : 'cut-short' }) as const,
      (error: unknown) =>
        aiErrorCode(error) === 'cancelled'
          ? ({ status: 'stopped' } as const)
          : ({ status: 'failed', failure: describeFailure(error, provider) } as const),
    );
  if (frame !== null) cancelAnimationFrame(frame);
  updateTurn(id, { ...ending, reply, blocks: reader.blocks() });
  return ending.status;
}

async function takeTurn(
  question: Question,
  signal: AbortSignal,
  onAccepted: () => void,
): Promise<void> {
  const { projectId, provider, prompt, path } = question;
  const { includeFile } = useProviderStore.getState().preferences;
  const file = includeFile && path ? await readFileToSend(projectId, path) : null;
  if (provider !== 'ondevice' && !(await obtainConsent(provider))) return;
  if (signal.aborted) return;

  const earlier = withoutRetried(useConversation.getState().turns, prompt);
  // A follow-up that sends no file is still about the last one sent, whichever tab is in front.
  const lastSent = earlier.filter((turn) => turn.sentText !== null).at(-1);
  const turn: Turn = {
    id: uuid(),
    provider,
    prompt,
    path: file?.path ?? lastSent?.path ?? path,
    sentText: file?.text ?? null,
    status: 'streaming',
    blocks: [],
    reply: '',
    failure: null,
  };
  useConversation.setState({ turns: [...earlier, turn] });
  takeDraft(projectId, prompt);

  const createdAt = Date.now();
  const history = buildHistory(earlier, provider);
  const status = await streamInto(turn, { file, history, signal, onAccepted });
  const ok = status === 'complete' || status === 'cut-short';
  settleDraft(projectId, ok ? '' : prompt);
  await logRequest({ id: turn.id, provider, promptChars: prompt.length, createdAt, ok });
}

/**
 * Sends a prompt, and resolves when its reply has ended. A provider's failure is recorded in the
 * turn; a rejection is a failure on this side, such as a file that cannot be included.
 */
export async function ask(question: Question): Promise<void> {
  const { request: running, visit } = useConversation.getState();
  if (running) return;
  const request = new AbortController();
  useConversation.setState({ request });
  try {
    if (visit.counted) return await takeTurn(question, request.signal, () => undefined);
    await runCounted('aiSessions', (count) =>
      takeTurn(question, request.signal, () => {
        visit.counted = true;
        reportingErrors(count);
      }),
    );
  } finally {
    useConversation.setState({ request: null });
  }
}
