/** Changes of the customer and the asset, which keep the two consistent. */

import type { Asset } from '@/domain/records';
import { filterByQuery } from '@/domain/search';
import type { RecordReader } from '@/store/records/RecordSet';

import type { DraftChange } from './draftChanges';
import {
  draftAssetSchema,
  draftCustomerSchema,
  type DraftAsset,
  type DraftCustomer,
  type OrderDraft,
} from './orderDraft';

export function listCustomerAssets(records: RecordReader, customerId?: string): Asset[] {
  return records.listBy('assets', 'customerId', customerId).filter((asset) => !asset.deletedAt);
}

/** Sets the customer, and clears an asset that is registered to someone else. */
export function buildCustomerChanges(
  records: RecordReader,
  draft: OrderDraft,
  customer: DraftCustomer,
): DraftChange[] {
  const customerChange: DraftChange = { field: 'customer', value: customer };
  const ownerId = records.get('assets', draft.asset?.id)?.customerId;
  if (!ownerId || ownerId === customer.id) return [customerChange];
  return [customerChange, { field: 'asset', value: null }];
}

/** A customer picked by hand also brings their asset, when they have only one. */
export function buildPickedCustomerChanges(
  records: RecordReader,
  draft: OrderDraft,
  customer: DraftCustomer,
): DraftChange[] {
  const changes = buildCustomerChanges(records, draft, draftCustomerSchema.parse(customer));
  const keptAsset = changes.some(({ field }) => field === 'asset') ? null : draft.asset;
  if (records.get('assets', keptAsset?.id)) return changes;

  const [asset, ...otherAssets] = listCustomerAssets(records, customer.id).filter(
    (candidate) => !keptAsset || isDescribedBy(candidate, keptAsset),
  );
  if (!asset || otherAssets.length > 0) return changes;
  return [...changes, { field: 'asset', value: draftAssetSchema.parse(asset) }];
}

/** Whether `description`, an asset known only by its model, can be `asset`. */
function isDescribedBy(asset: Asset, description: DraftAsset): boolean {
  if (description.candidateIds) return description.candidateIds.includes(asset.id);
  if (description.plate || description.serial) return false;
  return filterByQuery([asset], description.label, ({ label }) => label).length > 0;
}

/** An asset picked by hand also brings its owner, unless the customer is already decided. */
export function buildPickedAssetChanges(
  records: RecordReader,
  draft: OrderDraft,
  asset: Asset,
): DraftChange[] {
  const assetChange: DraftChange = { field: 'asset', value: draftAssetSchema.parse(asset) };
  const owner = records.get('customers', asset.customerId);
  const isCustomerDecided = draft.customer && !draft.customer.candidateIds;
  if (!owner || owner.deletedAt || isCustomerDecided) return [assetChange];
  return [{ field: 'customer', value: draftCustomerSchema.parse(owner) }, assetChange];
}

/** "Someone else": proposes a new customer, with the model of the asset but not its identity. */
export function buildOtherCustomerChanges(
  records: RecordReader,
  draft: OrderDraft,
  generateId: () => string,
): DraftChange[] {
  const { customer, asset } = draft;
  if (!customer) return [];

  const isSpokenPhone = customer.phone !== records.get('customers', customer.id)?.phone;
  const newCustomer = {
    id: generateId(),
    name: customer.partialName ?? customer.name,
    phone: isSpokenPhone ? customer.phone : null,
  };
  const newAsset = asset && { id: generateId(), label: asset.label, plate: null, serial: null };
  return buildCustomerChanges(records, draft, newCustomer).map((change) =>
    change.field === 'asset' ? { field: 'asset', value: newAsset } : change,
  );
}
