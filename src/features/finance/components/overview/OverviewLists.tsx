import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentTime } from '@/components/common/useCurrentTime';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { useSheetState } from '@/components/ui/useSheetState';
import type { Receivable } from '@/domain/balance';
import type { Payment } from '@/domain/records';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { getReceivableKey } from '../../financialSummary';
import { PaymentRow } from '../PaymentRow';
import { ReceivableRow } from '../ReceivableRow';
import { PaymentDetailSheet } from '../sheets/PaymentDetailSheet';

const MAX_RECEIVABLE_ROW_COUNT = 5;

export function ReceivablesSection({ receivables }: { receivables: Receivable[] }): ReactNode {
  const { t } = useTranslation('finance');
  const navigation = useAppNavigation();
  const currentTime = useCurrentTime();
  if (receivables.length === 0) {
    return <Banner tone="success" icon="checkmark-circle" title={t('receivables.empty.title')} />;
  }

  return (
    <Section title={t('receivables.title')}>
      <ListCard>
        {receivables.slice(0, MAX_RECEIVABLE_ROW_COUNT).map((receivable) => (
          <ReceivableRow
            key={getReceivableKey(receivable)}
            receivable={receivable}
            currentTime={currentTime}
          />
        ))}
        {receivables.length > MAX_RECEIVABLE_ROW_COUNT && (
          <Button
            label={t('receivables.showAll', { total: receivables.length })}
            variant="ghost"
            onPress={() => navigation.navigate('Receivables')}
          />
        )}
      </ListCard>
    </Section>
  );
}

export function RecentPaymentsSection({ payments }: { payments: Payment[] }): ReactNode {
  const { t } = useTranslation('finance');
  const navigation = useAppNavigation();
  const sheet = useSheetState<string>();
  if (payments.length === 0) return null;

  return (
    <Section title={t('payments.recent')}>
      <ListCard>
        {payments.map((payment) => (
          <PaymentRow key={payment.id} payment={payment} onPress={sheet.open} />
        ))}
        <Button
          label={t('payments.showAll')}
          variant="ghost"
          onPress={() => navigation.navigate('Payments')}
        />
      </ListCard>
      <PaymentDetailSheet sheet={sheet} />
    </Section>
  );
}
