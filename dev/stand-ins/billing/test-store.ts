import type { Billing, Ownership, PurchaseOutcome } from '@coilpad/contracts';
import { DATABASE_NAME } from '../device/browser-storage';
import { askTester } from './tester-dialog';

/** In `localStorage`, apart from the app's data, as a store account is. */
const ACCOUNT_KEY = 'test-store-ownership';

/**
 * A store whose every answer the developer picks. Buy opens its dialog. Adding `#test-store` to
 * the address opens another, for what happens outside the app.
 */
export function createTestStore(): Billing {
  const listeners = new Set<(ownership: Ownership) => void>();
  const ownership = (): Ownership | null => localStorage.getItem(ACCOUNT_KEY) as Ownership | null;

  function settle(next: Ownership, outcome: PurchaseOutcome): PurchaseOutcome {
    localStorage.setItem(ACCOUNT_KEY, next);
    return outcome;
  }

  function announce(next: Ownership): void {
    localStorage.setItem(ACCOUNT_KEY, next);
    listeners.forEach((listener) => listener(next));
  }

  function manageAccount(): void {
    if (location.hash !== '#test-store') return;
    history.replaceState(null, '', location.pathname);
    void askTester<void>('Test store', 'What happens outside the app?', {
      'Approve the purchase': () => announce('owned'),
      'Refund the purchase': () => announce('revoked'),
      'Reinstall the app': () => {
        indexedDB.deleteDatabase(DATABASE_NAME).onsuccess = () => location.reload();
      },
      Nothing: () => undefined,
    });
  }
  window.addEventListener('hashchange', manageAccount);
  manageAccount();

  return {
    getPrice: async () => '$14.99',
    buy: () =>
      askTester<PurchaseOutcome>('Test store', 'No money is taken. How does this purchase end?', {
        Purchased: () => settle('owned', 'purchased'),
        Pending: () => settle('pending', 'pending'),
        'Already owned': () => settle('owned', 'owned'),
        'Store unreachable': () => {
          throw new Error('The store cannot be reached.');
        },
        Cancelled: () => 'cancelled',
      }),
    async restore() {
      const known = ownership();
      return known === 'owned' || known === 'pending' ? known : 'none';
    },
    subscribe(listener) {
      listeners.add(listener);
      // It keeps quiet about an old purchase, as an offline store would, so Restore can be tried.
      if (ownership() === 'pending') listener('pending');
      return () => listeners.delete(listener);
    },
  };
}
