import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { ListRow } from '@/components/ui/ListRow';
import type { Attachment } from '@/domain/records';
import { joinDetails } from '@/domain/text';
import { formatOrderNumber } from '@/features/orders/orderLabels';
import { translateError } from '@/locales/translateError';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useRecord } from '@/store/hooks';
import { useUploadStatus } from '@/sync/media';

export function FileRow({ attachment }: { attachment: Attachment }): ReactNode {
  const { t } = useTranslation('sync');
  const navigation = useAppNavigation();
  const status = useUploadStatus(attachment);
  const order = useRecord('orders', attachment.orderId);
  const customer = useRecord('customers', order?.customerId);
  const isPhoto = attachment.mime.startsWith('image/');
  const subject = joinDetails([order?.number && formatOrderNumber(order), customer?.name]);
  const cause = status.state === 'failed' ? translateError(status) : null;

  return (
    <ListRow
      icon={isPhoto ? 'image-outline' : 'attach-outline'}
      tone={cause ? 'danger' : undefined}
      title={isPhoto ? t('unsent.photo') : attachment.name}
      subtitle={[subject, cause].filter(Boolean).join('\n')}
      trailing={
        status.state === 'uploading' && (
          <Badge tone="info" label={`${Math.round(status.progress * 100)}%`} />
        )
      }
      onPress={() => navigation.navigate('OrderDetail', { orderId: attachment.orderId })}
    />
  );
}
