import { DateTime } from 'luxon';
import { CAMPUS_TIME_ZONE } from '../builders/content';
import { startMockServer, type MockServer } from './mock-server';

export const WEATHERBUG_API_KEY = 'weatherbug-test-key';

const LOCAL_FORMAT = "yyyy-MM-dd'T'HH:mm:ss";

/** Reports 12.5 °C now, highs from 15 °C and lows from 5 °C, each a degree warmer per day. */
export function startWeatherBugMock(getNowMs = Date.now): Promise<MockServer> {
  return startMockServer(({ path, query, headers }) => {
    if (headers['ocp-apim-subscription-key'] !== WEATHERBUG_API_KEY) {
      return { status: 401, body: { statusCode: 401, message: 'The subscription key is invalid.' } };
    }
    // The real service answers such a request with other units or field names.
    if (query.get('units') !== 'metric' || query.get('verbose') !== 'true') return { status: 400 };

    const now = DateTime.fromMillis(getNowMs(), { zone: CAMPUS_TIME_ZONE });
    if (path === '/data/observations/v1/current') return { body: buildWeatherBugObservation(now) };
    if (path === '/data/forecasts/v1/daily') return { body: buildDailyForecast(now) };
    if (path === '/getHourly6DayForecast/data/forecasts/v1/hourly') return { body: buildHourlyForecast(now) };
    return { status: 404 };
  });
}

export function buildWeatherBugObservation(now: DateTime, overrides: object = {}): object {
  const observedAt = now.minus({ minutes: 10 });
  return {
    stationId: null,
    observationTimeLocalStr: observedAt.toFormat(LOCAL_FORMAT),
    observationTimeUtcStr: observedAt.toUTC().toFormat(LOCAL_FORMAT),
    iconCode: 3,
    temperature: 12.5,
    feelsLike: 11,
    windSpeed: 9.4,
    humidity: 61.6,
    ...overrides,
  };
}

function buildDailyForecast(now: DateTime): object {
  const dailyForecastPeriods = Array.from({ length: 10 }, (_, dayIndex) => {
    const day = now.startOf('day').plus({ days: dayIndex });
    const daytime = { temperature: 15 + dayIndex, iconCode: 87, summaryDescription: '30% Chance of Rain' };
    const night = { temperature: 5 + dayIndex, iconCode: 31, summaryDescription: 'Clear' };
    return [
      { ...buildPeriodTimes(day.set({ hour: 7 })), ...daytime, precipProbability: 25, isNightTimePeriod: false },
      { ...buildPeriodTimes(day.set({ hour: 19 })), ...night, precipProbability: 0, isNightTimePeriod: true },
    ];
  }).flat();
  return { dailyForecastPeriods, forecastCreatedUtcStr: `${now.toUTC().toFormat(LOCAL_FORMAT)}.0000000Z` };
}

function buildHourlyForecast(now: DateTime): object {
  const hourlyForecastPeriod = Array.from({ length: 144 }, (_, hourIndex) => ({
    ...buildPeriodTimes(now.startOf('hour').plus({ hours: hourIndex })),
    temperature: 12,
    description: 'Mostly Cloudy',
    iconCode: 24,
    precipProbability: 15,
  }));
  return { hourlyForecastPeriod };
}

function buildPeriodTimes(start: DateTime): object {
  return {
    forecastDateLocalStr: start.toFormat(LOCAL_FORMAT),
    forecastDateUtcStr: `${start.toUTC().toFormat(LOCAL_FORMAT)}Z`,
  };
}
