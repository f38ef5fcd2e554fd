import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getMinimumPlan, type Feature } from '@/domain/plans';
import { useFeature } from '@/store/hooks';

import { FEATURE_ICONS } from '../featureIcons';
import { PlanLockedState, type PlanLockedStateProps } from './PlanLockedState';

interface FeatureGateProps extends Pick<PlanLockedStateProps, 'compact'> {
  feature: Feature;
  children?: ReactNode;
}

/** Renders its children when the plan has `feature`, and the locked state otherwise. */
export function FeatureGate({ feature, compact, children }: FeatureGateProps): ReactNode {
  const { t } = useTranslation('plans');
  if (useFeature(feature)) return children;

  return (
    <PlanLockedState
      plan={getMinimumPlan(feature)}
      message={t(`features.${feature}.benefit`)}
      icon={FEATURE_ICONS[feature]}
      compact={compact}
    />
  );
}
