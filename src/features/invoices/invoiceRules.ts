import { differenceInDays, isBefore } from 'date-fns';

import { isActiveInvoice, type Invoice, type Order, type OrderItem } from '@/domain/records';

import type { Certificate, Municipality } from './invoiceTypes';

/** An NFS-e exists only in Brazil. */
export const INVOICE_CURRENCY = 'BRL';

const EXPIRY_NOTICE_DAYS = 30;
/** The branches of a company share these first characters of the CNPJ, and one certificate. */
const CNPJ_ROOT_LENGTH = 8;

/** Sefin's rule codes for the rejections that the user can fix. */
const REJECTION_HINTS = [
  { pattern: /\bE0116\b/, hint: 'addRegistration' },
  { pattern: /\bE0120\b/, hint: 'removeRegistration' },
  { pattern: /\bE0160\b/, hint: 'taxRegime' },
  { pattern: /\bE031[0-6]\b/, hint: 'serviceCode' },
  { pattern: /\bE120\d\b/, hint: 'certificate' },
] as const;

type RejectionHint = (typeof REJECTION_HINTS)[number]['hint'];

interface InvoiceHistory {
  active?: Invoice;
  /** The latest attempt, when it was rejected. Earlier rejections are no longer relevant. */
  rejected?: Invoice;
  cancelled: Invoice[];
}

/** `invoices` are one order's, oldest first. */
export function groupInvoices(invoices: readonly Invoice[]): InvoiceHistory {
  const latest = invoices.at(-1);
  return {
    active: invoices.find(isActiveInvoice),
    rejected: latest?.status === 'rejected' ? latest : undefined,
    cancelled: invoices.filter(({ status }) => status === 'cancelled').reverse(),
  };
}

export function isInvoiceable({ status }: Pick<Order, 'status'>, currency: string): boolean {
  return currency === INVOICE_CURRENCY && status !== 'quote' && status !== 'cancelled';
}

export function hasChargedService(items: readonly OrderItem[]): boolean {
  return items.some(({ type, unitPriceCents }) => type === 'service' && unitPriceCents > 0);
}

export function findRejectionHint(message: string): RejectionHint | undefined {
  return REJECTION_HINTS.find(({ pattern }) => pattern.test(message))?.hint;
}

/** Moves the rule code that starts each line of Sefin's message to the line's end. */
export function formatRejectionMessage(message: string): string {
  return message.replace(/^(E\d+): (.+)$/gm, '$2 ($1)');
}

export function getCertificateStatus(
  { expiresAt }: Pick<Certificate, 'expiresAt'>,
  now: Date | number,
): 'valid' | 'expiring' | 'expired' {
  if (isBefore(expiresAt, now)) return 'expired';
  return differenceInDays(expiresAt, now) < EXPIRY_NOTICE_DAYS ? 'expiring' : 'valid';
}

export function isSameCompany(taxId: string, otherTaxId: string): boolean {
  return (
    taxId.length === otherTaxId.length && taxId.startsWith(otherTaxId.slice(0, CNPJ_ROOT_LENGTH))
  );
}

export function formatMunicipality({ name, state }: Municipality): string {
  return `${name}, ${state}`;
}
