import { t } from 'i18next';
import type { Control } from 'react-hook-form';
import { z } from 'zod';

import {
  allowBlank,
  createPhoneSchema,
  emailSchema,
  taxIdSchema,
} from '@/components/common/formSchemas';
import { formatPhone, getPhoneCountry } from '@/domain/phone';
import type { LineOfWork, Workspace } from '@/domain/records';
import { formatTaxId } from '@/domain/taxId';
import { LOCALES } from '@/locales/i18n';

const MAX_DAY_COUNT = 3650;

type TextField = 'name' | 'taxId' | 'phone' | 'email' | 'address' | 'city';
type QuoteField = 'quoteValidityDays' | 'paymentTerms' | 'warrantyDays' | 'warrantyText';
type ChoiceField = 'lineOfWork' | 'locale' | 'currency' | 'timeZone';

export type Profile = Pick<Workspace, TextField | QuoteField | ChoiceField>;
type ProfileValues = Record<TextField | QuoteField, string> & Pick<Workspace, ChoiceField>;
export type ProfileControl = Control<ProfileValues, unknown, Profile>;

function createDayCountSchema(min: number): z.ZodType<number, string> {
  return z
    .string()
    .transform(Number)
    .refine((count) => Number.isInteger(count) && count >= min && count <= MAX_DAY_COUNT, {
      error: () => t('account:profile.invalidDays', { min, max: MAX_DAY_COUNT }),
    });
}

/** `currency` decides the country of a phone number typed with no country code. */
export function createProfileSchema(currency: string): z.ZodType<Profile, ProfileValues> {
  const textSchema = z.string().trim();
  return z.object({
    name: textSchema,
    lineOfWork: z.custom<LineOfWork>(),
    taxId: allowBlank(taxIdSchema),
    phone: allowBlank(createPhoneSchema(currency)),
    email: allowBlank(emailSchema),
    address: textSchema,
    city: textSchema,
    quoteValidityDays: createDayCountSchema(1),
    paymentTerms: textSchema,
    warrantyDays: createDayCountSchema(0),
    warrantyText: textSchema,
    locale: z.enum(LOCALES),
    currency: z.string(),
    timeZone: z.string(),
  });
}

export function formatProfile(profile: Profile): ProfileValues {
  return {
    name: profile.name,
    lineOfWork: profile.lineOfWork,
    taxId: formatTaxId(profile.taxId ?? ''),
    phone: formatPhone(profile.phone ?? '', getPhoneCountry(profile.currency)),
    email: profile.email ?? '',
    address: profile.address,
    city: profile.city,
    quoteValidityDays: String(profile.quoteValidityDays),
    paymentTerms: profile.paymentTerms,
    warrantyDays: String(profile.warrantyDays),
    warrantyText: profile.warrantyText,
    locale: profile.locale,
    currency: profile.currency,
    timeZone: profile.timeZone,
  };
}
