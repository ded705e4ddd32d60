import type { Footprint } from '@campus-helper/core/api/map';
import type { Coordinates } from '@campus-helper/core/geo/coordinates';
import type { Position } from '@campus-helper/core/geo/plane';
import type { ComponentType } from 'react';

/** At zoom 0 the world is this many points wide, and it doubles with each level. */
export const WORLD_SIZE_AT_ZOOM_0 = 256;

export interface MapCamera {
  /** Shown in the middle of the area between the insets. */
  center: Coordinates;
  zoom: number;
}

/** The heights in points of what covers the map. */
export interface MapInsets {
  top: number;
  bottom: number;
}

export interface TileLayer {
  /** A URL with the `{z}`, `{x}` and `{y}` placeholders. */
  urlTemplate: string;
  /** When set, the layer reads only the files `{z}/{x}/{y}` in this directory of `OfflineMapFiles`. */
  directoryUri: string | null;
  /** Tiles of higher zoom levels are scaled up from this one. */
  maxNativeZoom: number;
  tileSizePx: number;
}

export interface BuildingMarker extends Coordinates {
  id: string;
}

/** What is drawn over the base map. */
export interface MapOverlays {
  footprint?: Footprint | null;
  routeLine?: Position[] | null;
  /** Drawn dashed, in the absence of a route. */
  straightLine?: Position[] | null;
  start?: Coordinates | null;
  pin?: Coordinates | null;
  userPosition?: Coordinates | null;
}

export interface MapViewProps extends MapOverlays {
  /** The map moves to each new object, and otherwise stays where the user leaves it. */
  camera: MapCamera;
  size: { width: number; height: number };
  insets: MapInsets;
  zoomRange: { min: number; max: number };
  /** Bottom first. A lower layer shows wherever the one above has no tile. */
  tileLayers: TileLayer[];
  buildings: BuildingMarker[];
  onReady: () => void;
  /** Reports a tap, also on a marker. */
  onPress?: (coordinates: Coordinates) => void;
  /** The user is dragging or pinching the map. */
  onPan?: () => void;
}

/** A north-up map that fills its parent. */
export type MapViewComponent = ComponentType<MapViewProps>;
