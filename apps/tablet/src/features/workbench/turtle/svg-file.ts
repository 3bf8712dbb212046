import type { Picture, Sprite } from './drawing';
import { exactElements, type Element } from './elements';
import { sizeOf, viewBoxOf } from './frame';

/** What XML has no way to write: most control characters, and halves of a surrogate pair. */
const UNWRITABLE = /[^\t\n\u0020-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;

function escaped(text: string): string {
  return text.replace(UNWRITABLE, '').replace(/[&<>"]/g, (sign) => `&#${sign.charCodeAt(0)};`);
}

function tag(name: string, attributes: Record<string, string | number>, content = ''): string {
  const pairs = Object.entries(attributes).map(([key, value]) => `${key}="${escaped(`${value}`)}"`);
  return `<${name} ${pairs.join(' ')}>${content}</${name}>\n`;
}

function markupOf(element: Element): string {
  const { fill } = element;
  if (element.kind === 'path') {
    const { d, stroke, strokeWidth } = element;
    return tag('path', { d, stroke, 'stroke-width': strokeWidth, fill });
  }
  const style = {
    'font-family': element.monospace ? 'monospace' : 'sans-serif',
    'font-size': element.size,
    'font-weight': element.bold ? 'bold' : 'normal',
    'font-style': element.italic ? 'italic' : 'normal',
    'text-anchor': element.anchor,
    'xml:space': 'preserve',
  };
  return tag('text', { x: element.x, y: element.y, fill, ...style }, escaped(element.text));
}

export function transformOf({ pose: [x, y, degrees] }: Sprite): string {
  return `translate(${x} ${y}) rotate(${degrees})`;
}

/** The whole picture, with no colour rounded. */
export function toSvgFile({ chunks, sprites, background, frame }: Picture): string {
  const size = sizeOf(frame);
  const parts = [
    tag('rect', { x: -frame.left, y: -frame.top, ...size, fill: background }),
    ...chunks.map(({ marks }) => exactElements(marks).map(markupOf).join('')),
    ...sprites.map((sprite) => {
      const shape = exactElements(sprite.polygons).map(markupOf).join('');
      return tag('g', { transform: transformOf(sprite) }, shape);
    }),
  ];
  const root = {
    xmlns: 'http://www.w3.org/2000/svg',
    viewBox: viewBoxOf(frame),
    ...size,
    'stroke-linecap': 'round',
    'stroke-linejoin': 'round',
    'fill-rule': 'evenodd',
  };
  return tag('svg', root, `\n${parts.join('')}`);
}
