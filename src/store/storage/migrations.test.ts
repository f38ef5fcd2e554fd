import { NamespacedStorage } from './NamespacedStorage';
import { migrateStorage } from './migrations';
import { MemoryStorage } from '../testing/memoryAdapters';

async function createStorage(migrations) {
  const storage = new NamespacedStorage(new MemoryStorage(), 'guest');
  await migrateStorage(storage, migrations);
  return storage;
}

test('new storage needs no migration', async () => {
  const migration = jest.fn();

  await migrateStorage(await createStorage([migration]), [migration]);

  expect(migration).not.toHaveBeenCalled();
});

test('an interrupted upgrade resumes at the migration that failed', async () => {
  const storage = await createStorage([]);
  const migrations = [jest.fn(), jest.fn().mockRejectedValueOnce(new Error('Killed'))];
  await expect(migrateStorage(storage, migrations)).rejects.toThrow('Killed');

  await migrateStorage(storage, migrations);

  expect(migrations.map((migration) => migration.mock.calls.length)).toEqual([1, 2]);
});

test('storage from a newer app is refused', async () => {
  const storage = await createStorage([jest.fn()]);

  await expect(migrateStorage(storage, [])).rejects.toMatchObject({ code: 'app_update_required' });
});
