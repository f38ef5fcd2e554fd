import '@/locales/i18n';

import {
  buildIssuerValues,
  cancellationSchema,
  createIssuerSchema,
  siteAddressSchema,
} from './invoiceForms';

const TAX_ID = '12ABC34501DE35';
const MUNICIPALITY = { code: '3550308', name: 'São Paulo', state: 'SP' };

function parseIssuer(fields = {}, lineOfWork = 'automotive') {
  const setup = { certificate: { taxId: TAX_ID }, issuer: null };
  const values = { ...buildIssuerValues(setup, lineOfWork, String), municipality: MUNICIPALITY };
  return createIssuerSchema(TAX_ID).safeParse({ ...values, ...fields });
}

test('a MEI needs to choose only the municipality', () => {
  expect(parseIssuer({}, 'electronics').data).toMatchObject({
    taxId: TAX_ID,
    municipalityCode: '3550308',
    taxRate: null,
    nbsCode: '120017000',
    environment: 'test',
  });
});

test('codes and the rate are accepted as an accountant writes them', () => {
  const fields = {
    taxRegime: 'simples',
    taxRate: '6,5 %',
    serviceCode: '14.01.01',
    nbsCode: '1.2001.31.10',
  };

  expect(parseIssuer(fields).data).toMatchObject({
    taxRate: '6.5',
    serviceCode: '140101',
    nbsCode: '120013110',
  });
});

test.each([
  [['taxId'], { taxId: '11.222.333/0001-81' }],
  [['serviceCode'], { serviceCode: '14.01' }],
  [['taxRate'], { taxRegime: 'simples', taxRate: '0' }],
  [['municipality', 'taxRate'], { taxRegime: 'simples', municipality: null }],
])('%j is reported as invalid for %j', (expectedFields, fields) => {
  expect(parseIssuer(fields).error.issues.flatMap(({ path }) => path)).toEqual(expectedFields);
});

test('a postal code loses its punctuation', () => {
  const address = {
    municipality: MUNICIPALITY,
    postalCode: '01.001-000',
    street: 'Rua A',
    number: '1',
    district: 'Sé',
  };

  expect(siteAddressSchema.parse(address).postalCode).toBe('01001000');
});

test.each([
  ['issuing_error', true],
  ['service_not_provided', true],
  ['other', false],
])('cancelling for %s with no explanation is accepted: %s', (reason, expected) => {
  expect(cancellationSchema.safeParse({ reason, explanation: '' }).success).toBe(expected);
});
