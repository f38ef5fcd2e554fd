import type { ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { SHADOWS } from '@/theme/tokens';

import { Button } from './Button';
import { Icon } from './Icon';
import { Row } from './Row';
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
    <View className="w-full max-w-content px-4">
      <View
        role="status"
        className="min-h-14 flex-row items-center gap-3 rounded-2xl border border-border bg-surface-raised px-4 py-2"
        style={{ boxShadow: SHADOWS.floating }}
      >
        <Icon name={ICONS[tone]} size={22} color={tone} />
        <Row className="flex-1">
          <Text variant="secondary" weight="medium" className="shrink">
            {message}
          </Text>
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
        </Row>
      </View>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  app: ({ props, isVisible }) => isVisible && <ToastCard {...props} />,
};

const HEADER_CLEARANCE = 60;

/** Renders the toasts of `showToast`, clear of the header's buttons. Mounted once, at the root. */
export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();

  return <Toast config={TOAST_CONFIG} type="app" topOffset={insets.top + HEADER_CLEARANCE} />;
}
