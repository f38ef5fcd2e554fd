import {
  skipToken,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useState } from 'react';

import { useAdapters } from '@/adapters/adapters';
import { showErrorToast } from '@/components/common/showErrorToast';
import { useDataLayer } from '@/sync/hooks';

import {
  type ImportKind,
  type ImportReport,
  type Spreadsheet,
  pickSpreadsheet,
  postImport,
} from '../importApi';

interface ImportState {
  file: Spreadsheet | null;
  chooseFile: () => void;
  preview: UseQueryResult<ImportReport>;
  submission: UseMutationResult<ImportReport, Error, Spreadsheet>;
}

export function useImport(kind: ImportKind): ImportState {
  const { fileStorage } = useAdapters();
  const { apiClient, syncNow } = useDataLayer();
  const [file, setFile] = useState<Spreadsheet | null>(null);

  const preview = useQuery({
    queryKey: ['importPreview', kind, file?.uri],
    queryFn: file
      ? () => postImport(apiClient, fileStorage, { kind, file, dryRun: true })
      : skipToken,
    staleTime: Infinity,
  });
  const submission = useMutation({
    async mutationFn(spreadsheet: Spreadsheet) {
      const report = await postImport(apiClient, fileStorage, {
        kind,
        file: spreadsheet,
        dryRun: false,
      });
      // The rows are already saved, and the sync engine retries a failed pull by itself.
      await syncNow().catch(() => undefined);
      return report;
    },
  });

  function replaceFile(newFile: Spreadsheet | null): void {
    if (!newFile) return;
    submission.reset();
    setFile(newFile);
  }

  return {
    file,
    chooseFile: () => void pickSpreadsheet().then(replaceFile, showErrorToast),
    preview,
    submission,
  };
}
