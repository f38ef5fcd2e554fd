import { getPhoneCountry, parsePhone } from '@/domain/phone';
import { normalizePlate } from '@/domain/plate';
import { ASSET_KIND_BY_LINE_OF_WORK, type Customer } from '@/domain/records';
import { normalizeTaxId } from '@/domain/taxId';

import { type MutationContext, requirePermission, requireRecord } from './context';
import { applyPatch, type Patch, saveRecord } from './saveRecord';

type Contact = Pick<Customer, 'phone' | 'email' | 'taxId'>;

/** A phone that is not a valid number is kept as typed, so nothing is lost. */
export function normalizeContact({ phone, email, taxId }: Contact, currency: string): Contact {
  return {
    phone: parsePhone(phone ?? '', getPhoneCountry(currency)) ?? (phone?.trim() || null),
    email: email?.trim().toLowerCase() || null,
    taxId: normalizeTaxId(taxId ?? '') || null,
  };
}

export function saveCustomer(context: MutationContext, patch: Patch<'customers'>): void {
  const customer = applyPatch(context, 'customers', patch);
  const contact = normalizeContact(customer, context.workspace.currency);
  saveRecord(context, 'customers', { ...customer, ...contact });
}

export function saveAsset(context: MutationContext, patch: Patch<'assets'>): void {
  const defaultKind = ASSET_KIND_BY_LINE_OF_WORK[context.workspace.lineOfWork];
  const kind = context.records.get('assets', patch.id)?.kind ?? defaultKind;
  const asset = applyPatch(context, 'assets', { kind, ...patch });
  if (patch.customerId) requireRecord(context, 'customers', patch.customerId);

  const plate = normalizePlate(asset.plate ?? '') || null;
  saveRecord(context, 'assets', { ...asset, plate, serial: asset.serial?.trim() || null });
}

/** Keeps the record, so that its orders keep their history. */
export function softDeleteRecord(
  context: MutationContext,
  collection: 'customers' | 'assets',
  id: string,
): void {
  requirePermission(context, 'deleting');
  const { deletedAt } = requireRecord(context, collection, id);
  saveRecord(context, collection, { id, deletedAt: deletedAt ?? context.time });
}
