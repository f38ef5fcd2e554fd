import { useEffect, useRef, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View, type LayoutRectangle } from 'react-native';

import { Chip } from './Chip';
import type { ChoiceProps } from './choice';

interface ChipGroupProps<Value> extends ChoiceProps<Value> {
  /** One edge-to-edge scrolling line, in place of wrapping lines. */
  scrollable?: boolean;
}

export function ChipGroup<Value>({
  label,
  options,
  value,
  onChange,
  scrollable,
}: ChipGroupProps<Value>): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const chipLayoutsRef = useRef(new Map<string, LayoutRectangle>());
  const windowWidth = useWindowDimensions().width;

  // Keeps the selected chip of a scrolling line near the centre.
  useEffect(() => {
    const layout = chipLayoutsRef.current.get(String(value));
    if (!layout) return;
    scrollViewRef.current?.scrollTo({
      x: Math.max(layout.x + (layout.width - windowWidth) / 2, 0),
    });
  }, [value, windowWidth]);

  const chips = (
    <View
      role="radiogroup"
      aria-label={label}
      className={scrollable ? 'flex-row gap-2' : 'flex-row flex-wrap gap-2'}
    >
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          icon={option.icon}
          selected={option.value === value}
          onLayout={(event) =>
            chipLayoutsRef.current.set(String(option.value), event.nativeEvent.layout)
          }
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
  if (!scrollable) return chips;

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      className="flex-none"
      contentContainerClassName="px-4 py-1"
    >
      {chips}
    </ScrollView>
  );
}
