import { type EditorState, StateEffect, StateField } from '@codemirror/state';
import { type EditorView, keymap, type Panel, runScopeHandlers, showPanel } from '@codemirror/view';
import type { EditorSearchQuery } from '@coilpad/contracts';
import { APP_SCOPE } from '../configuration';
import { button, element } from '../dom';
import { VERBATIM_INPUT } from '../editing/keyboard';
import { Finder } from './finder';
import { currentMatches, Matches, matchHighlighting, setMatches } from './matches';
import { literal } from './matching';

/** The pause in typing after which the edited text is searched again. */
const REFRESH_DELAY_MS = 150;
/** In characters: a longer selection is not what the user means to look for. */
const SELECTION_QUERY_LIMIT = 200;

/** Shared by all documents, so that a search can be repeated in the next file. */
const query: Required<EditorSearchQuery> = {
  text: '',
  replacement: '',
  matchCase: false,
  wholeWord: false,
  regex: false,
};

const setPanelOpen = StateEffect.define<boolean>();

function statusOf(state: EditorState, matches: Matches): string {
  if (query.text === '') return '';
  if (matches.count === 0) return 'No matches';
  const index = matches.indexOf(state.selection.main);
  if (index >= 0) return `${index + 1} of ${matches.count}`;
  return matches.count === 1 ? '1 match' : `${matches.count} matches`;
}

function textField(
  label: string,
  key: 'text' | 'replacement',
  onEnter: (shift: boolean) => void,
): HTMLInputElement {
  const field = element('input', {
    ...VERBATIM_INPUT,
    'aria-label': label,
    placeholder: label,
    value: query[key],
  });
  field.addEventListener('input', () => (query[key] = field.value));
  field.addEventListener('keydown', (event) => {
    if (event.key === 'Enter' && !event.isComposing) onEnter(event.shiftKey);
  });
  return field;
}

function optionButton(
  text: string,
  label: string,
  key: 'matchCase' | 'wholeWord' | 'regex',
  onChange: () => void,
): HTMLElement {
  const attributes = { class: 'option', 'aria-label': label, 'aria-pressed': String(query[key]) };
  const toggle = button(text, attributes, () => {
    query[key] = !query[key];
    toggle.setAttribute('aria-pressed', String(query[key]));
    onChange();
  });
  return toggle;
}

function iconButton(icon: string, label: string, onPress: () => void): HTMLElement {
  const created = button('', { 'aria-label': label }, onPress);
  created.append(element('span', { class: icon }));
  return created;
}

function createPanel(view: EditorView): Panel {
  const status = element('span', { class: 'status', role: 'status' });
  const failure = element('div', { class: 'failure', role: 'alert' });
  const finder = new Finder(view, query, (message) => {
    status.textContent = '';
    failure.textContent = message;
  });
  const restart = (select = true): void => {
    failure.textContent = '';
    finder.restart(select);
  };

  const findField = textField('Find', 'text', (shift) => finder.move(shift ? -1 : 1));
  findField.addEventListener('input', () => restart());
  const findRow = element(
    'div',
    { class: 'row' },
    element('label', { class: 'field' }, findField, status),
    element(
      'div',
      { class: 'actions' },
      optionButton('Aa', 'Match case', 'matchCase', restart),
      optionButton('Word', 'Whole word', 'wholeWord', restart),
      optionButton('.*', 'Regular expression', 'regex', restart),
      iconButton('chevron up', 'Previous match', () => finder.move(-1)),
      iconButton('chevron down', 'Next match', () => finder.move(1)),
      iconButton('cross', 'Close find', () => closeFind(view)),
    ),
  );
  const replaceRow = element(
    'div',
    { class: 'row' },
    element(
      'label',
      { class: 'field' },
      textField('Replace with', 'replacement', () => finder.replaceOne()),
    ),
    element(
      'div',
      { class: 'actions replacing' },
      button('Replace', {}, () => finder.replaceOne()),
      button('Replace all', {}, () => finder.replaceAll()),
    ),
  );

  const rows = view.state.readOnly ? [findRow] : [findRow, replaceRow];
  const dom = element('div', { class: 'find', role: 'search' }, ...rows, failure);
  dom.addEventListener('keydown', (event) => {
    if (runScopeHandlers(view, event, 'find')) event.preventDefault();
  });

  let refreshTimer: number | undefined;
  return {
    dom,
    top: true,
    mount: () => restart(false),
    update({ state, docChanged, transactions }): void {
      if (transactions.some(({ effects }) => effects.some((effect) => effect.is(setPanelOpen)))) {
        findField.value = query.text;
        restart(false);
      }
      if (failure.textContent) return;
      if (docChanged) {
        clearTimeout(refreshTimer);
        refreshTimer = window.setTimeout(() => finder.refresh(), REFRESH_DELAY_MS);
      }
      const matches = state.field(currentMatches);
      const text = matches ? statusOf(state, matches) : status.textContent;
      if (text !== status.textContent) status.textContent = text;
    },
    destroy(): void {
      clearTimeout(refreshTimer);
      finder.stop();
    },
  };
}

const panelOpen = StateField.define<boolean>({
  create: () => false,
  update(isOpen, { effects }) {
    for (const effect of effects) if (effect.is(setPanelOpen)) return effect.value;
    return isOpen;
  },
  provide: (field) => showPanel.from(field, (isOpen) => (isOpen ? createPanel : null)),
});

export function openFind(view: EditorView): boolean {
  const { main } = view.state.selection;
  const isMatch = (view.state.field(currentMatches)?.indexOf(main) ?? -1) >= 0;
  if (!main.empty && !isMatch && main.to - main.from <= SELECTION_QUERY_LIMIT) {
    const selected = view.state.sliceDoc(main.from, main.to);
    if (!selected.includes('\n')) query.text = query.regex ? literal(selected) : selected;
  }
  view.dispatch({ effects: setPanelOpen.of(true) });
  const field = view.dom.querySelector<HTMLInputElement>('.find input');
  field?.focus();
  field?.select();
  return true;
}

function closeFind(view: EditorView): boolean {
  if (!view.state.field(panelOpen)) return false;
  view.dispatch({ effects: [setPanelOpen.of(false), setMatches.of(new Matches())] });
  view.focus();
  return true;
}

export const findAndReplace = [
  panelOpen,
  currentMatches,
  matchHighlighting,
  keymap.of([
    { key: 'Mod-f', run: openFind, scope: APP_SCOPE },
    { key: 'Escape', run: closeFind, scope: 'editor find' },
  ]),
];
