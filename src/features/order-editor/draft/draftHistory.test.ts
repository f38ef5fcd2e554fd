import { array, assert, constantFrom, nat, oneof, property, record, string } from 'fast-check';

import { applyChange, getFieldKey } from './draftChanges';
import {
  createHistory,
  draftHistorySchema,
  reduceHistory,
  mapAiFilledIndexes,
  selectDraft,
} from './draftHistory';
import { createItem } from './draftItems';
import { convertOperations } from './fillChanges';
import { EMPTY_DRAFT } from './orderDraft';
import {
  buildAddItem,
  buildAppendNote,
  buildSetAsset,
  buildSetCustomer,
  buildUpdateItem,
} from '../testing/operations';

const RUN_OPTIONS = { numRuns: 500 };
const SAVED_ITEM = createItem(EMPTY_DRAFT, { id: 'saved', name: 'Troca de óleo', type: 'service' });
const SAVED_DRAFT = {
  ...EMPTY_DRAFT,
  customer: { id: 'customer-0', name: 'Bia', phone: null },
  items: [SAVED_ITEM],
  discountCents: 500,
};

let idCount = 0;
const environment = {
  records: { get: () => undefined },
  generateId: () => `id-${++idCount}`,
  canEditPrices: true,
};

function buildOperation({ kind, index, number, text }, { items }) {
  const itemId = items[index % items.length]?.id ?? 'absent';
  return {
    customer: buildSetCustomer({ name: text }),
    asset: buildSetAsset({ label: text }),
    discount: { op: 'setDiscount', discountCents: number },
    addItem: buildAddItem({ name: text, unitPriceCents: number }),
    changeItem: buildUpdateItem(itemId, { unitPriceCents: number }),
    removeItem: { op: 'removeItem', itemId },
    note: buildAppendNote(text, 'internal'),
  }[kind];
}

/** Returns undefined when the draft has no row to edit. */
function buildManualChange({ kind, index, number, text }, draft) {
  const id = environment.generateId();
  const item = draft.items[index % draft.items.length];
  const note = draft.addedNotes[index % draft.addedNotes.length];
  return {
    customer: { field: 'customer', value: text ? { id, name: text, phone: null } : null },
    asset: { field: 'asset', value: { id, label: text, plate: null, serial: null } },
    discount: { field: 'discountCents', value: number },
    addItem: { field: 'items', id, value: createItem(draft, { id, name: text, type: 'part' }) },
    changeItem: item && { field: 'items', id: item.id, value: { ...item, name: text } },
    removeItem: item && { field: 'items', id: item.id, value: null },
    note: note && { field: 'addedNotes', id: note.id, value: { ...note, text } },
  }[kind];
}

function applyFill(history, operations) {
  const draft = selectDraft(history);
  const fill = {
    id: environment.generateId(),
    capture: { type: 'text', text: '' },
    transcript: '',
    sourceTexts: [],
    snapshotBefore: draft,
    changes: convertOperations(
      operations,
      { requestDraft: draft, currentDraft: draft },
      environment,
    ),
  };
  return reduceHistory(history, { type: 'applyFill', fill });
}

function listAiFilledKeys({ fills }) {
  return [...mapAiFilledIndexes(fills).keys()];
}

/** One entry for each unit of Undo AI, and for each field that only the user edits. */
function flattenDraft({ items, addedNotes, ...fields }) {
  return {
    ...fields,
    ...Object.fromEntries([...items, ...addedNotes].map((row) => [row.id, row])),
  };
}

/** `manualValues` is the independent model: the last value that the user gave to each field. */
function runSteps(initialDraft, steps) {
  let history = createHistory(initialDraft);
  const manualValues = {};
  for (const step of steps) {
    const draft = selectDraft(history);
    const change = step.edit && buildManualChange(step.edit, draft);
    if (change) {
      manualValues[change.id ?? change.field] = change.id
        ? (change.value ?? undefined)
        : change.value;
      history = reduceHistory(history, { type: 'edit', changes: [change] });
    } else if (step.details) {
      Object.assign(manualValues, step.details);
      history = reduceHistory(history, { type: 'editDetails', details: step.details });
    } else if (step.fill) {
      history = applyFill(
        history,
        step.fill.map((input) => buildOperation(input, draft)),
      );
    } else if (step.type) {
      history = reduceHistory(history, step);
    }
  }
  return { history, manualValues };
}

