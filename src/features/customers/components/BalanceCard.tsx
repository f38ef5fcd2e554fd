import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Money } from '@/components/common/Money';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { listReceivables } from '@/domain/balance';
import type { Order } from '@/domain/records';
import { ReceivableActions } from '@/features/finance/components/ReceivableActions';
import { useFormatters } from '@/locales/FormatProvider';
import { usePermission } from '@/store/hooks';

/** What one customer owes and has paid on `orders`. It needs the finance permission. */
export function BalanceCard({ orders }: { orders: readonly Order[] }): ReactNode {
  const { t } = useTranslation('customers');
  const { formatDate, formatMoney } = useFormatters();
  if (!usePermission('finance') || orders.length === 0) return null;

  const [receivable] = listReceivables(orders);
  const paidCents = orders.reduce((sum, order) => sum + (order.paidCents ?? 0), 0);
  const paidText =
    paidCents > 0 ? t('balance.paid', { amount: formatMoney(paidCents) }) : undefined;

  if (!receivable) {
    return (
      <Banner
        tone="success"
        icon="checkmark-circle"
        title={t('balance.settled')}
        message={paidText}
      />
    );
  }
  return (
    <Card>
      <Text variant="secondary" color="text-muted">
        {t('balance.owedSince', { date: formatDate(receivable.owedSince) })}
      </Text>
      <Money cents={receivable.owedCents} variant="amount" weight="bold" />
      {paidText ? (
        <Text variant="secondary" color="text-muted">
          {paidText}
        </Text>
      ) : null}
      <ReceivableActions receivable={receivable} />
    </Card>
  );
}
