import type { EditorView } from '@codemirror/view';
import { send } from '../bridge';
import { setFontSize } from '../configuration';
import { clamp } from '../document-state';

/** In points: the range that Settings offers. */
const SMALLEST_FONT = 10;
const LARGEST_FONT = 32;

function spanOf({ touches }: TouchEvent): number | null {
  const [first, second] = [touches[0], touches[1]];
  if (!first || !second) return null;
  return Math.hypot(first.clientX - second.clientX, first.clientY - second.clientY);
}

export function watchPinch(view: EditorView): void {
  const surface = view.scrollDOM;
  let pinch: { startSpan: number; startSize: number; size: number } | null = null;

  function start(event: TouchEvent): void {
    const span = spanOf(event);
    if (!span || pinch) return;
    const size = parseFloat(getComputedStyle(surface).fontSize);
    pinch = { startSpan: span, startSize: size, size };
  }

  function move(event: TouchEvent): void {
    const span = spanOf(event);
    if (!span || !pinch) return;
    const wanted = Math.round((pinch.startSize * span) / pinch.startSpan);
    const size = clamp(wanted, SMALLEST_FONT, LARGEST_FONT);
    if (size !== pinch.size) setFontSize(view, size);
    pinch.size = size;
  }

  function end(): void {
    if (pinch && pinch.size !== pinch.startSize) send({ type: 'fontSize', fontSize: pinch.size });
    pinch = null;
  }

  surface.addEventListener('touchstart', start, { passive: true });
  surface.addEventListener('touchmove', move, { passive: true });
  surface.addEventListener('touchend', end);
  surface.addEventListener('touchcancel', end);
}
