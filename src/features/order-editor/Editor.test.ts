import { buildRecord } from '@/store/testing/buildRecord';
import { reopenStore } from '@/store/testing/createTestStore';

import { buildItemChange } from './draft/draftChanges';
import { assignCatalogItem } from './draft/draftItems';
import { EMPTY_DRAFT } from './draft/orderDraft';
import { readStoredDrafts } from './draftStorage';
import { openEditor } from './openEditor';
import { createTestEditor } from './testing/createTestEditor';
import {
  buildAddItem,
  buildAppendNote,
  buildSetAsset,
  buildSetCustomer,
} from './testing/operations';

const customer = buildRecord('customers');
const asset = buildRecord('assets', { customerId: customer.id });
const order = buildRecord('orders', {
  status: 'approved',
  customerId: customer.id,
  assetId: asset.id,
  internalNotes: 'Senha 1234',
});
const orderItem = buildRecord('orderItems', { orderId: order.id });
const catalogItem = buildRecord('catalogItems');
const records = {
  customers: [customer],
  assets: [asset],
  orders: [order],
  orderItems: [orderItem],
  catalogItems: [catalogItem],
};

async function reopenEditor(store, params = {}) {
  await readStoredDrafts(store);
  return openEditor(await reopenStore(store), params);
}

async function buildSourceFile({ dependencies: { fileStorage } }) {
  await fileStorage.writeBytes('cache/invoice.pdf', new Uint8Array(10));
  return {
    uri: fileStorage.getUri('cache/invoice.pdf'),
    mime: 'application/pdf',
    name: 'invoice.pdf',
  };
}

describe('Save', () => {
  test('creates the proposed customer and asset, which did not exist before it', async () => {
    const { editor, store, applyOperations } = await createTestEditor();
    await applyOperations([buildSetCustomer(), buildSetAsset(), buildAddItem()]);
    expect(store.records.list('customers')).toEqual([]);

    await editor.saveOrder('automotive');

    const [{ customerId, assetId }] = store.records.list('orders');
    expect(store.records.get('customers', customerId)).toMatchObject({ name: 'Ana' });
    expect(store.records.get('assets', assetId)).toMatchObject({
      label: 'Civic',
      kind: 'vehicle',
      customerId,
    });
  });

  test('is one mutation with only the changed fields', async () => {
    const { editor, store } = await createTestEditor({
      records,
      isSignedIn: true,
      params: { orderId: order.id },
    });
    editor.editFields(buildItemChange({ ...editor.draft.items[0], qty: '2' }));

    await editor.saveOrder('automotive');

    expect(store.state.getState().outbox.map(({ mutation }) => mutation)).toEqual([
      {
        mutationId: expect.any(String),
        createdAt: expect.any(String),
        type: 'saveOrder',
        baseStatus: 'approved',
        order: { id: order.id },
        items: [{ id: orderItem.id, qty: '2' }],
      },
    ]);
  });

  test('gives a spoken phone to a customer who had none', async () => {
    const { editor, store, applyOperations } = await createTestEditor({ records });
    await applyOperations([buildSetCustomer({ customerId: customer.id, phone: '+5511987654321' })]);

    await editor.saveOrder('automotive');

    expect(store.records.list('customers')).toMatchObject([
      { name: customer.name, phone: '+5511987654321' },
    ]);
  });

  test('puts each added note after the typed notes of its visibility', async () => {
    const { editor, store, applyOperations } = await createTestEditor({
      records,
      params: { orderId: order.id },
    });
    await applyOperations([
      buildAppendNote('Não liga', 'customer'),
      buildAppendNote('Busca às 5', 'internal'),
    ]);

    await editor.saveOrder('automotive');

    expect(store.records.get('orders', order.id)).toMatchObject({
      customerNotes: 'Não liga',
      internalNotes: 'Senha 1234\nBusca às 5',
      status: 'approved',
    });
  });

  test("makes the phrase of a corrected line an alias for the asset's model", async () => {
    const { editor, store, applyOperations } = await createTestEditor({ records });
    await applyOperations([buildSetAsset({ label: 'Gol' }), buildAddItem({ sourceText: 'óleo' })]);
    editor.editFields(buildItemChange(assignCatalogItem(editor.draft.items[0], catalogItem)));

    await editor.saveOrder('automotive');

    expect(store.records.get('catalogItems', catalogItem.id).assetAliases).toEqual([
      { phrase: 'óleo', assetLabel: 'Gol' },
    ]);
  });

  test('waits for a file that is still being stored', async () => {
    const { editor, store } = await createTestEditor();
    void editor.addAttachment(await buildSourceFile(store), { internal: true });

    await editor.saveOrder('automotive');

    const [attachment] = store.records.list('attachments');
    expect(store.files.get(attachment.id)).toMatchObject({ mime: 'application/pdf' });
  });

  test('that fails keeps the stored draft', async () => {
    const { editor, store, applyOperations } = await createTestEditor();
    await applyOperations([buildAddItem()]);
    await readStoredDrafts(store);
    jest
      .spyOn(store.dependencies.keyValueStorage, 'multiSet')
      .mockRejectedValueOnce(new Error('ENOSPC'));

    await expect(editor.saveOrder('automotive')).rejects.toMatchObject({ code: 'storage_full' });

    expect((await reopenEditor(store)).draft).toEqual(editor.draft);
  });

  test("keeps a capture that got no answer for the order's next session", async () => {
    const { editor, store, answerFill, submitText } = await createTestEditor();
    answerFill.mockReturnValue({ status: 502 });
    await submitText();

    await editor.saveOrder('automotive');

    const nextEditor = await reopenEditor(store, { orderId: editor.state.getState().orderId });
    expect(nextEditor.state.getState().pendingCaptures).toMatchObject([
      { capture: { text: 'job' } },
    ]);
  });

  test('leaves no draft to restore', async () => {
    const { editor, store, applyOperations } = await createTestEditor();
    await applyOperations([buildAddItem()]);

    await editor.saveOrder('automotive');

    expect(await readStoredDrafts(store)).toEqual([]);
  });
});

describe('after the app is killed', () => {
  test('New order restores the draft with its fills', async () => {
    const { editor, store, applyOperations } = await createTestEditor();
    await applyOperations([buildSetCustomer(), buildAddItem()]);

    const nextEditor = await reopenEditor(store);

    expect(nextEditor.isRestored).toBe(true);
    expect(nextEditor.state.getState()).toEqual(editor.state.getState());
  });

  test('an order for another customer neither shows nor replaces the draft', async () => {
    const { editor, store, applyOperations } = await createTestEditor({ records });
    await applyOperations([buildAddItem()]);

    const otherEditor = await reopenEditor(store, { customerId: customer.id });
    await otherEditor.saveOrder('automotive');

    expect(otherEditor.draft.items).toEqual([]);
    expect((await reopenEditor(store)).draft).toEqual(editor.draft);
  });
});

test('discarding deletes the draft and its files', async () => {
  const { editor, store } = await createTestEditor();
  await editor.addAttachment(await buildSourceFile(store), { internal: false });

  await editor.endSession();

  expect(store.files.get(editor.draft.attachments[0].id)).toBeUndefined();
  expect((await reopenEditor(store)).draft).toEqual(EMPTY_DRAFT);
});

test('a duplicate has its own lines, and none of the notes', async () => {
  const { editor } = await createTestEditor({ records, params: { duplicateOrderId: order.id } });

  expect(editor.draft).toMatchObject({
    customer: { id: customer.id },
    items: [{ name: orderItem.name }],
    internalNotes: '',
  });
  expect(editor.draft.items[0].id).not.toBe(orderItem.id);
});
