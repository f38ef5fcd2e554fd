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

type Schemas = components['schemas'];

export type ApiKey = Schemas['ApiKey'];
export type ApiKeyList = Schemas['ApiKeyList'];
export type CreatedApiKey = Schemas['CreatedApiKey'];
export type NewApiKey = Schemas['NewApiKeyRequest'];

const PATH = '/api-keys';
const QUERY_KEY = ['apiKeys'];

export function useApiKeys(): UseQueryResult<ApiKeyList> {
  const client = useApiClient();

  return useQuery({
    queryKey: QUERY_KEY,
    queryFn: async () => (await client.get<ApiKeyList>(PATH)).data,
  });
}

export function useCreateApiKey(): UseMutationResult<CreatedApiKey, Error, NewApiKey> {
  const client = useApiClient();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: async (fields) => (await client.post<CreatedApiKey>(PATH, fields)).data,
    // Not awaited, so that a slow reload of the list does not delay the secret.
    onSettled: () => void queryClient.invalidateQueries({ queryKey: QUERY_KEY }),
    // The secret leaves memory with the screen that shows it.
    gcTime: 0,
  });
}

export function useRevokeApiKey(): UseMutationResult<unknown, Error, string> {
  const client = useApiClient();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: (keyId) => client.delete(`${PATH}/${keyId}`),
    onError: (error) => showErrorToast(error),
    onSettled: () => queryClient.invalidateQueries({ queryKey: QUERY_KEY }),
  });
}
