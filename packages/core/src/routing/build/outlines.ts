import Flatbush from 'flatbush';
import { getBoundingBox } from '../../geo/line-index';
import { isInsideLines, toPosition, type Position } from '../../geo/plane';
import type { OsmData, OsmNode, OsmTags, OsmWay } from '../../osm/osm-data';

/** A building or a named area. A multipolygon has one line for each member way. */
export interface Outline {
  name: string | null;
  isBuilding: boolean;
  nodes: OsmNode[];
  lines: Position[][];
}

function isBuilding(tags: OsmTags): boolean {
  return tags.building !== undefined && tags.building !== 'no';
}

function isNamedArea(tags: OsmTags): boolean {
  return Boolean(tags.name && (tags.leisure || tags.natural || tags.place === 'square' || tags.amenity === 'parking'));
}

export function listOutlines(osm: OsmData): Outline[] {
  const outlines: Outline[] = [];

  function addOutline(tags: OsmTags, ways: OsmWay[]): void {
    const nodeLists = ways
      .map((way) => way.nodeIds.map((id) => osm.nodes.get(id)).filter((node) => node !== undefined))
      .filter((nodes) => nodes.length > 1);
    if (nodeLists.length === 0) return;
    outlines.push({
      name: tags.name?.trim() || null,
      isBuilding: isBuilding(tags),
      nodes: nodeLists.flat(),
      lines: nodeLists.map((nodes) => nodes.map(toPosition)),
    });
  }

  const hasOutline = ({ tags }: { tags: OsmTags }) => isBuilding(tags) || isNamedArea(tags);
  for (const way of osm.ways.filter(hasOutline)) addOutline(way.tags, [way]);

  const waysById = new Map(osm.ways.map((way) => [way.id, way]));
  for (const { tags, members } of osm.relations.filter(hasOutline)) {
    if (tags.type !== 'multipolygon') continue;
    const outerMembers = members.filter(({ type, role }) => type === 'way' && role !== 'inner');
    addOutline(
      tags,
      outerMembers.flatMap(({ ref }) => waysById.get(ref) ?? []),
    );
  }
  return outlines;
}

/** Returns a function that finds an outline around a position. */
export function createOutlineFinder(outlines: Outline[]): (position: Position) => Outline | undefined {
  // Flatbush rejects an empty index.
  if (outlines.length === 0) return () => undefined;
  const boxes = new Flatbush(outlines.length);
  for (const { lines } of outlines) boxes.add(...getBoundingBox(lines.flat()));
  boxes.finish();

  return (position) => {
    const [lat, lon] = position;
    const candidates = boxes.search(lon, lat, lon, lat).map((index) => outlines[index]);
    return candidates.find((outline) => outline && isInsideLines(position, outline.lines));
  };
}
