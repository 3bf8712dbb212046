import { spawn } from 'node:child_process';
import type { IncomingMessage } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { GIT_ENVIRONMENT } from './git';
import type { Reply } from './reply';

/** Like GitHub, it checks each object that arrives and keeps the pack whole. */
const SETTINGS = "'receive.fsckObjects=true' 'receive.unpackLimit=1' 'receive.autogc=false'";

/** GitHub gives a hook's refusal its own words. */
function reword(report: string): string {
  return report.replace(/[0-9a-f]{4}(ng \S+) pre-receive hook declined\n/, (_, start: string) => {
    const line = `${start} protected branch hook declined\n`;
    return (line.length + 4).toString(16).padStart(4, '0') + line;
  });
}

/** Runs `git http-backend` as a CGI program. `path` is the part after the repository's name. */
export async function answerGit(
  folder: string,
  path: string,
  request: IncomingMessage,
  body: Buffer,
): Promise<Reply> {
  const backend = spawn('git', ['http-backend'], {
    stdio: ['pipe', 'pipe', 'ignore'],
    env: {
      ...GIT_ENVIRONMENT,
      GIT_CONFIG_PARAMETERS: SETTINGS,
      GIT_PROJECT_ROOT: folder,
      GIT_HTTP_EXPORT_ALL: '1',
      PATH_INFO: path,
      QUERY_STRING: request.url?.split('?')[1] ?? '',
      REQUEST_METHOD: request.method,
      CONTENT_TYPE: request.headers['content-type'],
      CONTENT_LENGTH: String(body.length),
      REMOTE_USER: 'test-user',
    },
  });
  // It stops reading a pack that it has refused.
  backend.stdin.on('error', () => undefined).end(body);
  const output = (await buffer(backend.stdout)).toString('latin1');
  const end = output.indexOf('\r\n\r\n');
  const fields = output
    .slice(0, end)
    .split('\r\n')
    .map((line) => line.split(': '));
  const { Status = '200', ...headers } = Object.fromEntries(fields) as Record<string, string>;
  const report = Buffer.from(reword(output.slice(end + 4)), 'latin1');
  return { status: parseInt(Status, 10), headers, body: report };
}
