import { pathToFileURL } from 'node:url';
import type {
  EditorCommand,
  EditorPalette,
  EditorRequestName,
  EditorRequests,
  MessageFromEditorPage,
  MessageToEditorPage,
} from '@coilpad/contracts';
import type { Page } from '@playwright/test';

declare const window: Window & {
  ReactNativeWebView: { postMessage(text: string): void };
  received: string[];
};

/** As on a tablet, the page is loaded from a file. */
const PAGE_URL = pathToFileURL('packages/editor-page/generated/editor/index.html').href;
/** Marks the cursor in a test's text. */
const CURSOR = '¦';

const PALETTE: EditorPalette = {
  dark: true,
  background: '#08090a',
  surface: '#191a1b',
  border: '#ffffff14',
  text: '#f7f8f8',
  muted: '#90959d',
  accent: '#858edd',
  selection: '#5e6ad259',
  activeLine: '#f7f8f80a',
  error: '#e0718d',
  warning: '#f59e0b',
  keyword: '#c084fc',
  string: '#4ade80',
  number: '#fbbf24',
  function: '#60a5fa',
  type: '#22d3ee',
  tag: '#f87171',
  comment: '#90959d',
};

type Sent<Type> = Extract<MessageFromEditorPage, { type: Type }>;

/** Plays the app's part, to drive the editor's page by itself. */
export class PageDriver {
  /** The document opened last. */
  doc = 0;
  private nextRequest = 0;

  constructor(readonly page: Page) {}

  /** `files` are the project's other files, which the page may ask for. */
  async load(files: Record<string, string> = {}) {
    await this.page.addInitScript((texts) => {
      window.received = [];
      window.ReactNativeWebView = {
        postMessage(text) {
          window.received.push(text);
          if (!text.startsWith('{"type":"readFile"')) return;
          const { id, path } = JSON.parse(text);
          const data = JSON.stringify({ type: 'fileText', id, text: texts[path] ?? null });
          setTimeout(() => document.dispatchEvent(new MessageEvent('message', { data })));
        },
      };
    }, files);
    await this.page.goto(PAGE_URL);
    await this.configure();
    await this.send({ type: 'projectFiles', paths: Object.keys(files) });
  }

  configure(changes: Partial<Extract<MessageToEditorPage, { type: 'configure' }>> = {}) {
    return this.send({
      type: 'configure',
      palette: PALETTE,
      fontSize: 13,
      wordWrap: false,
      shortcuts: [],
      ...changes,
    });
  }

  send(...messages: MessageToEditorPage[]) {
    return this.page.evaluate(
      (texts) =>
        texts.forEach((data) => window.dispatchEvent(new MessageEvent('message', { data }))),
      messages.map((message) => JSON.stringify(message)),
    );
  }

  command(...names: EditorCommand[]) {
    return this.send(...names.map((name) => ({ type: 'command', name }) as const));
  }

  /** Opens, shows and focuses a document, with the cursor at `¦` or else at the end. */
  async open(path: string, marked = '') {
    const doc = ++this.doc;
    const text = marked.replace(CURSOR, '');
    const cursor = marked.includes(CURSOR) ? marked.indexOf(CURSOR) : text.length;
    await this.send(
      { type: 'open', doc, path, text, version: 0, selection: [cursor, cursor] },
      { type: 'show', doc },
      { type: 'command', name: 'focus' },
    );
    return doc;
  }

  async request<Name extends EditorRequestName>(
    name: Name,
    params: EditorRequests[Name]['params'],
  ) {
    const id = this.nextRequest++;
    await this.send({ type: 'request', id, name, params } as MessageToEditorPage);
    const reply = await this.page.waitForFunction(
      (start) => window.received.find((text) => new RegExp(start).test(text)),
      `^\\{"type":"(response|failure)","id":${id},`,
    );
    const message: Sent<'response' | 'failure'> = JSON.parse((await reply.jsonValue())!);
    if (message.type === 'failure') throw new Error(message.message);
    return message.result as EditorRequests[Name]['result'];
  }

  /** Everything that the page has sent, as it crossed the bridge. */
  traffic() {
    return this.page.evaluate(() => window.received);
  }

  async sent<Type extends MessageFromEditorPage['type']>(...types: Type[]): Promise<Sent<Type>[]> {
    const messages = (await this.traffic()).map((text) => JSON.parse(text));
    return messages.filter(({ type }) => types.includes(type));
  }

  async last<Type extends MessageFromEditorPage['type']>(...types: Type[]) {
    return (await this.sent(...types)).at(-1);
  }

  async text(doc = this.doc) {
    return (await this.request('text', { doc })).text;
  }

  /** The text with `¦` where the page last said that the cursor is. */
  async marked(doc = this.doc) {
    const text = await this.text(doc);
    const moves = await this.sent('change', 'cursor');
    const head = moves.filter((move) => move.doc === doc).at(-1)?.cursor[1];
    return head === undefined ? text : text.slice(0, head) + CURSOR + text.slice(head);
  }

  /** Each problem as `line:column message`. */
  async problems() {
    const problems = await this.request('problems', { doc: this.doc });
    return problems.map(({ line, column, message }) => `${line}:${column} ${message}`);
  }

  type(text: string) {
    return this.page.keyboard.type(text);
  }

  async press(...keys: string[]) {
    for (const key of keys) await this.page.keyboard.press(key);
  }

  paste(text: string) {
    return this.code.evaluate((code, pasted) => {
      const clipboardData = new DataTransfer();
      clipboardData.setData('text/plain', pasted);
      code.dispatchEvent(
        new ClipboardEvent('paste', { clipboardData, bubbles: true, cancelable: true }),
      );
    }, text);
  }

  get code() {
    return this.page.getByRole('textbox', { name: 'Code' });
  }

  button(name: string) {
    return this.page.getByRole('button', { name, exact: true });
  }

  suggestion(label: string) {
    return this.page.getByRole('option', { name: new RegExp(`^${label}( |$)`) });
  }

  /** The middle of a gutter, level with a line's number. */
  async gutterPoint(gutter: string, line: number) {
    const column = (await this.page.locator(gutter).boundingBox())!;
    const number = this.page.locator('.cm-lineNumbers').getByText(String(line), { exact: true });
    const row = (await number.last().boundingBox())!;
    return { x: column.x + column.width / 2, y: row.y + row.height / 2 };
  }

  async tapGutter(gutter: string, line: number) {
    const { x, y } = await this.gutterPoint(gutter, line);
    await this.page.touchscreen.tap(x, y);
  }
}
