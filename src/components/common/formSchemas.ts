/** Schemas of the inputs that several forms share. Each takes the text as typed. */

import { t, type ParseKeys } from 'i18next';
import { z } from 'zod';

import { parseMoney, parseQuantity } from '@/domain/money';
import { getPhoneCountry, parsePhone } from '@/domain/phone';
import { parseTaxId } from '@/domain/taxId';

/** Converts text with `parse`, and reports `messageKey` when that returns null. */
function createParsedSchema<Value>(
  parse: (text: string) => Value | null,
  messageKey: ParseKeys,
): z.ZodType<Value, string> {
  return z.string().transform((text, context) => {
    const value = parse(text);
    if (value !== null) return value;
    context.addIssue({ code: 'custom', message: t(messageKey) });
    return z.NEVER;
  });
}

/** Accepts blank text as null, and validates any other text with `schema`. */
export function allowBlank<Value>(
  schema: z.ZodType<Value, string>,
): z.ZodType<Value | null, string> {
  return z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(schema.nullable());
}

export const requiredTextSchema = z
  .string()
  .trim()
  .min(1, { error: () => t('validation.required') });

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .pipe(z.email({ error: () => t('validation.email') }));

export const moneySchema = createParsedSchema(parseMoney, 'validation.money');
export const quantitySchema = createParsedSchema(parseQuantity, 'validation.quantity');
export const taxIdSchema = createParsedSchema(parseTaxId, 'validation.taxId');

/** The workspace's `currency` decides the country of a number typed with no country code. */
export function createPhoneSchema(currency: string): z.ZodType<string, string> {
  return createParsedSchema(
    (text) => parsePhone(text, getPhoneCountry(currency)),
    'validation.phone',
  );
}
