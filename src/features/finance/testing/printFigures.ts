/**
 * The app's side of server/reports/tests/test_agreement.py. For each line of pulled records on
 * standard input, it prints the figures that Financial and the customers' screens would show.
 */

import { createInterface } from 'node:readline';

import { listReceivables } from '@/domain/balance';
import { listCustomerBalances } from '@/features/customers/customerList';
import { RecordSet } from '@/store/records/RecordSet';
import { convertToChanges } from '@/store/records/collections';

import { buildFinancialSummary } from '../financialSummary';

createInterface(process.stdin).on('line', (line) => {
  const { pulledRecords, currentMonth, timeZone } = JSON.parse(line);
  const records = new RecordSet();
  records.applyChanges(convertToChanges(pulledRecords));
  const openOrders = records.listOpenOrders();
  const customers = records.list('customers');
  const payments = records.list('payments');

  const figures = {
    financial: buildFinancialSummary({ openOrders, payments, currentMonth, timeZone }),
    customerList: listCustomerBalances(customers, openOrders),
    customerDetails: customers.flatMap(({ id }) =>
      listReceivables(records.listBy('orders', 'customerId', id)),
    ),
  };
  process.stdout.write(`${JSON.stringify(figures)}\n`);
});
