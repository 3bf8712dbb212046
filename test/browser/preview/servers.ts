import { lookup } from 'mrmime';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { SeedFiles } from '../harness/options';

/** A plain file server on loopback, which records every connection and request. */
export async function serveFiles(files: Record<string, SeedFiles[string] | Buffer> = {}) {
  const requests: string[] = [];
  let connections = 0;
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
  server.on('connection', () => (connections += 1));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    address: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    requests,
    connections: () => connections,
    close() {
      server.closeAllConnections();
      server.close();
    },
  };
}
