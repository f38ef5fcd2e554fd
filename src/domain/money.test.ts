import * as fc from 'fast-check';

import { MAX_AMOUNT_CENTS, calculateLineTotal, parseMoney, parseQuantity } from './money';

describe('parseMoney', () => {
  test.each(['1.543,00', '1543', '1,543.00', 'R$ 1.543', '1 543,0', '1543,'])(
    'reads %s as 154300 cents',
    (text) => expect(parseMoney(text)).toBe(154300),
  );

  test.each(['', ',', 'abc', '-5', '1,2,3', '1.543.00', '0,125', '10000000'])(
    'rejects "%s"',
    (text) => expect(parseMoney(text)).toBeNull(),
  );

  test.each(['pt-BR', 'en'])('reads back any amount formatted in %s', (locale) => {
    const { format } = new Intl.NumberFormat(locale, { style: 'currency', currency: 'BRL' });

    fc.assert(
      fc.property(fc.nat(MAX_AMOUNT_CENTS), (cents) => {
        expect(parseMoney(format(cents / 100))).toBe(cents);
      }),
    );
  });
});

describe('parseQuantity', () => {
  test.each([
    ['3,5', '3.5'],
    ['3.500', '3.5'],
    [' 02 ', '2'],
    [',25', '0.25'],
  ])('reads "%s" as %s', (text, expected) => expect(parseQuantity(text)).toBe(expected));

  test.each(['', '0', '-1', '1,2345', '100000', 'dois'])('rejects "%s"', (text) =>
    expect(parseQuantity(text)).toBeNull(),
  );
});

describe('calculateLineTotal', () => {
  test('rounds half a cent up', () => {
    expect(calculateLineTotal('3.5', 3995)).toBe(13983);
  });

  test('is exact for an integer quantity', () => {
    fc.assert(
      fc.property(fc.nat(9999), fc.nat(MAX_AMOUNT_CENTS), (quantity, cents) => {
        expect(calculateLineTotal(String(quantity), cents)).toBe(quantity * cents);
      }),
    );
  });
});
