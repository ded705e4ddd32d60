import type { MapInfo } from '@campus-helper/core/api/map';
import { useIsFocused } from 'expo-router';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { useAdapters } from '../../../adapters/adapters';
import type { TileLayer } from '../../../adapters/map-view';
import { useMapInfo } from '../../../data/map/use-map-info';
import { getTileDirectory } from '../../../data/offline-map/stored-map';
import { useStoredMap } from '../../../data/offline-map/use-stored-map';
import { useIsOnline } from '../../../data/use-is-online';
import { useColorSchemeName } from '../../../ui/theme';

/** The map view has no failure event, so one that is not ready after this time counts as failed. */
const READY_TIMEOUT_MS = 15_000;

export interface BaseMap {
  isAvailable: boolean;
  mapInfo: MapInfo | null;
  tileLayers: TileLayer[];
  onReady: () => void;
  onError: () => void;
  /** Null in a build that can never show a map. */
  retry: (() => void) | null;
}

/** The downloaded tiles lie below the backend's, so the map stays visible when the signal is weak. */
function useTileLayers(onlineMap: MapInfo | undefined, storedMap: MapInfo | null | undefined): TileLayer[] {
  const { mapService, offlineMapFiles } = useAdapters();
  const theme = useColorSchemeName();
  const isOnline = useIsOnline();

  return useMemo(() => {
    const buildLayer = ({ mapVersion, tileSize }: MapInfo) => ({
      urlTemplate: mapService.getTileUrlTemplate(mapVersion, theme),
      tileSizePx: tileSize,
    });
    const layers: TileLayer[] = [];
    if (storedMap) {
      const directoryUri = offlineMapFiles.getDirectoryUri(getTileDirectory(storedMap.mapVersion, theme));
      layers.push({ ...buildLayer(storedMap), directoryUri, maxNativeZoom: storedMap.offline.maxZoom });
    }
    if (onlineMap && (isOnline || !storedMap)) {
      layers.push({ ...buildLayer(onlineMap), directoryUri: null, maxNativeZoom: onlineMap.maxZoom });
    }
    return layers;
  }, [mapService, offlineMapFiles, theme, isOnline, onlineMap, storedMap]);
}

/** Returns the tiles for one `CampusMap`, and whether that map can be shown. */
export function useBaseMap(): BaseMap {
  const { MapView } = useAdapters();
  const isFocused = useIsFocused();
  const { entry, isLoading, refresh } = useMapInfo(isFocused);
  const storedMap = useStoredMap();
  const tileLayers = useTileLayers(entry?.value, storedMap);
  const [viewStatus, setViewStatus] = useState<'loading' | 'ready' | 'failed'>('loading');

  const hasTileSource = tileLayers.length > 0 || isLoading || storedMap === undefined;
  const isAvailable = MapView !== null && hasTileSource && viewStatus !== 'failed';

  // A native map on a hidden screen does not load, so only the time on the screen counts.
  const isAwaitingView = isAvailable && isFocused && viewStatus === 'loading';
  useEffect(() => {
    if (!isAwaitingView) return;
    const timer = setTimeout(() => setViewStatus('failed'), READY_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isAwaitingView]);

  function reloadMap(): void {
    setViewStatus('loading');
    void refresh();
  }

  return {
    isAvailable,
    mapInfo: entry?.value ?? storedMap ?? null,
    tileLayers,
    onReady: useCallback(() => setViewStatus('ready'), []),
    onError: () => setViewStatus('failed'),
    retry: MapView && reloadMap,
  };
}
