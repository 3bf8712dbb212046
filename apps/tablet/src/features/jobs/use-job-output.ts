import { useEffect, useState } from 'react';
import { createThrottle } from '../../services';
import type { Job } from './job';
import { getOpenLog, readOutput } from './job-output';
import type { Output } from './output/scrollback';

const FRAME_INTERVAL_MS = 16;
/** Characters between two renders above which each longer interval applies. */
const MEDIUM_RATE_THRESHOLD = 4000;
const HIGH_RATE_THRESHOLD = 40_000;
const MEDIUM_RATE_INTERVAL_MS = 100;
const HIGH_RATE_INTERVAL_MS = 500;

/**
 * Milliseconds until the next render, given the `characterCount` that the last one added. Faster
 * output is rendered less often, which keeps the JavaScript thread free to handle Stop.
 */
function getRenderInterval(characterCount: number): number {
  if (characterCount > HIGH_RATE_THRESHOLD) return HIGH_RATE_INTERVAL_MS;
  return characterCount > MEDIUM_RATE_THRESHOLD ? MEDIUM_RATE_INTERVAL_MS : FRAME_INTERVAL_MS;
}

interface JobOutputState {
  /** Null until the first read resolves. */
  output: Output | null;
  error: unknown;
  retry(): void;
}

/** The state is not reset when `id` changes, so key the calling component by the job's id. */
export function useJobOutput({ id, projectId }: Job): JobOutputState {
  const [output, setOutput] = useState<Output | null>(null);
  const [error, setError] = useState<unknown>(null);

  useEffect(() => {
    if (error === null) readOutput({ id, projectId }).then(setOutput, setError);
  }, [id, projectId, error]);

  useEffect(() => {
    const log = getOpenLog(id);
    if (!log) return undefined;

    let characterCount = 0;
    let intervalMs = FRAME_INTERVAL_MS;
    const publishOutput = (): void => {
      intervalMs = getRenderInterval(characterCount);
      characterCount = 0;
      setOutput(log.read());
    };
    const throttle = createThrottle(publishOutput);
    const subscriptions = [
      log.changes.subscribe((length) => {
        characterCount += length;
        throttle.schedule(intervalMs);
      }),
      log.pauses.subscribe(() => {
        throttle.cancel();
        publishOutput();
      }),
    ];
    return () => {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      throttle.cancel();
    };
  }, [id]);

  return { output, error, retry: () => setError(null) };
}
