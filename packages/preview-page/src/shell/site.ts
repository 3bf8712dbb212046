import type { PreviewEntry } from '@coilpad/contracts';
import type { Asset, Link, LinkedText, PageSetup } from '../frame-messages';
import { addressOf, locate } from '../resolver/address';
import { escapeAttribute } from '../resolver/attributes';
import { compileCss } from '../resolver/css';
import { compileHtml } from '../resolver/html';
import { moduleResolver, type ModuleResolver } from '../resolver/import-map';
import { compileScript } from '../resolver/script';
import { assetKey, isModule, type Reference, type Template } from '../resolver/template';
import { bareModuleNote, blockedNote, unavailableNote } from './notes';
import { readFile, type ProjectFile, type SourceFile } from './project-files';

/** Notes for one load. A script can ask for any number of missing files. */
const MAX_NOTES = 200;
const SCRIPT_TYPE = 'text/javascript;charset=utf-8';
const STYLE_TYPE = 'text/css;charset=utf-8';

/** Where a reference was written. A `quiet` one may never be used, so its faults get no note. */
interface Origin {
  base: string;
  path: string | null;
  quiet: boolean;
}

/** What a browser shows for an address that holds no page. */
function pageSource(path: string, file: ProjectFile): string {
  const showText = (text: string): string =>
    `<!doctype html><pre style="white-space:pre-wrap">${escapeAttribute(text).replaceAll('<', '&lt;')}`;
  if (file.kind !== 'source') return showText(unavailableNote(path, file));
  if (file.type.includes('html')) return file.text;
  const media = /^(image|audio|video)\//.exec(file.type)?.[1]?.replace('image', 'img');
  if (media) {
    const address = escapeAttribute(addressOf(path));
    return `<!doctype html><${media} controls style="max-width:100%" src="${address}">`;
  }
  return showText(file.text.includes('\0') ? `Preview cannot show ${path}.` : file.text);
}

function compileFile(kind: Reference['kind'], file: SourceFile, address: string): Template {
  if (kind === 'style') return { parts: compileCss(file.text), hints: [] };
  return compileScript(file.text, { module: isModule(kind), address });
}

/** Everything that one load of one page uses, gathered by following its references. */
export class Site {
  readonly assets = new Map<string, Asset>();
  /** Missing files too: the page changes when one of them appears. */
  readonly paths = new Set<string>();
  /** The keys of the images that are sure to be shown. */
  readonly images = new Set<string>();
  private readonly claimed = new Set<string>();
  private readonly requested = new Map<string, [Reference, base: string]>();
  private readonly notes = new Set<string>();
  private readonly working = new Set<Promise<void>>();
  private resolveModule: ModuleResolver = () => null;
  private base = '';

  constructor(
    readonly path: string,
    private readonly onNote: (entry: PreviewEntry) => void,
  ) {}

  /** What the scripts of an `earlier` load asked for is gathered too, to be at hand at once. */
  async gather(
    address: string,
    earlier: Site | null,
  ): Promise<Pick<PageSetup, 'html' | 'headIndex' | 'base' | 'handlerSources'>> {
    const { path } = this;
    this.paths.add(path);
    const file = await readFile(path);
    const compile = (): ReturnType<typeof compileHtml> => compileHtml(pageSource(path, file));
    const page = file.kind === 'source' ? file.derive('page', compile) : compile();
    if (file.kind !== 'source') this.note(unavailableNote(path, file));
    page.notes.forEach(({ text, line }) => this.note(text, { path, line }));

    const base = page.base === null ? null : locate(page.base, address).address;
    this.base = base ?? address;
    this.resolveModule = moduleResolver(page.importMap, this.base);
    const origin: Origin = { base: this.base, path, quiet: false };
    let headIndex = 0;
    const html = await Promise.all(
      page.parts.map((part, index): string | Link | Promise<Link> => {
        if (typeof part === 'string') return part;
        if (part.kind === 'head') {
          headIndex = index;
          return '';
        }
        if (part.kind !== 'inline') return this.link(part, origin);
        const key = `inline:${index}`;
        const revision = file.kind === 'source' ? `${file.revision}` : '';
        this.add({ key, revision, address: addressOf(path), type: SCRIPT_TYPE }, part, origin);
        return { key, written: '', fragment: '' };
      }),
    );
    await this.finish();
    if (earlier?.path === path) {
      await Promise.all(
        [...earlier.requested.values()].map(([reference, from]) =>
          this.request(reference, from, true),
        ),
      );
    }
    const handlerSources = new Map(
      [...page.handlerLines].map(([code, line]) => [code, { path, line }]),
    );
    return { html, headIndex, base, handlerSources };
  }

  /** Resolves an address that a script made, once all that it leads to is gathered. */
  async request(reference: Reference, base: string, quiet = false): Promise<Link> {
    const link = await this.link(reference, { base, path: null, quiet });
    if (link.key) this.requested.set(link.key, [reference, base]);
    await this.finish();
    return link;
  }

  note(text: string, source: PreviewEntry['source'] = null): void {
    if (this.notes.has(text) || this.notes.size >= MAX_NOTES) return;
    this.notes.add(text);
    this.onNote({ level: 'note', text, source });
  }

  private async finish(): Promise<void> {
    while (this.working.size > 0) await Promise.all(this.working);
  }

  /** Does not wait for what the file refers to in turn, since that may lead back to it. */
  private async link({ kind, written, line }: Reference, origin: Origin): Promise<Link> {
    const fail = (text: string): Link => {
      if (!origin.quiet) this.note(text, origin.path === null ? null : { path: origin.path, line });
      return { key: null, written, fragment: '' };
    };
    const wanted = kind === 'import' ? this.resolveModule(written, origin.base) : written;
    if (wanted === null) return fail(bareModuleNote(written));
    const target = locate(wanted, origin.base);
    if (target.place === 'outside') return fail(blockedNote(target.address));
    const { path, fragment } = target;
    this.paths.add(path);
    const file = await readFile(path);
    if (file.kind !== 'source') return fail(unavailableNote(path, file));

    const key = assetKey(kind, target);
    if (kind === 'image') this.images.add(key);
    if (!this.claimed.has(key)) {
      this.claimed.add(key);
      const address = isModule(kind) ? target.address : addressOf(path);
      const facts = { key, address, revision: `${file.revision}` };
      if (kind === 'file' || kind === 'image') {
        this.assets.set(key, { ...facts, type: file.type, body: file.blob });
      } else {
        this.add(
          { ...facts, type: kind === 'style' ? STYLE_TYPE : SCRIPT_TYPE },
          file.derive(key, () => compileFile(kind, file, address)),
          { base: address, path, quiet: false },
        );
      }
    }
    return { key, written, fragment: isModule(kind) ? '' : fragment };
  }

  private add(facts: Omit<Asset, 'body'>, template: Template, origin: Origin): void {
    const parts = template.parts.map((part) =>
      typeof part === 'string' ? part : this.link(part, origin),
    );
    // An import is relative to its script, and any other request to the page.
    const hints = template.hints.map((hint) =>
      this.link(hint, {
        base: hint.kind === 'import' ? origin.base : this.base,
        path: null,
        quiet: true,
      }),
    );
    const work = Promise.all([Promise.all(parts), Promise.all(hints)]).then(([body]) => {
      this.assets.set(facts.key, { ...facts, revision: facts.revision + linksIn(body), body });
      this.working.delete(work);
    });
    this.working.add(work);
  }
}

function linksIn(body: LinkedText): string {
  return body.map((part) => (typeof part === 'string' ? ' ' : part.key)).join('');
}
