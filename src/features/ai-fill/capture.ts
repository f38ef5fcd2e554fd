import { z } from 'zod';

import type { components } from '@/api/schema';

type Schemas = components['schemas'];

export type FillContext = Schemas['FillContextRequest'];
export type FillResponse = Schemas['FillResponse'];
export type FillOperation = FillResponse['operations'][number];

export const MAX_CAPTURE_TEXT_LENGTH = 5000;

/** The input of one fill. `fileId` names a file in `store.files`. */
export const captureSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('audio'), fileId: z.string(), durationMs: z.number().optional() }),
  z.object({ type: z.literal('image'), fileId: z.string() }),
  z.object({ type: z.literal('text'), text: z.string() }),
]);
export type Capture = z.infer<typeof captureSchema>;

/** A capture as the recorder, the camera or another app hands it over, before it is stored. */
export type CaptureInput =
  | { type: 'audio'; uri: string; mime: string; durationMs?: number }
  | { type: 'image'; uri: string }
  | { type: 'text'; text: string };
