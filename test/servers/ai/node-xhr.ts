import { type ClientRequest, request } from 'node:http';

/**
 * The part of `XMLHttpRequest` that the AI transport uses, for Node, which has none. It keeps two
 * habits of React Native's: it streams only to a listener added before `send`, and a failure
 * overwrites `responseText`. It speaks plain HTTP alone, so it cannot reach a real provider.
 */
export class NodeXhr extends EventTarget {
  status = 0;
  responseText = '';
  private request?: ClientRequest;
  private streams = false;
  private over = false;

  override addEventListener(type: string, listener: () => void, options?: object) {
    if (type === 'progress' && !this.request?.writableEnded) this.streams = true;
    super.addEventListener(type, listener, options);
  }

  open(method: string, url: string) {
    this.request = request(url, { method, agent: false }, (response) => {
      this.status = response.statusCode!;
      response.setEncoding('utf8');
      response.on('data', (chunk) => {
        this.responseText += chunk;
        if (this.streams && !this.over) this.dispatchEvent(new Event('progress'));
      });
      response.on('end', () => this.finish());
      response.on('error', (error) => this.finish(error));
    }).on('error', (error) => this.finish(error));
  }

  setRequestHeader(name: string, value: string) {
    this.request!.setHeader(name, value);
  }

  send(body: string | null) {
    this.request!.end(body);
  }

  abort() {
    this.over = true;
    this.request?.destroy();
  }

  private finish(error?: Error) {
    if (this.over) return;
    this.over = true;
    if (error) this.responseText = error.message;
    this.dispatchEvent(new Event(error ? 'error' : 'load'));
  }
}
