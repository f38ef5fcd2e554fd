import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { toZonedTime } from 'date-fns-tz';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Money } from '@/components/common/Money';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Receivable } from '@/domain/balance';
import { useFormatters } from '@/locales/FormatProvider';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useTheme } from '@/theme/ThemeProvider';

import { useOrderLabels } from '../hooks/useOrderLabels';
import { useSendReminder } from '../hooks/useSendReminder';

const OVERDUE_DAY_COUNT = 30;

interface ReceivableRowProps {
  receivable: Receivable;
  currentTime: number;
}

/** Who owes, how much and since when, with the button that sends a reminder. */
export function ReceivableRow({ receivable, currentTime }: ReceivableRowProps): ReactNode {
  const { t } = useTranslation('finance');
  const navigation = useAppNavigation();
  const { timeZone } = useFormatters();
  const { isLargeText } = useTheme();
  const { customerId, orders, owedCents, owedSince } = receivable;
  const orderId = orders[0]?.id;
  const { customerName, orderNumber } = useOrderLabels(orderId);
  const sendReminder = useSendReminder(receivable);
  const dayCount = differenceInCalendarDays(
    toZonedTime(currentTime, timeZone),
    toZonedTime(owedSince, timeZone),
  );
  const reminderLabel = t('reminder.label', { name: customerName });
  const isOverdue = dayCount > OVERDUE_DAY_COUNT;

  function openDetail(): void {
    if (customerId) navigation.navigate('CustomerDetail', { customerId });
    else if (orderId) navigation.navigate('OrderDetail', { orderId });
  }

  return (
    <View className={isLargeText ? undefined : 'flex-row items-center pr-3'}>
      <Touchable className="min-h-[72px] flex-1 justify-center py-3 pl-4 pr-3" onPress={openDetail}>
        <Row className="items-start">
          <Text weight="medium" className="shrink">
            {customerName}
          </Text>
          <Money cents={owedCents} />
        </Row>
        <Text variant="secondary" color="text-muted">
          <Text
            variant="secondary"
            weight={isOverdue ? 'semibold' : undefined}
            color={isOverdue ? 'danger' : 'text-muted'}
          >
            {dayCount > 0 ? t('receivables.age', { count: dayCount }) : t('receivables.today')}
          </Text>
          {' · '}
          {orders.length > 1 ? t('orderCount', { count: orders.length }) : orderNumber}
        </Text>
      </Touchable>
      {isLargeText ? (
        sendReminder && (
          <Button
            label={t('reminder.action')}
            aria-label={reminderLabel}
            variant="tonal"
            size="small"
            className="mx-4 mb-3"
            onPress={sendReminder}
          />
        )
      ) : (
        <View className="w-12">
          {sendReminder && (
            <IconButton
              icon="logo-whatsapp"
              label={reminderLabel}
              variant="tonal"
              onPress={sendReminder}
            />
          )}
        </View>
      )}
    </View>
  );
}
