import { z } from 'zod';

import { MAX_LENGTHS } from '@/domain/fieldLimits';
import type { Attachment } from '@/domain/records';
import type { Store } from '@/store/Store';
import type { SourceFile } from '@/store/storage/LocalFiles';
import { TaskQueue } from '@/store/storage/TaskQueue';

/** The fields of an attachment that the phone decides. */
export const attachmentFieldsSchema = z.object({
  id: z.string(),
  createdAt: z.string(),
  name: z.string(),
  mime: z.string(),
  size: z.number(),
  internal: z.boolean(),
});
type AttachmentFields = z.infer<typeof attachmentFieldsSchema>;

const PHOTO_MIME_PATTERN = /^image\/(jpe?g|png|webp|hei[cf]|\*)$/;

/** Files are stored one at a time, because each photo is decoded at full size. */
const fileQueue = new TaskQueue();

export function isPhoto({ mime }: { mime: string }): boolean {
  return PHOTO_MIME_PATTERN.test(mime);
}

/** Keeps `source` on this phone under a new id, and hands it to `onStored`. Downscales a photo. */
export function storeAttachmentFile(
  { files, dependencies }: Store,
  source: SourceFile,
  onStored: (attachment: AttachmentFields) => unknown,
): Promise<void> {
  return fileQueue.run(async () => {
    const id = dependencies.generateId();
    const { mime, size } = await (isPhoto(source)
      ? files.savePhoto(id, source.uri)
      : files.save(id, source));
    const createdAt = dependencies.getCurrentTime().toISOString();
    const name = isPhoto(source) ? `${createdAt.replace(/\D/g, '')}.jpg` : (source.name ?? '');
    await onStored({
      id,
      createdAt,
      name: name.slice(-MAX_LENGTHS.fileName),
      mime,
      size,
      internal: false,
    });
  });
}

export function waitForAttachmentFiles(): Promise<void> {
  return fileQueue.run(async () => undefined);
}

/** An attachment with what the server knows of its content. */
export type DisplayedAttachment = AttachmentFields &
  Pick<Attachment, 'uploaded' | 'url' | 'thumbnailUrl'>;

/** What the owner of a list of attachments does when the user changes one. */
export interface AttachmentActions {
  onSetInternal: (id: string, internal: boolean) => void;
  onRemove: (id: string) => void;
}
