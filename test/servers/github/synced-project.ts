import type { Resolution } from '../../../apps/tablet/src/features/deploy/sync/apply-incoming';
import { saveBaseline } from '../../../apps/tablet/src/features/deploy/sync/baselines';
import { getChanges } from '../../../apps/tablet/src/features/deploy/sync/get-changes';
import { findPushBase } from '../../../apps/tablet/src/features/deploy/sync/push-base';
import { planPush } from '../../../apps/tablet/src/features/deploy/sync/push-plan';
import { sendPush } from '../../../apps/tablet/src/features/deploy/sync/send-push';
import { projectFolder } from '../../../apps/tablet/src/services';
import { createMemoryFiles, createMemorySecrets, installTestServices } from '../../fakes/services';
import { createLoopbackHost, signIn } from './client';
import type { Edits } from './git';
import type { GitHubServer } from './server';
import { LOGIN } from './shapes';

/** An empty project and an empty repository, joined by the app's own push and merge code. */
export async function createSyncedProject(github: GitHubServer) {
  const name = `project-${github.repos.privacy.size}`;
  const repo = `${LOGIN}/${name}`;
  const files = createMemoryFiles();
  const repoHost = createLoopbackHost(github.settings, { files, secrets: createMemorySecrets() });
  installTestServices({ files, repoHost });
  github.repos.create(name);
  await signIn(repoHost);
  const root = projectFolder(name);
  await files.makeFolder(root);

  async function review(branch = 'main') {
    const base = await findPushBase(name, { repo, branch }, (landed) => saveBaseline(name, landed));
    return planPush(name, base);
  }

  /** Pushes without recording the outcome, as when the app ends before the reply. */
  async function send({
    branch = 'main',
    ticked = [] as string[],
    afterReview = async () => {},
  } = {}) {
    const order = { plan: await review(branch), ticked: new Set(ticked), message: 'A change' };
    await afterReview();
    return sendPush(name, order, {
      beforeUpload: async () => undefined,
      onProgress: () => undefined,
    });
  }

  return {
    /** Both the project's id and the repository's name. */
    name,
    files,
    review,
    send,
    push: async (options?: Parameters<typeof send>[0]) => saveBaseline(name, await send(options)),
    getChanges: (choices: Record<string, Resolution> | null = {}, onPrompt = async () => {}) =>
      getChanges(
        name,
        { repo, branch: 'main' },
        {
          onProgress: () => undefined,
          async resolveConflicts(conflicts) {
            await onPrompt();
            if (choices === null) return undefined;
            expect(conflicts.map(({ path }) => path)).toEqual(Object.keys(choices).sort());
            return new Map(Object.entries(choices));
          },
        },
      ),
    async edit(edits: Edits) {
      for (const [path, content] of Object.entries(edits)) {
        const target = `${root}/${path}`;
        if (content === null) {
          await files.remove(target);
        } else {
          await files.makeFolder(target.slice(0, target.lastIndexOf('/')));
          await files.write(target, new Uint8Array(Buffer.from(content)));
        }
      }
    },
    async contents(encoding: BufferEncoding = 'utf8', folder = root) {
      const contents: Record<string, string> = {};
      for (const { kind, path } of await files.walk(folder)) {
        if (kind !== 'file') continue;
        contents[path] = Buffer.from(await files.read(`${folder}/${path}`)).toString(encoding);
      }
      return contents;
    },
  };
}

export type SyncedProject = Awaited<ReturnType<typeof createSyncedProject>>;
