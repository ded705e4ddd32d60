import { pipeline } from 'node:stream/promises';
import { inflateSync } from 'node:zlib';
import type { OsmData, OsmRelation, OsmTags } from '@campus-helper/core/osm/osm-data';
import { OSMTransform, parse } from 'osm-pbf-parser-node';
import { OsmCollector } from './osm-collector';

/** The PBF format's own limit for one uncompressed block. */
const MAX_BLOCK_BYTES = 32 * 1024 * 1024;

/** The documented shape of the parser's elements, which its type declarations leave as `object`. */
type PbfElement = { id: number; tags?: OsmTags } & (
  | { type: 'node'; lat: number; lon: number }
  | { type: 'way'; refs: number[] }
  | { type: 'relation'; members: OsmRelation['members'] }
);

export async function parseOsmPbf(bytes: Uint8Array): Promise<OsmData> {
  const collector = new OsmCollector();
  // OSMTransform throws from write(). An iterable source turns that into a rejection; a file stream would not.
  await pipeline([bytes], new OSMTransform({ writeRaw: true }), async (blocks: AsyncIterable<unknown>) => {
    for await (const block of blocks) {
      const isHeaderBlock = Array.isArray(block);
      if (isHeaderBlock) continue;
      // Inflating here instead of in OSMTransform bounds the size of the result.
      const inflatedBlock = inflateSync(block as Uint8Array, { maxOutputLength: MAX_BLOCK_BYTES });
      for (const element of parse(inflatedBlock, {}) as PbfElement[]) addElement(collector, element);
    }
  });
  return collector.data;
}

function addElement(collector: OsmCollector, element: PbfElement): void {
  const { id, tags } = element;
  switch (element.type) {
    case 'node':
      return collector.addNode({ id, lat: element.lat, lon: element.lon, tags });
    case 'way':
      return collector.addWay({ id, nodeIds: element.refs, tags: tags ?? {} });
    case 'relation':
      return collector.addRelation({ id, members: element.members, tags: tags ?? {} });
  }
}
