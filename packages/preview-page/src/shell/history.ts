import type { ScrollOffset } from '../frame-messages';

/** Entries that Back can reach. A script can add them without end. */
const MAX_ENTRIES = 100;

/** A page as it was first loaded. Entries made by anchors and `pushState` share one. */
export interface Visit {
  path: string;
  address: string;
}

export interface HistoryEntry {
  visit: Visit;
  address: string;
  state: unknown;
  scroll: ScrollOffset[];
}

export class PageHistory {
  private entries: HistoryEntry[] = [];
  private index = -1;

  get current(): HistoryEntry | undefined {
    return this.entries[this.index];
  }

  get canGoBack(): boolean {
    return this.index > 0;
  }

  add(entry: HistoryEntry, replace: boolean): void {
    if (replace && this.current) {
      this.entries[this.index] = entry;
    } else {
      this.entries = [...this.entries.slice(0, this.index + 1), entry].slice(-MAX_ENTRIES);
      this.index = this.entries.length - 1;
    }
  }

  /** Stays in place, and gives undefined, if there is no such entry. */
  go(steps: number): HistoryEntry | undefined {
    const entry = this.entries[this.index + steps];
    if (entry) this.index += steps;
    return entry;
  }
}
