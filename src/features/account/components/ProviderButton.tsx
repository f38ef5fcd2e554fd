import Ionicons from '@expo/vector-icons/Ionicons';
import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
} from 'expo-apple-authentication';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { useAdapters } from '@/adapters/adapters';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useTheme } from '@/theme/ThemeProvider';

import type { Provider } from '../providerSignIn';

const HEIGHT = 56;
const CORNER_RADIUS = 16;

/** Fixed by Apple's and Google's branding guidelines, so they are not theme tokens. */
const BRAND_COLORS = {
  apple: {
    light: { fill: '#000000', border: '#000000', text: '#ffffff' },
    dark: { fill: '#ffffff', border: '#ffffff', text: '#000000' },
  },
  google: {
    light: { fill: '#ffffff', border: '#747775', text: '#1f1f1f' },
    dark: { fill: '#131314', border: '#8e918f', text: '#e3e3e3' },
  },
};

function GoogleLogo(): ReactNode {
  return (
    <Svg aria-hidden width={20} height={20} viewBox="0 0 48 48" fill="none" strokeWidth={9.4}>
      <Path d="M37 9.7A19.3 19.3 0 0 0 6.4 16.2" stroke="#ea4335" />
      <Path d="M6.5 15.9a19.3 19.3 0 0 0 0 16.2" stroke="#fbbc05" />
      <Path d="M6.4 31.8a19.3 19.3 0 0 0 29.8 7.2" stroke="#34a853" />
      <Path d="M24 24.3h19.3A19.3 19.3 0 0 1 36 39.1" stroke="#4285f4" />
    </Svg>
  );
}

interface ProviderButtonProps {
  provider: Provider;
  loading: boolean;
  disabled: boolean;
  onPress: () => void;
}

export function ProviderButton({
  provider,
  loading,
  disabled,
  onPress,
}: ProviderButtonProps): ReactNode {
  const { t } = useTranslation('account');
  const { scheme } = useTheme();
  const { authorizeWithApple } = useAdapters().providerAuthorization;
  const colors = BRAND_COLORS[provider][scheme];

  // The system's button has no disabled or loading state.
  if (provider === 'apple' && authorizeWithApple && !disabled) {
    return (
      <AppleAuthenticationButton
        buttonType={AppleAuthenticationButtonType.CONTINUE}
        buttonStyle={AppleAuthenticationButtonStyle[scheme === 'dark' ? 'WHITE' : 'BLACK']}
        cornerRadius={CORNER_RADIUS}
        style={{ height: HEIGHT }}
        onPress={onPress}
      />
    );
  }

  const logo =
    provider === 'apple' ? (
      <Ionicons aria-hidden name="logo-apple" size={22} color={colors.text} />
    ) : (
      <GoogleLogo />
    );
  return (
    <Touchable
      aria-busy={loading}
      disabled={disabled}
      className="min-h-14 flex-row items-center justify-center gap-2.5 rounded-2xl border px-5 py-2"
      style={{ backgroundColor: colors.fill, borderColor: colors.border }}
      onPress={onPress}
    >
      {loading ? <ActivityIndicator aria-hidden color={colors.text} /> : logo}
      <Text weight="semibold" className="shrink text-center" style={{ color: colors.text }}>
        {t(`signIn.${provider}`)}
      </Text>
    </Touchable>
  );
}
