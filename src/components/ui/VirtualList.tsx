import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { twMerge } from 'tailwind-merge';

import { FLOATING_BUTTON_CLEARANCE } from './FloatingButton';

// By default FlashList scrolls after the first visible row when a filter or a sort moves it.
const FIXED_SCROLL_OFFSET = { disabled: true };

/**
 * The virtualized list of a `Screen`. Its last row stays clear of the floating button.
 * `data` must not come from `useDeferredValue` or a transition: FlashList updates its layouts
 * during render, and throws after React discards one.
 */
export function VirtualList<Item>(props: FlashListProps<Item>): ReactNode {
  const insets = useSafeAreaInsets();

  return (
    <FlashList
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={FIXED_SCROLL_OFFSET}
      contentContainerStyle={{ paddingBottom: FLOATING_BUTTON_CLEARANCE + insets.bottom }}
      {...props}
    />
  );
}

interface CardSegmentProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a `VirtualList`. Consecutive segments look like one `ListCard`. */
export function CardSegment({ isFirst, isLast, children }: CardSegmentProps): ReactNode {
  return (
    <View
      className={twMerge(
        'mx-4 overflow-hidden border-x border-b border-border bg-surface',
        isFirst && 'rounded-t-2xl border-t',
        isLast && 'rounded-b-2xl',
      )}
    >
      {children}
    </View>
  );
}
