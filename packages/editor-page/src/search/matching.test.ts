import { compile, describeMatches } from './matching';

function search(text, options, limit = 99) {
  const query = { matchCase: false, wholeWord: false, regex: false, ...options };
  return describeMatches(text, query, compile(query), limit);
}

test.each([
  ['a.b aXb', { text: 'A.B' }, ['a.b']],
  ['cafe\u0301 caf\u00e9', { text: 'caf\u00e9' }, ['cafe\u0301', 'caf\u00e9']],
  ['über ber _ber', { text: 'ber', wholeWord: true }, ['ber']],
  ['index in', { text: 'in|index', wholeWord: true, regex: true }, ['index', 'in']],
  ['a-b {', { text: 'a\\-b {', regex: true }, ['a-b {']],
  ['a\nb', { text: '^', regex: true }, ['', '']],
  ['a', { text: '' }, []],
])('in %j, %j matches %j', (text, query, found) => {
  expect(search(text, query).map((match) => match.text)).toEqual(found);
});

test.each([
  ['$2-$1', 'b-a'],
  ['$<first>$&$$1', 'aab$1'],
  ['$10$9', 'a0$9'],
  ['\\n\\\\n', '\n\\n'],
])('expands the replacement %j', (replacement, expanded) => {
  expect(search('ab', { text: '(?<first>a)(b)', regex: true, replacement })[0].replacement).toBe(
    expanded,
  );
});

test('a match has its place and its line, up to the limit', () => {
  expect(search('\n  one two\ntwo', { text: 'two' }, 1)).toEqual([
    { from: 7, to: 10, line: 2, column: 7, before: 'one ', text: 'two', after: '' },
  ]);
});
