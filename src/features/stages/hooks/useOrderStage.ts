import type { Order, Stage } from '@/domain/records';
import { useFeature, useRecord } from '@/store/hooks';

import { canHaveStage } from '../stageRules';

/** The stage to show for `order`. A plan without stages keeps `stageId` and hides it. */
export function useOrderStage(order: Order): Stage | undefined {
  const isVisible = useFeature('stages') && canHaveStage(order);
  return useRecord('stages', isVisible ? order.stageId : null);
}
