import { describe, expect, test } from 'vitest';
import { buildDailyRules, buildHoursRule, CAMPUS_TIME_ZONE, parseCampusTime } from '../../../../test/builders/content';
import { createCampusClock } from './campus-clock';
import { getDayHours, listClosedLabels, listLabelHours } from './day-hours';

const WEDNESDAY = '2026-12-02';

const venueRules = [
  buildHoursRule({ label: 'Grill', opens: '11:00', closes: '01:00' }),
  buildHoursRule({ label: 'Bakery', opens: '07:00', closes: '09:00' }),
  buildHoursRule({ label: 'Bakery', opens: '10:00', closes: '14:00' }),
];

describe('getDayHours', () => {
  test('merges overlapping periods and keeps gaps', () => {
    expect(getDayHours(venueRules, WEDNESDAY)).toEqual({
      kind: 'open',
      periods: [
        { opensMinute: 420, closesMinute: 540 },
        { opensMinute: 600, closesMinute: 1500 },
      ],
    });
  });

  test.each([
    ['00:00', '00:00', 0, 1440],
    ['00:00', '24:00', 0, 1440],
    ['07:00', '07:00', 420, 1860],
    ['18:00', '00:00', 1080, 1440],
    ['24:00', '02:00', 1440, 1560],
  ])('reads %s to %s as minutes %i to %i', (opens, closes, opensMinute, closesMinute) => {
    expect(getDayHours([buildHoursRule({ opens, closes })], WEDNESDAY)).toEqual({
      kind: 'open',
      periods: [{ opensMinute, closesMinute }],
    });
  });

  test('is closed on a weekday without a rule', () => {
    expect(getDayHours(venueRules, '2026-12-03')).toEqual({ kind: 'closed', closedNote: null });
  });

  test("prefers the whole hall's note to a label's", () => {
    const closures = [
      buildHoursRule({ label: 'Grill', closedNote: 'Repairs' }),
      buildHoursRule({ closedNote: 'Snow' }),
    ];

    expect(getDayHours([...venueRules, ...closures], WEDNESDAY)).toEqual({ kind: 'closed', closedNote: 'Snow' });
  });

  test('is unpublished after the last rule', () => {
    expect(getDayHours(buildDailyRules({ validTo: '2026-12-01' }), WEDNESDAY)).toEqual({ kind: 'unpublished' });
  });
});

describe('listLabelHours', () => {
  test('orders the labels by opening time', () => {
    expect(listLabelHours(venueRules, WEDNESDAY).map(({ label }) => label)).toEqual(['Bakery', 'Grill']);
  });

  test('lists a cancelled label last, with its note', () => {
    const rules = [...venueRules, buildHoursRule({ label: 'Bakery', closedNote: 'Oven repairs' })];

    expect(listLabelHours(rules, WEDNESDAY)).toEqual([
      { label: 'Grill', periods: [{ opensMinute: 660, closesMinute: 1500 }], closedNote: null },
      { label: 'Bakery', periods: [], closedNote: 'Oven repairs' },
    ]);
  });

  test("applies the whole hall's closure to every label", () => {
    const rules = [...venueRules, buildHoursRule({ closedNote: 'Snow' })];

    expect(listLabelHours(rules, WEDNESDAY).flatMap(({ periods }) => periods)).toEqual([]);
  });
});

describe('listClosedLabels', () => {
  test.each([
    ['between two periods of a label', '2026-12-02T09:30', []],
    ["at the end of a label's last period", '2026-12-02T14:00', ['Bakery']],
    ['during an overnight period', '2026-12-03T00:30', ['Bakery']],
  ])('%s', (_description, localTime, expectedLabels) => {
    const clock = createCampusClock(parseCampusTime(localTime).toMillis(), CAMPUS_TIME_ZONE);

    expect(listClosedLabels(venueRules, WEDNESDAY, clock)).toEqual(expectedLabels);
  });
});
