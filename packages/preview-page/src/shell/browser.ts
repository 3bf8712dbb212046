import type { FromFrame } from '../frame-messages';
import { addressOf, decodeAddress, locate, PROJECT_ORIGIN } from '../resolver/address';
import { tellApp } from './app-bridge';
import { Frame } from './frame';
import { PageHistory, type HistoryEntry } from './history';
import { blockedNote, unavailableNote } from './notes';
import { readFile } from './project-files';
import { Site } from './site';
import { changeStorage, storedItems } from './storage';

/** Milliseconds from showing a page to readying the next frame, so that the page paints first. */
const SPARE_DELAY = 80;

/** One load of a page. Its frame comes once its files are gathered. */
interface Load {
  entry: HistoryEntry;
  site: Site;
  frame: Frame | null;
}

const history = new PageHistory();
/** The newest load. It is also `shown` once it is fit to be seen. */
let latest: Load | null = null;
let shown: Load | null = null;
/** Started ahead of time and given the present page's files, so that a reload has little to do. */
let spare: Frame | null = new Frame();

function reportLocation({ visit, address }: HistoryEntry): void {
  const readable = decodeAddress(address.slice(PROJECT_ORIGIN.length + 1));
  tellApp({
    type: 'location',
    path: visit.path,
    address: /^([?#]|$)/.test(readable) ? `/${readable}` : readable,
    canGoBack: history.canGoBack,
  });
}

function present(load: Load): void {
  if (shown === load) return;
  load.frame?.showInPlaceOf(shown?.frame ?? null);
  shown = load;
  tellApp({ type: 'shown' });
  setTimeout(() => {
    if (latest !== load) return;
    spare ??= new Frame();
    spare.supply(load.site.assets.values());
    spare.send({ type: 'prepare', images: [...load.site.images] });
  }, SPARE_DELAY);
}

async function receive(load: Load, frame: Frame, message: FromFrame): Promise<void> {
  // A page that is being replaced may still save its state.
  if (message.type === 'storage') return changeStorage(message.area, message.changes);
  if (load !== latest) return;
  switch (message.type) {
    case 'resolve': {
      const link = await load.site.request(message.reference, message.base);
      frame.supply(load.site.assets.values());
      return frame.send({ type: 'resolved', id: message.id, link });
    }
    case 'console':
      return tellApp(message);
    case 'blocked':
      return noteBlocked(message.address);
    case 'navigate':
      return navigate(message.address, message.replace);
    case 'moved': {
      const { address, state, scroll, replace } = message;
      if (!address.startsWith(`${PROJECT_ORIGIN}/`)) return;
      load.entry.scroll = scroll;
      load.entry = { visit: load.entry.visit, address, state, scroll: [] };
      history.add(load.entry, replace);
      return reportLocation(load.entry);
    }
    case 'go':
      return go(message.steps);
    case 'presentable':
      return present(load);
  }
}

/** Loads the page behind the one in sight, which stays until the new one can take its place. */
async function loadEntry(entry: HistoryEntry, patient = false): Promise<void> {
  const earlier = latest;
  if (earlier !== shown) earlier?.frame?.remove();
  const site = new Site(entry.visit.path, (note) => {
    if (latest === load) tellApp({ type: 'console', entries: [note] });
  });
  const load: Load = { entry, site, frame: null };
  latest = load;
  tellApp({ type: 'loading' });
  reportLocation(entry);

  const leaving = shown;
  const [scroll, page] = await Promise.all([
    leaving?.frame?.leave(),
    site.gather(entry.visit.address, patient ? null : (earlier?.site ?? null)),
  ]);
  if (leaving && scroll) leaving.entry.scroll = scroll;
  if (latest !== load) return;

  const frame = spare ?? new Frame();
  spare = null;
  load.frame = frame;
  frame.onMessage = (message) => void receive(load, frame, message);
  const { visit, ...place } = entry;
  frame.render(site.assets, { ...page, ...place, storage: storedItems(), patient });
}

/** Follows a link. One that leads nowhere leaves the page as it is, with a note. */
async function navigate(written: string, replace: boolean): Promise<void> {
  const from = latest;
  const target = locate(written);
  if (target.place === 'outside') return noteBlocked(target.address);
  const { path, address, fragment } = target;
  const file = await readFile(path);
  if (latest !== from) return;
  if (file.kind === 'folder') {
    // Web servers add the slash, on which the page's relative addresses depend.
    const inside = address.replace(/\/?(\?|$)/, '/$1');
    if (inside !== address) return navigate(inside + fragment, replace);
  }
  if (file.kind !== 'source') return from?.site.note(unavailableNote(path, file));
  const entry = { visit: { path, address }, address: address + fragment, state: null, scroll: [] };
  history.add(entry, replace || entry.address === history.current?.address);
  await loadEntry(entry);
}

export function noteBlocked(address: string): void {
  latest?.site.note(blockedNote(address));
}

export function openPage(path: string): void {
  if (history.current?.visit.path === path) return;
  const address = addressOf(path);
  const entry = { visit: { path, address }, address, state: null, scroll: [] };
  history.add(entry, false);
  void loadEntry(entry);
}

export function go(steps: number): void {
  const entry = history.go(steps);
  if (!entry) return;
  if (steps === 0 || !latest?.frame || entry.visit !== latest.entry.visit) {
    return void loadEntry(entry);
  }
  const { visit, ...place } = entry;
  latest.entry = entry;
  latest.frame.send({ type: 'traverse', ...place });
  reportLocation(entry);
}

export function refresh(): void {
  if (history.current) void loadEntry(history.current, true);
}

export function reloadIfUsed(paths: string[]): void {
  if (paths.some((path) => latest?.site.paths.has(path))) go(0);
}
