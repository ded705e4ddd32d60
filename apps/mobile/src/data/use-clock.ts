import { MINUTE_MS } from '@campus-helper/core/time/durations';
import { useSyncExternalStore } from 'react';
import { useAdapters } from '../adapters/adapters';
import { formatIsoDate } from '../format/dates';
import { useStores } from './stores';

/**
 * Derives a value from the clock, and re-renders when a minute tick changes it.
 * `selectValue` runs on every render, and its result must not change from one millisecond to the next.
 */
export function useClockValue<Value extends string | number | boolean | null>(
  selectValue: (nowMs: number) => Value,
): Value {
  const { clock } = useAdapters();
  const { minuteTicker } = useStores();
  return useSyncExternalStore(minuteTicker.subscribe, () => selectValue(clock.getTimeMs()));
}

/** Returns the start of the current minute. */
export function useMinuteMs(): number {
  return useClockValue((nowMs) => nowMs - (nowMs % MINUTE_MS));
}

/** Returns the device's local date as "YYYY-MM-DD". */
export function useToday(): string {
  const { clock } = useAdapters();
  return useClockValue((nowMs) => formatIsoDate(nowMs, clock.getTimeZone()));
}
