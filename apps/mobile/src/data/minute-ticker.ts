import { MINUTE_MS } from '@campus-helper/core/time/durations';
import type { Clock } from '../adapters/clock';

export interface MinuteTicker {
  subscribe: (listener: () => void) => () => void;
  tickNow: () => void;
}

/** One timer for the whole app, which fires at the start of each minute while it has listeners. */
export function createMinuteTicker(clock: Clock): MinuteTicker {
  const listeners = new Set<() => void>();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function scheduleTick(): void {
    clearTimeout(timer);
    if (listeners.size > 0) timer = setTimeout(tickNow, MINUTE_MS - (clock.getTimeMs() % MINUTE_MS));
  }

  function tickNow(): void {
    scheduleTick();
    listeners.forEach((listener) => listener());
  }

  return {
    tickNow,
    subscribe(listener) {
      listeners.add(listener);
      if (listeners.size === 1) scheduleTick();
      return () => {
        listeners.delete(listener);
        if (listeners.size === 0) clearTimeout(timer);
      };
    },
  };
}
