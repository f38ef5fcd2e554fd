import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '@/components/common/EmptyState';
import { Card } from '@/components/ui/Card';
import { StackHeader } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Screen, ScrollScreen } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { CardSegment, VirtualList } from '@/components/ui/VirtualList';
import { OrderHistoryRow } from '@/features/customers/components/OrderHistoryRow';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useRecord, useRecordsBy } from '@/store/hooks';

import { ContractSummary } from '../components/ContractSummary';
import { DeleteContractButton } from '../components/DeleteContractButton';

export function ContractDetailScreen({
  route,
}: StaticScreenProps<{ contractId: string }>): ReactNode {
  const { contractId } = route.params;
  const { t } = useTranslation('contracts');
  const navigation = useAppNavigation();
  const contract = useRecord('contracts', contractId);
  const orders = useRecordsBy('orders', 'contractId', contractId);

  if (!contract) {
    return (
      <ScrollScreen header={<StackHeader title={t('contract')} />}>
        <EmptyState
          icon="help"
          tone="neutral"
          title={t('missing.title')}
          message={t('missing.message')}
        />
      </ScrollScreen>
    );
  }

  const headerActions = (
    <>
      <IconButton
        icon="create-outline"
        label={t('edit')}
        onPress={() => navigation.navigate('ContractForm', { contractId })}
      />
      <DeleteContractButton contractId={contractId} />
    </>
  );

  return (
    <Screen header={<StackHeader title={t('contract')} actions={headerActions} />}>
      <VirtualList
        data={orders}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === orders.length - 1}>
            <OrderHistoryRow order={item} />
          </CardSegment>
        )}
        ListHeaderComponent={
          <View className="gap-3 px-4 pt-1">
            <ContractSummary contract={contract} />
            <View className="py-2">
              <SectionHeader title={t('orders.title')} />
            </View>
          </View>
        }
        ListEmptyComponent={
          <Card className="mx-4">
            <Text color="text-muted">
              {t(contract.recurrence ? 'orders.empty' : 'form.noOrder')}
            </Text>
          </Card>
        }
      />
    </Screen>
  );
}
