import type { Mark, TextLabel } from '@coilpad/contracts';

export interface PathElement {
  kind: 'path';
  d: string;
  stroke: string;
  strokeWidth: number;
  fill: string;
}

export interface TextElement extends TextLabel {
  kind: 'text';
  x: number;
  y: number;
  size: number;
  fill: string;
}

/** One SVG element, which on a tablet is one native view. */
export type Element = PathElement | TextElement;

/** Paths that a chunk of a large picture may take before its colours are rounded. */
const MOST_PATHS = 48;

/** Bits of each colour channel that are kept, in the order tried. */
const PRECISIONS = [8, 5, 4, 3, 2];

/** On Android, react-native-svg throws for path data that overflows a 32-bit float. */
const MAX_COORDINATE = 1e30;

function clampCoordinate(coordinate: number): number {
  return Math.max(-MAX_COORDINATE, Math.min(coordinate, MAX_COORDINATE));
}

function formatLine(points: number[], from: number[] | undefined): string {
  const [x, y, endX, endY] = points.map(clampCoordinate);
  // Some renderers draw no cap on a line of no length.
  if (x === endX && y === endY) return `M${x} ${y}h.01`;
  return from?.[2] === x && from?.[3] === y ? `L${endX} ${endY}` : `M${x} ${y}L${endX} ${endY}`;
}

function createElement(mark: Mark): Element {
  const [, , color, size, points] = mark;
  if (mark[0] === 'text') {
    return { kind: 'text', x: points[0] ?? 0, y: points[1] ?? 0, size, fill: color, ...mark[5] };
  }
  const outline = { kind: 'path', stroke: color, strokeWidth: size } as const;
  return mark[0] === 'polygon'
    ? { ...outline, d: `M${points.map(clampCoordinate).join(' ')}Z`, fill: mark[5] }
    : { ...outline, d: formatLine(points, undefined), fill: 'none' };
}

/**
 * Lines of one style share a path. With `reorder`, a line may join one that other lines have been
 * drawn over since, though never one that a fill or a text has.
 */
function merge(marks: Mark[], styleOf: (line: Mark) => string, reorder: boolean): Element[] {
  const elements: Element[] = [];
  const open = new Map<string, { path: PathElement; last: number[] }>();
  for (const mark of marks) {
    const style = mark[0] === 'line' ? styleOf(mark) : null;
    const joined = style === null ? undefined : open.get(style);
    if (joined) {
      joined.path.d += formatLine(mark[4], joined.last);
      joined.last = mark[4];
      continue;
    }
    const element = createElement(mark);
    elements.push(element);
    if (style === null || !reorder) open.clear();
    if (style !== null && element.kind === 'path')
      open.set(style, { path: element, last: mark[4] });
  }
  return elements;
}

export function exactElements(marks: Mark[]): Element[] {
  return merge(marks, ([, , color, width]) => color + width, false);
}

/** Few elements, even if every line has a colour of its own: similar lines then share a path. */
export function boundedElements(marks: Mark[]): Element[] {
  let elements = exactElements(marks);
  // Each fill or text is an element, and so is the run of lines after it, whatever is rounded.
  const allowed = MOST_PATHS + 2 * marks.filter(([kind]) => kind !== 'line').length;
  for (const bits of PRECISIONS) {
    if (elements.length <= allowed) break;
    const mask = ((0xff00 >> bits) & 0xff) * 0x010101;
    const styleOf = ([, , color, width]: Mark): string => {
      const shade = color === 'none' ? color : parseInt(color.slice(1), 16) & mask;
      return `${shade} ${Math.round(Math.log2(width) * bits)}`;
    };
    elements = merge(marks, styleOf, true);
  }
  return elements;
}
