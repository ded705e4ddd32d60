import type { OsmData, OsmNode, OsmRelation, OsmWay } from '@campus-helper/core/osm/osm-data';

/** Caps the memory that a map file can take. A large campus with its town has about 100,000 elements. */
const MAX_ELEMENT_COUNT = 2_000_000;

/** Gathers a parser's elements into `OsmData`, and rejects those that no valid file contains. */
export class OsmCollector {
  readonly data: OsmData = { nodes: new Map(), ways: [], relations: [] };
  private elementCount = 0;

  addNode(node: OsmNode): void {
    this.countElement();
    if (!(Math.abs(node.lat) <= 90 && Math.abs(node.lon) <= 180)) {
      throw new Error(`node ${node.id} has invalid coordinates: lat ${node.lat}, lon ${node.lon}`);
    }
    this.data.nodes.set(node.id, node);
  }

  addWay(way: OsmWay): void {
    this.countElement();
    this.data.ways.push(way);
  }

  addRelation(relation: OsmRelation): void {
    this.countElement();
    this.data.relations.push(relation);
  }

  private countElement(): void {
    this.elementCount += 1;
    if (this.elementCount > MAX_ELEMENT_COUNT) {
      throw new Error(`the file has more than ${MAX_ELEMENT_COUNT} elements; export a smaller area`);
    }
  }
}
