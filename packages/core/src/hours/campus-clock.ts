import { IANAZone, type Zone } from 'luxon';
import { HOUR_MS, MINUTE_MS } from '../time/durations';

/** A change of UTC offset that is farther away than this affects neither a status nor a countdown. */
const TRANSITION_WINDOW_MS = 4 * HOUR_MS;

/** One instant as the campus sees it. */
export interface CampusClock {
  nowMs: number;
  /** The campus's date, "YYYY-MM-DD". */
  date: string;
  /** The campus's wall-clock time, in whole minutes after midnight. */
  minuteOfDay: number;
  /**
   * Returns the first instant at which the campus's clocks show `minute` after the midnight of `date`, or later.
   * It is exact near `nowMs`; hours away it can be off by a daylight saving shift.
   */
  getInstantMs(date: string, minute: number): number;
}

/** Create one clock per tick and share it among the halls: time zone lookups are slow, above all on Hermes. */
export function createCampusClock(nowMs: number, timeZone: string): CampusClock {
  const zone = IANAZone.create(timeZone);
  const windowStartMs = nowMs - TRANSITION_WINDOW_MS;
  const windowEndMs = nowMs + TRANSITION_WINDOW_MS;
  const offsetBeforeMs = zone.offset(windowStartMs) * MINUTE_MS;
  const offsetAfterMs = zone.offset(windowEndMs) * MINUTE_MS;
  const transitionMs = offsetBeforeMs === offsetAfterMs ? Infinity : findTransitionMs(zone, windowStartMs, windowEndMs);
  const wallClock = new Date(nowMs + (nowMs < transitionMs ? offsetBeforeMs : offsetAfterMs));

  return {
    nowMs,
    date: wallClock.toISOString().slice(0, 10),
    minuteOfDay: wallClock.getUTCHours() * 60 + wallClock.getUTCMinutes(),
    getInstantMs(date, minute) {
      const wallClockMs = Date.parse(date) + minute * MINUTE_MS;
      const instantMs = wallClockMs - offsetBeforeMs;
      return instantMs < transitionMs ? instantMs : Math.max(transitionMs, wallClockMs - offsetAfterMs);
    },
  };
}

/** Finds by bisection the minute, between `startMs` and `endMs`, at which the zone's offset changes. */
function findTransitionMs(zone: Zone, startMs: number, endMs: number): number {
  const startOffset = zone.offset(startMs);
  let lowMinute = Math.floor(startMs / MINUTE_MS);
  let highMinute = Math.floor(endMs / MINUTE_MS);
  while (highMinute - lowMinute > 1) {
    const middleMinute = Math.floor((lowMinute + highMinute) / 2);
    if (zone.offset(middleMinute * MINUTE_MS) === startOffset) lowMinute = middleMinute;
    else highMinute = middleMinute;
  }
  return highMinute * MINUTE_MS;
}
