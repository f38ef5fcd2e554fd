import type { ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { InvertedTheme, PinnedTextScale } from '@/theme/ThemeProvider';
import { SHADOWS } from '@/theme/tokens';

import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

const ICONS = {
  success: 'checkmark-circle',
  info: 'information-circle',
  warning: 'warning',
  danger: 'alert-circle',
} as const;

const SHORT_DURATION_MS = 2500;
const LONG_DURATION_MS = 6000;

interface ToastOptions {
  message: string;
  tone?: keyof typeof ICONS;
  action?: { label: string; onPress: () => void };
}

export function showToast(options: ToastOptions): void {
  const isBrief = (options.tone ?? 'success') === 'success' && !options.action;
  AccessibilityInfo.announceForAccessibility(options.message);
  Toast.show({
    type: 'app',
    props: options,
    visibilityTime: isBrief ? SHORT_DURATION_MS : LONG_DURATION_MS,
  });
}

export function hideToast(): void {
  Toast.hide();
}

function ToastCard({ message, tone = 'success', action }: ToastOptions): ReactNode {
  return (
    <View
      role="status"
      className="min-h-14 flex-row flex-wrap content-center items-center justify-end gap-x-3 gap-y-1 rounded-2xl bg-surface py-2 pl-4 pr-2"
      style={{ boxShadow: SHADOWS.floating }}
    >
      <View className="max-w-full grow flex-row items-center gap-2.5 py-1 pr-2">
        <Icon name={ICONS[tone]} size={22} color={tone} />
        <Text variant="secondary" weight="medium" className="shrink">
          {message}
        </Text>
      </View>
      {action && (
        <Button
          label={action.label}
          variant="tonal"
          size="small"
          onPress={() => {
            hideToast();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

// The inverted colours set a toast apart from the cards that it covers.
const TOAST_CONFIG: ToastConfig = {
  app: ({ props, isVisible }) =>
    isVisible && (
      <View className="w-full max-w-content px-4">
        <InvertedTheme>
          <PinnedTextScale>
            <ToastCard {...props} />
          </PinnedTextScale>
        </InvertedTheme>
      </View>
    ),
};

const HEADER_CLEARANCE = 64;

/** Renders the toasts of `showToast`, clear of the header's buttons. Mounted once, at the root. */
export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();

  return <Toast config={TOAST_CONFIG} type="app" topOffset={insets.top + HEADER_CLEARANCE} />;
}
