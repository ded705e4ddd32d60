import 'leaflet/dist/leaflet.css';
import './map-view.css';
import { MIN_MARKER_ZOOM } from '@campus-helper/core/geo/tiles';
import L from 'leaflet';
import { useEffect, useEffectEvent, useMemo, useRef } from 'react';
import type { MapViewProps } from '../../../../apps/mobile/src/adapters/map-view';
import { useIsOnline } from '../../../../apps/mobile/src/data/use-is-online';
import { useColorSchemeName } from '../../../../apps/mobile/src/ui/theme';
import { createMarker, createOverlayLayers, createTileLayers } from './leaflet-layers';
import { setWalkableRoute } from './simulated-walk';

type MapRef = { current: L.Map | null };

function useLayers(mapRef: MapRef, layers: L.Layer[]): void {
  useEffect(() => {
    const group = L.layerGroup(layers);
    mapRef.current?.addLayer(group);
    return () => void group.remove();
  }, [mapRef, layers]);
}

export function MapView(props: MapViewProps) {
  const { camera, size, zoomRange, tileLayers, buildings } = props;
  const { footprint, routeLine, straightLine, start, pin, userPosition } = props;
  const scheme = useColorSchemeName();
  const isOnline = useIsOnline();
  const containerRef = useRef<HTMLDivElement>(null);
  const mapRef = useRef<L.Map>(null);

  const reportReady = useEffectEvent(props.onReady);
  const reportPress = useEffectEvent(({ lat, lng }: L.LatLng) => props.onPress?.({ lat, lon: lng }));
  const reportPan = useEffectEvent(() => props.onPan?.());
  useEffect(() => {
    const container = containerRef.current;
    if (!container) return;
    // Leaflet's zoom animation fails when the map is removed while it runs.
    const map = L.map(container, {
      zoomControl: false,
      attributionControl: false,
      keyboard: false,
      zoomSnap: 0,
      zoomAnimation: false,
    });
    map.on('click', (event) => reportPress(event.latlng));
    map.on('dragstart', () => reportPan());
    map.on(
      'zoomend',
      () => (container.dataset.dots = Math.round(map.getZoom()) < MIN_MARKER_ZOOM ? 'hidden' : 'visible'),
    );
    map.whenReady(() => reportReady());
    mapRef.current = map;
    return () => void map.remove();
  }, []);

  const moveCamera = useEffectEvent((map: L.Map) => {
    const { center, zoom } = camera;
    const offset = L.point(0, (props.insets.bottom - props.insets.top) / 2);
    const animate = !window.matchMedia('(prefers-reduced-motion: reduce)').matches;
    map.setView(map.unproject(map.project([center.lat, center.lon], zoom).add(offset), zoom), zoom, { animate });
  });
  useEffect(() => void mapRef.current?.invalidateSize(), [size]);
  useEffect(() => void (mapRef.current && moveCamera(mapRef.current)), [camera]);
  useEffect(() => void mapRef.current?.setMinZoom(zoomRange.min).setMaxZoom(zoomRange.max), [zoomRange]);
  useEffect(() => setWalkableRoute(routeLine ?? null), [routeLine]);

  useLayers(
    mapRef,
    useMemo(
      () => createTileLayers(tileLayers.filter((layer) => isOnline || layer.directoryUri)),
      [tileLayers, isOnline],
    ),
  );
  useLayers(
    mapRef,
    useMemo(() => buildings.map((building) => createMarker('dot', building, scheme)), [buildings, scheme]),
  );
  useLayers(
    mapRef,
    useMemo(
      () => createOverlayLayers({ footprint, routeLine, straightLine, start, pin, userPosition }, scheme),
      [footprint, routeLine, straightLine, start, pin, userPosition, scheme],
    ),
  );

  return <div ref={containerRef} className="preview-map" />;
}
