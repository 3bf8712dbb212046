import type { PageSetup, StorageArea } from '../frame-messages';
import { StoredItems } from '../stored-items';
import { patchProperty } from './patch';
import { tellShell } from './shell-port';

interface Area {
  items: Map<string, string>;
  change(key: string, value: string | null): void;
}

/** Changes apply here at once, and reach the shell together when the running script ends. */
function openArea(area: StorageArea, initial: Map<string, string>): Area {
  const stored = new StoredItems(initial);
  const unsent = new Map<string, string | null>();
  function send(): void {
    tellShell({ type: 'storage', area, changes: [...unsent] });
    unsent.clear();
  }
  return {
    items: stored.items,
    change(key, value) {
      if ((stored.items.get(key) ?? null) === value) return;
      if (!stored.change(key, value)) {
        throw new DOMException(`Storing "${key}" exceeded the quota.`, 'QuotaExceededError');
      }
      if (unsent.size === 0) queueMicrotask(send);
      unsent.set(key, value);
    },
  };
}

function createStorage({ items, change }: Area): Storage {
  const methods: Storage = {
    get length() {
      return items.size;
    },
    key: (index) => [...items.keys()][index] ?? null,
    getItem: (key) => items.get(String(key)) ?? null,
    setItem: (key, value) => change(String(key), String(value)),
    removeItem: (key) => change(String(key), null),
    clear: () => [...items.keys()].forEach((key) => change(key, null)),
  };
  Object.setPrototypeOf(methods, Storage.prototype);
  // Items are properties too, as in `localStorage.count = 1`.
  return new Proxy(Object.create(methods), {
    get: (target, key) => (key in target ? target[key] : items.get(key as string)),
    has: (target, key) => key in target || items.has(key as string),
    ownKeys: () => [...items.keys()],
    set(_, key, value) {
      change(String(key), String(value));
      return true;
    },
    deleteProperty(_, key) {
      change(String(key), null);
      return true;
    },
    getOwnPropertyDescriptor(_, key) {
      const value = items.get(key as string);
      if (value === undefined) return undefined;
      return { value, writable: true, enumerable: true, configurable: true };
    },
  });
}

function setCookie({ change }: Area, cookie: string): void {
  const [, name = '', value = ''] = /^(?:([^=;]*)=)?([^;]*)/.exec(cookie) ?? [];
  const maxAge = /;\s*max-age=([^;]*)/i.exec(cookie)?.[1];
  const expires = /;\s*expires=([^;]*)/i.exec(cookie)?.[1] ?? '';
  const expired = maxAge ? Number(maxAge) <= 0 : Date.parse(expires) <= Date.now();
  change(name.trim(), expired ? null : value.trim());
}

/** A sandboxed frame has no storage of its own: touching any of these would throw. */
export function installStorage(initial: PageSetup['storage']): void {
  for (const area of ['local', 'session'] as const) {
    const value = createStorage(openArea(area, initial[area]));
    Object.defineProperty(window, `${area}Storage`, { value, configurable: true });
  }
  const cookies = openArea('cookies', initial.cookies);
  patchProperty(document, 'cookie', {
    get: () => [...cookies.items].map((pair) => (pair[0] ? pair.join('=') : pair[1])).join('; '),
    set: (_, _original, cookie) => setCookie(cookies, String(cookie)),
  });
}
