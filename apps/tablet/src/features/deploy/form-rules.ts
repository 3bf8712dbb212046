export const MAX_MESSAGE_LENGTH = 200;

/** GitHub allows 255 bytes for the whole of `refs/heads/<name>`; this leaves room for accents. */
const MAX_BRANCH_LENGTH = 200;

/** GitHub's limit, in characters. */
const MAX_REPO_NAME_LENGTH = 100;

/** What `git check-ref-format --branch` refuses, besides single characters. */
const BAD_BRANCH_SHAPE = /^[-/]|[/.]$|\/\/|\.\.|@\{|(^|\/)\.|\.lock(\/|$)|^(@|HEAD)$/;

/** GitHub refuses names that could be taken for a full reference or a commit. */
const AMBIGUOUS_BRANCH = /^refs\/|^[0-9a-f]{40}$/;

/** In characters, so that an emoji counts once. */
export function messageLength(message: string): number {
  return Array.from(message.trim()).length;
}

export function messageProblem(message: string): string | null {
  const length = messageLength(message);
  if (length === 0) return 'Enter a commit message.';
  if (length <= MAX_MESSAGE_LENGTH) return null;
  return `A commit message can have ${MAX_MESSAGE_LENGTH} characters. This one has ${length}.`;
}

export function branchProblem(branch: string): string | null {
  if (branch === '') return 'Enter a branch name.';
  if (branch.length > MAX_BRANCH_LENGTH) return 'This name is too long.';
  if (/[\s~^:?*[\\\p{Cc}\p{Cs}]/u.test(branch)) {
    return 'A branch name cannot contain spaces or ~ ^ : ? * [ \\';
  }
  const isRefused = BAD_BRANCH_SHAPE.test(branch) || AMBIGUOUS_BRANCH.test(branch);
  return isRefused ? 'Git does not allow this branch name.' : null;
}

export function repoNameProblem(name: string): string | null {
  if (name === '') return 'Enter a name.';
  if (name.length > MAX_REPO_NAME_LENGTH) return 'This name is too long.';
  if (/[^\w.-]/.test(name)) return 'Use only letters from A to Z, digits and . - _';
  return /^\.\.?$|\.git$/i.test(name) ? 'GitHub does not allow this name.' : null;
}

export function suggestRepoName(projectName: string): string {
  return projectName
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[^\w.-]+/g, '-')
    .replace(/^-|-$/g, '');
}

/** The repository that `owner/name`, or an address on GitHub, stands for. */
export function parseRepoReference(text: string): string | null {
  const path = /^(?:https?:\/\/|git@)?(?:www\.)?github\.com[/:]([^/]+\/[^/?#]+)/i.exec(text)?.[1];
  const repo = (path ?? text).replace(/\.git$/, '');
  return /^[\w-]+\/[\w.-]+$/.test(repo) ? repo : null;
}
