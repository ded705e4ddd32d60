import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildHoursRule, CAMPUS_TIME_ZONE, parseCampusTime } from '../../../../test/builders/content';
import type { HoursRule } from '../content/schema';
import { MINUTE_MS } from '../time/durations';
import { addDays, countDaysBetween, getWeekday, listDates } from '../time/iso-date';
import { createCampusClock } from './campus-clock';
import { getOpenStatus, type WallClockTime } from './open-status';

// The range has no daylight saving transition, so the oracle can count wall-clock minutes.
const FIRST_DATE = '2026-12-01';
const DATES = listDates(FIRST_DATE, 45);

const timeArbitrary = fc.constantFrom('00:00', '00:30', '02:00', '07:00', '11:00', '11:30', '18:00', '23:30', '24:00');

const rulesArbitrary = fc
  .array(
    fc.record({
      weekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
      opens: timeArbitrary,
      closes: timeArbitrary,
      firstDayIndex: fc.nat(20),
      dayCount: fc.nat(20),
      label: fc.constantFrom(null, 'Grill', 'Deli'),
      closedNote: fc.constantFrom(null, null, null, 'Closed'),
    }),
    { maxLength: 8 },
  )
  .map((ranges) =>
    ranges.flatMap(({ weekdays, firstDayIndex, dayCount, ...fields }) => {
      const validFrom = addDays(FIRST_DATE, firstDayIndex);
      const validTo = addDays(validFrom, dayCount);
      return weekdays.map((weekday) => buildHoursRule({ ...fields, weekday, validFrom, validTo }));
    }),
  );

/** Returns one flag per minute since the start of FIRST_DATE, 1 where the hall is open. */
function markOpenMinutes(rules: HoursRule[]): Uint8Array {
  const openMinutes = new Uint8Array(DATES.length * 1440);
  const parseMinutes = (time: string) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
  DATES.forEach((date, dayIndex) => {
    const dateRules = rules.filter(
      (rule) => rule.weekday === getWeekday(date) && rule.validFrom <= date && date <= (rule.validTo ?? date),
    );
    for (const rule of dateRules) {
      if (dateRules.some((other) => other.closedNote && (other.label === null || other.label === rule.label))) continue;
      const closingMinuteOfDay = parseMinutes(rule.closes) % 1440;
      let minute = dayIndex * 1440 + parseMinutes(rule.opens);
      do {
        openMinutes[minute++] = 1;
      } while (minute % 1440 !== closingMinuteOfDay);
    }
  });
  return openMinutes;
}

function getMinuteIndex(time: WallClockTime | null): number {
  return time ? countDaysBetween(FIRST_DATE, time.date) * 1440 + time.minuteOfDay : -1;
}

test('agrees with a minute-by-minute oracle', () => {
  const startMs = parseCampusTime(`${FIRST_DATE}T00:00`).toMillis();
  const minuteArbitrary = fc.tuple(fc.nat(25), fc.nat(96)).map(([day, quarter]) => day * 1440 + quarter * 15);

  fc.assert(
    fc.property(rulesArbitrary, minuteArbitrary, (rules, minute) => {
      const openMinutes = markOpenMinutes(rules);

      const status = getOpenStatus(rules, createCampusClock(startMs + minute * MINUTE_MS, CAMPUS_TIME_ZONE));

      expect(status.kind === 'open').toBe(openMinutes[minute] === 1);
      if (status.kind === 'open') {
        const remainingMinutes = openMinutes.indexOf(0, minute) - minute;
        expect(status.minutesUntilClose).toBe(remainingMinutes < 60 ? remainingMinutes : null);
        if (status.closingTime) expect(getMinuteIndex(status.closingTime)).toBe(minute + remainingMinutes);
        else expect(remainingMinutes).toBeGreaterThan(7 * 1440);
      } else {
        const nextOpeningTime = status.kind === 'closed' ? status.nextOpeningTime : null;
        expect(getMinuteIndex(nextOpeningTime)).toBe(openMinutes.indexOf(1, minute));
      }
    }),
    { numRuns: 1000 },
  );
});
