import type { ReactNode } from 'react';
import type { PressableProps } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps extends Omit<PressableProps, 'children'> {
  label: string;
  icon?: IconName;
  /** Omit for a chip that runs an action and has no state. */
  selected?: boolean;
}

export function Chip({ label, icon, selected, className, ...props }: ChipProps): ReactNode {
  const color = selected ? 'on-inverse' : 'text';

  return (
    <Touchable
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      hitSlop={4}
      className={twMerge(
        'min-h-10 max-w-full flex-row items-center gap-1.5 rounded-[20px] border px-3.5 py-1.5',
        selected ? 'border-inverse bg-inverse' : 'border-border-control bg-surface',
        className,
      )}
      {...props}
    >
      {icon && <Icon name={icon} size={16} color={color} />}
      <Text variant="secondary" weight="medium" color={color} className="shrink">
        {label}
      </Text>
    </Touchable>
  );
}
