import type { KeyValueStorage } from '@/adapters/keyValueStorage';

import { convertToStorageError } from '../StoreError';

/** The number of keys in one storage call, which bounds the time that the JS thread is blocked. */
const BATCH_SIZE = 250;

export type StorageEntry = readonly [key: string, value: unknown];

interface ReadResult<Value> {
  values: Map<string, Value>;
  /** The keys that exist, but whose value cannot be read or is invalid. */
  unreadableKeys: string[];
}

export function splitIntoBatches<Value>(values: readonly Value[], size = BATCH_SIZE): Value[][] {
  return Array.from({ length: Math.ceil(values.length / size) }, (_, index) =>
    values.slice(index * size, (index + 1) * size),
  );
}

function throwStorageError(cause: unknown): never {
  throw convertToStorageError(cause);
}

/** JSON values under the keys of one user in one workspace. Rejects with `StoreError`. */
export class NamespacedStorage {
  private readonly prefix: string;

  constructor(
    private readonly storage: KeyValueStorage,
    readonly namespace: string,
  ) {
    this.prefix = `${namespace}/`;
  }

  async listKeys(): Promise<string[]> {
    const keys = await this.storage.getAllKeys().catch(throwStorageError);
    return keys
      .filter((key) => key.startsWith(this.prefix))
      .map((key) => key.slice(this.prefix.length));
  }

  /** `parse` returns the valid value or throws. A key that does not exist is in neither result. */
  async readMany<Value>(
    keys: readonly string[],
    parse: (value: unknown) => Value,
  ): Promise<ReadResult<Value>> {
    const result: ReadResult<Value> = { values: new Map(), unreadableKeys: [] };
    for (const batch of splitIntoBatches(keys)) {
      // One damaged row fails a whole multiGet on Android; its keys are then read one by one.
      const pairs = await this.storage.multiGet(this.addPrefix(batch)).catch(() => null);
      const texts = new Map(pairs);
      for (const key of batch) {
        const storageKey = this.prefix + key;
        try {
          const text = pairs ? texts.get(storageKey) : await this.storage.getItem(storageKey);
          if (typeof text === 'string') result.values.set(key, parse(JSON.parse(text)));
        } catch {
          result.unreadableKeys.push(key);
        }
      }
    }
    return result;
  }

  /** Returns null for a value that is absent or unreadable. */
  async read<Value>(key: string, parse: (value: unknown) => Value): Promise<Value | null> {
    const { values } = await this.readMany([key], parse);
    return values.get(key) ?? null;
  }

  /** Each value is written atomically; several values together are not. */
  async write(entries: readonly StorageEntry[]): Promise<void> {
    for (const batch of splitIntoBatches(entries)) {
      await this.storage
        .multiSet(batch.map(([key, value]) => [this.prefix + key, JSON.stringify(value)]))
        .catch(throwStorageError);
    }
  }

  async remove(keys: readonly string[]): Promise<void> {
    for (const batch of splitIntoBatches(keys)) {
      await this.storage.multiRemove(this.addPrefix(batch)).catch(throwStorageError);
    }
  }

  private addPrefix(keys: readonly string[]): string[] {
    return keys.map((key) => this.prefix + key);
  }
}
