import type { Downloads } from '@/adapters/downloads';

import { recordCall } from './recordCall';

async function saveBlob(blob: Blob, fileName: string): Promise<string> {
  await recordCall('saveDownload', fileName, blob.size);
  return URL.createObjectURL(blob);
}

export const fakeDownloads: Downloads = {
  saveBytes: (bytes, fileName) => saveBlob(new Blob([new Uint8Array(bytes)]), fileName),
  async downloadFile(url, fileName, { headers, signal }) {
    const response = await fetch(url, { headers, signal });
    if (!response.ok) throw new Error(`${url} answered ${response.status}.`);
    return saveBlob(await response.blob(), fileName);
  },
};
