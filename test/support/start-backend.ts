import { parseConfig } from '../../apps/server/src/config';
import { startServer, type ProviderEndpoints } from '../../apps/server/src/start-server';
import { createBackendEnvironment, type BackendEnvironment, type BackendOptions } from './backend-environment';

export interface Backend extends Pick<BackendEnvironment, 'campusDirectory' | 'content' | 'publishContent'> {
  url: string;
  stop(): Promise<void>;
}

/** Starts the real backend in this process, on a free loopback port and a temporary copy of a campus. */
export async function startBackend(
  options: BackendOptions = {},
  providerEndpoints?: ProviderEndpoints,
): Promise<Backend> {
  const { variables, dispose, ...campus } = await createBackendEnvironment(options);
  try {
    const config = parseConfig(variables);
    const server = await startServer(config, providerEndpoints);
    return { ...campus, url: server.url, stop: () => server.close().finally(dispose) };
  } catch (error) {
    await dispose();
    throw error;
  }
}
