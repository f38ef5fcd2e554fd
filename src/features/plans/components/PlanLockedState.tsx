import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/EmptyState';
import { Banner } from '@/components/ui/Banner';
import type { IconName } from '@/components/ui/Icon';
import type { Plan } from '@/domain/records';

import { useUpgradeAction } from '../hooks/useUpgradeAction';

export interface PlanLockedStateProps {
  plan: Plan;
  message: string;
  /** The locked feature's icon, for a whole screen's state. */
  icon?: IconName;
  /** A banner among other content, in place of a whole screen's state. */
  compact?: boolean;
}

export function PlanLockedState({
  plan,
  message,
  icon = 'lock-closed',
  compact,
}: PlanLockedStateProps): ReactNode {
  const { t } = useTranslation('plans');
  const title = t('locked.title', { plan: t(`names.${plan}`) });
  const action = useUpgradeAction(plan);

  return compact ? (
    <Banner tone="primary" icon="lock-closed" title={title} message={message} actions={[action]} />
  ) : (
    <EmptyState
      icon={icon}
      title={title}
      message={message}
      action={{ ...action, icon: 'lock-open-outline' }}
    />
  );
}
