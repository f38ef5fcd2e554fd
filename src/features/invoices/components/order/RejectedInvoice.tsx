import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ButtonGrid } from '@/components/ui/ButtonGrid';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { TintedView } from '@/components/ui/TintedView';
import type { Invoice } from '@/domain/records';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useIsOwner } from '@/store/hooks';

import { findRejectionHint, formatRejectionMessage } from '../../invoiceRules';

export function RejectedInvoice({
  invoice: { orderId, errorMsg },
}: {
  invoice: Invoice;
}): ReactNode {
  const { t } = useTranslation('invoices');
  const navigation = useAppNavigation();
  const isOwner = useIsOwner();

  return (
    <>
      <ListRow
        icon="alert-circle-outline"
        tone="danger"
        title={t('rejection.title')}
        subtitle={t('rejection.subtitle')}
      />
      <View className="gap-3 px-4 pb-4">
        <TintedView tone="danger" className="rounded-xl p-3">
          <Text selectable variant="secondary">
            {formatRejectionMessage(errorMsg)}
          </Text>
        </TintedView>
        <Text variant="secondary">
          {t(`rejection.hints.${findRejectionHint(errorMsg) ?? 'other'}`)}
        </Text>
        <ButtonGrid
          actions={[
            isOwner && {
              label: t('rejection.reviewSetup'),
              onPress: () => navigation.navigate('InvoiceSetup'),
            },
            {
              label: t('rejection.reissue'),
              variant: 'inverse',
              onPress: () => navigation.navigate('IssueInvoice', { orderId }),
            },
          ]}
        />
      </View>
    </>
  );
}
