/** Generates what a user might do next, from what their phone shows. */

import { calculateBalance } from '@/domain/balance';
import type { MutationInput, MutationOf } from '@/domain/mutations';
import { listRemainingStatuses } from '@/domain/orderStatus';
import { hasPermission } from '@/domain/permissions';
import type { Order } from '@/domain/records';
import type { Store } from '@/store/Store';

import type { Random } from './Random';

/** All phones work on the first few orders by id, so that their edits collide. */
const CONTENDED_ORDER_COUNT = 5;
const MILLISECONDS_PER_HOUR = 3_600_000;

interface Context {
  store: Store;
  random: Random;
  order: Order;
}

/** Returns undefined when the phone has no record that the mutation needs. */
type Generator = (context: Context) => MutationInput | undefined;
type ItemPatch = NonNullable<MutationOf<'saveOrder'>['items']>[number];

function generateText(random: Random): string {
  return `${random.pickOne(['Zé & Filhos', 'Óleo 5W-30', '<b>Tela</b> 🔧'])} ${random.pickInteger(1, 9999)}`;
}

function generateItem({ member }: Store, random: Random): ItemPatch {
  const canSetPrice = member && hasPermission(member, 'price_edits');
  return {
    id: random.generateId(),
    name: generateText(random),
    qty: random.pickOne(['1', '2', '3.5', '0.333']),
    unitPriceCents: canSetPrice ? random.pickInteger(1, 50_000) : 0,
  };
}

function createOrder({ store, random }: Omit<Context, 'order'>): MutationInput {
  const existingCustomer = random.pickOne(store.records.list('customers'));
  const customerId = (random.pickBoolean() && existingCustomer?.id) || random.generateId();
  const assetId = random.generateId();
  return {
    type: 'saveOrder',
    order: { id: random.generateId(), customerId, assetId },
    customer: { id: customerId, name: generateText(random), phone: '(11) 91234-5678' },
    asset: { id: assetId, customerId, label: 'Civic', plate: 'abc-1234' },
    items: [generateItem(store, random), generateItem(store, random)],
    checklistEntries: [{ id: random.generateId(), item: 'Pneus' }],
  };
}

const editQuote: Generator = ({ store, random, order }) => {
  const item = random.pickOne(store.records.listBy('orderItems', 'orderId', order.id));
  const edit = random.pickOne([
    { items: [generateItem(store, random)] },
    { items: item && [{ id: item.id, qty: String(random.pickInteger(1, 9)) }] },
    { removedItemIds: item && [item.id] },
    { order: { id: order.id, discountCents: random.pickInteger(0, 5000) } },
  ]);
  return { type: 'saveOrder', order: { id: order.id }, baseStatus: order.status, ...edit };
};

const editDetails: Generator = ({ store, random, order }) => {
  const entry = random.pickOne(store.records.listBy('checklistEntries', 'orderId', order.id));
  const attachment = random.pickOne(store.records.listBy('attachments', 'orderId', order.id));
  const notesField = random.pickOne(['customerNotes', 'internalNotes']);
  return {
    type: 'saveOrder',
    order: { id: order.id, [notesField]: generateText(random) },
    checklistEntries: entry && [
      { id: entry.id, state: random.pickOne(['ok', 'fail', 'na'] as const) },
    ],
    attachments: random.pickBoolean(25) ? [{ id: random.generateId(), mime: 'text/plain' }] : [],
    removedAttachmentIds: attachment && random.pickBoolean(20) ? [attachment.id] : [],
  };
};

const transitionOrder: Generator = ({ random, order }) => {
  const status = random.pickBoolean(8) ? 'cancelled' : listRemainingStatuses(order.status)[0];
  return status && { type: 'transitionOrder', orderId: order.id, status };
};

const sendOrSignOrder: Generator = ({ random, order }) =>
  random.pickOne<MutationInput>([
    { type: 'markOrderSent', orderId: order.id },
    { type: 'replaceLinkToken', orderId: order.id },
    { type: 'signOrder', orderId: order.id, signaturePath: 'M0 0L9 9', signerName: 'Ana' },
  ]);

const recordPayment: Generator = ({ store, random, order }) => ({
  type: 'recordPayment',
  orderId: order.id,
  paymentId: random.generateId(),
  amountCents: Math.ceil(calculateBalance(order) / random.pickInteger(1, 3)),
  method: 'cash',
  paidAt: store.dependencies.getCurrentTime().toISOString(),
});

const voidPayment: Generator = ({ store, random, order }) => {
  const payment = random.pickOne(store.records.listBy('payments', 'orderId', order.id));
  return payment && { type: 'voidPayment', paymentId: payment.id };
};

const changePaymentRequest: Generator = ({ store, random, order }) => {
  const request = random.pickOne(store.records.listBy('paymentRequests', 'status', 'pending'));
  const paymentRequestId = request?.id ?? random.generateId();
  if (!request) {
    const amountCents = Math.ceil(calculateBalance(order) / 2);
    return { type: 'createPaymentRequest', orderId: order.id, paymentRequestId, amountCents };
  }
  return random.pickBoolean(70)
    ? { type: 'confirmPaymentRequest', paymentRequestId, paymentId: random.generateId() }
    : { type: 'cancelPaymentRequest', paymentRequestId };
};

const changeCustomer: Generator = ({ random, order }) => {
  if (!order.customerId) return undefined;
  return random.pickBoolean(85)
    ? { type: 'saveCustomer', patch: { id: order.customerId, notes: generateText(random) } }
    : { type: 'deleteCustomer', id: order.customerId };
};

const changeCatalog: Generator = ({ store, random }) => {
  const item = random.pickOne(store.records.list('catalogItems'));
  if (item && random.pickBoolean(25)) return { type: 'deleteCatalogItem', id: item.id };

  const id = (random.pickBoolean() && item?.id) || random.generateId();
  const patch = { id, name: generateText(random), priceCents: random.pickInteger(0, 50_000) };
  return { type: 'saveCatalogItem', patch };
};

const changeSchedule: Generator = ({ store, random, order }) => {
  const appointment = random.pickOne(store.records.list('appointments'));
  if (appointment && random.pickBoolean(30))
    return { type: 'deleteAppointment', id: appointment.id };

  const start = store.dependencies.getCurrentTime();
  const end = new Date(start.getTime() + MILLISECONDS_PER_HOUR);
  const times = { start: start.toISOString(), end: end.toISOString() };
  return {
    type: 'saveAppointment',
    patch: { id: random.generateId(), orderId: order.id, ...times },
  };
};

/** A guest's orders are all expected on the server, so only members delete one. */
const deleteOrder: Generator = ({ store, order }) =>
  store.isGuest ? undefined : { type: 'deleteOrder', orderId: order.id };

const GENERATOR_WEIGHTS: [number, Generator][] = [
  [8, createOrder],
  [18, editQuote],
  [14, editDetails],
  [20, transitionOrder],
  [6, sendOrSignOrder],
  [14, recordPayment],
  [4, voidPayment],
  [6, changePaymentRequest],
  [4, changeCustomer],
  [3, changeCatalog],
  [3, changeSchedule],
  [2, deleteOrder],
];

export function generateMutation(store: Store, random: Random): MutationInput | undefined {
  const orders = [...store.records.listOpenOrders()];
  orders.sort((first, second) => first.id.localeCompare(second.id));
  const order = random.pickOne(orders.slice(0, CONTENDED_ORDER_COUNT));
  if (!order) return createOrder({ store, random });
  return random.pickWeighted(GENERATOR_WEIGHTS)({ store, random, order });
}
