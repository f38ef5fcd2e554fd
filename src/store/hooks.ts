/** How screens read and change local data. Each hook renders again only when its result changes. */

import { createContext, use, useCallback, useMemo } from 'react';
import { type StoreApi, useStore as useZustandStore } from 'zustand';

import { hasPermission } from '@/domain/permissions';
import {
  type Feature,
  getCountedMonth,
  getMonthlyUsage,
  hasFeature,
  type MonthlyUsage,
} from '@/domain/plans';
import type {
  Collection,
  Customer,
  Member,
  Order,
  Permission,
  RecordOf,
  Workspace,
} from '@/domain/records';

import type { Store, StoreState } from './Store';
import { GUEST_IDENTITY } from './identity';
import { buildDefaultRecord } from './mutations/recordDefaults';

/** Holds the current store, which sign-in and sign-out replace. */
type StoreSource = Pick<StoreApi<{ store: Store }>, 'getState' | 'getInitialState' | 'subscribe'>;

export const StoreContext = createContext<StoreSource | null>(null);

const DEFAULT_WORKSPACE = buildDefaultRecord('workspaces', GUEST_IDENTITY.workspaceId, '');
const DEFAULT_MEMBER = buildDefaultRecord('members', GUEST_IDENTITY.memberId, '');

function useStoreSource(): StoreSource {
  const source = use(StoreContext);
  if (!source) throw new Error('Store hooks require a DataProvider above them.');
  return source;
}

/** For event handlers: `records`, `files`, `localValues`. Reading from it does not subscribe. */
export function useStore(): Store {
  return useZustandStore(useStoreSource(), (state) => state.store);
}

/** `select` must return a primitive, a record or a list from the store: never a new object. */
export function useStoreSelector<Value>(select: (store: Store, state: StoreState) => Value): Value {
  const store = useStore();
  return useZustandStore(store.state, (state) => select(store, state));
}

/** The function is stable, and reaches the current store even when it is called after a sign-in. */
export function useDispatch(): Store['dispatch'] {
  const source = useStoreSource();
  return useCallback((input) => source.getState().store.dispatch(input), [source]);
}

/** Returns the generator of ids for new records. */
export function useGenerateId(): () => string {
  return useStore().dependencies.generateId;
}

/** False for a moment after start-up, while only the open orders are in memory. */
export function useIsHistoryLoaded(): boolean {
  return useStoreSelector((_, state) => state.isHistoryLoaded);
}

/** False until onboarding or sign-in. `useWorkspace` then returns the default values. */
export function useHasWorkspace(): boolean {
  return useStoreSelector((store) => store.hasWorkspace);
}

export function useWorkspace(): Workspace {
  return useStoreSelector((store) => store.workspace ?? DEFAULT_WORKSPACE);
}

/** A guest is the owner of the local workspace. */
export function useCurrentMember(): Member {
  return useStoreSelector((store) => store.member ?? DEFAULT_MEMBER);
}

export function useIsOwner(): boolean {
  return useCurrentMember().role === 'owner';
}

export function usePermission(permission: Permission): boolean {
  return hasPermission(useCurrentMember(), permission);
}

export function useFeature(feature: Feature): boolean {
  return hasFeature(useWorkspace().plan, feature);
}

export function useRecord<Name extends Collection>(
  collection: Name,
  id: string | null | undefined,
): RecordOf<Name> | undefined {
  return useStoreSelector(({ records }) => records.get(collection, id));
}

/** Orders are newest first; others by `position`, then oldest first. Soft-deleted ones included. */
export function useRecords<Name extends Collection>(collection: Name): readonly RecordOf<Name>[] {
  return useStoreSelector(({ records }) => records.list(collection));
}

/** An indexed look-up by any field, such as `useRecordsBy('orders', 'customerId', id)`. */
export function useRecordsBy<Name extends Collection, Field extends keyof RecordOf<Name>>(
  collection: Name,
  field: Field,
  value: RecordOf<Name>[Field] | null | undefined,
): readonly RecordOf<Name>[] {
  return useStoreSelector(({ records }) => records.listBy(collection, field, value));
}

/** The orders that have a next step, newest first. Every order that is owed is among them. */
export function useOpenOrders(): readonly Order[] {
  return useStoreSelector(({ records }) => records.listOpenOrders());
}

/** Computes a value from several collections, again after each write. Memoize `compute`. */
export function useDerivedValue<Value>(compute: (store: Store) => Value): Value {
  const store = useStore();
  const revision = useZustandStore(store.state, (state) => state.revision);
  // eslint-disable-next-line react-hooks/exhaustive-deps -- `revision` stands for the records.
  return useMemo(() => compute(store), [compute, store, revision]);
}

/** An empty query gives every order. */
export function useOrderSearch(query: string): readonly Order[] {
  return useDerivedValue(useCallback((store) => store.search.searchOrders(query), [query]));
}

/** An empty query gives every customer that is not deleted. */
export function useCustomerSearch(query: string): readonly Customer[] {
  return useDerivedValue(useCallback((store) => store.search.searchCustomers(query), [query]));
}

export function useMonthlyUsage(): MonthlyUsage {
  const { plan, timeZone } = useWorkspace();
  const month = getCountedMonth(useStore().dependencies.getCurrentTime(), timeZone);
  return getMonthlyUsage(plan, useRecordsBy('orders', 'countedMonth', month).length);
}

/** The URI of a file in `store.files`, or null when it is not on this phone. */
export function useLocalFileUri(fileId: string): string | null {
  const { fileStorage } = useStore().dependencies;
  const path = useStoreSelector(({ files }) => files.get(fileId)?.path);
  return useMemo(() => (path ? fileStorage.getUri(path) : null), [fileStorage, path]);
}
