import fc from 'fast-check';
import { mergeText } from './merge-text';

function merge(base: string, mine: string, theirs: string) {
  const [first, second, third] = [base, mine, theirs].map(
    (text) => new Uint8Array(Buffer.from(text, 'latin1')),
  );
  const merged = mergeText(first, second, third);
  const text = (bytes: Uint8Array) => Buffer.from(bytes).toString('latin1');
  return (
    merged && { mine: text(merged.mine), theirs: text(merged.theirs), hasClash: merged.hasClash }
  );
}

const clean = (text: string) => ({ mine: text, theirs: text, hasClash: false });

test('an edit on one side, or the same edit on both, is taken byte for byte', () => {
  const text = fc
    .array(fc.constantFrom('a', 'b', '\xe9', '\xef\xbb\xbf', '\n', '\n', '\r\n'), {
      size: 'medium',
    })
    .map((parts) => parts.join(''));
  fc.assert(
    fc.property(text, text, (base, edited) => {
      expect(merge(base, edited, base)).toEqual(clean(edited));
      expect(merge(base, base, edited)).toEqual(clean(edited));
      expect(merge(base, edited, edited)).toEqual(clean(edited));
    }),
    { seed: 8 },
  );
});

test('edits clash only where both sides change the same lines differently', () => {
  const edit = fc.constantFrom('keep', 'keep', 'delete', 'one', 'two');
  const blockOf = (kind: string, index: number) =>
    ({
      keep: `old ${index}\n`,
      delete: '',
      one: `one ${index}\n`,
      two: `two ${index}\nmore ${index}\n`,
    })[kind];
  const textOf = (kinds: string[]) =>
    kinds.map((kind, index) => `${blockOf(kind, index)}fixed ${index}\n`).join('');
  fc.assert(
    fc.property(fc.array(fc.tuple(edit, edit)), (pairs) => {
      expect(
        merge(
          textOf(pairs.map(() => 'keep')),
          textOf(pairs.map(([mine]) => mine)),
          textOf(pairs.map(([, theirs]) => theirs)),
        ),
      ).toEqual({
        mine: textOf(pairs.map(([mine, theirs]) => (mine === 'keep' ? theirs : mine))),
        theirs: textOf(pairs.map(([mine, theirs]) => (theirs === 'keep' ? mine : theirs))),
        hasClash: pairs.some((pair) => !pair.includes('keep') && pair[0] !== pair[1]),
      });
    }),
    { seed: 8 },
  );
});

test('neighbouring edits and two endings clash, and binary files are not merged', () => {
  expect(merge('a\nb\n', 'A\nb\n', 'a\nB\n')).toEqual({
    mine: 'A\nb\n',
    theirs: 'a\nB\n',
    hasClash: true,
  });
  expect(merge('a\n', 'a\nm', 'a\nt')).toEqual({ mine: 'a\nm', theirs: 'a\nt', hasClash: true });
  expect(merge('a\n', 'a\n\0', 'b\n')).toBeNull();
});
