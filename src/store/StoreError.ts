/** A refused mutation or a storage failure. Screens translate `code`, as for `ApiError`. */
export class StoreError extends Error {
  override readonly name = 'StoreError';
  readonly code: string;

  constructor(code: string, message: string, options?: ErrorOptions) {
    super(message, options);
    this.code = code;
  }
}

/** How SQLite, POSIX, iOS (NSFileWriteOutOfSpaceError) and browsers report a full disk. */
const DISK_FULL_PATTERN = /disk is full|SQLITE_FULL|ENOSPC|no space|out of space|Code=640|quota/i;

export function convertToStorageError(cause: unknown): StoreError {
  if (cause instanceof StoreError) return cause;
  const code = DISK_FULL_PATTERN.test(String(cause)) ? 'storage_full' : 'storage_failed';
  return new StoreError(code, `Storage operation failed: ${String(cause)}`, { cause });
}
