import { useEffect, useState } from 'react';
import type { Job } from './job';
import { getOpenLog, readOutput } from './job-output';
import type { Output } from './output/scrollback';

const FRAME_MS = 16;
/** Characters in one redraw beyond which output is scrolling past faster than anyone reads. */
const FLOOD_LENGTH = 4000;
/** Milliseconds between redraws in a flood, which leaves the thread free for Stop and typing. */
const FLOOD_REDRAW_MS = 200;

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
    let flooded = false;
    const redraw = (): void => {
      timer = undefined;
      flooded = arrived > FLOOD_LENGTH;
      arrived = 0;
      setOutput(log.read());
    };
    const unsubscribe = log.changes.subscribe((length) => {
      arrived += length;
      timer ??= setTimeout(redraw, flooded ? FLOOD_REDRAW_MS : FRAME_MS);
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [id, projectId]);

  return { output, error };
}
