import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { useTheme } from '@/theme/ThemeProvider';
import { TONES, type Tone } from '@/theme/tokens';

export function TintedView({ tone, style, ...props }: ViewProps & { tone: Tone }): ReactNode {
  const { colors } = useTheme();

  return <View style={[{ backgroundColor: colors[TONES[tone].fill] }, style]} {...props} />;
}
