import { expect, test } from '../fixtures';

const SCRIPT = `
import os
with open("inputs/big.csv") as big:
    print(big.readline().strip(), os.path.getsize(big.name))
os.makedirs("out/deep")
with open("out/deep/draft", "w") as file:
    for number in range(2000):
        print(number, file=file, flush=True)
os.replace("out/deep/draft", "old.txt")
print("stuck", flush=True) or sum(range(10**15))
`;

test('a script fetches only what it reads, and its writes outlive a killed worker', async ({
  app,
  page,
}) => {
  await app.launch({ projects: { demo: { 'main.py': SCRIPT, 'old.txt': 'old', 'inputs/': '' } } });

  const result = await page.evaluate(async () => {
    const { files, python } = window.coilpad.services;
    const folder = await window.coilpad.projectFolder('demo');
    await files.write(
      `${folder}/inputs/big.csv`,
      new TextEncoder().encode('a,b\n'.repeat(10_000_000)),
    );
    let bytesRead = 0;
    const read = files.read.bind(files);
    files.read = async (path, range) => {
      const bytes = await read(path, range);
      bytesRead += bytes.length;
      return bytes;
    };

    let output = '';
    const exit = await new Promise((resolve) => {
      python.subscribe((events) => {
        for (const event of events) {
          if ('exitCode' in event) resolve(event);
          else if ('text' in event) output += event.text;
        }
        if (output.endsWith('stuck\n')) setTimeout(() => python.stop('a'), 200);
      });
      void python.start('a', 'main.py', [], folder, { inputFiles: ['inputs/big.csv'] });
    });
    return { output, exit, bytesRead };
  });

  expect(result.output).toContain('a,b 40000000\nstuck\n');
  expect(result.exit).toMatchObject({ stopped: true });
  expect(result.bytesRead).toBeLessThan(5_000_000);
  await app.restart();
  expect((await app.readFile('demo', 'old.txt'))?.split('\n')).toHaveLength(2001);
});
