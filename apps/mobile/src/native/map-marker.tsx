import { memo } from 'react';
import { Marker } from 'react-native-maps';
import { MARKER_SHAPES, type MarkerKind } from '../ui/map-style';
import { useColorSchemeName } from '../ui/theme';
import type { ColorSchemeName } from '../ui/tokens';
import darkDot from './map-markers/dot-dark.png';
import lightDot from './map-markers/dot-light.png';
import darkPin from './map-markers/pin-dark.png';
import lightPin from './map-markers/pin-light.png';
import darkPosition from './map-markers/position-dark.png';
import lightPosition from './map-markers/position-light.png';
import darkStart from './map-markers/start-dark.png';
import lightStart from './map-markers/start-light.png';

/** `npm run generate:markers` writes these images. */
const IMAGES: Record<ColorSchemeName, Record<MarkerKind, number>> = {
  light: { dot: lightDot, start: lightStart, position: lightPosition, pin: lightPin },
  dark: { dot: darkDot, start: darkStart, position: darkPosition, pin: darkPin },
};

const Z_INDEXES: Record<MarkerKind, number> = { dot: 1, start: 2, position: 3, pin: 4 };

interface MapMarkerProps {
  kind: MarkerKind;
  lat: number;
  lon: number;
  isVisible?: boolean;
}

/** A static image, because Android redraws a marker that has child views into a bitmap. */
export const MapMarker = memo(function MapMarker({ kind, lat, lon, isVisible = true }: MapMarkerProps) {
  const { height, anchorY } = MARKER_SHAPES[kind];
  return (
    <Marker
      coordinate={{ latitude: lat, longitude: lon }}
      image={IMAGES[useColorSchemeName()][kind]}
      // Google Maps reads `anchor`, and Apple Maps reads `centerOffset`.
      anchor={{ x: 0.5, y: anchorY / height }}
      centerOffset={{ x: 0, y: height / 2 - anchorY }}
      opacity={isVisible ? 1 : 0}
      zIndex={Z_INDEXES[kind]}
      tracksViewChanges={false}
      stopPropagation
    />
  );
});
