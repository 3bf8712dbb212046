import type { Services } from '@coilpad/contracts';
import { newProject } from '../../../apps/tablet/src/features/projects/project';
import { FRESH_USAGE } from '../../../apps/tablet/src/features/unlock/quota';
import type { LaunchOptions } from './options';

const stored = (data: unknown) => JSON.stringify({ version: 1, data });

/** Fills a fresh installation with what the test starts from. */
export async function seed(
  { files, records }: Services,
  { projects = {}, unlocked = false, used }: LaunchOptions,
) {
  if (unlocked || used)
    await records.set('usage/current', stored({ ...FRESH_USAGE, ...used, unlocked }));
  for (const [name, contents] of Object.entries(projects)) {
    const project = newProject(crypto.randomUUID(), name, Date.now());
    const folder = `${files.documentsFolder}/${project.rootPath}`;
    await files.makeFolder(folder);
    await records.set(`project/${project.id}`, stored(project));
    for (const [relativePath, content] of Object.entries(contents)) {
      const path = `${folder}/${relativePath}`;
      await files.makeFolder(path.slice(0, path.lastIndexOf('/')));
      if (path.endsWith('/')) continue;
      await files.write(
        path,
        typeof content === 'string' ? new TextEncoder().encode(content) : Uint8Array.from(content),
      );
    }
  }
}
