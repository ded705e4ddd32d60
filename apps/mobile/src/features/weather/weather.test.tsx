import type { WeatherSnapshot } from '@campus-helper/core/api/weather';
import { describe, expect, test } from '@jest/globals';
import { screen } from 'expo-router/testing-library';
import { StatusBar } from 'expo-status-bar';
import { buildJsonResponse, NETWORK_FAULTS } from '../../../../../test/app/fake-backend';
import { createFixedWeatherService } from '../../../../../test/app/fixed-services';
import { advanceTime, launchApp, TestPhone } from '../../../../../test/app/test-phone';
import { pressButton, pressControl } from '../../../../../test/app/user-actions';
import { buildWeatherAlert, buildWeatherDay, buildWeatherSnapshot } from '../../../../../test/builders/weather';

/** The default `time` is the `fetchedAt` of the builder's snapshot. */
async function openWeather(overrides: Partial<WeatherSnapshot> = {}, time = '2026-12-02T13:30'): Promise<TestPhone> {
  const phone = new TestPhone({ time });
  phone.backend.setHandler('/v1/weather', () => buildJsonResponse(buildWeatherSnapshot(overrides)));
  await phone.launchApp('/weather');
  return phone;
}

function listStatusBarStyles(): string[] {
  return screen.UNSAFE_getAllByType(StatusBar).map((statusBar) => statusBar.props.style);
}

describe('report', () => {
  test('shows the current conditions with their time and provider', async () => {
    const adapters = { weatherService: createFixedWeatherService() };

    await launchApp({ url: '/weather', time: '2026-12-02T13:30', timeZone: 'Asia/Tokyo', adapters });

    expect(screen.getByLabelText('Currently 46°F, Partly cloudy')).toBeOnTheScreen();
    expect(screen.getByLabelText('Feels like 41°')).toBeOnTheScreen();
    expect(screen.getByLabelText('Wind 9 mph')).toBeOnTheScreen();
    expect(screen.getByLabelText('Humidity 52%')).toBeOnTheScreen();
    expect(screen.getByText('Observed 1:20 PM')).toBeOnTheScreen();
    expect(screen.getByText('Powered by WeatherBug')).toBeOnTheScreen();
  });

  test('acceptance check 9: °C converts all eight temperatures, and persists after a restart', async () => {
    const phone = await openWeather();
    expect(screen.getAllByText('50°')).toHaveLength(7);

    await pressControl('radio', '°C');
    await phone.launchApp('/weather');

    expect(screen.getByRole('radio', { name: '°C' })).toBeChecked();
    expect(screen.getByLabelText('Currently 8°C, Partly cloudy')).toBeOnTheScreen();
    expect(screen.getAllByLabelText(/Sunny, high 10°, low 0°, 10% chance/)).toHaveLength(7);
  });

  test('shows −0.3 °C as 0° as soon as °C is selected', async () => {
    await openWeather({ tempC: -0.3 });

    await pressControl('radio', '°C');

    expect(screen.getByLabelText('Currently 0°C, Partly cloudy')).toBeOnTheScreen();
  });

  test('never shows a missing value as 0', async () => {
    await openWeather({ humidity: null, days: [buildWeatherDay({ highC: null, precipPct: null })] });

    expect(screen.getByLabelText('Humidity not reported')).toBeOnTheScreen();
    expect(screen.getByLabelText('Today, Sunny, low 32°')).toBeOnTheScreen();
  });

  test("does not label yesterday's row Today after midnight", async () => {
    const days = [
      buildWeatherDay({ date: '2026-12-02', condition: 'Rain' }),
      buildWeatherDay({ date: '2026-12-03', condition: 'Snow' }),
    ];
    const phone = await openWeather({ fetchedAt: '2026-12-02T23:50:00-05:00', days }, '2026-12-02T23:50');

    await phone.resumeAt('2026-12-03T00:10');

    expect(screen.getByLabelText(/^Yesterday, Rain/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Today, Snow/)).toBeOnTheScreen();
  });

  test('labels sample weather', async () => {
    await openWeather({ isSample: true });

    expect(screen.getByText(/^Sample · /)).toBeOnTheScreen();
  });

  test('makes the status bar light only while its tab is focused', async () => {
    await openWeather();
    expect(listStatusBarStyles()).toEqual(['dark', 'light']);

    await pressControl('tab', 'Info');

    expect(listStatusBarStyles()).toEqual(['dark']);
  });
});

describe('alerts', () => {
  test("opens an alert's instruction", async () => {
    await openWeather({ alerts: [buildWeatherAlert()] });

    await pressButton('Wind Advisory, Until 10 PM');

    expect(screen.getByText('Secure outdoor objects.')).toBeOnTheScreen();
  });

  test('removes an alert that expires while the screen is open', async () => {
    await openWeather({ alerts: [buildWeatherAlert({ endsAt: '2026-12-02T13:31:00-05:00' })] });
    expect(screen.getByText('Wind Advisory')).toBeOnTheScreen();

    await advanceTime(60_000);

    expect(screen.queryByText('Wind Advisory')).toBeNull();
  });
});

describe('cache', () => {
  test.each([
    { time: '13:59', expectedRequestCount: 1 },
    { time: '14:00', expectedRequestCount: 2 },
    { time: '13:00', expectedRequestCount: 2 },
  ])('has made $expectedRequestCount requests at $time for a snapshot from 13:30', async (row) => {
    const phone = await openWeather({}, '2026-12-02T13:40');

    await phone.resumeAt(`2026-12-02T${row.time}`);

    expect(phone.backend.countRequests('/v1/weather')).toBe(row.expectedRequestCount);
  });

  test('shows the true age of a stale snapshot from the backend, without requesting it again', async () => {
    const phone = await openWeather({}, '2026-12-02T16:30');

    await advanceTime(60_000);

    expect(screen.getByText('Updated 3 h ago')).toBeOnTheScreen();
    expect(phone.backend.countRequests('/v1/weather')).toBe(1);
  });

  test.each([
    { time: '13:29', expectedText: 'Offline · Updated 23 h ago' },
    { time: '13:31', expectedText: 'Weather unavailable' },
  ])('shows "$expectedText" offline at $time on the next day', async ({ time, expectedText }) => {
    const phone = await openWeather();
    await phone.setOnline(false);

    phone.setTime(`2026-12-03T${time}`);
    await phone.launchApp('/weather');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test.each(NETWORK_FAULTS)('keeps the snapshot, with its age, after the fault "%s"', async (fault) => {
    const phone = await openWeather();
    phone.backend.fault = fault;

    await phone.resumeAt('2026-12-02T14:15');
    await advanceTime(10_000);

    expect(screen.getByLabelText('Currently 46°F, Partly cloudy')).toBeOnTheScreen();
    expect(screen.getByText('Couldn’t refresh · Updated 45 min ago')).toBeOnTheScreen();
  });

  test('recovers from "Weather unavailable" with Try again', async () => {
    const phone = await launchApp({ url: '/weather', time: '2026-12-02T13:30' });
    phone.backend.setHandler('/v1/weather', () => buildJsonResponse(buildWeatherSnapshot()));

    await pressButton('Try again');

    expect(screen.getByLabelText('Currently 46°F, Partly cloudy')).toBeOnTheScreen();
  });
});
