/** A `fetchedAtMs` in the future counts as stale: the clock has moved back, so the true age is unknown. */
export function isCacheStale(fetchedAtMs: number, nowMs: number, maxAgeMs: number): boolean {
  const ageMs = nowMs - fetchedAtMs;
  return ageMs < 0 || ageMs >= maxAgeMs;
}
