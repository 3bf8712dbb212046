import { EditorState } from '@codemirror/state';
import fc from 'fast-check';
import { carriedInto, checkpoints } from './context';
import { mask, scanLine } from './scan';
import { openCall } from './structure';
import { tokenizeLine } from './tokens';

const PIECES = [
  '"',
  "'",
  '"""',
  "'''",
  'f',
  'rb',
  '\\',
  '{',
  '}',
  '#',
  ' ',
  'x',
  '\n',
  '\n'.repeat(40),
];
const source = fc
  .array(fc.constantFrom(...PIECES), { maxLength: 40, size: 'max' })
  .map((pieces) => pieces.join(''));

test.each([
  ['a = "#" # it\'s', 'a = """       '],
  [String.raw`r'\'' + b"x"`, `""""" + ''''`],
  ['f"{{a}} {b["k"]:#x}"', '"""""""""b["""]:""""'],
  ['"""a\n(b""" + c', '""""""""""' + ' + c'],
  ['"open\nx', '"""""\nx'],
  ['if"a"', 'if"""'],
])('masks %j', (text, masked) => expect(mask(text)).toBe(masked));

test('the stretches of any line cover it once, in order', () => {
  fc.assert(
    fc.property(source, (text) => {
      let open = null;
      for (const line of text.split('\n')) {
        let end = 0;
        const unvisited = scanLine(line, open);
        open = scanLine(line, open, (_stretch, from, to) => {
          end = from === end && to >= from ? to : NaN;
        });
        if (end !== line.length || open?.quote !== unvisited?.quote) return false;
      }
      return true;
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('checkpoints agree with a scan from the top after any edits', () => {
  fc.assert(
    fc.property(source, fc.array(fc.tuple(fc.nat(), fc.nat(5), source, fc.nat())), (doc, edits) => {
      let state = EditorState.create({ doc, extensions: checkpoints });
      for (const [place, length, insert, probe] of edits) {
        const from = place % (state.doc.length + 1);
        state = state.update({
          changes: { from, to: Math.min(from + length, state.doc.length), insert },
        }).state;
        const earlier = state.doc.toJSON().slice(0, probe % state.doc.lines);
        expect(carriedInto(state, earlier.length + 1)).toEqual(
          earlier.reduce((open, line) => scanLine(line, open), null),
        );
      }
    }),
    { seed: 2 },
  );
});

test.each([
  ['class cart(Base): x1 = 0x1F', 'keyword:class type:cart type:Base number:0x1F'],
  ['match = re.match(self.list)', 'function:match tag:self'],
  ['  match größe(): # if', 'keyword:match function:größe comment:# if'],
  ['f"a{len(b)}"', 'string:f"a{ function:len string:}"'],
])('colours %j', (line, expected) => {
  const tokens = [];
  tokenizeLine(line, null, (kind, from, to) => tokens.push(`${kind}:${line.slice(from, to)}`));
  expect(tokens.join(' ')).toBe(expected);
});

test.each([
  ['a.b(1).c("x,(", [1, 2', { callee: 'a.b(1).c', argument: 1, keyword: null }],
  ['print(\n    1,\n    end=', { callee: 'print', argument: 1, keyword: 'end' }],
  ['def f(a, ', null],
  ['if (a', null],
  ['f(1\nx = ', null],
])('finds the open call in %j', (text, call) => {
  expect(openCall(mask(text))).toEqual(call && expect.objectContaining(call));
});
