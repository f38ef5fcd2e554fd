import { DownloadTask, File, Paths } from 'expo-file-system';

interface DownloadOptions {
  headers: Record<string, string>;
  signal: AbortSignal;
  onProgress: (progress: { bytesWritten: number }) => void;
}

/** Temporary files for the share sheet. Each method returns the URI of a file named `fileName`. */
export interface Downloads {
  saveBytes(bytes: Uint8Array, fileName: string): Promise<string>;
  /** Streams to disk, so the content may be larger than the phone's memory. */
  downloadFile(url: string, fileName: string, options: DownloadOptions): Promise<string>;
}

function prepareCacheFile(fileName: string): File {
  const file = new File(Paths.cache, fileName);
  if (file.exists) file.delete();
  return file;
}

export const deviceDownloads: Downloads = {
  async saveBytes(bytes, fileName) {
    const file = prepareCacheFile(fileName);
    file.write(bytes);
    return file.uri;
  },
  async downloadFile(url, fileName, options) {
    const file = prepareCacheFile(fileName);
    await new DownloadTask(url, file, options).downloadAsync();
    return file.uri;
  },
};
