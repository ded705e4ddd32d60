import { DateTime } from 'luxon';
import { CAMPUS_TIME_ZONE } from '../builders/content';
import { startMockServer, type MockServer } from './mock-server';

const GRID_PATH = '/gridpoints/TST/10,20';
const STATION_IDS = ['KAAA', 'KBBB', 'KCCC'];

/** Reports 7.2 °C at every station, 41 °F for every hour, highs of 50 °F, lows of 32 °F, and no alert. */
export function startNwsMock(getNowMs = Date.now): Promise<MockServer> {
  return startMockServer(({ path, headers }) => {
    if (!headers['user-agent']?.startsWith('CampusHelper')) return { status: 403 };

    const now = DateTime.fromMillis(getNowMs(), { zone: CAMPUS_TIME_ZONE });
    if (/^\/points\/-?\d+(\.\d{1,4})?,-?\d+(\.\d{1,4})?$/.test(path)) {
      return { body: { properties: { gridId: 'TST', gridX: 10, gridY: 20 } } };
    }
    if (path === `${GRID_PATH}/forecast`) return { body: buildNwsForecast(now) };
    if (path === `${GRID_PATH}/forecast/hourly`) return { body: buildHourlyForecast(now) };
    if (path === `${GRID_PATH}/stations`) {
      return { body: buildNwsCollection(STATION_IDS.map((stationIdentifier) => ({ stationIdentifier }))) };
    }
    if (/^\/stations\/\w+\/observations$/.test(path)) {
      return { body: buildNwsCollection([buildNwsObservation(now.minus({ minutes: 20 }))]) };
    }
    if (path === '/alerts/active') return { body: buildNwsCollection([]) };
    return { status: 404, body: { title: 'Not Found', status: 404 } };
  });
}

export function buildNwsCollection(propertiesList: object[]): object {
  return { type: 'FeatureCollection', features: propertiesList.map((properties) => ({ type: 'Feature', properties })) };
}

export function buildNwsObservation(time: DateTime, overrides: object = {}): object {
  return {
    timestamp: time.toISO(),
    textDescription: 'Light Rain',
    icon: '/icons/land/day/rain?size=medium',
    temperature: { unitCode: 'wmoUnit:degC', value: 7.2 },
    windChill: { unitCode: 'wmoUnit:degC', value: 4.5 },
    heatIndex: { unitCode: 'wmoUnit:degC', value: null },
    windSpeed: { unitCode: 'wmoUnit:km_h-1', value: 18.4 },
    relativeHumidity: { unitCode: 'wmoUnit:percent', value: 80.61 },
    ...overrides,
  };
}

export function buildNwsAlert(overrides: object = {}): object {
  return {
    id: 'urn:oid:1.2.3',
    status: 'Actual',
    messageType: 'Alert',
    event: 'Wind Advisory',
    severity: 'Moderate',
    headline: 'Wind Advisory until 10 PM',
    description: 'Gusts of 45 mph are\nexpected.\n\nBranches may fall.',
    instruction: null,
    effective: '2026-12-02T12:00:00-05:00',
    onset: null,
    expires: '2026-12-02T22:00:00-05:00',
    ends: null,
    ...overrides,
  };
}

/** Has 14 periods that change at 06:00 and 18:00. Like the real forecast, its first period starts at the current hour. */
export function buildNwsForecast(now: DateTime): object {
  const periods: object[] = [];
  let start = now.startOf('hour');
  while (periods.length < 14) {
    const isDaytime = start.hour >= 6 && start.hour < 18;
    const end = start.plus({ days: start.hour >= 18 ? 1 : 0 }).set({ hour: isDaytime ? 18 : 6 });
    const weather = isDaytime
      ? { temperature: 50, shortForecast: 'Mostly Sunny', icon: '/icons/land/day/sct?size=medium' }
      : {
          temperature: 32,
          shortForecast: 'Chance Light Snow then Cloudy',
          icon: '/icons/land/night/snow,40/bkn?size=medium',
        };
    periods.push({ ...buildPeriod(start, end, isDaytime ? null : 40), ...weather, isDaytime });
    start = end;
  }
  return { properties: { updateTime: now.toISO(), periods } };
}

function buildHourlyForecast(now: DateTime): object {
  // The real forecast often starts with an hour that has already ended.
  const firstStart = now.startOf('hour').minus({ hours: 1 });
  const periods = Array.from({ length: 48 }, (_, index) => ({
    ...buildPeriod(firstStart.plus({ hours: index }), firstStart.plus({ hours: index + 1 }), 5),
    isDaytime: true,
    temperature: 41,
    relativeHumidity: { unitCode: 'wmoUnit:percent', value: 70 },
    shortForecast: 'Patchy Fog',
    icon: '/icons/land/day/fog?size=small',
  }));
  return { properties: { updateTime: now.toISO(), periods } };
}

function buildPeriod(start: DateTime, end: DateTime, precipPct: number | null): object {
  return {
    startTime: start.toISO(),
    endTime: end.toISO(),
    temperatureUnit: 'F',
    probabilityOfPrecipitation: { unitCode: 'wmoUnit:percent', value: precipPct },
    windSpeed: '5 to 10 mph',
  };
}
