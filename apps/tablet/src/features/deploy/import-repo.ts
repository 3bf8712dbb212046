import type { Repo } from '@coilpad/contracts';
import { queryClient } from '../../services';
import { baseName } from '../files';
import { updateProject } from '../projects';
import { importProject, type ImportRequest } from '../transfer';
import { accountQuery, callHost, mutateHost } from './account';
import { connectAccount } from './components/ConnectSheet';
import { pickRepo } from './components/RepoPicker';
import { saveBaseline } from './sync/baselines';
import { createDownload, toImportEntry, type RemoteImportEntry } from './sync/downloads';

function requestFor({ name: repo, defaultBranch: branch }: Repo): ImportRequest<RemoteImportEntry> {
  let commit = '';
  return {
    name: baseName(repo),
    unwrap: false,
    async list(task) {
      const head = await mutateHost((host) => host.readBranch(repo, branch));
      if (!head) throw new Error('This repository has no commits yet.');
      commit = head.commit;
      const files = head.entries.filter(({ kind }) => kind === 'file');
      const download = createDownload(repo, head, files, task);
      return head.entries.map((entry) =>
        toImportEntry(entry, (file, target) => callHost(() => download(file, target))),
      );
    },
    async onCreated(project, plan) {
      const files = plan.files.map(({ path, entry: { id, size } }) => ({ path, id, size }));
      await saveBaseline(project.id, { repo, branch, commit, files });
      await updateProject(project.id, { remoteRepo: repo, remoteBranch: branch });
    },
  };
}

/** Imports a repository's default branch as a project that pushes back to it. */
export function importRepo(): Promise<void> {
  return importProject(async () => {
    const account = await queryClient.fetchQuery(accountQuery);
    const isConnected = account?.isRevoked === false || (await connectAccount());
    const repo = isConnected ? await pickRepo({ title: 'Import from GitHub' }) : undefined;
    return repo ? requestFor(repo) : null;
  });
}
