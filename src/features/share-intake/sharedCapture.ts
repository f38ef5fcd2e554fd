import type { SharedContent } from '@/adapters/incomingShares';
import type { CaptureInput } from '@/features/ai-fill/capture';
import { isPhoto } from '@/features/attachments/attachment';

/** Messengers often declare a voice note as `application/ogg` or as opaque bytes. */
const AUDIO_NAME_PATTERN = /\.(opus|og[ga]|m4a|aac|mp3|wav|amr)$/i;

/** Chooses what AI reads of a share: a voice note, or else the message, or else a picture. */
export function findSharedCapture({ files, text }: SharedContent): CaptureInput | null {
  const audio = files.find(
    ({ mime, name }) => mime.startsWith('audio/') || AUDIO_NAME_PATTERN.test(name),
  );
  if (audio) return { type: 'audio', uri: audio.uri, mime: audio.mime };
  if (text) return { type: 'text', text };

  const photo = files.find(isPhoto);
  return photo ? { type: 'image', uri: photo.uri } : null;
}
