import { create } from 'zustand';
import type { Session } from './session';

/** One is enough, since Python runs one job at a time. */
export const useSessionStore = create<{ session: Session | null }>(() => ({ session: null }));

export function getSession(): Session | null {
  return useSessionStore.getState().session;
}

/** Null unless that job is the one running. */
export function useSession(jobId: string): Session | null {
  return useSessionStore(({ session }) => (session?.jobId === jobId ? session : null));
}

export function updateSession(patch: Partial<Session>): void {
  useSessionStore.setState(({ session }) => ({ session: session && { ...session, ...patch } }));
}
