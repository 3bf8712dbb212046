import fc from 'fast-check';
import { installTestServices } from '../../../../../../test/fakes/services';
import { getServices } from '../../../services';
import { decodeStyle } from './ansi-style';
import { readOutputFile } from './output-file';
import { OutputLog } from './output-log';
import { OUTPUT_CAP_BYTES, Scrollback, type Output } from './scrollback';
import { plainText } from './span';
import { Terminal } from './terminal';
import { findTraceback, splitAtFrames } from './traceback';

type Chunk = string | ['stdout' | 'stderr' | 'system', string];

function show(...chunks: Chunk[]): Output {
  const scrollback = new Scrollback();
  const terminal = new Terminal(scrollback);
  for (const chunk of chunks) {
    if (typeof chunk === 'string') terminal.write('stdout', chunk, 0);
    else terminal.write(...chunk, 0);
  }
  return scrollback.getTail(terminal.getActiveSpans());
}

const spansOf = (output: Output) => output.blocks.flatMap((block) => block.spans);
const textOf = (output: Output) => plainText(spansOf(output));

function cut(text: string, sizes: number[]) {
  const characters = [...text];
  const chunks = [];
  for (let start = 0; start < characters.length;) {
    const size: number = sizes[chunks.length % sizes.length]!;
    chunks.push(characters.slice(start, (start += size)).join(''));
  }
  return chunks;
}

describe('the terminal', () => {
  test.each([
    ['a carriage return overwrites', '100%\r 5\n', ' 50%\n'],
    ['Windows line ends are line ends', 'a\r\nb\r\n', 'a\nb\n'],
    ['a backspace turns a spinner', 'wait |\b/\b-', 'wait -'],
    ['an emoji is overwritten whole', '🙂🙂\rx', 'x🙂'],
    ['the rest of a line can be erased', 'loading…\r\x1b[Kdone', 'done'],
    ['a whole line can be erased', 'loading…\x1b[2K\x1b[1Gdone', 'done'],
    ['ESC[2J clears the screen', 'old\nmenu\x1b[2J\x1b[Hnew\n', 'new\n'],
    ['a full reset clears the screen', 'old\n\x1bcnew', 'new'],
    ['ESC[H ESC[J clears the scrollback too', `${'old\n'.repeat(500)}\x1b[H\x1b[Jnew`, 'new'],
    ['cursor up overwrites earlier lines', 'a 1%\nb 1%\n\x1b[2Aa 2\nb 3\nend', 'a 2%\nb 3%\nend'],
    ['lines below the cursor are preserved', 'one\ntwo\nthree\x1b[2F1', '1ne\ntwo\nthree'],
    ['ESC[J erases the lines below the cursor', 'one\ntwo\nthree\x1b[F\x1b[J2', 'one\n2'],
    ['absolute positioning pads with spaces', '\x1b[3;4H@\x1b[1;2H*\x1b[Bv', ' *\n  v\n   @'],
    ['a saved cursor is restored', '0\nlog\x1b7\x1b[H9\x1b8 on', '9\nlog on'],
    ['cursor up is clamped to row 0', `${'x\n'.repeat(101)}\x1b[999Ay\x1b[J\x1b[9Az`, 'x\nx\nyz'],
    ['unsupported sequences are dropped', '\x1b[?25l\x1b[6n\x1b(Ba\x07\x1b[?25h', 'a'],
    ['a link keeps its text', '\x1b]8;;https://example.com\x1b\\site\x1b]8;;\x07', 'site'],
    ['a stray escape swallows nothing', 'a\x1b\nb\x1b]c\nd', 'a\nb]c\nd'],
  ])('%s', (_title, written, shown) => expect(textOf(show(written))).toBe(shown));

  test('colours last across lines until they are reset', () => {
    const spans = spansOf(show('\x1b[1;32mok\nfine\x1b[0m plain \x1b[38;5;208;44mhot'));
    expect(spans.map(({ text, style }) => [text, style && decodeStyle(style)])).toEqual([
      ['ok\nfine', { color: 2, background: null, decorations: ['bold'] }],
      [' plain ', ''],
      ['hot', expect.objectContaining({ color: 'rgb(255, 135, 0)', background: 4 })],
    ]);
  });

  test('stderr is appended below lines that stdout is overwriting', () => {
    expect(textOf(show('####\n####\x1b[H.', ['stderr', 'Error\n']))).toBe('.###\n####\nError\n');
  });

  test('a system message starts on its own line', () => {
    expect(textOf(show('50%', ['system', 'Stopped\n']))).toBe('50%\nStopped\n');
  });

  test('moving the cursor up and back preserves the text and the block boundaries', () => {
    const anyLine = fc.constantFrom('', 'a', '🙂é', 'x'.repeat(900), 'y'.repeat(5000));
    const anyLines = fc.array(anyLine, { maxLength: 150, size: 'max' });
    fc.assert(
      fc.property(anyLines, fc.nat(120), (lines, rowCount) => {
        const text = lines.map((line) => `${line}\n`).join('');
        expect(show(`${text}\x1b7\x1b[${rowCount}A\x1b8end`)).toEqual(show(`${text}end`));
      }),
      { seed: 5, numRuns: 60 },
    );
  });

  test('any chunking gives the same result', () => {
    const piece = fc.oneof(
      fc.constantFrom('\n', '\r', '\r\n', '\b', '\t', '\x1b', '\x1b[', '[', 'm', '\\', '\x07'),
      fc.constantFrom('\x1b[32m', '\x1b[0m', '\x1b[1;4m', '\x1b[38;2;1;2;3m', '\x1b]0;title'),
      fc.constantFrom('\x1b[K', '\x1b[1K', '\x1b[2K', '\x1b[3D', '\x1b[2C', '\x1b[5G'),
      fc.constantFrom('\x1b[A', '\x1b[30F', '\x1b[2B', '\x1b[H', '\x1b[3;4H', '\x1b[J', '\x1bc'),
      fc.constantFrom('x'.repeat(999), '🙂'.repeat(1700), 'é\n'.repeat(30)),
      fc.string({ unit: 'grapheme', maxLength: 6 }),
    );
    const stream = fc.constantFrom('stdout' as const, 'stderr' as const);
    const writes = fc.array(fc.tuple(stream, fc.array(piece)), { maxLength: 6 });
    const sizes = fc.array(fc.integer({ min: 1, max: 12 }), { minLength: 1 });
    fc.assert(
      fc.property(writes, sizes, (all, chunkSizes) => {
        const whole = all.map(([to, pieces]): Chunk => [to, pieces.join('')]);
        const chunked = all.flatMap(([to, pieces]) =>
          cut(pieces.join(''), chunkSizes).map((text): Chunk => [to, text]),
        );
        expect(show(...chunked)).toEqual(show(...whole));
      }),
      { seed: 2, numRuns: 300 },
    );
  });
});

