import type { WeatherSnapshot } from '@campus-helper/core/api/weather';
import type { Page } from 'playwright-core';
import { buildWeatherAlert } from '../../builders/weather';
import { replaceResponse, stallRequests, type Scene } from '../scene';

const AFTERNOON = '2026-12-02T13:35';

async function openWeather(page: Page, expectedText: string | RegExp = /Observed/): Promise<void> {
  await page.goto('/weather');
  await page.getByText(expectedText).waitFor();
}

/** Shows the development server's sample with the changes that `getChanges` returns. */
function buildWeatherScene(
  name: string,
  time: string,
  getChanges: (sample: WeatherSnapshot) => Partial<WeatherSnapshot>,
): Scene {
  return {
    name,
    time,
    async open(page) {
      await page.route(/\/v1\/weather/, async (route) => {
        const response = await route.fetch();
        const sample: WeatherSnapshot = await response.json();
        await route.fulfill({ response, json: { ...sample, alerts: [], ...getChanges(sample) } });
      });
      await openWeather(page);
    },
  };
}

export default [
  buildWeatherScene('weather-day', AFTERNOON, () => ({})),
  { name: 'weather-night', open: (page) => openWeather(page) },
  buildWeatherScene('weather-twilight', '2026-12-02T16:45', () => ({ iconCode: 'clear', condition: 'Clear' })),
  buildWeatherScene('weather-rain', '2027-04-14T10:10', ({ hours }) => ({
    iconCode: 'rain',
    condition: 'Light rain',
    hours: hours.map((hour, index) => (index < 4 ? { ...hour, iconCode: 'rain', precipPct: 90 - 20 * index } : hour)),
  })),
  buildWeatherScene('weather-storm', '2027-07-14T15:20', () => ({ iconCode: 'thunderstorm', condition: 'Storms' })),
  buildWeatherScene('weather-long-text', AFTERNOON, ({ days }) => ({
    iconCode: 'snow',
    condition: 'Heavy snow with areas of blowing snow and freezing fog',
    tempC: -25,
    feelsC: -33,
    windKph: 52,
    days: days.map((day, index) => ({
      ...day,
      iconCode: 'snow',
      condition: 'Slight chance of snow showers',
      lowC: -30 + index,
      highC: -24 + 2 * index,
      precipPct: 100,
    })),
    alerts: [buildWeatherAlert({ event: 'Blizzard Warning', severity: 'severe', startsAt: '2026-12-03T00:00:00Z' })],
  })),
  buildWeatherScene('weather-missing-values', AFTERNOON, ({ days }) => ({
    iconCode: 'cloudy',
    condition: 'Overcast',
    feelsC: null,
    humidity: null,
    hours: [],
    days: days.map((day, index) => (index === 0 ? { ...day, highC: null, precipPct: null } : day)),
  })),
  {
    name: 'weather-week',
    time: AFTERNOON,
    async open(page) {
      await openWeather(page);
      await page.getByText('Sample weather').scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'weather-alert',
    time: AFTERNOON,
    async open(page) {
      await openWeather(page);
      await page.getByRole('button', { name: /Advisory/ }).click();
      await page.getByText('What to do').waitFor();
    },
  },
  buildWeatherScene('weather-stale', AFTERNOON, ({ fetchedAt }) => {
    const staleTime = new Date(Date.parse(fetchedAt) - 150 * 60_000).toISOString();
    return { fetchedAt: staleTime, observedAt: staleTime };
  }),
  {
    name: 'weather-loading',
    async open(page) {
      await stallRequests(page, '/v1/weather');
      await page.goto('/weather');
      await page.getByRole('progressbar').last().waitFor();
    },
  },
  {
    name: 'weather-unavailable',
    async open(page) {
      await replaceResponse(page, '/v1/weather', { code: 'weather_unavailable', message: '' }, 503);
      await openWeather(page, 'Weather unavailable');
    },
  },
  { name: 'weather-offline', settings: { isOffline: true }, open: (page) => openWeather(page, 'Weather unavailable') },
] satisfies Scene[];
