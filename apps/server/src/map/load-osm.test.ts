import { mkdir, mkdtemp, rm, truncate, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { OsmData } from '@campus-helper/core/osm/osm-data';
import fc from 'fast-check';
import { describe, expect, onTestFinished, test } from 'vitest';
import { encodeFileBlock, encodeOsmPbf } from '../../../../test/builders/osm-pbf';
import { loadOsm, MapFileError } from './load-osm';

const NODES_XML = `
  <node id="1" lat="40.001" lon="-78.001"><tag k="entrance" v="main"/></node>
  <node id="2" lat="40.002" lon="-78.002"/>`;
const WAY_XML = '<way id="10"><nd ref="1"/><nd ref="2"/><tag k="highway" v="footway"/></way>';
const RELATION_XML = `
  <relation id="20"><member type="way" ref="10" role="outer"/><tag k="type" v="multipolygon"/></relation>`;
const VALID_XML = wrapXml(NODES_XML + WAY_XML + RELATION_XML);

const VALID_OSM: OsmData = {
  nodes: new Map([
    [1, { id: 1, lat: 40.001, lon: -78.001, tags: { entrance: 'main' } }],
    [2, { id: 2, lat: 40.002, lon: -78.002 }],
  ]),
  ways: [{ id: 10, nodeIds: [1, 2], tags: { highway: 'footway' } }],
  relations: [{ id: 20, members: [{ type: 'way', ref: 10, role: 'outer' }], tags: { type: 'multipolygon' } }],
};
const VALID_PBF = encodeOsmPbf(VALID_OSM);

function wrapXml(elements: string): string {
  return `<?xml version="1.0" encoding="UTF-8"?>\n<osm version="0.6">${elements}</osm>`;
}

async function createCampusDirectory(files: Record<string, string | Uint8Array>): Promise<string> {
  const directory = await mkdtemp(join(tmpdir(), 'load-osm-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  for (const [fileName, data] of Object.entries(files)) await writeFile(join(directory, fileName), data);
  return directory;
}

async function loadFiles(files: Record<string, string | Uint8Array>) {
  return loadOsm(await createCampusDirectory(files));
}

describe('map.osm', () => {
  test('gives nodes, ways and relations with their tags', async () => {
    expect(await loadFiles({ 'map.osm': VALID_XML })).toEqual(VALID_OSM);
  });

  test('gives the same result with a byte order mark and CRLF line ends', async () => {
    const windowsXml = `\uFEFF${VALID_XML.replaceAll('\n', '\r\n')}`;

    expect(await loadFiles({ 'map.osm': windowsXml })).toEqual(await loadFiles({ 'map.osm': VALID_XML }));
  });

  test('keeps the ids of the nodes beyond the edge of the extract', async () => {
    const osm = await loadFiles({ 'map.osm': wrapXml(`${NODES_XML}<way id="10"><nd ref="1"/><nd ref="99"/></way>`) });

    expect(osm.ways[0]?.nodeIds).toEqual([1, 99]);
  });

  test('keeps the new elements of a JOSM file, whose ids are negative', async () => {
    const newElements = `<node id='-1' action='modify' lat='40' lon='-78'/><way id='-2'><nd ref='-1'/></way>`;

    expect((await loadFiles({ 'map.osm': wrapXml(newElements) })).ways).toEqual([{ id: -2, nodeIds: [-1], tags: {} }]);
  });

  test('drops the elements that JOSM marks as deleted', async () => {
    const deletedElements = `<node id='3' action='delete'/><way id='11' visible='false'><nd ref='1'/></way>`;

    const osm = await loadFiles({ 'map.osm': wrapXml(NODES_XML + WAY_XML + deletedElements) });

    expect([...osm.nodes.keys(), ...osm.ways.map(({ id }) => id)]).toEqual([1, 2, 10]);
  });

  test('is rejected when Overpass reports that the query was cut short', async () => {
    const xml = wrapXml(`${NODES_XML}${WAY_XML}<remark> runtime error: Query timed out </remark>`);

    await expect(loadFiles({ 'map.osm': xml })).rejects.toThrow('runtime error: Query timed out');
  });

  test.each([
    ['empty', '', /map\.osm: the file is empty/],
    ['truncated', VALID_XML.slice(0, -40), /map\.osm: truncated or invalid OpenStreetMap XML: .*unclosed tag/],
    ['an HTML page', '<html><body>Too many nodes</body></html>', /map\.osm: found 0 nodes and 0 ways/],
    ['missing a latitude', wrapXml('<node id="1" lon="2"/>'), /2:\d+: lat of <node> must be a number; received ""/],
    ['beyond the poles', wrapXml('<node id="1" lat="91" lon="2"/>'), /node 1 has invalid coordinates: lat 91/],
  ])('is rejected when it is %s', async (_description, xml, expectedMessage) => {
    await expect(loadFiles({ 'map.osm': xml })).rejects.toThrow(expectedMessage);
  });
});

describe('map.osm.pbf', () => {
  test('gives nodes, ways and relations with their tags', async () => {
    expect(await loadFiles({ 'map.osm.pbf': VALID_PBF })).toEqual(VALID_OSM);
  });

  test('is rejected when it is truncated at any byte of its nodes or ways', async () => {
    const bytes = encodeOsmPbf({ ...VALID_OSM, relations: [] });

    for (let length = 0; length < bytes.length; length++) {
      await expect(loadFiles({ 'map.osm.pbf': bytes.subarray(0, length) })).rejects.toThrow(/map\.osm\.pbf: /);
    }
  });

  test('is rejected when a block inflates beyond the limit of the format', async () => {
    const oversizedBlock = encodeFileBlock('OSMData', Buffer.alloc(33 * 1024 * 1024));

    await expect(loadFiles({ 'map.osm.pbf': Buffer.concat([VALID_PBF, oversizedBlock]) })).rejects.toThrow(
      /map\.osm\.pbf: .*larger than 33554432 bytes/,
    );
  });

  test('is rejected by its size when it is oversized', async () => {
    const directory = await createCampusDirectory({ 'map.osm.pbf': VALID_PBF });
    await truncate(join(directory, 'map.osm.pbf'), 500 * 1024 * 1024);

    await expect(loadOsm(directory)).rejects.toThrow('map.osm.pbf: the file has 500 MB and the limit is 16 MB');
  });
});

test('names both accepted files when there is no map file', async () => {
  await expect(loadFiles({})).rejects.toThrow('no map file found; expected map.osm.pbf or map.osm');
});

test('an unreadable map file is reported without its directory', async () => {
  const directory = await createCampusDirectory({});
  await mkdir(join(directory, 'map.osm'));

  await expect(loadOsm(directory)).rejects.toThrow(/^map\.osm: the path is not a regular file$/);
});

test('refuses to choose between two map files', async () => {
  await expect(loadFiles({ 'map.osm': VALID_XML, 'map.osm.pbf': VALID_PBF })).rejects.toThrow(
    'found both map.osm.pbf and map.osm',
  );
});

test.each([
  ['map.osm', Buffer.from(VALID_XML)],
  ['map.osm.pbf', VALID_PBF],
])('any damage to %s gives a map or an error that names the file', async (fileName, validBytes) => {
  const directory = await createCampusDirectory({});
  const path = join(directory, fileName);
  const offset = fc.nat(validBytes.length);

  await fc.assert(
    fc.asyncProperty(offset, fc.nat(8), fc.uint8Array({ maxLength: 8 }), async (start, removedLength, inserted) => {
      const parts = [validBytes.subarray(0, start), inserted, validBytes.subarray(start + removedLength)];
      await writeFile(path, Buffer.concat(parts));

      const isClearOutcome = await loadOsm(directory).then(
        ({ ways }) => ways.length > 0,
        (error: unknown) => error instanceof MapFileError && error.message.startsWith(`${fileName}: `),
      );

      expect(isClearOutcome).toBe(true);
    }),
    { numRuns: 300 },
  );
});
