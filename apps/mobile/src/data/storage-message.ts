import { getStorageFailure, type StorageFailure } from '../database/storage-failure';

const MESSAGES: Record<StorageFailure, string> = {
  'disk-full': 'Your phone is out of storage. Free up some space and try again.',
  damaged:
    'Your saved data can’t be read. Restart your phone. If that fails, reinstall the app (this erases your data) and restore a backup.',
  'newer-version': 'Your data was saved by a newer version of Campus Helper. Update the app to open it.',
  unknown: 'Your phone’s storage didn’t respond. Please try again.',
};

/** Returns the cause of a failed database read or write, in the user's words. */
export function getStorageMessage(error: unknown): string {
  return MESSAGES[getStorageFailure(error)];
}

export function getSaveFailureMessage(error: unknown): string {
  return `Not saved. ${getStorageMessage(error)}`;
}
