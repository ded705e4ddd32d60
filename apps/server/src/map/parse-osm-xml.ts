import type { OsmData, OsmRelation, OsmTags } from '@campus-helper/core/osm/osm-data';
import { SaxesParser, type SaxesTagPlain } from 'saxes';
import { OsmCollector } from './osm-collector';

/** The children of the node, way or relation that the parser is inside. */
interface ElementChildren {
  tags?: OsmTags;
  nodeIds: number[];
  members: OsmRelation['members'];
}

/** Parses OSM XML as openstreetmap.org, Overpass and JOSM write it. */
export function parseOsmXml(bytes: Uint8Array): OsmData {
  const collector = new OsmCollector();
  const parser = new SaxesParser();
  let children: ElementChildren = { nodeIds: [], members: [] };

  function readNumber({ name, attributes }: SaxesTagPlain, attribute: string): number {
    const text = attributes[attribute] ?? '';
    if (text.trim() === '' || !Number.isFinite(Number(text))) {
      throw parser.makeError(`${attribute} of <${name}> must be a number; received "${text}"`);
    }
    return Number(text);
  }

  function addElement(xmlTag: SaxesTagPlain): void {
    const id = readNumber(xmlTag, 'id');
    const { tags, nodeIds, members } = children;
    if (xmlTag.name === 'node') {
      collector.addNode({ id, lat: readNumber(xmlTag, 'lat'), lon: readNumber(xmlTag, 'lon'), tags });
    } else if (xmlTag.name === 'way') {
      collector.addWay({ id, nodeIds, tags: tags ?? {} });
    } else {
      collector.addRelation({ id, members, tags: tags ?? {} });
    }
  }

  parser.on('opentag', (xmlTag) => {
    const { k: key, v: value = '', type, role = '' } = xmlTag.attributes;
    if (isElementType(xmlTag.name)) {
      children = { nodeIds: [], members: [] };
    } else if (xmlTag.name === 'tag' && key !== undefined) {
      (children.tags ??= {})[key] = value;
    } else if (xmlTag.name === 'nd' && 'ref' in xmlTag.attributes) {
      children.nodeIds.push(readNumber(xmlTag, 'ref'));
    } else if (xmlTag.name === 'member' && isElementType(type)) {
      children.members.push({ type, ref: readNumber(xmlTag, 'ref'), role });
    }
  });
  parser.on('closetag', (xmlTag) => {
    if (!isElementType(xmlTag.name)) return;
    if (!isDeleted(xmlTag)) addElement(xmlTag);
    children = { nodeIds: [], members: [] };
  });
  // When a query times out, Overpass ends the partial result normally and adds a <remark>.
  parser.on('text', (text) => {
    if (text.includes('runtime error:')) throw parser.makeError(`the export is incomplete: ${text.trim()}`);
  });

  parser.write(new TextDecoder('utf-8', { fatal: true }).decode(bytes)).close();
  return collector.data;
}

function isElementType(name: string | undefined): name is 'node' | 'way' | 'relation' {
  return name === 'node' || name === 'way' || name === 'relation';
}

/** JOSM keeps a deleted element in the file until the deletion is uploaded. */
function isDeleted({ attributes }: SaxesTagPlain): boolean {
  return attributes.action === 'delete' || attributes.visible === 'false';
}
