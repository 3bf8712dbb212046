import { highlightCode, highlightLines } from './highlight';

const joinSpans = (spans) => spans.map((span) => span.text).join('');

test.each([
  ['py', '\tif a < b:\n\n\t\tprint("&amp;")  '],
  ['js', 'const a = `${b}`;'],
  ['html', '<style>p { color: red }</style>'],
  ['css', 'p { color: red }'],
  ['json', '{"a": 1}'],
])('%s is highlighted with its text unchanged', (language, code) => {
  const spans = highlightCode(code, language);
  expect(spans.some((span) => span.role !== null)).toBe(true);
  expect(joinSpans(spans)).toBe(code);
});

test('a very long line is truncated without splitting a surrogate pair', () => {
  const spans = highlightCode(`x${'🙂'.repeat(5000)}\nend`, 'text');
  expect(joinSpans(spans)).toBe(`x${'🙂'.repeat(249)}…\nend`);
});

test('a multi-line string keeps its role on each line', () => {
  expect(highlightLines('"""if\n\nelse"""', 'python')).toEqual([
    [{ text: '"""if', role: 'string' }],
    [],
    [{ text: 'else"""', role: 'string' }],
  ]);
});
