import { buildRecord } from '@/store/testing/buildRecord';

import { buildItemChange } from './draft/draftChanges';
import { assignCatalogItem } from './draft/draftItems';
import { EMPTY_DRAFT, findAmbiguousName } from './draft/orderDraft';
import { createTestEditor } from './testing/createTestEditor';
import {
  buildAddItem,
  buildSetAsset,
  buildSetCustomer,
  buildUpdateItem,
} from './testing/operations';

const customer = buildRecord('customers');
const asset = buildRecord('assets', { customerId: customer.id });
const catalogItem = buildRecord('catalogItems', { priceCents: 12000 });
const records = { customers: [customer], assets: [asset], catalogItems: [catalogItem] };

function getLastContext(answerFill) {
  return JSON.parse(answerFill.mock.lastCall[0].body.get('context'));
}

describe('the request', () => {
  test('of a guest carries the whole catalog and every customer', async () => {
    const { applyOperations, answerFill } = await createTestEditor({ records });

    await applyOperations([]);

    expect(getLastContext(answerFill)).toMatchObject({
      catalog: [{ id: catalogItem.id, priceCents: 12000 }],
      customers: [{ id: customer.id, assets: [{ id: asset.id }] }],
    });
  });

  test('of a member carries only the records with unsent changes', async () => {
    const { applyOperations, answerFill, store } = await createTestEditor({
      records,
      isSignedIn: true,
    });
    await store.dispatch({ type: 'saveAsset', patch: { id: asset.id, plate: 'BRA2E19' } });

    await applyOperations([]);

    expect(getLastContext(answerFill)).toMatchObject({
      catalog: [],
      customers: [{ id: customer.id, assets: [{ plate: 'BRA2E19' }] }],
    });
  });

  test('carries the customer and the asset that an earlier fill proposed', async () => {
    const { applyOperations, answerFill } = await createTestEditor();
    await applyOperations([buildSetCustomer(), buildSetAsset()]);

    await applyOperations([]);

    expect(getLastContext(answerFill).customers).toMatchObject([
      { name: 'Ana', assets: [{ label: 'Civic' }] },
    ]);
  });

  test('is repeated with a new guest token after a 401', async () => {
    const { applyOperations, answerFill } = await createTestEditor();
    answerFill.mockReturnValueOnce({ status: 401, data: { code: 'token_not_valid', message: '' } });

    await applyOperations([]);

    const tokens = answerFill.mock.calls.map(([request]) => request.headers.Authorization);
    expect(new Set(tokens).size).toBe(2);
  });
});

test.each([
  ['needs_connection', { status: 502 }],
  [
    'speech_model_unavailable',
    { status: 503, data: { code: 'speech_model_unavailable', message: '' } },
  ],
  ['item_not_found', { data: { outcome: 'item_not_found', transcript: 'job', operations: [] } }],
])('%s keeps the capture and leaves the order as it was', async (failureCode, response) => {
  const { editor, answerFill, submitText } = await createTestEditor();
  answerFill.mockReturnValue(response);

  await submitText();

  expect(editor.state.getState().pendingCaptures).toMatchObject([
    { failureCode, capture: { text: 'job' } },
  ]);
  expect(editor.draft).toEqual(EMPTY_DRAFT);
});

test('a field edited during the request keeps the edit, and the rest is filled', async () => {
  const { editor, applyOperations } = await createTestEditor();

  await applyOperations([buildSetCustomer(), buildAddItem()], {
    duringRequest: () =>
      editor.editFields({ field: 'customer', value: { id: 'typed', name: 'Bia', phone: null } }),
  });

  expect(editor.draft).toMatchObject({
    customer: { name: 'Bia' },
    items: [{ name: 'Alinhamento' }],
  });
});

test("a customer picked during the request does not get another customer's asset", async () => {
  const { editor, applyOperations } = await createTestEditor({ records });

  await applyOperations(
    [buildSetCustomer({ customerId: customer.id }), buildSetAsset({ assetId: asset.id })],
    {
      duringRequest: () =>
        editor.editFields({ field: 'customer', value: { id: 'typed', name: 'Bia', phone: null } }),
    },
  );

  expect(editor.draft.asset).toBeNull();
});

test('a correction does not bring back a line that was removed during the request', async () => {
  const { editor, applyOperations } = await createTestEditor();
  await applyOperations([buildAddItem()]);
  const [{ id }] = editor.draft.items;

  await applyOperations([buildUpdateItem(id, { qty: '2' })], {
    duringRequest: () => editor.editFields({ field: 'items', id, value: null }),
  });

  expect(editor.draft.items).toEqual([]);
});

test('a corrected price keeps the old one for display', async () => {
  const { editor, applyOperations } = await createTestEditor();
  await applyOperations([buildAddItem({ unitPriceCents: 8000 })]);

  await applyOperations([buildUpdateItem(editor.draft.items[0].id, { unitPriceCents: 10000 })]);

  expect(editor.draft.items).toMatchObject([
    { unitPriceCents: 10000, previousUnitPriceCents: 8000 },
  ]);
});

test('a plate completes the proposed asset', async () => {
  const { editor, applyOperations } = await createTestEditor();
  await applyOperations([buildSetAsset({ label: 'Civic' })]);

  await applyOperations([buildSetAsset({ label: null, plate: 'BRA2E19' })]);

  expect(editor.draft.asset).toMatchObject({ label: 'Civic', plate: 'BRA2E19' });
});

test('an edited transcript replaces its fill, and does not repeat a line edited by hand', async () => {
  const { editor, applyOperations } = await createTestEditor();
  await applyOperations([buildAddItem(), buildAddItem({ name: 'Tela', sourceText: 'tela' })]);
  editor.editFields(buildItemChange({ ...editor.draft.items[0], qty: '2' }));
  const replacedFillId = editor.state.getState().history.fills[0].id;

  await applyOperations([buildAddItem(), buildAddItem({ name: 'Vela', sourceText: 'vela' })], {
    replacedFillId,
  });

  expect(editor.draft.items).toMatchObject([{ name: 'Alinhamento', qty: '2' }, { name: 'Vela' }]);
});

test('without the price permission, only catalog prices apply', async () => {
  const member = { role: 'tech', permissions: [] };
  const { editor, applyOperations } = await createTestEditor({ records, member, isSignedIn: true });

  await applyOperations([
    buildAddItem({ catalogItemId: catalogItem.id, unitPriceCents: 100 }),
    buildAddItem({ unitPriceCents: 100 }),
    { op: 'setDiscount', discountCents: 100, sourceText: '' },
  ]);

  expect(editor.draft).toMatchObject({
    items: [{ unitPriceCents: 12000 }, { unitPriceCents: 0, priceMissing: true }],
    discountCents: 0,
  });
});

test.each([
  ['the catalog price', { priceSource: 'missing', unitPriceCents: 0 }, 12000],
  ['the spoken price', { priceSource: 'user_input', unitPriceCents: 9000 }, 9000],
])('picking a candidate resolves an ambiguous line with %s', async (_, price, expectedCents) => {
  const { editor, applyOperations } = await createTestEditor({ records });
  await applyOperations([buildAddItem({ ...price, candidateIds: [catalogItem.id, 'other'] })]);
  expect(findAmbiguousName(editor.draft)).toBe('Alinhamento');

  editor.editFields(buildItemChange(assignCatalogItem(editor.draft.items[0], catalogItem)));

  expect(findAmbiguousName(editor.draft)).toBeNull();
  expect(editor.draft.items[0].unitPriceCents).toBe(expectedCents);
});
