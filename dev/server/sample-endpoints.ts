import type { FastifyRequest } from 'fastify';
import { DateTime } from 'luxon';
import sharp from 'sharp';
import { z } from 'zod';
import type { Config } from '../../apps/server/src/config';
import type { ContentStore } from '../../apps/server/src/content/content-store';
import type { RegisterProviderEndpoint } from '../../apps/server/src/providers/provider-endpoint';
import type { ProviderEndpoints } from '../../apps/server/src/start-server';
import { buildSampleFeed } from './sample-feed';
import { SAMPLE_IMAGES } from './sample-images';
import { buildSampleWeather } from './sample-weather';

const IMAGE_PATH = '/samples';

const querySchema = z.object({ sampleTime: z.iso.datetime().optional().catch(undefined) });

/**
 * Returns the endpoints that serve samples in place of each provider that has no key in `config`. With `sampleTime`,
 * an ISO 8601 time that is campus time unless it has an offset, the samples are those of that time. The query parameter
 * `sampleTime`, which the preview sends when its clock is set, takes precedence.
 */
export function selectSampleEndpoints(
  config: Pick<Config, 'weatherBugApiKey' | 'xBearerToken'>,
  sampleTime?: string,
): ProviderEndpoints {
  if (sampleTime && !DateTime.fromISO(sampleTime).isValid) {
    throw new Error(`SAMPLE_TIME must be an ISO 8601 time such as 2026-12-02T13:35; received "${sampleTime}"`);
  }

  function getSampleTime(request: FastifyRequest, contentStore: ContentStore): DateTime {
    const time = querySchema.parse(request.query).sampleTime ?? sampleTime;
    const zone = contentStore.getContent().campus.timeZone;
    // A phone whose clock is slightly behind would treat a fetchedAt in its future as stale.
    return time ? DateTime.fromISO(time, { zone }) : DateTime.now().setZone(zone).minus({ seconds: 10 });
  }

  const registerWeather: RegisterProviderEndpoint = (server, contentStore) => {
    server.get('/v1/weather', (request) =>
      buildSampleWeather(contentStore.getContent().campus, getSampleTime(request, contentStore)),
    );
    return { listStatuses: () => [{ name: 'weather', state: 'sample' }] };
  };

  const registerFeed: RegisterProviderEndpoint = (server, contentStore) => {
    server.get('/v1/feed', (request) => {
      // The address that the client used is the one that it can reach, from a phone too.
      const imageBaseUrl = `${request.protocol}://${request.host}${IMAGE_PATH}`;
      return buildSampleFeed(
        contentStore.getContent().feedAccounts,
        getSampleTime(request, contentStore),
        imageBaseUrl,
      );
    });
    for (const [name, svg] of Object.entries(SAMPLE_IMAGES)) {
      server.get(`${IMAGE_PATH}/${name}.png`, async (_request, reply) => {
        const png = await sharp(Buffer.from(svg)).png().toBuffer();
        return reply.type('image/png').header('cache-control', 'public, max-age=3600').send(png);
      });
    }
    return { listStatuses: () => [{ name: 'feed', state: 'sample' }] };
  };

  return { ...(!config.weatherBugApiKey && { registerWeather }), ...(!config.xBearerToken && { registerFeed }) };
}
