import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Money } from '@/components/common/Money';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Contract } from '@/domain/records';
import type { Day } from '@/features/schedule/calendar';
import { useFormatters } from '@/locales/FormatProvider';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useRecord } from '@/store/hooks';

import { ContractBadge } from './ContractBadge';
import { getNextOrderDay, hasEnded } from '../contractRules';

interface ContractRowProps {
  contract: Contract;
  today: Day;
  showsCustomer?: boolean;
}

export function ContractRow({ contract, today, showsCustomer }: ContractRowProps): ReactNode {
  const { t } = useTranslation('contracts');
  const navigation = useAppNavigation();
  const { formatDay } = useFormatters();
  const customer = useRecord('customers', contract.customerId);
  const isEnded = hasEnded(contract, today) || Boolean(customer?.deletedAt);
  const nextOrderDay = isEnded ? null : getNextOrderDay(contract, today);

  return (
    <Touchable
      className="gap-0.5 px-4 py-3"
      onPress={() => navigation.navigate('ContractDetail', { contractId: contract.id })}
    >
      <Row className="items-start">
        <Text weight="medium" className="shrink">
          {showsCustomer ? customer?.name : contract.title}
        </Text>
        <Money cents={contract.valueCents} />
      </Row>
      {showsCustomer && (
        <Text variant="secondary" color="text-muted">
          {contract.title}
        </Text>
      )}
      <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1 pt-1.5">
        <ContractBadge contract={contract} isEnded={isEnded} />
        {nextOrderDay !== null && (
          <Text variant="secondary" color="text-muted">
            {t('nextOrderOn', { date: formatDay(nextOrderDay, 'P') })}
          </Text>
        )}
      </View>
    </Touchable>
  );
}
