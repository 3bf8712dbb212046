import { cleanKey, keyEnding, keyProblem } from './keys';

it('trims what pasting adds to a key', () => {
  expect(cleanKey('\ufeff \u200bsk-abc_123\u00a0\r\n')).toBe('sk-abc_123');
});

it.each([
  ['', /Paste a key/],
  ['Bearer sk-abc', /no spaces/],
  ['sk-abc…', /accented/],
  ['k'.repeat(1001), /too long/],
])('says what is wrong with bad key %#', (key, message) => {
  expect(keyProblem(key)).toMatch(message);
});

it('shows the last four characters, unless they are the whole key', () => {
  expect(keyEnding('sk-abc_123')).toBe('_123');
  expect(keyEnding('1234')).toBe('');
});
