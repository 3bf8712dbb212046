// Everything that needs more than Node: the C++ core, the Python runner and the platform shells.
import { spawnSync } from 'node:child_process';

import { buildHost, PACKAGE_FOLDER, runTool } from '../packages/python-runtime/scripts/build.mts';

const TOOLS = ['git', 'cmake', 'ruff', 'mypy', 'ktlint', 'kotlinc', 'java', 'ruby'];
const JEST = ['jest', '--config', 'test/native/jest.config.js', '--maxWorkers=3'];
/** The suites that between them reach all of the core. */
const SANITIZED_SUITES = 'test/native/(contract|guard|host|resilience|soak).test';

const failures: string[] = [];

function step(name: string, [command = '', ...args]: string[], env = {}, cwd = '.'): void {
  console.log(`\n${name}`);
  const options = { cwd, env: { ...process.env, ...env }, stdio: 'inherit' } as const;
  if (spawnSync(command, args, options).status !== 0) failures.push(name);
}

try {
  const missing = TOOLS.filter((tool) => spawnSync('sh', ['-c', `command -v ${tool}`]).status);
  if (missing.length > 0) throw new Error(`Needed on PATH, and not found: ${missing.join(', ')}.`);
  const host = buildHost();

  const pythonFiles = runTool('git', ['ls-files', '*.py', '*.pyi']).trimEnd().split('\n');
  const ruffArgs = ['--config', `${PACKAGE_FOLDER}/pyproject.toml`, ...pythonFiles];
  step('Python lint', ['ruff', 'check', ...ruffArgs]);
  step('Python format', ['ruff', 'format', '--check', ...ruffArgs]);
  step('Python types', ['mypy', '--strict', 'python'], {}, PACKAGE_FOLDER);
  step('Native tests', ['npx', ...JEST], { COILPAD_HOST: host });
  step('Native tests under sanitizers', ['npx', ...JEST, SANITIZED_SUITES], {
    COILPAD_HOST: buildHost('sanitized'),
    COILPAD_RUNTIMES: 'ios',
    COILPAD_SANITIZED: '1',
  });
  if (failures.length > 0) throw new Error(`\nFailed: ${failures.join(', ')}.`);
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
