import type { ReactNode } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import { useTheme } from '@/theme/ThemeProvider';
import {
  FONT_FAMILIES,
  TEXT_VARIANTS,
  type ColorToken,
  type FontWeight,
  type TextVariant,
} from '@/theme/tokens';

const MIN_LINE_HEIGHT_RATIO = 1.25;

interface TextAppearance {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: ColorToken;
  /** Caps scaling, for text in a fixed grid such as the tab bar or a calendar. */
  maxScale?: number;
}

export type TextProps = NativeTextProps & TextAppearance;

export function useTextStyle({
  variant = 'body',
  weight,
  color = 'text',
  maxScale = Infinity,
}: TextAppearance): TextStyle {
  const { colors, textScale } = useTheme();
  const metrics = TEXT_VARIANTS[variant];
  const scale = Math.min(textScale, metrics.maxScale, maxScale);
  const fontSize = metrics.size * scale;
  // The leading is not scaled: large text wraps often, and its lines must still read as one block.
  const leading = metrics.lineHeight - metrics.size;

  return {
    color: colors[color],
    fontFamily: FONT_FAMILIES[weight ?? metrics.weight],
    fontSize,
    lineHeight: Math.max(fontSize + leading, fontSize * MIN_LINE_HEIGHT_RATIO),
    letterSpacing: metrics.letterSpacing,
  };
}

export function Text({ variant, weight, color, maxScale, style, ...props }: TextProps): ReactNode {
  const textStyle = useTextStyle({ variant, weight, color, maxScale });

  return (
    <NativeText
      // `textScale` already includes the system's font scale.
      allowFontScaling={false}
      // On a phone, only `View` reads `aria-live`.
      accessibilityLiveRegion={props['aria-live'] === 'polite' ? 'polite' : undefined}
      style={[textStyle, style]}
      {...props}
    />
  );
}
