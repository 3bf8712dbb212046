import type { FileTransfer, HostError } from '@coilpad/contracts';
import { toBase64 } from '@exodus/bytes/base64.js';
import { utf8fromString } from '@exodus/bytes/utf8.js';
import { hostError, requireSuccess, unreachable, unreadableReply } from './errors';
import { COMMON_HEADERS, repoPath, sendRequest } from './http';
import type { Session } from './session';

const NO_COMMIT = '0'.repeat(40);

/** The service that takes a push, as `gitprotocol-http` and `gitprotocol-pack` describe it. */
export interface ReceivePack {
  /** Each branch's commit. Rejects if the account may not push. */
  readHeads(repo: string): Promise<Map<string, string>>;
  /** Sends a file that holds an update command and a pack. Resolves if the branch was updated. */
  upload(repo: string, path: string, onProgress: (bytesSent: number) => void): Promise<void>;
}

/**
 * Moves a branch, only if it is still at `from`. It asks for no side band, since the platforms
 * can hand back a reply only as text.
 */
export function updateCommand(branch: string, from: string | null, to: string): Uint8Array {
  if (/[ \p{Cc}]/u.test(branch)) throw hostError('refused', `“${branch}” is not a branch name.`);
  const line = `${from ?? NO_COMMIT} ${to} refs/heads/${branch}\0 report-status`;
  const length = (utf8fromString(line).length + 4).toString(16).padStart(4, '0');
  return utf8fromString(`${length}${line}0000`);
}

function refusal(branch: string, reason: string): HostError {
  if (/protected branch/i.test(reason)) {
    return hostError('protected', `The branch “${branch}” is protected. Push to a new branch.`);
  }
  if (/rule violations/i.test(reason)) {
    return hostError(
      'protected',
      `A rule of the repository declined the push: “${branch}” is protected, or a file holds a secret.`,
    );
  }
  return hostError('refused', `GitHub refused the push: ${reason}`);
}

function checkReport(report: string): void {
  if (/^[0-9a-f]{4}unpack ok\n[0-9a-f]{4}ok refs\//.test(report)) return;
  const [, branch, reason] = /[0-9a-f]{4}ng refs\/heads\/([^ ]+) (.+)/.exec(report) ?? [];
  throw branch && reason ? refusal(branch, reason) : unreadableReply();
}

function parseHeads(advertisement: string): Map<string, string> {
  if (!/^[0-9a-f]{4}# service=git-receive-pack/.test(advertisement)) throw unreadableReply();
  const lines = advertisement.matchAll(/([0-9a-f]{40}) refs\/heads\/([^\0\n]+)/g);
  return new Map(Array.from(lines, ([, commit = '', branch = '']) => [branch, commit]));
}

function gitHeaders(token: string): Record<string, string> {
  const credentials = toBase64(utf8fromString(`x-access-token:${token}`));
  return { ...COMMON_HEADERS, Authorization: `Basic ${credentials}` };
}

export function createReceivePack(
  siteAddress: string,
  session: Session,
  transfer: FileTransfer,
): ReceivePack {
  return {
    async readHeads(repo) {
      const address = `${siteAddress}/${repoPath(repo)}.git/info/refs?service=git-receive-pack`;
      const reply = await session.authorize((token) => sendRequest(address, gitHeaders(token)));
      return parseHeads(requireSuccess(reply).body);
    },
    async upload(repo, path, onProgress) {
      const reply = await session.authorize((token) =>
        transfer
          .upload({
            address: `${siteAddress}/${repoPath(repo)}.git/git-receive-pack`,
            headers: { ...gitHeaders(token), Accept: 'application/x-git-receive-pack-result' },
            contentType: 'application/x-git-receive-pack-request',
            path,
            onProgress,
          })
          .catch(() => Promise.reject(unreachable())),
      );
      checkReport(requireSuccess(reply).body);
    },
  };
}
