import { MARKER_SIZE } from '@campus-helper/core/geo/tiles';
import { COLORS, type ColorSchemeName } from './tokens';

export const MARKER_KINDS = ['dot', 'start', 'position', 'pin'] as const;

export type MarkerKind = (typeof MARKER_KINDS)[number];

/** The size of each marker's image in points, and the distance from its top edge to the point that it marks. */
export const MARKER_SHAPES = {
  dot: { width: MARKER_SIZE, height: MARKER_SIZE, anchorY: MARKER_SIZE / 2 },
  start: { width: 20, height: 20, anchorY: 10 },
  pin: { width: 36, height: 46, anchorY: 44 },
  position: { width: 44, height: 44, anchorY: 22 },
};

export const MAP_LINE_WIDTHS = { route: 6, routeCasing: 10, straight: 3, footprint: 1.5 };
export const STRAIGHT_LINE_DASHES = [2, 8];

export function getMapColors(scheme: ColorSchemeName) {
  const { accent, surface } = COLORS[scheme];
  // The fill is translucent, because the tile below it carries the building's name.
  return { line: accent, lineCasing: surface, footprintFill: `${accent}1F` };
}