describe('the cap', () => {
  test('keeps the tail, splits no character, and is set only above 1 MB', () => {
    const unit = fc.string({ unit: fc.constantFrom('a', 'é', '한', '🙂', '\n'), minLength: 1 });
    const parts = fc.array(fc.tuple(unit, fc.integer({ min: 1, max: 60_000 })), { maxLength: 5 });
    fc.assert(
      fc.property(parts, (all) => {
        const chunks = all.map(([text, times]) => text.repeat(times));
        const written = chunks.join('');
        const output = show(...chunks);
        const kept = textOf(output);
        expect(written.endsWith(kept)).toBe(true);
        expect(output.truncated).toBe(Buffer.byteLength(written) > OUTPUT_CAP_BYTES);
        expect(Buffer.byteLength(kept)).toBeLessThanOrEqual(OUTPUT_CAP_BYTES);
        expect(Buffer.byteLength(kept)).toBeGreaterThanOrEqual(
          output.truncated ? OUTPUT_CAP_BYTES * 0.98 : Buffer.byteLength(written),
        );
        expect(spansOf(output).some(({ text }) => /\p{Surrogate}/u.test(text))).toBe(false);
      }),
      { seed: 3, numRuns: 20 },
    );
  });

  test('exactly 1 MB is whole, and one byte more is not', () => {
    expect(show('x'.repeat(OUTPUT_CAP_BYTES)).truncated).toBe(false);
    expect(show('x'.repeat(OUTPUT_CAP_BYTES), 'y').truncated).toBe(true);
  });

  test('colour codes count, so a picture made of them is capped too', () => {
    const pixels = '\x1b[48;2;100;100;100m \x1b[48;2;200;200;200m '.repeat(50);
    expect(show(`${pixels}\n`.repeat(700)).truncated).toBe(true);
  });

  test('a progress line that is redrawn for long pushes nothing out', () => {
    const output = show('first\n', `\r${'#'.repeat(200)}`.repeat(6000));
    expect(textOf(output)).toBe(`first\n${'#'.repeat(200)}`);
  });
});

