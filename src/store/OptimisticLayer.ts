import type { Mutation } from '@/domain/mutations';

import { StoreError } from './StoreError';
import type { Identity } from './identity';
import { type MutationContext, requireRecord } from './mutations/context';
import { applyMutation } from './mutations/reducers';
import type { RecordSet, Transaction } from './records/RecordSet';
import type { RecordChange } from './records/collections';
import type { NewOutboxEntry } from './storage/Outbox';

/** Applies pending mutations over the confirmed records, in memory only. */
export class OptimisticLayer {
  private transactions: Transaction[] = [];

  constructor(
    private readonly records: RecordSet,
    private readonly identity: Identity,
    private readonly generateId: () => string,
  ) {}

  /** Returns what a new mutation would change, or throws why it is refused. Changes nothing. */
  previewMutation(mutation: Mutation, orderNumber: number | null): Transaction {
    const transaction = this.runMutation(mutation, { orderNumber, canCreate: () => true });
    this.records.rollBack(transaction);
    return transaction;
  }

  /** A mutation that no longer applies shows no effect. Only the server can reject it. */
  addEntry({ mutation, createdIds }: NewOutboxEntry): void {
    const canCreate = (id: string): boolean => createdIds.includes(id);
    try {
      this.transactions.push(this.runMutation(mutation, { orderNumber: null, canCreate }));
    } catch (error) {
      if (!(error instanceof StoreError)) console.error(error);
    }
  }

  /** Whether a pending mutation changed a record that `changes` also changes. */
  overlaps(changes: readonly RecordChange[]): boolean {
    if (this.transactions.length === 0) return false;
    const ids = new Set(changes.map(({ id }) => id));
    return this.transactions.some(({ undoLog }) => undoLog.some(({ id }) => ids.has(id)));
  }

  /** Runs `task` on the confirmed records, then applies `entries` over them. */
  rebase<Result>(entries: readonly NewOutboxEntry[], task: () => Result): Result {
    this.transactions.reverse().forEach((transaction) => this.records.rollBack(transaction));
    this.transactions = [];
    try {
      return task();
    } finally {
      entries.forEach((entry) => this.addEntry(entry));
    }
  }

  /** Applies `mutation` in memory, or throws why it is refused. */
  runMutation(
    mutation: Mutation,
    options: Pick<MutationContext, 'orderNumber' | 'canCreate'>,
  ): Transaction {
    const { records, identity, generateId } = this;
    const context: MutationContext = {
      ...options,
      records,
      workspace: requireRecord({ records }, 'workspaces', identity.workspaceId),
      member: requireRecord({ records }, 'members', identity.memberId),
      mutationId: mutation.mutationId,
      time: mutation.createdAt,
      generateId,
    };
    return records.runTransaction(() => applyMutation(context, mutation));
  }
}
