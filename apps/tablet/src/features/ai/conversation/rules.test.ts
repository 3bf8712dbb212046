import fc from 'fast-check';
import { historyOf, PROMPT_LIMIT_CHARACTERS, withFixRequest, withoutRetried } from './rules';

const turn = (prompt, reply, status = 'complete') => ({ prompt, reply, status });
const prompts = (list) => list.map((item) => item.prompt);

it('leaves failed and unanswered turns out of the history', () => {
  const turns = [
    turn('a', '1'),
    turn('b', 'half', 'failed'),
    turn('c', '', 'stopped'),
    turn('d', 'half', 'cut-short'),
  ];
  expect(prompts(historyOf(turns))).toEqual(['a', 'd']);
});

it('drops the oldest exchanges of a long chat, but never the newest', () => {
  const long = 'x'.repeat(90_000);
  expect(prompts(historyOf(['a', 'b', 'c'].map((name) => turn(name, long))))).toEqual(['b', 'c']);
  expect(prompts(historyOf([turn('a', '1'), turn('b', long.repeat(3))]))).toEqual(['b']);
});

it('lets a retry replace only an unsuccessful turn with the same prompt', () => {
  expect(withoutRetried([turn('a', '', 'failed')], 'a')).toHaveLength(0);
  expect(withoutRetried([turn('a', '', 'failed')], 'b')).toHaveLength(1);
  expect(withoutRetried([turn('a', '1')], 'a')).toHaveLength(1);
});

it('fits any traceback in the prompt once, with both its ends and what was typed', () => {
  const property = fc.property(fc.nat(3000), fc.nat(6000), (typedLength, middleLength) => {
    const typed = 'q'.repeat(typedLength);
    const traceback = `Traceback\n${'🙂'.repeat(middleLength)}\nValueError: no`;
    const prompt = withFixRequest(typed, traceback);
    expect(prompt.length).toBeLessThanOrEqual(PROMPT_LIMIT_CHARACTERS);
    expect(prompt.startsWith(typed) && prompt.isWellFormed()).toBe(true);
    expect(prompt).toMatch(/Traceback\n[^]*ValueError: no$/);
    expect(withFixRequest(prompt, traceback)).toBe(prompt);
  });
  fc.assert(property, { seed: 7 });
});
