import type { Billing, NetworkState, Ownership, PurchaseOutcome } from '@coilpad/contracts';
import { AppState } from 'react-native';
import type { Spec } from './NativeStoreBilling';

const UNVERIFIED_MESSAGE =
  'The store could not verify your purchase. Check the date and time on this tablet.';

export function createStoreBilling(store: Spec, productId: string, network: NetworkState): Billing {
  /**
   * What a purchase came to, until the store lists it. The list can lag behind a payment, and the
   * App Store never lists a purchase that waits for approval.
   */
  let unlisted: Ownership | 'none' = 'none';

  /** Rejects for a transaction that fails verification, which neither grants nor revokes. */
  async function readOwnership(): Promise<Ownership | 'none'> {
    const listed = (await store.getPurchaseState(productId)) as Ownership | 'unverified' | 'none';
    if (listed === 'unverified') throw new Error(UNVERIFIED_MESSAGE);
    if (listed === 'none') return unlisted;
    unlisted = 'none';
    return listed;
  }

  /** An empty answer may be an empty cache. It counts only right after the store has answered online. */
  async function confirmOwnership(online: boolean): Promise<Ownership | null> {
    const cached = await readOwnership();
    if (cached !== 'none') return cached;
    if (!online) return null;
    await store.price(productId);
    const refreshed = await readOwnership();
    return refreshed === 'none' ? 'revoked' : refreshed;
  }

  return {
    getPrice: () => store.price(productId),
    async buy() {
      const outcome = (await store.purchase(productId)) as PurchaseOutcome;
      if (outcome !== 'cancelled') unlisted = outcome === 'pending' ? 'pending' : 'owned';
      return outcome;
    },
    async restore() {
      const cached = await readOwnership().catch(() => null);
      if (cached === 'owned') return 'owned';
      await store.refreshPurchases();
      const ownership = await confirmOwnership(true);
      return ownership === 'owned' || ownership === 'pending' ? ownership : 'none';
    },
    subscribe(listener) {
      let online = false;
      let latestLook = 0;
      const look = async (): Promise<void> => {
        const thisLook = ++latestLook;
        const ownership = await confirmOwnership(online).catch(() => null);
        if (ownership && thisLook === latestLook) listener(ownership);
      };

      const changes = store.onPurchaseChange(look);
      const resumes = AppState.addEventListener('change', (state) => state === 'active' && look());
      const stopWatchingNetwork = network.subscribe((nowOnline) => {
        online = nowOnline;
        void look();
      });
      return () => {
        latestLook++;
        changes.remove();
        resumes.remove();
        stopWatchingNetwork();
      };
    },
  };
}
