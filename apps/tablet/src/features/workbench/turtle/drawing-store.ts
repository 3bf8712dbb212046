import type { DrawingStep } from '@coilpad/contracts';
import * as v from 'valibot';
import { createThrottle } from '../../../services';
import { defineJobDocument } from '../job-documents';
import { Drawing } from './drawing';

/** Milliseconds between frames, and between those of a flood, which nobody could follow anyway. */
const FRAME_MS = 25;
const FLOOD_FRAME_MS = 250;
/** Marks added in a second that make a flood. An animation that erases as it draws adds none. */
const FLOOD_RATE = 1000;

/** Milliseconds of stillness after which a running job's picture is saved, as at a prompt. */
const IDLE_MS = 3000;

const pictures = defineJobDocument(
  'drawing.json',
  v.object({ steps: v.custom<DrawingStep[]>(Array.isArray), overflowed: v.boolean() }),
  ({ steps, overflowed }) => new Drawing(overflowed).apply(steps).picture(),
);
export const usePicture = pictures.useDocument;

class LiveDrawing {
  private readonly drawing = new Drawing();
  private readonly frameThrottle = createThrottle(() => this.showFrame());
  private idleTimer?: ReturnType<typeof setTimeout>;
  private frameMs = FRAME_MS;
  private shownMarks = 0;

  constructor(readonly jobId: string) {}

  receive(steps: DrawingStep[]): void {
    this.drawing.apply(steps);
    this.frameThrottle.schedule(this.frameMs);
  }

  async finish(): Promise<void> {
    this.frameThrottle.cancel();
    clearTimeout(this.idleTimer);
    pictures.publish(this.jobId, this.drawing.picture());
    await this.save();
    pictures.release(this.jobId);
  }

  private showFrame(): void {
    const picture = this.drawing.picture();
    const rate = ((picture.markCount - this.shownMarks) / this.frameMs) * 1000;
    this.frameMs = rate > FLOOD_RATE ? FLOOD_FRAME_MS : FRAME_MS;
    this.shownMarks = picture.markCount;
    pictures.publish(this.jobId, picture);
    clearTimeout(this.idleTimer);
    // The save at the job's end tries again, and reports a failure.
    this.idleTimer = setTimeout(() => this.save().catch(() => undefined), IDLE_MS);
  }

  private save(): Promise<void> {
    const { overflowed } = this.drawing.picture();
    return pictures.save(this.jobId, { steps: this.drawing.toSteps(), overflowed });
  }
}

let live: LiveDrawing | null = null;

export function receiveDrawing(jobId: string, steps: DrawingStep[]): void {
  if (live?.jobId !== jobId) live = new LiveDrawing(jobId);
  live.receive(steps);
}

export async function finishDrawing(jobId: string): Promise<void> {
  if (live?.jobId !== jobId) return;
  const ended = live;
  live = null;
  await ended.finish();
}
