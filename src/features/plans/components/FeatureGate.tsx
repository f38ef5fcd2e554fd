import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/EmptyState';
import { Banner } from '@/components/ui/Banner';
import { getMinimumPlan, type Feature } from '@/domain/plans';
import { useFeature } from '@/store/hooks';

interface FeatureGateProps {
  feature: Feature;
  /** A banner among other content, in place of a whole screen's state. */
  compact?: boolean;
  children?: ReactNode;
}

/** Renders its children when the plan has `feature`, and the locked state otherwise. */
export function FeatureGate({ feature, compact = false, children }: FeatureGateProps): ReactNode {
  const { t } = useTranslation('plans');
  if (useFeature(feature)) return children;

  const title = t('locked.title', { plan: t(`names.${getMinimumPlan(feature)}`) });
  const message = t(`features.${feature}.benefit`);

  return compact ? (
    <Banner tone="primary" icon="lock-closed" title={title} message={message} />
  ) : (
    <EmptyState icon="lock-closed" title={title} message={message} />
  );
}
