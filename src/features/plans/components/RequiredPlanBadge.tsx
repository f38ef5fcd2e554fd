import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { getMinimumPlan, type Feature } from '@/domain/plans';
import { useFeature } from '@/store/hooks';

/** Names the plan that `feature` requires. Renders nothing when the workspace has it. */
export function RequiredPlanBadge({ feature }: { feature: Feature }): ReactNode {
  const { t } = useTranslation('plans');
  if (useFeature(feature)) return null;

  return <Badge tone="primary" icon="lock-closed" label={t(`names.${getMinimumPlan(feature)}`)} />;
}
