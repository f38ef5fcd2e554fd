import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { Money } from '@/components/common/Money';
import { ListCard } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { calculateTotalOwed } from '@/domain/balance';

import type { FinancialSummary } from '../../financialSummary';

interface Segment {
  label: string;
  cents: number;
  fillClassName: string;
}

function LegendRow({ label, cents, fillClassName }: Segment): ReactNode {
  return (
    <View accessible className="flex-row items-center gap-2">
      <View className={twMerge('h-2.5 w-2.5 rounded-full', fillClassName)} />
      <View className="flex-1 flex-row flex-wrap justify-between gap-x-2">
        <Text variant="secondary" color="text-muted">
          {label}
        </Text>
        <Money cents={cents} variant="secondary" />
      </View>
    </View>
  );
}

function SegmentedBar({ segments }: { segments: Segment[] }): ReactNode {
  const visibleSegments = segments.filter(({ cents }) => cents > 0);

  return (
    <View aria-hidden className="mb-1 h-2 flex-row gap-0.5 overflow-hidden rounded-full">
      {visibleSegments.map(({ label, cents, fillClassName }) => (
        <View
          key={label}
          className={twMerge('min-w-1', fillClassName)}
          style={{ flexGrow: cents }}
        />
      ))}
      {visibleSegments.length === 0 && <View className="grow bg-neutral-fill" />}
    </View>
  );
}

/** The total receivable, over a bar that compares its two parts with what came in this month. */
export function ReceivableCard({ summary }: { summary: FinancialSummary }): ReactNode {
  const { t } = useTranslation('finance');
  const orders = summary.receivables.flatMap((receivable) => receivable.orders);
  const completed = {
    label: t('summary.completed'),
    cents: calculateTotalOwed(orders.filter(({ status }) => status === 'completed')),
    fillClassName: 'bg-primary',
  };
  const underway = {
    label: t('summary.underway'),
    cents: summary.owedCents - completed.cents,
    fillClassName: 'bg-border-strong',
  };
  const collected = {
    label: t('summary.collected'),
    cents: summary.months.at(-1)?.receivedCents ?? 0,
    fillClassName: 'bg-success',
  };

  return (
    <ListCard>
      <View className="gap-2 p-4">
        <View className="pb-1">
          <Text variant="secondary" weight="medium" color="text-muted">
            {t('summary.receivable')}
            {orders.length > 0 ? ` · ${t('orderCount', { count: orders.length })}` : ''}
          </Text>
          <Money cents={summary.owedCents} variant="amount" weight="bold" />
        </View>
        <SegmentedBar segments={[completed, underway, collected]} />
        <LegendRow {...completed} />
        <LegendRow {...underway} />
      </View>
      <View className="px-4 py-3">
        <LegendRow {...collected} />
      </View>
    </ListCard>
  );
}
