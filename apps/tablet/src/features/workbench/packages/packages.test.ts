import fc from 'fast-check';
import { zipSync } from 'fflate';
import { installTestServices } from '../../../../../../test/fakes/services';
import { makeWheel } from '../../../../../../test/fakes/wheel';
import { getServices, makeScratchFolder, projectFolder } from '../../../services';
import { fileChanges } from '../../files';
import { installWheel, listPackages, removePackage } from './package-folder';
import { environmentOf, unmetRequirements } from './requirements';

async function install(wheel: Uint8Array) {
  const location = `${await makeScratchFolder()}/wheel`;
  await getServices().files.write(location, wheel);
  return installWheel('p', location);
}

async function projectFiles() {
  const entries = await getServices().files.walk(projectFolder('p'));
  return entries.flatMap(({ kind, path }) => (kind === 'file' ? [path] : [])).sort();
}

beforeEach(async () => {
  installTestServices({ python: { version: async () => '3.12.7' } as never });
  await getServices().files.makeFolder(projectFolder('p'));
});

test('a wheel is unpacked, replaced whole by another version, and removed', async () => {
  await install(makeWheel('My_Tool', { 'tool/old.py': '' }));
  const data = { 'my_tool-2.0.data/purelib/extra.py': '', 'my_tool-2.0.data/scripts/run': '' };
  await install(makeWheel('my.tool', { 'tool/new.py': '', ...data }, { version: '2.0' }));
  expect((await projectFiles()).filter((path) => !path.includes('dist-info'))).toEqual([
    '.packages/my-tool/extra.py',
    '.packages/my-tool/tool/new.py',
  ]);
  const listed = await listPackages('p');
  expect(listed).toMatchObject([{ name: 'my.tool', version: '2.0', requirements: [] }]);
  await removePackage('p', listed[0]!);
  expect(await getServices().files.list(projectFolder('p'))).toEqual([]);
});

test('installing a wheel announces the path of its directory', async () => {
  const listener = jest.fn();
  const unsubscribe = fileChanges.subscribe(listener);
  await install(makeWheel('My_Tool', {}));
  unsubscribe();
  expect(listener.mock.calls).toEqual([
    [{ kind: 'created', projectId: 'p', path: '.packages/my-tool' }],
  ]);
});

test('the placeholder summary of older setuptools is dropped', async () => {
  const metadata = await install(makeWheel('a', {}, { fields: ['Summary: UNKNOWN'] }));
  expect(metadata.summary).toBe('');
});

test.each(['py2.py3-none-any', 'py38-none-any', 'cp312-none-any'])(
  '%s is accepted',
  async (tag) => {
    await expect(install(makeWheel('a', {}, { tag }))).resolves.toMatchObject({ name: 'a' });
  },
);

test.each([
  [/compiled code \(cp312-cp312-win_amd64/, makeWheel('a', {}, { tag: 'cp312-cp312-win_amd64' })],
  [/compiled code \(py3-none-macosx/, makeWheel('a', {}, { tag: 'py3-none-macosx_11_0_arm64' })],
  [/compiled code \(a\/fast.so/, makeWheel('a', { 'a/fast.so': '' })],
  [/another Python \(py2\)/, makeWheel('a', {}, { tag: 'py2-none-any' })],
  [/another Python \(py313\)/, makeWheel('a', {}, { tag: 'py313-none-any' })],
  [/another Python \(cp311\)/, makeWheel('a', {}, { tag: 'cp311-none-any' })],
  [/needs Python >=3.13/, makeWheel('a', {}, { fields: ['Requires-Python: >=3.13'] })],
  [/leaves the project/, makeWheel('a', { '../../main.py': '' })],
  [/letter case/, makeWheel('a', { 'a.py': '', 'A.py': '' })],
  [/not a Python wheel/, makeWheel('..', {})],
  [/not a Python wheel/, zipSync({ 'a.py': new Uint8Array() })],
  [/zip|archive/i, makeWheel('a', {}).slice(0, 60)],
])('a wheel is refused, and the installed one stays: %s', async (cause, wheel) => {
  await install(makeWheel('a', { 'kept.py': '' }));
  const before = await projectFiles();
  await expect(install(wheel)).rejects.toThrow(cause);
  expect(await projectFiles()).toEqual(before);
});

describe('requirements', () => {
  const named = (name: string, ...requirements: string[]) => ({
    ...{ name, version: '2.0', summary: '', requiresPython: '' },
    requirements,
  });
  const installed = [named('Has_It', 'socks; extra == "proxy"', 'has-it[proxy]; extra == "proxy"')];
  const unmet = (requirement: string) =>
    unmetRequirements(named('a', requirement), installed, environmentOf('3.12.7', 'android'));

  test.each([
    ['idna (<4, >=2.5)', ['idna <4,>=2.5']],
    ['has.it~=2.0', []],
    ['has-it>=10', ['has-it >=10 (2.0 is installed)']],
    ['has-it[proxy]', ['socks']],
    ['pytest; extra == "test"', []],
    ['colorama ; platform_system == "Windows"', []],
    ["tomli; python_version < '3.9'", []],
    ['new; "3.9" <= python_version', ['new']],
    ['b; (os_name == "nt" or os_name == "posix") and extra == "x"', []],
    ['b; os_name == "posix" or os_name == "nt" and extra == "x"', ['b']],
    ['b; "win" not in sys_platform and python_version != "3.11.*"', ['b']],
  ])('%s', (requirement, expected) => expect(unmet(requirement)).toEqual(expected));

  test('names of extras match regardless of case and separators', () => {
    const springs = named('springs', 'steel; extra == "extra-strong"');
    const gears = named('gears', 'springs[Extra_Strong]');
    expect(unmetRequirements(gears, [springs], environmentOf('3.12.7', 'ios'))).toEqual(['steel']);
  });

  test('any marker gives an answer', () => {
    const token = fc.constantFrom(
      ...'( ) and or not in == < ~= "3" " os_name constructor'.split(' '),
    );
    fc.assert(
      fc.property(fc.array(token), (tokens) => unmet(`b; ${tokens.join(' ')}`).length <= 1),
      { seed: 1, numRuns: 500 },
    );
  });
});
