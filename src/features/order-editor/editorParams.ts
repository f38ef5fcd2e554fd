import type { CaptureInput } from '@/features/ai-fill/capture';
import type { SourceFile } from '@/store/storage/LocalFiles';

export type OrderEditorParams = {
  /** Edits that order. Without it the editor makes a new one. */
  orderId?: string;
  customerId?: string;
  duplicateOrderId?: string;
  startRecording?: boolean;
  /** Files from another app, which are attached as internal. */
  sharedFiles?: SourceFile[];
  /** A voice note, a picture or a message from another app, which fills the order. */
  sharedCapture?: CaptureInput;
};
