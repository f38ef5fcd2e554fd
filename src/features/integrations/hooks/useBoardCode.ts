import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { components } from '@/api/schema';
import { showErrorToast } from '@/components/common/showErrorToast';
import { useApiClient } from '@/sync/hooks';

export type BoardCode = components['schemas']['BoardCode'];

const PATH = '/board/code';
const QUERY_KEY = ['boardCode'];
// The owner stands by the TV and waits for the screen to say that it is connected.
const POLL_INTERVAL_MS = 5000;

export function useBoardCode(): UseQueryResult<BoardCode> {
  const client = useApiClient();

  return useQuery({
    queryKey: QUERY_KEY,
    queryFn: async () => (await client.get<BoardCode>(PATH)).data,
    refetchInterval: (query) => (query.state.data?.code ? POLL_INTERVAL_MS : false),
  });
}

/** `post` creates or replaces the code, and `delete` turns the board off. */
export function useBoardCodeChange(
  method: 'post' | 'delete',
): UseMutationResult<void, Error, void> {
  const client = useApiClient();
  const queryClient = useQueryClient();

  return useMutation({
    async mutationFn() {
      const { data } = await client.request<BoardCode>({ method, url: PATH });
      // A poll in flight would bring the previous code back.
      await queryClient.cancelQueries({ queryKey: QUERY_KEY });
      queryClient.setQueryData(QUERY_KEY, data);
    },
    onError: (error) => showErrorToast(error),
  });
}
