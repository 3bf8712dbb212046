import type { PreviewEntry, PreviewStorageChange } from '@coilpad/contracts';
import type { Reference } from './resolver/template';

/** A reference after the shell resolved it. A null `key` stands for something that cannot load. */
export interface Link {
  key: string | null;
  written: string;
  /** With its `#`, or empty. */
  fragment: string;
}

export type LinkedText = (string | Link)[];

/** A file prepared for one use. Only the frame itself can make an address that it may load. */
export interface Asset {
  key: string;
  /** Differs whenever `body` does. */
  revision: string;
  address: string;
  type: string;
  body: Blob | LinkedText;
}

/** `route` holds child indexes from the root element, and is empty for the page itself. */
export interface ScrollOffset {
  route: number[];
  left: number;
  top: number;
}

export type StorageArea = 'local' | 'session' | 'cookies';

export interface PageSetup {
  html: LinkedText;
  /** The index in `html` before which the frame adds its own head elements. */
  headIndex: number;
  /** The position of each inline event handler in the page's file, by its compiled code. */
  handlerSources: Map<string, PreviewEntry['source']>;
  /** Every asset the page may use. The frame forgets the others that it was sent. */
  keys: string[];
  address: string;
  /** What the page's own `<base>` says. */
  base: string | null;
  state: unknown;
  scroll: ScrollOffset[];
  storage: Record<StorageArea, Map<string, string>>;
  /** The user asked for this load and is not typing, so scripts may take longer. */
  patient: boolean;
}

export type ToFrame =
  | { type: 'assets'; assets: Asset[] }
  /** Get these assets ready while there is nothing else to do. */
  | { type: 'prepare'; images: string[] }
  | { type: 'render'; setup: PageSetup }
  | { type: 'resolved'; id: number; link: Link }
  | { type: 'traverse'; address: string; state: unknown; scroll: ScrollOffset[] }
  | { type: 'leave' };

/** The user's scripts share a realm with the sender, so the shell trusts none of these. */
export type FromFrame =
  | { type: 'resolve'; id: number; reference: Reference; base: string }
  | { type: 'console'; entries: PreviewEntry[] }
  | { type: 'blocked'; address: string }
  | { type: 'storage'; area: StorageArea; changes: PreviewStorageChange[] }
  | { type: 'navigate'; address: string; replace: boolean }
  /** The address changed within the same document. `scroll` is from before the change. */
  | { type: 'moved'; address: string; replace: boolean; state: unknown; scroll: ScrollOffset[] }
  | { type: 'go'; steps: number }
  | { type: 'presentable' }
  | { type: 'left'; scroll: ScrollOffset[] };
