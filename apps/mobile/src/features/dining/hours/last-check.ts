import type { CampusClock } from '@campus-helper/core/hours/campus-clock';

/** A closure for snow is announced by 06:00. */
const ANNOUNCEMENT_MINUTE = 6 * 60;

/** Before 06:00 the limit is midnight, because no refresh could satisfy a limit in the future. */
export function isCheckOutdated(checkedAtMs: number, clock: CampusClock): boolean {
  const limitMinute = clock.minuteOfDay < ANNOUNCEMENT_MINUTE ? 0 : ANNOUNCEMENT_MINUTE;
  return checkedAtMs < clock.getInstantMs(clock.date, limitMinute);
}
