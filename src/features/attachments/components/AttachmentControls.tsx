import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAdapters } from '@/adapters/adapters';
import { ErrorBanner } from '@/components/common/ErrorBanner';
import { Badge } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useDownloadMedia } from '@/sync/media';

import { isPhoto, type AttachmentActions, type DisplayedAttachment } from '../attachment';
import { useUploadBadge } from '../hooks/useUploadBadge';

/** Errors and the confirmation are inline, so that the photo stays in view. */
export function AttachmentControls({
  attachment,
  onSetInternal,
  onRemove,
}: AttachmentActions & { attachment: DisplayedAttachment }): ReactNode {
  const { t } = useTranslation(['attachments', 'common']);
  const { externalApps } = useAdapters();
  const downloadMedia = useDownloadMedia();
  const uploadBadge = useUploadBadge(attachment);
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const sharing = useMutation({
    mutationFn: async () =>
      externalApps.shareFile(await downloadMedia(attachment), attachment.mime),
  });

  if (isConfirmingRemoval) {
    return (
      <Banner
        tone="danger"
        icon="trash-outline"
        title={t('removeQuestion')}
        actions={[
          {
            label: t('common:actions.remove'),
            variant: 'danger',
            onPress: () => onRemove(attachment.id),
          },
          { label: t('common:actions.cancel'), onPress: () => setIsConfirmingRemoval(false) },
        ]}
      />
    );
  }

  return (
    <View className="gap-3">
      {uploadBadge && <Badge {...uploadBadge} className="self-start" />}
      {sharing.error && <ErrorBanner error={sharing.error} />}
      <ListCard>
        <SwitchRow
          title={t('internal.title')}
          subtitle={t('internal.description')}
          value={attachment.internal}
          onChange={(internal) => onSetInternal(attachment.id, internal)}
        />
      </ListCard>
      <Row>
        <Button
          label={t('common:actions.remove')}
          variant="dangerOutline"
          onPress={() => setIsConfirmingRemoval(true)}
        />
        <Button
          label={isPhoto(attachment) ? t('common:actions.share') : t('openFile')}
          icon={isPhoto(attachment) ? 'share-outline' : 'open-outline'}
          variant="outline"
          className="grow"
          loading={sharing.isPending}
          onPress={() => sharing.mutate()}
        />
      </Row>
    </View>
  );
}
