import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { useTheme } from '@/theme/ThemeProvider';

/** Children side by side, or stacked when the text is large. */
export function Row({ className, ...props }: ViewProps): ReactNode {
  const { isLargeText } = useTheme();
  const direction = isLargeText ? 'gap-2' : 'flex-row items-center justify-between gap-3';

  return <View className={twMerge(direction, className)} {...props} />;
}
