import type { Hall, HoursRule } from '@campus-helper/core/content/schema';
import type { CampusClock } from '@campus-helper/core/hours/campus-clock';
import { getDayHours, type DayHours } from '@campus-helper/core/hours/day-hours';
import { getOpenStatus, type OpenStatus } from '@campus-helper/core/hours/open-status';
import { MINUTES_PER_DAY } from '@campus-helper/core/hours/periods';
import { groupBy } from '../../../data/group-by';

export interface HallSchedule {
  hall: Hall;
  rules: HoursRule[];
}

/** A hall at one minute. */
export interface HallState extends HallSchedule {
  /** The campus's date. */
  today: string;
  status: OpenStatus;
  /** The hours of `status.serviceDate`. */
  dayHours: DayHours;
}

export function listHallSchedules(halls: Hall[], hoursRules: HoursRule[]): HallSchedule[] {
  const rulesByHallId = groupBy(hoursRules, (rule) => rule.hallId);
  return halls.map((hall) => ({ hall, rules: rulesByHallId.get(hall.id) ?? [] }));
}

export function getHallState({ hall, rules }: HallSchedule, clock: CampusClock): HallState {
  const status = getOpenStatus(rules, clock);
  return { hall, rules, today: clock.date, status, dayHours: getDayHours(rules, status.serviceDate) };
}

/** Returns the minutes since the midnight that began `serviceDate`: 1440 or more during an overnight period. */
export function getServiceMinute(serviceDate: string, clock: CampusClock): number {
  return clock.minuteOfDay + (serviceDate < clock.date ? MINUTES_PER_DAY : 0);
}

export function closesBeforeArrival(status: OpenStatus, walkMinutes: number | null): boolean {
  if (status.kind !== 'open' || status.minutesUntilClose === null || walkMinutes === null) return false;
  return status.minutesUntilClose <= walkMinutes;
}
