import type { FileSystem, FileTransfer, RepoHost, SecretStore } from '@coilpad/contracts';
import { identifyBlob } from './blobs';
import { createDisk } from './disk';
import { repoPath, type Addresses } from './http';
import { push } from './push';
import { createReceivePack } from './receive-pack';
import { repoCalls } from './repos';
import { createRest } from './rest';
import { createSession } from './session';
import { snapshotCalls } from './snapshots';

interface GitHubOptions extends Partial<Addresses> {
  /** Of an OAuth app with device flow enabled. Empty in a build that cannot sign in. */
  clientId: string;
  secrets: SecretStore;
  files: FileSystem;
  transfer: FileTransfer;
}

export function createGitHubHost({
  clientId,
  secrets,
  files,
  transfer,
  siteAddress = 'https://github.com',
  apiAddress = 'https://api.github.com',
}: GitHubOptions): RepoHost {
  const session = createSession({ clientId, siteAddress, apiAddress }, secrets);
  const rest = createRest(apiAddress, session, transfer);
  const receivePack = createReceivePack(siteAddress, session, transfer);
  const disk = createDisk(files, transfer);
  const snapshots = snapshotCalls(rest);
  const pushTools = { disk, session, receivePack, isInHistory: snapshots.isInHistory };

  return {
    getAccount: session.getAccount,
    signIn: session.signIn,
    signOut: session.signOut,
    ...repoCalls(rest),
    ...snapshots,
    identify: (file) => identifyBlob(disk, file),
    push: (request) => push(pushTools, request),
    commitAddress: (repo, commit) => `${siteAddress}/${repoPath(repo)}/commit/${commit}`,
  };
}
