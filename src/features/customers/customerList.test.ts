import { array, assert, constantFrom, nat, property, record } from 'fast-check';

import { calculateTotalOwed } from '@/domain/balance';
import { ORDER_STATUSES } from '@/domain/orderStatus';
import { buildRecord } from '@/store/testing/buildRecord';

import { filterBalances, listCustomerBalances, listDebtors } from './customerList';

const customers = ['Zeca', 'bruno', 'Ângela'].map((name) => buildRecord('customers', { name }));
const [zeca, bruno, angela] = customers;

function listNames(balances) {
  return balances.map(({ customer }) => customer.name);
}

test('customers are sorted without regard to case or accents', () => {
  expect(listNames(listCustomerBalances(customers, []))).toEqual(['Ângela', 'bruno', 'Zeca']);
});

test('the matches of a search stay sorted', () => {
  const balances = filterBalances(listCustomerBalances(customers, []), [zeca, angela]);

  expect(listNames(balances)).toEqual(['Ângela', 'Zeca']);
});

test('debtors come by amount, and a quote is no debt', () => {
  const orders = [
    { customerId: angela.id, status: 'approved', totalCents: 100 },
    { customerId: zeca.id, status: 'completed', totalCents: 200 },
    { customerId: bruno.id, status: 'quote', totalCents: 900 },
  ].map((fields) => buildRecord('orders', fields));

  expect(listNames(listDebtors(listCustomerBalances(customers, orders)))).toEqual([
    'Zeca',
    'Ângela',
  ]);
});

test("the customers' balances add up to the total owed", () => {
  const order = record({
    customerId: constantFrom(...customers.map(({ id }) => id)),
    status: constantFrom(...ORDER_STATUSES),
    totalCents: nat(100_000),
    paidCents: nat(100_000),
  }).map((fields) => buildRecord('orders', fields));

  assert(
    property(array(order), (orders) => {
      const balances = listCustomerBalances(customers, orders);

      expect(balances.reduce((sum, { owedCents }) => sum + owedCents, 0)).toBe(
        calculateTotalOwed(orders),
      );
    }),
  );
});
