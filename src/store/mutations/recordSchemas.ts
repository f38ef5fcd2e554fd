/** The server's field limits. A record that passes here is not rejected later for its values. */

import { z, type ZodString, type ZodType } from 'zod';

import type { Collection } from '@/domain/records';

const MAX_CENTS = 99_999_999_999;
const MAX_SMALL_INTEGER = 32_767;
const QUANTITY_PATTERN = /^\d{1,6}(\.\d{1,3})?$/;
const SVG_PATH_PATTERN = /^[MLHVCSQTAZE\d ,.+-]*$/i;

function limitText(maxLength: number): ZodString {
  return z.string().trim().max(maxLength);
}

const cents = z.int().min(0).max(MAX_CENTS);
const smallInteger = z.int().min(0).max(MAX_SMALL_INTEGER);
const instant = z.iso.datetime({ offset: true });
const quantity = z.string().regex(QUANTITY_PATTERN).transform(Number).pipe(z.number().positive());
const contactFields = {
  phone: limitText(40).nullable(),
  email: limitText(254).nullable(),
  taxId: limitText(32).nullable(),
  address: limitText(500),
};

/** Each schema lists only the constrained fields, and outputs them normalized. */
export const RECORD_SCHEMAS: Partial<Record<Collection, ZodType<object>>> = {
  workspaces: z.object({
    ...contactFields,
    name: limitText(200),
    city: limitText(200),
    quoteValidityDays: smallInteger,
    paymentTerms: limitText(2000),
    warrantyDays: smallInteger,
    warrantyText: limitText(2000),
  }),
  customers: z.object({ ...contactFields, name: limitText(200).min(1), notes: limitText(20_000) }),
  assets: z.object({
    label: limitText(200),
    plate: limitText(20).nullable(),
    serial: limitText(100).nullable(),
  }),
  catalogItems: z.object({
    name: limitText(500).min(1),
    priceCents: cents,
    unit: limitText(20),
    aliases: limitText(500).min(1).array(),
    assetAliases: z.object({ phrase: limitText(500).min(1), assetLabel: limitText(200) }).array(),
  }),
  checklistTemplates: z.object({
    name: limitText(200).min(1),
    items: limitText(500).min(1).array(),
  }),
  stages: z.object({ name: limitText(200).min(1), position: z.int32() }),
  contracts: z
    .object({
      title: limitText(200).min(1),
      startDate: z.iso.date(),
      endDate: z.iso.date().nullable(),
      valueCents: cents,
    })
    .refine(({ startDate, endDate }) => !endDate || endDate >= startDate, { path: ['endDate'] }),
  orders: z.object({
    discountCents: cents,
    totalCents: cents,
    customerNotes: limitText(20_000),
    internalNotes: limitText(20_000),
    signaturePath: limitText(100_000).regex(SVG_PATH_PATTERN),
    signerName: limitText(200),
  }),
  orderItems: z.object({
    name: limitText(500).min(1),
    qty: quantity.transform(String),
    unit: limitText(20),
    unitPriceCents: cents,
    position: z.int32(),
  }),
  checklistEntries: z.object({
    item: limitText(500).min(1),
    note: limitText(2000),
    position: z.int32(),
  }),
  attachments: z.object({ name: limitText(255), mime: limitText(255).min(1), size: z.int32() }),
  appointments: z
    .object({
      title: limitText(200),
      notes: limitText(20_000),
      start: instant,
      end: instant,
      reminderMinutes: smallInteger.nullable(),
    })
    .refine(({ start, end }) => new Date(end) > new Date(start), { path: ['end'] }),
  paymentRequests: z.object({ amountCents: cents.positive() }),
  payments: z.object({ amountCents: cents.positive(), paidAt: instant }),
};
