import { Directory, File, Paths } from 'expo-file-system';

export interface FormFile {
  uri: string;
  name: string;
  mime: string;
}

/**
 * Files that must outlive the cache directory. A `path` is relative to the document directory,
 * whose absolute location changes between iOS app updates.
 */
export interface FileStorage {
  copyFile(sourceUri: string, path: string): Promise<void>;
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  deleteFile(path: string): Promise<void>;
  deleteDirectory(path: string): Promise<void>;
  /** Returns the size in bytes, which is 0 for a file that does not exist. */
  getSize(path: string): Promise<number>;
  getUri(path: string): string;
  /** Reads any local file: a stored one, or one from a picker, the camera or the recorder. */
  readBase64(uri: string): Promise<string>;
  /** Adds any local file to a multipart request body. */
  appendToForm(form: FormData, fieldName: string, file: FormFile): Promise<void>;
}

function prepareDestination(path: string): File {
  const file = new File(Paths.document, path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

export const deviceFileStorage: FileStorage = {
  async copyFile(sourceUri, path) {
    await new File(sourceUri).copy(prepareDestination(path), { overwrite: true });
  },
  async writeBytes(path, bytes) {
    prepareDestination(path).write(bytes);
  },
  async deleteFile(path) {
    const file = new File(Paths.document, path);
    if (file.exists) file.delete();
  },
  async deleteDirectory(path) {
    const directory = new Directory(Paths.document, path);
    if (directory.exists) directory.delete();
  },
  async getSize(path) {
    // Despite its type, `size` is null on iOS for a file that does not exist.
    const file = new File(Paths.document, path);
    return file.exists ? file.size : 0;
  },
  getUri: (path) => new File(Paths.document, path).uri,
  readBase64: (uri) => new File(uri).base64(),
  async appendToForm(form, fieldName, { uri, name, mime }) {
    // React Native's FormData streams a file that is described this way; the DOM types lack it.
    form.append(fieldName, { uri, name, type: mime } as unknown as Blob);
  },
};
