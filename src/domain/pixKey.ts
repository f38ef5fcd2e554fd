import { formatPhone, parsePhone } from './phone';
import type { PixKeyType } from './records';
import { formatTaxId, parseTaxId } from './taxId';

const TAX_ID_LENGTHS = { cpf: 11, cnpj: 14 };
const EMAIL_PATTERN = /^[a-z0-9.!#$&'*+/=?^_`{|}~-]+@[a-z0-9-]+(\.[a-z0-9-]+)+$/;
const UUID_PATTERN = /^([\da-f]{8})-?([\da-f]{4})-?([\da-f]{4})-?([\da-f]{4})-?([\da-f]{12})$/;

/** Returns a typed Pix key as a BR Code carries it, or null when it is not a key of `keyType`. */
export function parsePixKey(text: string, keyType: PixKeyType): string | null {
  const key = text.trim().toLowerCase();
  switch (keyType) {
    case 'cpf':
    case 'cnpj': {
      const taxId = parseTaxId(key);
      return taxId?.length === TAX_ID_LENGTHS[keyType] ? taxId : null;
    }
    case 'phone':
      return parsePhone(key);
    case 'email':
      return EMAIL_PATTERN.test(key) ? key : null;
    case 'random':
      return UUID_PATTERN.exec(key)?.slice(1).join('-') ?? null;
  }
}

/** Formats a stored key for display. `parsePixKey` reverses it. */
export function formatPixKey(key: string, keyType: PixKeyType | null): string {
  if (keyType === 'cpf' || keyType === 'cnpj') return formatTaxId(key);
  return keyType === 'phone' ? formatPhone(key) : key;
}
