import type { ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';
import { twMerge } from 'tailwind-merge';

/** The base of every tappable control: a button role, with pressed and disabled feedback. */
export function Touchable({ className, ...props }: PressableProps): ReactNode {
  return (
    <Pressable
      role="button"
      className={twMerge('active:opacity-75', props.disabled && 'opacity-50', className)}
      {...props}
    />
  );
}
