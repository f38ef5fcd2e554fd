import type { AxiosRequestConfig, AxiosResponse } from 'axios';

import { ApiError, CONNECTION_ERROR_CODE } from './ApiError';
import { type ApiClient, REQUEST_TIMEOUT_MS } from './client';

/** Sends a request whose timeout counts only the time in which no byte is sent or received. */
export async function requestWithProgressTimeout<Body>(
  client: ApiClient,
  request: AxiosRequestConfig,
): Promise<AxiosResponse<Body>> {
  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isSettled = false;

  function restartTimer(): void {
    clearTimeout(timer);
    if (!isSettled) timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  }

  restartTimer();
  try {
    return await client.request<Body>({
      ...request,
      timeout: 0,
      signal: controller.signal,
      onDownloadProgress: restartTimer,
      onUploadProgress(event) {
        restartTimer();
        request.onUploadProgress?.(event);
      },
    });
  } catch (error) {
    if (!controller.signal.aborted) throw error;
    throw new ApiError(CONNECTION_ERROR_CODE, `No progress for ${REQUEST_TIMEOUT_MS} ms.`);
  } finally {
    isSettled = true;
    clearTimeout(timer);
  }
}
