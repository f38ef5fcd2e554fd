import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import {
  allowBlank,
  createPhoneSchema,
  emailSchema,
  requiredTextSchema,
  taxIdSchema,
} from '@/components/common/formSchemas';
import { formatPhone, getPhoneCountry, isPhoneQuery } from '@/domain/phone';
import type { Customer } from '@/domain/records';
import { formatTaxId } from '@/domain/taxId';

export type CustomerFields = Pick<
  Customer,
  'name' | 'phone' | 'email' | 'taxId' | 'address' | 'notes'
>;
/** The form's text, as typed. */
export type CustomerValues = Record<keyof CustomerFields, string>;
export type CustomerForm = UseFormReturn<CustomerValues, unknown, CustomerFields>;

/** `currency` decides the country of a phone number typed with no country code. */
export function createCustomerSchema(currency: string): z.ZodType<CustomerFields, CustomerValues> {
  return z.object({
    name: requiredTextSchema,
    phone: allowBlank(createPhoneSchema(currency)),
    email: allowBlank(emailSchema),
    taxId: allowBlank(taxIdSchema),
    address: z.string().trim(),
    notes: z.string().trim(),
  });
}

export function formatCustomerValues(
  customer: Partial<CustomerFields>,
  currency: string,
): CustomerValues {
  return {
    name: customer.name ?? '',
    phone: formatPhone(customer.phone ?? '', getPhoneCountry(currency)),
    email: customer.email ?? '',
    taxId: formatTaxId(customer.taxId ?? ''),
    address: customer.address ?? '',
    notes: customer.notes ?? '',
  };
}

/** Reads a search that found nobody as the new customer's phone or name. */
export function parseCustomerQuery(query: string): Partial<CustomerFields> {
  return isPhoneQuery(query) ? { phone: query.trim() } : { name: query.trim() };
}
