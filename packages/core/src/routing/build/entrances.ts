import type { EntranceAccess } from '../../api/route';
import type { Building } from '../../content/schema';
import { toPosition } from '../../geo/plane';
import type { OsmNode, OsmTags } from '../../osm/osm-data';
import type { Entrance } from '../graph';
import type { Outline } from './outlines';

const UNUSABLE_ENTRANCES = ['no', 'emergency', 'exit', 'service', 'garage'];

function listContentEntrances({ entrances, entranceLat, entranceLon }: Building): Entrance[] {
  if (entrances?.length) {
    return entrances.map(({ stepFree, ...coordinates }) => ({
      position: toPosition(coordinates),
      access: stepFree == null ? 'unknown' : stepFree ? 'step-free' : 'steps',
    }));
  }
  if (entranceLat == null || entranceLon == null) return [];
  return [{ position: toPosition({ lat: entranceLat, lon: entranceLon }), access: 'unknown' }];
}

function getMapEntranceAccess({ wheelchair }: OsmTags): EntranceAccess {
  if (wheelchair === 'yes' || wheelchair === 'designated') return 'step-free';
  return wheelchair === 'no' ? 'steps' : 'unknown';
}

function listMapEntrances({ tags = {}, ...coordinates }: OsmNode): Entrance[] {
  const isUsable = tags.entrance && !UNUSABLE_ENTRANCES.includes(tags.entrance);
  if (!isUsable || tags.access === 'no' || tags.access === 'private') return [];
  return [{ position: toPosition(coordinates), access: getMapEntranceAccess(tags) }];
}

/** Returns the entrances in the content file or, without any, those on the building's footprint in the map. */
export function listEntrances(building: Building, footprint: Outline | undefined): Entrance[] {
  const contentEntrances = listContentEntrances(building);
  // A closed way lists its first node twice.
  return contentEntrances.length > 0 ? contentEntrances : [...new Set(footprint?.nodes)].flatMap(listMapEntrances);
}
