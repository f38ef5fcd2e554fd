import { useState } from 'react';

export interface SheetState<Value> {
  visible: boolean;
  /** What the sheet was last opened with. It stays while the sheet slides out. */
  value: Value | undefined;
  /** Changes with each opening. As a React key, it gives the sheet's form a fresh state. */
  key: number;
  open: (value: Value) => void;
  close: () => void;
}

/** The state of a sheet that shows or edits one value. */
export function useSheetState<Value>(): SheetState<Value> {
  const [state, setState] = useState<Omit<SheetState<Value>, 'open' | 'close'>>({
    visible: false,
    value: undefined,
    key: 0,
  });

  return {
    ...state,
    open: (value) => setState(({ key }) => ({ visible: true, value, key: key + 1 })),
    close: () => setState((previous) => ({ ...previous, visible: false })),
  };
}
