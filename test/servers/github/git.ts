import { execFileSync } from 'node:child_process';
import { mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { devNull } from 'node:os';
import { dirname, join, relative } from 'node:path';

/** Keeps the developer's own git settings out of the tests. */
export const GIT_ENVIRONMENT = {
  PATH: process.env.PATH,
  GIT_CONFIG_GLOBAL: devNull,
  GIT_CONFIG_NOSYSTEM: '1',
  GIT_AUTHOR_NAME: 'Elsewhere',
  GIT_AUTHOR_EMAIL: 'elsewhere@example.com',
  GIT_COMMITTER_NAME: 'Elsewhere',
  GIT_COMMITTER_EMAIL: 'elsewhere@example.com',
};

export function gitBytes(folder: string, args: string[], input?: string): Buffer {
  return execFileSync('git', args, {
    cwd: folder,
    env: GIT_ENVIRONMENT,
    input,
    maxBuffer: Infinity,
    stdio: 'pipe',
  });
}

export function git(folder: string, ...args: string[]): string {
  return gitBytes(folder, args).toString().trim();
}

/** Null where git says no. */
export function tryGit(folder: string, ...args: string[]): string | null {
  try {
    return git(folder, ...args);
  } catch {
    return null;
  }
}

/** Contents by path. Null deletes. */
export type Edits = Record<string, string | Uint8Array | null>;

export function editFolder(folder: string, edits: Edits): void {
  for (const [path, content] of Object.entries(edits)) {
    const target = join(folder, path);
    if (content === null) {
      rmSync(target, { recursive: true });
    } else {
      mkdirSync(dirname(target), { recursive: true });
      writeFileSync(target, content);
    }
  }
}

export function readWorkTree(folder: string, encoding: BufferEncoding): Record<string, string> {
  const paths = readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => relative(folder, join(entry.parentPath, entry.name)))
    .filter((path) => !path.startsWith('.git/'));
  return Object.fromEntries(
    paths.map((path) => [path, readFileSync(join(folder, path), encoding)]),
  );
}
