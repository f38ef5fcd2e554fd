import { randomUUID } from 'node:crypto';

import paymentVectors from '../../../test-vectors/payments.json';
import transitionVectors from '../../../test-vectors/transitions.json';
import { buildNewOrder, buildPayment } from '../testing/buildMutation';
import { buildRecord } from '../testing/buildRecord';
import { createTestStore } from '../testing/createTestStore';

const ORDER_ID = randomUUID();
const ITEM = buildRecord('orderItems', { orderId: ORDER_ID, unitPriceCents: 30000 });
const CATALOG_ITEM = buildRecord('catalogItems');
const RESTRICTED_MEMBER = { role: 'tech', permissions: [] };
const PIX_WORKSPACE = { plan: 'starter', pixKey: 'ze@example.com', pixKeyType: 'email' };

function createStoreWithOrder(orderFields = {}, options = {}) {
  const orders = [buildRecord('orders', { id: ORDER_ID, totalCents: 30000, ...orderFields })];
  return createTestStore({
    ...options,
    records: { orders, orderItems: [ITEM], catalogItems: [CATALOG_ITEM] },
  });
}

function buildItemEdit(patch, baseStatus?) {
  return {
    type: 'saveOrder',
    order: { id: ORDER_ID },
    items: [{ id: ITEM.id, ...patch }],
    baseStatus,
  };
}

function getErrorCode(store, input) {
  return store.dispatch(input).then(
    () => null,
    (error) => error.code,
  );
}

test.each(transitionVectors.transitions)(
  '$from to $to: $outcome',
  async ({ from, to, outcome }) => {
    const store = await createStoreWithOrder({ status: from });

    const errorCode = await getErrorCode(store, {
      type: 'transitionOrder',
      orderId: ORDER_ID,
      status: to,
    });

    expect(store.records.get('orders', ORDER_ID).status).toBe(outcome === 'applied' ? to : from);
    expect(errorCode).toBe(
      ['applied', 'unchanged'].includes(outcome) ? null : 'invalid_transition',
    );
  },
);

test.each(paymentVectors.payments)(
  'payment: $name',
  async ({ name, amountCents, errorCode, ...order }) => {
    const store = await createStoreWithOrder(order);

    expect(await getErrorCode(store, buildPayment(ORDER_ID, amountCents))).toBe(errorCode);
  },
);

describe('saveOrder', () => {
  test('a new revision clears the rejection', async () => {
    const rejection = { rejectedAt: '2026-03-02T12:00:00.000Z', rejectionComment: 'Caro' };
    const store = await createStoreWithOrder(rejection);

    await store.dispatch(buildItemEdit({ unitPriceCents: 25000 }));

    expect(store.records.get('orders', ORDER_ID)).toMatchObject({
      rejectedAt: null,
      rejectionComment: '',
    });
  });

  test('a confirmed item edit takes an approved order back to quote', async () => {
    const store = await createStoreWithOrder({ status: 'approved', signerName: 'Ana' });

    await store.dispatch(buildItemEdit({ qty: '2' }, 'approved'));

    expect(store.records.get('orders', ORDER_ID)).toMatchObject({
      status: 'quote',
      revision: 2,
      totalCents: 60000,
      signerName: '',
    });
  });

  test('an item edit made before the approval needs confirmation', async () => {
    const store = await createStoreWithOrder({ status: 'approved' });

    expect(await getErrorCode(store, buildItemEdit({ qty: '2' }, 'quote'))).toBe('status_conflict');
  });

  test('reordering items keeps the approval', async () => {
    const store = await createStoreWithOrder({ status: 'approved' });

    await store.dispatch(buildItemEdit({ position: 3, qty: '1.000' }));

    expect(store.records.get('orders', ORDER_ID).status).toBe('approved');
  });

  test('a refused save leaves no customer behind', async () => {
    const store = await createTestStore();

    expect(await getErrorCode(store, buildNewOrder({ totalCents: -1 }))).toBe('validation_error');
    expect(store.records.list('customers')).toEqual([]);
  });

  test('a create carries createdAt, which the server requires', async () => {
    const store = await createTestStore({ isSignedIn: true });

    await store.dispatch(buildNewOrder());

    const [{ mutation }] = store.state.getState().outbox;
    expect(mutation.order.createdAt).toBe(mutation.createdAt);
  });

  test('characters that the server cannot store are not sent', async () => {
    const store = await createStoreWithOrder({}, { isSignedIn: true });

    await store.dispatch(buildItemEdit({ name: 'Óleo\0 🔧\ud83d' }));

    expect(store.state.getState().outbox[0].mutation.items[0].name).toBe('Óleo 🔧');
  });
});

describe('a technician without permissions', () => {
  test.each([
    ['a price', buildItemEdit({ unitPriceCents: 1 })],
    ['a discount', { type: 'saveOrder', order: { id: ORDER_ID, discountCents: 1 } }],
    ['a payment', buildPayment(ORDER_ID, 100)],
    ['a deletion', { type: 'deleteOrder', orderId: ORDER_ID }],
  ])('is refused %s', async (_, input) => {
    const store = await createStoreWithOrder({}, { member: RESTRICTED_MEMBER });

    expect(await getErrorCode(store, input)).toBe('permission_denied');
  });

  test("may use the catalog's price", async () => {
    const store = await createStoreWithOrder({}, { member: RESTRICTED_MEMBER });
    const patch = { catalogItemId: CATALOG_ITEM.id, unitPriceCents: CATALOG_ITEM.priceCents };

    expect(await getErrorCode(store, buildItemEdit(patch))).toBeNull();
  });
});

describe('payments', () => {
  const paymentRequestId = randomUUID();
  const request = {
    type: 'createPaymentRequest',
    orderId: ORDER_ID,
    paymentRequestId,
    amountCents: 15000,
  };

  test('a voided payment stays on record and counts no more', async () => {
    const store = await createStoreWithOrder();
    const payment = buildPayment(ORDER_ID, 10000);
    await store.dispatch(payment);

    await store.dispatch({ type: 'voidPayment', paymentId: payment.paymentId });

    expect(store.records.list('payments')).toHaveLength(1);
    expect(store.records.get('orders', ORDER_ID).paidCents).toBe(0);
  });

  test('a request confirmed twice records one payment', async () => {
    const store = await createStoreWithOrder({}, { workspace: PIX_WORKSPACE });
    await store.dispatch(request);

    await store.dispatch({
      type: 'confirmPaymentRequest',
      paymentRequestId,
      paymentId: randomUUID(),
    });
    await store.dispatch({
      type: 'confirmPaymentRequest',
      paymentRequestId,
      paymentId: randomUUID(),
    });

    expect(store.records.get('orders', ORDER_ID).paidCents).toBe(15000);
  });

  test('a request expires when the balance falls below it', async () => {
    const store = await createStoreWithOrder({}, { workspace: PIX_WORKSPACE });
    await store.dispatch(request);

    await store.dispatch(buildPayment(ORDER_ID, 15001));

    expect(store.records.get('paymentRequests', paymentRequestId).status).toBe('expired');
  });

  test('a request needs the Starter plan', async () => {
    expect(await getErrorCode(await createStoreWithOrder(), request)).toBe('plan_required');
  });
});

test('a Pix key is stored as a BR Code carries it', async () => {
  const store = await createTestStore();

  await store.dispatch({
    type: 'updateWorkspace',
    patch: { pixKey: '(11) 91234-5678', pixKeyType: 'phone' },
  });

  expect(store.workspace.pixKey).toBe('+5511912345678');
});
