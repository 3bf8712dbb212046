import { execFile } from 'node:child_process';
import path from 'node:path';

export const repository = path.resolve(import.meta.dirname, '../..');
export const app = path.join(repository, 'apps/tablet');
export const output = path.join(repository, 'build/check');

/** Resolves to what the command printed, or rejects with that if it fails. */
export function run(command: string, args: string[], cwd = repository): Promise<string> {
  return new Promise((resolve, reject) => {
    execFile(command, args, { cwd, maxBuffer: 2 ** 28 }, (error, stdout, stderr) => {
      if (error) reject(new Error(`${stdout}${stderr}`.trim() || error.message));
      else resolve(stdout);
    });
  });
}

export function failOn(problems: string[]): void {
  if (problems.length > 0) throw new Error(problems.join('\n'));
}
