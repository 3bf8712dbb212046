import { parse, type DefaultTreeAdapterTypes as Tree } from 'parse5';
import {
  compileAttribute,
  escapeAttribute,
  frameNote,
  loadsFrame,
  scriptKind,
  type Tag,
} from './attributes';
import { compileCss } from './css';
import { compileScript, compileSnippet } from './script';
import { applyEdits, type Edit, type Parts, type Reference, type Template } from './template';

/** A script written in the page. It runs from an address, so that errors carry the page's lines. */
interface InlineScript extends Template {
  kind: 'inline';
}

/** Where elements can be added before anything in the page loads. */
interface HeadStart {
  kind: 'head';
}

type Hole = Reference | InlineScript | HeadStart;

export interface PageTemplate {
  parts: Parts<Hole>;
  base: string | null;
  importMap: string | null;
  notes: { text: string; line: number }[];
  /** The first line on which each inline event handler appears, by its compiled code. */
  handlerLines: Map<string, number>;
}

function* elementsOf(root: Tree.ParentNode): Generator<Tree.Element> {
  const pending: Tree.Node[] = [root];
  for (let node = pending.pop(); node; node = pending.pop()) {
    if ('tagName' in node) yield node;
    if ('content' in node) pending.push(node.content);
    if ('childNodes' in node) {
      for (const child of [...node.childNodes].reverse()) pending.push(child);
    }
  }
}

export function compileHtml(source: string): PageTemplate {
  const document = parse(source, { sourceCodeLocationInfo: true });
  const doctype = document.childNodes.find((node) => node.nodeName === '#documentType');
  const page: PageTemplate = {
    parts: [],
    base: null,
    importMap: null,
    notes: [],
    handlerLines: new Map(),
  };
  const edits: Edit<Hole>[] = [];
  let headStart = doctype?.sourceCodeLocation?.endOffset ?? 0;

  function replaceAttribute(element: Tree.Element, name: string, parts: Parts<Hole>): void {
    const place = element.sourceCodeLocation?.attrs?.[name];
    if (place) edits.push({ start: place.startOffset, end: place.endOffset, parts });
  }

  function visitAttributes(element: Tree.Element, tag: Tag): void {
    for (const { prefix, name: localName, value } of element.attrs) {
      const name = prefix ? `${prefix}:${localName}` : localName;
      const line = element.sourceCodeLocation?.attrs?.[name]?.startLine ?? 1;
      if (loadsFrame(tag, name, value)) {
        page.notes.push({ text: frameNote(name, value), line });
        replaceAttribute(element, name, []);
        continue;
      }
      if (name.startsWith('on')) {
        const code = compileSnippet(value);
        if (!page.handlerLines.has(code)) page.handlerLines.set(code, line);
      }
      const parts = compileAttribute(tag, name, value, line)?.map((part) =>
        typeof part === 'string' ? escapeAttribute(part) : part,
      );
      if (parts) replaceAttribute(element, name, [`${name}="`, ...parts, '"']);
    }
  }

  function visitContent(element: Tree.Element, tag: Tag): void {
    const place = element.childNodes[0]?.sourceCodeLocation;
    const tagStart = element.sourceCodeLocation?.startOffset;
    if (!place || tagStart === undefined) return;
    const { startOffset: start, endOffset: end, startLine: firstLine } = place;
    const text = source.slice(start, end);
    const kind = scriptKind(tag);
    if (tag.localName === 'style') {
      edits.push({ start, end, parts: compileCss(text, firstLine) });
    } else if (tag.getAttribute('type') === 'importmap') {
      page.importMap ??= text;
      replaceAttribute(element, 'type', ['type="application/importmap+json"']);
    } else if (kind && element.namespaceURI.endsWith('/svg')) {
      edits.push({ start, end, parts: [compileSnippet(text)] });
    } else if (kind && tag.getAttribute('src') === null) {
      const { parts, hints } = compileScript(text, { module: kind === 'module', firstLine });
      const script: Hole = { kind: 'inline', parts: ['\n'.repeat(firstLine - 1), ...parts], hints };
      const afterName = tagStart + '<script'.length;
      edits.push({ start: afterName, end: afterName, parts: [' src="', script, '"'] });
      // These mean nothing on a classic script until it has an address.
      if (kind === 'script')
        ['async', 'defer'].forEach((name) => replaceAttribute(element, name, []));
    }
  }

  for (const element of elementsOf(document)) {
    const tag: Tag = {
      localName: element.tagName,
      getAttribute: (name) => element.attrs.find((other) => other.name === name)?.value ?? null,
    };
    visitAttributes(element, tag);
    // A compiled file no longer has the hash of its source.
    replaceAttribute(element, 'integrity', []);
    switch (tag.localName) {
      case 'html':
      case 'head':
        headStart = element.sourceCodeLocation?.startTag?.endOffset ?? headStart;
        break;
      case 'base':
        page.base ??= tag.getAttribute('href');
        break;
      case 'script':
      case 'style':
        visitContent(element, tag);
        break;
      case 'meta': {
        // The runtime does the refresh, and a page's own policy would refuse its compiled files.
        const header = tag.getAttribute('http-equiv')?.toLowerCase();
        if (header === 'refresh' || header === 'content-security-policy') {
          replaceAttribute(element, 'http-equiv', [`data-http-equiv="${header}"`]);
        }
      }
    }
  }

  page.parts = applyEdits<Hole>(source, [
    { start: headStart, end: headStart, parts: [{ kind: 'head' }] },
    ...edits,
  ]);
  return page;
}
