import { existsSync } from 'node:fs';
import { join } from 'node:path';
import type { OsmData } from '@campus-helper/core/osm/osm-data';
import { readCampusFile } from '../campus-file';
import { parseOsmPbf } from './parse-osm-pbf';
import { parseOsmXml } from './parse-osm-xml';

const PBF_FORMAT = { fileName: 'map.osm.pbf', name: 'OpenStreetMap PBF', maxSizeMb: 16, parseBytes: parseOsmPbf };
const XML_FORMAT = { fileName: 'map.osm', name: 'OpenStreetMap XML', maxSizeMb: 128, parseBytes: parseOsmXml };
const MAP_FORMATS = [PBF_FORMAT, XML_FORMAT];

export const MAP_FILE_NAMES = MAP_FORMATS.map(({ fileName }) => fileName);

export interface MapFile {
  fileName: string;
  bytes: Uint8Array;
}

/** The message names the file and the cause, but not the directory: /health makes it public. */
export class MapFileError extends Error {
  override name = 'MapFileError';
}

/** Loads `map.osm.pbf` or `map.osm` from `campusDirectory`. Rejects with a `MapFileError`. */
export async function loadOsm(campusDirectory: string): Promise<OsmData> {
  return parseMapFile(await readMapFile(campusDirectory));
}

export async function readMapFile(campusDirectory: string): Promise<MapFile> {
  const [format, otherFormat] = MAP_FORMATS.filter(({ fileName }) => existsSync(join(campusDirectory, fileName)));
  if (!format) {
    throw new MapFileError(`no map file found; expected ${MAP_FILE_NAMES.join(' or ')}`);
  }
  if (otherFormat) {
    throw new MapFileError(`found both ${MAP_FILE_NAMES.join(' and ')}; remove the outdated one`);
  }

  const { fileName, maxSizeMb } = format;
  try {
    return { fileName, bytes: await readCampusFile(join(campusDirectory, fileName), maxSizeMb) };
  } catch (cause) {
    throw new MapFileError(`${fileName}: ${describeCause(cause)}`, { cause });
  }
}

export async function parseMapFile({ fileName, bytes }: MapFile): Promise<OsmData> {
  const format = fileName === PBF_FORMAT.fileName ? PBF_FORMAT : XML_FORMAT;
  let osm: OsmData;
  try {
    osm = await format.parseBytes(bytes);
  } catch (cause) {
    throw new MapFileError(`${fileName}: truncated or invalid ${format.name}: ${describeCause(cause)}`, { cause });
  }
  // A PBF file that ends between two blocks parses without an error, but its ways come after all its nodes.
  if (osm.nodes.size === 0 || osm.ways.length === 0) {
    const counts = `${osm.nodes.size} nodes and ${osm.ways.length} ways`;
    throw new MapFileError(`${fileName}: found ${counts}, but a map needs both; the file is truncated or is not a map`);
  }
  return osm;
}

function describeCause(cause: unknown): string {
  return cause instanceof Error ? cause.message : String(cause);
}
