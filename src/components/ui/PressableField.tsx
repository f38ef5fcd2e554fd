import type { ReactNode } from 'react';
import { twMerge } from 'tailwind-merge';

import { Field, INPUT_FRAME_CLASS_NAME, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface PressableFieldProps extends FieldProps {
  value: string;
  placeholder?: string;
  icon?: IconName;
  onPress: () => void;
}

/** A field that shows its value and opens a picker when pressed. */
export function PressableField({
  value,
  placeholder = '',
  icon = 'chevron-down',
  onPress,
  ...fieldProps
}: PressableFieldProps): ReactNode {
  const text = value || placeholder;

  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}: ${text}`}
        className={twMerge(INPUT_FRAME_CLASS_NAME, fieldProps.error && 'border-2 border-danger')}
        onPress={onPress}
      >
        <Text color={value ? 'text' : 'text-muted'} className="flex-1 py-2">
          {text}
        </Text>
        <Icon name={icon} size={18} />
      </Touchable>
    </Field>
  );
}
