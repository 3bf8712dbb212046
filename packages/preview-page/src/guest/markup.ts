import { compileCss } from '../resolver/css';
import { compileWritten } from '../resolver/script';
import { asWritten, fill } from './assets';
import { attachListeners, patchMethod, patchProperty } from './patch';
import { PENDING_PREFIX, reviewAttribute } from './sources';

const WATCHED: MutationObserverInit = {
  subtree: true,
  childList: true,
  attributeFilter: ['href', 'src', 'srcdoc', 'srcset', 'style'],
};
/** These open a connection the moment they are parsed, and no security policy covers them. */
const CONNECTION_HINT = /(<link\b[^<>]*?)\b(?:preconnect|dns-prefetch)\b/gi;
/** A frame starts to navigate on insertion, before its `src` can be reviewed. */
const FRAME_SOURCE = /(<i?frame\s(?:[^<>]*?\s)?)(?=src\s*=)/gi;

const observer = new MutationObserver(reviewChanges);

function reviewStyleSheet(element: Element): void {
  const source = element.textContent;
  const text = fill(compileCss(source));
  const replace = (filled: string): void => {
    if (filled !== source && element.textContent === source) element.textContent = filled;
  };
  if (typeof text === 'string') replace(text);
  else void text.then(replace);
}

function reviewChanges(changes: MutationRecord[]): void {
  const added = new Set<Element>();
  for (const { target, attributeName, addedNodes } of changes) {
    if (target instanceof Element) {
      if (attributeName) reviewAttribute(target, attributeName);
      else if (target.localName === 'style') added.add(target);
    }
    for (const node of addedNodes) {
      if (!(node instanceof Element) || !node.isConnected || added.has(node)) continue;
      added.add(node);
      node.querySelectorAll('*').forEach((element) => added.add(element));
    }
  }
  for (const element of added) {
    element.getAttributeNames().forEach((name) => reviewAttribute(element, name));
    if (element.localName === 'style') reviewStyleSheet(element);
  }
}

/** Rewrites the attributes in `markup` that open a connection as soon as they are inserted. */
function sanitizeMarkup(markup: string): string {
  return markup.replace(CONNECTION_HINT, '$1').replace(FRAME_SOURCE, `$1${PENDING_PREFIX}`);
}

/** Images start loading when the running script ends, so new markup is reviewed before that. */
function addMarkup(root: ParentNode | null, markup: unknown, add: (markup: unknown) => void): void {
  if (typeof markup !== 'string' || root instanceof HTMLTextAreaElement) return add(markup);
  add(sanitizeMarkup(markup));
  if (!/src|href|poster|\son/i.test(markup)) return;
  reviewChanges(observer.takeRecords());
  if (root?.isConnected !== false) return;
  for (const element of root.querySelectorAll('[src], [srcset], [poster]')) {
    element.getAttributeNames().forEach((name) => reviewAttribute(element, name));
  }
}

function patchStyleSheets(): void {
  const { prototype } = CSSStyleSheet;
  patchMethod(prototype, 'insertRule', (sheet, insert, source, index) => {
    const text = fill(compileCss(String(source)));
    if (typeof text === 'string') return insert(text, index);
    const position = Number(insert(source, index));
    const rule = sheet.cssRules[position];
    void text.then((filled) => {
      const present = [...sheet.cssRules].findIndex((other) => other === rule);
      if (present === -1) return;
      sheet.deleteRule(present);
      insert(filled, present);
    });
    return position;
  });
  patchMethod(prototype, 'replace', async (_, replace, source) =>
    replace(await fill(compileCss(String(source)))),
  );
  patchMethod(prototype, 'replaceSync', (sheet, replace, source) => {
    const text = fill(compileCss(String(source)));
    if (typeof text === 'string') return replace(text);
    replace(source);
    const [first] = sheet.cssRules;
    void text.then((filled) => sheet.cssRules[0] === first && replace(filled));
  });
}

export function watchDocument(): void {
  observer.observe(document, WATCHED);
}

/** Resolves the addresses in markup and styles that scripts add. */
export function installMarkup(): void {
  const get = (_: unknown, original: () => unknown): unknown => asWritten(original());
  for (const prototype of [Element.prototype, ShadowRoot.prototype]) {
    patchProperty(prototype, 'innerHTML', {
      get,
      set: (root, add, markup) => addMarkup(root, markup, add),
    });
  }
  patchProperty(Element.prototype, 'outerHTML', {
    get,
    set: (element, add, markup) => addMarkup(element.parentNode, markup, add),
  });
  patchMethod(Element.prototype, 'insertAdjacentHTML', (element, insert, where, markup) =>
    addMarkup(element.parentNode ?? element, markup, (text) => insert(where, text)),
  );
  patchMethod(Range.prototype, 'createContextualFragment', (_, parse, markup) =>
    parse(sanitizeMarkup(String(markup))),
  );
  patchMethod(DOMParser.prototype, 'parseFromString', (_, parse, markup, type) =>
    parse(type === 'text/html' ? sanitizeMarkup(String(markup)) : markup, type),
  );
  patchMethod(Element.prototype, 'attachShadow', (_, attach, options) => {
    const root = attach(options) as ShadowRoot;
    observer.observe(root, WATCHED);
    return root;
  });
  for (const name of ['write', 'writeln']) {
    patchMethod(Document.prototype, name, (page, write, ...pieces) => {
      const markup = pieces.join('');
      const filled = fill(compileWritten(markup));
      addMarkup(page, typeof filled === 'string' ? filled : markup, write);
      // Writing to a page that has loaded opens a new document.
      attachListeners();
    });
  }
  patchStyleSheets();
}
