/** Characters of keys and values in one storage area: what browsers give a site. */
const QUOTA = 5 * 1024 * 1024;

const sizeOf = (key: string, value: string | null | undefined): number =>
  typeof value === 'string' ? key.length + value.length : 0;

/** The items of one storage area, held to the quota. */
export class StoredItems {
  readonly items = new Map<string, string>();
  private size = 0;

  constructor(items: Iterable<[string, string]> = []) {
    for (const [key, value] of items) this.change(key, value);
  }

  /** A null value removes the key. False when there is no room. */
  change(key: string, value: string | null): boolean {
    const size = this.size - sizeOf(key, this.items.get(key)) + sizeOf(key, value);
    if (size > QUOTA) return false;
    this.size = size;
    if (value === null) this.items.delete(key);
    else this.items.set(key, value);
    return true;
  }
}
