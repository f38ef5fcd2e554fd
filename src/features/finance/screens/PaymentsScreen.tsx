import type { StaticScreenProps } from '@react-navigation/native';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '@/components/common/EmptyState';
import { Money } from '@/components/common/Money';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { StackHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/Section';
import { CardSegment, VirtualList } from '@/components/ui/VirtualList';
import { useSheetState } from '@/components/ui/useSheetState';
import { useFormatters } from '@/locales/FormatProvider';
import { useRecords } from '@/store/hooks';
import { PinnedTextScale } from '@/theme/ThemeProvider';

import { FinancePermissionGate } from '../components/FinancePermissionGate';
import { PaymentRow } from '../components/PaymentRow';
import { PaymentDetailSheet } from '../components/sheets/PaymentDetailSheet';
import { formatMonth } from '../monthLabels';
import { groupPaymentsByMonth, listPaymentEntries, type PaymentListEntry } from '../paymentHistory';
import { getSelectableMethod, listMethodOptions, type SelectableMethod } from '../paymentMethods';

function usePaymentEntries(method: SelectableMethod | null, month?: string): PaymentListEntry[] {
  const { timeZone } = useFormatters();
  const payments = useRecords('payments');

  return useMemo(() => {
    const matches = payments.filter(
      (payment) => !method || getSelectableMethod(payment.method) === method,
    );
    const groups = groupPaymentsByMonth(matches, timeZone);
    return listPaymentEntries(groups.filter((group) => !month || group.month === month));
  }, [method, month, payments, timeZone]);
}

/** Every payment, or those of the `YYYY-MM` month in the route. */
export function PaymentsScreen({
  route,
}: StaticScreenProps<{ month: string } | undefined>): ReactNode {
  const { t } = useTranslation('finance');
  const formatters = useFormatters();
  const sheet = useSheetState<string>();
  const [method, setMethod] = useState<SelectableMethod | null>(null);
  const entries = usePaymentEntries(method, route.params?.month);

  function renderEntry({ item: entry }: { item: PaymentListEntry }): ReactElement {
    if (entry.type === 'payment') {
      return (
        <CardSegment isFirst={entry.isFirst} isLast={entry.isLast}>
          <PaymentRow payment={entry.payment} onPress={sheet.open} />
        </CardSegment>
      );
    }
    return (
      <View className="px-4 pb-2 pt-4">
        <SectionHeader
          title={formatMonth(entry.group.month, formatters)}
          trailing={<Money cents={entry.group.receivedCents} variant="secondary" color="success" />}
        />
      </View>
    );
  }

  return (
    <Screen header={<StackHeader title={t('payments.title')} />}>
      <FinancePermissionGate>
        <PinnedTextScale>
          <ChipGroup
            scrollable
            label={t('record.method')}
            options={[{ value: null, label: t('payments.allMethods') }, ...listMethodOptions()]}
            value={method}
            onChange={setMethod}
          />
        </PinnedTextScale>
        <VirtualList
          data={entries}
          keyExtractor={(entry) => entry.key}
          getItemType={(entry) => entry.type}
          renderItem={renderEntry}
          ListEmptyComponent={
            <EmptyState
              icon="cash-outline"
              tone="neutral"
              title={t('payments.empty.title')}
              message={t(method ? 'payments.empty.method' : 'payments.empty.period')}
            />
          }
        />
        <PaymentDetailSheet sheet={sheet} />
      </FinancePermissionGate>
    </Screen>
  );
}
