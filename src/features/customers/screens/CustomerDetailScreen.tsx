import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '@/components/common/EmptyState';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { useCollapseOnScroll } from '@/components/ui/FloatingButton';
import { StackHeader } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Screen, ScrollScreen } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/Section';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { Text } from '@/components/ui/Text';
import { CardSegment, VirtualList } from '@/components/ui/VirtualList';
import { CustomerContractsSection } from '@/features/contracts/components/CustomerContractsSection';
import { NewOrderButton } from '@/features/orders/components/NewOrderButton';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useIsHistoryLoaded, useRecord, useRecordsBy } from '@/store/hooks';

import { AssetsSection } from '../components/AssetsSection';
import { BalanceCard } from '../components/BalanceCard';
import { ContactCard } from '../components/ContactCard';
import { DeleteCustomerButton } from '../components/DeleteCustomerButton';
import { DetailsSection } from '../components/DetailsSection';
import { OrderHistoryRow } from '../components/OrderHistoryRow';

function MissingCustomer(): ReactNode {
  const { t } = useTranslation('customers');

  return (
    <ScrollScreen header={<StackHeader title={t('customer')} />}>
      {useIsHistoryLoaded() ? (
        <EmptyState
          icon="help"
          tone="neutral"
          title={t('missing.title')}
          message={t('missing.message')}
        />
      ) : (
        <SkeletonList />
      )}
    </ScrollScreen>
  );
}

export function CustomerDetailScreen({
  route,
}: StaticScreenProps<{ customerId: string }>): ReactNode {
  const { customerId } = route.params;
  const { t } = useTranslation('customers');
  const navigation = useAppNavigation();
  const { isCollapsed, onScroll } = useCollapseOnScroll();
  const customer = useRecord('customers', customerId);
  const orders = useRecordsBy('orders', 'customerId', customerId);
  if (!customer) return <MissingCustomer />;

  const isDeleted = customer.deletedAt !== null;
  const headerActions = (
    <>
      <IconButton
        icon="create-outline"
        label={t('form.editTitle')}
        onPress={() => navigation.navigate('CustomerForm', { customerId })}
      />
      <DeleteCustomerButton customer={customer} />
    </>
  );

  return (
    <Screen header={<StackHeader title={t('customer')} actions={!isDeleted && headerActions} />}>
      <VirtualList
        data={orders}
        keyExtractor={({ id }) => id}
        onScroll={onScroll}
        renderItem={({ item: order, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === orders.length - 1}>
            <OrderHistoryRow order={order} />
          </CardSegment>
        )}
        ListHeaderComponent={
          <View className="gap-3 px-4 pt-1">
            {isDeleted && (
              <Banner
                tone="neutral"
                icon="archive"
                title={t('deleted.title')}
                message={t('deleted.message')}
              />
            )}
            <ContactCard customer={customer} />
            <BalanceCard orders={orders} />
            {!isDeleted && <AssetsSection customerId={customerId} />}
            {!isDeleted && <CustomerContractsSection customerId={customerId} />}
            <DetailsSection customer={customer} />
            <View className="py-2">
              <SectionHeader title={t('history.title')} />
            </View>
          </View>
        }
        ListEmptyComponent={
          <Card className="mx-4">
            <Text color="text-muted">{t('history.empty')}</Text>
          </Card>
        }
      />
      {!isDeleted && <NewOrderButton customerId={customerId} collapsed={isCollapsed} />}
    </Screen>
  );
}
