import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  renameSync,
  rmSync,
} from 'node:fs';
import { join } from 'node:path';

export const PACKAGE_FOLDER = join(import.meta.dirname, '..');
const BUILD_FOLDER = join(PACKAGE_FOLDER, 'build');

const FLAGS = {
  release: '-O2 -DNDEBUG',
  sanitized: '-g1 -fsanitize=address,undefined -fno-sanitize-recover=all',
};

/** Returns what the tool printed. Throws with the tool's name if it is missing or fails. */
export function runTool(command: string, args: string[], name = command): string {
  const { error, status, stdout, stderr } = spawnSync(command, args, { encoding: 'utf8' });
  if (error) throw new Error(`${name} is needed, and was not found.`);
  if (status !== 0) throw new Error(`${name} failed:\n${stdout}${stderr}`);
  return stdout;
}

/** The path of Python 3.12, from `COILPAD_PYTHON` or PATH. */
export function findPython(): string {
  const name = 'Python 3.12 with its headers (python3.12 on PATH, or COILPAD_PYTHON)';
  const check = `
import os, sys, sysconfig
if sys.version_info[:2] != (3, 12): sys.exit("This is Python " + sys.version)
if not os.path.exists(sysconfig.get_path("include") + "/Python.h"): sys.exit("Python.h is missing")
print(os.path.realpath(sys.executable))`;
  return runTool(process.env.COILPAD_PYTHON || 'python3.12', ['-c', check], name).trim();
}

/** Builds the desktop host unless it is up to date, and returns its path. */
export function buildHost(variant: keyof typeof FLAGS = 'release'): string {
  const python = findPython();
  runTool(python, ['-m', 'compileall', '-q', join(PACKAGE_FOLDER, 'python')]);

  const hash = createHash('sha256').update([python, PACKAGE_FOLDER, FLAGS[variant]].join('\n'));
  for (const folder of ['cpp', 'desktop'].map((name) => join(PACKAGE_FOLDER, name))) {
    for (const name of readdirSync(folder).sort()) hash.update(readFileSync(join(folder, name)));
  }
  const prefix = `python-host-${variant}-`;
  const host = join(BUILD_FOLDER, prefix + hash.digest('hex').slice(0, 12));
  if (existsSync(host)) return host;

  console.error(`Building the Python host (${variant})`);
  runTool(process.env.CXX || 'c++', ['--version'], 'A C++ compiler (c++ on PATH, or CXX)');
  mkdirSync(BUILD_FOLDER, { recursive: true });
  const outdated = readdirSync(BUILD_FOLDER).filter((name) => name.startsWith(prefix));
  for (const name of outdated) rmSync(join(BUILD_FOLDER, name), { force: true });
  // A folder of its own, so that two commands can build at once.
  const work = mkdtempSync(join(BUILD_FOLDER, 'cmake-'));
  try {
    const settings = [`-DPython3_EXECUTABLE=${python}`, `-DCMAKE_CXX_FLAGS=${FLAGS[variant]}`];
    runTool('cmake', ['-S', join(PACKAGE_FOLDER, 'desktop'), '-B', work, ...settings], 'CMake');
    runTool('cmake', ['--build', work, '--parallel'], 'CMake');
    renameSync(join(work, 'python-host'), host);
  } finally {
    rmSync(work, { recursive: true });
  }
  return host;
}
