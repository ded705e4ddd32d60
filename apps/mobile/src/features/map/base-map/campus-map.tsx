import { LinearGradient } from 'expo-linear-gradient';
import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAdapters } from '../../../adapters/adapters';
import type { MapCamera, MapInsets, MapOverlays, MapViewProps } from '../../../adapters/map-view';
import { Text } from '../../../ui/text';
import { useColors } from '../../../ui/theme';
import type { MapContent } from '../use-map-content';
import { fitCamera, ZOOM_RANGE, type MapFocus } from './camera';
import { MapErrorBoundary } from './map-error-boundary';
import { MapUnavailable } from './map-unavailable';
import type { BaseMap } from './use-base-map';

const CAMPUS_ZOOM = 16;
/** Apple's and Google's logos move above this strip at the bottom of the map. */
const ATTRIBUTION_HEIGHT = 22;

interface CampusMapProps extends MapOverlays, Pick<MapViewProps, 'size' | 'insets' | 'onPress' | 'onPan'> {
  baseMap: BaseMap;
  content: MapContent;
  /** The map moves when this or the insets change. While it is null, the map stays where it is. */
  focus: MapFocus | null;
  /** Floating buttons for the bottom right corner. */
  buttons?: ReactNode;
  /** Hides the map from screen readers. It stays mounted, because a native map is slow to load again. */
  isCovered: boolean;
}

function useCamera({ focus, content, size, baseMap }: CampusMapProps, insets: MapInsets): MapCamera {
  const height = size.height - insets.top - insets.bottom;
  // Beyond the last level of its tiles the map is blurred, which offline happens early.
  const sharpZoom = baseMap.tileLayers.at(-1)?.maxNativeZoom ?? ZOOM_RANGE.max;
  const focusCamera = useMemo(
    () => focus && fitCamera({ ...focus, maxZoom: Math.min(focus.maxZoom, sharpZoom) }, { width: size.width, height }),
    [focus, sharpZoom, size.width, height],
  );
  const [lastCamera, setLastCamera] = useState(focusCamera ?? { center: content.campus, zoom: CAMPUS_ZOOM });
  if (focusCamera && focusCamera !== lastCamera) setLastCamera(focusCamera);
  return focusCamera ?? lastCamera;
}

/** Fades the map below the status bar, so that the time and the battery stay legible. */
function StatusBarScrim() {
  const { background } = useColors();
  const { top } = useSafeAreaInsets();
  return (
    <LinearGradient
      colors={[`${background}F2`, `${background}CC`, `${background}00`]}
      locations={[0, 0.6, 1]}
      style={{ position: 'absolute', top: 0, left: 0, right: 0, height: top + 20, pointerEvents: 'none' }}
    />
  );
}

/** The map behind a screen's controls, with its attribution, or "Map unavailable". */
export function CampusMap(props: CampusMapProps) {
  const { baseMap, content, buttons, insets, isCovered } = props;
  const { MapView } = useAdapters();
  const viewInsets = { top: insets.top, bottom: insets.bottom + ATTRIBUTION_HEIGHT };
  const camera = useCamera(props, viewInsets);
  if (!MapView || !baseMap.isAvailable) {
    return isCovered ? null : <MapUnavailable insets={insets} onRetry={baseMap.retry} />;
  }

  return (
    <View aria-hidden={isCovered} className="absolute inset-0">
      <View accessible role="img" aria-label="Campus map" className="absolute inset-0 bg-fill">
        <MapErrorBoundary onError={baseMap.onError}>
          <MapView
            {...props}
            camera={camera}
            insets={viewInsets}
            zoomRange={ZOOM_RANGE}
            tileLayers={baseMap.tileLayers}
            buildings={content.buildings}
            onReady={baseMap.onReady}
          />
        </MapErrorBoundary>
      </View>
      <StatusBarScrim />
      {baseMap.mapInfo && (
        <View className="absolute left-3 rounded-md bg-background px-1.5" style={{ bottom: insets.bottom + 6 }}>
          <Text variant="caption" color="textSecondary" isScaleLimited>
            {baseMap.mapInfo.attribution}
          </Text>
        </View>
      )}
      <View className="absolute right-4 items-end gap-2.5" style={{ bottom: insets.bottom + 16 }}>
        {!isCovered && buttons}
      </View>
    </View>
  );
}
