import { existsSync, mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { editFolder, git, readWorkTree, tryGit, type Edits } from './git';

/** Real bare repositories, named without their owner, and what a test does to them with git. */
export function createRepositories() {
  const root = mkdtempSync(join(tmpdir(), 'coilpad-github-'));
  const privacy = new Map<string, boolean>();

  /** Made at first use, so that a test can list hundreds cheaply. */
  function folderOf(name: string): string {
    const folder = join(root, `${name}.git`);
    if (!existsSync(folder)) {
      git(root, 'init', '--bare', '--template=', '--initial-branch=main', folder);
    }
    return folder;
  }

  function clone(name: string, ...options: string[]): string {
    const folder = mkdtempSync(join(root, 'clone-'));
    git(root, 'clone', '--template=', ...options, folderOf(name), folder);
    return folder;
  }

  return {
    privacy,
    folderOf,
    create: (name: string, isPrivate = true) => void privacy.set(name, isPrivate),
    git: (name: string, ...args: string[]) => git(folderOf(name), ...args),
    head: (name: string, branch = 'main') =>
      tryGit(folderOf(name), 'rev-parse', '--verify', `refs/heads/${branch}`),

    /** Someone else's commit to `main`. `prepare` may do more in the work tree. */
    commit(name: string, edits: Edits, prepare?: (folder: string) => void): string {
      const folder = clone(name);
      git(folder, 'symbolic-ref', 'HEAD', 'refs/heads/main');
      editFolder(folder, edits);
      git(folder, 'add', '--all', '--force');
      prepare?.(folder);
      git(folder, 'commit', '--allow-empty', '-m', 'From elsewhere');
      git(folder, 'push', '--force', 'origin', 'HEAD:main');
      return git(folder, 'rev-parse', 'HEAD');
    },

    /** The files of a fresh clone. Throws unless `git fsck --strict` passes. */
    checkOut(name: string, branch = 'main', encoding: BufferEncoding = 'utf8') {
      git(folderOf(name), 'fsck', '--strict');
      return readWorkTree(clone(name, '--branch', branch), encoding);
    },

    /** Declines every later push to `main`, as GitHub does for a protected branch. */
    protect(name: string): void {
      const hooks = join(folderOf(name), 'hooks');
      mkdirSync(hooks);
      const script = '#!/bin/sh\n! grep -q " refs/heads/main$"\n';
      writeFileSync(join(hooks, 'pre-receive'), script, { mode: 0o755 });
    },

    removeAll: () => rmSync(root, { recursive: true, force: true }),
  };
}

export type Repositories = ReturnType<typeof createRepositories>;
