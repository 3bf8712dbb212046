import { locate } from '../resolver/address';
import { compileAttribute, frameNote, loadsFrame } from '../resolver/attributes';
import { asWritten, declareLateCycles, fill } from './assets';
import { delayLoadEvent } from './load-event';
import { patchConstructor, patchMethod, patchProperty } from './patch';
import { report } from './report';

interface PendingAttribute {
  written: string;
  done: Promise<void>;
}

const ADDRESS_PROPERTIES: [prototype: Element, ...names: string[]][] = [
  [HTMLImageElement.prototype, 'src', 'srcset'],
  [HTMLSourceElement.prototype, 'src', 'srcset'],
  [HTMLMediaElement.prototype, 'src'],
  [HTMLVideoElement.prototype, 'poster'],
  [HTMLTrackElement.prototype, 'src'],
  [HTMLInputElement.prototype, 'src'],
  [HTMLScriptElement.prototype, 'src'],
  [HTMLLinkElement.prototype, 'href'],
  [HTMLIFrameElement.prototype, 'src', 'srcdoc'],
  [HTMLEmbedElement.prototype, 'src'],
  [HTMLObjectElement.prototype, 'data'],
];

/**
 * An attribute's unresolved value is kept under its name with this prefix, so that `cloneNode()`
 * and `innerHTML +=` copy it while the file is pending.
 */
export const PENDING_PREFIX = 'data-coilpad-pending-';

const { getAttribute, removeAttribute, setAttribute, setAttributeNS } = Element.prototype;
/** Attributes whose file has been requested from the shell. */
const pendingAttributes = new WeakMap<Element, Map<string, PendingAttribute>>();
/** Added scripts get their addresses in the order they asked, whichever file arrives first. */
let lastScript: Promise<unknown> = Promise.resolve();

function write(element: Element, name: string, value: string): void {
  if (element instanceof HTMLScriptElement) declareLateCycles();
  if (name === 'xlink:href') {
    setAttributeNS.call(element, 'http://www.w3.org/1999/xlink', name, value);
  } else {
    setAttribute.call(element, name, value);
  }
}

function clearPending(element: Element, name: string): void {
  pendingAttributes.get(element)?.delete(name);
  removeAttribute.call(element, PENDING_PREFIX + name);
}

/** WebKit fires `error` for an unresolved URL in parsed markup even after the attribute is removed. */
function suppressErrorWhilePending(event: Event): void {
  if (pendingAttributes.get(event.target as Element)?.size) event.stopImmediatePropagation();
}

function writeWhenResolved(
  element: Element,
  name: string,
  written: string,
  value: Promise<string>,
): void {
  const attributes = pendingAttributes.get(element) ?? new Map<string, PendingAttribute>();
  const done = value.then((text) => {
    if (attributes.get(name)?.done !== done) return;
    clearPending(element, name);
    write(element, name, text);
    // A player does not notice that one of its sources changed.
    const player = element.localName === 'source' ? element.parentElement : null;
    if (player instanceof HTMLMediaElement && player.readyState === 0) player.load();
  });
  pendingAttributes.set(element, attributes.set(name, { written, done }));
  if (name === 'style') return;
  delayLoadEvent(element, done);
  setAttribute.call(element, PENDING_PREFIX + name, written);
  // Parsed markup already has the unresolved URL, which the browser would fail to load.
  if (getAttribute.call(element, name) !== written) return;
  removeAttribute.call(element, name);
  element.addEventListener('error', suppressErrorWhilePending, true);
}

function fillScript(script: Element, written: string): Promise<string> {
  // The running code may yet set the type that makes this a module.
  const own = Promise.resolve().then(() =>
    fill(compileAttribute(script, 'src', written) ?? [written]),
  );
  const inOrder = lastScript.then(() => own);
  lastScript = inOrder;
  return inOrder;
}

