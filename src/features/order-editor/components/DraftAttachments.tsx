import type { ReactNode } from 'react';

import { AttachmentsSection } from '@/features/attachments/components/AttachmentsSection';
import { useRecordsBy } from '@/store/hooks';

import type { Editor } from '../Editor';
import { useDraftField } from '../hooks/useDraft';

const NOT_UPLOADED = { uploaded: false, url: null, thumbnailUrl: null };

export function DraftAttachments({ editor }: { editor: Editor }): ReactNode {
  const attachments = useDraftField(editor, 'attachments');
  const savedAttachments = useRecordsBy('attachments', 'orderId', editor.state.getState().orderId);

  return (
    <AttachmentsSection
      attachments={attachments.map((attachment) => ({
        ...(savedAttachments.find(({ id }) => id === attachment.id) ?? NOT_UPLOADED),
        ...attachment,
      }))}
      onAdd={(file) => editor.addAttachment(file, { internal: false })}
      onSetInternal={(id, internal) =>
        editor.editDetails({
          attachments: attachments.map((other) =>
            other.id === id ? { ...other, internal } : other,
          ),
        })
      }
      onRemove={(id) =>
        editor.editDetails({ attachments: attachments.filter((other) => other.id !== id) })
      }
    />
  );
}
