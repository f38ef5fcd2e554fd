/** Builders of the operations that `POST /ai/fill` answers with. */

export function buildSetCustomer(fields = {}) {
  const defaults = { customerId: null, name: 'Ana', phone: null, isPartialMatch: false };
  return { op: 'setCustomer', ...defaults, candidateIds: [], sourceText: 'ana', ...fields };
}

export function buildSetAsset(fields = {}) {
  const defaults = { assetId: null, label: 'Civic', plate: null, serial: null };
  return { op: 'setAsset', ...defaults, candidateIds: [], sourceText: 'civic', ...fields };
}

export function buildAddItem(fields = {}) {
  return {
    op: 'addItem',
    catalogItemId: null,
    type: 'service',
    name: 'Alinhamento',
    qty: '1',
    unitPriceCents: 8000,
    priceSource: 'user_input',
    candidateIds: [],
    sourceText: 'alinhamento',
    ...fields,
  };
}

export function buildUpdateItem(itemId, fields) {
  return { op: 'updateItem', itemId, qty: null, unitPriceCents: null, sourceText: '', ...fields };
}

export function buildAppendNote(text, visibility) {
  return { op: 'appendNote', text, visibility, sourceText: text };
}
