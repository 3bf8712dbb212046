import { createServer, type IncomingMessage } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { listenOnLoopback } from '../loopback';
import { gitBytes } from './git';
import { answerGit } from './http-backend';
import { CLIENT_ID, createOAuth } from './oauth';
import { failure, type Reply } from './reply';
import { createRepositories } from './repositories';
import { answerRest } from './rest';
import { LOGIN } from './shapes';

/** Takes over one request. `serve` gives the usual reply, and null drops the connection. */
type Interceptor = (serve: () => Promise<Reply>) => Promise<Reply | null> | Reply | null;

/** GitHub's sign-in, REST API and git service on a loopback port, over real repositories. */
export async function startGitHubServer() {
  const repos = createRepositories();
  const oauth = createOAuth();
  const interceptors: { pattern: RegExp; intercept: Interceptor }[] = [];

  async function serve(request: IncomingMessage, body: Buffer): Promise<Reply> {
    const url = new URL(request.url ?? '', origin);
    const [, first, second = '', ...rest] = url.pathname.split('/');
    const [scheme, credentials = ''] = request.headers.authorization?.split(' ') ?? [];
    if (first === 'login') return oauth.answer(url, JSON.parse(body.toString() || '{}'));
    if (first === 'archives') {
      const args = ['archive', '--format=zip', `--prefix=${LOGIN}-${second}/`, ...rest];
      return { status: 200, body: gitBytes(repos.folderOf(second), args) };
    }
    if (first === 'api') {
      if (scheme !== 'Bearer' || !oauth.accepts(credentials))
        return failure(401, 'Bad credentials');
      return answerRest(repos, {
        url,
        accept: request.headers.accept ?? '',
        body: JSON.parse(body.toString() || 'null'),
        treeLimit: github.treeLimit,
      });
    }
    const password = Buffer.from(credentials, 'base64').toString().split(':')[1];
    if (scheme !== 'Basic' || !oauth.accepts(password)) return { status: 401 };
    const name = second.replace(/\.git$/, '');
    if (first !== LOGIN || !repos.privacy.has(name)) return { status: 404 };
    return answerGit(repos.folderOf(name), `/${rest.join('/')}`, request, body);
  }

  async function answer(request: IncomingMessage): Promise<Reply | null> {
    if (request.method === 'OPTIONS') return { status: 204 };
    const line = `${request.method} ${request.url}`;
    const body = await buffer(request);
    github.requests.push({ line, size: body.length });
    const index = interceptors.findIndex(({ pattern }) => pattern.test(line));
    const [taken] = index === -1 ? [] : interceptors.splice(index, 1);
    return taken ? taken.intercept(() => serve(request, body)) : serve(request, body);
  }

  const server = createServer(async (request, response) => {
    const reply = await answer(request).catch((error) => failure(500, String(error)));
    if (!reply) return void request.socket.destroy();
    response.writeHead(reply.status, {
      // A browser, unlike a tablet, asks for these.
      'Access-Control-Allow-Origin': '*',
      'Access-Control-Allow-Headers': request.headers['access-control-request-headers'] ?? '*',
      'Access-Control-Expose-Headers': '*',
      // A client would repeat a request that is dropped on a reused connection.
      Connection: 'close',
      ...reply.headers,
    });
    response.end(reply.body);
  });
  const { origin, close } = await listenOnLoopback(server);

  const github = {
    /** For `createGitHubHost`. */
    settings: { clientId: CLIENT_ID, siteAddress: origin, apiAddress: `${origin}/api` },
    repos,
    oauth,
    requests: [] as { line: string; size: number }[],
    treeLimit: 100_000,
    /** Applies to the next request whose method and path match, such as `POST /x`. */
    interceptOnce: (pattern: RegExp, intercept: Interceptor) =>
      void interceptors.push({ pattern, intercept }),
    async close() {
      await close();
      repos.removeAll();
    },
  };
  return github;
}

export type GitHubServer = Awaited<ReturnType<typeof startGitHubServer>>;

export const UPLOAD = /^POST .*\/git-receive-pack$/;
