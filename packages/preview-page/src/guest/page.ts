import type { PageSetup } from '../frame-messages';
import { escapeAttribute } from '../resolver/attributes';
import { keepAssets, takeImportMap, textOf } from './assets';
import { bePatient, halt } from './guard';
import { setHandlerSources } from './inline-handlers';
import { waitForPageLoad } from './load-event';
import { startAt } from './location';
import { watchDocument } from './markup';
import { attachListeners } from './patch';
import { pause } from './pause';
import { finishPreparing } from './prepare';
import { applyScroll, readScroll, restoreScroll } from './scroll';
import { tellShell } from './shell-port';
import { installStorage } from './storage';

/** Milliseconds that the old page stays in sight while the new one loads. */
const LOAD_WAIT = 1500;
/** Milliseconds more for scripts to add the content that the scroll position needs. */
const SCROLL_WAIT = 200;

const { write } = Document.prototype;

function markupOf({ html, headIndex, base, address }: PageSetup): string {
  const before = textOf(html.slice(0, headIndex));
  const after = textOf(html.slice(headIndex));
  const imports = takeImportMap();
  const importMap = imports === null ? '' : `<script type="importmap">${imports}</script>`;
  return `${before}<base href="${escapeAttribute(base ?? address)}">${importMap}${after}`;
}

export async function render(setup: PageSetup): Promise<void> {
  if (setup.patient) bePatient();
  keepAssets(setup.keys);
  if (!finishPreparing()) return tellShell({ type: 'go', steps: 0 });
  installStorage(setup.storage);
  setHandlerSources(setup.handlerSources);
  startAt(setup.address, setup.state, setup.base !== null);

  document.open();
  attachListeners();
  watchDocument();
  const loaded = waitForPageLoad();
  write.call(document, markupOf(setup));
  document.close();

  await Promise.race([loaded, pause(LOAD_WAIT)]);
  if (setup.address.includes('#')) applyScroll(setup.scroll);
  await Promise.race([restoreScroll(setup.scroll), pause(SCROLL_WAIT)]);
  tellShell({ type: 'presentable' });
}

/** Gives the page the events on which sites save their state, then halts it. */
export function leave(): void {
  const scroll = readScroll();
  window.dispatchEvent(new Event('beforeunload', { cancelable: true }));
  window.dispatchEvent(new PageTransitionEvent('pagehide'));
  window.dispatchEvent(new Event('unload'));
  halt();
  // What those listeners stored is sent in a microtask, and must arrive first.
  queueMicrotask(() => tellShell({ type: 'left', scroll }));
}
