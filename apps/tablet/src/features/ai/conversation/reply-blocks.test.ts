import fc from 'fast-check';
import { MarkdownIt } from 'react-native-markdown-display';
import { createReplyReader } from './reply-blocks';

function read(...pieces) {
  const reader = createReplyReader();
  for (const piece of pieces) {
    reader.push(piece);
    reader.blocks();
  }
  return reader.blocks();
}
const codeOf = (text) => read(text).filter((block) => block.kind === 'code');

it.each([
  ['leading indentation and blank lines', '```py\n    a\n\n\tb  \n```', '    a\n\n\tb  '],
  ['CRLF line ends', '```py\r\nif a:\r\n    b\r\n```\r\n', 'if a:\n    b'],
  ['a block inside a list', '1. Do:\n   ```py\n   if a:\n       b\n   ```', 'if a:\n    b'],
  ['a fence on the list marker', '- ```py\n  a\n  ```', 'a'],
  ['a fence in a docstring', '```py\n    """\n    ```\n    """\n```', '    """\n    ```\n    """'],
  ['a longer outer fence', '````PY title\n```\na\n```\n````', '```\na\n```'],
])('keeps code exact with %s', (_name, reply, code) => {
  expect(codeOf(reply)).toMatchObject([{ code, language: 'py', closed: true }]);
});

it('leaves a block open when its fence never comes', () => {
  expect(read('So:\n```py\ndef f(')).toMatchObject([
    { text: 'So:' },
    { code: 'def f(', closed: false },
  ]);
});

const replies = fc
  .array(
    fc.constantFrom('```', '```py', '````', '~~~', '``` a ```', '', 'word', 'é 🙂', '\tx', '  y'),
    {
      maxLength: 80,
      size: 'max',
    },
  )
  .map((lines) => `${lines.join('\n')}\n`);

it('finds the code that markdown-it finds', () => {
  const parser = MarkdownIt();
  const property = fc.property(replies, (reply) => {
    const fences = parser.parse(reply, {}).filter((token) => token.type === 'fence');
    expect(codeOf(reply).map((block) => block.code)).toEqual(
      fences.map((token) => token.content.replace(/\n$/, '')),
    );
  });
  fc.assert(property, { seed: 7 });
});

it('gives the same blocks however the reply is split', () => {
  const property = fc.property(replies, fc.integer({ min: 1, max: 9 }), (reply, size) => {
    expect(read(...reply.match(new RegExp(`[^]{1,${size}}`, 'g')))).toEqual(read(reply));
  });
  fc.assert(property, { seed: 7 });
});

it('cuts long prose into parts that never change again, and loses none of it', () => {
  const prose = `${'A paragraph.\n\n'.repeat(100)}${'- item\n'.repeat(200)}end`;
  const reader = createReplyReader();
  reader.push(prose);
  const before = reader.blocks();
  expect(before.map((block) => block.text).join('\n')).toBe(prose);
  expect(Math.max(...before.map((block) => block.lineCount))).toBeLessThanOrEqual(40);
  reader.push(' more');
  expect(reader.blocks().filter((block) => !before.includes(block))).toHaveLength(1);
});

it('keeps a long table in one part', () => {
  expect(read(`| a |\n|---|\n${'| 1 |\n'.repeat(100)}`)).toHaveLength(1);
});
