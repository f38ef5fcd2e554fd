import { pickChangedFields } from '@/domain/patches';
import { buildRecord } from '@/store/testing/buildRecord';

import { createCustomerSchema, formatCustomerValues, parseCustomerQuery } from './customerForm';

test('saving the form changes only the edited field', () => {
  const customer = buildRecord('customers', { phone: '+5511912345678', taxId: '52998224725' });
  const values = { ...formatCustomerValues(customer, 'BRL'), address: ' Rua A, 1 ' };

  const changes = pickChangedFields(customer, createCustomerSchema('BRL').parse(values));

  expect(changes).toEqual({ address: 'Rua A, 1' });
});

test.each([
  ['(11) 91234-5678', { phone: '(11) 91234-5678' }],
  ['Oficina 2 Irmãos ', { name: 'Oficina 2 Irmãos' }],
])('the search "%s" prefills %j', (query, expected) => {
  expect(parseCustomerQuery(query)).toEqual(expected);
});
