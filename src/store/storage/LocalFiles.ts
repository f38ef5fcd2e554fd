import { z } from 'zod';

import { convertToStorageError, StoreError } from '../StoreError';
import type { StoreDependencies } from '../dependencies';
import type { NamespacedStorage } from './NamespacedStorage';

/** The id of a business logo that is not uploaded yet. */
export const LOGO_FILE_ID = 'logo';
export const MAX_FILE_BYTES = 25 * 1024 * 1024;

const KEY_PREFIX = 'files/';
const MAX_PHOTO_SIDE_PIXELS = 1920;
const MAX_LOGO_SIDE_PIXELS = 512;
const EXTENSION_PATTERN = /\.\w{1,5}$/;

const localFileSchema = z.object({ path: z.string(), mime: z.string(), size: z.number() });
export type LocalFile = z.infer<typeof localFileSchema>;

export interface SourceFile {
  uri: string;
  mime: string;
  /** Gives the stored file its extension when `uri` has none. */
  name?: string;
}

/** Files kept on this phone, by id. A file whose id is an attachment's id is that attachment. */
export class LocalFiles {
  private readonly files = new Map<string, LocalFile>();

  constructor(
    private readonly storage: NamespacedStorage,
    private readonly dependencies: StoreDependencies,
    /** Runs a write after the store has loaded, and notifies the store's subscribers. */
    private readonly runExclusive: <Result>(write: () => Promise<Result>) => Promise<Result>,
  ) {}

  async load(keys: readonly string[]): Promise<void> {
    const fileKeys = keys.filter((key) => key.startsWith(KEY_PREFIX));
    const { values } = await this.storage.readMany(fileKeys, localFileSchema.parse);
    values.forEach((file, key) => this.files.set(key.slice(KEY_PREFIX.length), file));
  }

  get(id: string): LocalFile | undefined {
    return this.files.get(id);
  }

  getUri(id: string): string | null {
    const file = this.files.get(id);
    return file ? this.dependencies.fileStorage.getUri(file.path) : null;
  }

  /** Copies the files whose id passes `isIncluded`. A file whose content is gone is skipped. */
  async copyTo(target: LocalFiles, isIncluded: (id: string) => boolean): Promise<void> {
    const { fileStorage } = this.dependencies;
    for (const [id, { path, mime }] of this.files) {
      if (!isIncluded(id) || (await fileStorage.getSize(path)) === 0) continue;
      await target.save(id, { uri: fileStorage.getUri(path), mime, name: path });
    }
  }

  /** Copies a file as it is. Rejects with `file_too_large` above MAX_FILE_BYTES. */
  save(id: string, source: SourceFile): Promise<LocalFile> {
    const { fileStorage } = this.dependencies;
    const name = source.name ?? source.uri;
    return this.storeFile(id, { ...source, name }, (path) =>
      fileStorage.copyFile(source.uri, path),
    );
  }

  /** Stores a photo as an upright, downscaled JPEG with no metadata. */
  async savePhoto(id: string, uri: string): Promise<LocalFile> {
    const photoUri = await this.dependencies.imageProcessor.downscaleImage(uri, {
      maxSidePixels: MAX_PHOTO_SIDE_PIXELS,
    });
    return this.save(id, { uri: photoUri, mime: 'image/jpeg', name: 'photo.jpg' });
  }

  /** Sets the business logo. It is shown at once, and uploaded when there is a session. */
  async saveLogo(uri: string): Promise<LocalFile> {
    const logoUri = await this.dependencies.imageProcessor.downscaleImage(uri, {
      maxSidePixels: MAX_LOGO_SIDE_PIXELS,
      format: 'png',
    });
    return this.save(LOGO_FILE_ID, { uri: logoUri, mime: 'image/png', name: 'logo.png' });
  }

  saveBytes(
    id: string,
    file: { bytes: Uint8Array; mime: string; name: string },
  ): Promise<LocalFile> {
    const { fileStorage } = this.dependencies;
    return this.storeFile(id, file, (path) => fileStorage.writeBytes(path, file.bytes));
  }

  remove(id: string): Promise<void> {
    return this.runExclusive(async () => {
      const file = this.files.get(id);
      if (!file) return;
      await this.storage.remove([KEY_PREFIX + id]);
      this.files.delete(id);
      await this.dependencies.fileStorage.deleteFile(file.path);
    });
  }

  private storeFile(
    id: string,
    { mime, name }: { mime: string; name: string },
    writeContent: (path: string) => Promise<void>,
  ): Promise<LocalFile> {
    const { fileStorage, generateId } = this.dependencies;
    // A new path for each write keeps image caches from showing a replaced file.
    const extension = EXTENSION_PATTERN.exec(name)?.[0] ?? '';
    const path = `${this.storage.namespace}/${generateId()}${extension}`;

    return this.runExclusive(async () => {
      const replacedFile = this.files.get(id);
      let file: LocalFile;
      try {
        await writeContent(path);
        file = { path, mime, size: await fileStorage.getSize(path) };
        if (file.size > MAX_FILE_BYTES) {
          throw new StoreError('file_too_large', `${file.size} bytes exceed ${MAX_FILE_BYTES}.`);
        }
        await this.storage.write([[KEY_PREFIX + id, file]]);
      } catch (error) {
        await fileStorage.deleteFile(path);
        throw convertToStorageError(error);
      }
      this.files.set(id, file);
      if (replacedFile) await fileStorage.deleteFile(replacedFile.path);
      return file;
    });
  }
}
