import { getFootprintsPath, getGraphPath, MAP_INFO_PATH } from '@campus-helper/core/api/map';
import type { FastifyInstance } from 'fastify';
import { ApiError } from '../api-error';
import { sendStaticBody } from '../static-body';
import { parseTileParameters, type TileParameters } from '../tiles/tile-request';
import type { CampusMap } from './campus-map';
import type { MapStore } from './map-store';

const IMMUTABLE = 'public, max-age=31536000, immutable';

interface VersionParameters {
  mapVersion: string;
}

export function registerMapRoutes(server: FastifyInstance, mapStore: MapStore): void {
  function getMapOfVersion({ mapVersion }: VersionParameters): CampusMap {
    const map = mapStore.getMap();
    if (mapVersion === map.mapVersion) return map;
    const message = `mapVersion must be the current "${map.mapVersion}"; received ${JSON.stringify(mapVersion)}`;
    throw new ApiError(404, 'map_version_outdated', message);
  }

  server.get(MAP_INFO_PATH, (_request, reply) => {
    const map = mapStore.getMap();
    map.prepareOfflineTiles();
    return reply.header('cache-control', 'public, no-cache').send(map.getInfo());
  });

  server.get<{ Params: VersionParameters }>(getGraphPath(':mapVersion'), (request, reply) => {
    const { graphBody } = getMapOfVersion(request.params);
    reply.type('application/octet-stream').header('cache-control', IMMUTABLE);
    return sendStaticBody(request, reply, graphBody);
  });

  server.get<{ Params: VersionParameters }>(getFootprintsPath(':mapVersion'), (request, reply) => {
    const { footprintsBody } = getMapOfVersion(request.params);
    reply.type('application/json').header('cache-control', IMMUTABLE);
    return sendStaticBody(request, reply, footprintsBody);
  });

  server.get<{ Params: VersionParameters & TileParameters }>(
    `${MAP_INFO_PATH}/:mapVersion/tiles/:theme/:z/:x/:y.png`,
    { config: { rateLimit: false } },
    async (request, reply) => {
      const map = mapStore.getMap();
      const png = await map.getTile(parseTileParameters(request.params));
      // A map that is open during an update keeps working, but no cache may store a new tile under the old version.
      const cacheControl = request.params.mapVersion === map.mapVersion ? IMMUTABLE : 'no-store';
      return reply.type('image/png').header('cache-control', cacheControl).send(png);
    },
  );
}
