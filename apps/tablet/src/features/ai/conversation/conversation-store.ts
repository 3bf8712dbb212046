import { create } from 'zustand';
import { type FileChange, pathAfterMove } from '../../files';
import { getOpenProjectId } from '../../projects';
import type { Turn } from './rules';

interface ConversationState {
  /** The open project's chat. It is kept in memory alone. */
  turns: Turn[];
  /** Set from the press on Generate until the reply has ended. */
  request: AbortController | null;
  /** One opening of the panel, which counts as one AI session however much is asked. */
  visit: { counted: boolean };
}

export const useConversation = create<ConversationState>(() => ({
  turns: [],
  request: null,
  visit: { counted: false },
}));

export function beginVisit(): void {
  useConversation.setState({ visit: { counted: false } });
}

export function updateTurn(id: string, patch: Partial<Turn>): void {
  useConversation.setState(({ turns }) => ({
    turns: turns.map((turn) => (turn.id === id ? { ...turn, ...patch } : turn)),
  }));
}

export function stopReply(): void {
  useConversation.getState().request?.abort();
}

export function leaveConversation(): void {
  stopReply();
  useConversation.setState({ turns: [] });
}

export function followMove(change: FileChange): void {
  if (change.kind !== 'moved' || change.projectId !== getOpenProjectId()) return;
  useConversation.setState(({ turns }) => ({
    turns: turns.map((turn) => ({
      ...turn,
      path: turn.path && pathAfterMove(turn.path, change.path, change.to),
    })),
  }));
}
