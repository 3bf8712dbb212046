import { Terminal as Xterm } from '@xterm/xterm';
import fc from 'fast-check';
import { Scrollback } from './scrollback';
import { plainText } from './span';
import { Terminal } from './terminal';

/** xterm.js stores a fixed grid, so trailing spaces and trailing empty lines are not comparable. */
function trimTrailingWhitespace(text: string) {
  return text.replace(/ +$/gm, '').trimEnd();
}

function renderWithConsole(input: string) {
  const scrollback = new Scrollback();
  const terminal = new Terminal(scrollback);
  terminal.write('stdout', input, 0);
  const { blocks } = scrollback.getTail(terminal.getActiveSpans());
  return trimTrailingWhitespace(plainText(blocks.flatMap((block) => block.spans)));
}

async function renderWithXterm(input: string) {
  const xterm = new Xterm({ rows: 100, cols: 400, convertEol: true });
  await new Promise<void>((resolve) => xterm.write(input, resolve));
  const buffer = xterm.buffer.active;
  const lines = Array.from({ length: buffer.length }, (_, index) =>
    buffer.getLine(index)!.translateToString(true),
  );
  xterm.dispose();
  return trimTrailingWhitespace(lines.join('\n'));
}

test('cursor movement and erasure give the same text as xterm.js', async () => {
  const anyToken = fc.oneof(
    fc.constantFrom('a', 'bc', 'données', ' ', '\x1b[31m', '\x1b[0m'),
    fc.constantFrom('\n', '\r', '\b', 'x\ny'),
    fc.constantFrom('\x1b[A', '\x1b[3A', '\x1b[2B', '\x1b[4C', '\x1b[2D', '\x1b[E', '\x1b[2F'),
    fc.constantFrom('\x1b[5G', '\x1b[H', '\x1b[25;4H', '\x1b[;3f', '\x1b7', '\x1b8'),
    fc.constantFrom('\x1b[K', '\x1b[1K', '\x1b[2K', '\x1b[J', '\x1b[2J\x1b[H'),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(anyToken, { maxLength: 35, size: 'max' }), async (tokens) => {
      const input = tokens.join('');
      expect(renderWithConsole(input)).toBe(await renderWithXterm(input));
    }),
    { seed: 6, numRuns: 300 },
  );
});
