import type { ScrollOffset } from '../frame-messages';
import { locate, PROJECT_ORIGIN } from '../resolver/address';
import { listen, patchMethod, patchProperty } from './patch';
import { applyScroll, readScroll } from './scroll';
import { tellShell } from './shell-port';

const FIELDS = [
  'hash',
  'host',
  'hostname',
  'href',
  'origin',
  'pathname',
  'port',
  'protocol',
  'search',
] as const;

let current = new URL(PROJECT_ORIGIN);
let currentState: unknown = null;
let baseFollowsAddress = true;

const withoutFragment = (address: string): string => address.replace(/#.*/, '');

/** Gives the frame's real address the fragment too, for `:target` and the scroll to it. */
function showFragment(): void {
  window.location.replace(`about:srcdoc${current.hash || '#'}`);
}

function setAddress(address: string, state: unknown): void {
  current = new URL(address);
  currentState = state;
  if (baseFollowsAddress) document.querySelector('base')?.setAttribute('href', address);
}

function moveWithinPage(address: string, state: unknown, replace: boolean): void {
  tellShell({ type: 'moved', address, state, replace, scroll: readScroll() });
  setAddress(address, state);
}

function announceMove(oldURL: string): void {
  const newURL = current.href;
  window.dispatchEvent(new PopStateEvent('popstate', { state: currentState }));
  if (new URL(oldURL).hash === current.hash) return;
  setTimeout(() => window.dispatchEvent(new HashChangeEvent('hashchange', { oldURL, newURL })));
}

export function navigate(written: unknown, replace = false): void {
  const from = current.href;
  const { href: address } = new URL(String(written), document.baseURI);
  if (!address.includes('#') || withoutFragment(address) !== withoutFragment(from)) {
    return tellShell({ type: 'navigate', address, replace });
  }
  if (address !== from) moveWithinPage(address, null, replace);
  showFragment();
  if (address !== from) announceMove(from);
}

/** Back or forward to another entry of the same document. */
export function traverse(address: string, state: unknown, scroll: ScrollOffset[]): void {
  const from = current;
  setAddress(address, state);
  if (from.hash !== current.hash) showFragment();
  announceMove(from.href);
  applyScroll(scroll);
}

export function startAt(address: string, state: unknown, hasOwnBase: boolean): void {
  baseFollowsAddress = !hasOwnBase;
  setAddress(address, state);
  if (current.hash) showFragment();
}

const go = (steps: number): void => tellShell({ type: 'go', steps });

const pageLocation = {
  assign: (address: unknown): void => navigate(address),
  replace: (address: unknown): void => navigate(address, true),
  reload: (): void => go(0),
  toString: (): string => current.href,
};

for (const field of FIELDS) {
  Object.defineProperty(pageLocation, field, {
    enumerable: true,
    get: () => current[field],
    set(value: string) {
      if (field === 'href') return navigate(value);
      const next = new URL(current);
      Reflect.set(next, field, field === 'hash' && value === '' ? '#' : value);
      navigate(next);
    },
  });
}

const locationOwner = {
  get location(): unknown {
    return pageLocation;
  },
  set location(address: unknown) {
    navigate(address);
  },
};

/** The key of an accessor on `window` and `document` that replaces their `location`. */
const LOCATION_KEY = Symbol('location');

/** Compiled scripts pass whatever is called `location` through these. Only the real one changes. */
export const locationRoutes = {
  read: (value: unknown): unknown => (value === window.location ? pageLocation : value),
  owner: (value: unknown): unknown =>
    value === window || value === document || value === window.top ? locationOwner : value,
  mapKey: (owner: unknown, key: unknown): unknown =>
    key === 'location' && (owner === window || owner === document) ? LOCATION_KEY : key,
  assign(variable: unknown, value: unknown): unknown {
    if (variable !== window.location) return value;
    navigate(value);
    // The script goes on to assign the result to the real location, where this does nothing.
    return 'javascript:void 0';
  },
};

export function installLocation(): void {
  for (const owner of [window, document]) {
    Object.defineProperty(owner, LOCATION_KEY, { get: () => pageLocation, set: navigate });
  }
  for (const name of ['pushState', 'replaceState']) {
    patchMethod(history, name, (_, _original, state, _title, written) => {
      const { href } = written ? new URL(String(written), document.baseURI) : current;
      if (locate(href).place === 'outside') {
        throw new DOMException(`${href} is not an address of this site.`, 'SecurityError');
      }
      moveWithinPage(href, structuredClone(state), name === 'replaceState');
    });
  }
  patchMethod(history, 'back', () => go(-1));
  patchMethod(history, 'forward', () => go(1));
  patchMethod(history, 'go', (_, _original, steps) => go(Math.trunc(Number(steps)) || 0));
  patchProperty(history, 'state', { get: () => currentState });
  for (const name of ['URL', 'documentURI']) {
    patchProperty(document, name, { get: () => current.href });
  }
  patchMethod(window, 'open', (_, _original, address) => {
    if (address) navigate(address);
    return null;
  });
  // The browser's own events would name the frame's real address.
  for (const type of ['hashchange', 'popstate']) {
    listen(type, (event) => event.isTrusted && event.stopImmediatePropagation());
  }
}
