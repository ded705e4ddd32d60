import type { MapTheme } from '@campus-helper/core/api/map';
import type { TileCoordinates } from '@campus-helper/core/geo/tiles';
import type { AreaKind, LineKind } from '../map/feature-kinds';
import { padBox, type Box } from '../map/plane-geometry';

// Lengths in this directory are in points, as on the phone's screen, unless their name says otherwise.

export const MIN_ZOOM = 13;
export const MAX_ZOOM = 19;
export const TILE_SIZE = 256;
export const TILE_SIZE_PX = 512;

const LIGHT_COLORS = {
  land: '#F1EEE8',
  farmland: '#E8EBD6',
  green: '#DAE8CE',
  wood: '#CDE0BF',
  pitch: '#C9E0BC',
  pitchOutline: '#EEF5E7',
  track: '#EEDFCF',
  parking: '#E9E5DE',
  water: '#BBDAEC',
  waterOutline: '#A6CCE3',
  plaza: '#F9F7F3',
  building: '#DFD8CD',
  buildingOutline: '#CBC2B4',
  road: '#FFFFFF',
  roadOutline: '#DDD6CB',
  highway: '#FBF0D5',
  highwayOutline: '#E6D5AB',
  path: '#FFFFFF',
  pathOutline: '#E0DCD0',
  stairs: '#B5AB9B',
  railway: '#CBC2B4',
  buildingLabel: '#5E574E',
  roadLabel: '#70695F',
  greenLabel: '#42683A',
  waterLabel: '#2A5E80',
  halo: '#F8F6F2',
};

type ColorName = keyof typeof LIGHT_COLORS;

const DARK_COLORS: Record<ColorName, string> = {
  land: '#1B1A19',
  farmland: '#20231B',
  green: '#1E2A20',
  wood: '#1C2F21',
  pitch: '#243728',
  pitchOutline: '#364D3A',
  track: '#32281F',
  parking: '#232220',
  water: '#1B2F3D',
  waterOutline: '#244054',
  plaza: '#282624',
  building: '#35312D',
  buildingOutline: '#47423C',
  road: '#3A3734',
  roadOutline: '#1B1A19',
  highway: '#4D4536',
  highwayOutline: '#1B1A19',
  path: '#4B4741',
  pathOutline: '#1B1A19',
  stairs: '#8A8379',
  railway: '#47423C',
  buildingLabel: '#B9B2A9',
  roadLabel: '#A9A29A',
  greenLabel: '#8FB58C',
  waterLabel: '#86B4D1',
  halo: '#1B1A19',
};

export const COLORS: Record<MapTheme, Record<ColorName, string>> = { light: LIGHT_COLORS, dark: DARK_COLORS };

interface AreaLayer {
  type: 'area';
  kinds: AreaKind[];
}

export interface LineLayer {
  type: 'line';
  kind: LineKind;
  color: ColorName;
  /** The width at `REFERENCE_ZOOM`. */
  width: number;
  /** Added to the width at every zoom, so that the layer shows on both sides of a later one. */
  extraWidth?: number;
  /** The lengths of a dash and a gap, as multiples of the width. */
  dashPattern?: [number, number];
  minZoom?: number;
}

/** An area is filled with the color that is named like its kind. */
export const AREA_OUTLINES: Partial<Record<AreaKind, { color: ColorName; width: number; minZoom: number }>> = {
  building: { color: 'buildingOutline', width: 0.8, minZoom: 16 },
  pitch: { color: 'pitchOutline', width: 1, minZoom: 16 },
  water: { color: 'waterOutline', width: 0.8, minZoom: 15 },
};

const HIGHWAY = { type: 'line', kind: 'highway', width: 13 } as const;
const MAIN_ROAD = { type: 'line', kind: 'mainRoad', width: 11 } as const;
const STREET = { type: 'line', kind: 'street', width: 8 } as const;
const SERVICE_ROAD = { type: 'line', kind: 'serviceRoad', width: 4.6, minZoom: 15 } as const;
const DRIVEWAY = { type: 'line', kind: 'driveway', width: 3, minZoom: 16 } as const;
const PATH = { type: 'line', kind: 'path', width: 1.9, minZoom: 15 } as const;

/** From bottom to top. Within an area layer, smaller areas cover larger ones. */
export const LAYERS: (AreaLayer | LineLayer)[] = [
  { type: 'area', kinds: ['farmland', 'green', 'wood', 'parking', 'track', 'pitch', 'water', 'plaza'] },
  { type: 'line', kind: 'stream', color: 'water', width: 3 },
  { type: 'line', kind: 'railway', color: 'railway', width: 1.5 },
  { ...PATH, color: 'pathOutline', extraWidth: 1, minZoom: 18 },
  { ...DRIVEWAY, color: 'roadOutline', extraWidth: 1, minZoom: 18 },
  { ...SERVICE_ROAD, color: 'roadOutline', extraWidth: 1, minZoom: 17 },
  { ...STREET, color: 'roadOutline', extraWidth: 1, minZoom: 15 },
  { ...MAIN_ROAD, color: 'roadOutline', extraWidth: 1 },
  { ...HIGHWAY, color: 'highwayOutline', extraWidth: 1 },
  { ...PATH, color: 'path' },
  { ...DRIVEWAY, color: 'road' },
  { ...SERVICE_ROAD, color: 'road' },
  { ...STREET, color: 'road' },
  { ...MAIN_ROAD, color: 'road' },
  { ...HIGHWAY, color: 'highway' },
  { ...PATH, kind: 'stairs', color: 'path' },
  { type: 'line', kind: 'stairs', color: 'stairs', width: 2.4, dashPattern: [0.28, 0.36], minZoom: 17 },
  { type: 'area', kinds: ['building'] },
];

export const TEXT_STYLES = {
  building: { font: '11px InterSemiBold', lineHeight: 13, color: 'buildingLabel' },
  road: { font: '10px InterMedium', lineHeight: 11, color: 'roadLabel' },
  green: { font: '11px InterMediumItalic', lineHeight: 13, color: 'greenLabel' },
  water: { font: '11px InterMediumItalic', lineHeight: 13, color: 'waterLabel' },
} satisfies Record<string, { font: string; lineHeight: number; color: ColorName }>;

export type TextStyleName = keyof typeof TEXT_STYLES;

const REFERENCE_ZOOM = 17;
/** Below 2, so that lines stay visible when zoomed out and do not dominate when zoomed in. */
const WIDTH_FACTOR_PER_ZOOM = 1.65;

export function getLineWidth({ width, extraWidth = 0 }: LineLayer, zoom: number): number {
  return width * WIDTH_FACTOR_PER_ZOOM ** (zoom - REFERENCE_ZOOM) + extraWidth;
}

/** Returns the side of the whole world at `zoom`, which converts world coordinates to points. */
export function getWorldSize(zoom: number): number {
  return TILE_SIZE * 2 ** zoom;
}

/** Returns the tile and `margin` points around it, in world coordinates. */
export function getTileBox({ z, x, y }: TileCoordinates, margin: number): Box {
  const size = 1 / 2 ** z;
  return padBox(
    { minX: x * size, minY: y * size, maxX: (x + 1) * size, maxY: (y + 1) * size },
    margin / getWorldSize(z),
  );
}

/** Part of `mapVersion`. Raise `revision` with every change to the look of tiles that these tables do not show. */
export const STYLE_FINGERPRINT = JSON.stringify({ revision: 2, COLORS, AREA_OUTLINES, LAYERS, TEXT_STYLES });
