import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { queryClient } from '../../services';
import { fileChanges } from './changes';
import { useFileQuery } from './use-file-query';

const LOAD_DURATION_MS = 100;

let fileContent: string;

/** Reads the file when it is called, and resolves later. */
function loadFile() {
  return new Promise((resolve) => setTimeout(resolve, LOAD_DURATION_MS, fileContent));
}

function renderFileQuery() {
  return renderHook(() => useFileQuery(['p', 'chart.png'], loadFile).data, {
    wrapper: ({ children }) => (
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    ),
  });
}

function changeFile(content: string) {
  fileContent = content;
  fileChanges.emit({ kind: 'written', projectId: 'p', path: 'chart.png', reason: 'save' });
}

const finishLoads = () => act(() => jest.advanceTimersByTimeAsync(10 * LOAD_DURATION_MS));

beforeEach(() => {
  jest.useFakeTimers();
  queryClient.clear();
  fileContent = 'old';
});

test('a change after the initial load reloads the data', async () => {
  const { result } = renderFileQuery();
  await finishLoads();
  changeFile('new');
  await finishLoads();
  expect(result.current).toBe('new');
});

test('a change during the initial load reloads the data', async () => {
  const { result } = renderFileQuery();
  changeFile('new');
  await finishLoads();
  expect(result.current).toBe('new');
});
