import { getNameKey } from '@/domain/names';
import { getPhoneCountry, parsePhone } from '@/domain/phone';
import { listPlateForms } from '@/domain/plate';
import type { Asset, Customer } from '@/domain/records';
import { parseTaxId } from '@/domain/taxId';
import type { RecordReader } from '@/store/records/RecordSet';

import type { CustomerValues } from './customerForm';

/** From the strongest evidence of one person to the weakest. */
const IDENTIFYING_FIELDS = ['taxId', 'phone', 'email', 'name'] as const;
type IdentifyingField = (typeof IDENTIFYING_FIELDS)[number];

interface DuplicateCustomer {
  customer: Customer;
  field: IdentifyingField;
}

/** Finds a customer, not deleted, who shares an identifying field with the typed `values`. */
export function findDuplicateCustomer(
  customers: readonly Customer[],
  { name = '', phone = '', email = '', taxId = '' }: Partial<CustomerValues>,
  currency: string,
): DuplicateCustomer | null {
  const identifiers: Record<IdentifyingField, string | null> = {
    taxId: parseTaxId(taxId),
    phone: parsePhone(phone, getPhoneCountry(currency)),
    email: email.trim().toLowerCase(),
    name: getNameKey({ name }),
  };

  for (const field of IDENTIFYING_FIELDS.filter((candidate) => identifiers[candidate])) {
    const customer = customers.find(
      (other) =>
        !other.deletedAt &&
        (field === 'name' ? getNameKey(other) : other[field]) === identifiers[field],
    );
    if (customer) return { customer, field };
  }
  return null;
}

/** Finds an asset in use with the same serial, or the same plate in either Brazilian format. */
export function findDuplicateAsset(
  records: RecordReader,
  { id, plate, serial }: Pick<Asset, 'id'> & Partial<Pick<Asset, 'plate' | 'serial'>>,
): Asset | undefined {
  const matches = [
    ...listPlateForms(plate ?? '').flatMap((form) => records.listBy('assets', 'plate', form)),
    ...records.listBy('assets', 'serial', serial),
  ];
  return matches.find((asset) => asset.id !== id && !asset.deletedAt);
}
