import { MINUTE_MS } from '@campus-helper/core/time/durations';
import { describe, expect, test } from 'vitest';
import { parseCampusTime } from '../../../../test/builders/content';
import {
  buildNwsAlert,
  buildNwsCollection,
  buildNwsForecast,
  buildNwsObservation,
} from '../../../../test/mock-providers/nws-mock';
import { startWeatherFixture } from '../../../../test/mock-providers/weather-fixture';

const NOW = parseCampusTime('2026-12-02T13:30');
const NULL_MEASUREMENT = { unitCode: 'wmoUnit:degC', value: null };

async function readSnapshot(pathPattern?: RegExp, propertiesList: object[] = []) {
  const { source, nws } = await startWeatherFixture();
  if (pathPattern) nws.overrideReply({ body: buildNwsCollection(propertiesList) }, { pathPattern });
  return source.getSnapshot();
}

describe('observations', () => {
  test('come from the nearest station', async () => {
    const observation = buildNwsObservation(NOW, { temperature: { unitCode: 'wmoUnit:degC', value: 6.1 } });

    expect(await readSnapshot(/KAAA/, [observation])).toMatchObject({
      observedAt: '2026-12-02T18:30:00.000Z',
      tempC: 6.1,
      feelsC: 4.5,
      windKph: 18.4,
      humidity: 81,
      condition: 'Light rain',
      iconCode: 'rain',
    });
  });

  test('are converted from other units', async () => {
    const observation = buildNwsObservation(NOW, {
      temperature: { unitCode: 'unit:degF', value: 50 },
      windSpeed: { unitCode: 'unit:m_s-1', value: 5 },
    });

    expect(await readSnapshot(/KAAA/, [observation])).toMatchObject({ tempC: 10, windKph: 18 });
  });

  test('keep missing measurements null', async () => {
    const observation = buildNwsObservation(NOW, { windSpeed: NULL_MEASUREMENT, relativeHumidity: NULL_MEASUREMENT });

    expect(await readSnapshot(/observations$/, [observation])).toMatchObject({ windKph: null, humidity: null });
  });

  test('prefer a complete record to a newer partial one', async () => {
    const records = [buildNwsObservation(NOW, { textDescription: '' }), buildNwsObservation(NOW.minus({ minutes: 5 }))];

    expect((await readSnapshot(/KAAA/, records))?.observedAt).toBe('2026-12-02T18:25:00.000Z');
  });

  test.each([
    ['has no temperature', buildNwsObservation(NOW, { temperature: NULL_MEASUREMENT })],
    ['is outdated', buildNwsObservation(NOW.minus({ hours: 3 }))],
  ])('come from the next station when the nearest %s', async (_name, observation) => {
    expect((await readSnapshot(/KAAA/, [observation]))?.observedAt).toBe('2026-12-02T18:10:00.000Z');
  });

  test('fall back to the current forecast hour when no station reports', async () => {
    const snapshot = await readSnapshot(/observations$/, []);

    expect(snapshot).toMatchObject({ tempC: 5, condition: 'Patchy fog', humidity: 70, feelsC: null, windKph: null });
  });
});

describe('forecast', () => {
  test('is converted from Fahrenheit', async () => {
    const snapshot = await readSnapshot();

    expect(snapshot?.days[0]).toMatchObject({ highC: 10, lowC: 0, condition: 'Mostly sunny', precipPct: 40 });
  });

  test('survives one intermittent 500', async () => {
    const { source, nws } = await startWeatherFixture();
    nws.overrideReply({ status: 500 }, { pathPattern: /forecast$/, count: 1 });

    expect((await source.getSnapshot())?.days[0]?.highC).toBe(10);
  });

  test('has no hours when the hourly request fails', async () => {
    expect(await readSnapshot(/hourly$/)).toMatchObject({ tempC: 7.2, hours: [] });
  });

  test.each([
    ['was issued two days ago', buildNwsForecast(NOW.minus({ days: 2 }))],
    ['has no periods', { properties: { updateTime: NOW.toISO(), periods: [] } }],
  ])('is rejected when it %s', async (_name, body) => {
    const { source, nws } = await startWeatherFixture();
    nws.overrideReply({ body }, { pathPattern: /forecast$/ });

    expect(await source.getSnapshot()).toBeNull();
  });

  test('looks up the grid once, with at most four decimals', async () => {
    const { source, nws, context } = await startWeatherFixture();
    await source.getSnapshot();
    context.advanceTime(30 * MINUTE_MS);

    await source.getSnapshot();

    expect(nws.listRequests(/^\/points/).map(({ path }) => path)).toEqual(['/points/40.1235,-78']);
  });
});

describe('alerts', () => {
  async function readAlerts(...alerts: object[]) {
    return (await readSnapshot(/^\/alerts/, alerts))?.alerts;
  }

  test('lose the hard line breaks inside a paragraph', async () => {
    const alerts = await readAlerts(buildNwsAlert());

    expect(alerts).toMatchObject([{ description: 'Gusts of 45 mph are expected.\n\nBranches may fall.' }]);
  });

  test.each([
    ['with the hazard', '2026-12-03T06:00:00-05:00', '2026-12-03T11:00:00.000Z'],
    ['with the message when the hazard has no end', null, '2026-12-03T03:00:00.000Z'],
  ])('end %s', async (_name, ends, endsAt) => {
    expect(await readAlerts(buildNwsAlert({ ends }))).toMatchObject([{ endsAt }]);
  });

  test('exclude tests and cancellations', async () => {
    expect(await readAlerts(buildNwsAlert({ status: 'Test' }), buildNwsAlert({ messageType: 'Cancel' }))).toEqual([]);
  });

  test('are sorted by severity', async () => {
    const alerts = await readAlerts(...['Novel', 'Minor', 'Extreme'].map((severity) => buildNwsAlert({ severity })));

    expect(alerts?.map((alert) => alert.severity)).toEqual(['extreme', 'minor', 'unknown']);
  });
});
