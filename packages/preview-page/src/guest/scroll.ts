import type { ScrollOffset } from '../frame-messages';
import { listen } from './patch';
import { pause } from './pause';

/** Milliseconds between tries, and in all, for a page that is still growing towards its position. */
const RETRY_INTERVAL = 16;
const RETRY_TIME = 2000;

const scrolled = new Set<Element>();
/** Not reached yet. It is handed on, so that a half-typed tag does not lose the user's place. */
let wanted: ScrollOffset[] | null = null;

function routeTo(element: Element): number[] {
  const parent = element.parentElement;
  return parent ? [...routeTo(parent), [...parent.children].indexOf(element)] : [];
}

function elementAt(route: number[]): Element | null | undefined {
  if (route.length === 0) return document.scrollingElement;
  return route.reduce<Element | undefined>(
    (parent, index) => parent?.children[index],
    document.documentElement,
  );
}

export function readScroll(): ScrollOffset[] {
  if (wanted) return wanted;
  const inner = [...scrolled]
    .filter((element) => element.isConnected)
    .map((element) => ({
      route: routeTo(element),
      left: element.scrollLeft,
      top: element.scrollTop,
    }));
  const page = document.scrollingElement;
  return [{ route: [], left: page?.scrollLeft ?? 0, top: page?.scrollTop ?? 0 }, ...inner];
}

/** Whether every position could be reached. */
export function applyScroll(offsets: ScrollOffset[]): boolean {
  const reached = offsets.map(({ route, left, top }) => {
    const element = elementAt(route);
    element?.scrollTo({ left, top, behavior: 'instant' });
    return element && Math.hypot(element.scrollLeft - left, element.scrollTop - top) < 2;
  });
  return reached.every(Boolean);
}

/** Resolves when the page is back where it was, or has had its time to get there. */
export async function restoreScroll(offsets: ScrollOffset[]): Promise<void> {
  const deadline = performance.now() + RETRY_TIME;
  wanted = offsets.filter(({ left, top }) => left !== 0 || top !== 0);
  while (wanted && performance.now() < deadline) {
    if (applyScroll(wanted)) wanted = null;
    else await pause(RETRY_INTERVAL);
  }
}

export function installScroll(): void {
  listen('scroll', ({ target }) => target instanceof Element && scrolled.add(target));
  for (const type of ['pointerdown', 'wheel', 'keydown']) listen(type, () => (wanted = null));
}
