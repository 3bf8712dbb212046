import type { EditorState } from '@codemirror/state';
import { type EditorView, type PluginValue, ViewPlugin, type ViewUpdate } from '@codemirror/view';
import { send } from '../bridge';
import type { Finding } from '../checks/finding';
import { identity } from '../document-state';
import { errorMessage } from '../error-message';
import { CHECKED_LENGTH_LIMIT, checkerFor } from './checkers';
import { lastCheck, problemsBetween, setProblems } from './problem-state';

/** The pause in typing after which a half-written line is fair to judge. */
const TYPING_PAUSE_MS = 600;
/** After opening a file or a larger edit: long enough for the text to be painted first. */
const SETTLE_MS = 80;

let nextProblemId = 0;

function notChecked(reason: string): Finding[] {
  return [{ from: 0, to: 0, severity: 'warning', message: `This file was not checked: ${reason}` }];
}

async function findingsOf(state: EditorState): Promise<Finding[]> {
  const { path } = state.facet(identity);
  const checker = checkerFor(path);
  if (!checker || state.readOnly) return [];
  if (state.doc.length > CHECKED_LENGTH_LIMIT) return notChecked('it is larger than 2 MB');
  try {
    return await checker.ask('check', { path }, state.doc);
  } catch (error) {
    // A parser that has overflowed its stack cannot be trusted with the next text.
    checker.end(errorMessage(error));
    return notChecked(errorMessage(error));
  }
}

/** Checks the shown document when it rests, one check at a time. */
class LiveCheck implements PluginValue {
  private timer: number | undefined;
  private running = Promise.resolve();

  constructor(private readonly view: EditorView) {
    if (view.state.field(lastCheck)?.edits !== null) this.schedule(SETTLE_MS);
  }

  update({ docChanged, state, startState, transactions }: ViewUpdate): void {
    if (!docChanged && state.facet(identity).path === startState.facet(identity).path) return;
    const isTyping = transactions.some(
      (one) => one.isUserEvent('input.type') || one.isUserEvent('delete'),
    );
    this.schedule(isTyping ? TYPING_PAUSE_MS : SETTLE_MS);
  }

  destroy(): void {
    clearTimeout(this.timer);
    this.timer = undefined;
  }

  private schedule(delay: number): void {
    clearTimeout(this.timer);
    const timer = window.setTimeout(() => {
      this.running = this.running.then(() => this.check(() => this.timer === timer));
    }, delay);
    this.timer = timer;
  }

  private async check(isLatest: () => boolean): Promise<void> {
    const { view } = this;
    if (!isLatest()) return;
    const findings = await findingsOf(view.state);
    if (!isLatest()) return;
    view.dispatch({
      effects: setProblems.of(findings.map((finding) => ({ ...finding, id: nextProblemId++ }))),
    });
    const shown = problemsBetween(view.state);
    const errors = shown.filter(({ severity }) => severity === 'error').length;
    send({
      type: 'checked',
      doc: view.state.facet(identity).doc,
      errors,
      warnings: shown.length - errors,
    });
  }
}

export const liveCheck = [lastCheck, ViewPlugin.fromClass(LiveCheck)];
