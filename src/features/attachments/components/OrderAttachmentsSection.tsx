import type { ReactNode } from 'react';

import { showErrorToast } from '@/components/common/showErrorToast';
import type { MutationInput } from '@/domain/mutations';
import { useRecordsBy, useStore } from '@/store/hooks';
import type { SourceFile } from '@/store/storage/LocalFiles';

import { AttachmentsSection } from './AttachmentsSection';
import { storeAttachmentFile } from '../attachment';

type AttachmentChanges = Pick<MutationInput<'saveOrder'>, 'attachments' | 'removedAttachmentIds'>;

/** The attachments of a saved order. Each change is saved at once. */
export function OrderAttachmentsSection({ orderId }: { orderId: string }): ReactNode {
  const store = useStore();
  const attachments = useRecordsBy('attachments', 'orderId', orderId);

  function saveChanges(changes: AttachmentChanges): Promise<unknown> {
    return store.dispatch({ type: 'saveOrder', order: { id: orderId }, ...changes });
  }

  function addFile(file: SourceFile): Promise<void> {
    return storeAttachmentFile(store, file, (attachment) =>
      saveChanges({ attachments: [attachment] }),
    );
  }

  return (
    <AttachmentsSection
      attachments={attachments}
      onAdd={addFile}
      onSetInternal={(id, internal) =>
        saveChanges({ attachments: [{ id, internal }] }).catch(showErrorToast)
      }
      onRemove={(id) => saveChanges({ removedAttachmentIds: [id] }).catch(showErrorToast)}
    />
  );
}
