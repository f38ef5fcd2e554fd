import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { Button, type ButtonProps } from '@/components/ui/Button';
import type { IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/theme/ThemeProvider';
import type { Tone } from '@/theme/tokens';

import { Illustration } from './Illustration';

/** In a shorter window, the full padding would put the action under the floating button. */
const MIN_TALL_WINDOW_HEIGHT = 720;

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  action?: ButtonProps;
  secondaryAction?: ButtonProps;
}

/** A picture, a sentence and the next action, for a screen with nothing to show. */
export function EmptyState({
  icon,
  tone,
  title,
  message,
  action,
  secondaryAction,
}: EmptyStateProps): ReactNode {
  const { isLargeText } = useTheme();
  const isTallWindow = useWindowDimensions().height >= MIN_TALL_WINDOW_HEIGHT;

  return (
    <View
      className={twMerge(
        'grow items-center justify-center gap-2 px-4',
        isTallWindow ? 'py-10' : 'py-4',
      )}
    >
      <Illustration icon={icon} tone={tone} />
      <Text role="heading" variant="heading" className="mt-2 text-center">
        {title}
      </Text>
      <Text color="text-muted" className="text-center">
        {message}
      </Text>
      {action && (
        <Button className={isLargeText ? 'mt-3 self-stretch px-1' : 'mt-3 px-6'} {...action} />
      )}
      {secondaryAction && <Button variant="ghost" {...secondaryAction} />}
    </View>
  );
}
