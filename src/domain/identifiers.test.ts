import { formatPhone, getWhatsAppNumber, parsePhone, suggestNinthDigit } from './phone';
import { convertToMercosul, formatPlate, getPlateFormat, normalizePlate } from './plate';
import { formatTaxId, parseTaxId } from './taxId';

describe('phone', () => {
  test.each([
    ['(55) 99123-4567', '5555991234567'],
    ['011 91234-5678', '5511912345678'],
    ['0 15 11 91234-5678', '5511912345678'],
    ['+55 11 91234 5678', '5511912345678'],
    ['5511912345678', '5511912345678'],
    ['+1 202 555 0143', '12025550143'],
  ])('%s opens the chat %s', (text, expected) => {
    expect(getWhatsAppNumber(text)).toBe(expected);
  });

  test.each(['', 'Ana', '91234-5678', '(20) 91234-5678', '(31) 9876-5432'])(
    '"%s" is invalid',
    (text) => {
      expect(parsePhone(text)).toBeNull();
    },
  );

  test('a mobile number without its ninth digit gets a suggestion', () => {
    expect(suggestNinthDigit('(31) 9876-5432')).toBe('+5531998765432');
  });

  test('a landline gets no ninth digit', () => {
    expect(suggestNinthDigit('(31) 3276-5432')).toBeNull();
  });

  test.each([
    ['+5511912345678', '(11) 91234-5678'],
    ['+12025550143', '+1 202 555 0143'],
    ['1234', '1234'],
  ])('%s is displayed as %s', (phone, expected) => {
    expect(formatPhone(phone)).toBe(expected);
  });
});

describe('plate', () => {
  test('is stored in upper case with no separator', () => {
    expect(normalizePlate(' rio-2a18 ')).toBe('RIO2A18');
  });

  test.each([
    ['RIO2A18', 'mercosul', 'RIO2A18'],
    ['RIO2018', 'old_brazilian', 'RIO-2018'],
    ['7XYZ123', 'other', '7XYZ123'],
  ])('%s is %s and is displayed as %s', (plate, expectedFormat, expectedText) => {
    expect([getPlateFormat(plate), formatPlate(plate)]).toEqual([expectedFormat, expectedText]);
  });

  test('an old plate equals its Mercosul replacement', () => {
    expect(convertToMercosul('RIO2918')).toBe(convertToMercosul('RIO2J18'));
  });
});

describe('tax id', () => {
  test.each(['529.982.247-25', '11.444.777/0001-61', '12.ABC.345/01DE-35'])(
    '%s survives parsing and formatting',
    (text) => {
      expect(formatTaxId(parseTaxId(text.toLowerCase()))).toBe(text);
    },
  );

  test.each(['529.982.247-26', '222.222.222-22', '12.ABC.345/01DE-3A', '5299822472', ''])(
    '"%s" is invalid',
    (text) => {
      expect(parseTaxId(text)).toBeNull();
    },
  );
});
