import { buildRecord } from '@/store/testing/buildRecord';
import { createTestStore } from '@/store/testing/createTestStore';

import { findDuplicateAsset, findDuplicateCustomer } from './duplicates';

const customer = buildRecord('customers', {
  name: 'João Souza',
  phone: '+5511912345678',
  email: 'joao@example.com',
  taxId: '52998224725',
});

describe('findDuplicateCustomer', () => {
  test.each([
    ['name', ' joao  SOUZA '],
    ['phone', '(11) 91234-5678'],
    ['email', 'Joao@Example.com '],
    ['taxId', '529.982.247-25'],
  ])('matches a %s typed as "%s"', (field, text) => {
    expect(findDuplicateCustomer([customer], { [field]: text }, 'BRL')).toEqual({
      customer,
      field,
    });
  });

  test('a shared phone outranks a shared name', () => {
    const namesake = buildRecord('customers', { name: 'Maria Lima' });
    const values = { name: 'Maria Lima', phone: '11912345678' };

    expect(findDuplicateCustomer([namesake, customer], values, 'BRL').customer).toBe(customer);
  });

  test('another surname is another person', () => {
    expect(findDuplicateCustomer([customer], { name: 'João Lima' }, 'BRL')).toBeNull();
  });

  test('blank fields do not match each other', () => {
    expect(
      findDuplicateCustomer([buildRecord('customers')], { name: 'Bia', phone: '' }, 'BRL'),
    ).toBeNull();
  });

  test('a deleted customer is ignored', () => {
    const deletedCustomer = { ...customer, deletedAt: customer.createdAt };

    expect(findDuplicateCustomer([deletedCustomer], { name: customer.name }, 'BRL')).toBeNull();
  });
});

describe('findDuplicateAsset', () => {
  const asset = buildRecord('assets', { plate: 'ABC1234' });

  test('matches a plate in the other Brazilian format', async () => {
    const { records } = await createTestStore({ records: { assets: [asset] } });

    expect(findDuplicateAsset(records, { id: 'new', plate: 'ABC1C34' })).toEqual(asset);
  });

  test('an asset is not its own duplicate', async () => {
    const { records } = await createTestStore({ records: { assets: [asset] } });

    expect(findDuplicateAsset(records, asset)).toBeUndefined();
  });
});
