import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { showErrorToast } from '@/components/common/showErrorToast';
import { Banner } from '@/components/ui/Banner';
import { confirmAction } from '@/components/ui/ConfirmDialog';
import { useStore, useStoreSelector } from '@/store/hooks';

export function UnreadableBanner(): ReactNode {
  const { t } = useTranslation(['sync', 'common']);
  const store = useStore();
  const count = useStoreSelector((_, state) => state.unreadableCount);
  if (count === 0) return null;

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('unreadable.removeTitle'),
      message: t('unreadable.removeMessage'),
      confirmLabel: t('common:actions.remove'),
      destructive: true,
    });
    if (isConfirmed) await store.removeUnreadable();
  }

  return (
    <Banner
      tone="warning"
      icon="warning-outline"
      title={t('unreadable.title', { count })}
      message={t(store.isGuest ? 'unreadable.guestMessage' : 'unreadable.memberMessage')}
      actions={[
        { label: t('unreadable.remove'), onPress: () => confirmRemoval().catch(showErrorToast) },
      ]}
    />
  );
}
