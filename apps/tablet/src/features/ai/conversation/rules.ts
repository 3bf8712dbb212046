import type { AiExchange, AiProviderId } from '@coilpad/contracts';
import { sliceText } from '../../../services';
import type { Failure } from '../failure-wording';
import type { ReplyBlock } from './reply-blocks';

export const PROMPT_LIMIT_CHARACTERS = 4000;
/** Each follow-up sends, and is billed for, the chat again. Older exchanges past this are left out. */
const HISTORY_LIMIT_CHARACTERS = 200_000;

export interface Turn {
  id: string;
  provider: AiProviderId;
  prompt: string;
  /** The file that was asked about, which is the one that Replace file changes. */
  path: string | null;
  /** That file's text as it was sent, or null if it was not sent. */
  sentText: string | null;
  status: 'streaming' | 'complete' | 'cut-short' | 'stopped' | 'failed';
  blocks: ReplyBlock[];
  /** Empty until the reply has ended. */
  reply: string;
  failure: Failure | null;
}

/**
 * Returns the newest exchanges that fit `HISTORY_LIMIT_CHARACTERS`, oldest first, and at least one.
 * On-device exchanges are excluded when `recipient` is a cloud provider.
 */
export function buildHistory(turns: Turn[], recipient: AiProviderId): AiExchange[] {
  const history: AiExchange[] = [];
  let characterCount = 0;
  for (const { provider, prompt, reply, status } of [...turns].reverse()) {
    if (status === 'failed' || !reply.trim()) continue;
    if (provider === 'ondevice' && recipient !== 'ondevice') continue;
    characterCount += prompt.length + reply.length;
    if (characterCount > HISTORY_LIMIT_CHARACTERS && history.length > 0) break;
    history.push({ prompt, reply });
  }
  return history.reverse();
}

/** Asking again what just went wrong takes that attempt's place. */
export function withoutRetried(turns: Turn[], prompt: string): Turn[] {
  const last = turns.at(-1);
  return last?.prompt === prompt && last.status !== 'complete' ? turns.slice(0, -1) : turns;
}

/** The traceback length that is added even to a full draft: enough for the exception and its frame. */
const MIN_TRACEBACK_CHARACTERS = 500;

/** Appends a fix request to `draft`. A `traceback` over the prompt limit is truncated in the middle. */
export function appendFixRequest(draft: string, traceback: string): string {
  const trimmedTraceback = traceback.trim();
  if (draft.includes(trimmedTraceback.slice(-MIN_TRACEBACK_CHARACTERS / 2))) return draft;

  const draftParagraph = draft.trim() && `${draft.trimEnd()}\n\n`;
  const prefix = `${draftParagraph}My script failed. Explain why, and fix it.\n\n`;
  const maxLength = Math.max(PROMPT_LIMIT_CHARACTERS - prefix.length, MIN_TRACEBACK_CHARACTERS);
  if (trimmedTraceback.length <= maxLength) return prefix + trimmedTraceback;

  const head = `${sliceText(trimmedTraceback, 0, Math.floor(maxLength / 3))}\n…\n`;
  return prefix + head + sliceText(trimmedTraceback, head.length - maxLength);
}
