import type { ReactNode } from 'react';
import type { PressableProps } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { BUTTON_VARIANTS, type ButtonVariant } from './Button';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps extends Omit<PressableProps, 'children'> {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  variant?: ButtonVariant;
}

export function IconButton({
  icon,
  label,
  variant = 'plain',
  className,
  ...props
}: IconButtonProps): ReactNode {
  const { color, className: variantClassName } = BUTTON_VARIANTS[variant];

  return (
    <Touchable
      aria-label={label}
      className={twMerge(
        'h-12 w-12 items-center justify-center rounded-full',
        variantClassName,
        className,
      )}
      {...props}
    >
      <Icon name={icon} size={22} color={color} />
    </Touchable>
  );
}
