import { t } from 'i18next';
import { z } from 'zod';

import { requiredTextSchema } from '@/components/common/formSchemas';
import type { Workspace } from '@/domain/records';
import { formatTaxId, normalizeTaxId, parseTaxId } from '@/domain/taxId';

import { isSameCompany } from './invoiceRules';
import type {
  InvoiceSetup,
  Issuer,
  IssuerRequest,
  Municipality,
  SiteAddress,
  SiteAddressRequest,
} from './invoiceTypes';
import { PRESETS_BY_LINE_OF_WORK, SERVICE_PRESETS } from './servicePresets';

export const CANCELLATION_REASONS = ['issuing_error', 'service_not_provided', 'other'] as const;

const MIN_EXPLANATION_LENGTH = 15;
const TAX_RATE_PATTERN = /^\d{1,2}(\.\d{1,2})?$/;

type WithOptionalMunicipality<Value> = Omit<Value, 'municipality'> & {
  municipality: Municipality | null;
};

export type IssuerValues = WithOptionalMunicipality<Issuer & { taxRate: string }>;
export type SiteAddressValues = WithOptionalMunicipality<SiteAddress>;

const municipalityCodeSchema = z
  .custom<Municipality | null>()
  .transform((municipality) => municipality?.code ?? '')
  .refine(Boolean, { error: () => t('invoices:validation.municipality') });

/** Accepts a code with or without its punctuation. */
function createCodeSchema(
  digitCount: number,
  { isOptional = false } = {},
): z.ZodType<string, string> {
  const pattern = new RegExp(`^\\d{${digitCount}}$`);
  return z
    .string()
    .transform((text) => text.replace(/[\s.-]/g, ''))
    .refine((code) => pattern.test(code) || (isOptional && code === ''), {
      error: () => t('invoices:validation.digits', { digitCount }),
    });
}

export function createIssuerSchema(
  certificateTaxId: string,
): z.ZodType<IssuerRequest, IssuerValues> {
  return z
    .object({
      taxId: z
        .string()
        .transform(normalizeTaxId)
        .refine(parseTaxId, { error: () => t('invoices:validation.taxId') })
        .refine((taxId) => isSameCompany(taxId, certificateTaxId), {
          error: () => t('invoices:errors.certificate_mismatch'),
        }),
      municipality: municipalityCodeSchema,
      municipalRegistration: z.string().transform((text) => text.replace(/[^\dA-Za-z]/g, '')),
      taxRegime: z.enum(['mei', 'simples']),
      taxRate: z.string().transform((text) => text.replace(',', '.').replace(/[\s%]/g, '')),
      serviceCode: createCodeSchema(6),
      municipalServiceCode: createCodeSchema(3, { isOptional: true }),
      nbsCode: createCodeSchema(9, { isOptional: true }),
      environment: z.enum(['test', 'production']),
    })
    .refine(
      ({ taxRegime, taxRate }) =>
        taxRegime === 'mei' || (TAX_RATE_PATTERN.test(taxRate) && Number(taxRate) > 0),
      { path: ['taxRate'], error: () => t('invoices:validation.taxRate') },
    )
    .transform(({ municipality, taxRate, ...issuer }) => ({
      ...issuer,
      municipalityCode: municipality,
      taxRate: issuer.taxRegime === 'mei' ? null : taxRate,
    }));
}

/** The saved registration, or else the defaults for the line of work. */
export function buildIssuerValues(
  { certificate, issuer }: InvoiceSetup,
  lineOfWork: Workspace['lineOfWork'],
  formatDecimal: (value: string) => string,
): IssuerValues {
  return {
    municipality: null,
    municipalRegistration: '',
    taxRegime: 'mei',
    municipalServiceCode: '',
    environment: 'test',
    ...SERVICE_PRESETS[PRESETS_BY_LINE_OF_WORK[lineOfWork][0]],
    ...issuer,
    taxId: formatTaxId(issuer?.taxId ?? certificate?.taxId ?? ''),
    taxRate: issuer?.taxRate ? formatDecimal(issuer.taxRate) : '',
  };
}

export const BLANK_SITE_ADDRESS: SiteAddressValues = {
  municipality: null,
  postalCode: '',
  street: '',
  number: '',
  district: '',
};

export const siteAddressSchema: z.ZodType<SiteAddressRequest, SiteAddressValues> = z
  .object({
    municipality: municipalityCodeSchema,
    postalCode: createCodeSchema(8),
    street: requiredTextSchema,
    number: requiredTextSchema,
    district: requiredTextSchema,
  })
  .transform(({ municipality, ...address }) => ({ ...address, municipalityCode: municipality }));

/** Sefin requires an explanation. The user writes one only for `other`: the rest have a standard one. */
export const cancellationSchema = z
  .object({
    reason: z.enum(CANCELLATION_REASONS),
    explanation: z.string().trim(),
  })
  .transform(({ reason, explanation }) => ({
    reason,
    explanation:
      reason === 'other' ? explanation : t(`invoices:cancel.reasons.${reason}`, { lng: 'pt-BR' }),
  }))
  .refine(({ explanation }) => explanation.length >= MIN_EXPLANATION_LENGTH, {
    path: ['explanation'],
    error: () => t('invoices:validation.explanation', { minLength: MIN_EXPLANATION_LENGTH }),
  });