/** Sets an attribute that needs the resolver. False, with nothing done, for any other. */
function assignAttribute(element: Element, name: string, value: string): boolean {
  clearPending(element, name);
  if (loadsFrame(element, name, value)) {
    report('note', frameNote(name, value));
    write(element, name, '');
    return true;
  }
  const parts = compileAttribute(element, name, value);
  if (!parts) return false;
  const isScript = element instanceof HTMLScriptElement && name === 'src';
  const text = isScript ? fillScript(element, value) : fill(parts);
  if (typeof text === 'string') write(element, name, text);
  else writeWhenResolved(element, name, value, text);
  return true;
}

/** Resolves attribute `name` of an element that was copied from one whose file was pending. */
function resumePending(element: Element, name: string): void {
  const written = getAttribute.call(element, PENDING_PREFIX + name);
  if (written === null || pendingAttributes.get(element)?.has(name)) return;
  removeAttribute.call(element, PENDING_PREFIX + name);
  element.setAttribute(name, written);
}

/** Resolves an attribute that reached the element without passing a setter. */
export function reviewAttribute(element: Element, name: string): void {
  if (name.startsWith(PENDING_PREFIX)) {
    return resumePending(element, name.slice(PENDING_PREFIX.length));
  }
  const value = getAttribute.call(element, name);
  const pending = pendingAttributes.get(element)?.get(name);
  // While its file is pending the attribute keeps its last value, but a style can still change.
  if (value === null || (pending && (name !== 'style' || pending.written === value))) return;
  assignAttribute(element, name, value);
}

/** Null if the element and its `<source>` children wait for nothing. */
function arrival(element: Element): Promise<unknown> | null {
  const pending = [element, ...element.children].flatMap((each) => [
    ...(pendingAttributes.get(each)?.values() ?? []),
  ]);
  return pending.length > 0 ? Promise.all(pending.map(({ done }) => done)) : null;
}

function patchAddressProperty(prototype: Element, name: string): void {
  patchProperty(prototype, name, {
    get(element, original) {
      const written = element.getAttribute(name);
      if (written === null || name === 'srcdoc') return original();
      if (written === '' || name === 'srcset') return written;
      const target = locate(written, document.baseURI);
      return target.address + (target.place === 'project' ? target.fragment : '');
    },
    set: (element, original, value) =>
      assignAttribute(element, name, String(value)) || original(value),
  });
}

/** Lets scripts set and read addresses as they wrote them, while elements load our URLs. */
export function installSources(): void {
  for (const [prototype, ...names] of ADDRESS_PROPERTIES) {
    names.forEach((name) => patchAddressProperty(prototype, name));
  }
  const { prototype } = Element;
  patchMethod(prototype, 'setAttribute', (element, original, name, value) => {
    if (!assignAttribute(element, String(name).toLowerCase(), String(value))) original(name, value);
  });
  patchMethod(prototype, 'setAttributeNS', (element, original, space, name, value) => {
    if (!assignAttribute(element, String(name), String(value))) original(space, name, value);
  });
  patchMethod(
    prototype,
    'getAttribute',
    (element, original, name: string) =>
      pendingAttributes.get(element)?.get(name)?.written ?? asWritten(original(name)),
  );
  patchMethod(prototype, 'removeAttribute', (element, original, name: string) => {
    clearPending(element, name);
    original(name);
  });

  const whenArrived = (element: Element, action: () => unknown): unknown =>
    arrival(element)?.then(() => action()) ?? action();
  patchMethod(HTMLMediaElement.prototype, 'play', whenArrived);
  patchMethod(HTMLImageElement.prototype, 'decode', whenArrived);
  patchProperty(HTMLImageElement.prototype, 'complete', {
    get: (image, original) => !arrival(image) && original(),
  });
  patchConstructor<HTMLAudioElement>('Audio', (make, address) =>
    Object.assign(make(), address === undefined ? {} : { src: address }),
  );
}
