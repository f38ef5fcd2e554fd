import { useState } from 'react';
import type { ScrollViewProps } from 'react-native';

/** Withholds `onScroll` until the first drag, so an initial scroll keeps the floating button open. */
export function useDragScrollProps(onScroll: ScrollViewProps['onScroll']): ScrollViewProps {
  const [isDragged, setIsDragged] = useState(false);

  return {
    onScrollBeginDrag: () => setIsDragged(true),
    onScroll: isDragged ? onScroll : undefined,
  };
}
