import type { components } from '@/api/schema';

export type Mutation = components['schemas']['MutationRequest'];
export type MutationType = Mutation['type'];

type MutationTypes = { [Member in Mutation as Member['type']]: Member };
export type MutationOf<Type extends MutationType> = MutationTypes[Type];

/** A mutation as a screen dispatches it. The store adds `mutationId` and `createdAt`. */
export type MutationInput<Type extends MutationType = MutationType> = {
  [Member in Type]: Omit<MutationOf<Member>, 'mutationId' | 'createdAt'>;
}[Type];

const UUID_PATTERN = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/g;
/** NUL and unpaired surrogates arrive in pasted or truncated text, and PostgreSQL refuses them. */
const UNSTORABLE_CHARACTER_PATTERN = /([\ud800-\udbff][\udc00-\udfff])|[\0\ud800-\udfff]/g;

/** Returns the id of the order that `mutation` names as its target, if it names one. */
export function getOrderId(mutation: Mutation): string | null {
  if (mutation.type === 'saveOrder') return mutation.order.id;
  return 'orderId' in mutation ? mutation.orderId : null;
}

/** Returns every id in `mutation`, in whichever field. */
export function listReferencedIds(mutation: Mutation): string[] {
  return JSON.stringify(mutation).match(UUID_PATTERN) ?? [];
}

/** Returns a copy as storage and the server hold it: no undefined field, no unstorable character. */
export function sanitizeMutation(mutation: Mutation): Mutation {
  return JSON.parse(JSON.stringify(mutation), (_, value) =>
    typeof value === 'string' ? value.replace(UNSTORABLE_CHARACTER_PATTERN, '$1') : value,
  );
}
