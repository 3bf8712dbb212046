import '../../../../../../test/fakes/native-modules';

import type { WebPageProps } from '@coilpad/contracts';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useImperativeHandle } from 'react';
import { installTestServices } from '../../../../../../test/fakes/services';
import { PreviewPane } from './PreviewPane';

const BUSY_NOTICE = /The page is busy/;
const UNRESPONSIVE_TIMEOUT = 8000;

const handle = { post: jest.fn(), focus: jest.fn(), terminateRenderer: jest.fn() };
const createHandle = jest.fn(() => handle);
const WebPage = jest.fn(function FakeWebPage({ ref }: WebPageProps) {
  useImperativeHandle(ref, () => createHandle(), []);
  return null;
});

const getCommands = () => handle.post.mock.calls.map(([text]) => JSON.parse(text));
const advanceTime = (milliseconds: number) =>
  act(() => jest.advanceTimersByTimeAsync(milliseconds));
const sendMessage = (message: string) =>
  act(async () => WebPage.mock.lastCall![0].onMessage(message));

function sendEvent(type: string) {
  const { key } = getCommands().find((command) => command.type === 'connect');
  return sendMessage(key + JSON.stringify({ type }));
}

async function connectShell() {
  await sendMessage('hello');
  await sendEvent('ready');
  await advanceTime(0);
}

beforeEach(async () => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  installTestServices({ WebPage });
  render(<PreviewPane projectId="site" activePath="index.html" onClose={jest.fn()} />);
  await connectShell();
});

test('the busy notice appears after 8 s without a message from the shell', async () => {
  await advanceTime(UNRESPONSIVE_TIMEOUT - 1);
  expect(screen.queryByText(BUSY_NOTICE)).toBeNull();
  await advanceTime(1);
  expect(screen.getByText(BUSY_NOTICE)).toBeTruthy();
});

test('the busy notice clears when the shell responds, with no restart', async () => {
  await advanceTime(UNRESPONSIVE_TIMEOUT);
  await sendEvent('pong');
  expect(screen.queryByText(BUSY_NOTICE)).toBeNull();
  expect(createHandle).toHaveBeenCalledTimes(1);
});

test('Restart terminates the hung renderer', async () => {
  await advanceTime(UNRESPONSIVE_TIMEOUT);
  fireEvent.press(screen.getByText('Restart'));
  expect(handle.terminateRenderer).toHaveBeenCalledTimes(1);
});

test('Restart opens the same page in a new web view', async () => {
  await advanceTime(UNRESPONSIVE_TIMEOUT);
  fireEvent.press(screen.getByText('Restart'));
  await connectShell();
  expect(createHandle).toHaveBeenCalledTimes(2);
  expect(getCommands().at(-1)).toEqual({ type: 'open', path: 'index.html' });
});

test('Refresh leaves a responsive renderer running', async () => {
  fireEvent.press(screen.getByLabelText('Refresh'));
  await advanceTime(0);
  expect(getCommands().at(-1)).toMatchObject({ type: 'update', refresh: true });
  expect(handle.terminateRenderer).not.toHaveBeenCalled();
});
