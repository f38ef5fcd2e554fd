import type { Store } from '@/store/Store';

import type { Capture, CaptureInput } from './capture';

/** Moves a capture out of the cache directory, so that it survives a failure and a restart. */
export async function storeCapture(
  { files, dependencies }: Store,
  input: CaptureInput,
): Promise<Capture> {
  if (input.type === 'text') return input;

  const fileId = dependencies.generateId();
  if (input.type === 'image') {
    await files.savePhoto(fileId, input.uri);
    return { type: 'image', fileId };
  }
  await files.save(fileId, input);
  return { type: 'audio', fileId, durationMs: input.durationMs };
}
