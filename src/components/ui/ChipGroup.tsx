import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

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
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
  if (!scrollable) return chips;

  return (
    <ScrollView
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
