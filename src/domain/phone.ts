import {
  type CountryCode,
  isSupportedCountry,
  parsePhoneNumberFromString,
} from 'libphonenumber-js/max';

const DEFAULT_COUNTRY: CountryCode = 'BR';
const PHONE_QUERY_PATTERN = /^[\d\s()+-]+$/;
/** An area code and a Brazilian mobile number as it was before the ninth digit was added. */
const EIGHT_DIGIT_MOBILE_PATTERN = /^\+55(\d{2})([6-9]\d{7})$/;

/** Returns the country of a workspace's national numbers: a currency code starts with it. */
export function getPhoneCountry(currency: string): CountryCode {
  const country = currency.slice(0, 2);
  return isSupportedCountry(country) ? country : DEFAULT_COUNTRY;
}

/** Whether a search query has only the characters of a phone number. */
export function isPhoneQuery(query: string): boolean {
  return PHONE_QUERY_PATTERN.test(query);
}

/** Returns a typed phone number in E.164, or null when it is not a valid number. */
export function parsePhone(text: string, country = DEFAULT_COUNTRY): string | null {
  const phone = parsePhoneNumberFromString(text, country);
  return phone?.isValid() ? phone.number : null;
}

/** For a Brazilian mobile number typed without its ninth digit, returns it complete, in E.164. */
export function suggestNinthDigit(text: string): string | null {
  const phone = parsePhoneNumberFromString(text, DEFAULT_COUNTRY);
  const match = EIGHT_DIGIT_MOBILE_PATTERN.exec(phone?.number ?? '');
  return match && parsePhone(`+55${match[1]}9${match[2]}`);
}

/** Formats a stored number for display: national inside `country`, international elsewhere. */
export function formatPhone(storedPhone: string, country = DEFAULT_COUNTRY): string {
  const phone = parsePhoneNumberFromString(storedPhone, country);
  if (!phone?.isValid()) return storedPhone;
  return phone.country === country ? phone.formatNational() : phone.formatInternational();
}

/** Returns the digits that identify a chat in a wa.me link, or null for an invalid number. */
export function getWhatsAppNumber(text: string, country = DEFAULT_COUNTRY): string | null {
  return parsePhone(text, country)?.replace('+', '') ?? null;
}
