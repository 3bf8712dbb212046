import type { Billing, NetworkState, Ownership, PurchaseOutcome } from '@coilpad/contracts';
import { AppState } from 'react-native';
import type { Spec } from './NativeStoreBilling';

export function createStoreBilling(store: Spec, productId: string, network: NetworkState): Billing {
  const standing = (): Promise<Ownership | 'none'> =>
    store.standing(productId) as Promise<Ownership | 'none'>;

  /** An empty answer may be an empty cache. It counts only right after the store has answered online. */
  async function confirmedOwnership(online: boolean): Promise<Ownership | null> {
    const cached = await standing();
    if (cached !== 'none') return cached;
    if (!online) return null;
    await store.price(productId);
    const fresh = await standing();
    return fresh === 'none' ? 'revoked' : fresh;
  }

  return {
    getPrice: () => store.price(productId),
    buy: () => store.purchase(productId) as Promise<PurchaseOutcome>,
    async restore() {
      if ((await standing()) === 'owned') return 'owned';
      await store.refresh();
      const ownership = await confirmedOwnership(true);
      return ownership === 'owned' || ownership === 'pending' ? ownership : 'none';
    },
    subscribe(listener) {
      let online = false;
      let latestLook = 0;
      const look = async (): Promise<void> => {
        const thisLook = ++latestLook;
        const ownership = await confirmedOwnership(online).catch(() => null);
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
