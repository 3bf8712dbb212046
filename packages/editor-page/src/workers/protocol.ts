import type { EditorChange } from '@coilpad/contracts';

export type WorkerName = 'analysis' | 'ruff' | 'search' | 'web';

/** Each takes its parameters and the text that the worker was last sent. */
export type Handlers = Record<string, (params: never, text: string) => unknown>;

export interface Question {
  id: number;
  name: string;
  params: unknown;
  /** Brings the worker's text up to date first. */
  change: EditorChange | null;
}

export type Answer = { id: number; result: unknown } | { id: number; error: string };
