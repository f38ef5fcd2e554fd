import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Money } from '@/components/common/Money';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { parseMoney } from '@/domain/money';
import type { Order } from '@/domain/records';
import { useFormatters } from '@/locales/FormatProvider';

import { useOrderLabels } from '../../hooks/useOrderLabels';
import { calculateTotalBalance } from '../../paymentAllocation';
import { TrailingColumn } from '../TrailingColumn';

const SHORTCUTS = [
  { name: 'full', divisor: 1 },
  { name: 'half', divisor: 2 },
] as const;

interface AmountFieldsProps {
  orders: readonly Order[];
  label: string;
  value: string;
  error?: string;
  onChange: (text: string) => void;
  /** More chips, after the amount's shortcuts. */
  children?: ReactNode;
}

/** Whose balance it is, and how much of it: all, half or a typed amount. */
export function AmountFields({
  orders,
  onChange,
  children,
  ...fieldProps
}: AmountFieldsProps): ReactNode {
  const { t } = useTranslation('finance');
  const { currencySymbol, formatAmount } = useFormatters();
  const { customerName, orderNumber } = useOrderLabels(orders[0]?.id);
  const balanceCents = calculateTotalBalance(orders);

  return (
    <>
      <Row className="rounded-2xl bg-background px-4 py-3">
        <View className="shrink">
          <Text weight="semibold">{customerName}</Text>
          <Text variant="secondary" color="text-muted">
            {orders.length > 1 ? t('orderCount', { count: orders.length }) : orderNumber}
          </Text>
        </View>
        <TrailingColumn>
          <Money cents={balanceCents} />
          <Text variant="secondary" color="text-muted">
            {t('amount.balance')}
          </Text>
        </TrailingColumn>
      </Row>
      <View className="gap-2">
        <TextField
          variant="title"
          prefix={currencySymbol}
          placeholder={formatAmount(0)}
          inputMode="decimal"
          selectTextOnFocus
          onChangeText={onChange}
          {...fieldProps}
        />
        <View className="flex-row flex-wrap gap-2">
          {SHORTCUTS.map(({ name, divisor }) => {
            const shareCents = Math.ceil(balanceCents / divisor);
            return (
              <Chip
                key={name}
                label={t(`amount.${name}`)}
                selected={parseMoney(fieldProps.value) === shareCents}
                onPress={() => onChange(formatAmount(shareCents))}
              />
            );
          })}
          {children}
        </View>
      </View>
    </>
  );
}
