import type { ReactNode } from 'react';

import { Sheet } from '@/components/ui/Sheet';

import { confirmDiscard } from './useDiscardConfirmation';

export interface SheetVisibilityProps {
  visible: boolean;
  onClose: () => void;
}

interface FormSheetProps extends SheetVisibilityProps {
  title: string;
  isDirty: boolean;
  children: ReactNode;
}

/** A sheet that asks before it drops what was typed. */
export function FormSheet({ isDirty, onClose, ...props }: FormSheetProps): ReactNode {
  async function closeAfterConfirmation(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) onClose();
  }

  return <Sheet hasUnsavedInput={isDirty} onClose={closeAfterConfirmation} {...props} />;
}
