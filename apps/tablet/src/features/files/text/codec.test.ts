import fc from 'fast-check';
import { decodeText, encodeText } from './codec';
import { encodingSamples } from './first-part';

const utf8 = (text: string) => new Uint8Array(Buffer.from(text));

function edited(stored: string, edit: (text: string) => string) {
  const decoded = decodeText(utf8(stored))!;
  return Buffer.from(encodeText(edit(decoded.text), decoded)).toString();
}

test('each line of a mixed file keeps its own end, and new lines take the commonest', () => {
  const edit = (text: string) => text.replace('a', 'A').replace('c\n', '').replace('e', 'new\ne');
  expect(edited('a\nb\r\nc\r\n\td\re\r\nf\nlast', edit)).toBe('A\nb\r\n\td\rnew\r\ne\r\nf\nlast');
});

test('typing inside lines changes no other byte, whatever the line ends', () => {
  const line = fc.tuple(fc.constantFrom('\n', '\r\n', '\r'), fc.boolean());
  fc.assert(
    fc.property(fc.array(line), fc.constantFrom('', '\ufeff'), (lines, mark) => {
      const stored = mark + lines.map(([end, typed], at) => at + (typed ? '?' : '') + end).join('');
      const type = (text: string) => text.replaceAll('?', '?é🙂');
      expect(edited(stored, type)).toBe(type(stored));
    }),
    { seed: 5, numRuns: 300 },
  );
});

test('whatever is saved reads back as the same text', () => {
  const textOf = (...units: string[]) => fc.string({ unit: fc.constantFrom(...units) });
  fc.assert(
    fc.property(textOf('a', 'b', '\r', '\n'), textOf('a', 'b', '\n'), (stored, text) => {
      expect(decodeText(utf8(edited(stored, () => text)))!.text).toBe(text);
    }),
    { seed: 5, numRuns: 2000 },
  );
});

test('a character that the encoding lacks is named, not replaced', () => {
  const decoded = decodeText(Uint8Array.of(0xe9), 'windows-1252')!;
  expect(() => encodeText('é🙂', decoded)).toThrow(/“🙂” cannot be saved in Western/);
});

test('an encoding that would write untouched bytes back differently is not accepted', () => {
  expect(decodeText(Uint8Array.of(0x81, 0xe0), 'shift_jis')!.text).toBe('≒');
  expect(decodeText(Uint8Array.of(0x87, 0x90), 'shift_jis')).toBeNull();
});

test('samples show the first doubtful line in each encoding that can read it', () => {
  const samples = encodingSamples(new Uint8Array(Buffer.from('plain\ncaf\xe9\nmore', 'latin1')));
  expect(samples).toContainEqual({ encoding: 'windows-1252', sample: 'café' });
  expect(samples).toContainEqual({ encoding: 'windows-1251', sample: 'cafй' });
  expect(samples.map(({ encoding }) => encoding)).not.toContain('shift_jis');
});
