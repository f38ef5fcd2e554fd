import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/theme/ThemeProvider';
import type { ColorToken } from '@/theme/tokens';

interface ProgressBarProps {
  /** Read by screen readers. */
  label: string;
  value: number;
  max: number;
  color?: ColorToken;
}

export function ProgressBar({ label, value, max, color = 'primary' }: ProgressBarProps): ReactNode {
  const { colors } = useTheme();
  const percentage = max > 0 ? Math.round(Math.min(value / max, 1) * 100) : 0;

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      className="h-2 overflow-hidden rounded-full bg-neutral-fill"
    >
      <View
        className="h-full rounded-full"
        style={{ width: `${percentage}%`, backgroundColor: colors[color] }}
      />
    </View>
  );
}
