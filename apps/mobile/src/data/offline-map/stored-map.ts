import {
  mapInfoSchema,
  type Footprints,
  type MapInfo,
  type MapTheme,
  type ThemedTile,
} from '@campus-helper/core/api/map';
import { decodeGraph, GRAPH_FORMAT_VERSION } from '@campus-helper/core/routing/graph-format';
import { createRouter, type Router } from '@campus-helper/core/routing/router';
import { z } from 'zod';
import type { OfflineMapFiles } from '../../adapters/offline-map-files';

// Each map version has its own directory, which counts as a download only once it has a manifest.
const MANIFEST_FILE = 'manifest.json';
const FOOTPRINTS_FILE = 'footprints.json';
const GRAPH_FILE = 'graph';

/** A download whose graph this version of the app cannot decode fails the schema, and is downloaded again. */
const manifestSchema = z.object({ graphFormatVersion: z.literal(GRAPH_FORMAT_VERSION), mapInfo: mapInfoSchema });

export function getTileDirectory(mapVersion: string, theme: MapTheme): string {
  return `${mapVersion}/${theme}`;
}

/** react-native-maps reads `{z}/{x}/{y}`, without an extension. */
export function getTileFile(mapVersion: string, { theme, z, x, y }: ThemedTile): string {
  return `${getTileDirectory(mapVersion, theme)}/${z}/${x}/${y}`;
}

async function readJson(files: OfflineMapFiles, path: string): Promise<unknown> {
  return JSON.parse(new TextDecoder().decode(await files.readFile(path)));
}

function writeJson(files: OfflineMapFiles, path: string, value: unknown): Promise<void> {
  return files.writeFile(path, new TextEncoder().encode(JSON.stringify(value)));
}

/** Returns the description of a complete download, or null when there is none. */
export async function readStoredMap(files: OfflineMapFiles): Promise<MapInfo | null> {
  for (const directory of await files.listDirectories()) {
    const json = await readJson(files, `${directory}/${MANIFEST_FILE}`).catch(() => null);
    const manifest = manifestSchema.safeParse(json).data;
    if (manifest) return manifest.mapInfo;
  }
  return null;
}

export async function readStoredFootprints(files: OfflineMapFiles, mapVersion: string): Promise<Footprints> {
  // The footprints were validated before they were written.
  return (await readJson(files, `${mapVersion}/${FOOTPRINTS_FILE}`)) as Footprints;
}

export async function loadStoredRouter(files: OfflineMapFiles, mapVersion: string): Promise<Router> {
  return createRouter(decodeGraph(await files.readFile(`${mapVersion}/${GRAPH_FILE}`)));
}

/** Adds the remaining files to a directory that has all its tiles, which makes it a complete download. */
export async function commitStoredMap(
  files: OfflineMapFiles,
  { mapInfo, graph, footprints }: { mapInfo: MapInfo; graph: Uint8Array; footprints: Footprints },
): Promise<void> {
  const { mapVersion } = mapInfo;
  await files.writeFile(`${mapVersion}/${GRAPH_FILE}`, graph);
  await writeJson(files, `${mapVersion}/${FOOTPRINTS_FILE}`, footprints);
  await writeJson(files, `${mapVersion}/${MANIFEST_FILE}`, { graphFormatVersion: GRAPH_FORMAT_VERSION, mapInfo });
}

export async function deleteMapsExcept(files: OfflineMapFiles, keptVersions: (string | undefined)[]): Promise<void> {
  for (const directory of await files.listDirectories()) {
    if (!keptVersions.includes(directory)) await files.deleteDirectory(directory);
  }
}
