import { v4 as uuid } from 'uuid';
import * as v from 'valibot';
import { createSignal, defineRecords } from '../../services';

/** Kept for each project. The repository itself is the full history. */
const MAX_DEPLOYMENTS = 50;

const schema = v.object({
  id: v.string(),
  projectId: v.string(),
  repo: v.string(),
  branch: v.string(),
  message: v.string(),
  status: v.picklist(['pending', 'pushing', 'done', 'failed']),
  /** Known from the start of the upload, whether or not the commit then lands. */
  commitId: v.nullable(v.string()),
  error: v.nullable(v.string()),
  createdAt: v.number(),
});

export type Deployment = v.InferOutput<typeof schema>;

const records = defineRecords({ kind: 'deployment', noun: 'deployment', version: 1, schema });
const keyOf = ({ projectId, id }: Deployment): string => `${projectId}/${id}`;

/** The ids of those begun since launch, less any whose project has been deleted. */
const begun = new Set<string>();

export const deploymentChanges = createSignal<void>();

async function save(deployment: Deployment): Promise<void> {
  await records.write(keyOf(deployment), deployment);
  deploymentChanges.emit();
}

/** Newest first. One that was under way when the app ended reads as failed. */
export async function listDeployments(projectId: string): Promise<Deployment[]> {
  const stored = await records.readAll(`${projectId}/`);
  return stored
    .map((deployment): Deployment => {
      const isOpen = deployment.status === 'pending' || deployment.status === 'pushing';
      if (!isOpen || begun.has(deployment.id)) return deployment;
      return { ...deployment, status: 'failed', error: 'The app closed during this push.' };
    })
    .sort((first, second) => second.createdAt - first.createdAt);
}

/** Records a pending deployment, and resolves to a function that updates it. */
export async function beginDeployment(
  details: Pick<Deployment, 'projectId' | 'repo' | 'branch' | 'message'>,
): Promise<(patch: Partial<Deployment>) => Promise<void>> {
  const surplus = (await listDeployments(details.projectId)).slice(MAX_DEPLOYMENTS - 1);
  if (surplus.length > 0) await records.remove(...surplus.map(keyOf));
  let deployment: Deployment = {
    ...details,
    id: uuid(),
    status: 'pending',
    commitId: null,
    error: null,
    createdAt: Date.now(),
  };
  begun.add(deployment.id);
  await save(deployment);
  return async (patch) => {
    deployment = { ...deployment, ...patch };
    if (begun.has(deployment.id)) await save(deployment);
  };
}

/** Sets the deployment whose `commitId` is `commit` to `done`, and returns it. */
export async function markDeployed(
  projectId: string,
  commit: string,
): Promise<Deployment | undefined> {
  const deployment = (await listDeployments(projectId)).find(({ commitId }) => commitId === commit);
  if (deployment) await save({ ...deployment, status: 'done', error: null });
  return deployment;
}

export async function removeDeployments(projectId: string): Promise<void> {
  const deployments = await listDeployments(projectId);
  for (const { id } of deployments) begun.delete(id);
  if (deployments.length > 0) await records.remove(...deployments.map(keyOf));
}
