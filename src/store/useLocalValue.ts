import { useCallback, useEffect } from 'react';
import { useStore as useZustandStore } from 'zustand';

import { useStore } from './hooks';
import type { LocalSlot } from './storage/LocalValues';

/** The value is undefined while it loads, and null when absent. `slot` must keep its identity. */
export function useLocalValue<Value>(
  slot: LocalSlot<Value>,
): [value: Value | null | undefined, setValue: (value: Value | null) => Promise<void>] {
  const { localValues } = useStore();
  const value = useZustandStore(localValues.cache, (values) => values[slot.name]);

  useEffect(() => {
    if (value === undefined) void localValues.read(slot);
  }, [localValues, slot, value]);

  const setValue = useCallback(
    (newValue: Value | null) => localValues.write(slot, newValue),
    [localValues, slot],
  );
  return [value as Value | null | undefined, setValue];
}
