type PlateFormat = 'mercosul' | 'old_brazilian' | 'other';

const MERCOSUL_PATTERN = /^[A-Z]{3}\d[A-Z]\d{2}$/;
const OLD_BRAZILIAN_PATTERN = /^[A-Z]{3}\d{4}$/;
/** Indexed by the digit that each letter replaces as the fifth character. */
const MERCOSUL_LETTERS = 'ABCDEFGHIJ';

/** Returns a plate as it is stored: upper case, with no separator. */
export function normalizePlate(text: string): string {
  return text.toUpperCase().replace(/[^A-Z0-9]/g, '');
}

export function getPlateFormat(plate: string): PlateFormat {
  if (MERCOSUL_PATTERN.test(plate)) return 'mercosul';
  return OLD_BRAZILIAN_PATTERN.test(plate) ? 'old_brazilian' : 'other';
}

/** Formats a stored plate as it is printed on the vehicle. */
export function formatPlate(plate: string): string {
  return OLD_BRAZILIAN_PATTERN.test(plate) ? `${plate.slice(0, 3)}-${plate.slice(3)}` : plate;
}

/** Two plates identify the same vehicle when their Mercosul forms are equal. */
export function convertToMercosul(plate: string): string {
  if (!OLD_BRAZILIAN_PATTERN.test(plate)) return plate;
  return plate.slice(0, 4) + MERCOSUL_LETTERS.charAt(Number(plate[4])) + plate.slice(5);
}

/** Returns `plate` and, when it has one, its equivalent in the other Brazilian format. */
export function listPlateForms(plate: string): string[] {
  if (OLD_BRAZILIAN_PATTERN.test(plate)) return [plate, convertToMercosul(plate)];

  const digit = MERCOSUL_PATTERN.test(plate) ? MERCOSUL_LETTERS.indexOf(plate.charAt(4)) : -1;
  return digit < 0 ? [plate] : [plate, `${plate.slice(0, 4)}${digit}${plate.slice(5)}`];
}
