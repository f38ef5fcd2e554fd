import { buildRecord } from '@/store/testing/buildRecord';
import { createTestStore } from '@/store/testing/createTestStore';

import { applyChange } from './draftChanges';
import { EMPTY_DRAFT } from './orderDraft';
import {
  buildOtherCustomerChanges,
  buildPickedAssetChanges,
  buildPickedCustomerChanges,
} from './partyChanges';

const ana = buildRecord('customers', { name: 'Ana Souza', phone: '+5511987654321' });
const bruno = buildRecord('customers', { name: 'Bruno Lima' });
const civic = buildRecord('assets', { customerId: ana.id, label: 'Civic', plate: 'BRA2E19' });
const gol = buildRecord('assets', { customerId: bruno.id, label: 'VW Gol' });
const onix = buildRecord('assets', { customerId: bruno.id, label: 'Onix' });

async function applyBuiltChanges(buildChanges, fields, argument) {
  const { records } = await createTestStore({
    records: { customers: [ana, bruno], assets: [civic, gol, onix] },
  });
  const draft = { ...EMPTY_DRAFT, ...fields };
  return buildChanges(records, draft, argument).reduce(applyChange, draft);
}

test('a picked customer brings their only asset', async () => {
  const draft = await applyBuiltChanges(buildPickedCustomerChanges, {}, ana);

  expect(draft.asset.id).toBe(civic.id);
});

test("a picked customer clears another customer's asset", async () => {
  const draft = await applyBuiltChanges(
    buildPickedCustomerChanges,
    { customer: ana, asset: civic },
    bruno,
  );

  expect(draft.asset).toBeNull();
});

test('a picked customer turns a proposed model into their asset of that model', async () => {
  const asset = { id: 'proposal', label: 'gol', plate: null, serial: null };

  const draft = await applyBuiltChanges(buildPickedCustomerChanges, { asset }, bruno);

  expect(draft.asset.id).toBe(gol.id);
});

test('a picked customer keeps a proposed asset that has its own plate', async () => {
  const asset = { id: 'proposal', label: 'Civic', plate: 'RIO2A18', serial: null };

  const draft = await applyBuiltChanges(buildPickedCustomerChanges, { asset }, ana);

  expect(draft.asset).toEqual(asset);
});

test('a picked asset brings its owner to an order with no customer', async () => {
  const draft = await applyBuiltChanges(buildPickedAssetChanges, {}, onix);

  expect(draft.customer.id).toBe(bruno.id);
});

test('"someone else" keeps the spoken name and the model, but not the phone or the plate', async () => {
  const fields = { customer: { ...ana, partialName: 'Ana' }, asset: civic };

  const draft = await applyBuiltChanges(buildOtherCustomerChanges, fields, () => 'new');

  expect(draft.customer).toEqual({ id: 'new', name: 'Ana', phone: null });
  expect(draft.asset).toEqual({ id: 'new', label: 'Civic', plate: null, serial: null });
});
