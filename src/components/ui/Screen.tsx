import { useState, type ReactNode, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewProps,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PinnedTextScale } from '@/theme/ThemeProvider';
import { SHADOWS } from '@/theme/tokens';

import { FLOATING_BUTTON_CLEARANCE } from './FloatingButton';

const MARGIN = 16;
const GAP = 12;
const FOCUSED_INPUT_CLEARANCE = 48;

interface ScreenProps {
  header?: ReactNode;
  children: ReactNode;
}

/** The frame of a screen that scrolls by itself, such as a virtualized list. */
export function Screen({ header, children }: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();

  return (
    <View className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
      <View className="w-full max-w-content flex-1 self-center">
        {header}
        {children}
      </View>
    </View>
  );
}

/** The panel of a screen's main action, above the home indicator. */
export function ScreenFooter({
  children,
  onLayout,
}: Pick<ViewProps, 'children' | 'onLayout'>): ReactNode {
  const insets = useSafeAreaInsets();

  return (
    <View
      className="gap-2 rounded-t-3xl bg-surface-raised px-4 pt-3"
      style={{ paddingBottom: insets.bottom + GAP, boxShadow: SHADOWS.panel }}
      onLayout={onLayout}
    >
      <PinnedTextScale>{children}</PinnedTextScale>
    </View>
  );
}

interface ScrollScreenProps extends ScreenProps, Omit<KeyboardAwareScrollViewProps, 'children'> {
  /** Pinned above the keyboard and the home indicator. */
  footer?: ReactNode;
  floatingButton?: ReactNode;
  ref?: Ref<KeyboardAwareScrollViewRef>;
}

/** A screen of cards or fields that scrolls, and keeps the focused input above the keyboard. */
export function ScrollScreen({
  header,
  footer,
  floatingButton,
  children,
  ...scrollProps
}: ScrollScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomClearance = floatingButton ? FLOATING_BUTTON_CLEARANCE : MARGIN;

  return (
    <Screen header={header}>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + FOCUSED_INPUT_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        style={{ flex: 1 }}
        contentContainerStyle={{
          flexGrow: 1,
          gap: GAP,
          paddingHorizontal: MARGIN,
          paddingTop: 4,
          paddingBottom: bottomClearance + (footer ? 0 : insets.bottom),
        }}
        {...scrollProps}
      >
        {children}
      </KeyboardAwareScrollView>
      {floatingButton}
      {footer ? (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <ScreenFooter onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
            {footer}
          </ScreenFooter>
        </KeyboardStickyView>
      ) : null}
    </Screen>
  );
}
