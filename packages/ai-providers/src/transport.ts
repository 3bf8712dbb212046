import { aiError } from './ai-error';

export interface HttpRequest {
  url: string;
  headers: Record<string, string>;
  /** Sent as JSON in a POST. Without it the request is a GET. */
  body?: object;
}

export interface HttpResponse {
  status: number;
  text: string;
}

/**
 * Sends one request through `XMLHttpRequest`, since React Native's `fetch` cannot stream. `onChunk`
 * gets the body of a 200 as it arrives. It returns true to end the exchange there, or throws to
 * fail it.
 */
export function send(
  { url, headers, body }: HttpRequest,
  signal: AbortSignal,
  onChunk?: (chunk: string) => boolean,
): Promise<HttpResponse> {
  if (signal.aborted) return Promise.reject(aiError('cancelled'));

  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    let delivered = 0;

    function succeed(): void {
      resolve({ status: request.status, text: request.responseText });
    }

    function fail(error: unknown): void {
      reject(error);
      request.abort();
    }

    function deliver(): void {
      if (!onChunk || request.status !== 200) return;
      const chunk = request.responseText.slice(delivered);
      delivered += chunk.length;
      try {
        if (onChunk(chunk)) succeed();
      } catch (error) {
        fail(error);
      }
    }

    // React Native streams only if a progress listener is in place before `send`.
    request.addEventListener('progress', deliver);
    request.addEventListener('load', () => {
      deliver();
      succeed();
    });
    // After an error React Native puts the system's message in `responseText`, so it is not read.
    const lose = (): void => fail(aiError(delivered > 0 ? 'broken-stream' : 'network'));
    request.addEventListener('error', lose);
    request.addEventListener('timeout', () => fail(aiError('timeout')));
    signal.addEventListener('abort', () => fail(aiError('cancelled')));

    request.open(body ? 'POST' : 'GET', url);
    // React Native keeps and sends cookies unless told not to.
    request.withCredentials = false;
    if (body) request.setRequestHeader('content-type', 'application/json');
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
    request.send(body ? JSON.stringify(body) : null);
  });
}
