import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { Money } from '@/components/common/Money';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { calculateTotalOwed } from '@/domain/balance';

import type { FinancialSummary } from '../../financialSummary';

/** The total receivable, over a bar that compares it with what came in this month. */
export function ReceivableCard({ summary }: { summary: FinancialSummary }): ReactNode {
  const { t } = useTranslation('finance');
  const orders = summary.receivables.flatMap((receivable) => receivable.orders);
  const completedCents = calculateTotalOwed(orders.filter(({ status }) => status === 'completed'));
  const segments = [
    { name: 'collected', cents: summary.months.at(-1)?.receivedCents ?? 0, fill: 'bg-success' },
    { name: 'completed', cents: completedCents, fill: 'bg-primary' },
    { name: 'underway', cents: summary.owedCents - completedCents, fill: 'bg-border-strong' },
  ] as const;
  const barSegments = segments.filter(({ cents }) => cents > 0);

  return (
    <Card className="gap-4 p-5">
      <View>
        <Text variant="secondary" weight="medium" color="text-muted">
          {t('summary.receivable')}
          {orders.length > 0 ? ` · ${t('orderCount', { count: orders.length })}` : ''}
        </Text>
        <Money cents={summary.owedCents} variant="amount" weight="bold" />
      </View>
      <View aria-hidden className="h-2 flex-row gap-0.5 overflow-hidden rounded-full">
        {barSegments.map(({ name, cents, fill }) => (
          <View key={name} className={twMerge('min-w-1', fill)} style={{ flexGrow: cents }} />
        ))}
        {barSegments.length === 0 && <View className="grow bg-neutral-fill" />}
      </View>
      <View className="gap-2">
        {segments.map(({ name, cents, fill }) => (
          <View key={name} accessible className="flex-row items-center gap-2">
            <View className={twMerge('h-2.5 w-2.5 rounded-full', fill)} />
            <View className="flex-1 flex-row flex-wrap justify-between gap-x-2">
              <Text variant="secondary" color="text-muted">
                {t(`summary.${name}`)}
              </Text>
              <Money cents={cents} variant="secondary" />
            </View>
          </View>
        ))}
      </View>
    </Card>
  );
}
