import type {
  PreviewCommand,
  PreviewEvent,
  PreviewGreeting,
  Unsubscribe,
  WebPageHandle,
} from '@coilpad/contracts';
import { v4 as uuid } from 'uuid';
import { createStore, type StoreApi } from 'zustand';
import { createSerialQueue, describeError } from '../../services';
import { bufferChanges, getBufferText } from '../editor';
import { fileChanges, pathAfterMove, type FileChange } from '../files';
import { addEntries, type ConsoleLine } from './console-lines';
import { pageRequests } from './pages';
import { ServedFiles } from './served-files';
import { openSiteStorage, type SiteStorage } from './site-storage';

/** Milliseconds from the last edit to the reload. */
const RELOAD_DELAY = 500;
/** Milliseconds between pings, and how many may go unanswered before the panel says so. */
const PING_INTERVAL = 2000;
const MAX_MISSED_PINGS = 3;

type Layout = Omit<Extract<PreviewCommand, { type: 'layout' }>, 'type'>;

interface PreviewState {
  address: string;
  canGoBack: boolean;
  loading: boolean;
  lines: ConsoleLine[];
  /** Whether any page of this panel has written to the console. */
  hasLogged: boolean;
  unresponsive: boolean;
  storageProblem: string | null;
  /** Changes when the web view must be replaced by a new one. */
  generation: number;
}

/** The app's side of one open panel. All that the shell needs to start again is held here. */
export interface PreviewConnection {
  store: StoreApi<PreviewState>;
  attach(page: WebPageHandle | null): void;
  receive(message: string): void;
  /** The web view's process ended, and its page is loading again. */
  reset(): void;
  /** Follows the project's changes until the result is called. */
  watch(): Unsubscribe;
  open(path: string): void;
  setLayout(layout: Layout): void;
  back(): void;
  refresh(): void;
}

export function createConnection(projectId: string): PreviewConnection {
  const store = createStore<PreviewState>(() => ({
    address: '',
    canGoBack: false,
    loading: true,
    lines: [],
    hasLogged: false,
    unresponsive: false,
    storageProblem: null,
    generation: 0,
  }));
  // On a tablet the user's page can send to the app too. It cannot hear the app, so it lacks this.
  const key = uuid();
  const inOrder = createSerialQueue();
  let page: WebPageHandle | null = null;
  /** Null until a shell is ready. */
  let served: ServedFiles | null = null;
  let storage: SiteStorage | null = null;
  let layout: Layout | null = null;
  let pagePath: string | null = null;
  let reloadTimer: ReturnType<typeof setTimeout> | undefined;
  let missedPings = 0;

  const post = (command: PreviewCommand): void => page?.post(JSON.stringify(command));

  function storageFailed(error: unknown): null {
    store.setState({ storageProblem: `localStorage is not being kept. ${describeError(error)}` });
    return null;
  }

  async function startShell(): Promise<void> {
    storage ??= await openSiteStorage(projectId).catch(storageFailed);
    if (storage?.wasUnreadable) {
      store.setState({ storageProblem: 'The saved localStorage was unreadable, so it is empty.' });
    }
    served = new ServedFiles(projectId, getBufferText);
    post({ type: 'storage', items: [...(storage?.items ?? [])] });
    if (layout) post({ type: 'layout', ...layout });
    if (pagePath !== null) post({ type: 'open', path: pagePath });
  }

  async function handle(event: PreviewEvent): Promise<void> {
    switch (event.type) {
      case 'ready':
        return startShell();
      case 'read':
        if (served) post({ type: 'file', path: event.path, file: await served.read(event.path) });
        return;
      case 'loading':
        return store.setState({ loading: true, lines: [] });
      case 'shown':
        return store.setState({ loading: false });
      case 'location':
        pagePath = event.path;
        return store.setState({ address: event.address, canGoBack: event.canGoBack });
      case 'console':
        return store.setState(({ lines }) => ({
          lines: addEntries(lines, event.entries),
          hasLogged: true,
        }));
      case 'storage':
        await storage?.change(event.changes).catch(storageFailed);
    }
  }

  function receive(message: string): void {
    if (message === ('hello' satisfies PreviewGreeting)) return post({ type: 'connect', key });
    // On iOS a frame can send any JSON value, whatever the type says.
    if (typeof message !== 'string' || !message.startsWith(key)) return;
    missedPings = 0;
    if (store.getState().unresponsive) store.setState({ unresponsive: false });
    void handle(JSON.parse(message.slice(key.length)) as PreviewEvent);
  }

  function reset(): void {
    served = null;
    missedPings = 0;
    store.setState({ loading: true, unresponsive: false });
  }

  function sendChanges(refresh: boolean): void {
    clearTimeout(reloadTimer);
    if (store.getState().unresponsive) {
      reset();
      return store.setState(({ generation }) => ({ generation: generation + 1 }));
    }
    void inOrder(async () => {
      const files = (await served?.takeChanges()) ?? [];
      if (refresh || files.length > 0) post({ type: 'update', files, refresh });
    });
  }

  function noteChange(path: string): void {
    if (!served?.suspect(path)) return;
    clearTimeout(reloadTimer);
    reloadTimer = setTimeout(() => sendChanges(false), RELOAD_DELAY);
  }

  function open(path: string): void {
    pagePath = path;
    if (served) post({ type: 'open', path });
  }

  function followFile(change: FileChange): void {
    if (change.projectId !== projectId) return;
    if (change.kind === 'unknown') return noteChange('');
    // The editor's text was shown when it was typed.
    if (change.kind === 'written' && ['autosave', 'save'].includes(change.reason)) return;
    noteChange(change.path);
    if (change.kind !== 'moved') return;
    noteChange(change.to);
    if (pagePath !== null) open(pathAfterMove(pagePath, change.path, change.to));
  }

  /** An open dialog silences the shell too, so silence alone never stops a page. */
  function ping(): void {
    if (!served) return;
    missedPings += 1;
    if (missedPings > MAX_MISSED_PINGS) store.setState({ unresponsive: true });
    else post({ type: 'ping' });
  }

  return {
    store,
    receive,
    reset,
    open,
    attach: (handle) => void (page = handle),
    back: () => post({ type: 'back' }),
    refresh() {
      // Only here, not after an edit: an edit proves that the editor's renderer is not hung.
      if (store.getState().unresponsive) page?.terminateRenderer?.();
      served?.suspect('');
      sendChanges(true);
    },
    setLayout(nextLayout) {
      layout = nextLayout;
      if (served) post({ type: 'layout', ...layout });
    },
    watch() {
      const pings = setInterval(ping, PING_INTERVAL);
      const subscriptions = [
        bufferChanges.subscribe((edit) => edit.projectId === projectId && noteChange(edit.path)),
        fileChanges.subscribe(followFile),
        pageRequests.subscribe(open),
      ];
      return () => {
        subscriptions.forEach((unsubscribe) => unsubscribe());
        clearInterval(pings);
        clearTimeout(reloadTimer);
      };
    },
  };
}
