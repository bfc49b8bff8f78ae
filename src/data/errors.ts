export type StorageErrorCode = 'diskFull' | 'newerDatabase' | 'unreadableImage' | 'unknown';

export class StorageError extends Error {
  constructor(
    readonly code: StorageErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
    this.name = 'StorageError';
  }
}

/** The wording of SQLite, POSIX and Foundation. The native modules expose no error code for it. */
const DISK_FULL_MESSAGE = /disk is full|SQLITE_FULL|ENOSPC|no space left|out of space|enough space/i;

/** Classifies `error` by searching its chain of causes. */
export function getStorageErrorCode(error: unknown): StorageErrorCode {
  if (typeof error !== 'object' || error === null) return 'unknown';
  if (error instanceof StorageError) return error.code;
  const { message, cause } = error as Partial<Error>;
  // A query builder's wrapper quotes the owner's text, so the innermost error decides.
  if (cause) return getStorageErrorCode(cause);
  return DISK_FULL_MESSAGE.test(message ?? '') ? 'diskFull' : 'unknown';
}
