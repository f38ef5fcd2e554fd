import type { ReactNode } from 'react';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { useTheme } from '@/theme/ThemeProvider';
import { TONES, type Tone } from '@/theme/tokens';

import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TintedView } from './TintedView';

interface BannerProps {
  tone: Tone;
  icon: IconName;
  title: string;
  message?: string;
  actions?: ButtonProps[];
  className?: string;
}

/** A tinted notice in the flow of a screen, with optional actions. */
export function Banner({
  tone,
  icon,
  title,
  message,
  actions = [],
  className,
}: BannerProps): ReactNode {
  const { isLargeText } = useTheme();
  const color = TONES[tone].text;

  return (
    <TintedView
      tone={tone}
      aria-live="polite"
      className={twMerge('flex-row gap-2.5 rounded-2xl p-3.5', className)}
    >
      {!isLargeText && (
        <View className="h-5 justify-center">
          <Icon name={icon} size={18} color={color} />
        </View>
      )}
      <View className="flex-1 gap-0.5">
        <Text variant="secondary" weight="semibold" color={color}>
          {title}
        </Text>
        {message ? <Text variant="secondary">{message}</Text> : null}
        {actions.length > 0 && (
          <View className={twMerge('mt-2 gap-1.5', !isLargeText && 'flex-row flex-wrap')}>
            {actions.map((action) => (
              <Button
                key={action.label}
                variant="outline"
                size="small"
                className={actions.length > 1 ? 'grow' : undefined}
                {...action}
              />
            ))}
          </View>
        )}
      </View>
    </TintedView>
  );
}
