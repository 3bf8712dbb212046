import * as v from 'valibot';
import type { Asset, FromFrame, PageSetup, ScrollOffset, ToFrame } from '../frame-messages';
import { REFERENCE_KINDS } from '../resolver/template';

/** Milliseconds that a page gets to say where it was scrolled to, before it is replaced anyway. */
const LEAVE_TIMEOUT = 1000;

const scroll = v.array(v.object({ route: v.array(v.number()), left: v.number(), top: v.number() }));
const destination = { address: v.string(), replace: v.boolean() };
const fromFrame: v.GenericSchema<unknown, FromFrame> = v.variant('type', [
  v.object({
    type: v.literal('resolve'),
    id: v.number(),
    base: v.string(),
    reference: v.object({
      kind: v.picklist(REFERENCE_KINDS),
      written: v.string(),
      line: v.number(),
    }),
  }),
  v.object({
    type: v.literal('console'),
    entries: v.array(
      v.object({
        level: v.picklist(['log', 'warning', 'error', 'note', 'stopped']),
        text: v.string(),
        source: v.nullable(
          v.object({ path: v.string(), line: v.pipe(v.number(), v.integer(), v.minValue(1)) }),
        ),
      }),
    ),
  }),
  v.object({ type: v.literal('blocked'), address: v.string() }),
  v.object({
    type: v.literal('storage'),
    area: v.picklist(['local', 'session', 'cookies']),
    changes: v.array(v.tuple([v.string(), v.nullable(v.string())])),
  }),
  v.object({ type: v.literal('navigate'), ...destination }),
  v.object({ type: v.literal('moved'), ...destination, state: v.unknown(), scroll }),
  v.object({ type: v.literal('go'), steps: v.pipe(v.number(), v.integer()) }),
  v.object({ type: v.literal('presentable') }),
  v.object({ type: v.literal('left'), scroll }),
]);

const runtime = document.getElementById('guest')?.textContent ?? '';

/** Takes the runtime as a message, which spares the HTML parser from reading it for each frame. */
const LOADER =
  '<script>onmessage=e=>{onmessage=null;self.port=e.ports[0];(0,eval)(e.data)}</script>';

/** A sandboxed frame that shows one load of one page. It starts empty and out of sight. */
export class Frame {
  onMessage: (message: FromFrame) => void = () => undefined;
  private onLeft: (scroll: ScrollOffset[]) => void = () => undefined;
  private leaving: Promise<ScrollOffset[] | null> | null = null;
  private readonly element = document.createElement('iframe');
  private readonly port: MessagePort;
  private readonly sent = new Map<string, string>();

  constructor() {
    const { port1, port2 } = new MessageChannel();
    this.port = port1;
    port1.onmessage = ({ data }) => {
      const message = v.safeParse(fromFrame, data);
      if (!message.success) return;
      if (message.output.type === 'left') this.onLeft(message.output.scroll);
      else this.onMessage(message.output);
    };
    const { element } = this;
    element.title = 'Next page';
    element.toggleAttribute('inert', true);
    element.setAttribute('sandbox', 'allow-scripts allow-forms allow-modals allow-pointer-lock');
    element.allow = 'autoplay *';
    element.srcdoc = LOADER;
    element.addEventListener(
      'load',
      () => element.contentWindow?.postMessage(runtime, '*', [port2]),
      { once: true },
    );
    document.getElementById('stage')?.append(element);
  }

  send(message: ToFrame): void {
    this.port.postMessage(message);
  }

  /** Sends those assets that the frame does not have yet. */
  supply(all: Iterable<Asset>): void {
    const assets = [...all].filter(({ key, revision }) => this.sent.get(key) !== revision);
    assets.forEach(({ key, revision }) => this.sent.set(key, revision));
    if (assets.length > 0) this.send({ type: 'assets', assets });
  }

  render(assets: Map<string, Asset>, setup: Omit<PageSetup, 'keys'>): void {
    for (const key of this.sent.keys()) if (!assets.has(key)) this.sent.delete(key);
    this.supply(assets.values());
    this.send({ type: 'render', setup: { ...setup, keys: [...assets.keys()] } });
  }

  /** Lets the page save its state, then halts it. It stays in sight until it is replaced. */
  leave(): Promise<ScrollOffset[] | null> {
    this.leaving ??= new Promise((resolve) => {
      this.onLeft = resolve;
      this.send({ type: 'leave' });
      setTimeout(() => resolve(null), LEAVE_TIMEOUT);
    });
    return this.leaving;
  }

  showInPlaceOf(previous: Frame | null): void {
    this.element.title = 'Page';
    this.element.removeAttribute('inert');
    if (document.hasFocus() && document.activeElement === previous?.element) this.element.focus();
    previous?.remove();
  }

  remove(): void {
    this.port.close();
    this.element.remove();
  }
}