describe('the output file', () => {
  let path: string;
  beforeEach(async () => {
    jest.useFakeTimers();
    installTestServices();
    const { files } = getServices();
    await files.makeFolder(files.documentsFolder);
    path = `${files.documentsFolder}/output.jsonl`;
  });
  afterEach(() => jest.useRealTimers());

  test('holds what has arrived, unfinished line included, and ignores a torn last entry', async () => {
    const log = new OutputLog(path);
    for (const text of ['\x1b[32mok\x1b[0m\n1%', '\r2%', '\r3%\nName: ']) {
      log.write('stdout', text, 0);
      await jest.runAllTimersAsync();
      expect(await readOutputFile(path)).toEqual(log.read());
    }
    await getServices().files.append(path, Uint8Array.from(Buffer.from('{"version":1,"spa')));
    expect(textOf(await readOutputFile(path))).toBe('ok\n3%\nName: ');
  });

  test('is rewritten when saved lines are overwritten or cleared', async () => {
    const log = new OutputLog(path);
    for (const text of ['a 1\nb 1\n', '\x1b[2Aa 2', '\nb 2\n', '\x1b[2Jonly\n', 'more\n']) {
      log.write('stdout', text, 0);
      await jest.runAllTimersAsync();
      expect(await readOutputFile(path)).toEqual(log.read());
    }
    expect(textOf(log.read())).toBe('only\nmore\n');
  });

  test('stays bounded in a flood, and ends as the tail', async () => {
    const log = new OutputLog(path);
    const size = async () => (await getServices().files.stat(path))!.size;
    for (let round = 0; round < 10; round++) {
      log.write('stdout', `this line is from round ${round}\n`.repeat(15_000), round);
      await jest.runAllTimersAsync();
      expect(await size()).toBeLessThan(OUTPUT_CAP_BYTES * 2.3);
    }
    await log.close();
    const stored = await readOutputFile(path);
    expect(await size()).toBeLessThan(OUTPUT_CAP_BYTES * 1.2);
    expect(stored.truncated).toBe(true);
    expect(textOf(stored) === textOf(log.read())).toBe(true);
  });

  test('makes good a save that failed', async () => {
    const log = new OutputLog(path);
    jest.spyOn(getServices().files, 'append').mockRejectedValueOnce(new Error('full'));
    for (const text of ['one\n', 'two\n']) {
      log.write('stdout', text, 0);
      await jest.runAllTimersAsync();
    }
    expect(textOf(await readOutputFile(path))).toBe('one\ntwo\n');
  });

  test('names damage and shows the rest', async () => {
    await getServices().files.write(path, Uint8Array.from(Buffer.from('{"version":2}\n')));
    new OutputLog(path).write('stdout', 'kept\n', 0);
    await jest.runAllTimersAsync();
    expect(textOf(await readOutputFile(path))).toMatch(/damaged.*\nkept\n$/);
  });
});

describe('tracebacks', () => {
  const chained = `Traceback (most recent call last):
  File "main.py", line 2, in <module>
    {}["a"]
KeyError: 'a'

During handling of the above exception, another exception occurred:

Traceback (most recent call last):
  File "main.py", line 4, in <module>
    load()
  File "my lib/données.py", line 12, in load
    json.loads("")
    ^^^^^^^^^^^^^^
  File "/lib/python3.12/json/decoder.py", line 355, in raw_decode
  File "<string>", line 1, in <module>
json.decoder.JSONDecodeError: Expecting value: line 1
Note: more
`;

  test('the last one is found with its chain, its class and its innermost project line', () => {
    expect(findTraceback(show('out\n', ['stderr', `a warning\n${chained}`]))).toEqual({
      text: chained.trimEnd(),
      exception: 'JSONDecodeError',
      path: 'my lib/données.py',
      line: 12,
    });
  });

  test.each([
    ['SyntaxError', '  File "main.py", line 3\n    if x\n        ^\nSyntaxError: expected\n'],
    [
      'ExceptionGroup',
      '  + Exception Group Traceback (most recent call last):\n  |   File "main.py", line 3, in <module>\n  | ExceptionGroup: all (1 sub-exception)\n',
    ],
  ])('%s is found', (exception, text) => {
    expect(findTraceback(show(['stderr', text]))).toMatchObject({ exception, line: 3 });
  });

  test('ordinary output is neither a traceback nor a link', () => {
    expect(findTraceback(show(chained, ['stderr', 'usage: main.py\n']))).toBeNull();
    expect(splitAtFrames(spansOf(show(chained)))).toHaveLength(1);
  });

  test('only frames in the project become links, and no text is lost', () => {
    const passages = splitAtFrames(spansOf(show(['stderr', chained])));
    expect(passages.flatMap(({ frame }) => frame?.line ?? [])).toEqual([2, 4, 12]);
    expect(plainText(passages.flatMap(({ spans }) => spans))).toBe(chained);
  });
});
