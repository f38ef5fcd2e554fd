import type { components } from '@/api/schema';

export type Mutation = components['schemas']['MutationRequest'];
export type MutationType = Mutation['type'];

type MutationTypes = { [Member in Mutation as Member['type']]: Member };
export type MutationOf<Type extends MutationType> = MutationTypes[Type];

/** A mutation as a screen dispatches it. The store adds `mutationId` and `createdAt`. */
export type MutationInput<Type extends MutationType = MutationType> = {
  [Member in Type]: Omit<MutationOf<Member>, 'mutationId' | 'createdAt'>;
}[Type];
