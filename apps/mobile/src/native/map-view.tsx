import { MIN_MARKER_ZOOM } from '@campus-helper/core/geo/tiles';
import type { Position } from '@campus-helper/core/geo/plane';
import Constants from 'expo-constants';
import { Fragment, memo, useEffect, useEffectEvent, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import NativeMapView, { Polygon, Polyline, UrlTile, type EdgePadding, type LatLng } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type {
  BuildingMarker,
  MapInsets,
  MapOverlays,
  MapViewComponent,
  MapViewProps,
  TileLayer,
} from '../adapters/map-view';
import { getMapColors, MAP_LINE_WIDTHS, STRAIGHT_LINE_DASHES } from '../ui/map-style';
import { useBottomInset } from '../ui/screen';
import { useColorSchemeName } from '../ui/theme';
import { MapMarker } from './map-marker';
import { getCameraRegion, getRegionZoom } from './map-region';

const CAMERA_ANIMATION_MS = 350;
/** On iOS the library counts zoom levels from a world of 512 points, so each is 1 lower than ours. */
const ZOOM_LEVEL_OFFSET = Platform.OS === 'ios' ? -1 : 0;
/** Android draws overlays by `zIndex`, above the tile layers at 0 and 1. */
const Z_INDEXES = { footprint: 2, casing: 3, line: 4 };

function toLatLngs(line: Position[]): LatLng[] {
  return line.map(([latitude, longitude]) => ({ latitude, longitude }));
}

// `minimumZ` is never set: together with `maximumNativeZ`, Android opens a null URL for a tile below it.
function Tiles({ layer, index }: { layer: TileLayer; index: number }) {
  return (
    <UrlTile
      urlTemplate={layer.urlTemplate}
      // Both platforms crop an overzoomed tile by this size, so it is the image's size in pixels.
      tileSize={layer.tileSizePx}
      maximumNativeZ={layer.maxNativeZoom}
      // Without `offlineMode`, iOS would store an error page in the directory as a tile.
      {...(layer.directoryUri !== null && { tileCachePath: layer.directoryUri, offlineMode: true })}
      shouldReplaceMapContent={index === 0}
      zIndex={index}
    />
  );
}

const Shapes = memo(function Shapes({ footprint, routeLine, straightLine }: MapOverlays) {
  const colors = getMapColors(useColorSchemeName());
  return (
    <>
      {footprint && (
        <Polygon
          coordinates={toLatLngs(footprint.outline)}
          holes={footprint.holes.map(toLatLngs)}
          strokeColor={colors.line}
          strokeWidth={MAP_LINE_WIDTHS.footprint}
          fillColor={colors.footprintFill}
          zIndex={Z_INDEXES.footprint}
        />
      )}
      {straightLine && (
        <Polyline
          coordinates={toLatLngs(straightLine)}
          strokeColor={colors.line}
          strokeWidth={MAP_LINE_WIDTHS.straight}
          lineDashPattern={STRAIGHT_LINE_DASHES}
          zIndex={Z_INDEXES.line}
        />
      )}
      {routeLine && (
        <>
          <Polyline
            coordinates={toLatLngs(routeLine)}
            strokeColor={colors.lineCasing}
            strokeWidth={MAP_LINE_WIDTHS.routeCasing}
            zIndex={Z_INDEXES.casing}
          />
          <Polyline
            coordinates={toLatLngs(routeLine)}
            strokeColor={colors.line}
            strokeWidth={MAP_LINE_WIDTHS.route}
            zIndex={Z_INDEXES.line}
          />
        </>
      )}
    </>
  );
});

const BuildingDots = memo(function BuildingDots(props: { buildings: BuildingMarker[]; isVisible: boolean }) {
  return props.buildings.map(({ id, lat, lon }) => (
    <MapMarker key={id} kind="dot" lat={lat} lon={lon} isVisible={props.isVisible} />
  ));
});

function shouldShowDots(zoom: number): boolean {
  return Math.round(zoom) >= MIN_MARKER_ZOOM;
}

/** On iOS the padding becomes the view's layout margins, to which UIKit adds the safe area. */
function useMapPadding({ top, bottom }: MapInsets): EdgePadding {
  const safeArea = { top: useSafeAreaInsets().top, bottom: useBottomInset() };
  if (Platform.OS !== 'ios') return { top, bottom, left: 0, right: 0 };
  return { top: Math.max(0, top - safeArea.top), bottom: Math.max(0, bottom - safeArea.bottom), left: 0, right: 0 };
}

function moveCamera(map: NativeMapView, props: MapViewProps, isAnimated: boolean): void {
  if (Platform.OS === 'ios') {
    map.animateToRegion(getCameraRegion(props), isAnimated ? CAMERA_ANIMATION_MS : 0);
    return;
  }
  // Google Maps throws when it fits a region into a view that has no size yet, so it gets the zoom instead.
  const { center, zoom } = props.camera;
  const camera = { center: { latitude: center.lat, longitude: center.lon }, zoom };
  if (isAnimated) map.animateCamera(camera, { duration: CAMERA_ANIMATION_MS });
  else map.setCamera(camera);
}

function ReactNativeMapView(props: MapViewProps) {
  const { camera, size, insets, zoomRange, tileLayers, start, pin, userPosition } = props;
  const mapRef = useRef<NativeMapView>(null);
  const isMotionReduced = useReducedMotion();
  const mapPadding = useMapPadding(insets);
  const [initialRegion] = useState(() => getCameraRegion(props));
  const [isReady, setIsReady] = useState(false);
  const [areDotsVisible, setAreDotsVisible] = useState(shouldShowDots(camera.zoom));

  const applyCamera = useEffectEvent(() => {
    if (mapRef.current) moveCamera(mapRef.current, props, !isMotionReduced);
  });
  useEffect(() => {
    if (!isReady) return;
    // The camera is centered inside `mapPadding`, which must reach the native view first.
    const frame = requestAnimationFrame(() => applyCamera());
    return () => cancelAnimationFrame(frame);
  }, [camera, isReady]);

  function reportPress({ nativeEvent: { coordinate } }: { nativeEvent: { coordinate: LatLng } }): void {
    props.onPress?.({ lat: coordinate.latitude, lon: coordinate.longitude });
  }

  return (
    // Apple Maps reports `onPanDrag` only while scrolling is disabled, so the touches are observed instead.
    // Without `aria-hidden`, TalkBack stops at each building's unnamed marker.
    <View aria-hidden style={StyleSheet.absoluteFill} onTouchMove={props.onPan}>
      <NativeMapView
        ref={mapRef}
        style={StyleSheet.absoluteFill}
        initialRegion={initialRegion}
        mapPadding={mapPadding}
        // Apple Maps lacks "none"; there, `shouldReplaceMapContent` hides the base map.
        mapType={Platform.OS === 'android' ? 'none' : 'standard'}
        userInterfaceStyle={useColorSchemeName()}
        minZoomLevel={zoomRange.min + ZOOM_LEVEL_OFFSET}
        maxZoomLevel={zoomRange.max + ZOOM_LEVEL_OFFSET}
        // The labels are part of the tiles, so they would turn and tilt with the map.
        rotateEnabled={false}
        pitchEnabled={false}
        showsPointsOfInterests={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        onMapReady={() => {
          setIsReady(true);
          props.onReady();
        }}
        onRegionChangeComplete={(region) => setAreDotsVisible(shouldShowDots(getRegionZoom(region, size.width)))}
        onPress={reportPress}
        onMarkerPress={reportPress}
      >
        {/* A UrlTile cannot unset its directory, and iOS draws overlays in the order of mounting, so all remount. */}
        <Fragment key={JSON.stringify(tileLayers)}>
          {tileLayers.map((layer, index) => (
            <Tiles key={index} layer={layer} index={index} />
          ))}
          <Shapes footprint={props.footprint} routeLine={props.routeLine} straightLine={props.straightLine} />
        </Fragment>
        <BuildingDots buildings={props.buildings} isVisible={areDotsVisible} />
        {start && <MapMarker kind="start" lat={start.lat} lon={start.lon} />}
        {userPosition && <MapMarker kind="position" lat={userPosition.lat} lon={userPosition.lon} />}
        {pin && <MapMarker kind="pin" lat={pin.lat} lon={pin.lon} />}
      </NativeMapView>
    </View>
  );
}

// Without an API key in the manifest, mounting Google's map view crashes the app natively.
const canMountMap = Platform.OS !== 'android' || Constants.expoConfig?.extra?.hasAndroidMapsKey === true;

export const MapView: MapViewComponent | null = canMountMap ? ReactNativeMapView : null;
