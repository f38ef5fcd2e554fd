import type { ReactNode } from 'react';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { Text } from './Text';

export const INPUT_FRAME_CLASS_NAME =
  'min-h-12 flex-row items-center gap-2 rounded-xl border border-border-strong bg-surface px-3';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  className?: string;
}

/** The label above an input, and its hint or error below. */
export function Field({
  label,
  hint,
  error,
  className,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  const message = error ?? hint;

  return (
    <View className={twMerge('gap-1.5', className)}>
      <Text variant="secondary" weight="medium">
        {label}
      </Text>
      {children}
      {message ? (
        <Text
          role={error ? 'alert' : undefined}
          aria-live="polite"
          variant="secondary"
          color={error ? 'danger' : 'text-muted'}
        >
          {message}
        </Text>
      ) : null}
    </View>
  );
}
