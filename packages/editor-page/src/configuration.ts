import { Compartment, type Extension, type StateEffect } from '@codemirror/state';
import { EditorView, keymap } from '@codemirror/view';
import type { MessageToEditorPage } from '@coilpad/contracts';
import { send } from './bridge';

type Configuration = Extract<MessageToEditorPage, { type: 'configure' }>;

/** The keymap scope of the app's shortcuts, which work wherever the focus is in the page. */
export const APP_SCOPE = 'app';

const compartment = new Compartment();
let current: Extension = [];

export function configuration(): Extension {
  return compartment.of(current);
}

/** Brings a document up to date with the last `configure`. */
export function reconfiguration(): StateEffect<unknown> {
  return compartment.reconfigure(current);
}

export function setFontSize(view: EditorView, size: number): void {
  document.documentElement.style.setProperty('--font-size', `${size}px`);
  view.requestMeasure(undefined, { measureContent: true });
}

export function configure(
  view: EditorView,
  { palette, fontSize, wordWrap, shortcuts }: Configuration,
): void {
  const { dark, ...colors } = palette;
  const { style } = document.documentElement;
  style.colorScheme = dark ? 'dark' : 'light';
  for (const [name, color] of Object.entries(colors)) style.setProperty(`--${name}`, color);
  setFontSize(view, fontSize);

  current = [
    wordWrap ? EditorView.lineWrapping : [],
    keymap.of(
      shortcuts.map(({ id, key }) => ({
        key,
        scope: APP_SCOPE,
        run: () => {
          send({ type: 'shortcut', id });
          return true;
        },
      })),
    ),
  ];
  view.dispatch({ effects: reconfiguration() });
}
