import fc from 'fast-check';
import { applyTextChange, insert, outdent, sourceOf, withCompletion, wordAtCursor } from './draft';
import type { Draft } from './draft';

/** `|` marks the cursor, which is otherwise at the end. */
function at(marked: string): Draft {
  const start = `${marked}|`.indexOf('|');
  return { text: marked.replace('|', ''), start, end: start };
}

const shown = (draft: Draft | null) => draft && insert(draft, '|').text;
const enter = (marked: string) => shown(applyTextChange(at(marked), insert(at(marked), '\n').text));

test.each([
  '1 + 1',
  'print(|1)',
  'print("(:")  # [',
  'format(1); iffy = match',
  '"unclosed (',
  'x = """a\nif"""',
  'f(1,\n2)',
  'for n in ns:\n    print(n)\n    ',
  'def f():\n    pass\nf()',
])('Enter runs %j', (marked) => expect(enter(marked)).toBeNull());

test.each([
  ['if x:  # why', '\n    |'],
  ['if x: y()', '\n|'],
  ['if x:\n    a\nelse:\n    b', '\n    |'],
  ['def f():\n    return 1', '\n|'],
  ['match x:', '\n    |'],
  ['@cache', '\n|'],
  ['rows = [', '\n|'],
  ['x = """a', '\n|'],
  ['1 + \\', '\n|'],
])('Enter continues %j', (text, added) => expect(enter(text)).toBe(text + added));

test('Enter within a block adds a line there', () => {
  expect(enter('if x:|\n    a')).toBe('if x:\n    |\n    a');
});

test('typing anything else leaves the text as typed, with the cursor after it', () => {
  const text = fc.string({ unit: fc.constantFrom(...'a (:"\n') });
  fc.assert(
    fc.property(text, text, text, (before, after, typed) => {
      const expected = insert(at(`${before}|${after}`), `${typed}a`);
      expect(applyTextChange(at(`${before}|${after}`), expected.text)).toEqual(expected);
    }),
    { seed: 1 },
  );
});

test.each([
  ['print(math.sq|)', 'math.sq'],
  ['größe.', 'größe.'],
  ['"a.b', ''],
  ['x # no', ''],
  ['1.', ''],
  ['f().a', ''],
])('the word at %j is %j', (marked, word) => expect(wordAtCursor(at(marked))).toBe(word));

test('completing, outdenting and sending keep the rest of the text', () => {
  expect(shown(withCompletion(at('f(math.sq|)'), 'sqrt'))).toBe('f(math.sqrt|)');
  expect(shown(outdent(at('if a:\n      b|')))).toBe('if a:\n  b|');
  expect(sourceOf(at('\r\n  if a:\r\n    b\r\n  '))).toBe('if a:\n  b');
  expect(sourceOf(at('  \n'))).toBe('');
});

test('a typed tab accepts the completion', () => {
  expect(applyTextChange(at('math.sq'), 'math.sq\t', 'sqrt')).toEqual(at('math.sqrt'));
});

test('a typed tab indents with spaces when there is no completion', () => {
  expect(applyTextChange(at('if x:\n'), 'if x:\n\t')).toEqual(at('if x:\n    '));
});
