import type { ZodType } from 'zod';
import { createStore } from 'zustand/vanilla';

import type { NamespacedStorage } from './NamespacedStorage';
import { TaskQueue } from './TaskQueue';

const KEY_PREFIX = 'local/';

/** Names a value that stays on this phone, such as `{ name: 'draft/<orderId>', schema }`. */
export interface LocalSlot<Value> {
  name: string;
  schema: ZodType<Value>;
}

/** Values that are never synced. Calls take effect in order, so a read sees earlier writes. */
export class LocalValues {
  /** The value of each slot that was read or written, by name. */
  readonly cache = createStore<Record<string, unknown>>(() => ({}));
  private readonly queue = new TaskQueue();

  constructor(private readonly storage: NamespacedStorage) {}

  /** Returns null for a value that is absent or does not match the slot's schema. */
  read<Value>({ name, schema }: LocalSlot<Value>): Promise<Value | null> {
    return this.queue.run(async () => {
      const value = await this.storage.read(KEY_PREFIX + name, schema.parse);
      this.cache.setState({ [name]: value });
      return value;
    });
  }

  /** Null removes the value. */
  write<Value>({ name, schema }: LocalSlot<Value>, value: Value | null): Promise<void> {
    return this.queue.run(async () => {
      if (value === null) await this.storage.remove([KEY_PREFIX + name]);
      else await this.storage.write([[KEY_PREFIX + name, schema.parse(value)]]);
      this.cache.setState({ [name]: value });
    });
  }

  /** Copies the values that `target` does not have. */
  copyTo(target: LocalValues): Promise<void> {
    return this.queue.run(async () => {
      const targetKeys = new Set(await target.storage.listKeys());
      const keys = await this.storage.listKeys();
      const missingKeys = keys.filter((key) => key.startsWith(KEY_PREFIX) && !targetKeys.has(key));
      const { values } = await this.storage.readMany(missingKeys, (value) => value);
      await target.storage.write([...values]);
    });
  }
}
