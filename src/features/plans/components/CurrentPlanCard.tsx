import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Subscription } from '@/adapters/billing';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/locales/FormatProvider';
import { useWorkspace } from '@/store/hooks';

import { UsageMeter } from './UsageMeter';

function RenewalBadge({ plan, renewalPlan, expiresAt }: Subscription): ReactNode {
  const { t } = useTranslation('plans');
  const { formatDate } = useFormatters();
  if (!expiresAt) return null;

  const date = formatDate(expiresAt);
  if (!renewalPlan) return <Badge tone="warning" label={t('renewal.ends', { date })} />;
  if (renewalPlan === plan) return <Badge label={t('renewal.renews', { date })} />;
  return (
    <Badge tone="info" label={t('renewal.changes', { date, plan: t(`names.${renewalPlan}`) })} />
  );
}

export function CurrentPlanCard({
  subscription,
}: {
  subscription: Subscription | null;
}): ReactNode {
  const { t } = useTranslation('plans');
  const { plan } = useWorkspace();

  return (
    <Card className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text role="heading" variant="heading">
          {t('current.title', { plan: t(`names.${plan}`) })}
        </Text>
        {subscription?.status === 'active' && <RenewalBadge {...subscription} />}
      </View>
      <UsageMeter />
    </Card>
  );
}
