import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/EmptyState';
import { StackHeader } from '@/components/ui/Header';
import { HeaderButton } from '@/components/ui/HeaderButton';
import { Screen, ScrollScreen } from '@/components/ui/Screen';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { CardSegment, VirtualList } from '@/components/ui/VirtualList';
import { FeatureGate } from '@/features/plans/components/FeatureGate';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useFeature, useIsHistoryLoaded, useRecords } from '@/store/hooks';

import { ContractRow } from '../components/ContractRow';
import { hasEnded } from '../contractRules';
import { useToday } from '../hooks/useToday';

export function ContractsScreen(): ReactNode {
  const { t } = useTranslation('contracts');
  const navigation = useAppNavigation();
  const today = useToday();
  const hasContracts = useFeature('contracts');
  const isHistoryLoaded = useIsHistoryLoaded();
  const contracts = [...useRecords('contracts')]
    .reverse()
    .sort((first, second) => Number(hasEnded(first, today)) - Number(hasEnded(second, today)));
  const addAction = {
    label: t('new'),
    icon: 'add',
    onPress: () => navigation.navigate('ContractForm'),
  } as const;

  if (!hasContracts || contracts.length === 0) {
    return (
      <ScrollScreen header={<StackHeader title={t('title')} />}>
        <FeatureGate feature="contracts">
          {isHistoryLoaded ? (
            <EmptyState
              icon="repeat"
              title={t('empty.title')}
              message={t('empty.message')}
              action={addAction}
            />
          ) : (
            <SkeletonList />
          )}
        </FeatureGate>
      </ScrollScreen>
    );
  }

  return (
    <Screen header={<StackHeader title={t('title')} actions={<HeaderButton {...addAction} />} />}>
      <VirtualList
        data={contracts}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === contracts.length - 1}>
            <ContractRow contract={item} today={today} showsCustomer />
          </CardSegment>
        )}
      />
    </Screen>
  );
}
