import { mask } from '../python/scan';
import { splitStatements } from '../python/structure';
import { readScopes, type Scope, scopeAt } from './scopes';
import type { Place } from './suggestions';

/** In characters: a file up to this long is read afresh in a few milliseconds. */
const QUICK_READ_LIMIT = 60_000;
/** How long the reading of a longer file is trusted for the parts that the user is not in. */
const TRUSTED_MS = 10_000;
/** In characters: how far past the cursor the part that the user is in is read. */
const LOOK_AHEAD = 20_000;
const REMEMBERED_FILES = 50;

/** The start of the top-level `def` or `class` at or before an offset. */
function definitionStart(text: string, offset: number): number {
  let start = offset;
  while (start > 0) {
    start = text.lastIndexOf('\n', start - 1);
    if (text.startsWith('\ndef ', start) || text.startsWith('\nclass ', start)) return start + 1;
  }
  return 0;
}

/** Reads files' scopes, and remembers them while their text stays the same. */
export class ScopeCache {
  private readonly readings = new Map<string, { text: string; scope: Scope; time: number }>();

  scopesOf(path: string, text: string): Scope {
    const known = this.readings.get(path);
    if (known?.text === text) return known.scope;
    if (this.readings.size >= REMEMBERED_FILES) this.readings.clear();
    const scope = readScopes(path, text);
    this.readings.set(path, { text, scope, time: Date.now() });
    return scope;
  }

  /**
   * While the user types in a long file, only the definition around the cursor is read again. Its
   * names are then right, and offsets elsewhere in the file may be out of date unless `exact`.
   */
  placeAt(path: string, text: string, offset: number, exact = false): Place {
    const start = text.length > QUICK_READ_LIMIT ? definitionStart(text, offset) : 0;
    const known = this.readings.get(path);
    const readsPart =
      !exact && text.length > QUICK_READ_LIMIT && known && Date.now() - known.time < TRUSTED_MS;
    const module = readsPart
      ? readScopes(path, text.slice(start, offset + LOOK_AHEAD), start, known.scope)
      : this.scopesOf(path, text);

    const before = mask(text.slice(start, offset));
    const statement = splitStatements(before).at(-1);
    const code = statement?.to === before.length ? before.slice(statement.from) : '';
    return { scope: scopeAt(module, offset), offset, code };
  }
}
