import type { Billing, Ownership, PurchaseOutcome } from '@coilpad/contracts';
import { createTestStore } from '../../dev/stand-ins/billing/test-store';
import { askTester } from '../../dev/stand-ins/billing/tester-dialog';
import { createStoreBilling } from '../../packages/billing/src/store-billing';

jest.mock('../../dev/stand-ins/billing/tester-dialog');
jest.mock('react-native', () => ({ AppState: { addEventListener: () => ({ remove() {} }) } }));

/** One store account, which outlives each install of the app. */
interface Account {
  install(): Billing;
  endNextPurchase(outcome: PurchaseOutcome | 'unreachable'): void;
  decideLater(verdict: 'owned' | 'revoked'): void;
}

function tabletAccount(): Account {
  let purchaseState = 'none';
  let next: string;
  let notify: (() => void) | null = null;
  const store = {
    price: async () => '€9.99',
    getPurchaseState: async () => purchaseState,
    refreshPurchases: async () => undefined,
    async purchase() {
      if (next === 'unreachable') throw new Error('The store cannot be reached.');
      if (next === 'purchased' || next === 'owned') purchaseState = 'owned';
      return next;
    },
    onPurchaseChange(listener: () => void) {
      notify = listener;
      return { remove: () => (notify = null) };
    },
  };
  const network = { subscribe: (listener) => (listener(true), () => undefined) };
  return {
    install: () => createStoreBilling(store, 'unlock', network),
    endNextPurchase: (outcome) => (next = outcome),
    decideLater(verdict) {
      purchaseState = verdict;
      notify?.();
    },
  };
}

function standInAccount(): Account {
  const stored = new Map<string, string>();
  const page = {
    window: new EventTarget(),
    location: { hash: '' },
    history: { replaceState: () => (page.location.hash = '') },
    localStorage: { getItem: (key) => stored.get(key) ?? null, setItem: stored.set.bind(stored) },
  };
  Object.assign(globalThis, page);
  const choose = (word: string) =>
    jest.mocked(askTester).mockImplementationOnce(async (_title, _question, answers) => {
      const label = Object.keys(answers).find((text) => text.toLowerCase().includes(word));
      return answers[label]();
    });
  return {
    install: createTestStore,
    endNextPurchase: choose,
    decideLater(verdict) {
      choose(verdict === 'owned' ? 'approve' : 'refund');
      page.location.hash = '#test-store';
      page.window.dispatchEvent(new Event('hashchange'));
    },
  };
}

const settle = () => new Promise((resolve) => setTimeout(resolve));

describe.each([
  ['on a tablet', tabletAccount],
  ['the stand-in', standInAccount],
])('Billing: %s', (_name, openAccount) => {
  test.each([
    ['purchased', 'owned'],
    ['owned', 'owned'],
    ['cancelled', 'none'],
  ] as const)('after %s and a reinstall, Restore finds %s', async (outcome, found) => {
    const account = openAccount();
    account.endNextPurchase(outcome);
    expect(await account.install().buy()).toBe(outcome);
    expect(await account.install().restore()).toBe(found);
  });

  test('a purchase that cannot reach the store rejects, and buys nothing', async () => {
    const account = openAccount();
    const billing = account.install();
    expect(await billing.getPrice()).toMatch(/\d/);
    account.endNextPurchase('unreachable');
    await expect(billing.buy()).rejects.toThrow('cannot be reached');
    expect(await billing.restore()).toBe('none');
  });

  test('a pending purchase waits, and its approval and refund are reported', async () => {
    const account = openAccount();
    const billing = account.install();
    account.endNextPurchase('pending');
    expect([await billing.buy(), await billing.restore()]).toEqual(['pending', 'pending']);

    const heard: Ownership[] = [];
    const unsubscribe = billing.subscribe((ownership) => heard.push(ownership));
    for (const verdict of ['owned', 'revoked'] as const) {
      await settle();
      account.decideLater(verdict);
    }
    await settle();
    unsubscribe();
    account.decideLater('owned');
    await settle();
    expect(heard).toEqual(['pending', 'owned', 'revoked']);
  });
});
