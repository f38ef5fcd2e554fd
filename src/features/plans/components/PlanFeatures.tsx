import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PaidPlan } from '@/adapters/billing';
import { ListCard } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { ADDED_FEATURES, type Feature } from '@/domain/plans';
import type { Plan } from '@/domain/records';

const PREVIOUS_PLANS: Record<PaidPlan, Plan> = { starter: 'free', pro: 'starter', business: 'pro' };

const FEATURE_ICONS: Record<Feature, IconName> = {
  invoices: 'receipt-outline',
  own_brand: 'ribbon-outline',
  custom_checklists: 'checkbox-outline',
  payment_requests: 'qr-code-outline',
  permissions: 'shield-checkmark-outline',
  member_schedules: 'calendar-outline',
  stages: 'layers-outline',
  board: 'tv-outline',
  contracts: 'repeat-outline',
  finance_query: 'sparkles-outline',
  reports: 'grid-outline',
  bulk_actions: 'checkmark-done-outline',
  ai_assistants: 'chatbubbles-outline',
  api: 'code-slash-outline',
};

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
