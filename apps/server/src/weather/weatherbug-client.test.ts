import { expect, test } from 'vitest';
import { parseCampusTime } from '../../../../test/builders/content';
import { startWeatherFixture } from '../../../../test/mock-providers/weather-fixture';
import { buildWeatherBugObservation, WEATHERBUG_API_KEY } from '../../../../test/mock-providers/weatherbug-mock';

const NOW = parseCampusTime('2026-12-02T13:30');

async function readSnapshot(observationBody?: object) {
  const { source, weatherBug } = await startWeatherFixture({ apiKey: WEATHERBUG_API_KEY });
  if (observationBody) weatherBug.overrideReply({ body: observationBody }, { pathPattern: /current$/ });
  return source.getSnapshot();
}

test('reads the observation, whose time is UTC without an offset', async () => {
  expect(await readSnapshot()).toMatchObject({
    observedAt: '2026-12-02T18:20:00.000Z',
    tempC: 12.5,
    feelsC: 11,
    windKph: 9.4,
    humidity: 62,
    condition: 'Partly cloudy',
    iconCode: 'partly-cloudy',
    attribution: 'Powered by WeatherBug',
    isSample: false,
  });
});

test('combines a day and its night into one row', async () => {
  expect((await readSnapshot())?.days[6]).toMatchObject({
    date: '2026-12-08',
    highC: 21,
    lowC: 11,
    condition: 'Chance of rain',
    iconCode: 'rain',
    precipPct: 25,
  });
});

test('reads an observation that is nested in an envelope', async () => {
  const snapshot = await readSnapshot({ observation: buildWeatherBugObservation(NOW, { temperature: -3 }) });

  expect(snapshot?.tempC).toBe(-3);
});

test('keeps missing measurements null', async () => {
  const body = buildWeatherBugObservation(NOW, { feelsLike: null, windSpeed: null, humidity: null });

  expect(await readSnapshot(body)).toMatchObject({ tempC: 12.5, feelsC: null, windKph: null, humidity: null });
});

test('takes the condition from the current hour when the observation has no icon', async () => {
  const body = buildWeatherBugObservation(NOW, { iconCode: null });

  expect(await readSnapshot(body)).toMatchObject({ condition: 'Mostly cloudy', iconCode: 'cloudy' });
});

test.each([
  ['has no temperature', buildWeatherBugObservation(NOW, { temperature: null })],
  ['is three hours old', buildWeatherBugObservation(NOW.minus({ hours: 3 }))],
])('rejects an observation that %s', async (_name, body) => {
  expect((await readSnapshot(body))?.attribution).toBe('National Weather Service');
});

test('serves the forecast without hours when the hourly request fails', async () => {
  const { source, weatherBug } = await startWeatherFixture({ apiKey: WEATHERBUG_API_KEY });
  weatherBug.overrideReply({ status: 403 }, { pathPattern: /hourly$/ });

  expect(await source.getSnapshot()).toMatchObject({ hours: [], attribution: 'Powered by WeatherBug' });
});

test('does not send the key to the target of a redirect', async () => {
  const { source, weatherBug, nws } = await startWeatherFixture({ apiKey: WEATHERBUG_API_KEY });
  weatherBug.overrideReply({ status: 307, headers: { location: `${nws.url}/redirected` } });

  await source.getSnapshot();

  expect(nws.listRequests(/redirected/)).toEqual([]);
});
