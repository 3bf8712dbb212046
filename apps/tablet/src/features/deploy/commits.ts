import { getServices } from '../../services';

/** As git and GitHub abbreviate it. */
export function shortCommit(commit: string): string {
  return commit.slice(0, 7);
}

export function openCommit(repo: string, commit: string): Promise<void> {
  const { device, repoHost } = getServices();
  return device.openLink(repoHost.commitAddress(repo, commit));
}
