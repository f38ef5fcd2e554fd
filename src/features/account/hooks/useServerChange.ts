import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { ApiClient } from '@/api/client';
import { useDataLayer } from '@/sync/hooks';

/** An online-only change of synced records. It stays pending until the phone has pulled them. */
export function useServerChange<Input = void>(
  sendRequest: (client: ApiClient, input: Input) => Promise<unknown>,
): UseMutationResult<void, Error, Input> {
  const { apiClient, syncNow } = useDataLayer();

  return useMutation({
    async mutationFn(input) {
      await sendRequest(apiClient, input);
      // The change is already made, and the sync engine retries a failed pull by itself.
      await syncNow().catch(() => undefined);
    },
  });
}
