import type { FileRequest, FileTransfer, FileUpload, HttpReply } from '@coilpad/contracts';
import {
  downloadFile,
  hash,
  stopDownload,
  stopUpload,
  uploadFiles,
} from '@dr.pogodin/react-native-fs';

/**
 * A transfer that is silent this long has failed. Android sets no limit on an upload or on a
 * redirected download, and a server may take a while over a large pack.
 */
const SILENCE_LIMIT_MS = 120_000;

/** Often enough to show that a download is alive, without an event for every packet. */
const DOWNLOAD_PROGRESS_INTERVAL_MS = 1000;

interface NativeReply {
  statusCode?: number;
  headers?: Record<string, string>;
  body?: string | null;
}

interface NativeJob {
  jobId: number;
  promise: Promise<NativeReply>;
}

function noReply(): Error {
  return new Error('The server did not reply.');
}

function toReply({ statusCode, headers = {}, body }: NativeReply): HttpReply {
  // On iOS an upload whose connection fails resolves, with no status.
  if (!statusCode) throw noReply();
  const named = Object.entries(headers).map(([name, value]) => [name.toLowerCase(), value]);
  return { status: statusCode, headers: Object.fromEntries(named), body: body ?? '' };
}

/** Runs a job, which reports through `onActivity` that it is alive or `onBroken` that it is not. */
function watch(
  start: (onActivity: () => void, onBroken: () => void) => NativeJob,
  stop: (jobId: number) => void,
  signal?: AbortSignal,
): Promise<NativeReply> {
  return new Promise<NativeReply>((resolve, reject) => {
    if (signal?.aborted) throw noReply();
    let timer: ReturnType<typeof setTimeout> | undefined;
    function release(): void {
      clearTimeout(timer);
      signal?.removeEventListener('abort', onBroken);
    }
    function onBroken(): void {
      release();
      stop(job.jobId);
      reject(noReply());
    }
    function onActivity(): void {
      clearTimeout(timer);
      timer = setTimeout(onBroken, SILENCE_LIMIT_MS);
    }
    const job = start(onActivity, onBroken);
    onActivity();
    signal?.addEventListener('abort', onBroken);
    job.promise.finally(release).then(resolve, reject);
  });
}

async function upload(request: FileUpload): Promise<HttpReply> {
  let runningJobId: number | null = null;
  try {
    const reply = await watch((onActivity) => {
      const job = uploadFiles({
        toUrl: request.address,
        method: 'POST',
        binaryStreamOnly: true,
        // Android takes the content type from the headers, and iOS from the file.
        headers: { ...request.headers, 'Content-Type': request.contentType },
        files: [{ filename: 'body', filepath: request.path, filetype: request.contentType }],
        progress({ jobId, totalBytesSent }) {
          // Every listener hears every upload, and stays subscribed if its own one fails.
          if (jobId !== runningJobId) return;
          onActivity();
          request.onProgress(totalBytesSent);
        },
      });
      runningJobId = job.jobId;
      return job;
    }, stopUpload);
    return toReply(reply);
  } catch (error) {
    // The library turns a status of 400 or more into an error that carries the reply.
    if (error instanceof Error && 'result' in error) return toReply(error.result as NativeReply);
    throw error;
  } finally {
    runningJobId = null;
  }
}

async function download(
  { address, headers, path }: FileRequest,
  signal?: AbortSignal,
): Promise<HttpReply> {
  const reply = await watch(
    (onActivity, onBroken) =>
      downloadFile({
        fromUrl: address,
        toFile: path,
        headers,
        cacheable: false,
        connectionTimeout: SILENCE_LIMIT_MS,
        readTimeout: SILENCE_LIMIT_MS,
        progressInterval: DOWNLOAD_PROGRESS_INTERVAL_MS,
        progress: onActivity,
        // On iOS a broken download that could be resumed reports only this, and never settles.
        resumable: onBroken,
      }),
    stopDownload,
    signal,
  );
  return toReply(reply);
}

export function createFileTransfer(): FileTransfer {
  return { upload, download, sha1: (path) => hash(path, 'sha1') };
}
