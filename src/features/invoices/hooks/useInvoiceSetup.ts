import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useAdapters } from '@/adapters/adapters';
import type { FormFile } from '@/adapters/fileStorage';
import type { ApiClient } from '@/api/client';
import { useApiClient } from '@/sync/hooks';

import type { InvoiceSetup, IssuerRequest } from '../invoiceTypes';

const QUERY_KEY = ['invoiceSetup'];

type SetupChange<Input> = UseMutationResult<InvoiceSetup, Error, Input>;

export function useInvoiceSetup(): UseQueryResult<InvoiceSetup> {
  const client = useApiClient();

  return useQuery({
    queryKey: QUERY_KEY,
    queryFn: async () => (await client.get<InvoiceSetup>('/invoice-setup')).data,
  });
}

function useSetupChange<Input>(
  sendRequest: (client: ApiClient, input: Input) => Promise<{ data: InvoiceSetup }>,
): SetupChange<Input> {
  const client = useApiClient();
  const queryClient = useQueryClient();

  return useMutation({
    // The input may hold the certificate's password, which must not outlive the screen.
    gcTime: 0,
    mutationFn: async (input) => (await sendRequest(client, input)).data,
    onSuccess: (setup) => queryClient.setQueryData(QUERY_KEY, setup),
  });
}

export function useSaveIssuer(): SetupChange<IssuerRequest> {
  return useSetupChange((client, issuer) => client.put('/invoice-setup', issuer));
}

export function useUploadCertificate(): SetupChange<{ file: FormFile; password: string }> {
  const { fileStorage } = useAdapters();

  return useSetupChange(async (client, { file, password }) => {
    const form = new FormData();
    form.append('password', password);
    await fileStorage.appendToForm(form, 'file', file);
    return client.putForm('/invoice-setup/certificate', form);
  });
}
