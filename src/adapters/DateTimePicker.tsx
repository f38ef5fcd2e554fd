import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactNode } from 'react';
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
  const picker = (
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
  // Android's dialog drops the user's selection whenever it receives new props.
  const [initialPicker] = useState(picker);

  return isDialog ? initialPicker : picker;
}
