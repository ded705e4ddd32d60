import { createWeatherSource } from '../../apps/server/src/weather/weather-source';
import { buildContent } from '../builders/content';
import { startNwsMock } from './nws-mock';
import { closeAfterTest, createProviderTestContext } from './provider-test-context';
import { startWeatherBugMock } from './weatherbug-mock';

/** Connects the real weather source to mocks of both providers, for the duration of the current test. */
export async function startWeatherFixture(options: { apiKey?: string; campusTime?: string } = {}) {
  const context = createProviderTestContext(options.campusTime);
  const nws = await closeAfterTest(startNwsMock(context.getNowMs));
  const weatherBug = await closeAfterTest(startWeatherBugMock(context.getNowMs));
  const source = createWeatherSource(
    {
      getCampus: () => ({ ...buildContent().campus, lat: 40.123_456, lon: -78 }),
      nwsBaseUrl: nws.url,
      weatherBugBaseUrl: weatherBug.url,
      weatherBugApiKey: options.apiKey,
    },
    context,
  );
  return { context, nws, weatherBug, source };
}
