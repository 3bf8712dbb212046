import { listen } from './patch';
import { pause } from './pause';

/** Milliseconds to wait for one element, which may never fire `load` or `error`. */
const ELEMENT_LOAD_TIMEOUT_MS = 1000;

const pendingLoads = new Set<Promise<void>>();

function isLoading(element: Element): boolean {
  if (element instanceof HTMLImageElement) return element.loading !== 'lazy' && !element.complete;
  return element.isConnected && element.matches('script, link[rel~=stylesheet]');
}

async function waitForElement(element: Element): Promise<void> {
  if (!isLoading(element)) return;
  const settled = new Promise((resolve) => {
    for (const type of ['load', 'error']) element.addEventListener(type, resolve, { once: true });
  });
  await Promise.race([settled, pause(ELEMENT_LOAD_TIMEOUT_MS)]);
}

/**
 * A resource that a script requests while the page loads delays the window's `load` event. The
 * browser cannot do that for `element`, which has no URL until `urlAssigned` resolves.
 */
export function delayLoadEvent(element: Element, urlAssigned: Promise<void>): void {
  if (document.readyState === 'complete') return;
  const load = urlAssigned.then(() => waitForElement(element));
  pendingLoads.add(load);
  void load.then(() => pendingLoads.delete(load));
}

async function deferLoadEvent(event: Event): Promise<void> {
  if (!event.isTrusted || pendingLoads.size === 0) return;
  event.stopImmediatePropagation();
  await Promise.all(pendingLoads);
  // The last element's remaining listeners run first.
  await pause(0);
  window.dispatchEvent(new Event('load'));
}

/** Resolves once the page's `load` and `pageshow` listeners have run. */
export async function waitForPageLoad(): Promise<void> {
  await new Promise((resolve) => window.addEventListener('load', resolve));
  await pause(0);
  window.dispatchEvent(new PageTransitionEvent('pageshow'));
}

export function installLoadEvent(): void {
  listen('load', (event) => void deferLoadEvent(event));
  // Chromium fires `pageshow` again after `document.open()` and WebKit does not, so
  // `waitForPageLoad` dispatches it in both.
  listen('pageshow', (event) => event.isTrusted && event.stopImmediatePropagation());
}
