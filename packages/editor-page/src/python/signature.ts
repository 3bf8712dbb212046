import { type EditorState, StateEffect, StateField } from '@codemirror/state';
import {
  type EditorView,
  keymap,
  logException,
  showTooltip,
  type TooltipView,
  ViewPlugin,
  type ViewUpdate,
} from '@codemirror/view';
import { activeParameter, splitSignature } from '../analysis/parameters';
import { send } from '../bridge';
import { button, element, preventFocusChange } from '../dom';
import { askAnalysis } from './analysis-link';
import { codeBefore } from './context';
import { type Call, nameAtEnd, openCall } from './structure';

/** How many lines above the cursor a call may begin. */
const CALL_LINES = 20;

interface Help {
  parameters: string[];
  summary?: string;
  libraryName?: string;
}

interface TypedCall extends Call {
  /** Absent until the worker has answered; null when there is none, or it was dismissed. */
  help?: Help | null;
}

const setHelp = StateEffect.define<Help | null>();

function callAtCursor(state: EditorState): Call | null {
  const { code, from } = codeBefore(state, state.selection.main.head, CALL_LINES);
  const call = openCall(code);
  return call && { ...call, opener: from + call.opener };
}

function isSameCall(first: Call | null, second: Call | null): boolean {
  return first?.opener === second?.opener && first?.callee === second?.callee;
}

/** The call that the user is typing. Moving the cursor can end it, but never begins one. */
const typedCall = StateField.define<TypedCall | null>({
  create: () => null,
  update(previous, transaction) {
    for (const effect of transaction.effects) {
      if (effect.is(setHelp)) return previous && { ...previous, help: effect.value };
    }
    if (!transaction.docChanged && !transaction.selection) return previous;
    const isTyping = transaction.isUserEvent('input.type');
    const call = isTyping || previous ? callAtCursor(transaction.state) : null;
    if (call && isSameCall(call, previous)) return { ...call, help: previous?.help };
    return isTyping ? call : null;
  },
  provide: (field) =>
    showTooltip.from(field, (call) =>
      call?.help
        ? { pos: call.opener - nameAtEnd(call.callee).length, above: true, create: createCard }
        : null,
    ),
});

function cardContent(
  name: string,
  { parameters, summary, libraryName }: Help,
  active: number,
): HTMLElement[] {
  const list = parameters.flatMap((parameter, index) => [
    index === 0 ? '' : ', ',
    index === active ? element('mark', {}, parameter) : parameter,
  ]);
  const text = element('div', {}, element('code', {}, `${name}(`, ...list, ')'));
  if (summary) text.append(element('p', {}, summary));
  if (!libraryName) return [text];
  return [
    text,
    button('Look up in Library', {}, () => send({ type: 'lookUp', word: libraryName })),
  ];
}

function createCard(view: EditorView): TooltipView {
  const dom = element('div', { class: 'signature', role: 'group', 'aria-label': 'Signature' });
  preventFocusChange(dom);
  // An on-screen keyboard has no Escape key.
  dom.addEventListener('click', () => dismiss(view));
  let drawn: { help: Help; active: number } | undefined;

  function draw({ state }: { state: EditorState }): void {
    const call = state.field(typedCall);
    if (!call?.help) return;
    const active = activeParameter(call.help.parameters, call);
    if (drawn?.help === call.help && drawn.active === active) return;
    drawn = { help: call.help, active };
    dom.replaceChildren(...cardContent(nameAtEnd(call.callee), call.help, active));
  }

  draw(view);
  return { dom, update: draw, offset: { x: -12, y: 4 }, resize: false };
}

async function fetchHelp(view: EditorView, call: Call): Promise<void> {
  const { signature, ...rest } = await askAnalysis(view.state, 'signature', call.opener + 1);
  const current = view.state.field(typedCall, false) ?? null;
  if (!signature || !isSameCall(call, current) || current?.help !== undefined) return;
  view.dispatch({ effects: setHelp.of({ parameters: splitSignature(signature), ...rest }) });
}

const helpFetcher = ViewPlugin.define((view) => ({
  update({ state, startState }: ViewUpdate): void {
    const call = state.field(typedCall);
    if (!call || isSameCall(call, startState.field(typedCall, false) ?? null)) return;
    fetchHelp(view, call).catch((error: unknown) => logException(state, error));
  },
}));

function dismiss(view: EditorView): boolean {
  if (!view.state.field(typedCall)?.help) return false;
  view.dispatch({ effects: setHelp.of(null) });
  return true;
}

/** Shows a function's parameters and its one-line description while the user types a call. */
export const signatureHelp = [typedCall, helpFetcher, keymap.of([{ key: 'Escape', run: dismiss }])];
