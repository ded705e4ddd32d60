import { ApiError } from '../api-error';
import { createProviderContext } from '../providers/provider-context';
import { registerSharedJsonRoute, type RegisterProviderEndpoint } from '../providers/provider-endpoint';
import { createWeatherSource } from './weather-source';

export const registerWeatherEndpoint: RegisterProviderEndpoint = (server, contentStore, config) => {
  const source = createWeatherSource(
    {
      getCampus: () => contentStore.getContent().campus,
      nwsBaseUrl: config.nwsBaseUrl ?? 'https://api.weather.gov',
      weatherBugBaseUrl: config.weatherBugBaseUrl ?? 'https://earthnetworks.azure-api.net',
      weatherBugApiKey: config.weatherBugApiKey,
    },
    createProviderContext(server.log),
  );

  registerSharedJsonRoute(server, '/v1/weather', async () => {
    const snapshot = await source.getSnapshot();
    if (snapshot) return snapshot;
    throw new ApiError(503, 'weather_unavailable', 'No provider has returned a forecast in the last 24 hours.');
  });
  return source;
};
