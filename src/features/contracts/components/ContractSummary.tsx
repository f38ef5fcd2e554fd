import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LabeledValue } from '@/components/common/LabeledValue';
import { Money } from '@/components/common/Money';
import { Avatar } from '@/components/ui/Avatar';
import { Card, ListCard } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import type { Contract } from '@/domain/records';
import { useFormatters } from '@/locales/FormatProvider';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useRecord } from '@/store/hooks';

import { ContractBadge } from './ContractBadge';
import { getNextOrderDay, hasEnded } from '../contractRules';
import { useToday } from '../hooks/useToday';

export function ContractSummary({ contract }: { contract: Contract }): ReactNode {
  const { t } = useTranslation('contracts');
  const navigation = useAppNavigation();
  const { formatDay } = useFormatters();
  const today = useToday();
  const customer = useRecord('customers', contract.customerId);
  const isEnded = hasEnded(contract, today) || Boolean(customer?.deletedAt);
  const dates = [
    { label: t('form.startDate'), day: contract.startDate },
    { label: t('form.endDate'), day: contract.endDate },
    { label: t('nextOrder'), day: isEnded ? null : getNextOrderDay(contract, today) },
  ];

  return (
    <>
      <Card className="gap-3">
        <View className="items-start gap-1">
          <ContractBadge contract={contract} isEnded={isEnded} />
          <Text variant="heading" className="pt-1">
            {contract.title}
          </Text>
          <Money variant="amount" weight="bold" cents={contract.valueCents} />
        </View>
        <Divider />
        {dates.map(
          ({ label, day }) =>
            day !== null && (
              <LabeledValue key={label} label={label}>
                <Text weight="medium">{formatDay(day, 'P')}</Text>
              </LabeledValue>
            ),
        )}
      </Card>
      {customer && (
        <ListCard>
          <ListRow
            leading={<Avatar name={customer.name} />}
            title={customer.name}
            subtitle={customer.deletedAt ? t('customerDeleted') : customer.address}
            onPress={() => navigation.navigate('CustomerDetail', { customerId: customer.id })}
          />
        </ListCard>
      )}
    </>
  );
}
