import { FakeEditorPage } from '../../../../../../test/fakes/editor-page';
import { installTestServices } from '../../../../../../test/fakes/services';
import { getServices, projectFolder } from '../../../services';
import {
  announceOutsideChanges,
  createFile,
  deleteEntry,
  duplicateEntry,
  moveEntry,
} from '../../files';
import { askPage, attachPage, losePage, receiveFromPage } from '../page/connection';
import { startEditor } from '../start-editor';
import { switchWorkspace } from '../workspace';
import { getBreakpoints, setBreakpointCondition } from './breakpoints';
import { getBufferText } from './buffers';
import { loadFromDisk } from './disk-changes';
import { replaceFileText } from './edits';
import { saveAll, saveTab } from './saving';
import { openTab } from './tabs';
import { findTab, useTabs } from './tabs-store';

let page: FakeEditorPage;

const location = (path: string) => `${projectFolder('p')}/${path}`;
const put = (path: string, text: string) =>
  getServices().files.write(location(path), new Uint8Array(Buffer.from(text)));
const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

async function saved(path: string) {
  const { files } = getServices();
  return (
    (await files.stat(location(path))) && Buffer.from(await files.read(location(path))).toString()
  );
}

beforeAll(async () => {
  jest.useFakeTimers();
  await startEditor();
});

beforeEach(async () => {
  await switchWorkspace(null);
  await installTestServices().files.makeFolder(location('src'));
  await put('src/a.txt', 'one');
  page = new FakeEditorPage(receiveFromPage);
  attachPage(page);
  page.reload();
  await switchWorkspace('p');
  await openTab('src/a.txt');
  await pass();
});

describe('saving', () => {
  test('autosave waits for a pause of one second', async () => {
    page.append('!');
    await pass(999);
    expect([await saved('src/a.txt'), getBufferText('src/a.txt')]).toEqual(['one', 'one!']);
    await pass(1);
    expect([await saved('src/a.txt'), getBufferText('src/a.txt')]).toEqual(['one!', null]);
  });

  test('typing that never pauses is saved all the same', async () => {
    for (let key = 0; key < 32; key++) {
      page.append('x');
      await pass(500);
    }
    expect(await saved('src/a.txt')).toMatch(/^onex{29,}$/);
  });

  test('a key typed during a save stays unsaved, and is saved next', async () => {
    const { files } = getServices();
    const { replace } = files;
    jest.spyOn(files, 'replace').mockImplementationOnce((from, to) => {
      page.append('2');
      return replace(from, to);
    });
    page.append('1');
    await saveAll();
    expect(getBufferText('src/a.txt')).toBe('one12');
    await pass(1000);
    expect(await saved('src/a.txt')).toBe('one12');
  });

  test('a page that has stopped answering does not block a save', async () => {
    page.append('!');
    jest.spyOn(page, 'post').mockImplementation(() => undefined);
    const saving = saveAll();
    await pass(1500);
    expect([await saving, await saved('src/a.txt')]).toEqual([true, 'one!']);
  });

  test('neither a copy nor a replace goes ahead when the text cannot be saved', async () => {
    page.append('!');
    jest.spyOn(getServices().files, 'replace').mockRejectedValue(new Error('Disk fault'));
    await expect(duplicateEntry('p', 'src')).rejects.toThrow('could not be saved');
    await expect(replaceFileText('src/a.txt', 'other', 'ai')).rejects.toThrow('left as it is');
    expect(getBufferText('src/a.txt')).toBe('one!');
  });
});

describe('case 2: within the autosave delay', () => {
  test('a deleted file does not come back', async () => {
    page.append('!');
    await deleteEntry('p', 'src/a.txt');
    await createFile('p', 'src/a.txt');
    await pass(5000);
    expect([await saved('src/a.txt'), useTabs.getState().tabs]).toEqual(['', []]);
  });

  test('a moved folder takes its tab, text and breakpoints along', async () => {
    setBreakpointCondition('src/a.txt', 1, 'n > 1');
    const { files } = getServices();
    const { move } = files;
    jest.spyOn(files, 'move').mockImplementationOnce(async (from, to) => {
      page.append('!');
      await pass(1000);
      return move(from, to);
    });
    await moveEntry('p', 'src', 'lib');
    await pass();
    expect([await saved('src/a.txt'), await saved('lib/a.txt')]).toEqual([null, 'one!']);
    expect(findTab('lib/a.txt')).toMatchObject({ unsaved: false, trouble: null });
    expect(getBreakpoints()).toEqual([{ path: 'lib/a.txt', line: 1, condition: 'n > 1' }]);
  });
});

describe('a file that changes outside the editor', () => {
  test('is reloaded once, however often that is announced', async () => {
    await put('src/a.txt', 'script');
    announceOutsideChanges('p');
    announceOutsideChanges('p');
    await pass(5000);
    expect(page.text).toBe('script');
    expect(findTab('src/a.txt')).toMatchObject({ unsaved: false, trouble: null });
  });

  test('is not overwritten by autosave, even before the change is announced', async () => {
    page.append('!');
    await put('src/a.txt', 'script');
    await pass(5000);
    const tab = findTab('src/a.txt')!;
    expect([await saved('src/a.txt'), tab.trouble]).toEqual(['script', { kind: 'changed' }]);
    await loadFromDisk(tab.id);
    expect([page.text, await saveAll()]).toEqual(['script', true]);
  });

  test('closes its tab when removed, unless that holds changes', async () => {
    page.append('!');
    await getServices().files.remove(location('src'));
    announceOutsideChanges('p');
    await pass();
    expect(findTab('src/a.txt')?.trouble).toEqual({ kind: 'missing' });
    await saveTab(findTab('src/a.txt')!.id, 'overwrite');
    expect(await saved('src/a.txt')).toBe('one!');

    await getServices().files.remove(location('src'));
    announceOutsideChanges('p');
    await pass();
    expect(useTabs.getState().tabs).toEqual([]);
  });
});

describe('the bridge', () => {
  test('drops malformed messages', () => {
    const doc = findTab('src/a.txt')!.id;
    const change = { type: 'change', doc, version: 1, changes: [[-1, 0, 7]], cursor: [0, 0, 1, 1] };
    ['', '{', 'null', '{"type":"nonsense"}', JSON.stringify(change)].forEach(receiveFromPage);
    expect(getBufferText('src/a.txt')).toBeNull();
  });

  test('fetches the whole text after a change has gone missing', async () => {
    page.append('1', { lost: true });
    page.append('2');
    await pass(1000);
    expect(await saved('src/a.txt')).toBe('one12');
  });

  test('fails what a dead page was asked, and holds later requests for the next page', async () => {
    const doc = findTab('src/a.txt')!.id;
    page.append('!');
    const post = jest.spyOn(page, 'post').mockImplementationOnce(() => undefined);
    const unanswered = askPage('text', { doc });
    losePage();
    await expect(unanswered).rejects.toThrow('restarted');

    post.mockClear();
    const held = askPage('text', { doc });
    expect(post).not.toHaveBeenCalled();
    page.reload();
    expect(await held).toEqual({ text: 'one!', version: 1 });
  });
});

test('a project returns without the tabs whose files are gone', async () => {
  await put('b.txt', 'two');
  await openTab('b.txt');
  await switchWorkspace(null);
  await getServices().files.remove(location('b.txt'));
  await switchWorkspace('p');
  await pass();
  expect(useTabs.getState().tabs.map(({ path }) => path)).toEqual(['src/a.txt']);
  expect(page.text).toBe('one');
});
