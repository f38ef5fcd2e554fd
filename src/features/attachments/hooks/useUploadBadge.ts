import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/ui/Icon';
import { translateError } from '@/locales/translateError';
import { useRecord } from '@/store/hooks';
import { useUploadStatus } from '@/sync/media';
import type { Tone } from '@/theme/tokens';

import type { DisplayedAttachment } from '../attachment';

export interface UploadBadge {
  label: string;
  icon: IconName;
  tone: Tone;
}

/** Null when there is nothing to upload: the file is uploaded, a guest's, or not saved yet. */
export function useUploadBadge(attachment: DisplayedAttachment): UploadBadge | null {
  const { t } = useTranslation('attachments');
  const status = useUploadStatus(attachment);
  const isSaved = Boolean(useRecord('attachments', attachment.id));
  if (!isSaved) return null;

  switch (status.state) {
    case 'uploaded':
    case 'local':
      return null;
    case 'failed':
      return { label: translateError(status), icon: 'alert-circle', tone: 'danger' };
    case 'uploading': {
      const label = t('upload.uploading', { percent: Math.round(status.progress * 100) });
      return { label, icon: 'cloud-upload', tone: 'info' };
    }
    default:
      return { label: t(`upload.${status.state}`), icon: 'cloud-upload-outline', tone: 'warning' };
  }
}
