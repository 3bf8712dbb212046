import { lookup } from 'mrmime';
import { createServer } from 'node:http';
import { listenOnLoopback } from '../../servers/loopback';
import type { SeedFiles } from '../harness/options';

/** A plain file server on loopback, which records every connection and request. */
export async function serveFiles(files: Record<string, SeedFiles[string] | Buffer> = {}) {
  const requests: string[] = [];
  let connectionCount = 0;
  const server = createServer((request, response) => {
    requests.push(`${request.method} ${request.url}`);
    const { pathname } = new URL(request.url!, 'http://127.0.0.1');
    const path = decodeURIComponent(pathname).replace(/\/$/, '/index.html').slice(1);
    const content = files[path];
    if (content === undefined) return void response.writeHead(404).end();
    const charset = typeof content === 'string' ? ';charset=utf-8' : '';
    response.writeHead(200, {
      'content-type': lookup(path) + charset,
      'content-length': Buffer.from(content).length,
    });
    response.end(Buffer.from(content));
  });
  server.on('connection', () => (connectionCount += 1));
  const { origin, close } = await listenOnLoopback(server);
  return {
    address: origin,
    requests,
    connections: () => connectionCount,
    close,
  };
}
