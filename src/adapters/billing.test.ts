import { setImmediate as flushPromises } from 'node:timers/promises';

import { ApiError } from '@/api/ApiError';

import { StoreBilling } from './billing';

const TRANSACTION = { id: '7', token: 'signed-7' };
const FREE_STATUS = { plan: 'free', period: 'month', accountToken: 'uuid', subscription: null };

function buildStatus(plan, subscription = {}) {
  return {
    ...FREE_STATUS,
    plan,
    subscription: { store: 'app_store', renewalPlan: plan, ...subscription },
  };
}

function createBilling(status = FREE_STATUS) {
  const store = {
    store: 'app_store',
    listProducts: jest.fn().mockResolvedValue([]),
    purchase: jest.fn().mockResolvedValue({ status: 'purchased', ...TRANSACTION }),
    syncPurchases: jest.fn().mockResolvedValue(),
    listActiveTransactions: jest.fn().mockResolvedValue([]),
    listUnfinishedTransactions: jest.fn().mockResolvedValue([]),
    finishTransaction: jest.fn(),
    addListener: jest.fn(),
  };
  const server = {
    get: jest.fn().mockResolvedValue({ data: status }),
    post: jest.fn().mockResolvedValue({ data: buildStatus('pro') }),
  };
  return { billing: new StoreBilling(store, server), store, server };
}

describe('listPrices', () => {
  test('returns the offers that the store sells', async () => {
    const { billing, store } = createBilling();
    const price = { displayPrice: 'R$ 999,00', amount: 999 };
    store.listProducts.mockResolvedValue([{ id: 'app.ditofeito.pro.year', ...price }]);

    expect(await billing.listPrices()).toEqual([{ plan: 'pro', period: 'year', ...price }]);
  });

  test('reports a store with no products as unavailable', async () => {
    const { billing } = createBilling();

    await expect(billing.listPrices()).rejects.toMatchObject({ code: 'store_unavailable' });
  });
});

describe('purchase', () => {
  test('buys for the workspace, then verifies and finishes the transaction', async () => {
    const { billing, store, server } = createBilling();

    expect(await billing.purchase('pro', 'month')).toBe('active');
    expect(store.purchase).toHaveBeenCalledWith('app.ditofeito.pro.month', 'uuid', false);
    expect(server.post).toHaveBeenCalledWith('/billing/purchases', {
      store: 'app_store',
      token: 'signed-7',
    });
    expect(store.finishTransaction).toHaveBeenCalledWith('7');
  });

  test.each(['cancelled', 'pending'])('posts nothing when it is %s', async (status) => {
    const { billing, store, server } = createBilling();
    store.purchase.mockResolvedValue({ status });

    expect(await billing.purchase('pro', 'month')).toBe(status);
    expect(server.post).not.toHaveBeenCalled();
  });

  test('posts nothing when the store fails', async () => {
    const { billing, store, server } = createBilling();
    store.purchase.mockRejectedValue(new Error('Card declined.'));

    await expect(billing.purchase('pro', 'month')).rejects.toMatchObject({
      code: 'purchase_failed',
    });
    expect(server.post).not.toHaveBeenCalled();
  });

  test('leaves the transaction unfinished when the server is unreachable', async () => {
    const { billing, store, server } = createBilling();
    server.post.mockRejectedValue(new ApiError('needs_connection', 'Timeout.'));

    expect(await billing.purchase('pro', 'month')).toBe('unconfirmed');
    expect(store.finishTransaction).not.toHaveBeenCalled();
  });

  test('schedules a downgrade', async () => {
    const { billing, store, server } = createBilling(buildStatus('pro'));
    server.post.mockResolvedValue({ data: buildStatus('pro', { renewalPlan: 'starter' }) });

    expect(await billing.purchase('starter', 'month')).toBe('scheduled');
    expect(store.purchase).toHaveBeenCalledWith('app.ditofeito.starter.month', 'uuid', true);
  });

  test('does not charge a store account that pays for another workspace', async () => {
    const { billing, store, server } = createBilling();
    const error = new ApiError('purchase_of_other_workspace', 'Bound.');
    store.listActiveTransactions.mockResolvedValue([TRANSACTION]);
    server.post.mockRejectedValue(error);

    await expect(billing.purchase('pro', 'month')).rejects.toBe(error);
    expect(store.purchase).not.toHaveBeenCalled();
  });

  test('does not charge a workspace that subscribes in the other store', async () => {
    const { billing, store } = createBilling(buildStatus('starter', { store: 'google_play' }));

    await expect(billing.purchase('pro', 'month')).rejects.toMatchObject({
      code: 'subscribed_in_other_store',
    });
    expect(store.purchase).not.toHaveBeenCalled();
  });
});

test('restore delivers the active subscription and returns the plan', async () => {
  const { billing, store, server } = createBilling(buildStatus('pro'));
  store.listActiveTransactions.mockResolvedValue([TRANSACTION]);

  expect(await billing.restore()).toMatchObject({ plan: 'pro' });
  expect(server.post).toHaveBeenCalledTimes(1);
});

describe('watchPurchases', () => {
  test('delivers an unfinished transaction even when an earlier one is refused', async () => {
    const { billing, store, server } = createBilling();
    store.listUnfinishedTransactions.mockResolvedValue([{ id: '6', token: 'a' }, TRANSACTION]);
    server.post.mockRejectedValueOnce(new ApiError('purchase_invalid', 'Bad signature.'));

    billing.watchPurchases();
    await flushPromises();

    expect(store.finishTransaction.mock.calls).toEqual([['7']]);
  });

  test('delivers a transaction that arrives later', async () => {
    const { billing, store } = createBilling();
    billing.watchPurchases();
    const [[, notifyTransaction]] = store.addListener.mock.calls;
    store.listUnfinishedTransactions.mockResolvedValue([TRANSACTION]);

    notifyTransaction();
    await flushPromises();

    expect(store.finishTransaction).toHaveBeenCalledWith('7');
  });
});
