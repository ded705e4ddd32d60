import { weatherSnapshotSchema } from '@campus-helper/core/api/weather';
import type { WeatherService } from '../adapters/services';
import type { HttpClient } from './http-client';

export function createHttpWeatherService(client: HttpClient): WeatherService {
  return { fetchWeather: () => client.getJson('/v1/weather', weatherSnapshotSchema) };
}
