import { File, Paths } from 'expo-file-system';

/**
 * Files that must outlive the cache directory. A `path` is relative to the document directory,
 * whose absolute location changes between iOS app updates.
 */
export interface FileStorage {
  copyFile(sourceUri: string, path: string): Promise<void>;
  deleteFile(path: string): Promise<void>;
  getUri(path: string): string;
}

export const deviceFileStorage: FileStorage = {
  async copyFile(sourceUri, path) {
    const destination = new File(Paths.document, path);
    destination.parentDirectory.create({ intermediates: true, idempotent: true });
    await new File(sourceUri).copy(destination);
  },
  async deleteFile(path) {
    const file = new File(Paths.document, path);
    if (file.exists) file.delete();
  },
  getUri: (path) => new File(Paths.document, path).uri,
};
