import type { PreviewEntry } from '@coilpad/contracts';
import { locate } from '../resolver/address';
import { isHalted } from './guard';
import { takeHandlerFailure } from './inline-handlers';
import { formatValues } from './inspect';
import { listen } from './patch';
import { report, sourceIn } from './report';
import { tellShell } from './shell-port';

/** Levels of `console.group` that are indented. */
const MAX_INDENT = 8;

function replaceConsole(): void {
  const counts = new Map<string, number>();
  const timers = new Map<string, number>();
  let depth = 0;

  const writer =
    (level: PreviewEntry['level']) =>
    (...values: unknown[]): void =>
      report(level, '  '.repeat(Math.min(depth, MAX_INDENT)) + formatValues(values));
  const log = writer('log');
  const warn = writer('warning');
  const error = writer('error');

  function group(...values: unknown[]): void {
    if (values.length > 0) log(...values);
    depth += 1;
  }

  function timeLog(label = 'default'): void {
    const start = timers.get(label);
    if (start === undefined) warn(`Timer "${label}" does not exist`);
    else log(`${label}: ${(performance.now() - start).toFixed(1)} ms`);
  }

  Object.assign(window.console, {
    log,
    warn,
    error,
    group,
    timeLog,
    info: log,
    debug: log,
    trace: log,
    dirxml: log,
    groupCollapsed: group,
    dir: (value) => log(value),
    table: (value) => log(value),
    groupEnd: () => void (depth = Math.max(0, depth - 1)),
    assert(holds, ...values) {
      if (!holds) error(`Assertion failed${values.length > 0 ? ':' : ''}`, ...values);
    },
    count(label = 'default') {
      counts.set(label, (counts.get(label) ?? 0) + 1);
      log(`${label}: ${counts.get(label)}`);
    },
    countReset: (label = 'default') => void counts.delete(label),
    time: (label = 'default') => void timers.set(label, performance.now()),
    timeEnd(label = 'default') {
      timeLog(label);
      timers.delete(label);
    },
  } satisfies Partial<Console>);
}

function findThrowSite(thrown: unknown): PreviewEntry['source'] {
  return thrown instanceof Error ? sourceIn(thrown.stack) : null;
}

function reportUncaught(
  event: Event,
  prefix: string,
  thrown: unknown,
  source = findThrowSite(thrown),
): void {
  event.preventDefault();
  // A halted page throws from every function, and its one note has said why.
  if (isHalted()) return event.stopImmediatePropagation();
  report('error', `${prefix} ${formatValues([thrown])}`, source);
}

export function installConsole(): void {
  replaceConsole();
  listen('error', (event) => {
    if (!(event instanceof ErrorEvent)) return;
    const { error, message, filename, lineno } = event;
    const failure = takeHandlerFailure();
    const thrown: unknown = error ?? failure?.error ?? message;
    const source = sourceIn(`${filename}:${lineno}`) ?? findThrowSite(thrown) ?? failure?.source;
    reportUncaught(event, 'Uncaught', thrown, source);
  });
  listen('unhandledrejection', (event: PromiseRejectionEvent) =>
    reportUncaught(event, 'Uncaught (in promise)', event.reason),
  );
  listen('securitypolicyviolation', ({ blockedURI }: SecurityPolicyViolationEvent) => {
    // The browser may try a project address in the moment before the runtime replaces it.
    if (locate(blockedURI).place === 'outside') tellShell({ type: 'blocked', address: blockedURI });
  });
}
