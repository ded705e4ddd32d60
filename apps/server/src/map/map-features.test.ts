import type { OsmData, OsmTags } from '@campus-helper/core/osm/osm-data';
import { expect, test } from 'vitest';
import { buildFootprint, buildOsm, buildWay, parsePoints } from '../../../../test/builders/street-map';
import { extractFeatures } from './map-features';

const SQUARE = '0,0 50,0 50,50 0,50 0,0';

function extractKinds(tags: OsmTags): string[] {
  const { areas, lines } = extractFeatures(buildOsm({ ways: [{ tags, points: parsePoints(SQUARE) }] }));
  return [...areas, ...lines].map(({ kind }) => kind);
}

/** A building of two outer ways and a courtyard. */
function buildCourtyardBuilding(): OsmData {
  const lines = ['0,0 50,0 50,50', '0,0 0,50 50,50', '30,5 45,5 45,20 30,5'];
  const osm = buildOsm({ ways: lines.map((line) => ({ tags: {}, points: parsePoints(line) })) });
  const members = ['outer', 'outer', 'inner'].map((role, ref) => ({ type: 'way' as const, ref, role }));
  return { ...osm, relations: [{ id: 1, members, tags: { type: 'multipolygon', building: 'yes' } }] };
}

test.each([
  [{ building: 'dormitory', amenity: 'parking' }, ['building']],
  [{ building: 'no', leisure: 'park' }, ['green']],
  [{ natural: 'water' }, ['water']],
  [{ highway: 'pedestrian', area: 'yes' }, ['plaza']],
  [{ highway: 'footway' }, ['path']],
  [{ highway: 'steps' }, ['stairs']],
  [{ highway: 'service', service: 'parking_aisle' }, ['driveway']],
  [{ highway: 'footway', indoor: 'yes' }, []],
  [{ waterway: 'stream', tunnel: 'culvert' }, []],
  [{ highway: 'construction' }, []],
])('draws a closed way tagged %o as %o', (tags, expectedKinds) => {
  expect(extractKinds(tags)).toEqual(expectedKinds);
});

test('does not fill a running track that is mapped as an open line', () => {
  const osm = buildOsm({ ways: [{ tags: { leisure: 'track' }, points: parsePoints('0,0 50,0 50,50') }] });

  expect(extractFeatures(osm).areas).toEqual([]);
});

test('splits a path where the extract lacks a node', () => {
  const osm = buildOsm({ ways: [buildWay('0,0 10,0 20,0 30,0 40,0')] });
  osm.nodes.delete(3);

  expect(extractFeatures(osm).lines.map(({ points }) => points.length)).toEqual([2, 2]);
});

test('closes a footprint whose corner the extract lacks', () => {
  const osm = buildOsm({ ways: [buildFootprint('0,0 50,0 50,50 0,50')] });
  osm.nodes.delete(1);

  expect(extractFeatures(osm).areas.map(({ outline }) => outline.length)).toEqual([4]);
});

test('assembles a multipolygon with its courtyard', () => {
  const { areas } = extractFeatures(buildCourtyardBuilding());

  expect(areas).toMatchObject([{ kind: 'building', outline: { length: 5 }, holes: [{ length: 4 }] }]);
});

test('keeps the remaining part of a multipolygon that lacks a member', () => {
  const osm = buildCourtyardBuilding();
  osm.ways.splice(1, 1);

  expect(extractFeatures(osm).areas).toMatchObject([{ outline: { length: 4 }, holes: [{ length: 4 }] }]);
});
