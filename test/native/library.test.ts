import { parseArguments } from '../../apps/tablet/src/features/jobs/arguments';
import { examplesIn, type Example } from '../library/examples';
import { py, useCore } from './support';

const python = useCore();

/** Runs an example as a reader would, and gives what the console shows, typed answers included. */
async function run({ code, files, input, arguments: typedArguments }: Example) {
  const inputFiles = Object.keys(files).filter((path) => path.startsWith('inputs/'));
  const job = await python.start(
    { ...files, 'main.py': code },
    { ...parseArguments(typedArguments), options: { inputFiles } },
  );
  const answers = input.match(/.*\n/g) ?? [];
  for (const [index, answer] of answers.entries()) {
    await job.until(() => job.waits.length > index);
    python.runtime.sendInput(job.id, answer);
  }
  python.runtime.endInput(job.id);
  const { exitCode } = await job.ended;

  const shown = job.events.map((event) => {
    if ('waiting' in event) return answers.shift();
    return 'stream' in event && event.stream === 'stdout' ? event.text : '';
  });
  const error = exitCode === 0 ? '' : /.*\n$/.exec(job.stderr)?.[0];
  return { output: shown.join(''), error };
}

test.each(examplesIn('python'))('$name prints what the article says', async (example) => {
  expect(await run(example)).toEqual({ output: example.output, error: example.error });
});

for (const { name, code, files } of examplesIn('pycon'))
  test(`${name} goes at the prompt as the article says`, async () => {
    const job = await python.run(
      {
        ...files,
        'session.txt': code,
        'check_session.py': py`
        import doctest
        result = doctest.testfile("session.txt", module_relative=False)
        print(result.failed, "failed" if result.attempted else "found")
      `,
      },
      { entry: 'check_session.py' },
    );
    expect(job.stdout + job.stderr).toBe('0 failed\n');
  });
