import type { PreviewEntry } from '@coilpad/contracts';
import type { PageSetup } from '../frame-messages';
import { listen } from './patch';

interface HandlerFailure {
  error: unknown;
  /** The handler's attribute in the page's file, or null if a script added it. */
  source: PreviewEntry['source'];
}

const wrappers = new WeakSet<object>();
let handlerSources: PageSetup['handlerSources'] = new Map();
let lastFailure: HandlerFailure | null = null;

export function setHandlerSources(sources: PageSetup['handlerSources']): void {
  handlerSources = sources;
}

/** Returns and clears the failure behind the current `error` event, if an inline handler caused it. */
export function takeHandlerFailure(): HandlerFailure | null {
  const failure = lastFailure;
  lastFailure = null;
  return failure;
}

/** If `code` has a syntax error, returns a function that throws it. */
function readHandler(target: EventTarget, name: string, code: string): unknown {
  try {
    new Function(code);
  } catch (error) {
    return () => {
      throw error;
    };
  }
  return Reflect.get(target, name);
}

/** Wraps the handler property `name`. The attribute is unchanged, since selectors may match it. */
function wrapHandler(target: EventTarget, name: string): void {
  const element = target === window ? document.body : target;
  const code = element instanceof Element ? element.getAttribute(name) : null;
  if (code === null) return;
  const handler = readHandler(target, name, code);
  if (typeof handler !== 'function' || wrappers.has(handler)) return;
  const wrapper = new Proxy(handler, {
    apply(original, receiver, parameters) {
      try {
        return Reflect.apply(original, receiver, parameters);
      } catch (error) {
        lastFailure = { error, source: handlerSources.get(code) ?? null };
        throw error;
      }
    },
  });
  wrappers.add(wrapper);
  Reflect.set(target, name, wrapper);
}

/**
 * Records the errors of attributes such as `onclick`. The browser's own `error` event names no
 * project file for them, and in a sandboxed frame WebKit reduces it to "Script error.".
 */
export function installInlineHandlers(): void {
  for (const name of Object.keys(HTMLElement.prototype).filter((key) => key.startsWith('on'))) {
    listen(name.slice('on'.length), (event) =>
      event.composedPath().forEach((target) => wrapHandler(target, name)),
    );
  }
}
