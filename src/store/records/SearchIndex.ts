import { listPlateForms } from '@/domain/plate';
import type { AnyRecord, Asset, Collection, Customer, Order } from '@/domain/records';
import { normalizeSearchText, splitSearchTerms } from '@/domain/search';

import type { RecordSet } from './RecordSet';

const ORDER_NUMBER_PATTERN = /^\s*(?:os)?\s*#?\s*(\d+)\s*$/i;

function listAssetWords(asset: Asset | undefined): unknown[] {
  if (!asset) return [];
  return [asset.label, asset.serial, ...listPlateForms(asset.plate ?? '')];
}

function listCustomerWords(customer: Customer | undefined): unknown[] {
  return customer ? [customer.name, customer.phone] : [];
}

function filterByTerms<Value>(
  values: readonly Value[],
  query: string,
  getText: (value: Value) => string,
): readonly Value[] {
  return splitSearchTerms(query).reduce(
    (matches, term) => matches.filter((value) => getText(value).includes(term)),
    values,
  );
}

/** Caches the normalized text of each order and customer, and drops it when a source changes. */
export class SearchIndex {
  private readonly orderTexts = new Map<string, string>();
  private readonly customerTexts = new Map<string, string>();

  constructor(private readonly records: RecordSet) {
    records.addWriteListener((collection, record) => this.invalidate(collection, record));
  }

  /** Matches customer, phone, asset, plate, serial, number and item. An exact number is first. */
  searchOrders(query: string): readonly Order[] {
    const orders = this.records.list('orders');
    const matches = filterByTerms(orders, query, (order) => this.getOrderText(order));
    const number = ORDER_NUMBER_PATTERN.exec(query)?.[1];
    const numberedOrder = number && orders.find((order) => order.number === Number(number));
    if (!numberedOrder) return matches;
    return [numberedOrder, ...matches.filter((order) => order !== numberedOrder)];
  }

  /** Matches name, phone, email, tax id and the customer's assets. Leaves out deleted customers. */
  searchCustomers(query: string): readonly Customer[] {
    const customers = this.records.list('customers').filter((customer) => !customer.deletedAt);
    return filterByTerms(customers, query, (customer) => this.getCustomerText(customer));
  }

  /** Indexes orders ahead of the first search. */
  indexOrders(orderIds: readonly string[]): void {
    for (const orderId of orderIds) {
      const order = this.records.get('orders', orderId);
      if (order) this.getOrderText(order);
    }
  }

  private getOrderText(order: Order): string {
    const cachedText = this.orderTexts.get(order.id);
    if (cachedText !== undefined) return cachedText;

    const words = [
      order.number,
      ...listCustomerWords(this.records.get('customers', order.customerId)),
      ...listAssetWords(this.records.get('assets', order.assetId)),
      ...this.records.listBy('orderItems', 'orderId', order.id).map((item) => item.name),
    ];
    const text = normalizeSearchText(words.join(' '));
    this.orderTexts.set(order.id, text);
    return text;
  }

  private getCustomerText(customer: Customer): string {
    const cachedText = this.customerTexts.get(customer.id);
    if (cachedText !== undefined) return cachedText;

    const assets = this.records.listBy('assets', 'customerId', customer.id);
    const words = [
      ...listCustomerWords(customer),
      customer.email,
      customer.taxId,
      ...assets.filter((asset) => !asset.deletedAt).flatMap(listAssetWords),
    ];
    const text = normalizeSearchText(words.join(' '));
    this.customerTexts.set(customer.id, text);
    return text;
  }

  private invalidate(collection: Collection, record: AnyRecord): void {
    if (collection === 'orders') {
      this.orderTexts.delete(record.id);
    } else if (collection === 'orderItems' && 'qty' in record) {
      this.orderTexts.delete(record.orderId);
    } else if (collection === 'customers') {
      this.customerTexts.delete(record.id);
      this.invalidateOrders('customerId', record.id);
    } else if (collection === 'assets' && 'plate' in record) {
      if (record.customerId) this.customerTexts.delete(record.customerId);
      this.invalidateOrders('assetId', record.id);
    }
  }

  private invalidateOrders(field: 'customerId' | 'assetId', id: string): void {
    this.records.listBy('orders', field, id).forEach((order) => this.orderTexts.delete(order.id));
  }
}
