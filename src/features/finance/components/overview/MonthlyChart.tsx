import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { Money } from '@/components/common/Money';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFormatters } from '@/locales/FormatProvider';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { formatMonth } from '../../monthLabels';
import type { PaymentMonth } from '../../paymentHistory';

const MAX_BAR_HEIGHT = 112;
const MIN_BAR_HEIGHT = 3;
const MAX_LABEL_SCALE = 1.3;

interface MonthBarProps {
  group: PaymentMonth;
  maxCents: number;
  isSelected: boolean;
  onPress: () => void;
}

function MonthBar({ group, maxCents, isSelected, onPress }: MonthBarProps): ReactNode {
  const formatters = useFormatters();
  const { month, receivedCents } = group;
  const height = Math.max((receivedCents / maxCents) * MAX_BAR_HEIGHT, MIN_BAR_HEIGHT);

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${formatMonth(month, formatters)}: ${formatters.formatMoney(receivedCents)}`}
      className="flex-1 gap-2 px-1"
      onPress={onPress}
    >
      <View className="justify-end px-0.5" style={{ height: MAX_BAR_HEIGHT }}>
        <View
          className={twMerge('rounded-lg bg-success', isSelected ? 'opacity-100' : 'opacity-30')}
          style={{ height }}
        />
      </View>
      <Text
        variant="caption"
        weight={isSelected ? 'bold' : 'medium'}
        color={isSelected ? 'text' : 'text-muted'}
        maxScale={MAX_LABEL_SCALE}
        className="text-center"
      >
        {formatters.formatDay(month, 'MMM')}
      </Text>
    </Touchable>
  );
}

/** Money received by month. Tapping a bar shows its amount, which leads to its payments. */
export function MonthlyChart({ months }: { months: readonly PaymentMonth[] }): ReactNode {
  const { t } = useTranslation('finance');
  const navigation = useAppNavigation();
  const formatters = useFormatters();
  const [selectedIndex, setSelectedIndex] = useState(months.length - 1);
  const selected = months[selectedIndex];
  const maxCents = Math.max(...months.map(({ receivedCents }) => receivedCents));
  if (!selected || maxCents === 0) return null;

  return (
    <Section title={t('chart.title')}>
      <Card className="gap-4">
        <Touchable
          className="flex-row items-center"
          onPress={() => navigation.navigate('Payments', { month: selected.month })}
        >
          <View className="flex-1">
            <Money cents={selected.receivedCents} variant="title" weight="bold" />
            <Text variant="secondary" color="text-muted">
              {t('chart.month', { month: formatMonth(selected.month, formatters) })}
            </Text>
          </View>
          <Icon name="chevron-forward" size={18} />
        </Touchable>
        <View role="radiogroup" aria-label={t('chart.title')} className="-mx-1.5 flex-row">
          {months.map((group, index) => (
            <MonthBar
              key={group.month}
              group={group}
              maxCents={maxCents}
              isSelected={index === selectedIndex}
              onPress={() => setSelectedIndex(index)}
            />
          ))}
        </View>
      </Card>
    </Section>
  );
}
