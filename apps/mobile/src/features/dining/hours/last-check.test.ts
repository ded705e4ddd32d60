import { expect, test } from 'vitest';
import { buildCampusClock } from '../../../../../../test/builders/campus-clock';
import { parseCampusTime } from '../../../../../../test/builders/content';
import { isCheckOutdated } from './last-check';

test.each([
  ['2026-12-02T05:59', '2026-12-02T06:00', true],
  ['2026-12-02T06:00', '2026-12-02T17:00', false],
  ['2026-12-01T22:00', '2026-12-02T05:00', true],
  ['2026-12-02T04:59', '2026-12-02T05:00', false],
])('a check at %s is outdated at %s: %s', (checkTime, currentTime, expected) => {
  expect(isCheckOutdated(parseCampusTime(checkTime).toMillis(), buildCampusClock(currentTime))).toBe(expected);
});
