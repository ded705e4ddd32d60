import {
  footprintsSchema,
  getFootprintsPath,
  getGraphPath,
  getTilePath,
  getTilePathTemplate,
  MAP_INFO_PATH,
  mapInfoSchema,
} from '@campus-helper/core/api/map';
import { decodeGraph } from '@campus-helper/core/routing/graph-format';
import type { MapService } from '../adapters/services';
import type { HttpClient } from './http-client';

const FILE_REQUEST_OPTIONS = { timeoutMs: 30_000 };
const PNG_SIGNATURE = [0x89, 0x50, 0x4e, 0x47];

// A captive portal answers every request with status 200, so both readers check the body.
async function readTile(response: Response): Promise<Uint8Array> {
  const bytes = new Uint8Array(await response.arrayBuffer());
  if (PNG_SIGNATURE.every((byte, index) => bytes[index] === byte)) return bytes;
  throw new Error(`The tile must start with the PNG signature; received ${bytes.length} other bytes`);
}

async function readGraph(response: Response): Promise<Uint8Array> {
  const bytes = new Uint8Array(await response.arrayBuffer());
  decodeGraph(bytes);
  return bytes;
}

export function createHttpMapService(client: HttpClient): MapService {
  return {
    getTileUrlTemplate: (mapVersion, theme) => client.baseUrl + getTilePathTemplate(mapVersion, theme),
    fetchMapInfo: () => client.getJson(MAP_INFO_PATH, mapInfoSchema),
    fetchFootprints: (mapVersion) =>
      client.getJson(getFootprintsPath(mapVersion), footprintsSchema, FILE_REQUEST_OPTIONS),
    fetchGraph: (mapVersion) => client.get(getGraphPath(mapVersion), readGraph, FILE_REQUEST_OPTIONS),
    fetchTile: (mapVersion, tile) => client.get(getTilePath(mapVersion, tile), readTile, FILE_REQUEST_OPTIONS),
  };
}
