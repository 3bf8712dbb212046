import type { PreviewEntry } from '@coilpad/contracts';
import { locate } from '../resolver/address';
import { addressBehind, asWritten, BLOB_URL } from './assets';
import { tellShell } from './shell-port';

/** Milliseconds between batches, and the entries in one. A flood keeps its newest entries. */
const BATCH_INTERVAL = 100;
const MAX_BATCH = 400;
/** Characters in one entry. */
const MAX_TEXT = 5000;
const STACK_LINE = new RegExp(`(${BLOB_URL.source}):(\\d+)`, 'g');

let batch: PreviewEntry[] = [];
let dropped = 0;

/** The innermost place in the user's files that a stack trace names. */
export function sourceIn(stack: unknown): PreviewEntry['source'] {
  for (const [, url = '', line] of String(stack).matchAll(STACK_LINE)) {
    const target = locate(addressBehind(url) ?? url);
    if (target.place === 'project') return { path: target.path, line: Number(line) || 1 };
  }
  return null;
}

function dropOldest(): void {
  dropped += Math.max(0, batch.length - MAX_BATCH);
  batch = batch.slice(-MAX_BATCH);
}

function flush(): void {
  dropOldest();
  if (dropped > 0) {
    batch.unshift({ level: 'note', text: `Earlier messages left out: ${dropped}.`, source: null });
  }
  tellShell({ type: 'console', entries: batch });
  batch = [];
  dropped = 0;
}

/** Adds a line to the panel's console. Its source is the user's code that is running. */
export function report(
  level: PreviewEntry['level'],
  text: string,
  source = sourceIn(new Error().stack),
): void {
  if (batch.length === 0) setTimeout(flush, BATCH_INTERVAL);
  const shortened = text.length > MAX_TEXT ? `${text.slice(0, MAX_TEXT)}…` : text;
  batch.push({ level, text: asWritten(shortened), source });
  if (batch.length >= 2 * MAX_BATCH) dropOldest();
}
