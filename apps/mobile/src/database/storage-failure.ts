import { NewerDatabaseError } from './migrations';

export type StorageFailure = 'disk-full' | 'damaged' | 'newer-version' | 'unknown';

/** Classifies by SQLite's error messages, which are the same for every driver, and by those of a full file system. */
export function getStorageFailure(error: unknown): StorageFailure {
  if (error instanceof NewerDatabaseError) return 'newer-version';
  if (!(error instanceof Error)) return 'unknown';
  // Drizzle wraps the driver's error in one whose message contains the query's parameters.
  if (error.cause) return getStorageFailure(error.cause);
  if (/disk is full|no space left|out of space|enough space/i.test(error.message)) return 'disk-full';
  if (/malformed|not a database|no such table|unsupported file format/i.test(error.message)) return 'damaged';
  return 'unknown';
}
