import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { TintedView } from '@/components/ui/TintedView';
import { Touchable } from '@/components/ui/Touchable';
import { useFormatters } from '@/locales/FormatProvider';
import { useMediaSource } from '@/sync/media';
import { TONES } from '@/theme/tokens';

import type { DisplayedAttachment } from '../attachment';
import { useUploadBadge, type UploadBadge } from '../hooks/useUploadBadge';

export const TILE_CLASS_NAME = 'h-20 w-20 items-center justify-center overflow-hidden rounded-xl';

const KILOBYTE = 1024;

interface PreviewProps {
  attachment: DisplayedAttachment;
  onPress: () => void;
}

function useBadges(attachment: DisplayedAttachment): UploadBadge[] {
  const { t } = useTranslation('attachments');
  const uploadBadge = useUploadBadge(attachment);
  const badges = uploadBadge ? [uploadBadge] : [];
  if (!attachment.internal) return badges;
  return [{ label: t('internal.title'), icon: 'lock-closed', tone: 'neutral' }, ...badges];
}

export function PhotoTile({
  attachment,
  number,
  onPress,
}: PreviewProps & { number: number }): ReactNode {
  const { t } = useTranslation('attachments');
  const source = useMediaSource(attachment, 'thumbnail');
  const badges = useBadges(attachment);

  return (
    <Touchable
      aria-label={[t('photo', { number }), ...badges.map(({ label }) => label)].join(', ')}
      className={`bg-neutral-fill ${TILE_CLASS_NAME}`}
      onPress={onPress}
    >
      <Icon name="image-outline" size={24} />
      {source && <Image source={source} alt="" style={StyleSheet.absoluteFill} />}
      <View className="absolute bottom-1 right-1 flex-row gap-1">
        {badges.map(({ icon, tone }) => (
          <TintedView
            key={icon}
            tone={tone}
            className="h-6 w-6 items-center justify-center rounded-full"
          >
            <Icon name={icon} size={14} color={TONES[tone].text} />
          </TintedView>
        ))}
      </View>
    </Touchable>
  );
}

export function FileRow({ attachment, onPress }: PreviewProps): ReactNode {
  const { t } = useTranslation('attachments');
  const { formatQuantity } = useFormatters();
  const badges = useBadges(attachment);
  const kilobytes = Math.ceil(attachment.size / KILOBYTE);
  const size =
    kilobytes < KILOBYTE
      ? `${kilobytes} KB`
      : `${formatQuantity((kilobytes / KILOBYTE).toFixed(1))} MB`;

  return (
    <ListRow
      icon="document-text-outline"
      title={attachment.name || t('file')}
      subtitle={[size, ...badges.map(({ label }) => label)].join(' · ')}
      onPress={onPress}
    />
  );
}
