import fc from 'fast-check';
import type { EditorChange } from '@coilpad/contracts';
import { applyChanges, invertChanges, toRope } from './text-changes';

const text = fc.string({ unit: fc.constantFrom('a', '\n', 'é', '🙂', '\u2028'), size: 'medium' });

/** A text and a valid list of changes to it. */
const editedText = fc
  .tuple(text, fc.array(fc.tuple(fc.nat(), fc.nat(), text)))
  .map(([before, edits]) => {
    const offsets = edits
      .flatMap(([from, to]) => [from % (before.length + 1), to % (before.length + 1)])
      .sort((first, second) => first - second);
    const changes = edits.map(([, , insert], index): EditorChange => [
      offsets[2 * index]!,
      offsets[2 * index + 1]!,
      insert,
    ]);
    return { before, changes };
  });

test('changes give the same text as splicing a string', () => {
  fc.assert(
    fc.property(editedText, ({ before, changes }) => {
      const spliced = changes.reduceRight(
        (after, [from, to, insert]) => after.slice(0, from) + insert + after.slice(to),
        before,
      );
      expect(applyChanges(toRope(before), changes)?.toString()).toBe(spliced);
    }),
    { seed: 1 },
  );
});

test('inverted changes restore the original text', () => {
  fc.assert(
    fc.property(editedText, ({ before, changes }) => {
      const rope = toRope(before);
      const restored = applyChanges(applyChanges(rope, changes)!, invertChanges(rope, changes));
      expect(restored?.toString()).toBe(before);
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
