import { ApiError } from '@/api/ApiError';
import { formatBearerHeader, REQUEST_TIMEOUT_MS, type ApiClient } from '@/api/client';
import type { components } from '@/api/schema';
import { StoreError } from '@/store/StoreError';
import type { DataLayer } from '@/sync/DataLayer';

import type { Capture, FillContext, FillResponse } from './capture';
import { MAX_RECORDING_MS } from './recording/recordSpeech';

const IMAGE_EXTRA_TIMEOUT_MS = 30_000;
const AUDIO_EXTRA_TIMEOUT_MS = 15_000;

const guestTokens = new WeakMap<ApiClient, string>();

/** Also called when a capture starts, so that the first fill needs one round trip. */
export async function getGuestToken(client: ApiClient): Promise<string> {
  const token =
    guestTokens.get(client) ??
    (await client.post<components['schemas']['GuestToken']>('/auth/guest')).data.token;
  guestTokens.set(client, token);
  return token;
}

function getTimeoutMs(capture: Capture): number {
  if (capture.type === 'text') return REQUEST_TIMEOUT_MS;
  if (capture.type === 'image') return REQUEST_TIMEOUT_MS + IMAGE_EXTRA_TIMEOUT_MS;
  return REQUEST_TIMEOUT_MS + AUDIO_EXTRA_TIMEOUT_MS + (capture.durationMs ?? MAX_RECORDING_MS);
}

async function buildForm(
  { store }: DataLayer,
  capture: Capture,
  context: FillContext,
): Promise<FormData> {
  const form = new FormData();
  form.append('context', JSON.stringify(context));
  if (capture.type === 'text') {
    form.append('text', capture.text);
    return form;
  }

  const { fileStorage } = store.dependencies;
  const file = store.files.get(capture.fileId);
  if (!file) throw new StoreError('empty_file', `File ${capture.fileId} is not on this phone.`);
  const uri = fileStorage.getUri(file.path);
  await fileStorage.appendToForm(form, capture.type, { uri, name: 'capture', mime: file.mime });
  return form;
}

interface FillRequest {
  capture: Capture;
  context: FillContext;
  signal: AbortSignal;
}

/** Calls `POST /ai/fill` with the session's token, or with a guest token. */
export async function requestFill(
  dataLayer: DataLayer,
  { capture, context, signal }: FillRequest,
): Promise<FillResponse> {
  const { apiClient, store } = dataLayer;
  const form = await buildForm(dataLayer, capture, context);

  async function postForm(): Promise<FillResponse> {
    const headers: Record<string, string> = { 'Content-Type': 'multipart/form-data' };
    if (store.isGuest) headers.Authorization = formatBearerHeader(await getGuestToken(apiClient));
    const timeout = getTimeoutMs(capture);
    return (await apiClient.post<FillResponse>('/ai/fill', form, { headers, timeout, signal }))
      .data;
  }

  try {
    return await postForm();
  } catch (error) {
    const isGuestTokenRefused = store.isGuest && error instanceof ApiError && error.status === 401;
    if (!isGuestTokenRefused) throw error;
    guestTokens.delete(apiClient);
    return postForm();
  }
}
