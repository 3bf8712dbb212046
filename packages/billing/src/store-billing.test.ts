import { createStoreBilling } from './store-billing';

const settle = () => new Promise((resolve) => setTimeout(resolve));

function setUp({ standing = 'none', online = true, reachable = true }) {
  const state = { standing, notify: () => undefined };
  const store = {
    price: async () => (reachable ? '€9.99' : Promise.reject(new Error('unreachable'))),
    purchase: async () => 'pending',
    standing: async () => state.standing,
    refresh: jest.fn(async () => undefined),
    onPurchaseChange(listener) {
      state.notify = listener;
      return { remove: () => undefined };
    },
  };
  const network = { subscribe: (listener) => (listener(online), () => undefined) };
  const billing = createStoreBilling(store, 'unlock', network);
  const heard = [];
  billing.subscribe((ownership) => heard.push(ownership));
  return { billing, store, state, heard };
}

test.each([
  ['an approval that came while the app was closed', { standing: 'owned' }, ['owned']],
  ['a cached purchase, offline', { standing: 'owned', online: false }, ['owned']],
  ['a refund', { standing: 'revoked' }, ['revoked']],
  ['no purchase, once the store has answered', {}, ['revoked']],
  ['nothing for an empty cache, offline', { online: false }, []],
  ['nothing for a transaction that fails verification', { standing: 'unverified' }, []],
  ['nothing when the store is unreachable', { reachable: false }, []],
])('launch reports %s', async (_title, situation, expected) => {
  const { heard } = setUp(situation);
  await settle();
  expect(heard).toEqual(expected);
});

test('a pending purchase is reported when it is approved', async () => {
  const { billing, state, heard } = setUp({ standing: 'pending' });
  expect(await billing.buy()).toBe('pending');
  await settle();
  state.standing = 'owned';
  state.notify();
  await settle();
  expect(heard).toEqual(['pending', 'owned']);
});

test.each([
  ['purchased', 'owned'],
  ['pending', 'pending'],
])(
  'a purchase that ends as %s is not revoked while the store has yet to list it',
  async (outcome, ownership) => {
    const { billing, store, state, heard } = setUp({});
    store.purchase = async () => outcome;
    await billing.buy();
    state.notify();
    await settle();
    expect(heard.at(-1)).toBe(ownership);

    for (const standing of ['owned', 'none']) {
      state.standing = standing;
      state.notify();
      await settle();
    }
    expect(heard.at(-1)).toBe('revoked');
  },
);

test('Restore signs in only if it must, and fails rather than deny an unconfirmed purchase', async () => {
  const owner = setUp({ standing: 'owned' });
  expect(await owner.billing.restore()).toBe('owned');
  expect(owner.store.refresh).not.toHaveBeenCalled();

  const newTablet = setUp({});
  newTablet.store.refresh.mockImplementation(async () => void (newTablet.state.standing = 'owned'));
  expect(await newTablet.billing.restore()).toBe('owned');

  expect(await setUp({}).billing.restore()).toBe('none');
  await expect(setUp({ reachable: false }).billing.restore()).rejects.toThrow('unreachable');
});

test('Restore refreshes a transaction that fails verification', async () => {
  const { billing, store, state } = setUp({ standing: 'unverified' });
  store.refresh.mockImplementation(async () => void (state.standing = 'owned'));
  expect(await billing.restore()).toBe('owned');
});
