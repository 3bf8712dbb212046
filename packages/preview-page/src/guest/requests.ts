import type { Link } from '../frame-messages';
import { locate, needsResolving } from '../resolver/address';
import { compileCss } from '../resolver/css';
import type { Reference } from '../resolver/template';
import { assetOf, resolve, resolveNow, urlOf } from './assets';
import { patchConstructor, patchMethod, patchProperty } from './patch';
import { pause } from './pause';

interface Answer {
  status: number;
  statusText: string;
  body: Blob;
}

interface OpenRequest {
  method: string;
  written: string;
  waits: boolean;
  answer?: Answer;
}

const fileAt = (written: string): Reference => ({ kind: 'file', written, line: 0 });
const isOutside = (written: string): boolean =>
  locate(written, document.baseURI).place === 'outside';

/** What a plain file server would say. */
function answerFor(method: string, link: Link): Answer {
  const body = assetOf(link)?.body;
  if (!(body instanceof Blob)) return { status: 404, statusText: 'Not Found', body: new Blob() };
  if (method === 'GET') return { status: 200, statusText: 'OK', body };
  if (method === 'HEAD')
    return { status: 200, statusText: 'OK', body: body.slice(0, 0, body.type) };
  return { status: 405, statusText: 'Method Not Allowed', body: new Blob() };
}

/** For calls that cannot wait. The resolver gathers a file ahead when they name it outright. */
function linkAtHand(written: string): Link {
  const link = resolveNow(fileAt(written));
  if (link) return link;
  void resolve(fileAt(written));
  throw new DOMException(
    `${written} could not be loaded. Here Preview needs a project path written as a plain string.`,
    'NetworkError',
  );
}

function patchFetch(): void {
  patchMethod(window, 'fetch', async (_, fetch, input: RequestInfo | URL, init?: RequestInit) => {
    const request = new Request(input, init);
    const { url, method, signal } = request;
    if (!needsResolving(url)) return fetch(request);
    const link = await resolve(fileAt(url));
    // A response never arrives within the task that asked for it.
    await pause(0);
    signal.throwIfAborted();
    if (isOutside(url)) throw new TypeError('Failed to fetch');
    const { body, ...status } = answerFor(method, link);
    const response = new Response(body, {
      ...status,
      headers: { 'content-length': `${body.size}` },
    });
    return Object.defineProperty(response, 'url', { value: url });
  });
}

function patchXmlHttpRequest(): void {
  const { prototype } = XMLHttpRequest;
  const reopen = prototype.open;
  const opened = new WeakMap<XMLHttpRequest, OpenRequest>();

  patchMethod(prototype, 'open', (request, open, method, address, ...rest) => {
    const written = String(address);
    opened.delete(request);
    if (needsResolving(written)) {
      const waits = rest.length === 0 || Boolean(rest[0]);
      opened.set(request, { method: String(method).toUpperCase(), written, waits });
    }
    open(method, address, ...rest);
  });
  patchMethod(prototype, 'send', (request, send, ...values) => {
    const details = opened.get(request);
    if (!details) return send(...values);
    const { method, written, waits } = details;
    const load = (link: Link): void => {
      if (opened.get(request) !== details) return;
      if (!isOutside(written)) details.answer = answerFor(method, link);
      const url = URL.createObjectURL(details.answer?.body ?? new Blob());
      request.addEventListener('loadend', () => URL.revokeObjectURL(url), { once: true });
      // A blob answers anything but GET with a network error, as a blocked address should.
      reopen.call(request, details.answer ? 'GET' : 'POST', url, waits);
      send();
    };
    return waits ? void resolve(fileAt(written)).then(load) : load(linkAtHand(written));
  });
  patchMethod(prototype, 'abort', (request, abort) => {
    opened.delete(request);
    abort();
  });
  for (const name of ['status', 'statusText'] as const) {
    patchProperty(prototype, name, {
      get: (request, original) =>
        (request.readyState > request.OPENED && opened.get(request)?.answer?.[name]) || original(),
    });
  }
}

/** Answers the page's own requests from the project's files. */
export function installRequests(): void {
  patchFetch();
  patchXmlHttpRequest();
  patchConstructor('Worker', (make, address, ...rest) => {
    const written = String(address);
    return make(needsResolving(written) ? urlOf(linkAtHand(written)) : written, ...rest);
  });
  patchConstructor('FontFace', (make, family, source, ...rest) => {
    if (typeof source !== 'string') return make(family, source, ...rest);
    const parts = compileCss(source).map((part) =>
      typeof part === 'string' ? part : urlOf(linkAtHand(part.written)),
    );
    return make(family, parts.join(''), ...rest);
  });
}
