import { listen, patchMethod } from './patch';
import { report, sourceIn } from './report';

/**
 * Milliseconds that scripts may run without yielding. Android's web views share one thread, so
 * while the user types this is how long the editor can be held up.
 */
const TYPING_LIMIT = 500;
/** The same after Refresh or a touch on the page, when nobody is typing. */
const PATIENT_LIMIT = 2000;
/** Milliseconds that one gap between readings can count for: the app may have been suspended. */
const MAX_GAP = 100;
/** Guards passed between readings of the clock, which costs far more than a guard. */
const MAX_STRIDE = 256;
/** Dialogs in a row that got no typed answer. Without a limit, a loop of them traps the user. */
const MAX_DIALOGS = 20;
/** Milliseconds between dialogs that leave the user no time to close the panel. */
const DIALOG_GAP = 500;
/** What a stopped page may keep. Laying out all that a runaway loop adds would take seconds. */
const MAX_ELEMENTS = 10_000;
const MAX_TEXT = 100_000;

/** Compiled scripts count `fuel` down, and call `refuel` when it is spent. */
export const guard = { fuel: 0, refuel };

const yielded = new MessageChannel();
const HALT = new Error('The page was stopped.');
let limit = TYPING_LIMIT;
let halted = false;
let unreported = false;
let stoppedAt: Error | null = null;
let running = false;
let spent = 0;
let lastReading = 0;
let stride = 0;
let dialogs = 0;
let lastDialog = 0;

export function isHalted(): boolean {
  return halted;
}

/** From now on every guard throws, so no `catch` can keep a script going. */
export function halt(): void {
  halted = true;
  guard.fuel = 0;
}

export function bePatient(): void {
  limit = PATIENT_LIMIT;
}

function reportStop(): void {
  const advice = limit === TYPING_LIMIT ? ', or tap Refresh to give it longer' : '';
  const reason =
    dialogs > MAX_DIALOGS
      ? `it opened ${MAX_DIALOGS} dialogs in a row.`
      : `a script ran for ${limit / 1000} s without a pause. Look for an endless loop${advice}.`;
  report('stopped', `The page was stopped: ${reason}`, sourceIn(stoppedAt?.stack));
  const elements = document.getElementsByTagName('*').length;
  if (elements > MAX_ELEMENTS || document.body?.textContent.length > MAX_TEXT) {
    document.documentElement.style.setProperty('display', 'none', 'important');
  }
}

/**
 * Runaway recursion gets here with the stack nearly full, where any call can fail. So the page is
 * halted without one, and the report is tried again at each guard as the stack unwinds.
 */
function refuel(): void {
  if (!halted) {
    const now = performance.now();
    if (running) {
      const gap = now - lastReading;
      spent += Math.min(gap, MAX_GAP);
      stride = gap > 1 ? 0 : Math.min(stride * 2 + 1, MAX_STRIDE);
    } else {
      yielded.port2.postMessage(null);
      running = true;
      spent = stride = 0;
    }
    lastReading = now;
    halted = unreported = spent > limit || dialogs > MAX_DIALOGS;
    guard.fuel = halted ? 0 : stride;
    if (!halted) return;
  }
  if (unreported) {
    stoppedAt = new Error();
    queueMicrotask(reportStop);
    unreported = false;
  }
  throw HALT;
}

export function installGuard(): void {
  yielded.port1.onmessage = () => {
    running = false;
    guard.fuel = 0;
  };
  listen('pointerdown', (event) => event.isTrusted && bePatient());
  for (const name of ['alert', 'confirm', 'prompt']) {
    patchMethod(window, name, (_, open, ...values) => {
      dialogs = performance.now() - lastDialog < DIALOG_GAP ? dialogs + 1 : 1;
      refuel();
      const answer = open(...values);
      if (typeof answer === 'string' && answer !== '') dialogs = 0;
      // Waiting for the user is not running.
      lastReading = lastDialog = performance.now();
      spent = 0;
      return answer;
    });
  }
}
