import type {
  EditorRequest,
  MessageFromEditorPage,
  MessageToEditorPage,
  WebPageHandle,
} from '@coilpad/contracts';

/** The least of the editor's page that saving relies on, for tests that must control time. */
export class FakeEditorPage implements WebPageHandle {
  private documents = new Map<number, { text: string; version: number }>();
  private shown = 0;

  constructor(private deliver: (message: string) => void) {}

  get text() {
    return this.documents.get(this.shown)?.text;
  }

  /** Types at the end of the shown document. A lost change never reaches the app. */
  append(text: string, { lost = false } = {}) {
    const change = this.edit(this.shown, this.text!.length, text);
    if (!lost) this.send(change);
  }

  focus() {}

  reload() {
    this.documents.clear();
    this.send({ type: 'ready' });
  }

  post(text: string) {
    const message: MessageToEditorPage = JSON.parse(text);
    void Promise.resolve().then(() => {
      if (message.type === 'open') this.documents.set(message.doc, message);
      if (message.type === 'show') this.shown = message.doc ?? 0;
      if (message.type === 'request')
        this.send({ type: 'response', id: message.id, result: this.answer(message) });
    });
  }

  private answer({ name, params }: EditorRequest) {
    if (name === 'text') return this.documents.get(params.doc)!;
    if (name !== 'replace') return null;
    const { version } = this.documents.get(params.doc)!;
    if ((params.ifVersion ?? version) !== version) return false;
    this.send(this.edit(params.doc, 0, params.text));
    return true;
  }

  /** Replaces everything from `from` on. */
  private edit(doc: number, from: number, insert: string): MessageFromEditorPage {
    const before = this.documents.get(doc)!;
    const version = before.version + 1;
    this.documents.set(doc, { text: before.text.slice(0, from) + insert, version });
    return {
      type: 'change',
      doc,
      version,
      changes: [[from, before.text.length, insert]],
      cursor: [0, 0, 1, 1],
    };
  }

  private send(message: MessageFromEditorPage) {
    this.deliver(JSON.stringify(message));
  }
}
