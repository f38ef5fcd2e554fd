import { calculateOwed } from '@/domain/balance';
import { getNextStep, NEXT_STEPS } from '@/domain/orderStatus';
import type { Order, OrderStatus } from '@/domain/records';
import { splitSearchTerms } from '@/domain/search';
import type { Store } from '@/store/Store';

const ORDER_GROUPS = [...NEXT_STEPS, 'closed', 'cancelled'] as const;

export type GroupName = (typeof ORDER_GROUPS)[number] | 'search_results';

export interface HomeFilter {
  query: string;
  /** Null selects the orders with a next step, or every order during a search. */
  status: OrderStatus | null;
}

export interface GroupEntry {
  type: 'group';
  name: GroupName;
  orderCount: number;
  /** Null for a group whose sum has no meaning. */
  sumCents: number | null;
}

interface OrderEntry {
  type: 'order';
  order: Order;
  isFirst: boolean;
  isLast: boolean;
}

export type HomeEntry = GroupEntry | OrderEntry;

export function isSearchQuery(query: string): boolean {
  return splitSearchTerms(query).length > 0;
}

function getGroupName(order: Order): GroupName {
  return getNextStep(order) ?? (order.status === 'cancelled' ? 'cancelled' : 'closed');
}

function calculateGroupSum(name: GroupName, orders: readonly Order[]): number | null {
  if (name === 'cancelled' || name === 'search_results') return null;
  return orders.reduce(
    (sum, order) => sum + (name === 'collect' ? calculateOwed(order) : order.totalCents),
    0,
  );
}

function buildGroupEntries(name: GroupName, orders: readonly Order[]): HomeEntry[] {
  if (orders.length === 0) return [];

  return [
    { type: 'group', name, orderCount: orders.length, sumCents: calculateGroupSum(name, orders) },
    ...orders.map((order, index): OrderEntry => ({
      type: 'order',
      order,
      isFirst: index === 0,
      isLast: index === orders.length - 1,
    })),
  ];
}

/** Returns Home's rows: orders grouped by next step, or search results in the search's order. */
export function listHomeEntries(
  { records, search }: Pick<Store, 'records' | 'search'>,
  { query, status }: HomeFilter,
): HomeEntry[] {
  if (isSearchQuery(query)) {
    const matches = search
      .searchOrders(query)
      .filter((order) => !status || order.status === status);
    return buildGroupEntries('search_results', matches);
  }

  const orders = status ? records.listBy('orders', 'status', status) : records.listOpenOrders();
  const groups = new Map<GroupName, Order[]>(ORDER_GROUPS.map((name) => [name, []]));
  orders.forEach((order) => groups.get(getGroupName(order))?.push(order));
  return [...groups].flatMap(([name, groupOrders]) => buildGroupEntries(name, groupOrders));
}
