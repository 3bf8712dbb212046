import { recordingContext, scriptedSystemModel } from '../../../test/fakes/ai';
import { wrapSystemModel } from './system-model';

const failure = (code) => Object.assign(new Error('native detail'), { code });

function run(script, overrides) {
  const model = scriptedSystemModel(script);
  const recording = recordingContext(overrides);
  const outcome = wrapSystemModel(model.native)
    .generate('newest', recording.context)
    .catch((error) => error.code);
  return { ...model, ...recording, outcome };
}

it('forgets the oldest exchanges until the rest fits', async () => {
  const history = ['old', 'recent'].map((word) => ({ prompt: word, reply: 'ok' }));
  const { outcome, listeners } = run(
    async (prompt, snapshot) => {
      if (prompt.includes('old')) throw failure('too-large');
      snapshot(prompt);
      return true;
    },
    { history },
  );
  expect((await outcome).text).toBe('## user\nrecent\n\n## assistant\nok\n\n## user\nnewest');
  expect(listeners.size).toBe(0);
});

it.each([
  [20_000, 1],
  [300_000, 0],
])('refuses a file of %d characters after %d tries, unaccepted', async (size, tries) => {
  const script = jest.fn(() => Promise.reject(failure('too-large')));
  const { outcome, acceptedAt } = run(script, { file: { path: 'a.py', text: 'x'.repeat(size) } });
  expect(await outcome).toBe('too-large');
  expect(script).toHaveBeenCalledTimes(tries);
  expect(acceptedAt).toEqual([]);
});

it('marks a reply as cut short when the window fills part-way', async () => {
  const { outcome } = run(async (_prompt, snapshot) => {
    snapshot('def f(');
    throw failure('too-large');
  });
  expect(await outcome).toEqual({ text: 'def f(', complete: false });
});

it('does not call a reply whole if the model rewrote what was shown', async () => {
  const { outcome } = run(async (_prompt, snapshot) => {
    ['a = 1', 'b = 2'].forEach(snapshot);
    return true;
  });
  expect(await outcome).toEqual({ text: 'a = 1', complete: false });
});

it.each([
  ['refused', 'refused'],
  ['unavailable', 'unavailable'],
  ['EUNSPECIFIED', 'provider-fault'],
])('reports the native code %s as %s', async (native, reported) => {
  expect(await run(() => Promise.reject(failure(native))).outcome).toBe(reported);
});

it('stops the model when the request is cancelled', async () => {
  const { outcome, cancel, cancelled } = run(() => new Promise(() => undefined));
  cancel();
  expect(await outcome).toBe('cancelled');
  expect(cancelled).toHaveLength(1);
});
