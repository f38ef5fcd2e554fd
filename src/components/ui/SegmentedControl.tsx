import type { ReactNode } from 'react';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { useTheme } from '@/theme/ThemeProvider';

import { ChipGroup } from './ChipGroup';
import { Text } from './Text';
import { Touchable } from './Touchable';
import type { ChoiceProps } from './choice';

/** Two to four short options of equal width. With large text they become wrapping chips. */
export function SegmentedControl<Value>(props: ChoiceProps<Value>): ReactNode {
  const { isLargeText } = useTheme();
  if (isLargeText) return <ChipGroup {...props} />;

  return (
    <View
      role="radiogroup"
      aria-label={props.label}
      className="flex-row rounded-xl bg-neutral-fill p-1"
    >
      {props.options.map((option) => {
        const isSelected = option.value === props.value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            hitSlop={{ top: 4, bottom: 4 }}
            onPress={() => props.onChange(option.value)}
            className={twMerge(
              'min-h-10 flex-1 items-center justify-center rounded-lg px-1',
              isSelected ? 'bg-surface-selected' : 'bg-neutral-fill',
            )}
          >
            <Text
              variant="secondary"
              weight={isSelected ? 'semibold' : 'medium'}
              color={isSelected ? 'text' : 'text-muted'}
              className="text-center"
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
