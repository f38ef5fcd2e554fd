import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { useAdapters } from '@/adapters/adapters';
import { ApiError } from '@/api/ApiError';
import { formatBearerHeader } from '@/api/client';
import { useFormatters } from '@/locales/FormatProvider';
import { useDataLayer } from '@/sync/hooks';

import { DAY_PATTERN } from '../reportPeriods';

const ZIP_MIME = 'application/zip';

interface WorkspaceExport {
  isRunning: boolean;
  downloadedBytes: number;
  error: Error | null;
  startExport: () => void;
  cancelExport: () => void;
}

/** Downloads the full export and opens the share sheet. Leaving the screen cancels it. */
export function useWorkspaceExport(includesFiles: boolean): WorkspaceExport {
  const dataLayer = useDataLayer();
  const { downloads, externalApps } = useAdapters();
  const { locale, formatDate } = useFormatters();
  const [downloadedBytes, setDownloadedBytes] = useState(0);
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  async function downloadArchive(signal: AbortSignal): Promise<string> {
    const params = { locale, content: includesFiles ? 'all' : 'records' };
    const url = dataLayer.apiClient.getUri({ url: '/export', params });
    const fileName = `ditofeito-${formatDate(new Date(), DAY_PATTERN)}.zip`;
    const accessToken = dataLayer.sessions.session?.accessToken ?? '';
    try {
      return await downloads.downloadFile(url, fileName, {
        signal,
        headers: { Authorization: formatBearerHeader(accessToken) },
        onProgress: ({ bytesWritten }) => setDownloadedBytes(bytesWritten),
      });
    } catch (cause) {
      throw new ApiError('download_failed', `The download of ${url} failed.`, { cause });
    }
  }

  const { mutate, reset, isPending, error } = useMutation({
    networkMode: 'always',
    async mutationFn(signal: AbortSignal) {
      // The sync also renews the access token, which a native download cannot do.
      await dataLayer.syncNow();
      const uri = await downloadArchive(signal);
      if (!signal.aborted) await externalApps.shareFile(uri, ZIP_MIME);
    },
  });

  return {
    isRunning: isPending,
    downloadedBytes,
    error,
    startExport() {
      controllerRef.current = new AbortController();
      setDownloadedBytes(0);
      mutate(controllerRef.current.signal);
    },
    cancelExport() {
      controllerRef.current?.abort();
      reset();
    },
  };
}
