import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StackHeader } from '@/components/ui/Header';
import { useRecord } from '@/store/hooks';

export function EditorHeader({ orderId }: { orderId?: string }): ReactNode {
  const { t } = useTranslation('editor');
  const number = useRecord('orders', orderId)?.number;
  const editTitle = number ? t('title.editNumbered', { number }) : t('title.edit');

  return <StackHeader title={orderId ? editTitle : t('title.new')} dismissAction="close" />;
}
