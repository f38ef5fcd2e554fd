import { formatInTimeZone, fromZonedTime } from 'date-fns-tz';
import type { ReactNode } from 'react';

import type { DateTimePickerProps } from '@/adapters/DateTimePicker';

export function FakeDateTimePicker({
  mode,
  value,
  timeZone,
  onChange,
  onClose,
}: DateTimePickerProps): ReactNode {
  const parts = {
    date: formatInTimeZone(value, timeZone, 'yyyy-MM-dd'),
    time: formatInTimeZone(value, timeZone, 'HH:mm'),
  };

  return (
    <input
      aria-label={`${mode} picker`}
      type={mode}
      defaultValue={parts[mode]}
      onChange={(event) => {
        const nextParts = { ...parts, [mode]: event.target.value };
        onChange(fromZonedTime(`${nextParts.date}T${nextParts.time}`, timeZone));
        onClose();
      }}
    />
  );
}
