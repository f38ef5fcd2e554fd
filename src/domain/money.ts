/** Money is an integer number of cents. A quantity is a decimal string, such as "3.5". */

export const MAX_AMOUNT_CENTS = 999_999_999;
const MAX_QUANTITY = 99_999;

const QUANTITY_DECIMAL_PLACES = 3;
const QUANTITY_SCALE = 10n ** BigInt(QUANTITY_DECIMAL_PLACES);

const CURRENCY_SYMBOL_PATTERN = /^(R\$|US\$|\$|€|£)/i;
// Thousands groups share one separator, and the decimal separator is the other one.
const AMOUNT_PATTERNS = [
  /^(\d*)(?:[.,](\d{0,2}))?$/,
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d{0,2}))?$/,
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d{0,2}))?$/,
];
const QUANTITY_PATTERN = /^(\d*)(?:[.,](\d{0,3}))?$/;

/** Parses a typed amount in Brazilian or English notation. Returns null when it is invalid. */
export function parseMoney(text: string): number | null {
  const amount = text.replace(/\s/g, '').replace(CURRENCY_SYMBOL_PATTERN, '');
  const match = AMOUNT_PATTERNS.map((pattern) => pattern.exec(amount)).find(Boolean);
  if (!match || !/\d/.test(amount)) return null;

  const [, integerPart = '', fractionPart = ''] = match;
  const cents = Number(integerPart.replace(/\D/g, '') + fractionPart.padEnd(2, '0'));
  return cents <= MAX_AMOUNT_CENTS ? cents : null;
}

/** Parses a typed quantity with a decimal comma or point. Returns null unless it is above 0. */
export function parseQuantity(text: string): string | null {
  const match = QUANTITY_PATTERN.exec(text.trim());
  if (!match) return null;

  const quantity = Number(`0${match[1]}.${match[2] ?? ''}`);
  return quantity > 0 && quantity <= MAX_QUANTITY ? String(quantity) : null;
}

/** Returns null when the result is not above 0. */
export function addToQuantity(quantity: string, amount: number): string | null {
  const sum = Number((Number(quantity) + amount).toFixed(QUANTITY_DECIMAL_PLACES));
  return sum > 0 ? String(sum) : null;
}

/** Returns `quantity` × `unitPriceCents`, rounded half up to a cent. */
export function calculateLineTotal(quantity: string, unitPriceCents: number): number {
  const [integerPart = '', fractionPart = ''] = quantity.split('.');
  const scaledQuantity = BigInt(integerPart + fractionPart.padEnd(QUANTITY_DECIMAL_PLACES, '0'));
  return Number((scaledQuantity * BigInt(unitPriceCents) + QUANTITY_SCALE / 2n) / QUANTITY_SCALE);
}
