import type { ReactNode } from 'react';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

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
  const color = TONES[tone].text;

  return (
    <TintedView
      tone={tone}
      aria-live="polite"
      className={twMerge('flex-row gap-2.5 rounded-2xl p-3.5', className)}
    >
      <Icon name={icon} color={color} />
      <View className="flex-1 gap-0.5">
        <Text variant="secondary" weight="semibold" color={color}>
          {title}
        </Text>
        {message ? <Text variant="secondary">{message}</Text> : null}
        {actions.length > 0 && (
          <View className="mt-2 flex-row flex-wrap gap-2">
            {actions.map((action) => (
              <Button key={action.label} variant="outline" size="small" {...action} />
            ))}
          </View>
        )}
      </View>
    </TintedView>
  );
}
