import { DarkTheme, DefaultTheme, createStaticNavigation } from '@react-navigation/native';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useMemo, type ReactNode } from 'react';

import { FormatProvider } from '@/locales/FormatProvider';
import { useWorkspace } from '@/store/hooks';
import { useLocale } from '@/store/preferences';
import { useTheme } from '@/theme/ThemeProvider';

import { RootStack } from './RootStack';

const Navigation = createStaticNavigation(RootStack);

export function RootNavigator(): ReactNode {
  const { scheme, colors } = useTheme();
  const locale = useLocale();
  const { currency, timeZone } = useWorkspace();

  const navigationTheme = useMemo(() => {
    const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return {
      ...baseTheme,
      colors: {
        ...baseTheme.colors,
        background: colors.background,
        card: colors.surface,
        border: colors.border,
      },
    };
  }, [scheme, colors]);

  return (
    <FormatProvider locale={locale} currency={currency} timeZone={timeZone}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <Navigation theme={navigationTheme} onReady={hideSplashScreen} />
    </FormatProvider>
  );
}
