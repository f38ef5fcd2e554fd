import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { Field, INPUT_FRAME_CLASS_NAME, type FieldProps } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { TextInput } from '@/components/ui/TextInput';
import { addToQuantity, parseQuantity } from '@/domain/money';
import { DEFAULT_UNIT } from '@/domain/records';
import { useFormatters } from '@/locales/FormatProvider';

interface QuantityFieldProps extends Omit<FieldProps, 'label'> {
  unit: string;
  /** The quantity as typed. */
  value: string;
  onChange: (text: string) => void;
}

export function QuantityField({
  unit,
  value,
  onChange,
  ...fieldProps
}: QuantityFieldProps): ReactNode {
  const { t } = useTranslation('editor');
  const { formatQuantity } = useFormatters();
  const label = t('items.quantity');

  function renderStepButton(amount: 1 | -1): ReactNode {
    const quantity = addToQuantity(parseQuantity(value) ?? '0', amount);
    return (
      <IconButton
        icon={amount > 0 ? 'add' : 'remove'}
        label={t(amount > 0 ? 'items.increase' : 'items.decrease')}
        disabled={!quantity}
        className="h-11 w-11"
        hitSlop={2}
        onPress={() => quantity && onChange(formatQuantity(quantity))}
      />
    );
  }

  return (
    <Field label={unit && unit !== DEFAULT_UNIT ? `${label} (${unit})` : label} {...fieldProps}>
      <View className={twMerge(INPUT_FRAME_CLASS_NAME, 'gap-0 px-0')}>
        {renderStepButton(-1)}
        <TextInput
          aria-label={label}
          inputMode="decimal"
          textAlign="center"
          selectTextOnFocus
          value={value}
          onChangeText={onChange}
        />
        {renderStepButton(1)}
      </View>
    </Field>
  );
}
