import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import type { Payment } from '@/domain/records';
import { useFormatters } from '@/locales/FormatProvider';

import { PaymentAmount } from './PaymentAmount';
import { TrailingColumn } from './TrailingColumn';
import { useOrderLabels } from '../hooks/useOrderLabels';
import { METHOD_ICONS } from '../paymentMethods';

interface PaymentRowProps {
  payment: Payment;
  /** False on the order's own screen, where the method is the title. */
  showsCustomer?: boolean;
  onPress: (paymentId: string) => void;
}

export function PaymentRow({ payment, showsCustomer = true, onPress }: PaymentRowProps): ReactNode {
  const { t } = useTranslation('finance');
  const { formatDate } = useFormatters();
  const { customerName } = useOrderLabels(payment.orderId);
  const method = t(`methods.${payment.method}`);
  const labels = showsCustomer
    ? {
        title: customerName,
        subtitle: `${formatDate(payment.paidAt, t('dayPattern'))} · ${method}`,
      }
    : { title: method, subtitle: formatDate(payment.paidAt) };

  return (
    <ListRow
      {...labels}
      icon={METHOD_ICONS[payment.method]}
      tone={payment.voidedAt ? 'neutral' : 'success'}
      trailing={
        <TrailingColumn>
          <PaymentAmount payment={payment} variant="secondary" />
          {payment.voidedAt ? (
            <Text variant="caption" weight="semibold" color="danger">
              {t('payment.voided')}
            </Text>
          ) : null}
        </TrailingColumn>
      }
      chevron={false}
      onPress={() => onPress(payment.id)}
    />
  );
}
