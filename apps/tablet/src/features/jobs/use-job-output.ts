import { useEffect, useState } from 'react';
import type { Job } from './job';
import { getOpenLog, readOutput } from './job-output';
import type { Output } from './output/scrollback';

const FRAME_MS = 16;
const SCREENFUL_LENGTH = 4000;
const SCREENFUL_REDRAW_MS = 100;
const TORRENT_LENGTH = 10 * SCREENFUL_LENGTH;
const TORRENT_REDRAW_MS = 500;

/**
 * Milliseconds until the next redraw, given the characters that the last one took in. Output that
 * passes faster than anyone reads is drawn less often, which leaves the thread free for Stop.
 */
function redrawDelay(characters: number): number {
  if (characters > TORRENT_LENGTH) return TORRENT_REDRAW_MS;
  return characters > SCREENFUL_LENGTH ? SCREENFUL_REDRAW_MS : FRAME_MS;
}

/** The job's output, null until it is read. A component shows one job: key it by the job's id. */
export function useJobOutput({ id, projectId }: Job): { output: Output | null; error: unknown } {
  const [output, setOutput] = useState<Output | null>(null);
  const [error, setError] = useState<unknown>(null);

  useEffect(() => {
    readOutput({ id, projectId }).then(setOutput, setError);
    const log = getOpenLog(id);
    if (!log) return undefined;

    let timer: ReturnType<typeof setTimeout> | undefined;
    let arrived = 0;
    let delay = FRAME_MS;
    const redraw = (): void => {
      clearTimeout(timer);
      timer = undefined;
      delay = redrawDelay(arrived);
      arrived = 0;
      setOutput(log.read());
    };
    const subscriptions = [
      log.changes.subscribe((length) => {
        arrived += length;
        timer ??= setTimeout(redraw, delay);
      }),
      log.pauses.subscribe(redraw),
    ];
    return () => {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      clearTimeout(timer);
    };
  }, [id, projectId]);

  return { output, error };
}
