import { listReferencedIds, type Mutation } from '@/domain/mutations';
import type { Store } from '@/store/Store';
import type { OutboxEntry, Rejection } from '@/store/storage/Outbox';

const DEPENDENCY_REJECTION: Rejection = {
  code: 'dependency_rejected',
  message: 'The mutation names a record whose creation was rejected.',
};

export interface RejectedMutation {
  mutation: Mutation;
  rejection: Rejection;
  /** Later mutations that need a record that this one creates. They share its fate. */
  dependents: Mutation[];
}

/** Returns the entries after `root` that name a record created by it or by one another. */
function listDependents(root: OutboxEntry, entries: readonly OutboxEntry[]): OutboxEntry[] {
  const createdIds = new Set(root.createdIds);
  return entries.filter((entry) => {
    const isDependent =
      entry.sequence > root.sequence &&
      listReferencedIds(entry.mutation).some((id) => createdIds.has(id));
    if (isDependent) entry.createdIds.forEach((id) => createdIds.add(id));
    return isDependent;
  });
}

/** Returns the entries of `unsentEntries` that cannot apply without `rejectedEntries`, rejected. */
export function rejectDependents(
  rejectedEntries: readonly OutboxEntry[],
  unsentEntries: readonly OutboxEntry[],
): OutboxEntry[] {
  const dependents = new Set(
    rejectedEntries.flatMap((root) => listDependents(root, unsentEntries)),
  );
  return [...dependents].map((entry) => ({ ...entry, rejection: DEPENDENCY_REJECTION }));
}

/** Partitions the rejected entries. Each group starts with the entry that the others depend on. */
function groupRejectedEntries(outbox: readonly OutboxEntry[]): OutboxEntry[][] {
  const ungroupedEntries = new Set(outbox.filter((entry) => entry.rejection));
  const groups = [];
  for (const root of ungroupedEntries) {
    const group = [root, ...listDependents(root, [...ungroupedEntries])];
    group.forEach((entry) => ungroupedEntries.delete(entry));
    groups.push(group);
  }
  return groups;
}

function findGroup(outbox: readonly OutboxEntry[], mutationId: string): OutboxEntry[] {
  const groups = groupRejectedEntries(outbox);
  return groups.find(([root]) => root?.mutation.mutationId === mutationId) ?? [];
}

export function listRejectedMutations(outbox: readonly OutboxEntry[]): RejectedMutation[] {
  return groupRejectedEntries(outbox).flatMap(([root, ...dependents]) => {
    if (!root?.rejection) return [];
    const { mutation, rejection } = root;
    return { mutation, rejection, dependents: dependents.map((entry) => entry.mutation) };
  });
}

/** The server answers a known `mutationId` with its stored result, so the copy gets a new one. */
function renewEntry(store: Store, entry: OutboxEntry): OutboxEntry {
  const mutation = { ...entry.mutation, mutationId: store.dependencies.generateId() };
  if (mutation.type === 'saveOrder' && entry.rejection?.code === 'status_conflict') {
    mutation.baseStatus = store.records.get('orders', mutation.order.id)?.status;
  }
  return { ...entry, mutation, rejection: null };
}

/** Queues a rejected mutation and its dependents again. It confirms a `status_conflict` reset. */
export function resubmitMutation(store: Store, mutationId: string): Promise<void> {
  return store.write(async (database) => {
    const group = findGroup(database.outbox.entries, mutationId);
    await database.outbox.put(group.map((entry) => renewEntry(store, entry)));
    database.replayOutbox();
  });
}

/** Deletes a rejected mutation, with its dependents and their files. */
export async function discardMutation(store: Store, mutationId: string): Promise<void> {
  const createdIds = await store.write(async ({ outbox }) => {
    const group = findGroup(outbox.entries, mutationId);
    await outbox.remove(group);
    return group.flatMap((entry) => entry.createdIds);
  });
  const fileIds = createdIds.filter(
    (id) => store.files.get(id) && !store.records.get('attachments', id),
  );
  await Promise.all(fileIds.map((id) => store.files.remove(id)));
}
