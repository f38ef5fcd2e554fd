/** Brazilian tax ids: the CPF of a person, and the CNPJ of a company, which may have letters. */

interface TaxIdFormat {
  pattern: RegExp;
  /** Check digit weights rise from 2 at the right, and restart after this value. */
  maxWeight: number;
  displayTemplate: string;
}

const FORMATS: TaxIdFormat[] = [
  { pattern: /^(\d{3})(\d{3})(\d{3})(\d{2})$/, maxWeight: 11, displayTemplate: '$1.$2.$3-$4' },
  {
    pattern: /^([\dA-Z]{2})([\dA-Z]{3})([\dA-Z]{3})([\dA-Z]{4})(\d{2})$/,
    maxWeight: 9,
    displayTemplate: '$1.$2.$3/$4-$5',
  },
];
const REPEATED_CHARACTER_PATTERN = /^(.)\1+$/;
const ZERO_CHARACTER_CODE = '0'.charCodeAt(0);

function appendCheckDigit(base: string, maxWeight: number): string {
  const weightedSum = [...base].reverse().reduce((sum, character, index) => {
    const weight = 2 + (index % (maxWeight - 1));
    return sum + (character.charCodeAt(0) - ZERO_CHARACTER_CODE) * weight;
  }, 0);
  const remainder = weightedSum % 11;
  return base + String(remainder < 2 ? 0 : 11 - remainder);
}

export function normalizeTaxId(text: string): string {
  return text.toUpperCase().replace(/[^A-Z0-9]/g, '');
}

/** Returns a typed CPF or CNPJ in upper case without punctuation, or null when it is invalid. */
export function parseTaxId(text: string): string | null {
  const taxId = normalizeTaxId(text);
  const format = FORMATS.find(({ pattern }) => pattern.test(taxId));
  if (!format || REPEATED_CHARACTER_PATTERN.test(taxId)) return null;

  const withFirstDigit = appendCheckDigit(taxId.slice(0, -2), format.maxWeight);
  return appendCheckDigit(withFirstDigit, format.maxWeight) === taxId ? taxId : null;
}

export function formatTaxId(taxId: string): string {
  const format = FORMATS.find(({ pattern }) => pattern.test(taxId));
  return format ? taxId.replace(format.pattern, format.displayTemplate) : taxId;
}
