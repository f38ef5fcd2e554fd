import type { OrderEvent } from '@/domain/records';

import type { MutationContext } from './context';
import { buildDefaultRecord } from './recordDefaults';

export function addOrderEvent(
  { records, member, mutationId, time, generateId }: MutationContext,
  event: Pick<OrderEvent, 'orderId' | 'type'> & Partial<OrderEvent>,
): void {
  const lastEvent = records.listBy('orderEvents', 'orderId', event.orderId).at(-1);
  records.put('orderEvents', {
    ...buildDefaultRecord('orderEvents', generateId(), time),
    position: lastEvent ? lastEvent.position + 1 : 0,
    actorMemberId: member.id,
    mutationId,
    ...event,
  });
}
