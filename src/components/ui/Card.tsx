import { Children, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { SHADOWS } from '@/theme/tokens';

export function Card({ className, style, ...props }: ViewProps): ReactNode {
  return (
    <View
      className={twMerge('rounded-2xl border border-border bg-surface p-4', className)}
      style={[{ boxShadow: SHADOWS.card }, style]}
      {...props}
    />
  );
}

/** A card of edge-to-edge rows with dividers between them. */
export function ListCard({ className, children, ...props }: ViewProps): ReactNode {
  // Each divider overlaps the row above, so the card clips the first one
  // and a child that renders nothing adds no line.
  return (
    <Card className={twMerge('overflow-hidden p-0', className)} {...props}>
      {Children.map(
        children,
        (row) => row && <View className="-mt-px border-t border-border">{row}</View>,
      )}
    </Card>
  );
}
