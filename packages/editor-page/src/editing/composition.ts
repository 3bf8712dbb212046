import type { EditorView } from '@codemirror/view';

/** Android's EditContext sends no `compositionend` to the page, so the end is polled for. */
const POLL_MS = 40;

const waiting: (() => void)[] = [];

function runWaiting(view: EditorView): void {
  if (view.composing && view.hasFocus) setTimeout(runWaiting, POLL_MS, view);
  else for (const run of waiting.splice(0)) run();
}

/**
 * Runs `action` before returning or, while the user composes a word, in turn once that ends.
 * A keyboard whose text changes under it repeats or drops characters.
 */
export function outsideComposition<Result>(
  view: EditorView,
  action: () => Result,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    waiting.push(() => {
      try {
        resolve(action());
      } catch (error) {
        reject(error);
      }
    });
    if (waiting.length === 1) runWaiting(view);
  });
}

/**
 * Ends the active IME composition and keeps its text. Android's keyboards compose ordinary words,
 * and a tap on a native control does not end that. Cycling the focus is a page's only way to do so.
 */
export function commitComposition(view: EditorView): void {
  if (!view.composing || !view.hasFocus) return;
  view.contentDOM.blur();
  view.focus();
}
