import { native } from '../../test/fakes/native-modules';

import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { readdirSync } from 'node:fs';
import { Appearance, AppRegistry, Keyboard, TextInput } from 'react-native';

require('@shopify/flash-list/jestSetup');
configure({ asyncUtilTimeout: 120_000 });

/** With an empty cache, Jest compiles the whole app and its libraries while this file runs. */
const COLD_COMPILE_TIMEOUT_MS = 400_000;
jest.setTimeout(COLD_COMPILE_TIMEOUT_MS);

const consoleError = jest.spyOn(console, 'error');
const fetchMock = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('No network.'));
const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');

function removeApisMissingInHermes() {
  for (const name of ['TextDecoder', 'WebAssembly', 'crypto', 'structuredClone'])
    Object.defineProperty(globalThis, name, { value: undefined, writable: true });
  delete Array.prototype.toSorted;
  delete Intl.Segmenter;
}

async function pressTab(name: string) {
  fireEvent.press(await screen.findByRole('tab', { name }));
}

async function pressButton(name: string) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

async function createProject(name: string) {
  await pressButton('New');
  fireEvent.changeText(await screen.findByLabelText('Name'), name);
  await pressButton('Create');
  return screen.findByText(name);
}

async function openNewProject(name: string) {
  fireEvent.press(await createProject(name));
  await screen.findByText('This project is empty');
}

/** Returns the strings that have no `Text` parent. A browser draws them and React Native does not. */
function findStringsOutsideText(nodes = [screen.toJSON()].flat()) {
  return nodes.flatMap((node) => {
    if (typeof node === 'string') return node;
    return node.type === 'Text' ? [] : findStringsOutsideText(node.children ?? []);
  });
}

beforeAll(() => {
  // Only `findBy` queries advance these timers, so none fires outside `act`.
  jest.useFakeTimers();
  removeApisMissingInHermes();
  require('./index');
});

// The stores outlive the root view, as they do when Android recreates the activity.
beforeEach(async () => {
  consoleError.mockClear();
  const [, getRootComponent] = registerComponent.mock.lastCall;
  const Root = getRootComponent();
  render(<Root />);
  await pressTab('Projects');
  // The second press leaves the editor if a project is open.
  await pressTab('Projects');
});

afterEach(() => {
  expect(consoleError).not.toHaveBeenCalled();
  expect(fetchMock).not.toHaveBeenCalled();
});

test('registers the component name that the native projects load', () => {
  expect(registerComponent).toHaveBeenLastCalledWith('Coilpad', expect.any(Function));
});

test('creates a project in the documents directory', async () => {
  await createProject('demo');
  const { DocumentDirectoryPath } = native.ReactNativeFs.getConstants();
  expect(readdirSync(`${DocumentDirectoryPath}/projects`)).toHaveLength(1);
});

// The Library is not listed because it loads with `import()`, which Jest does not run.
test.each([
  ['Jobs', 'No runs yet'],
  ['Settings', '€9.99'],
])('renders the %s tab', async (tab, expectedText) => {
  await pressTab(tab);
  await screen.findByText(expectedText);
  expect(findStringsOutsideText()).toEqual([]);
});

test('renders the editor with an open file', async () => {
  await openNewProject('script');
  await pressButton('Create main.py');
  await screen.findByRole('tab', { name: 'main.py' });
  expect(findStringsOutsideText()).toEqual([]);
});

test('renders the Deploy screen', async () => {
  await openNewProject('deploy');
  await pressButton('Push');
  await screen.findByText('Push to GitHub');
  expect(findStringsOutsideText()).toEqual([]);
});

test('applies the chosen theme to native UI', async () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  await pressTab('Settings');
  fireEvent.press(screen.getByRole('radio', { name: 'Dark' }));
  expect(setColorScheme).toHaveBeenLastCalledWith('dark');
});

test('labels a project card with the prop that its native button reads', async () => {
  await createProject('labelled');
  expect(screen.getByLabelText('labelled')).toHaveProp('accessibilityLabel', 'labelled');
});

test('calls focus() on a name field with an initial value, which selects it on iOS', async () => {
  const { askName } = require('./src/components');
  const focus = jest.mocked(TextInput.prototype.focus).mockClear();
  const options = { title: 'Rename', confirmLabel: 'Rename', validate: () => null };
  act(() => void askName({ ...options, initialValue: 'main.py' }));
  expect(focus).toHaveBeenCalledTimes(1);
  await pressButton('Cancel');
});

test('dismisses the keyboard when a pane is hidden', async () => {
  await openNewProject('panes');
  await pressButton('AI');
  await screen.findByText('No AI provider yet');
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  await pressTab('Code');
  expect(dismiss).toHaveBeenCalledTimes(1);
});
