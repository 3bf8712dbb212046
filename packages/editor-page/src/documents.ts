import { EditorState, type StateEffect, type TransactionSpec } from '@codemirror/state';
import { EditorView } from '@codemirror/view';
import type { EditorDocumentId } from '@coilpad/contracts';
import { send } from './bridge';
import { closeSuggestions } from './completion/support';
import { configuration, reconfiguration } from './configuration';
import { identity } from './document-state';
import { report } from './report';

interface OpenDocument {
  state: EditorState;
  /** Brings back the scroll position when the document is next shown. */
  scroll: StateEffect<unknown> | undefined;
}

/** Scrolling counts as ended after this long, so a flick sends one message. */
const SCROLL_REST_MS = 120;

const documents = new Map<EditorDocumentId, OpenDocument>();
let shown: OpenDocument | undefined;

function blankState(): EditorState {
  return EditorState.create({
    extensions: [
      configuration(),
      EditorState.readOnly.of(true),
      EditorView.editable.of(false),
      EditorView.editorAttributes.of({ class: 'blank' }),
    ],
  });
}

let scrollTimer: number | undefined;

function reportScrollAtRest(): void {
  clearTimeout(scrollTimer);
  scrollTimer = window.setTimeout(() => {
    if (!shown || !view.inView) return;
    const top = view.lineBlockAtHeight(view.scrollDOM.scrollTop).from;
    send({ type: 'scroll', doc: view.state.facet(identity).doc, top });
  }, SCROLL_REST_MS);
}

/**
 * Each document is a state of its own, so undo never crosses files. Each showing gets a new view,
 * because `setState` would leave Android's keyboard with the last file's text in its EditContext.
 */
function createView(open?: OpenDocument): EditorView {
  const created = new EditorView({
    state: open?.state ?? blankState(),
    parent: document.getElementById('editor') ?? document.body,
    scrollTo: open?.scroll,
    dispatchTransactions(transactions, target): void {
      // A worker's late answer may still reach a view that has been replaced.
      const isCurrent = open?.state === target.state;
      target.update(transactions);
      if (!isCurrent) return;
      open.state = target.state;
      transactions.forEach(report);
    },
  });
  created.scrollDOM.addEventListener('scroll', reportScrollAtRest);
  return created;
}

let view = createView();

export function currentView(): EditorView {
  return view;
}

export function openDocument(doc: EditorDocumentId, state: EditorState, top: number): void {
  const wasShown = isShown(doc);
  const yMargin = top === 0 ? view.defaultLineHeight : 0;
  documents.set(doc, { state, scroll: EditorView.scrollIntoView(top, { y: 'start', yMargin }) });
  if (wasShown) showDocument(doc);
}

export function showDocument(doc: EditorDocumentId | null): void {
  const next = doc === null ? undefined : documents.get(doc);
  if (next === shown) return;
  closeSuggestions(view);
  if (shown && view.inView) {
    // Reading the layout carries out a scroll that was still waiting for the next frame.
    view.lineBlockAtHeight(0);
    shown.scroll = view.scrollSnapshot();
  }
  shown = next;
  const previous = view;
  if (next) next.state = next.state.update({ effects: reconfiguration() }).state;
  view = createView(next);
  // Handing the focus over before the old view goes keeps the on-screen keyboard up.
  if (next && document.activeElement === previous.contentDOM) view.focus();
  else previous.contentDOM.blur();
  previous.destroy();
}

export function closeDocument(doc: EditorDocumentId): void {
  if (isShown(doc)) showDocument(null);
  documents.delete(doc);
}

export function isOpen(doc: EditorDocumentId): boolean {
  return documents.has(doc);
}

export function isShown(doc: EditorDocumentId): boolean {
  return shown !== undefined && documents.get(doc) === shown;
}

export function stateOf(doc: EditorDocumentId): EditorState {
  const open = documents.get(doc);
  if (!open) throw new Error('The file is no longer open.');
  return open.state;
}

export function openStates(): EditorState[] {
  return Array.from(documents.values(), ({ state }) => state);
}

/** Updates a document whether or not it is shown. A closed one is left alone. */
export function updateDocument(doc: EditorDocumentId, spec: TransactionSpec): void {
  const open = documents.get(doc);
  if (!open) return;
  if (open === shown) return view.dispatch(spec);
  const transaction = open.state.update(spec);
  open.state = transaction.state;
  open.scroll = open.scroll?.map(transaction.changes);
  report(transaction);
}

/** Selects a range and brings it to the middle of the view, now or when it is next shown. */
export function reveal(doc: EditorDocumentId, from: number, to = from): void {
  const open = documents.get(doc);
  if (!open) return;
  open.scroll = EditorView.scrollIntoView(from, { y: 'center' });
  updateDocument(doc, { selection: { anchor: from, head: to }, effects: open.scroll });
}
