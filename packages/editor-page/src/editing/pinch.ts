import { EditorView } from '@codemirror/view';
import { send } from '../bridge';
import { setFontSize } from '../configuration';
import { clamp } from '../document-state';

/** In points: the range that Settings offers. */
const SMALLEST_FONT = 10;
const LARGEST_FONT = 32;

let pinch: { startSpan: number; startSize: number; size: number } | null = null;

function spanOf({ touches }: TouchEvent): number | null {
  const [first, second] = [touches[0], touches[1]];
  if (!first || !second) return null;
  return Math.hypot(first.clientX - second.clientX, first.clientY - second.clientY);
}

function end(): void {
  if (pinch && pinch.size !== pinch.startSize) send({ type: 'fontSize', fontSize: pinch.size });
  pinch = null;
}

export const pinchToResize = EditorView.domEventObservers({
  touchstart(event, view): void {
    const span = spanOf(event);
    if (!span) return;
    end();
    const size = parseFloat(getComputedStyle(view.contentDOM).fontSize);
    pinch = { startSpan: span, startSize: size, size };
  },
  touchmove(event, view): void {
    const span = spanOf(event);
    if (!span || !pinch) return;
    const wanted = Math.round((pinch.startSize * span) / pinch.startSpan);
    const size = clamp(wanted, SMALLEST_FONT, LARGEST_FONT);
    if (size !== pinch.size) setFontSize(view, size);
    pinch.size = size;
  },
  touchend: end,
  touchcancel: end,
});
