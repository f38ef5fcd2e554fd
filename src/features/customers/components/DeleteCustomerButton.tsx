import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { showErrorToast } from '@/components/common/showErrorToast';
import { confirmAction } from '@/components/ui/ConfirmDialog';
import { IconButton } from '@/components/ui/IconButton';
import { showToast } from '@/components/ui/Toast';
import { calculateTotalOwed } from '@/domain/balance';
import type { Customer } from '@/domain/records';
import { useFormatters } from '@/locales/FormatProvider';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { usePermission, useStore } from '@/store/hooks';

export function DeleteCustomerButton({
  customer: { id, name },
}: {
  customer: Customer;
}): ReactNode {
  const { t } = useTranslation(['customers', 'common']);
  const navigation = useAppNavigation();
  const { formatMoney } = useFormatters();
  const { dispatch, records } = useStore();
  if (!usePermission('deleting')) return null;

  function describeConsequence(): string {
    const orders = records.listBy('orders', 'customerId', id);
    const owedCents = calculateTotalOwed(orders);
    if (owedCents > 0) return t('delete.withDebt', { amount: formatMoney(owedCents) });
    return t(orders.length > 0 ? 'delete.withOrders' : 'delete.withoutOrders');
  }

  async function deleteCustomer(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('delete.title', { name }),
      message: describeConsequence(),
      confirmLabel: t('common:actions.delete'),
      destructive: true,
    });
    if (!isConfirmed) return;
    await dispatch({ type: 'deleteCustomer', id });
    navigation.goBack();
    showToast({ message: t('delete.done') });
  }

  return (
    <IconButton
      icon="trash-outline"
      label={t('delete.action')}
      onPress={() => deleteCustomer().catch(showErrorToast)}
    />
  );
}
