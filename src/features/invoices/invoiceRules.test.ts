import {
  findRejectionHint,
  formatRejectionMessage,
  getCertificateStatus,
  groupInvoices,
  isInvoiceable,
} from './invoiceRules';

test.each([
  ['completed', 'BRL', true],
  ['approved', 'BRL', true],
  ['quote', 'BRL', false],
  ['cancelled', 'BRL', false],
  ['completed', 'USD', false],
])('a %s order in %s is invoiceable: %s', (status, currency, expected) => {
  expect(isInvoiceable({ status }, currency)).toBe(expected);
});

test('a rejection is shown only while it is the latest attempt', () => {
  const [rejected, cancelled] = [{ status: 'rejected' }, { status: 'cancelled' }];

  expect(groupInvoices([cancelled, rejected])).toEqual({ rejected, cancelled: [cancelled] });
  expect(groupInvoices([rejected, cancelled])).toEqual({ cancelled: [cancelled] });
});

test('each line of a rejection gives the reason before its code', () => {
  expect(formatRejectionMessage('E0116: Informe a IM.\nSem código.')).toBe(
    'Informe a IM. (E0116)\nSem código.',
  );
});

test('a hint is found for a known code on any line of the message', () => {
  expect(findRejectionHint('E9999: Outro erro.\nE0116: Informe a IM.')).toBe('addRegistration');
});

test.each([
  ['2027-01-07T12:00:00Z', 'expired'],
  ['2027-02-01T12:00:00Z', 'expiring'],
  ['2027-06-01T12:00:00Z', 'valid'],
])('a certificate that ends on %s is %s', (expiresAt, expected) => {
  expect(getCertificateStatus({ expiresAt }, new Date('2027-01-08T12:00:00Z'))).toBe(expected);
});
