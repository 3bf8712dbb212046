import type { Unsubscribe } from './device';

export type PurchaseOutcome = 'purchased' | 'cancelled' | 'pending' | 'owned';

/** `revoked` is the store's own word that the user does not own the unlock, never a guess. */
export type Ownership = 'owned' | 'pending' | 'revoked';

/** The store's one product, the lifetime unlock. Calls reject when the store is unreachable. */
export interface Billing {
  /** Formatted by the store, in the user's currency. */
  getPrice(): Promise<string>;
  buy(): Promise<PurchaseOutcome>;
  /** May ask the user to sign in, so call it only from a button. */
  restore(): Promise<'owned' | 'pending' | 'none'>;
  /**
   * Reports what the store says without being asked: at launch, and when a purchase is approved
   * or refunded later. An unreachable store reports nothing.
   */
  subscribe(listener: (ownership: Ownership) => void): Unsubscribe;
}
