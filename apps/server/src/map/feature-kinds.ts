import type { OsmTags } from '@campus-helper/core/osm/osm-data';

export type AreaKind = 'farmland' | 'green' | 'wood' | 'pitch' | 'track' | 'parking' | 'water' | 'plaza' | 'building';
export type LineKind =
  'stream' | 'railway' | 'stairs' | 'path' | 'driveway' | 'serviceRoad' | 'street' | 'mainRoad' | 'highway';

/** The tag values that select a kind, by tag key. `*` matches every value but `no`. The first matching rule wins. */
type KindRules<Kind> = [Kind, Record<string, string[]>][];

const AREA_RULES: KindRules<AreaKind> = [
  ['building', { building: ['*'] }],
  ['water', { natural: ['water'], landuse: ['reservoir', 'basin'], leisure: ['swimming_pool'], amenity: ['fountain'] }],
  ['pitch', { leisure: ['pitch'] }],
  ['track', { leisure: ['track', 'playground'], natural: ['sand', 'beach'] }],
  ['parking', { amenity: ['parking'] }],
  ['farmland', { landuse: ['farmland', 'vineyard'] }],
  ['wood', { natural: ['wood', 'scrub', 'wetland'], landuse: ['forest', 'orchard'] }],
  [
    'green',
    {
      landuse: ['grass', 'meadow', 'village_green', 'recreation_ground', 'cemetery', 'flowerbed', 'allotments'],
      leisure: ['park', 'garden', 'common', 'golf_course', 'dog_park', 'nature_reserve', 'stadium'],
      natural: ['grassland', 'heath'],
      place: ['islet'],
    },
  ],
];

const LINE_RULES: KindRules<LineKind> = [
  ['highway', { highway: ['motorway', 'trunk'] }],
  ['mainRoad', { highway: ['primary', 'secondary', 'tertiary'] }],
  ['street', { highway: ['residential', 'unclassified', 'living_street', 'busway', 'road'] }],
  ['street', { highway: ['motorway_link', 'trunk_link', 'primary_link', 'secondary_link', 'tertiary_link'] }],
  ['driveway', { service: ['driveway', 'parking_aisle', 'drive-through'] }],
  ['serviceRoad', { highway: ['service', 'pedestrian'] }],
  ['path', { highway: ['footway', 'path', 'cycleway', 'bridleway', 'track'] }],
  ['stairs', { highway: ['steps'] }],
  ['railway', { railway: ['rail', 'light_rail', 'tram'] }],
  ['stream', { waterway: ['river', 'stream', 'canal'] }],
];

/** Returns how a closed way or a multipolygon is filled, or undefined when it is not. */
export function getAreaKind(tags: OsmTags): AreaKind | undefined {
  if (isOutOfSight(tags)) return undefined;
  const isPavedArea = tags.highway !== undefined && (tags.area === 'yes' || tags.type === 'multipolygon');
  return findKind(AREA_RULES, tags) ?? (isPavedArea ? 'plaza' : undefined);
}

/** Returns how a way is stroked, or undefined when it is not. */
export function getLineKind(tags: OsmTags): LineKind | undefined {
  const isCulvert = tags.waterway !== undefined && hasTag(tags, 'tunnel');
  // A link only connects the routing network across a roadway or a plaza; there is no path on the ground.
  if (isOutOfSight(tags) || isCulvert || tags.footway === 'link' || tags.area === 'yes') return undefined;
  return findKind(LINE_RULES, tags);
}

function isOutOfSight(tags: OsmTags): boolean {
  return hasTag(tags, 'indoor') || tags.location === 'underground' || tags.parking === 'underground';
}

function findKind<Kind>(rules: KindRules<Kind>, tags: OsmTags): Kind | undefined {
  for (const [kind, valuesByKey] of rules) {
    for (const key in valuesByKey) {
      if (hasTag(tags, key) && valuesByKey[key]?.some((value) => value === '*' || value === tags[key])) return kind;
    }
  }
  return undefined;
}

function hasTag(tags: OsmTags, key: string): boolean {
  return tags[key] !== undefined && tags[key] !== 'no';
}
