import { colorScheme, vars } from 'nativewind';
import { createContext, use, useEffect, useMemo, type ReactNode } from 'react';
import { View, useColorScheme, useWindowDimensions } from 'react-native';

import { COLORS, type ColorScheme, type Colors } from './tokens';

export type ThemePreference = ColorScheme | 'system';

interface Theme {
  scheme: ColorScheme;
  colors: Colors;
  /** The system's font scale times the app's own text size setting. */
  textScale: number;
  /** True when text is too large for side-by-side layouts, which then stack. */
  isLargeText: boolean;
}

const MAX_TEXT_SCALE = 2;
const MAX_PINNED_TEXT_SCALE = 1.4;
const LARGE_TEXT_SCALE = 1.35;

const ThemeContext = createContext<Theme>({
  scheme: 'light',
  colors: COLORS.light,
  textScale: 1,
  isLargeText: false,
});

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Applies `preference` to what the system draws: pickers, share sheets and the navigation bar. */
export function useSystemAppearance(preference: ThemePreference): void {
  useEffect(() => colorScheme.set(preference), [preference]);
}

/** Returns the style that defines the colour variables behind class names. */
function createColorVariables(colors: Colors): ReturnType<typeof vars> {
  const variables = Object.entries(colors).map(([token, value]) => [`--color-${token}`, value]);
  return vars(Object.fromEntries(variables));
}

/** Caps the text scale of content that does not scroll, which would otherwise fill a small screen. */
export function PinnedTextScale({ children }: { children: ReactNode }): ReactNode {
  const parentTheme = useTheme();
  const theme = useMemo<Theme>(
    () => ({ ...parentTheme, textScale: Math.min(parentTheme.textScale, MAX_PINNED_TEXT_SCALE) }),
    [parentTheme],
  );

  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

/** Draws `children` in the opposite colour scheme. */
export function InvertedTheme({ children }: { children: ReactNode }): ReactNode {
  const parentTheme = useTheme();
  const scheme = parentTheme.scheme === 'dark' ? 'light' : 'dark';

  return (
    <ThemeContext value={{ ...parentTheme, scheme, colors: COLORS[scheme] }}>
      <View style={createColorVariables(COLORS[scheme])}>{children}</View>
    </ThemeContext>
  );
}

interface ThemeProviderProps {
  preference: ThemePreference;
  textSize: number;
  children: ReactNode;
}

export function ThemeProvider({ preference, textSize, children }: ThemeProviderProps): ReactNode {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = preference === 'system' ? systemScheme : preference;
  const textScale = Math.min(useWindowDimensions().fontScale * textSize, MAX_TEXT_SCALE);

  const theme = useMemo<Theme>(
    () => ({
      scheme,
      colors: COLORS[scheme],
      textScale,
      isLargeText: textScale >= LARGE_TEXT_SCALE,
    }),
    [scheme, textScale],
  );
  const colorVariables = useMemo(() => createColorVariables(COLORS[scheme]), [scheme]);

  return (
    <ThemeContext value={theme}>
      <View className="flex-1" style={colorVariables}>
        {children}
      </View>
    </ThemeContext>
  );
}
