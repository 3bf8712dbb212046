import type {
  DebuggerPause,
  VariableListing,
  VariablePath,
  WorkbenchMessage,
} from '@coilpad/contracts';

/** Listings by `pathKey`. */
export type Listings = Partial<Record<string, VariableListing>>;

/** What the running job's prompt and debugger are doing. It is never stored. */
export interface Session {
  jobId: string;
  isPrompt: boolean;
  /** `starting` lasts until Python has first spoken, as it takes no commands before. */
  phase: 'starting' | 'busy' | 'ready';
  debugging: boolean;
  /** Outlasts the pause, so that a step does not blank the variables for a moment. */
  lastPause: DebuggerPause | null;
  paused: boolean;
  /** The chosen frame, counting from the innermost. */
  frame: number;
  /** Rises whenever variables may have changed. */
  revision: number;
  listings: Listings;
  completions: { word: string; names: string[] } | null;
  /** The user has changed code since the job read it. */
  edited: boolean;
  /** The job has asked for hidden input, as `getpass` does. */
  hasReadSecret: boolean;
}

export function newSession(jobId: string, isPrompt: boolean): Session {
  return {
    jobId,
    isPrompt,
    phase: 'starting',
    debugging: false,
    lastPause: null,
    paused: false,
    frame: 0,
    revision: 0,
    listings: {},
    completions: null,
    edited: false,
    hasReadSecret: false,
  };
}

export function pathKey(path: VariablePath): string {
  return JSON.stringify(path);
}

/** A prompt takes statements while it is busy too, and runs them in turn. */
export function takesStatements({ debugging, paused, isPrompt, phase }: Session): boolean {
  return debugging ? paused : isPrompt && phase !== 'starting';
}

/** The same object for a message that does not concern the session. */
export function afterMessage(session: Session, message: WorkbenchMessage): Session {
  const ready = { phase: 'ready', revision: session.revision + 1 } as const;
  switch (message.type) {
    case 'busy':
      return { ...session, phase: 'busy' };
    case 'ready':
      return { ...session, ...ready };
    case 'debugger': {
      const debugging = message.attached;
      return { ...session, phase: 'busy', debugging, paused: false, lastPause: null, listings: {} };
    }
    case 'paused':
      return { ...session, ...ready, paused: true, lastPause: message, frame: 0 };
    case 'listing':
      return { ...session, listings: { ...session.listings, [pathKey(message.path)]: message } };
    case 'completions':
      return { ...session, completions: message };
    default:
      return session;
  }
}
