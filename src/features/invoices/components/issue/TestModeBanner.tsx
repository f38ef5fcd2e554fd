import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useIsOwner } from '@/store/hooks';

export function TestModeBanner(): ReactNode {
  const { t } = useTranslation('invoices');
  const navigation = useAppNavigation();
  const isOwner = useIsOwner();
  const action = {
    label: t('issue.switchMode'),
    onPress: () => navigation.navigate('InvoiceSetup'),
  };

  return (
    <Banner
      tone="warning"
      icon="flask-outline"
      title={t('issue.testTitle')}
      actions={isOwner ? [action] : []}
    />
  );
}
