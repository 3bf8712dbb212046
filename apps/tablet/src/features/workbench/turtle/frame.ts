import type { Mark } from '@coilpad/contracts';

/** How far the picture reaches from the origin on each side. */
export interface Frame {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export const LEAST_FRAME: Frame = { left: 200, top: 150, right: 200, bottom: 150 };

/** A frame grows by this factor at a time, since each change redraws the whole picture. */
const GROWTH = 1.2;
/** Points kept free around what is drawn. */
const MARGIN = 12;
/** Points. One stray line must not shrink the rest to a speck. */
const FARTHEST = 5000;
/** A generous letter's width, as a share of the font's size. */
const LETTER_WIDTH = 0.6;
const SHARE_BEFORE_ANCHOR = { start: 0, middle: 0.5, end: 1 };

function grown(reach: number, needed: number): number {
  let result = reach;
  while (result < Math.min(needed + MARGIN, FARTHEST)) result = Math.round(result * GROWTH);
  return result;
}

/** The same object if the square about the point already fits. */
export function includePoint(frame: Frame, x: number, y: number, radius = 0): Frame {
  const left = grown(frame.left, radius - x);
  const top = grown(frame.top, radius - y);
  const right = grown(frame.right, radius + x);
  const bottom = grown(frame.bottom, radius + y);
  const fits = left + top + right + bottom === frame.left + frame.top + frame.right + frame.bottom;
  return fits ? frame : { left, top, right, bottom };
}

export function includeMark(frame: Frame, mark: Mark): Frame {
  const size = mark[3];
  let points = mark[4];
  if (mark[0] === 'text') {
    const [x = 0, y = 0] = points;
    const width = mark[5].text.length * size * LETTER_WIDTH;
    const start = x - width * SHARE_BEFORE_ANCHOR[mark[5].anchor];
    points = [start, y - size / 2, start + width, y];
  }
  let result = frame;
  for (let at = 0; at < points.length; at += 2) {
    result = includePoint(result, points[at] ?? 0, points[at + 1] ?? 0, size / 2);
  }
  return result;
}

export function sizeOf({ left, top, right, bottom }: Frame): { width: number; height: number } {
  return { width: left + right, height: top + bottom };
}

export function viewBoxOf(frame: Frame): string {
  const { width, height } = sizeOf(frame);
  return `${-frame.left} ${-frame.top} ${width} ${height}`;
}
