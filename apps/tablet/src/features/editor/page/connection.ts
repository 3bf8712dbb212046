import type {
  EditorCommand,
  EditorRequest,
  EditorRequestName,
  EditorRequests,
  MessageToEditorPage,
  WebPageHandle,
} from '@coilpad/contracts';
import { createSignal } from '../../../services';
import { parsePageMessage, parseResult, type PageMessage, type ResultOf } from './messages';

/** How long a save waits for keys still on their way, as a suspended page never answers. */
const FLUSH_PATIENCE_MS = 1500;

interface Waiter {
  resolve(result: unknown): void;
  reject(error: Error): void;
}

let page: WebPageHandle | null = null;
let ready = false;
let configuration: MessageToEditorPage | null = null;
let lastRequestId = 0;
const queued: MessageToEditorPage[] = [];
const waiters = new Map<number, Waiter>();

/** Each valid message from the page, apart from the answers to requests. */
export const pageMessages = createSignal<PageMessage>();

export function attachPage(handle: WebPageHandle | null): void {
  page = handle;
}

/** For what the app repeats whenever the page loads, and so need not queue. */
export function sendState(message: MessageToEditorPage): void {
  if (ready) page?.post(JSON.stringify(message));
}

export function configurePage(message: MessageToEditorPage & { type: 'configure' }): void {
  if (JSON.stringify(message) !== JSON.stringify(configuration)) sendState(message);
  configuration = message;
}

/** For what happens once. It waits until the page is ready. */
export function sendAction(message: MessageToEditorPage): void {
  if (ready) sendState(message);
  else queued.push(message);
}

export function sendCommand(name: EditorCommand): void {
  sendAction({ type: 'command', name });
}

/** Sends hardware keys to the page, which hears the shortcuts, without raising the on-screen keyboard. */
export function listenForShortcuts(): void {
  page?.focus();
}

/** Puts the cursor in the code. */
export function focusPage(): void {
  listenForShortcuts();
  sendCommand('focus');
}

/** Rejects with a message for the user, also when the page dies before it answers. */
export async function askPage<Name extends EditorRequestName>(
  name: Name,
  params: EditorRequests[Name]['params'],
): Promise<ResultOf<Name>> {
  const id = ++lastRequestId;
  const result = await new Promise((resolve, reject) => {
    waiters.set(id, { resolve, reject });
    sendAction({ type: 'request', id, name, params } as EditorRequest);
  });
  return parseResult(name, result);
}

/** Resolves once everything typed so far has reached the app, or the page cannot say. */
export function flushPage(): Promise<void> {
  if (!ready) return Promise.resolve();
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, FLUSH_PATIENCE_MS);
    const finish = (): void => {
      clearTimeout(timer);
      resolve();
    };
    askPage('flush', null).then(finish, finish);
  });
}

/** Fails the requests that the page took with it. Later ones wait for the next page. */
export function losePage(): void {
  if (!ready) return;
  ready = false;
  waiters.forEach(({ reject }) => reject(new Error('The editor restarted. Try again.')));
  waiters.clear();
  pageMessages.emit({ type: 'focus', focused: false });
}

export function receiveFromPage(text: string): void {
  const message = parsePageMessage(text);
  if (!message) return;
  if (message.type === 'response' || message.type === 'failure') {
    const waiter = waiters.get(message.id);
    waiters.delete(message.id);
    if (message.type === 'response') waiter?.resolve(message.result);
    else waiter?.reject(new Error(message.message));
  } else if (message.type === 'ready') {
    losePage();
    ready = true;
    if (configuration) sendState(configuration);
    pageMessages.emit(message);
    queued.splice(0).forEach(sendState);
  } else {
    pageMessages.emit(message);
  }
}
