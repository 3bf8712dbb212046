import { native } from '../../test/fakes/native-modules';

import { configure, fireEvent, render, screen } from '@testing-library/react-native';
import { readdirSync } from 'node:fs';
import { AppRegistry } from 'react-native';

require('@shopify/flash-list/jestSetup');
configure({ asyncUtilTimeout: 120_000 });

/** With an empty cache, Jest compiles the whole app and its libraries during this test. */
const COLD_COMPILE_MS = 400_000;

function removeWhatHermesLacks() {
  for (const name of ['TextDecoder', 'WebAssembly', 'crypto', 'structuredClone'])
    Object.defineProperty(globalThis, name, { value: undefined, writable: true });
  delete Array.prototype.toSorted;
  delete Intl.Segmenter;
}

test(
  'the production entry launches, and creates and opens a project',
  async () => {
    jest.useFakeTimers({ advanceTimers: true });
    const complaints = jest.spyOn(console, 'error');
    const requests = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('No network.'));
    const register = jest.spyOn(AppRegistry, 'registerComponent');
    removeWhatHermesLacks();

    require('./index');
    const [name, provideRoot] = register.mock.lastCall;
    expect(name).toBe('Coilpad');
    const Root = provideRoot();
    render(<Root />);
    await screen.findByText('No projects yet');

    fireEvent.press(screen.getAllByRole('button', { name: 'New' })[0]);
    fireEvent.changeText(await screen.findByLabelText('Name'), 'demo');
    fireEvent.press(screen.getByRole('button', { name: 'Create' }));
    fireEvent.press(await screen.findByText('demo'));
    await screen.findByRole('button', { name: 'Push' });

    const { DocumentDirectoryPath } = native.ReactNativeFs.getConstants();
    expect(readdirSync(`${DocumentDirectoryPath}/projects`)).toHaveLength(1);
    expect(requests).not.toHaveBeenCalled();
    expect(complaints).not.toHaveBeenCalled();
  },
  COLD_COMPILE_MS,
);
