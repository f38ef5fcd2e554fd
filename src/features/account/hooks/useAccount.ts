import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useApiClient } from '@/sync/hooks';

import type { Account } from '../accountApi';

export function useAccount(): UseQueryResult<Account> {
  const client = useApiClient();

  return useQuery({
    queryKey: ['account'],
    queryFn: async () => (await client.get<Account>('/account')).data,
  });
}
