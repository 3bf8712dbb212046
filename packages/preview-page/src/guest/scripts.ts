import { scriptKind } from '../resolver/attributes';
import { compileSnippet, GUARD, RUNTIME } from '../resolver/script';
import { assetOf, declareLateCycles, resolve, urlOf } from './assets';
import { guard } from './guard';
import { locationRoutes } from './location';
import { patchConstructor, patchMethod, patchProperty } from './patch';

function code(value: unknown): unknown {
  return typeof value === 'string' ? compileSnippet(value) : value;
}

function importer(address: string | null) {
  return async (specifier: unknown, options?: ImportCallOptions): Promise<unknown> => {
    const written = String(specifier);
    if (/^(data|blob):/.test(written)) return import(written);
    const kind = options?.with?.type === 'json' ? 'file' : 'import';
    const link = await resolve({ kind, written, line: 0 }, address ?? undefined);
    const body = assetOf(link)?.body;
    if (!body) throw new TypeError(`Failed to fetch dynamically imported module: ${written}`);
    if (body instanceof Blob) return { default: JSON.parse(await body.text()) };
    const url = urlOf(link);
    declareLateCycles();
    return import(url);
  };
}

function meta(original: ImportMeta, address: string | null): ImportMeta {
  const url = address ?? document.baseURI;
  return Object.assign(original, { url, resolve: (path: string) => new URL(path, url).href });
}

/** Provides what compiled scripts call, and compiles the code that they make from strings. */
export function installScripts(): void {
  const value = Object.assign(guard, locationRoutes, { code, importer, meta });
  Object.defineProperty(window, RUNTIME, { value });

  for (const name of ['setTimeout', 'setInterval']) {
    patchMethod(window, name, (_, start, action, ...rest) => start(code(action), ...rest));
  }
  for (const name of ['text', 'textContent', 'innerText', 'innerHTML']) {
    patchProperty(HTMLScriptElement.prototype, name, {
      set: (script, write, text) => write(scriptKind(script) ? code(text) : text),
    });
  }
  // Pages build workers from the text of their functions, and a worker has no runtime.
  patchMethod(Function.prototype, 'toString', (_, original) =>
    String(original()).replaceAll(`;${GUARD};`, '').replaceAll(`${GUARD},`, ''),
  );
  patchConstructor('Function', (make, ...values) =>
    make(...values.slice(0, -1), ...values.slice(-1).map(code)),
  );
  Function.prototype.constructor = Function;
}
