import { insertCompletionText } from '@codemirror/autocomplete';
import { EditorView, type PluginValue, ViewPlugin, type ViewUpdate } from '@codemirror/view';
import { clamp } from '../document-state';
import { element, preventFocusChange } from '../dom';
import { commitComposition } from '../editing/composition';
import { currentOffer, type Offer, shownOffer } from './offer';
import { FIT, type Option } from './ranking';

const LIST_ID = 'suggestions';
/** In pixels. A row is as tall as a finger needs wherever there is a touch screen. */
const ROW_HEIGHT = matchMedia('(any-pointer: coarse)').matches ? 44 : 30;
const WIDTH = 360;
/** In pixels: from the list's edge to its text, which lines up with the word being typed. */
const TEXT_INSET = 12;
const GAP = 4;
/** Half a row shows that the list scrolls. */
const VISIBLE_ROWS = 4.5;
/** With space for fewer rows below the cursor, the list may open above it, over earlier code. */
const MIN_ROWS_BELOW = 2.5;

export function applyOption(view: EditorView, { completion, typed, ahead }: Option): void {
  commitComposition(view);
  const { head } = view.state.selection.main;
  const [from, to] = [head - typed.length, head + ahead];
  const { apply = completion.label } = completion;
  if (typeof apply === 'string') view.dispatch(insertCompletionText(view.state, apply, from, to));
  else apply(view, completion, from, to);
}

function setText(node: Text, text: string): void {
  if (node.data !== text) node.data = text;
}

class Row {
  private readonly matched = new Text();
  private readonly rest = new Text();
  private readonly detail = new Text();
  readonly dom = element(
    'div',
    { role: 'option' },
    element('b', {}, this.matched),
    this.rest,
    element('i', {}, this.detail),
  );
  option: Option | undefined;

  draw({ options, selected }: Offer, index: number): void {
    this.option = options[index];
    this.dom.toggleAttribute('hidden', !this.option);
    if (!this.option) return;
    const { completion, typed, fit } = this.option;
    const matchedLength = fit === FIT.loose ? 0 : typed.length;
    setText(this.matched, completion.label.slice(0, matchedLength));
    setText(this.rest, completion.label.slice(matchedLength));
    setText(this.detail, completion.detail ? ` ${completion.detail}` : '');
    const attributes = {
      id: `${LIST_ID}-${index}`,
      class: `is-${completion.type}`,
      style: `top: ${index * ROW_HEIGHT}px`,
      'aria-selected': String(index === selected),
    };
    for (const [name, value] of Object.entries(attributes)) {
      if (this.dom.getAttribute(name) !== value) this.dom.setAttribute(name, value);
    }
  }
}

/**
 * The list of suggestions. Its few rows are filled again as the user types or scrolls; CodeMirror's
 * own list is rebuilt and measured on each key, and pages where a finger expects it to scroll.
 */
class SuggestionList implements PluginValue {
  private readonly rows = Array.from({ length: Math.ceil(VISIBLE_ROWS) + 1 }, () => new Row());
  private readonly track = element(
    'div',
    { role: 'presentation' },
    ...this.rows.map(({ dom }) => dom),
  );
  private readonly dom = element(
    'div',
    { id: LIST_ID, role: 'listbox', 'aria-label': 'Suggestions', hidden: '' },
    this.track,
  );
  private readonly placing = {
    read: () => this.measure(),
    write: (style: string) => this.place(style),
  };
  private offer: Offer | null = null;
  private scrollTop = 0;
  private height = 0;
  /** When the list last appeared. */
  shownAt = 0;

  constructor(private readonly view: EditorView) {
    preventFocusChange(this.dom);
    this.dom.addEventListener('scroll', () => {
      this.scrollTop = this.dom.scrollTop;
      this.drawRows();
    });
    for (const row of this.rows) {
      row.dom.addEventListener('click', () => row.option && applyOption(view, row.option));
    }
    view.dom.append(this.dom);
  }

  update({ state, geometryChanged }: ViewUpdate): void {
    const offer = shownOffer(state);
    if (offer === this.offer && !geometryChanged) return;
    if (!this.offer) this.shownAt = Date.now();
    this.offer = offer;
    this.dom.toggleAttribute('hidden', !offer);
    if (!offer) return;

    const selectedTop = offer.selected * ROW_HEIGHT;
    const scrollTop = Math.min(
      selectedTop,
      Math.max(this.scrollTop, selectedTop + ROW_HEIGHT - this.height),
    );
    this.track.style.height = `${offer.options.length * ROW_HEIGHT}px`;
    if (scrollTop !== this.scrollTop) this.dom.scrollTop = this.scrollTop = scrollTop;
    this.drawRows();
    this.follow();
  }

  /** Keeps the list beside the word, when either has moved. */
  follow(): void {
    if (this.offer) this.view.requestMeasure(this.placing);
  }

  destroy(): void {
    this.dom.remove();
  }

  private drawRows(): void {
    const { offer } = this;
    const first = Math.max(0, Math.floor(this.scrollTop / ROW_HEIGHT));
    if (offer) this.rows.forEach((row, index) => row.draw(offer, first + index));
  }

  /** Below the word and any signature card or, where there is more space, above them. */
  private measure(): string {
    const { view, offer } = this;
    const start = view.state.selection.main.head - (offer?.options[0]?.typed.length ?? 0);
    const word = view.coordsAtPos(start);
    if (!offer || !word) return 'visibility: hidden';
    const card = view.dom.querySelector(':scope > .signature')?.getBoundingClientRect();
    const beside = card && card.bottom > 0 ? card : word;
    const above = Math.min(word.top, beside.top) - GAP;
    const below = Math.max(word.bottom, beside.bottom) + GAP;

    const spaceBelow = window.innerHeight - below;
    const opensAbove = spaceBelow < MIN_ROWS_BELOW * ROW_HEIGHT && above > spaceBelow;
    this.height = Math.min(
      Math.min(offer.options.length, VISIBLE_ROWS) * ROW_HEIGHT,
      opensAbove ? above : spaceBelow,
    );
    const width = Math.min(WIDTH, window.innerWidth - 2 * GAP);
    const left = clamp(word.left - TEXT_INSET, GAP, window.innerWidth - width - GAP);
    const top = opensAbove ? above - this.height : below;
    return `left: ${left}px; top: ${top}px; width: ${width}px; height: ${this.height}px; line-height: ${ROW_HEIGHT}px`;
  }

  private place(style: string): void {
    if (this.dom.getAttribute('style') !== style) this.dom.setAttribute('style', style);
  }
}

export const suggestionList = ViewPlugin.fromClass(SuggestionList, {
  eventObservers: {
    scroll(): void {
      this.follow();
    },
  },
  provide: () =>
    EditorView.contentAttributes.compute([currentOffer], (state) => {
      const offer = shownOffer(state);
      const link = offer && {
        'aria-controls': LIST_ID,
        'aria-activedescendant': `${LIST_ID}-${offer.selected}`,
      };
      return { 'aria-autocomplete': 'list', ...link };
    }),
});
