import { weatherSnapshotSchema } from '@campus-helper/core/api/weather';
import { HOUR_MS } from '@campus-helper/core/time/durations';
import { listDates } from '@campus-helper/core/time/iso-date';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { startWeatherFixture } from '../../../../test/mock-providers/weather-fixture';
import { WEATHERBUG_API_KEY } from '../../../../test/mock-providers/weatherbug-mock';

async function readSnapshot(campusTime: string, apiKey?: string) {
  const { source } = await startWeatherFixture({ campusTime, apiKey });
  return weatherSnapshotSchema.parse(await source.getSnapshot());
}

test('has seven days from today and 24 hours at any time of day, also when the clocks change', async () => {
  const dates = fc.constantFrom('2026-11-01', '2026-12-31', '2027-03-13', '2027-03-14');
  const times = fc.integer({ min: 0, max: 23 }).map((hour) => `${String(hour).padStart(2, '0')}:10`);
  const apiKeys = fc.constantFrom(undefined, WEATHERBUG_API_KEY);

  await fc.assert(
    fc.asyncProperty(dates, times, apiKeys, async (date, time, apiKey) => {
      const { days, hours } = await readSnapshot(`${date}T${time}`, apiKey);

      expect(days.map((day) => day.date)).toEqual(listDates(date, 7));
      expect(days.filter((day) => day.condition === null)).toEqual([]);
      expect(hours).toHaveLength(24);
    }),
    { numRuns: 20 },
  );
});

test('starts the hours with the current one', async () => {
  const { hours } = await readSnapshot('2026-12-02T13:30');

  expect(hours[0]?.startsAt).toBe('2026-12-02T18:00:00.000Z');
});

test('marks the hours after sunset as night', async () => {
  const { hours } = await readSnapshot('2026-12-02T15:30');

  expect(hours.slice(0, 4).map((hour) => hour.isDaylight)).toEqual([true, true, false, false]);
});

test("leaves today's high null in the evening, when the forecast no longer has it", async () => {
  const { days } = await readSnapshot('2026-12-02T19:00');

  expect(days[0]).toMatchObject({ highC: null, lowC: 0, condition: 'Chance light snow' });
});

test("keeps today's high from an earlier snapshot", async () => {
  const { source, context } = await startWeatherFixture({ campusTime: '2026-12-02T13:30' });
  await source.getSnapshot();
  context.advanceTime(6 * HOUR_MS);

  expect((await source.getSnapshot())?.days[0]).toMatchObject({ highC: 10, condition: 'Chance light snow' });
});

test("describes tonight once today's daytime period has ended", async () => {
  const { days } = await readSnapshot('2026-12-02T20:00', WEATHERBUG_API_KEY);

  expect(days[0]).toMatchObject({ highC: 15, condition: 'Clear', precipPct: 0 });
});

test("does not count the rest of last night as today's", async () => {
  const { days } = await readSnapshot('2026-12-02T02:00');

  expect(days[0]?.condition).toBe('Mostly sunny');
});

test('leaves the values null that lie beyond the end of the forecast', async () => {
  const { days } = await readSnapshot('2026-12-02T02:00');

  expect(days[6]).toMatchObject({ highC: 10, lowC: null, precipPct: null });
});
