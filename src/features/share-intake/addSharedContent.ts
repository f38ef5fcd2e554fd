import type { SharedContent } from '@/adapters/incomingShares';
import { storeAttachmentFile } from '@/features/attachments/attachment';
import type { Store } from '@/store/Store';
import { StoreError } from '@/store/StoreError';

export interface FileFailure {
  name: string;
  error: unknown;
}

/**
 * Attaches the files to a saved order as internal, and appends the text to its internal notes.
 * Returns the files that failed: one failure does not stop the others.
 */
export async function addSharedContent(
  store: Store,
  orderId: string,
  { files, text }: SharedContent,
): Promise<FileFailure[]> {
  const order = store.records.get('orders', orderId);
  if (!order) throw new StoreError('not_found', `Order ${orderId} does not exist.`);

  if (text) {
    const internalNotes = `${order.internalNotes}\n${text}`.trim();
    await store.dispatch({ type: 'saveOrder', order: { id: orderId, internalNotes } });
  }

  const failures: FileFailure[] = [];
  for (const file of files) {
    await storeAttachmentFile(store, file, (attachment) =>
      store.dispatch({
        type: 'saveOrder',
        order: { id: orderId },
        attachments: [{ ...attachment, internal: true }],
      }),
    ).catch((error: unknown) => failures.push({ name: file.name, error }));
  }
  return failures;
}
