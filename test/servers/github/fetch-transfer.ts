import type { FileSystem, FileTransfer, HttpReply } from '@coilpad/contracts';
import { toHex } from '@exodus/bytes/hex.js';

function replyOf(response: Response, body: string): HttpReply {
  return { status: response.status, headers: Object.fromEntries(response.headers), body };
}

/** File transfers through `fetch`, for Node and a browser alike. Files pass through memory. */
export function createFetchTransfer(files: FileSystem): FileTransfer {
  const read = async (path: string) => new Uint8Array(await files.read(path));
  return {
    async upload({ address, headers, contentType, path, onProgress }) {
      const body = await read(path);
      onProgress(Math.floor(body.length / 2));
      const response = await fetch(address, {
        method: 'POST',
        headers: { ...headers, 'Content-Type': contentType },
        body,
      });
      return replyOf(response, await response.text());
    },
    async download({ address, headers, path }, signal) {
      const response = await fetch(address, { headers, signal });
      if (!response.ok) return replyOf(response, await response.text());
      await files.write(path, new Uint8Array(await response.arrayBuffer()));
      return replyOf(response, '');
    },
    sha1: async (path) =>
      toHex(new Uint8Array(await crypto.subtle.digest('SHA-1', await read(path)))),
  };
}
