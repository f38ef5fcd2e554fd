/** The `context` of `POST /ai/fill`: the draft, and the records that the server does not have. */

import { listReferencedIds } from '@/domain/mutations';
import type { FillContext } from '@/features/ai-fill/capture';
import type { Locale } from '@/locales/i18n';
import type { Store } from '@/store/Store';

import type { DraftAsset, DraftCustomer, OrderDraft } from './draft/orderDraft';
import { listCustomerAssets } from './draft/partyChanges';

type ContextCustomer = NonNullable<FillContext['customers']>[number];

function serializeCustomer(
  { id, name, phone }: DraftCustomer,
  assets: DraftAsset[],
): ContextCustomer {
  return {
    id,
    name,
    phone,
    assets: assets.map((asset) => ({
      id: asset.id,
      label: asset.label,
      plate: asset.plate,
      serial: asset.serial,
    })),
  };
}

function createUnsyncedFilter(store: Store): (record: { id: string }) => boolean {
  const { outbox } = store.state.getState();
  const unsyncedIds = new Set(outbox.flatMap(({ mutation }) => listReferencedIds(mutation)));
  return ({ id }) => store.isGuest || unsyncedIds.has(id);
}

/** The draft's customer is always sent, because it or its asset may be a proposal. */
function listDraftCustomer({ records }: Store, { customer, asset }: OrderDraft): ContextCustomer[] {
  if (!customer) return [];
  const proposedAssets = asset && !records.get('assets', asset.id) ? [asset] : [];
  return [
    serializeCustomer(customer, [...listCustomerAssets(records, customer.id), ...proposedAssets]),
  ];
}

export function buildFillContext(store: Store, fullDraft: OrderDraft, locale: Locale): FillContext {
  const { records, workspace } = store;
  const isUnsynced = createUnsyncedFilter(store);
  // An ambiguous customer or asset is not a record, so the next capture can still name one.
  const customer = fullDraft.customer?.candidateIds ? null : fullDraft.customer;
  const asset = fullDraft.asset?.candidateIds ? null : fullDraft.asset;

  const otherCustomers = records.list('customers').flatMap((record) => {
    if (record.deletedAt || record.id === customer?.id) return [];
    const assets = listCustomerAssets(records, record.id);
    return isUnsynced(record) || assets.some(isUnsynced) ? serializeCustomer(record, assets) : [];
  });

  return {
    locale,
    lineOfWork: workspace?.lineOfWork,
    draft: {
      customerId: customer?.id ?? null,
      assetId: asset?.id ?? null,
      assetLabel: fullDraft.asset?.label ?? null,
      discountCents: fullDraft.discountCents,
      items: fullDraft.items.map(({ id, catalogItemId, name, qty, unitPriceCents }) => ({
        id,
        catalogItemId,
        name,
        qty,
        unitPriceCents,
      })),
    },
    catalog: records
      .list('catalogItems')
      .filter(isUnsynced)
      .map(({ createdAt, version, ...fields }) => fields),
    customers: [...otherCustomers, ...listDraftCustomer(store, { ...fullDraft, customer, asset })],
  };
}
