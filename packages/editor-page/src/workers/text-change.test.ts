import { Text } from '@codemirror/state';
import fc from 'fast-check';
import { changeBetween } from './text-change';

const linesOf = (count) => Text.of(Array.from({ length: count + 1 }, (_, line) => `line ${line}`));

test('the change between any two versions turns one into the other', () => {
  fc.assert(
    fc.property(
      fc.nat(3000),
      fc.array(fc.tuple(fc.nat(), fc.nat(900), fc.nat(70))),
      (lines, edits) => {
        const before = linesOf(lines);
        const after = edits.reduce((text, [place, length, inserted]) => {
          const from = place % (text.length + 1);
          return text.replace(from, from + length, linesOf(inserted));
        }, before);
        const [from, to, insert] = changeBetween(before, after);
        return before.sliceString(0, from) + insert + before.sliceString(to) === after.toString();
      },
    ),
    { seed: 3, numRuns: 300 },
  );
});

test('a key in a large file sends a worker only the lines around it', () => {
  const before = linesOf(100_000);
  const after = before.replace(500_000, 500_000, Text.of(['x']));
  expect(changeBetween(before, after)[2].length).toBeLessThan(1000);
});
