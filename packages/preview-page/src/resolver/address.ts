/** Where a page believes it is. `.invalid` is reserved, so no such host can exist. */
export const PROJECT_ORIGIN = 'https://project.invalid';

export type Target =
  /** `address` has no fragment. */
  | { place: 'project'; path: string; address: string; fragment: string }
  | { place: 'outside'; address: string };

/** False for an address that the browser handles alone, such as `data:…` or `#top`. */
export function needsResolving(written: string): boolean {
  return !/^\s*(#|(data|blob|about):|$)/i.test(written);
}

/** Leaves a stray `%` as it is, as web servers do. */
export function decodeAddress(text: string): string {
  return text.replace(/(%[0-9a-f]{2})+/gi, (run) => {
    try {
      return decodeURIComponent(run);
    } catch {
      return run;
    }
  });
}

export function addressOf(path: string): string {
  return new URL(`${PROJECT_ORIGIN}/${path.replace(/[%?#\s]/g, encodeURIComponent)}`).href;
}

/** Resolves an address as a browser would if the project were the root of a site. */
export function locate(written: string, base: string = PROJECT_ORIGIN): Target {
  let url: URL;
  try {
    url = new URL(written, base);
  } catch {
    return { place: 'outside', address: written };
  }
  if (!url.href.startsWith(`${PROJECT_ORIGIN}/`)) return { place: 'outside', address: url.href };
  const names = decodeAddress(url.pathname).split('/').filter(Boolean);
  if (url.pathname.endsWith('/')) names.push('index.html');
  return {
    place: 'project',
    path: names.join('/'),
    address: PROJECT_ORIGIN + url.pathname + url.search,
    // With the backslash encoded too, a fragment is safe between double quotes in any language.
    fragment: url.hash.replaceAll('\\', '%5C'),
  };
}
