import fc from 'fast-check';
import { mergeText } from './merge-text';

function merge(base: string, mine: string, theirs: string) {
  const [first, second, third] = [base, mine, theirs].map(
    (text) => new Uint8Array(Buffer.from(text, 'latin1')),
  );
  const merged = mergeText(first, second, third);
  const text = (bytes: Uint8Array) => Buffer.from(bytes).toString('latin1');
  return (
    merged && {
      mine: text(merged.mine),
      theirs: text(merged.theirs),
      hasConflict: merged.hasConflict,
    }
  );
}

const BOM = '\xef\xbb\xbf';

const createCleanMerge = (text: string) => ({ mine: text, theirs: text, hasConflict: false });

test('an edit on one side, or the same edit on both, is taken byte for byte', () => {
  const text = fc
    .array(fc.constantFrom('a', 'b', '\xe9', '\xef\xbb\xbf', '\n', '\n', '\r\n'), {
      size: 'medium',
    })
    .map((parts) => parts.join(''));
  fc.assert(
    fc.property(text, text, (base, edited) => {
      expect(merge(base, edited, base)).toEqual(createCleanMerge(edited));
      expect(merge(base, base, edited)).toEqual(createCleanMerge(edited));
      expect(merge(base, edited, edited)).toEqual(createCleanMerge(edited));
    }),
    { seed: 8 },
  );
});

test('edits conflict only where both sides change the same lines differently', () => {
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
        hasConflict: pairs.some((pair) => !pair.includes('keep') && pair[0] !== pair[1]),
      });
    }),
    { seed: 8 },
  );
});

test('edits to adjacent lines conflict', () => {
  expect(merge('a\nb\n', 'A\nb\n', 'a\nB\n')).toEqual({
    mine: 'A\nb\n',
    theirs: 'a\nB\n',
    hasConflict: true,
  });
});

test('different text appended by each side conflicts', () => {
  expect(merge('a\n', 'a\nm', 'a\nt')).toEqual({ mine: 'a\nm', theirs: 'a\nt', hasConflict: true });
});

test('returns null for a binary file', () => {
  expect(merge('a\n', 'a\n\0', 'b\n')).toBeNull();
});

test.each([
  ['LF to CRLF', 'a\nb\nc\n', 'A\nnew\nb\nc\n', 'a\r\nb\r\nC\r\n', 'A\r\nnew\r\nb\r\nC\r\n'],
  ['CRLF to LF', 'a\r\nb\r\nc\r\n', 'A\r\nb\r\nc\r\n', 'a\nb\nC\n', 'A\nb\nC\n'],
  ['CR to LF', 'a\rb\rc', 'A\rb\rc', 'a\nb\nC', 'A\nb\nC'],
  ['BOM added', 'a\nb\nc\n', 'A\nb\nc\n', `${BOM}a\nb\nC\n`, `${BOM}A\nb\nC\n`],
  ['BOM removed', `${BOM}a\nb\nc\n`, `${BOM}A\nb\nc\n`, 'a\nb\nC\n', 'A\nb\nC\n'],
])('merges a format change (%s) with an edit', (_, base, edited, reformatted, expected) => {
  expect(merge(base, edited, reformatted)).toEqual(createCleanMerge(expected));
  expect(merge(base, reformatted, edited)).toEqual(createCleanMerge(expected));
});

test('preserves mixed line endings', () => {
  expect(merge('a\r\nb\nc\r\n', 'A\r\nb\nc\r\n', 'a\r\nb\nC\r\n')).toEqual(
    createCleanMerge('A\r\nb\nC\r\n'),
  );
});

test('two added files that differ only in line endings do not conflict', () => {
  expect(merge('', 'a\n', 'a\r\n')).toEqual({ mine: 'a\n', theirs: 'a\r\n', hasConflict: false });
});

test('merges two edits to a Latin-1 file', () => {
  expect(merge('caf\xe9\n-\n', 'caf\xe9\n-\nth\xe9\n', 'Caf\xe9\n-\n')).toEqual(
    createCleanMerge('Caf\xe9\n-\nth\xe9\n'),
  );
});

test('merges an ASCII edit with a conversion from Latin-1 to UTF-8', () => {
  expect(merge('caf\xe9\n-\n', 'caf\xe9\n-\ntea\n', 'caf\xc3\xa9\n-\n')).toEqual(
    createCleanMerge('caf\xc3\xa9\n-\ntea\n'),
  );
});

test('returns null if the result would mix Latin-1 and UTF-8', () => {
  expect(merge('caf\xe9\n-\n', 'caf\xe9\n-\nth\xe9\n', 'caf\xc3\xa9\n-\n')).toBeNull();
});
