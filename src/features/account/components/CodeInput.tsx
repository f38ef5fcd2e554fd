import { useState, type ReactNode } from 'react';
import { TextInput, View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { Text } from '@/components/ui/Text';
import { useTheme } from '@/theme/ThemeProvider';

import { CODE_LENGTH } from '../signInRules';

// Six cells must fit a 320-point screen.
const MAX_TEXT_SCALE = 1.4;

interface CodeInputProps {
  label: string;
  value: string;
  hasError: boolean;
  onChangeText: (text: string) => void;
}

/** One transparent input over a cell for each digit, so that paste and autofill work as usual. */
export function CodeInput({ label, value, hasError, onChangeText }: CodeInputProps): ReactNode {
  const { scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View>
      <View aria-hidden className="flex-row gap-2">
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            className={twMerge(
              'h-16 flex-1 items-center justify-center rounded-xl border border-border-strong bg-surface',
              isFocused && index === value.length && 'border-2 border-primary-text',
              hasError && 'border-danger',
            )}
          >
            <Text variant="title" maxScale={MAX_TEXT_SCALE}>
              {value[index]}
            </Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={label}
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        keyboardAppearance={scheme}
        selectionColor="transparent"
        // iOS sends no touches to a view whose opacity is below 0.01.
        className="absolute inset-0 text-transparent opacity-[0.02]"
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
      />
    </View>
  );
}
