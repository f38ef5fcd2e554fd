import type { MutationOf, MutationType } from '@/domain/mutations';
import { hasPermission } from '@/domain/permissions';
import { type Feature, hasFeature } from '@/domain/plans';
import type { Collection, Member, Permission, RecordOf, Workspace } from '@/domain/records';

import { StoreError } from '../StoreError';
import type { RecordSet } from '../records/RecordSet';

export interface MutationContext {
  records: RecordSet;
  workspace: Workspace;
  member: Member;
  mutationId: string;
  /** When the user made the change, in ISO 8601. */
  time: string;
  /** The number of the order that the mutation creates. Null when the server assigns it. */
  orderNumber: number | null;
  /** False on replay for a record that the mutation edited and that has since been deleted. */
  canCreate: (id: string) => boolean;
  generateId: () => string;
}

/** Changes `context.records` as the server will, or throws the `StoreError` of its rejection. */
export type Reducer<Type extends MutationType> = (
  context: MutationContext,
  mutation: MutationOf<Type>,
) => void;

export function requireRecord<Name extends Collection>(
  { records }: Pick<MutationContext, 'records'>,
  collection: Name,
  id: string,
): RecordOf<Name> {
  const record = records.get(collection, id);
  if (!record) throw new StoreError('not_found', `${collection} has no record with id ${id}.`);
  return record;
}

export function requirePermission({ member }: MutationContext, permission: Permission): void {
  if (!hasPermission(member, permission)) {
    throw new StoreError('permission_denied', `The ${permission} permission is required.`);
  }
}

export function requireOwner({ member }: MutationContext): void {
  if (member.role !== 'owner')
    throw new StoreError('owner_required', 'The owner role is required.');
}

export function requireFeature({ workspace }: MutationContext, feature: Feature): void {
  if (!hasFeature(workspace.plan, feature)) {
    throw new StoreError('plan_required', `The ${workspace.plan} plan lacks ${feature}.`);
  }
}
