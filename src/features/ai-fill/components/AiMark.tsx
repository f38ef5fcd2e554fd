import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/theme/ThemeProvider';

const STAGGER_MS = 70;
const MAX_STAGGER_INDEX = 8;
const FADE_DURATION_MS = 300;
const TINT_OPACITY = 0.55;

/** The chip of an AI-filled field, so that the mark does not rest on colour alone. */
export function AiChip(): ReactNode {
  const { t } = useTranslation('aiFill');

  return (
    <View
      accessible
      role="img"
      aria-label={t('mark.description')}
      className="flex-row items-center gap-1 rounded-full bg-ai px-1.5 py-0.5"
    >
      <Icon name="sparkles" size={10} color="surface" />
      <Text variant="caption" weight="semibold" color="surface">
        {t('mark.label')}
      </Text>
    </View>
  );
}

interface AiHighlightProps {
  /** The field's index in its fill. Undefined for a field that is not AI-filled. */
  index: number | undefined;
  children: ReactNode;
}

/** Tints an AI-filled field. The fields of one fill fade in one after another. */
export function AiHighlight({ index, children }: AiHighlightProps): ReactNode {
  const { colors } = useTheme();
  const isAiFilled = index !== undefined;
  const entering = isAiFilled
    ? FadeIn.delay(Math.min(index, MAX_STAGGER_INDEX) * STAGGER_MS).duration(FADE_DURATION_MS)
    : undefined;

  return (
    <Animated.View entering={entering} style={{ backgroundColor: colors.surface }}>
      {isAiFilled && (
        <Animated.View entering={entering} style={StyleSheet.absoluteFill}>
          <View className="flex-1 bg-ai-fill" style={{ opacity: TINT_OPACITY }} />
        </Animated.View>
      )}
      {children}
    </Animated.View>
  );
}
