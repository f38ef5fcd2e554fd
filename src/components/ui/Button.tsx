import type { ReactNode } from 'react';
import { ActivityIndicator, type PressableProps } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { useTheme } from '@/theme/ThemeProvider';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export const BUTTON_VARIANTS = {
  primary: { className: 'bg-primary', color: 'on-primary' },
  inverse: { className: 'bg-inverse', color: 'on-inverse' },
  tonal: { className: 'bg-primary-fill', color: 'primary-text' },
  outline: { className: 'border border-border-control bg-surface', color: 'text' },
  ghost: { className: '', color: 'primary-text' },
  plain: { className: '', color: 'text' },
  ai: { className: 'border border-ai bg-surface', color: 'ai' },
  danger: { className: 'bg-danger', color: 'surface' },
  dangerOutline: { className: 'border border-border-control bg-surface', color: 'danger' },
} as const;

export type ButtonVariant = keyof typeof BUTTON_VARIANTS;

const SIZES = {
  small: { className: 'min-h-10 gap-1.5 rounded-xl px-3', text: 'secondary', icon: 18, hitSlop: 4 },
  medium: { className: 'min-h-12 gap-2 rounded-xl px-4', text: 'body', icon: 20, hitSlop: 0 },
  large: { className: 'min-h-14 gap-2 rounded-2xl px-5', text: 'body', icon: 22, hitSlop: 0 },
} as const;

export interface ButtonProps extends Omit<PressableProps, 'children'> {
  label: string;
  /** Left out with large text, so that the label has the whole width. */
  icon?: IconName;
  variant?: ButtonVariant;
  size?: keyof typeof SIZES;
  loading?: boolean;
}

export function Button({
  label,
  icon,
  variant = 'primary',
  size = 'medium',
  loading = false,
  disabled,
  className,
  ...props
}: ButtonProps): ReactNode {
  const { colors, isLargeText } = useTheme();
  const { color, className: variantClassName } = BUTTON_VARIANTS[variant];
  const metrics = SIZES[size];

  return (
    <Touchable
      aria-busy={loading}
      disabled={disabled || loading}
      hitSlop={metrics.hitSlop}
      className={twMerge(
        'max-w-full flex-row items-center justify-center py-2',
        metrics.className,
        variantClassName,
        className,
      )}
      {...props}
    >
      {loading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {!loading && !isLargeText && icon && <Icon name={icon} size={metrics.icon} color={color} />}
      <Text variant={metrics.text} weight="semibold" color={color} className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
}
