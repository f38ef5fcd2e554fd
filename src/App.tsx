import '@/theme/global.css';

import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { useLayoutEffect, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { AdaptersContext, type Adapters } from '@/adapters/adapters';
import { ScreenErrorBoundary } from '@/components/common/ScreenErrorBoundary';
import { ConfirmDialogHost } from '@/components/ui/ConfirmDialog';
import { ToastHost } from '@/components/ui/Toast';
import { i18n } from '@/locales/i18n';
import { RootNavigator } from '@/navigation/RootNavigator';
import { useArePreferencesLoaded, useLocale, usePreferences } from '@/store/preferences';
import { DataProvider } from '@/sync/DataProvider';
import { ThemeProvider, useSystemAppearance } from '@/theme/ThemeProvider';
import { useAppFonts } from '@/theme/useAppFonts';

void preventAutoHideAsync();

// Query serves online-only calls, which report "Needs connection" at once and do not wait.
const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, gcTime: 0 },
    mutations: { networkMode: 'always' },
  },
});

export function App({ adapters }: { adapters: Adapters }): ReactNode {
  const areFontsLoaded = useAppFonts();
  const arePreferencesLoaded = useArePreferencesLoaded();
  const { theme, textSize } = usePreferences();
  const locale = useLocale();
  useSystemAppearance(theme);

  useLayoutEffect(() => {
    void i18n.changeLanguage(locale);
  }, [locale]);

  return (
    <AdaptersContext value={adapters}>
      <QueryClientProvider client={queryClient}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <KeyboardProvider>
              <ThemeProvider preference={theme} textSize={textSize}>
                <ConfirmDialogHost>
                  <ScreenErrorBoundary onError={hideSplashScreen}>
                    <DataProvider>
                      {areFontsLoaded && arePreferencesLoaded && <RootNavigator />}
                    </DataProvider>
                  </ScreenErrorBoundary>
                </ConfirmDialogHost>
                <ToastHost />
              </ThemeProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </QueryClientProvider>
    </AdaptersContext>
  );
}
