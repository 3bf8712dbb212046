import { installTestServices } from '../../../../../test/fakes/services';
import { getServices } from '../../services';
import { beginDeployment, listDeployments, markDeployed, removeDeployments } from './deployments';

const details = { projectId: 'p', repo: 'me/app', branch: 'main', message: 'A change' };

beforeEach(() => void installTestServices());

test('a push cut short by the end of the app reads as failed, until it is found to have landed', async () => {
  const data = {
    ...details,
    id: 'old',
    status: 'pushing',
    commitId: 'abc',
    error: null,
    createdAt: 1,
  };
  await getServices().records.set('deployment/p/old', JSON.stringify({ version: 1, data }));
  await beginDeployment(details);
  expect(await listDeployments('p')).toMatchObject([
    { status: 'pending' },
    { status: 'failed', error: 'The app closed during this push.' },
  ]);
  await markDeployed('p', 'abc');
  expect((await listDeployments('p'))[1]).toMatchObject({ status: 'done', error: null });
});

test('a project keeps fifty deployments, and none once it is deleted', async () => {
  for (let index = 0; index < 52; index += 1) await beginDeployment(details);
  const update = await beginDeployment(details);
  await beginDeployment({ ...details, projectId: 'other' });
  expect(await listDeployments('p')).toHaveLength(50);

  await removeDeployments('p');
  await update({ status: 'failed' });
  expect(await listDeployments('p')).toEqual([]);
  expect(await listDeployments('other')).toHaveLength(1);
});
