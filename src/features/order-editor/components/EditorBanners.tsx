import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { showErrorToast } from '@/components/common/showErrorToast';
import { confirmDiscard } from '@/components/common/useDiscardConfirmation';
import { Banner } from '@/components/ui/Banner';
import { isResetByPriceEdit } from '@/domain/orderStatus';
import { useRecord } from '@/store/hooks';

import type { Editor } from '../Editor';

interface RestoredDraftBannerProps {
  editor: Editor;
  onDiscarded: () => void;
}

export function RestoredDraftBanner({ editor, onDiscarded }: RestoredDraftBannerProps): ReactNode {
  const { t } = useTranslation('editor');

  async function discardDraft(): Promise<void> {
    if (await confirmDiscard()) await editor.endSession().then(onDiscarded, showErrorToast);
  }

  return (
    <Banner
      tone="info"
      icon="time"
      title={t('restored.title')}
      message={t('restored.message')}
      actions={[{ label: t('restored.discard'), onPress: discardDraft }]}
    />
  );
}

export function ApprovedOrderBanner({ orderId }: { orderId?: string }): ReactNode {
  const { t } = useTranslation('editor');
  const order = useRecord('orders', orderId);
  if (!order || !isResetByPriceEdit(order.status)) return null;

  return (
    <Banner
      tone="info"
      icon="information-circle"
      title={t('approved.title')}
      message={t('approved.message')}
    />
  );
}
