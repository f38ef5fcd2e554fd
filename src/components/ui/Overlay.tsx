/**
 * Sheets and full-screen views are drawn in the app's own view tree, never in React Native's
 * `Modal`. iOS drops the presentation or dismissal of a `Modal` while a picker, a share sheet or
 * another `Modal` is in transition, and the view that remains blocks every touch.
 */

import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { Portal, PortalHost } from '@gorhom/portal';
import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useId, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { create } from 'zustand';

import { CoveredContent } from './CoveredContent';
import { useBackButton } from './useBackButton';

const FULL_SCREEN_HOST_NAME = 'fullScreen';

const useOverlayCount = create(() => 0);

/** Draws overlays above `children`. Mounted once, inside the navigation container. */
export function OverlayProvider({ children }: { children: ReactNode }): ReactNode {
  const isCovered = useOverlayCount((count) => count > 0);

  return (
    <BottomSheetModalProvider>
      <CoveredContent isCovered={isCovered}>{children}</CoveredContent>
      <PortalHost name={FULL_SCREEN_HOST_NAME} />
    </BottomSheetModalProvider>
  );
}

/** What every overlay does about the keyboard, the back button, navigation and screen readers. */
export function useOverlay(isVisible: boolean, onClose: () => void): void {
  const navigation = use(NavigationContext);

  useBackButton(isVisible, onClose);

  useEffect(() => {
    if (!isVisible) return;
    Keyboard.dismiss();
    useOverlayCount.setState((count) => count + 1);
    return () => {
      Keyboard.dismiss();
      useOverlayCount.setState((count) => count - 1);
    };
  }, [isVisible]);

  // Overlays are drawn above the whole stack, so an open one would cover the next screen.
  useEffect(() => {
    if (isVisible) return navigation?.addListener('blur', onClose);
  }, [isVisible, navigation, onClose]);
}

interface FullScreenOverlayProps {
  /** Read by screen readers. */
  label: string;
  onClose: () => void;
  children: ReactNode;
}

export function FullScreenOverlay({ label, onClose, children }: FullScreenOverlayProps): ReactNode {
  // The host renders its portals as an array.
  const key = useId();
  useOverlay(true, onClose);

  return (
    <Portal hostName={FULL_SCREEN_HOST_NAME}>
      <View key={key} role="dialog" aria-modal aria-label={label} className="absolute inset-0">
        {children}
      </View>
    </Portal>
  );
}
