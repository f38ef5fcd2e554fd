import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/theme/ThemeProvider';

import { BoardIllustration } from './BoardIllustration';
import { useBoardCodeChange } from '../hooks/useBoardCode';

/** The state of a board that has no code. */
export function BoardIntroduction(): ReactNode {
  const { t } = useTranslation('integrations');
  const { isLargeText } = useTheme();
  const { mutate, isPending } = useBoardCodeChange('post');

  return (
    <View className="grow items-center justify-center gap-2 px-4 py-10">
      {!isLargeText && <BoardIllustration />}
      <Text role="heading" variant="heading" className="mt-5 text-center">
        {t('board.intro.title')}
      </Text>
      <Text color="text-muted" className="text-center">
        {t('board.intro.message')}
      </Text>
      <Button
        label={t('board.turnOn')}
        icon="tv-outline"
        loading={isPending}
        className="mt-4 px-6"
        onPress={() => mutate()}
      />
    </View>
  );
}
