import fc from 'fast-check';
import { buildHistory, PROMPT_LIMIT_CHARACTERS, appendFixRequest, withoutRetried } from './rules';

const createTurn = (prompt, reply, status = 'complete') => ({ prompt, reply, status });
const listPrompts = (list) => list.map((item) => item.prompt);

it('leaves failed and unanswered turns out of the history', () => {
  const turns = [
    createTurn('a', '1'),
    createTurn('b', 'half', 'failed'),
    createTurn('c', '', 'stopped'),
    createTurn('d', 'half', 'cut-short'),
  ];
  expect(listPrompts(buildHistory(turns, 'openai'))).toEqual(['a', 'd']);
});

it('drops the oldest exchanges of a long chat', () => {
  const turns = ['a', 'b', 'c'].map((prompt) => createTurn(prompt, 'x'.repeat(90_000)));
  expect(listPrompts(buildHistory(turns, 'openai'))).toEqual(['b', 'c']);
});

it('keeps the newest exchange even if it exceeds the history limit', () => {
  const turns = [createTurn('a', '1'), createTurn('b', 'x'.repeat(270_000))];
  expect(listPrompts(buildHistory(turns, 'openai'))).toEqual(['b']);
});

it.each([
  ['openai', ['cloud']],
  ['ondevice', ['cloud', 'local']],
])('keeps on-device exchanges on the device: %s receives %j', (recipient, expected) => {
  const turns = [
    { ...createTurn('cloud', '1'), provider: 'gemini' },
    { ...createTurn('local', '2'), provider: 'ondevice' },
  ];
  expect(listPrompts(buildHistory(turns, recipient))).toEqual(expected);
});

it('lets a retry replace only an unsuccessful turn with the same prompt', () => {
  expect(withoutRetried([createTurn('a', '', 'failed')], 'a')).toHaveLength(0);
  expect(withoutRetried([createTurn('a', '', 'failed')], 'b')).toHaveLength(1);
  expect(withoutRetried([createTurn('a', '1')], 'a')).toHaveLength(1);
});

it('fits any traceback in the prompt once, with both its ends and what was typed', () => {
  const property = fc.property(fc.nat(3000), fc.nat(6000), (typedLength, middleLength) => {
    const typed = 'q'.repeat(typedLength);
    const traceback = `Traceback\n${'🙂'.repeat(middleLength)}\nValueError: no`;
    const prompt = appendFixRequest(typed, traceback);
    expect(prompt.length).toBeLessThanOrEqual(PROMPT_LIMIT_CHARACTERS);
    expect(prompt.startsWith(typed) && prompt.isWellFormed()).toBe(true);
    expect(prompt).toMatch(/Traceback\n[^]*ValueError: no$/);
    expect(appendFixRequest(prompt, traceback)).toBe(prompt);
  });
  fc.assert(property, { seed: 7 });
});
