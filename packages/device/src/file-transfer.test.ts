import { downloadFile, stopDownload, stopUpload, uploadFiles } from '@dr.pogodin/react-native-fs';
import { createFileTransfer } from './file-transfer';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  downloadFile: jest.fn(),
  stopDownload: jest.fn(),
  stopUpload: jest.fn(),
  uploadFiles: jest.fn(),
}));

const transfer = createFileTransfer();
const request = { address: 'http://127.0.0.1/', headers: {}, path: '/cache/body' };
const onProgress = jest.fn();

function upload(promise: Promise<unknown>) {
  jest.mocked(uploadFiles).mockReturnValue({ jobId: 7, promise });
  return transfer.upload({ ...request, contentType: 'application/x-test', onProgress });
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
});
afterEach(() => jest.useRealTimers());

test('an upload that the server refuses is a reply, with header names in lower case', async () => {
  const result = { statusCode: 429, headers: { 'Retry-After': '5' }, body: 'Slow down' };
  expect(await upload(Promise.reject(Object.assign(new Error('Too many'), { result })))).toEqual({
    status: 429,
    headers: { 'retry-after': '5' },
    body: 'Slow down',
  });
  expect(jest.getTimerCount()).toBe(0);
});

test('an upload that resolves with no status, as on iOS when offline, has no reply', async () => {
  await expect(upload(Promise.resolve({ body: '' }))).rejects.toThrow('did not reply');
});

test('an upload fails after a long silence, and hears only its own progress', async () => {
  const sending = upload(new Promise(() => undefined));
  const { progress } = jest.mocked(uploadFiles).mock.calls[0][0];
  jest.advanceTimersByTime(100_000);
  progress({ jobId: 7, totalBytesSent: 10 });
  jest.advanceTimersByTime(100_000);
  progress({ jobId: 8, totalBytesSent: 99 });
  expect(stopUpload).not.toHaveBeenCalled();
  jest.advanceTimersByTime(30_000);
  await expect(sending).rejects.toThrow('did not reply');
  expect(stopUpload).toHaveBeenCalledWith(7);
  expect(onProgress.mock.calls).toEqual([[10]]);
});

test('a download ends when iOS offers to resume it, and when it is cancelled', async () => {
  jest.mocked(downloadFile).mockReturnValue({ jobId: 3, promise: new Promise(() => undefined) });
  const broken = transfer.download(request);
  jest.mocked(downloadFile).mock.calls[0][0].resumable();
  await expect(broken).rejects.toThrow('did not reply');

  const attempt = new AbortController();
  const cancelled = transfer.download(request, attempt.signal);
  attempt.abort();
  await expect(cancelled).rejects.toThrow('did not reply');
  expect(stopDownload).toHaveBeenCalledTimes(2);
});
