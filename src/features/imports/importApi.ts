import { getDocumentAsync } from 'expo-document-picker';

import type { FileStorage, FormFile } from '@/adapters/fileStorage';
import { ApiError } from '@/api/ApiError';
import type { ApiClient } from '@/api/client';
import type { components } from '@/api/schema';

export type ImportReport = components['schemas']['ImportReport'];
export type ImportKind = components['schemas']['ImportUploadRequest']['kind'];

export interface Spreadsheet extends FormFile {
  size: number;
}

interface ImportRequest {
  kind: ImportKind;
  file: Spreadsheet;
  dryRun: boolean;
}

const MAX_FILE_BYTES = 10 * 1024 * 1024;
/** Covers the upload and the processing of the largest file. */
const IMPORT_TIMEOUT_MS = 120_000;

export async function pickSpreadsheet(): Promise<Spreadsheet | null> {
  // No type filter: Android's providers label CSV files with many different MIME types.
  const [asset] = (await getDocumentAsync()).assets ?? [];
  if (!asset) return null;
  return {
    uri: asset.uri,
    name: asset.name,
    mime: 'application/octet-stream',
    size: asset.size ?? 0,
  };
}

export async function postImport(
  client: ApiClient,
  fileStorage: FileStorage,
  { kind, file, dryRun }: ImportRequest,
): Promise<ImportReport> {
  if (file.size > MAX_FILE_BYTES) {
    throw new ApiError(
      'import_file_too_large',
      `file.size ${file.size} exceeds ${MAX_FILE_BYTES}.`,
    );
  }
  const form = new FormData();
  form.append('kind', kind);
  form.append('dryRun', String(dryRun));
  await fileStorage.appendToForm(form, 'file', file);
  const { data } = await client.post<ImportReport>('/imports', form, {
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: IMPORT_TIMEOUT_MS,
  });
  return data;
}
