import { hasCycles, linkAssets } from './assets';
import { pause } from './pause';

/** Milliseconds of work between pauses, so that typing in the editor goes first. */
const SLICE = 6;

/** Held so that the browser keeps what they loaded. */
const loaders: Element[] = [];
let finished = false;
let loadedModules = false;

function addLink(properties: Partial<HTMLLinkElement>): Element {
  return document.head.appendChild(Object.assign(document.createElement('link'), properties));
}

function* steps(images: Set<string>): Generator<void> {
  const urls: [key: string, url: string][] = [];
  for (const linked of linkAssets()) yield void urls.push(linked);
  for (const [key, href] of urls) {
    if (images.has(key)) {
      loaders.push(Object.assign(new Image(), { src: href }));
    } else if (key.startsWith('style:')) {
      loaders.push(addLink({ rel: 'stylesheet', media: 'not all', href }));
    } else if (key.startsWith('script:')) {
      loaders.push(addLink({ rel: 'preload', as: 'script', href }));
    } else if (key.startsWith('module:') && !hasCycles()) {
      loaders.push(addLink({ rel: 'modulepreload', href }));
      loadedModules = true;
    }
    yield;
  }
}

/** Loads, without running, the files of the page in sight, which the next will mostly share. */
export async function prepare(images: string[]): Promise<void> {
  const work = steps(new Set(images));
  let sliceEnd = performance.now() + SLICE;
  while (!finished && !work.next().done) {
    if (performance.now() < sliceEnd) continue;
    await pause(0);
    sliceEnd = performance.now() + SLICE;
  }
}

/** False if the page needs a fresh frame: older browsers take no import map after a module. */
export function finishPreparing(): boolean {
  finished = true;
  return !(loadedModules && hasCycles());
}
