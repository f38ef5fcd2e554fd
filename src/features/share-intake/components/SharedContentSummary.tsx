import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { SharedContent } from '@/adapters/incomingShares';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { isPhoto } from '@/features/attachments/attachment';
import { useTheme } from '@/theme/ThemeProvider';

const THUMBNAIL_STYLE = { width: 40, height: 40, borderRadius: 14 };

export function SharedContentSummary({ files, text }: SharedContent): ReactNode {
  const { t } = useTranslation('shareIntake');
  const { isLargeText } = useTheme();
  const photo = files.find(isPhoto);
  const hasFiles = files.length > 0;
  const thumbnail = photo ? (
    <Image alt="" source={{ uri: photo.uri }} style={THUMBNAIL_STYLE} />
  ) : (
    <IconTile icon={hasFiles ? 'attach' : 'chatbubble-outline'} />
  );

  return (
    <View className="flex-row items-center gap-3 rounded-2xl bg-background px-4 py-3">
      {!isLargeText && thumbnail}
      <View className="flex-1">
        <Text weight="medium" numberOfLines={2}>
          {hasFiles ? files.map(({ name }) => name).join(', ') : text}
        </Text>
        <Text variant="secondary" color="text-muted">
          {hasFiles ? t('filesHint', { count: files.length }) : t('textHint')}
        </Text>
      </View>
    </View>
  );
}
