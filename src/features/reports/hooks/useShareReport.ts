import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useAdapters } from '@/adapters/adapters';
import { showErrorToast } from '@/components/common/showErrorToast';
import { useFormatters } from '@/locales/FormatProvider';
import { useDataLayer } from '@/sync/hooks';

import type { Period } from '../financeQuery';

const XLSX_MIME = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';
const REPORT_TIMEOUT_MS = 120_000;

/** `name` is the file's name without its extension. */
type ReportRequest = { name: string } & (
  { type: 'financial'; period: Period } | { type: 'orders'; orderIds: string[] }
);

/** Syncs, has the server write the spreadsheet, and opens the share sheet. It shows its errors. */
export function useShareReport(): UseMutationResult<void, unknown, ReportRequest> {
  const dataLayer = useDataLayer();
  const { downloads, externalApps } = useAdapters();
  const { locale } = useFormatters();

  return useMutation({
    networkMode: 'always',
    onError: showErrorToast,
    async mutationFn({ name, type, ...selection }) {
      await dataLayer.syncNow();
      const { data } = await dataLayer.apiClient.post<ArrayBuffer>(
        `/reports/${type}`,
        { ...selection, locale },
        { responseType: 'arraybuffer', timeout: REPORT_TIMEOUT_MS },
      );
      const uri = await downloads.saveBytes(new Uint8Array(data), `${name}.xlsx`);
      await externalApps.shareFile(uri, XLSX_MIME);
    },
  });
}
