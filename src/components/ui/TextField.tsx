import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { useTheme } from '@/theme/ThemeProvider';

import { Field, INPUT_FRAME_CLASS_NAME, type FieldProps } from './Field';
import { Text } from './Text';
import { SINGLE_LINE_MAX_TEXT_SCALE, TextInput, type TextInputProps } from './TextInput';

export interface TextFieldProps extends TextInputProps, FieldProps {
  /** Fixed text before the value, such as a currency symbol. */
  prefix?: string;
}

export function TextField({
  label,
  hint,
  error,
  prefix,
  className,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps): ReactNode {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const accentColor = colors[error ? 'danger' : 'primary-text'];

  return (
    <Field label={label} hint={hint} error={error} className={className}>
      <View
        className={twMerge(INPUT_FRAME_CLASS_NAME, props.editable === false && 'bg-background')}
        style={
          isFocused || error
            ? { borderColor: accentColor, boxShadow: `0 0 0 1px ${accentColor}` }
            : undefined
        }
      >
        {prefix ? (
          <Text weight="medium" color="text-muted" maxScale={SINGLE_LINE_MAX_TEXT_SCALE}>
            {prefix}
          </Text>
        ) : null}
        <TextInput
          aria-label={label}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...props}
        />
      </View>
    </Field>
  );
}
