import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { showErrorToast } from '@/components/common/showErrorToast';
import { confirmAction } from '@/components/ui/ConfirmDialog';
import { IconButton } from '@/components/ui/IconButton';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useDispatch, usePermission } from '@/store/hooks';

export function DeleteContractButton({ contractId }: { contractId: string }): ReactNode {
  const { t } = useTranslation(['contracts', 'common']);
  const navigation = useAppNavigation();
  const dispatch = useDispatch();
  if (!usePermission('deleting')) return null;

  async function deleteContract(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('delete.title'),
      message: t('delete.message'),
      confirmLabel: t('common:actions.delete'),
      destructive: true,
    });
    if (!isConfirmed) return;
    await dispatch({ type: 'deleteContract', id: contractId });
    navigation.goBack();
  }

  return (
    <IconButton
      icon="trash-outline"
      label={t('delete.action')}
      onPress={() => deleteContract().catch(showErrorToast)}
    />
  );
}
