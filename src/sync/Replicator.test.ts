import { buildNewOrder, buildPayment } from '@/store/testing/buildMutation';
import { buildRecord } from '@/store/testing/buildRecord';

import { DataLayer } from './DataLayer';
import { discardMutation, listRejectedMutations, resubmitMutation } from './rejections';
import { buildCursor, buildSyncResponse } from './testing/buildSyncResponse';
import { createTestDataLayer } from './testing/createTestDataLayer';

async function createPhone(records = {}) {
  const server = jest.fn(({ body }) => buildSyncResponse(body));
  const dataLayer = await createTestDataLayer({ isSignedIn: true, handleRequest: server });
  const answerNext = (fields) =>
    server.mockImplementationOnce(({ body }) => buildSyncResponse(body, fields));
  answerNext({ changes: records });
  await dataLayer.syncNow();
  server.mockClear();
  return {
    dataLayer,
    store: dataLayer.store,
    server,
    answerNext,
    listRequests: () => server.mock.calls.map(([{ body }]) => body),
    getOutbox: () => dataLayer.store.state.getState().outbox,
  };
}

function buildRejection(mutationId, code = 'permission_denied') {
  return { results: [{ mutationId, status: 'rejected', error: { code, message: '' } }] };
}

describe('push', () => {
  test('sends at most 50 mutations in a request', async () => {
    const { dataLayer, store, listRequests } = await createPhone();
    await Promise.all(Array.from({ length: 51 }, () => store.dispatch(buildNewOrder())));

    await dataLayer.syncNow();

    expect(listRequests().map(({ mutations }) => mutations.length)).toEqual([50, 1]);
  });

  test.each([
    ['a refusal of the request', { status: 400, data: { code: 'validation_error', message: '' } }],
    ['a server error', { status: 502, data: 'Bad gateway' }],
    ["a captive portal's page", { data: '<html>' }],
  ])('%s keeps the mutation pending', async (_, response) => {
    const { dataLayer, store, server, getOutbox } = await createPhone();
    await store.dispatch(buildNewOrder());
    server.mockReturnValueOnce(response);

    await expect(dataLayer.syncNow()).rejects.toThrow();

    expect(getOutbox()).toMatchObject([{ rejection: null }]);
  });

  test('an applied order stays visible while its page is still to come', async () => {
    const { dataLayer, store, answerNext } = await createPhone();
    await store.dispatch(buildNewOrder());
    answerNext({ hasMore: true }).mockRejectedValueOnce(new Error('Offline'));

    await expect(dataLayer.syncNow()).rejects.toMatchObject({ code: 'needs_connection' });

    expect(store.records.list('orders')).toHaveLength(1);
  });

  test('an edit made during a request is sent before the sync ends', async () => {
    const { dataLayer, store, server, listRequests } = await createPhone();
    server.mockImplementationOnce(async ({ body }) => {
      await store.dispatch(buildNewOrder());
      return buildSyncResponse(body);
    });

    await dataLayer.syncNow();

    expect(listRequests()[1].mutations).toHaveLength(1);
  });
});

describe('a rejected create', () => {
  async function rejectNewOrder() {
    const phone = await createPhone();
    const input = buildNewOrder();
    const mutationId = await phone.store.dispatch(input);
    await phone.store.dispatch(buildPayment(input.order.id, 100));
    await phone.store.dispatch(buildNewOrder());
    phone.answerNext(buildRejection(mutationId));
    await phone.dataLayer.syncNow();
    return { ...phone, mutationId };
  }

  test('stays with its dependents, and blocks no other mutation', async () => {
    const { getOutbox } = await rejectNewOrder();

    expect(getOutbox()).toHaveLength(2);
    expect(listRejectedMutations(getOutbox())).toMatchObject([
      { dependents: [{ type: 'recordPayment' }] },
    ]);
  });

  test('is resubmitted with its dependents under a new id', async () => {
    const { store, mutationId, getOutbox } = await rejectNewOrder();

    await resubmitMutation(store, mutationId);

    expect(store.records.list('orders')).toMatchObject([{ paidCents: 100 }]);
    expect(getOutbox()[0].mutation.mutationId).not.toBe(mutationId);
  });

  test('is discarded with its dependents', async () => {
    const { store, mutationId, getOutbox } = await rejectNewOrder();

    await discardMutation(store, mutationId);

    expect(getOutbox()).toEqual([]);
  });
});

test('resubmitting after a status conflict confirms the current status', async () => {
  const order = buildRecord('orders');
  const { dataLayer, store, answerNext, getOutbox } = await createPhone({ orders: [order] });
  const mutationId = await store.dispatch({
    type: 'saveOrder',
    order: { id: order.id, discountCents: 1 },
    baseStatus: 'quote',
  });
  answerNext({
    ...buildRejection(mutationId, 'status_conflict'),
    changes: { orders: [{ ...order, status: 'approved' }] },
  });
  await dataLayer.syncNow();

  await resubmitMutation(store, mutationId);

  expect(getOutbox()[0].mutation.baseStatus).toBe('approved');
});

describe('full pull', () => {
  const order = buildRecord('orders');
  const payment = buildRecord('payments', { orderId: order.id, version: 9 });
  const records = { orders: [order], payments: [payment] };

  test('after a permission change and a kill, it removes what is no longer sent', async () => {
    const { dataLayer, answerNext } = await createPhone(records);
    const epochChange = { kind: 'permissions', backupVersion: null };
    answerNext({ epochChange, hasMore: true }).mockRejectedValueOnce(new Error('Killed'));
    await expect(dataLayer.syncNow()).rejects.toThrow();
    const { store, syncNow } = await DataLayer.open(dataLayer.dependencies);
    answerNext({ changes: { orders: [order] } });

    await syncNow();

    expect([store.records.list('orders'), store.records.list('payments')]).toEqual([[order], []]);
  });

  test('after a server restore, the lost records are resent ahead of the outbox', async () => {
    const { dataLayer, store, answerNext, listRequests } = await createPhone({
      ...records,
      customers: [buildRecord('customers')],
    });
    await store.dispatch(buildNewOrder());
    const epochChange = { kind: 'restore', backupVersion: 5 };
    answerNext({ results: [], epochChange, cursor: buildCursor(0, 1), hasMore: true });

    await dataLayer.syncNow();

    expect(listRequests()[1].mutations).toMatchObject([
      { type: 'resendRecords', records },
      { type: 'saveOrder' },
    ]);
  });

  test('it replaces an unreadable record', async () => {
    const { dataLayer, answerNext, listRequests } = await createPhone(records);
    const { values } = dataLayer.dependencies.keyValueStorage;
    values.set(
      [...values.keys()].find((key) => key.endsWith(order.id)),
      '\0',
    );
    const { store, syncNow } = await DataLayer.open(dataLayer.dependencies);
    answerNext({ changes: records });

    await syncNow();

    expect(listRequests()[0].cursor.version).toBe(0);
    expect(store.state.getState().unreadableCount).toBe(0);
  });
});
