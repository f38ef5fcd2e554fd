import { z } from 'zod';

import { StoreError } from '../StoreError';
import type { NamespacedStorage } from './NamespacedStorage';

const FORMAT_VERSION_KEY = 'formatVersion';
const FIRST_FORMAT_VERSION = 1;

/** Converts a namespace to the next format. It runs again after a kill, so it is idempotent. */
type Migration = (storage: NamespacedStorage) => Promise<void>;

/** To change the stored format, append a migration: the first converts version 1 to 2. */
const MIGRATIONS: readonly Migration[] = [];

export async function migrateStorage(
  storage: NamespacedStorage,
  migrations = MIGRATIONS,
): Promise<void> {
  const currentVersion = FIRST_FORMAT_VERSION + migrations.length;
  let version = await storage.read(FORMAT_VERSION_KEY, z.int().positive().parse);
  if (version === null) return storage.write([[FORMAT_VERSION_KEY, currentVersion]]);
  if (version > currentVersion) {
    const message = `Stored format version ${version} is newer than ${currentVersion}.`;
    throw new StoreError('app_update_required', message);
  }

  for (const migrate of migrations.slice(version - FIRST_FORMAT_VERSION)) {
    await migrate(storage);
    version += 1;
    await storage.write([[FORMAT_VERSION_KEY, version]]);
  }
}
