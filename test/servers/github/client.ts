import type { FileSystem, PushRequest, RepoHost, SecretStore } from '@coilpad/contracts';
import { createGitHubHost } from '@coilpad/github';
import { createFetchTransfer } from './fetch-transfer';
import type { GitHubServer } from './server';

/** The real client, pointed at the loopback server. */
export function createLoopbackHost(
  settings: GitHubServer['settings'],
  { files, secrets }: { files: FileSystem; secrets: SecretStore },
): RepoHost {
  return createGitHubHost({ ...settings, files, secrets, transfer: createFetchTransfer(files) });
}

export function signIn(host: RepoHost) {
  return host.signIn(() => undefined, new AbortController().signal);
}

/** Pushes the contents, by default on top of whatever `main` holds. */
export async function pushContents(
  { host, files }: { host: RepoHost; files: FileSystem },
  repo: string,
  contents: Record<string, string | Uint8Array>,
  options: Partial<PushRequest> = {},
) {
  const outgoing = [];
  for (const [path, content] of Object.entries(contents)) {
    const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
    const source = `${files.cacheFolder}/${crypto.randomUUID()}`;
    await files.write(source, bytes);
    outgoing.push({ path, source, size: bytes.length });
  }
  const { parent = await host.readBranch(repo, 'main') } = options;
  return host.push({
    repo,
    branch: 'main',
    message: 'A change',
    parent,
    createsBranch: parent === null,
    files: outgoing,
    deletions: [],
    beforeUpload: async () => undefined,
    onProgress: () => undefined,
    ...options,
  });
}
