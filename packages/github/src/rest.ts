import type { FileTransfer, HttpReply } from '@coilpad/contracts';
import { hostError, requireSuccess } from './errors';
import { restHeaders, sendRequest } from './http';
import type { Session } from './session';

/** GitHub's REST API, as the signed-in user. */
export interface Rest {
  call(path: string, json?: object): Promise<HttpReply>;
  download(
    path: string,
    target: string,
    signal?: AbortSignal,
    headers?: Record<string, string>,
  ): Promise<void>;
}

export function createRest(apiAddress: string, session: Session, transfer: FileTransfer): Rest {
  return {
    call: (path, json) =>
      session.authorize((token) => sendRequest(apiAddress + path, restHeaders(token), json)),
    async download(path, target, signal, headers) {
      const reply = await session.authorize((token) =>
        transfer
          .download(
            {
              address: apiAddress + path,
              headers: { ...restHeaders(token), ...headers },
              path: target,
            },
            signal,
          )
          .catch(() =>
            Promise.reject(
              signal?.aborted
                ? hostError('cancelled', 'The download was cancelled.')
                : hostError(
                    'unreachable',
                    'The download failed. Check the connection and this tablet’s free storage.',
                  ),
            ),
          ),
      );
      requireSuccess(reply);
    },
  };
}
