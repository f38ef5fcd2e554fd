import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { useAdapters } from '@/adapters/adapters';
import type { FieldProps } from '@/components/ui/Field';
import { PressableField } from '@/components/ui/PressableField';
import { useFormatters } from '@/locales/FormatProvider';
import { useTheme } from '@/theme/ThemeProvider';

interface DateTimeFieldProps extends FieldProps {
  mode: 'date' | 'time';
  value: Date;
  onChange: (value: Date) => void;
}

/**
 * A date or time in the workspace's time zone, edited with the platform's picker.
 * It needs the full width of the form, because on iOS the picker opens under the field.
 */
export function DateTimeField({
  mode,
  value,
  onChange,
  ...fieldProps
}: DateTimeFieldProps): ReactNode {
  const { DateTimePicker } = useAdapters();
  const { formatDate, locale, timeZone } = useFormatters();
  const { scheme } = useTheme();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <View>
      <PressableField
        {...fieldProps}
        icon={mode === 'date' ? 'calendar-outline' : 'time-outline'}
        value={formatDate(value, mode === 'date' ? 'PPP' : 'p')}
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen && (
        <DateTimePicker
          mode={mode}
          value={value}
          locale={locale}
          timeZone={timeZone}
          colorScheme={scheme}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </View>
  );
}
