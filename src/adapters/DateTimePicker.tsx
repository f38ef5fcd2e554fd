import NativeDateTimePicker from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  value: Date;
  locale: string;
  timeZone: string;
  colorScheme: 'light' | 'dark';
  onChange: (value: Date) => void;
  onClose: () => void;
}

/** A dialog on Android, and a wheel in the flow of the form on iOS. */
export function DeviceDateTimePicker({
  mode,
  value,
  locale,
  timeZone,
  colorScheme,
  onChange,
  onClose,
}: DateTimePickerProps): ReactNode {
  const isDialog = Platform.OS === 'android';

  return (
    <NativeDateTimePicker
      mode={mode}
      value={value}
      display={isDialog ? 'default' : 'spinner'}
      locale={locale}
      timeZoneName={timeZone}
      themeVariant={colorScheme}
      onDismiss={onClose}
      onValueChange={(_event, date) => {
        if (isDialog) onClose();
        onChange(date);
      }}
    />
  );
}
