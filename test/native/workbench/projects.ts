import { py, type TestPython } from '../support';
import type { Files } from '../support/driver';
import { messagesOf, openSession } from './session';

export function packagesContract(python: TestPython) {
  test('a project’s packages show in its jobs and in no other’s', async () => {
    const source = 'import greet\nprint(greet.WORD)';
    const first = await python.run({
      'main.py': `${source}\nfrom importlib.metadata import version\nprint(version("greet"))`,
      '.packages/greet/greet/__init__.py': 'from words import WORD',
      '.packages/greet/greet-1.2.dist-info/METADATA': 'Name: greet\nVersion: 1.2\n',
      '.packages/words/words.py': 'WORD = "hello"',
    });
    expect(first.stdout).toBe('hello\n1.2\n');
    const second = await python.run(source);
    expect(second.stderr).toContain("No module named 'greet'");
    expect(second.system).toMatch(/named greet.*wheel.*Packages/);
  });

  test('two packages share a namespace package', async () => {
    const job = await python.run({
      'main.py': 'from acme import gears, springs\nprint(gears.COUNT + springs.COUNT)',
      '.packages/acme-gears/acme/gears.py': 'COUNT = 1',
      '.packages/acme-springs/acme/springs/__init__.py': 'COUNT = 2',
    });
    expect(job.stdout).toBe('3\n');
  });
}

export function unitTestsContract(python: TestPython) {
  const runTests = (files: Files) => python.run(files, { entry: '', options: { mode: 'tests' } });
  const oneTest = (name: string, body: string) =>
    `import unittest\nclass ${name}(unittest.TestCase):\n  def test_it(self): ${body}\n`;

  test('finds every test, and gives each result its line', async () => {
    const job = await runTests({
      'maths.py': 'def half(n):\n    return n / 2',
      'main.py': `${oneTest('Inline', 'pass')}unittest.main()`,
      'test.py': 'input("a scratch script")',
      'pack/__init__.py': 'ONE = 1',
      'pack/test_maths.py': oneTest('Packaged', 'from . import ONE'),
      'test_broken.py': 'class Broken:\n  def (',
      '.packages/other/test_other.py': oneTest('Foreign', 'pass'),
      'tests/test_maths.py': py`
        import unittest
        from maths import half
        class Half(unittest.TestCase):
            def test_even(self):
                self.assertEqual(half(4), 2)
            def test_many(self):
                for n in (2, 3):
                    with self.subTest(n=n):
                        self.assertEqual(half(n), 1)
            def test_text(self):
                half("a")
            @unittest.skip("later")
            def test_zero(self): pass
      `,
    });
    const results = messagesOf(job, 'test-result').map(({ result }) => result);
    expect(
      results.map(({ outcome, name, place }) => `${outcome} ${name} ${place?.path}:${place?.line}`),
    ).toEqual([
      'error test_broken.py test_broken.py:2',
      'passed Inline.test_it main.py:3',
      'passed Packaged.test_it pack/test_maths.py:3',
      'passed Half.test_even tests/test_maths.py:4',
      'failed Half.test_many (n=3) tests/test_maths.py:9',
      'error Half.test_text maths.py:2',
      'skipped Half.test_zero tests/test_maths.py:12',
    ]);
    expect(results[4]?.message).toBe('AssertionError: 1.5 != 1');
    expect(messagesOf(job, 'tests-found')).toMatchObject([{ count: 7 }]);
    expect([job.stdout, job.exit?.exitCode]).toEqual(['3 passed, 3 failed, 1 skipped\n', 1]);
    expect(job.stderr).toContain('File "tests/test_maths.py", line 9');
  });

  test('Stop at a breakpoint() in a test runs no other test', async () => {
    const files = { 'test_a.py': oneTest('A', 'breakpoint()'), 'test_b.py': oneTest('B', 'pass') };
    const session = await openSession(python, files, { mode: 'tests' }, '');
    expect(await session.nextPlace()).toBe('A.test_it:3');
    expect(await session.stop()).toMatchObject({ stopped: true, exitCode: 130 });
    expect(messagesOf(session.job, 'test-result')).toEqual([]);
  });

  test('succeeds only if there are tests and all pass', async () => {
    expect((await runTests({ 'a_test.py': oneTest('A', 'pass') })).exit?.exitCode).toBe(0);
    const none = await runTests({ 'main.py': 'print("ran")' });
    expect([none.stdout, none.exit?.exitCode]).toEqual(['', 5]);
  });
}
