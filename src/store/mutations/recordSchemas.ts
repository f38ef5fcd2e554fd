/** The server's field limits. A record that passes here is not rejected later for its values. */

import { z, type ZodString, type ZodType } from 'zod';

import { MAX_LENGTHS } from '@/domain/fieldLimits';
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
  phone: limitText(MAX_LENGTHS.phone).nullable(),
  email: limitText(MAX_LENGTHS.email).nullable(),
  taxId: limitText(MAX_LENGTHS.taxId).nullable(),
  address: limitText(MAX_LENGTHS.address),
};

/** Each schema lists only the constrained fields, and outputs them normalized. */
export const RECORD_SCHEMAS: Partial<Record<Collection, ZodType<object>>> = {
  workspaces: z.object({
    ...contactFields,
    name: limitText(MAX_LENGTHS.name),
    city: limitText(MAX_LENGTHS.city),
    quoteValidityDays: smallInteger,
    paymentTerms: limitText(MAX_LENGTHS.terms),
    warrantyDays: smallInteger,
    warrantyText: limitText(MAX_LENGTHS.terms),
  }),
  customers: z.object({
    ...contactFields,
    name: limitText(MAX_LENGTHS.name).min(1),
    notes: limitText(MAX_LENGTHS.notes),
  }),
  assets: z.object({
    label: limitText(MAX_LENGTHS.assetLabel),
    plate: limitText(MAX_LENGTHS.plate).nullable(),
    serial: limitText(MAX_LENGTHS.serial).nullable(),
  }),
  catalogItems: z.object({
    name: limitText(MAX_LENGTHS.itemName).min(1),
    priceCents: cents,
    unit: limitText(MAX_LENGTHS.unit),
    aliases: limitText(MAX_LENGTHS.itemName).min(1).array(),
    assetAliases: z
      .object({
        phrase: limitText(MAX_LENGTHS.itemName).min(1),
        assetLabel: limitText(MAX_LENGTHS.assetLabel),
      })
      .array(),
  }),
  checklistTemplates: z.object({
    name: limitText(MAX_LENGTHS.name).min(1),
    items: limitText(MAX_LENGTHS.checklistItem).min(1).array(),
  }),
  stages: z.object({ name: limitText(MAX_LENGTHS.name).min(1), position: z.int32() }),
  contracts: z
    .object({
      title: limitText(MAX_LENGTHS.title).min(1),
      startDate: z.iso.date(),
      endDate: z.iso.date().nullable(),
      valueCents: cents,
    })
    .refine(({ startDate, endDate }) => !endDate || endDate >= startDate, { path: ['endDate'] }),
  orders: z.object({
    discountCents: cents,
    totalCents: cents,
    customerNotes: limitText(MAX_LENGTHS.notes),
    internalNotes: limitText(MAX_LENGTHS.notes),
    signaturePath: limitText(MAX_LENGTHS.signaturePath).regex(SVG_PATH_PATTERN),
    signerName: limitText(MAX_LENGTHS.name),
  }),
  orderItems: z.object({
    name: limitText(MAX_LENGTHS.itemName).min(1),
    qty: quantity.transform(String),
    unit: limitText(MAX_LENGTHS.unit),
    unitPriceCents: cents,
    position: z.int32(),
  }),
  checklistEntries: z.object({
    item: limitText(MAX_LENGTHS.checklistItem).min(1),
    note: limitText(MAX_LENGTHS.checklistNote),
    position: z.int32(),
  }),
  attachments: z.object({
    name: limitText(MAX_LENGTHS.fileName),
    mime: limitText(MAX_LENGTHS.mime).min(1),
    size: z.int32(),
  }),
  appointments: z
    .object({
      title: limitText(MAX_LENGTHS.title),
      notes: limitText(MAX_LENGTHS.notes),
      start: instant,
      end: instant,
      reminderMinutes: smallInteger.nullable(),
    })
    .refine(({ start, end }) => new Date(end) > new Date(start), { path: ['end'] }),
  paymentRequests: z.object({ amountCents: cents.positive() }),
  payments: z.object({ amountCents: cents.positive(), paidAt: instant }),
};
