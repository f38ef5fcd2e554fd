import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, useRef, useState, type ReactNode } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PinnedTextScale } from '@/theme/ThemeProvider';
import { SHADOWS } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** The bottom padding that keeps a list's last row clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = 96;

const MARGIN = 16;
const SCROLL_THRESHOLD = 24;

interface ScrollCollapse {
  isCollapsed: boolean;
  onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
}

/** Collapses the button while a list scrolls down, and expands it when the list scrolls up. */
export function useCollapseOnScroll(): ScrollCollapse {
  const [isCollapsed, setIsCollapsed] = useState(false);
  const lastOffsetRef = useRef(0);

  function onScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void {
    const offset = Math.max(event.nativeEvent.contentOffset.y, 0);
    const distance = offset - lastOffsetRef.current;
    if (Math.abs(distance) < SCROLL_THRESHOLD) return;
    lastOffsetRef.current = offset;
    setIsCollapsed(distance > 0);
  }

  return { isCollapsed, onScroll };
}

interface FloatingButtonProps {
  label: string;
  icon: IconName;
  collapsed?: boolean;
  accessibilityHint?: string;
  onPress: () => void;
  onLongPress?: () => void;
}

export function FloatingButton({
  label,
  icon,
  collapsed = false,
  ...props
}: FloatingButtonProps): ReactNode {
  const insets = useSafeAreaInsets();
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined;

  return (
    <Touchable
      aria-label={label}
      className="absolute right-4 h-14 flex-row items-center gap-2 rounded-full bg-primary px-4"
      style={{ bottom: MARGIN + (isAboveTabBar ? 0 : insets.bottom), boxShadow: SHADOWS.floating }}
      {...props}
    >
      <Icon name={icon} size={24} color="on-primary" />
      {!collapsed && (
        <PinnedTextScale>
          <Text weight="semibold" color="on-primary" className="pr-1.5">
            {label}
          </Text>
        </PinnedTextScale>
      )}
    </Touchable>
  );
}
