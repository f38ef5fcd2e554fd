import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/theme/ThemeProvider';

/** The right-aligned end of a `Row`. It aligns left when large text stacks the row. */
export function TrailingColumn({ children }: { children: ReactNode }): ReactNode {
  return <View className={useTheme().isLargeText ? 'items-start' : 'items-end'}>{children}</View>;
}
