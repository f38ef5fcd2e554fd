import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { Field } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

import { listMethodOptions, type SelectableMethod } from '../../paymentMethods';

interface MethodPickerProps {
  value: SelectableMethod;
  onChange: (method: SelectableMethod) => void;
}

export function MethodPicker({ value, onChange }: MethodPickerProps): ReactNode {
  const { t } = useTranslation('finance');

  return (
    <Field label={t('record.method')}>
      <View
        role="radiogroup"
        aria-label={t('record.method')}
        className="flex-row flex-wrap gap-1.5"
      >
        {listMethodOptions().map((option) => {
          const isSelected = option.value === value;
          const color = isSelected ? 'on-inverse' : 'text';
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-checked={isSelected}
              className={twMerge(
                'min-w-14 grow items-center gap-1 rounded-xl border px-1 py-2.5',
                isSelected ? 'border-inverse bg-inverse' : 'border-border bg-surface',
              )}
              onPress={() => onChange(option.value)}
            >
              <Icon name={option.icon} size={22} color={color} />
              <Text variant="caption" weight="semibold" color={color}>
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}
