import fc from 'fast-check';
import type { EditorChange } from '@coilpad/contracts';
import { applyChanges, toRope } from './text-changes';

const text = fc.string({ unit: fc.constantFrom('a', '\n', 'é', '🙂', '\u2028'), size: 'medium' });

test('changes give the same text as splicing a string', () => {
  fc.assert(
    fc.property(text, fc.array(fc.tuple(fc.nat(), fc.nat(), text)), (before, edits) => {
      const offsets = edits
        .flatMap(([from, to]) => [from % (before.length + 1), to % (before.length + 1)])
        .sort((first, second) => first - second);
      const changes = edits.map(([, , insert], index): EditorChange => [
        offsets[2 * index]!,
        offsets[2 * index + 1]!,
        insert,
      ]);
      const spliced = changes.reduceRight(
        (after, [from, to, insert]) => after.slice(0, from) + insert + after.slice(to),
        before,
      );
      expect(applyChanges(toRope(before), changes)?.toString()).toBe(spliced);
    }),
    { seed: 1 },
  );
});

test.each<[string, EditorChange[]]>([
  ['pass the end', [[2, 9, '']]],
  ['run backwards', [[2, 1, '']]],
  [
    'overlap',
    [
      [0, 2, ''],
      [1, 3, ''],
    ],
  ],
])('changes that %s are refused', (_fault, changes) => {
  expect(applyChanges(toRope('abc'), changes)).toBeNull();
});
