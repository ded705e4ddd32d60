export type OsmTags = Record<string, string>;

export interface OsmNode {
  id: number;
  lat: number;
  lon: number;
  /** Absent on the many nodes that only shape a way. */
  tags?: OsmTags;
}

export interface OsmWay {
  id: number;
  /** A way that the edge of an extract cuts off lists ids that `OsmData.nodes` lacks. */
  nodeIds: number[];
  tags: OsmTags;
}

export interface OsmRelation {
  id: number;
  members: { type: 'node' | 'way' | 'relation'; ref: number; role: string }[];
  tags: OsmTags;
}

/** The elements of an OpenStreetMap extract, independent of its file format. */
export interface OsmData {
  nodes: Map<number, OsmNode>;
  ways: OsmWay[];
  relations: OsmRelation[];
}
