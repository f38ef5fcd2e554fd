import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Money } from '@/components/common/Money';
import { StatusBadge } from '@/components/common/StatusBadge';
import { Badge } from '@/components/ui/Badge';
import { ListCard } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { calculateBalance, isPaid } from '@/domain/balance';
import { getNextStep } from '@/domain/orderStatus';
import type { Order } from '@/domain/records';

import { StatusStepper } from './StatusStepper';
import { OrderTotal } from '../OrderTotal';

function LabeledAmount({ label, cents }: { label: string; cents: number }): ReactNode {
  return (
    <View className="max-w-full flex-row flex-wrap gap-x-1.5">
      <Text variant="secondary" color="text-muted">
        {label}
      </Text>
      <Money variant="secondary" cents={cents} />
    </View>
  );
}

/** Shown for a partly paid order, and for a completed one that is still to collect. */
function PaymentProgress({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation('orders');
  const paidCents = order.paidCents ?? 0;
  const balanceCents = calculateBalance(order);
  const isPartlyPaid = paidCents > 0 && balanceCents > 0;
  if (!isPartlyPaid && getNextStep(order) !== 'collect') return null;

  return (
    <View className="gap-2 pt-3">
      <ProgressBar
        label={t('payment.paid')}
        value={paidCents}
        max={order.totalCents}
        color="success"
      />
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <LabeledAmount label={t('payment.paid')} cents={paidCents} />
        <LabeledAmount label={t('payment.balance')} cents={balanceCents} />
      </View>
    </View>
  );
}

export function SummaryCard({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation('orders');

  return (
    <ListCard>
      <View className="p-4">
        <View className="flex-row flex-wrap-reverse items-center gap-1.5">
          <Text variant="secondary" color="text-muted" className="grow">
            {t('total')}
          </Text>
          {isPaid(order) && (
            <Badge tone="success" icon="checkmark-circle" label={t('payment.settled')} />
          )}
          {getNextStep(order) === 'await_approval' ? (
            <Badge tone="warning" icon="time" label={t('awaitingCustomer')} />
          ) : (
            <StatusBadge status={order.status} />
          )}
        </View>
        <OrderTotal order={order} variant="amount" weight="bold" />
        <PaymentProgress order={order} />
      </View>
      {order.status !== 'cancelled' && <StatusStepper status={order.status} />}
    </ListCard>
  );
}