const fieldInput = record({
  kind: constantFrom(
    'customer',
    'asset',
    'discount',
    'addItem',
    'changeItem',
    'removeItem',
    'note',
  ),
  index: nat(9),
  number: nat(99_999),
  text: string({ maxLength: 6 }),
});
const fillStep = record({ fill: array(fieldInput, { minLength: 1, maxLength: 5 }) });
const anySteps = array(
  oneof(
    { arbitrary: fillStep, weight: 3 },
    { arbitrary: record({ edit: fieldInput }), weight: 4 },
    record({ details: record({ internalNotes: string() }) }),
    record({ type: constantFrom('undoAllFills', 'undoLatestFill', 'redoFills') }),
  ),
  { maxLength: 25, size: 'max' },
);
const anyInitialDraft = constantFrom(EMPTY_DRAFT, SAVED_DRAFT);

function checkAnySession(check) {
  assert(property(anyInitialDraft, anySteps, fillStep, check), RUN_OPTIONS);
}

describe('for any mix of fills, manual edits, undos and redos', () => {
  test('Undo AI leaves each field at its last manual edit, or else as it was before the fills', () => {
    checkAnySession((initialDraft, steps) => {
      const { history, manualValues } = runSteps(initialDraft, steps);

      const draft = selectDraft(reduceHistory(history, { type: 'undoAllFills' }));

      expect(flattenDraft(draft)).toEqual({ ...flattenDraft(initialDraft), ...manualValues });
    });
  });

  test('redo reverts Undo AI, marks included', () => {
    checkAnySession((initialDraft, steps, lastFill) => {
      const { history } = runSteps(initialDraft, [...steps, lastFill]);

      const undoneHistory = reduceHistory(history, { type: 'undoAllFills' });

      expect(reduceHistory(undoneHistory, { type: 'redoFills' })).toEqual(history);
    });
  });

  test("undoing the latest fill gives that fill's snapshotBefore", () => {
    checkAnySession((initialDraft, steps, lastFill) => {
      const { history } = runSteps(initialDraft, [...steps, lastFill]);

      const draft = selectDraft(reduceHistory(history, { type: 'undoLatestFill' }));

      expect(draft).toEqual(history.fills.at(-1).snapshotBefore);
    });
  });

  test('a manual edit changes only its field, and clears only its mark', () => {
    checkAnySession((initialDraft, steps, { fill: [input] }) => {
      const { history } = runSteps(initialDraft, steps);
      const change = buildManualChange(input, selectDraft(history)) ?? {
        field: 'asset',
        value: null,
      };

      const editedHistory = reduceHistory(history, { type: 'edit', changes: [change] });

      expect(selectDraft(editedHistory)).toEqual(applyChange(selectDraft(history), change));
      expect(listAiFilledKeys(editedHistory)).toEqual(
        listAiFilledKeys(history).filter((key) => key !== getFieldKey(change)),
      );
    });
  });

  test('the history is the same after a round trip through storage', () => {
    checkAnySession((initialDraft, steps) => {
      const { history } = runSteps(initialDraft, steps);

      expect(draftHistorySchema.parse(JSON.parse(JSON.stringify(history)))).toEqual(history);
    });
  });
});

test("with no manual edits, Undo AI gives the first fill's snapshotBefore", () => {
  assert(
    property(anyInitialDraft, array(fillStep, { minLength: 1 }), (initialDraft, steps) => {
      const { history } = runSteps(initialDraft, steps);

      const draft = selectDraft(reduceHistory(history, { type: 'undoAllFills' }));

      expect(draft).toEqual(history.fills[0].snapshotBefore);
    }),
  );
});

test('redo keeps an edit that was made after Undo AI', () => {
  const filledHistory = applyFill(createHistory(EMPTY_DRAFT), [
    buildSetCustomer(),
    buildSetAsset(),
  ]);

  const history = [
    { type: 'undoAllFills' },
    { type: 'edit', changes: [{ field: 'customer', value: SAVED_DRAFT.customer }] },
    { type: 'redoFills' },
  ].reduce(reduceHistory, filledHistory);

  expect(selectDraft(history)).toMatchObject({
    customer: { name: 'Bia' },
    asset: { label: 'Civic' },
  });
});

test('a removed line that is restored belongs to its fill again', () => {
  const correction = buildUpdateItem(SAVED_ITEM.id, { unitPriceCents: 10000 });
  const historyBefore = applyFill(createHistory(SAVED_DRAFT), [correction]);

  const history = [
    { type: 'edit', changes: [{ field: 'items', id: SAVED_ITEM.id, value: null }] },
    { type: 'restoreItem', itemId: SAVED_ITEM.id, historyBefore },
  ].reduce(reduceHistory, historyBefore);

  expect(history).toEqual(historyBefore);
});
