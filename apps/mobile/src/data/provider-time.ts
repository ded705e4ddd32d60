import type { CacheEntry } from '../database/cache-database';

/**
 * Returns when the backend read the entry's value from its provider. The download time is the upper bound, so that a
 * device clock that is behind the backend's does not put a new value in the future.
 */
export function getProviderTimeMs({ value, fetchedAtMs }: CacheEntry<{ fetchedAt: string }>): number {
  return Math.min(Date.parse(value.fetchedAt), fetchedAtMs);
}
