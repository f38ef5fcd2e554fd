import AsyncStorage from '@react-native-async-storage/async-storage';
import { useLocales } from 'expo-localization';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { Locale } from '@/locales/i18n';
import type { ThemePreference } from '@/theme/ThemeProvider';

/** Settings of this phone. They are not synced, and they outlive sign-out. */
interface Preferences {
  theme: ThemePreference;
  textSize: number;
  /** Null follows the phone's language. */
  locale: Locale | null;
}

export const useArePreferencesLoaded = create(() => false);

export const usePreferences = create<Preferences>()(
  persist((): Preferences => ({ theme: 'system', textSize: 1, locale: null }), {
    name: 'preferences',
    storage: createJSONStorage(() => AsyncStorage),
    // Also runs when the stored value is unreadable, which leaves the defaults.
    onRehydrateStorage: () => () => useArePreferencesLoaded.setState(true),
  }),
);

export function useLocale(): Locale {
  const [phoneLocale] = useLocales();
  const preferredLocale = usePreferences((preferences) => preferences.locale);
  return preferredLocale ?? (phoneLocale.languageCode === 'pt' ? 'pt-BR' : 'en');
}
