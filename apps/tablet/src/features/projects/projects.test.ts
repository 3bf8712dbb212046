import fc from 'fast-check';
import { installTestServices } from '../../../../../test/fakes/services';
import { projectDataFolder, projectFolder, unreadableRecords } from '../../services';
import { makeUniqueProjectName, projectNameProblem } from './project';
import {
  createProject,
  getProject,
  loadProjects,
  removeProject,
  updateProject,
} from './projects-store';

test.each([
  ['', /Enter a name/],
  ['a/b', /cannot contain/],
  ['..', /cannot be/],
  ['x'.repeat(65), /at most 64/],
  ['CAFE\u0301', /already exists/],
])('the name %j is refused by cause', (name, cause) => {
  expect(projectNameProblem(name, ['café'])).toMatch(cause);
});

test('any wanted name becomes a valid one, however often it is taken', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 90, size: 'max' }), (wanted) => {
      const names: string[] = [];
      for (let copy = 0; copy < 4; copy++) {
        const name = makeUniqueProjectName(wanted, names);
        expect(projectNameProblem(name, names)).toBeNull();
        names.push(name);
      }
    }),
    { seed: 64 },
  );
});

test('a project whose record is lost or damaged comes back by name, and hides no other', async () => {
  const { records } = installTestServices();
  await loadProjects();
  const [whole, lost, damaged] = await Promise.all(
    ['whole', 'first name', 'damaged'].map(createProject),
  );
  await updateProject(lost.id, { name: 'lost' });
  await records.remove([`project/${lost.id}`]);
  await records.set(`project/${damaged.id}`, '{"version":1,"da');
  const report = jest.fn();
  unreadableRecords.subscribe(report);

  await loadProjects();
  await loadProjects();

  expect([whole, lost, damaged].map(({ id }) => getProject(id)?.name)).toEqual([
    'whole',
    'lost',
    'damaged',
  ]);
  expect(report.mock.calls).toEqual([[{ noun: 'project record', cause: 'damaged' }]]);
  expect(await records.get(`unreadable/project/${damaged.id}`)).toBe('{"version":1,"da');
});

test('a removed project leaves nothing, and does not come back', async () => {
  const { files, records } = installTestServices();
  await loadProjects();
  const { id } = await createProject('doomed');
  await removeProject(id);
  await loadProjects();
  expect([
    getProject(id),
    await files.stat(projectFolder(id)),
    await files.stat(projectDataFolder(id)),
    await records.entries(''),
  ]).toEqual([undefined, null, null, []]);
});

test('a project can be removed from a full disk', async () => {
  const { files } = installTestServices();
  await loadProjects();
  const { id } = await createProject('demo');
  const error = Object.assign(new Error('ENOSPC'), { code: 'no-space' });
  jest.spyOn(files, 'makeFolder').mockRejectedValue(error);
  await removeProject(id);
  expect(await files.stat(projectFolder(id))).toBeNull();
});
