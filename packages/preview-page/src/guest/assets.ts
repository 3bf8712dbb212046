import type { Asset, Link, LinkedText } from '../frame-messages';
import { locate } from '../resolver/address';
import { assetKey, type Parts, type Reference } from '../resolver/template';
import { tellShell } from './shell-port';

interface Made {
  asset: Asset;
  content: Blob | string;
  url: string;
}

export const BLOB_URL = /blob:null\/[\da-f-]{36}/g;

const assets = new Map<string, Asset>();
/** Kept from preparing to rendering, so that only what changed in between is made again. */
const made = new Map<string, Made>();
/** A document loads each asset from one URL, or a module would run twice. */
const settled = new Map<string, string>();
const linking = new Set<string>();
const cyclic = new Set<Asset>();
const origins = new Map<string, { address: string | null; written: string }>();
const failing = new Map<string, string>();
const answers = new Map<number, (link: Link) => void>();
let requests = 0;

/** A URL that fails to load, as the missing or blocked address would. */
function failingUrl(written: string): string {
  let url = failing.get(written);
  if (!url) {
    url = URL.createObjectURL(new Blob());
    URL.revokeObjectURL(url);
    failing.set(written, url);
    origins.set(url, { address: null, written });
  }
  return url;
}

function urlOfAsset(asset: Asset): string {
  const { key, body, type, address } = asset;
  const known = settled.get(key);
  if (known) return known;
  if (linking.has(key)) {
    if (!key.startsWith('module:')) return 'data:text/css,';
    // A blob cannot hold its own URL, so a cycle is closed through the import map.
    cyclic.add(asset);
    return address;
  }
  linking.add(key);
  const content = body instanceof Blob ? body : textOf(body);
  linking.delete(key);
  const earlier = made.get(key);
  const url =
    earlier?.content === content && earlier.asset.address === address
      ? earlier.url
      : URL.createObjectURL(content instanceof Blob ? content : new Blob([content], { type }));
  made.set(key, { asset, content, url });
  settled.set(key, url);
  return url;
}

export function assetOf({ key }: Link): Asset | undefined {
  return key === null ? undefined : assets.get(key);
}

export function urlOf(link: Link): string {
  const asset = assetOf(link);
  if (!asset) return failingUrl(link.written);
  const url = urlOfAsset(asset);
  origins.set(url, { address: asset.address, written: link.written.replace(/#.*/, '') });
  return url + link.fragment;
}

export function textOf(text: LinkedText): string {
  return text.map((part) => (typeof part === 'string' ? part : urlOf(part))).join('');
}

export function hasCycles(): boolean {
  return cyclic.size > 0;
}

/** The import map for the cycles found since the last call, or null if there were none. */
export function takeImportMap(): string | null {
  if (cyclic.size === 0) return null;
  const imports = Object.fromEntries(
    [...cyclic].map((asset) => [asset.address, urlOfAsset(asset)]),
  );
  cyclic.clear();
  return JSON.stringify({ imports });
}

/** The project address behind one of our URLs. */
export function addressBehind(url: string): string | null {
  return origins.get(url)?.address ?? null;
}

/** Puts back the addresses that the user wrote, in text that holds our URLs. */
export function asWritten<Value>(text: Value): Value | string {
  if (typeof text !== 'string' || !text.includes('blob:')) return text;
  return text.replace(BLOB_URL, (url) => origins.get(url)?.written ?? url);
}

export function receiveAssets(received: Asset[]): void {
  received.forEach((asset) => assets.set(asset.key, asset));
}

/** Makes each asset's URL in turn. */
export function* linkAssets(): Generator<[key: string, url: string]> {
  for (const asset of assets.values()) yield [asset.key, urlOfAsset(asset)];
}

/** Starts the document with these assets alone. Every module is linked, to find the cycles. */
export function keepAssets(keys: string[]): void {
  const kept = new Set(keys);
  for (const key of assets.keys()) if (!kept.has(key)) assets.delete(key);
  settled.clear();
  cyclic.clear();
  for (const asset of assets.values()) if (asset.key.startsWith('module:')) urlOfAsset(asset);
}

export function receiveAnswer(id: number, link: Link): void {
  answers.get(id)?.(link);
  answers.delete(id);
}

/** Null unless the frame already has the file. */
export function resolveNow({ kind, written }: Reference, base = document.baseURI): Link | null {
  const target = locate(written, base);
  if (target.place === 'outside') return null;
  const key = assetKey(kind, target);
  return assets.has(key) ? { key, written, fragment: target.fragment } : null;
}

export function resolve(reference: Reference, base = document.baseURI): Promise<Link> {
  // Only the shell knows the page's import map.
  const known = reference.kind === 'import' ? null : resolveNow(reference, base);
  return new Promise((answer) => {
    if (known) return answer(known);
    requests += 1;
    answers.set(requests, answer);
    tellShell({ type: 'resolve', id: requests, reference, base });
  });
}

/** Fills the holes at once if the frame has every file, and otherwise once it does. */
export function fill(parts: Parts): string | Promise<string> {
  const known = parts.map((part) => (typeof part === 'string' ? part : resolveNow(part)));
  if (known.every((part) => part !== null)) return textOf(known);
  return Promise.all(parts.map((part) => (typeof part === 'string' ? part : resolve(part)))).then(
    textOf,
  );
}

/** Declares cycles among modules that were named too late for the page's first import map. */
export function declareLateCycles(): void {
  const imports = takeImportMap();
  if (imports === null) return;
  const script = Object.assign(document.createElement('script'), { type: 'importmap' });
  script.append(imports);
  document.documentElement.append(script);
  script.remove();
}
