import type { PreviewStorageChange } from '@coilpad/contracts';
import type { PageSetup, StorageArea } from '../frame-messages';
import { StoredItems } from '../stored-items';
import { tellApp } from './app-bridge';

/** The app keeps `local`. The other two last while the panel is open. */
const areas: Record<StorageArea, StoredItems> = {
  local: new StoredItems(),
  session: new StoredItems(),
  cookies: new StoredItems(),
};

export function loadLocalStorage(items: [string, string][]): void {
  areas.local = new StoredItems(items);
}

export function storedItems(): PageSetup['storage'] {
  return { local: areas.local.items, session: areas.session.items, cookies: areas.cookies.items };
}

export function changeStorage(area: StorageArea, wanted: PreviewStorageChange[]): void {
  const stored = areas[area];
  const growth = ([key, value]: PreviewStorageChange): number =>
    (value?.length ?? -key.length) - (stored.items.get(key)?.length ?? -key.length);
  // A batch has lost its order, so whatever frees room goes first.
  const changes = wanted
    .sort((first, second) => growth(first) - growth(second))
    .filter(([key, value]) => stored.change(key, value));
  if (area === 'local' && changes.length > 0) tellApp({ type: 'storage', changes });
}
