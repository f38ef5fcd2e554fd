import { randomUUID } from 'node:crypto';

import type { FileStorage } from '@/adapters/fileStorage';
import type { KeyValueStorage } from '@/adapters/keyValueStorage';

import type { StoreDependencies } from '../dependencies';

/** Like AsyncStorage on iOS, it writes the keys of one call one by one. */
export class MemoryStorage implements KeyValueStorage {
  values = new Map<string, string>();
  /** Runs before each key is written, or removed with a null value. It may throw. */
  beforeWrite: (key: string, value: string | null) => void = () => undefined;

  failWritesAfter(writeCount: number, message = 'Killed') {
    let remainingCount = writeCount;
    this.beforeWrite = () => {
      if (remainingCount-- <= 0) throw new Error(message);
    };
  }

  getAllKeys = async () => [...this.values.keys()];
  getItem = async (key: string) => this.values.get(key) ?? null;
  setItem = (key: string, value: string) => this.multiSet([[key, value]]);
  removeItem = (key: string) => this.multiRemove([key]);

  multiGet = async (keys: readonly string[]) =>
    keys.map((key): [string, string | null] => [key, this.values.get(key) ?? null]);

  multiSet = async (entries: readonly (readonly [string, string])[]) => {
    for (const [key, value] of entries) {
      this.beforeWrite(key, value);
      this.values.set(key, value);
    }
  };

  multiRemove = async (keys: readonly string[]) => {
    for (const key of keys) {
      this.beforeWrite(key, null);
      this.values.delete(key);
    }
  };
}

const DOCUMENT_URI_PREFIX = 'file:///documents/';

/** A file from outside the document directory has its own URI as its content. */
export function createMemoryFileStorage(storage = new MemoryStorage()): FileStorage {
  const readContent = (uri: string) =>
    storage.values.get(uri.replace(DOCUMENT_URI_PREFIX, '')) ?? uri;

  return {
    copyFile: (sourceUri, path) => storage.setItem(path, readContent(sourceUri)),
    writeBytes: (path, bytes) => storage.setItem(path, Buffer.from(bytes).toString('latin1')),
    deleteFile: storage.removeItem,
    deleteDirectory: (directory) =>
      storage.multiRemove([...storage.values.keys()].filter((path) => path.startsWith(directory))),
    getSize: async (path) => storage.values.get(path)?.length ?? 0,
    getUri: (path) => DOCUMENT_URI_PREFIX + path,
    readBase64: async (uri) => btoa(readContent(uri)),
    appendToForm: async (form, fieldName, { uri, name, mime }) =>
      form.append(fieldName, new Blob([readContent(uri)], { type: mime }), name),
  };
}

export function createMemoryDependencies() {
  return {
    keyValueStorage: new MemoryStorage(),
    fileStorage: createMemoryFileStorage(),
    imageProcessor: { downscaleImage: async (uri: string) => uri },
    getCurrentTime: () => new Date(),
    generateId: (): string => randomUUID(),
  } satisfies StoreDependencies;
}
