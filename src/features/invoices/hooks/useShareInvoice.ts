import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useAdapters } from '@/adapters/adapters';
import { showErrorToast } from '@/components/common/showErrorToast';
import type { Invoice } from '@/domain/records';
import { useApiClient } from '@/sync/hooks';

export function useShareInvoice({
  id,
  number,
}: Invoice): UseMutationResult<void, unknown, 'pdf' | 'xml'> {
  const client = useApiClient();
  const { downloads, externalApps } = useAdapters();

  return useMutation({
    onError: showErrorToast,
    async mutationFn(format) {
      const { data } = await client.get<ArrayBuffer>(`/invoices/${id}/${format}`, {
        responseType: 'arraybuffer',
      });
      const uri = await downloads.saveBytes(new Uint8Array(data), `NFS-e ${number}.${format}`);
      await externalApps.shareFile(uri, `application/${format}`);
    },
  });
}
