import { once } from 'node:events';
import { createServer, request as sendRequest } from 'node:http';
import type { AddressInfo } from 'node:net';

export type RecordingProxy = Awaited<ReturnType<typeof startRecordingProxy>>;

/**
 * An HTTP proxy that records each request as `METHOD url`. It forwards only plain HTTP to
 * `allowedOrigins`. HTTPS and WebSocket connections are recorded as `CONNECT host:port`, and refused.
 */
export async function startRecordingProxy() {
  const requests: string[] = [];
  const allowedOrigins = new Set<string>();

  const server = createServer((request, response) => {
    const { method, url = '', headers } = request;
    requests.push(`${method} ${url}`);
    if (!allowedOrigins.has(new URL(url).origin)) return void response.writeHead(403).end();
    const upstreamRequest = sendRequest(url, { method, headers, agent: false }, (upstream) =>
      upstream.pipe(response.writeHead(upstream.statusCode!, upstream.headers)),
    );
    request.pipe(upstreamRequest).on('error', () => response.destroy());
  });
  server.on('connect', (request, socket) => {
    requests.push(`CONNECT ${request.url}`);
    socket.destroy();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    requests,
    allowedOrigins,
    close: () => server.close().closeAllConnections(),
  };
}
