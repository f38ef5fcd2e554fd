import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PaidPlan } from '@/adapters/billing';
import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { ADDED_FEATURES } from '@/domain/plans';
import type { Plan } from '@/domain/records';

import { FEATURE_ICONS } from '../featureIcons';

const PREVIOUS_PLANS: Record<PaidPlan, Plan> = { starter: 'free', pro: 'starter', business: 'pro' };

/** What `plan` adds to the plan before it. */
export function PlanFeatures({ plan }: { plan: PaidPlan }): ReactNode {
  const { t } = useTranslation('plans');
  const previousPlan = PREVIOUS_PLANS[plan];

  return (
    <Section title={t('included.title', { plan: t(`names.${plan}`) })}>
      <ListCard>
        {ADDED_FEATURES[plan].map((feature) => (
          <ListRow
            key={feature}
            icon={FEATURE_ICONS[feature]}
            tone="primary"
            title={t(`features.${feature}.name`)}
            subtitle={t(`features.${feature}.benefit`)}
          />
        ))}
        <ListRow
          icon="add"
          title={t('included.previous', { plan: t(`names.${previousPlan}`) })}
          subtitle={t(`summaries.${previousPlan}`)}
        />
      </ListCard>
    </Section>
  );
}
