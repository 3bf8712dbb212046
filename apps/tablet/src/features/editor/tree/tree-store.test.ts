import { installTestServices } from '../../../../../../test/fakes/services';
import { projectFolder } from '../../../services';
import { useTabs } from '../documents/tabs-store';
import { treeRows } from './tree-rows';
import { followInTree, refreshTree, revealInTree, toggleFolder, useTree } from './tree-store';

async function rows() {
  await jest.advanceTimersByTimeAsync(0);
  const { listings, expanded } = useTree.getState();
  return treeRows(listings!, expanded).map(({ path, depth }) => `${depth} ${path}`);
}

test('the tree reads a folder only when it comes into view, and follows changes', async () => {
  jest.useFakeTimers();
  const { files } = installTestServices();
  const root = projectFolder('p');
  await files.makeFolder(`${root}/a/deep`);
  await files.makeFolder(`${root}/b/hidden`);
  const list = jest.spyOn(files, 'list');
  const listed = () => list.mock.calls.splice(0).map(([path]) => path.slice(root.length));

  useTabs.setState({ projectId: 'p' });
  refreshTree();
  expect([await rows(), listed()]).toEqual([['0 a', '0 b'], ['']]);
  revealInTree('a/deep');
  expect([await rows(), listed()]).toEqual([['0 a', '1 a/deep', '0 b'], ['/a']]);

  await files.move(`${root}/a`, `${root}/c`);
  followInTree({ kind: 'moved', projectId: 'p', path: 'a', to: 'c' });
  for (let burst = 0; burst < 100; burst++) followInTree({ kind: 'unknown', projectId: 'p' });
  expect([await rows(), listed()]).toEqual([
    ['0 b', '0 c', '1 c/deep'],
    ['', '/c'],
  ]);

  toggleFolder('c');
  await files.remove(`${root}/c/deep`);
  followInTree({ kind: 'unknown', projectId: 'p' });
  await rows();
  toggleFolder('c');
  expect(await rows()).toEqual(['0 b', '0 c']);
});
