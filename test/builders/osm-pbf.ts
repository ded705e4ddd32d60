import { deflateSync } from 'node:zlib';
import type { OsmData, OsmNode, OsmRelation, OsmTags, OsmWay } from '@campus-helper/core/osm/osm-data';
import Pbf from 'pbf';

// The field numbers are those of fileformat.proto and osmformat.proto in the OSM PBF specification.

const ELEMENTS_PER_BLOCK = 8000;
const UNITS_PER_DEGREE = 1e7;
const MEMBER_TYPES = ['node', 'way', 'relation'];

type GetStringId = (text: string) => number;

function encodeMessage(writeFields: (pbf: Pbf) => void): Uint8Array {
  const pbf = new Pbf();
  writeFields(pbf);
  return pbf.finish();
}

export function encodeFileBlock(type: 'OSMHeader' | 'OSMData', data: Uint8Array): Buffer {
  const blob = encodeMessage((pbf) => {
    pbf.writeVarintField(2, data.length);
    pbf.writeBytesField(3, deflateSync(data));
  });
  const header = encodeMessage((pbf) => {
    pbf.writeStringField(1, type);
    pbf.writeVarintField(3, blob.length);
  });
  const headerLength = Buffer.alloc(4);
  headerLength.writeUInt32BE(header.length);
  return Buffer.concat([headerLength, header, blob]);
}

function encodeDataBlocks<Element>(
  elements: Element[],
  writeGroup: (pbf: Pbf, elements: Element[], getStringId: GetStringId) => void,
): Buffer[] {
  return Array.from({ length: Math.ceil(elements.length / ELEMENTS_PER_BLOCK) }, (_, index) => {
    const stringIds = new Map([['', 0]]);
    const getStringId = (text: string) => stringIds.get(text) ?? stringIds.set(text, stringIds.size).size - 1;
    const blockElements = elements.slice(index * ELEMENTS_PER_BLOCK, (index + 1) * ELEMENTS_PER_BLOCK);
    const group = encodeMessage((pbf) => writeGroup(pbf, blockElements, getStringId));
    const stringTable = encodeMessage((pbf) => stringIds.forEach((_id, text) => pbf.writeStringField(1, text)));
    const block = encodeMessage((pbf) => {
      pbf.writeBytesField(1, stringTable);
      pbf.writeBytesField(2, group);
    });
    return encodeFileBlock('OSMData', block);
  });
}

function writeDeltas(pbf: Pbf, field: number, values: number[]): void {
  pbf.writePackedSVarint(
    field,
    values.map((value, index) => value - (values[index - 1] ?? 0)),
  );
}

function writeIdAndTags(pbf: Pbf, { id, tags }: { id: number; tags: OsmTags }, getStringId: GetStringId): void {
  pbf.writeVarintField(1, id);
  pbf.writePackedVarint(2, Object.keys(tags).map(getStringId));
  pbf.writePackedVarint(3, Object.values(tags).map(getStringId));
}

function writeNodes(group: Pbf, nodes: OsmNode[], getStringId: GetStringId): void {
  const denseNodes = encodeMessage((pbf) => {
    writeDeltas(
      pbf,
      1,
      nodes.map((node) => node.id),
    );
    writeDeltas(
      pbf,
      8,
      nodes.map((node) => Math.round(node.lat * UNITS_PER_DEGREE)),
    );
    writeDeltas(
      pbf,
      9,
      nodes.map((node) => Math.round(node.lon * UNITS_PER_DEGREE)),
    );
    pbf.writePackedVarint(
      10,
      nodes.flatMap(({ tags = {} }) => [...Object.entries(tags).flat().map(getStringId), 0]),
    );
  });
  group.writeBytesField(2, denseNodes);
}

function writeWays(group: Pbf, ways: OsmWay[], getStringId: GetStringId): void {
  for (const way of ways) {
    const message = encodeMessage((pbf) => {
      writeIdAndTags(pbf, way, getStringId);
      writeDeltas(pbf, 8, way.nodeIds);
    });
    group.writeBytesField(3, message);
  }
}

function writeRelations(group: Pbf, relations: OsmRelation[], getStringId: GetStringId): void {
  for (const relation of relations) {
    const { members } = relation;
    const message = encodeMessage((pbf) => {
      writeIdAndTags(pbf, relation, getStringId);
      pbf.writePackedVarint(
        8,
        members.map((member) => getStringId(member.role)),
      );
      writeDeltas(
        pbf,
        9,
        members.map((member) => member.ref),
      );
      pbf.writePackedVarint(
        10,
        members.map((member) => MEMBER_TYPES.indexOf(member.type)),
      );
    });
    group.writeBytesField(4, message);
  }
}

/** Returns the contents of a `map.osm.pbf` file. */
export function encodeOsmPbf({ nodes, ways, relations }: OsmData): Buffer {
  const header = encodeMessage((pbf) =>
    ['OsmSchema-V0.6', 'DenseNodes'].forEach((name) => pbf.writeStringField(4, name)),
  );
  return Buffer.concat([
    encodeFileBlock('OSMHeader', header),
    ...encodeDataBlocks([...nodes.values()], writeNodes),
    ...encodeDataBlocks(ways, writeWays),
    ...encodeDataBlocks(relations, writeRelations),
  ]);
}
