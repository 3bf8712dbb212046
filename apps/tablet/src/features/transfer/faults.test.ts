import { isDeepStrictEqual } from 'node:util';
import fc from 'fast-check';
import { zipSync } from 'fflate';
import { withFault, type Fault } from '../../../../../test/fakes/faulty-files';
import {
  bytesOf,
  readContent,
  readContents,
  writeContents,
  type Contents,
} from '../../../../../test/fakes/folder-contents';
import { installTestServices } from '../../../../../test/fakes/services';
import {
  clearScratchFolders,
  getServices,
  projectFolder,
  projectsFolder,
  provideServices,
} from '../../services';
import { isWithin, pathAfterMove, readTextFile, saveTextFile, type TextFile } from '../files';
import { versionLocation, versionsWithin } from '../files/keeping/history';
import { deletedLocation, listDeleted } from '../files/keeping/recently-deleted';
import { deleteEntry, moveEntry } from '../files/operations';
import { getProject, startProjects } from '../projects';
import { buildProject } from './build-project';
import { openZip } from './zip/read-zip';

const START = { 'a.py': '<a>', 'b.py': '<b>', 'lib/c.py': '<c>', 'lib/deep/d.py': '<d>' };
const ARCHIVED = { 'index.html': '<page>', 'css/site.css': '<style>' };
const ARCHIVE = zipSync(
  Object.fromEntries(Object.entries(ARCHIVED).map(([path, text]) => [path, bytesOf(text)])),
  { level: 0 },
);

/** Everything that the user has been told is safe. */
interface State {
  project: Contents;
  /** Each file in Recently deleted, as `path=content`, sorted. */
  deleted: string[];
  imported: Contents[];
}

interface Step {
  after: State;
  /** Text that history must hold once the step has happened. */
  kept?: string;
  run(): Promise<unknown>;
}

const pairs = (contents: Contents) => Object.entries(contents).map((pair) => pair.join('='));
const where = (contents: Contents, keep: (path: string) => boolean) =>
  Object.fromEntries(Object.entries(contents).filter(([path]) => keep(path)));

function edit(state: State, path: string, text: string, reason: 'autosave' | 'ai'): Step {
  return {
    after: { ...state, project: { ...state.project, [path]: text } },
    kept: reason === 'ai' ? state.project[path] : undefined,
    run: async () =>
      saveTextFile('p', path, text, (await readTextFile('p', path)) as TextFile, reason),
  };
}

function rename(state: State, from: string, to: string): Step {
  const moved = Object.entries(state.project).map(([at, text]) => [
    pathAfterMove(at, from, to),
    text,
  ]);
  return {
    after: { ...state, project: Object.fromEntries(moved) },
    run: () => moveEntry('p', from, to),
  };
}

function remove(state: State, target: string): Step {
  const gone = where(state.project, (path) => isWithin(path, target));
  const project = where(state.project, (path) => !(path in gone));
  return {
    after: { ...state, project, deleted: [...state.deleted, ...pairs(gone)].sort() },
    run: () => deleteEntry('p', target),
  };
}

function importArchive(state: State): Step {
  async function list({ scratchFolder }: { scratchFolder: string }) {
    await getServices().files.write(`${scratchFolder}/site.zip`, ARCHIVE);
    return openZip(`${scratchFolder}/site.zip`);
  }
  const watcher = { signal: new AbortController().signal, onProgress() {} };
  return {
    after: { ...state, imported: [...state.imported, ARCHIVED] },
    run: () => buildProject({ name: 'site', unwrap: true, list }, watcher),
  };
}

const ACTIONS = ['autosave', 'ai', 'rename', 'delete', 'import'] as const;

function stepFor(state: State, action: (typeof ACTIONS)[number], pick: number, turn: number) {
  const paths = Object.keys(state.project);
  const file = paths[pick % paths.length];
  if (!file || action === 'import') return importArchive(state);
  const fileOrFolder = pick % 3 === 0 ? file.replace(/\/[^/]*$/, '') : file;
  if (action === 'rename') return rename(state, fileOrFolder, `${fileOrFolder}-${turn}`);
  if (action === 'delete') return remove(state, fileOrFolder);
  return edit(state, file, `<edit ${turn} ${'x'.repeat(pick)}>`, action);
}

async function stateAfterRestart(): Promise<State> {
  await clearScratchFolders();
  await startProjects();
  const state: State = {
    project: await readContents(projectFolder('p')),
    deleted: [],
    imported: [],
  };
  for (const item of await listDeleted('p')) {
    const location = deletedLocation('p', item);
    if (item.kind === 'file') state.deleted.push(`${item.path}=${await readContent(location)}`);
    else state.deleted.push(...pairs(await readContents(location)).map((p) => `${item.path}/${p}`));
  }
  for (const { path: id } of await getServices().files.list(projectsFolder())) {
    expect(getProject(id)).toBeDefined();
    if (id !== 'p') state.imported.push(await readContents(projectFolder(id)));
  }
  state.deleted.sort();
  return state;
}

test('through 1,000 interrupted sequences no confirmed change is lost and no file is torn', async () => {
  const sequences = fc.array(fc.tuple(fc.constantFrom(...ACTIONS), fc.nat(60)), {
    minLength: 12,
    maxLength: 12,
  });
  const faults = fc.record<Fault>({
    at: fc.noBias(fc.nat(70)),
    kind: fc.constantFrom('full-disk', 'crash-during', 'crash-after'),
  });
  await fc.assert(
    fc.asyncProperty(sequences, faults, async (sequence, fault) => {
      const services = installTestServices();
      await writeContents(projectFolder('p'), START);
      const { files, hasStruck } = withFault(services.files, fault);
      provideServices({ ...services, files });

      let confirmed: State = { project: START, deleted: [], imported: [] };
      let cutOff: Step | undefined;
      const kept: (string | undefined)[] = [];
      for (const [turn, [action, pick]] of sequence.entries()) {
        const step = stepFor(confirmed, action, pick, turn);
        const wasSound = !hasStruck();
        try {
          await step.run();
          confirmed = step.after;
          kept.push(step.kept);
        } catch (error) {
          if (!wasSound || !hasStruck()) throw error;
          if (fault.kind !== 'full-disk') cutOff = step;
        }
        if (hasStruck() && fault.kind !== 'full-disk') break;
      }
      expect(hasStruck()).toBe(true);

      provideServices(services);
      const found = await stateAfterRestart();
      if (isDeepStrictEqual(found, cutOff?.after)) kept.push(cutOff?.kept);
      else expect(found).toEqual(confirmed);

      const versions = await versionsWithin('p', '');
      const history = await Promise.all(versions.map((v) => readContent(versionLocation('p', v))));
      expect(history.filter((text) => !/^<.*>$/.test(text))).toEqual([]);
      expect(history).toEqual(expect.arrayContaining(kept.filter(Boolean)));
    }),
    { seed: 5, numRuns: 1000 },
  );
});
