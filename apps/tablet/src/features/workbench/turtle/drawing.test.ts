import type { DrawingStep, Mark } from '@coilpad/contracts';
import fc from 'fast-check';
import { Drawing, MOST_MARKS } from './drawing';
import { boundedElements, exactElements } from './elements';
import { toSvgFile } from './svg-file';

const line = (id: number, color = '#000000', x = id): Mark => [
  'line',
  id,
  color,
  1,
  [x, 0, x + 1, 0],
];
const marksOf = (drawing: Drawing) => drawing.picture().chunks.flatMap(({ marks }) => marks);

test('a picture holds the latest mark of each id in order, and so does its stored form', () => {
  const id = fc.nat(12).map((number) => number * 300);
  const change = fc.tuple(id, fc.option(fc.nat(900)));
  fc.assert(
    fc.property(fc.array(change, { size: 'medium' }), (changes) => {
      const drawing = new Drawing();
      const model = new Map<number, Mark>();
      for (const [mark, x] of changes) {
        const step: DrawingStep = x === null ? ['erase', [mark]] : line(mark, '#000000', x);
        drawing.apply([step]).picture();
        if (step[0] === 'line') model.set(mark, step);
        else model.delete(mark);
      }
      const expected = [...model.values()].sort((first, second) => first[1] - second[1]);
      expect(marksOf(drawing)).toEqual(expected);
      expect(drawing.picture().markCount).toBe(expected.length);
      expect(marksOf(new Drawing().apply(drawing.toSteps()))).toEqual(expected);
      for (const mark of expected)
        expect(drawing.picture().frame.right).toBeGreaterThan(mark[4][2]!);
    }),
    { seed: 1, numRuns: 50 },
  );
});

test('a new mark leaves earlier chunks as they were, up to the limit', () => {
  const drawing = new Drawing().apply(Array.from({ length: MOST_MARKS - 1 }, (_, id) => line(id)));
  const before = drawing.picture();
  const after = drawing.apply([line(MOST_MARKS), line(MOST_MARKS + 1)]).picture();
  expect(after.chunks.filter((chunk, place) => chunk !== before.chunks[place])).toHaveLength(1);
  expect([before.overflowed, after.overflowed, after.markCount]).toEqual([false, true, MOST_MARKS]);
});

test('joined lines of one style are one path, and a dot has a length', () => {
  const dot: Mark = ['line', 9, '#ff0000', 5, [3, 3, 3, 3]];
  expect(exactElements([line(1), line(2), line(5), dot, line(6)])).toMatchObject([
    { d: 'M1 0L2 0L3 0M5 0L6 0' },
    { d: 'M3 3h.01', strokeWidth: 5 },
    { d: 'M6 0L7 0' },
  ]);
});

test('path coordinates fit a 32-bit float', () => {
  const farLine: Mark = ['line', 1, '#000000', 1, [0, 0, 1e60, -1e60]];
  const farFill: Mark = ['polygon', 2, 'none', 0, [0, 0, 1e60, 0, 0, 1], '#000000'];
  expect(exactElements([farLine, farFill])).toMatchObject([
    { d: 'M0 0L1e+30 -1e+30' },
    { d: 'M0 0 1e+30 0 0 1Z' },
  ]);
});

test('a thousand colours make few paths, with every line kept', () => {
  const color = (id: number) => `#${((id * 2654435761) % 2 ** 24).toString(16).padStart(6, '0')}`;
  const elements = boundedElements(Array.from({ length: 1000 }, (_, id) => line(id, color(id))));
  expect(elements.length).toBeLessThanOrEqual(64);
  expect(JSON.stringify(elements).match(/L\d/g)).toHaveLength(1000);
});

test('text stays text in the shared file', () => {
  const label = { anchor: 'start', monospace: false, bold: false, italic: false } as const;
  const text: Mark = ['text', 1, '#000000', 9, [0, 0], { ...label, text: '<a>&\0\ud800🐢' }];
  const file = toSvgFile(new Drawing().apply([text, ['window', 100, 50]]).picture());
  expect(file).toContain('>&#60;a&#62;&#38;🐢</text>');
  expect(file).toContain('viewBox="-50 -25 100 50"');
});
