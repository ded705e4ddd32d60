import { MARKER_SHAPES, type MarkerKind } from '../../../../apps/mobile/src/ui/map-style';
import { COLORS, type Colors, type ColorSchemeName } from '../../../../apps/mobile/src/ui/tokens';

const POSITION_COLOR = '#2F7DE1';
const PIN_PATH = 'M18 44C13 36 3 28.5 3 17a15 15 0 0 1 30 0c0 11.5-10 19-15 27z';

const MARKER_BODIES: Record<MarkerKind, (colors: Colors) => string> = {
  dot: ({ textSecondary, surface }) =>
    `<circle cx="4" cy="4" r="3.4" fill="${textSecondary}" stroke="${surface}" stroke-width="1.2"/>`,
  start: ({ text, surface }) => `<circle cx="10" cy="10" r="7" fill="${surface}" stroke="${text}" stroke-width="4"/>`,
  pin: ({ accent, surface }) =>
    `<path d="${PIN_PATH}" fill="${accent}" stroke="${surface}" stroke-width="2.5" stroke-linejoin="round"/>` +
    `<circle cx="18" cy="17" r="5.5" fill="${surface}"/>`,
  position: () =>
    `<circle cx="22" cy="22" r="22" fill="${POSITION_COLOR}" fill-opacity="0.2"/>` +
    `<circle cx="22" cy="22" r="8.5" fill="${POSITION_COLOR}" stroke="#FFFFFF" stroke-width="3"/>`,
};

/** The preview shows this drawing as it is, and the phone shows a PNG file made from it. */
export function drawMarkerSvg(kind: MarkerKind, scheme: ColorSchemeName): string {
  const { width, height } = MARKER_SHAPES[kind];
  const body = MARKER_BODIES[kind](COLORS[scheme]);
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${body}</svg>`;
}
