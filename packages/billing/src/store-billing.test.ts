import { createStoreBilling } from './store-billing';

const flushPromises = () => new Promise((resolve) => setTimeout(resolve));

function setUp({ purchaseState = 'none', online = true, reachable = true }) {
  const state = { purchaseState, notify: () => undefined };
  const store = {
    price: async () => (reachable ? '€9.99' : Promise.reject(new Error('unreachable'))),
    purchase: async () => 'pending',
    getPurchaseState: async () => state.purchaseState,
    refreshPurchases: jest.fn(async () => undefined),
    onPurchaseChange(listener) {
      state.notify = listener;
      return { remove: () => undefined };
    },
  };
  const network = { subscribe: (listener) => (listener(online), () => undefined) };
  const billing = createStoreBilling(store, 'unlock', network);
  const reports = [];
  billing.subscribe((ownership) => reports.push(ownership));
  return { billing, store, state, reports };
}

test.each([
  ['an approval that came while the app was closed', { purchaseState: 'owned' }, ['owned']],
  ['a cached purchase, offline', { purchaseState: 'owned', online: false }, ['owned']],
  ['a refund', { purchaseState: 'revoked' }, ['revoked']],
  ['no purchase, once the store has answered', {}, ['revoked']],
  ['nothing for an empty cache, offline', { online: false }, []],
  ['nothing for a transaction that fails verification', { purchaseState: 'unverified' }, []],
  ['nothing when the store is unreachable', { reachable: false }, []],
])('launch reports %s', async (_title, situation, expected) => {
  const { reports } = setUp(situation);
  await flushPromises();
  expect(reports).toEqual(expected);
});

test('a pending purchase is reported when it is approved', async () => {
  const { billing, state, reports } = setUp({ purchaseState: 'pending' });
  expect(await billing.buy()).toBe('pending');
  await flushPromises();
  state.purchaseState = 'owned';
  state.notify();
  await flushPromises();
  expect(reports).toEqual(['pending', 'owned']);
});

test.each([
  ['purchased', 'owned'],
  ['pending', 'pending'],
])(
  'a purchase that ends as %s is not revoked while the store has yet to list it',
  async (outcome, ownership) => {
    const { billing, store, state, reports } = setUp({});
    store.purchase = async () => outcome;
    await billing.buy();
    state.notify();
    await flushPromises();
    expect(reports.at(-1)).toBe(ownership);

    for (const purchaseState of ['owned', 'none']) {
      state.purchaseState = purchaseState;
      state.notify();
      await flushPromises();
    }
    expect(reports.at(-1)).toBe('revoked');
  },
);

test('Restore signs in only if it must, and fails rather than deny an unconfirmed purchase', async () => {
  const owner = setUp({ purchaseState: 'owned' });
  expect(await owner.billing.restore()).toBe('owned');
  expect(owner.store.refreshPurchases).not.toHaveBeenCalled();

  const newTablet = setUp({});
  newTablet.store.refreshPurchases.mockImplementation(
    async () => void (newTablet.state.purchaseState = 'owned'),
  );
  expect(await newTablet.billing.restore()).toBe('owned');

  expect(await setUp({}).billing.restore()).toBe('none');
  await expect(setUp({ reachable: false }).billing.restore()).rejects.toThrow('unreachable');
});

test('Restore refreshes a transaction that fails verification', async () => {
  const { billing, store, state } = setUp({ purchaseState: 'unverified' });
  store.refreshPurchases.mockImplementation(async () => void (state.purchaseState = 'owned'));
  expect(await billing.restore()).toBe('owned');
});
