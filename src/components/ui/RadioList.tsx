import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ListCard } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import type { ChoiceOption, ChoiceProps } from './choice';

interface RadioListProps<Value> extends ChoiceProps<Value> {
  options: readonly (ChoiceOption<Value> & { description?: string })[];
}

/** One choice among options that need a whole line, or an explanation. */
export function RadioList<Value>({
  label,
  options,
  value,
  onChange,
}: RadioListProps<Value>): ReactNode {
  return (
    <ListCard role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <Touchable
          key={String(option.value)}
          role="radio"
          aria-checked={option.value === value}
          className="min-h-14 flex-row items-center gap-3 px-4 py-3"
          onPress={() => onChange(option.value)}
        >
          {option.value === value ? (
            <Icon name="checkmark-circle" size={24} color="primary-text" />
          ) : (
            <Icon name="ellipse-outline" size={24} color="border-strong" />
          )}
          <View className="flex-1">
            <Text weight="medium">{option.label}</Text>
            {option.description ? (
              <Text variant="secondary" color="text-muted">
                {option.description}
              </Text>
            ) : null}
          </View>
        </Touchable>
      ))}
    </ListCard>
  );
}
