import { getOrderId, type Mutation, type MutationOf, type MutationType } from '@/domain/mutations';
import type { Collection } from '@/domain/records';

import {
  type MutationContext,
  type Reducer,
  requireFeature,
  requirePermission,
  requireRecord,
} from './context';
import { saveAsset, saveCustomer, softDeleteRecord } from './customers';
import * as orderCommands from './orderCommands';
import {
  cancelPaymentRequest,
  confirmPaymentRequest,
  createPaymentRequest,
  recordPayment,
  voidPayment,
} from './payments';
import { saveOrder } from './saveOrder';
import { saveRecord } from './saveRecord';
import { removeLogo, updateWorkspace } from './workspace';
import { convertToChanges } from '../records/collections';

/** A reference to the deleted record resolves to nothing until the server clears it. */
function deleteRecord(context: MutationContext, collection: Collection, id: string): void {
  requirePermission(context, 'deleting');
  context.records.remove(collection, id);
}

const REDUCERS: { [Type in MutationType]: Reducer<Type> } = {
  saveOrder,
  ...orderCommands,
  recordPayment,
  voidPayment,
  createPaymentRequest,
  confirmPaymentRequest,
  cancelPaymentRequest,
  updateWorkspace,
  removeLogo,
  saveCustomer: (context, { patch }) => saveCustomer(context, patch),
  deleteCustomer: (context, { id }) => softDeleteRecord(context, 'customers', id),
  saveAsset: (context, { patch }) => saveAsset(context, patch),
  deleteAsset: (context, { id }) => softDeleteRecord(context, 'assets', id),
  saveCatalogItem(context, { patch }) {
    const previousPriceCents = context.records.get('catalogItems', patch.id)?.priceCents ?? 0;
    const { priceCents } = saveRecord(context, 'catalogItems', patch);
    if (priceCents !== previousPriceCents) requirePermission(context, 'price_edits');
  },
  deleteCatalogItem: (context, { id }) => deleteRecord(context, 'catalogItems', id),
  saveChecklistTemplate(context, { patch }) {
    requireFeature(context, 'custom_checklists');
    saveRecord(context, 'checklistTemplates', patch);
  },
  deleteChecklistTemplate: (context, { id }) => deleteRecord(context, 'checklistTemplates', id),
  saveAppointment(context, { patch }) {
    const previousMemberId = context.records.get('appointments', patch.id)?.memberId;
    const isOrderDeleted = patch.orderId && !context.records.get('orders', patch.orderId);
    const { memberId } = saveRecord(
      context,
      'appointments',
      isOrderDeleted ? { ...patch, orderId: null } : patch,
    );
    if (patch.customerId) requireRecord(context, 'customers', patch.customerId);
    if (memberId && memberId !== previousMemberId && memberId !== context.member.id) {
      requireFeature(context, 'member_schedules');
    }
  },
  deleteAppointment: (context, { id }) => deleteRecord(context, 'appointments', id),
  saveStage(context, { patch }) {
    requireFeature(context, 'stages');
    saveRecord(context, 'stages', patch);
  },
  deleteStage: (context, { id }) => deleteRecord(context, 'stages', id),
  saveContract(context, { patch }) {
    requireFeature(context, 'contracts');
    const previousValueCents = context.records.get('contracts', patch.id)?.valueCents ?? 0;
    const { customerId, valueCents } = saveRecord(context, 'contracts', patch);
    if (valueCents !== previousValueCents) requirePermission(context, 'price_edits');
    requireRecord(context, 'customers', customerId);
  },
  deleteContract: (context, { id }) => deleteRecord(context, 'contracts', id),
  resendRecords({ records }, mutation) {
    const changes = convertToChanges(mutation.records);
    records.applyChanges(changes.filter(({ collection, id }) => !records.get(collection, id)));
  },
};

function runReducer<Type extends MutationType>(
  context: MutationContext,
  type: Type,
  mutation: MutationOf<Type>,
): void {
  REDUCERS[type](context, mutation);
}

/** Applying a mutation over its own confirmed result changes nothing. */
export function applyMutation(context: MutationContext, mutation: Mutation): void {
  const events = context.records.listBy('orderEvents', 'orderId', getOrderId(mutation));
  if (events.some((event) => event.mutationId === mutation.mutationId)) return;
  runReducer(context, mutation.type, mutation);
}
