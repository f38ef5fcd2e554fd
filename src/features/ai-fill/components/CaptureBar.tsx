import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { BUTTON_VARIANTS } from '@/components/ui/Button';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { TintedView } from '@/components/ui/TintedView';
import { Touchable } from '@/components/ui/Touchable';
import { useTheme } from '@/theme/ThemeProvider';

import type { Capture } from '../capture';

/** The bar is pinned, so larger text would leave no room for the order. */
export const PINNED_MAX_TEXT_SCALE = 1.3;

interface SideButtonProps {
  label: string;
  icon: IconName;
  onPress: () => void;
}

function SideButton({ label, icon, onPress }: SideButtonProps): ReactNode {
  return (
    <Touchable
      className="min-w-[72px] items-center justify-center gap-0.5 rounded-2xl bg-background px-2"
      onPress={onPress}
    >
      <Icon name={icon} size={22} color="text" />
      <Text variant="caption" maxScale={PINNED_MAX_TEXT_SCALE}>
        {label}
      </Text>
    </Touchable>
  );
}

interface CaptureBarProps {
  /** Whether Speak is the screen's main action. */
  isPrimary: boolean;
  onStartCapture: (type: Capture['type']) => void;
}

export function CaptureBar({ isPrimary, onStartCapture }: CaptureBarProps): ReactNode {
  const { t } = useTranslation('aiFill');
  const { className, color } = BUTTON_VARIANTS[isPrimary ? 'primary' : 'inverse'];

  return (
    <View className="h-[60px] flex-row gap-2">
      <SideButton
        label={t('actions.camera')}
        icon="camera-outline"
        onPress={() => onStartCapture('image')}
      />
      <Touchable
        className={`flex-1 flex-row items-center justify-center gap-2 rounded-2xl ${className}`}
        onPress={() => onStartCapture('audio')}
      >
        <Icon name="mic" size={26} color={color} />
        <Text variant="heading" color={color} maxScale={PINNED_MAX_TEXT_SCALE}>
          {t('actions.speak')}
        </Text>
      </Touchable>
      <SideButton
        label={t('actions.type')}
        icon="chatbox-ellipses-outline"
        onPress={() => onStartCapture('text')}
      />
    </View>
  );
}

interface ProcessingBarProps {
  captureType: Capture['type'];
  onCancel: () => void;
}

/** Takes the place of the capture bar while a fill is in flight. */
export function ProcessingBar({ captureType, onCancel }: ProcessingBarProps): ReactNode {
  const { t } = useTranslation(['aiFill', 'common']);
  const { colors, isLargeText } = useTheme();
  const textProps = {
    variant: 'secondary',
    weight: 'semibold',
    maxScale: PINNED_MAX_TEXT_SCALE,
  } as const;

  return (
    <TintedView tone="ai" className="h-[60px] flex-row items-center gap-3 rounded-2xl pl-4">
      <ActivityIndicator aria-hidden color={colors.ai} />
      <Text {...textProps} role="status" aria-live="polite" color="ai" className="flex-1">
        {t(`processing.${captureType}`)}
      </Text>
      <Touchable
        aria-label={t('common:actions.cancel')}
        className="h-full justify-center px-4"
        onPress={onCancel}
      >
        {isLargeText ? (
          <Icon name="close" size={26} color="text" />
        ) : (
          <Text {...textProps}>{t('common:actions.cancel')}</Text>
        )}
      </Touchable>
    </TintedView>
  );
}
