import type { Building } from '@campus-helper/core/content/schema';
import type { Coordinates } from '@campus-helper/core/geo/coordinates';
import { router, useIsFocused } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { useAdapters } from '../../adapters/adapters';
import { usePositionUpdates } from '../../data/location/use-position-updates';
import { useLocationPermission } from '../../data/location/use-location-permission';
import { useFootprints } from '../../data/map/use-footprints';
import { useStoredMap } from '../../data/offline-map/use-stored-map';
import { useIsOnline } from '../../data/use-is-online';
import { playHaptic } from '../../ui/haptics';
import { LargeTitle } from '../../ui/headers';
import { Notice } from '../../ui/notice';
import { ToastOutlet } from '../../ui/toast-outlet';
import { useBackButton } from '../../ui/use-back-button';
import type { MapFocus } from './base-map/camera';
import { CampusMap } from './base-map/campus-map';
import { findBuildingAt } from './base-map/find-building-at';
import { TopOverlay, useFrameSize } from './base-map/map-frame';
import { useBaseMap } from './base-map/use-base-map';
import { BuildingDetails } from './building-details';
import { BuildingFinder } from './directory/building-finder';
import { FindBuildingButton, LocateButton, OfflineMapButton } from './map-controls';
import { MapPlaceholderScreen } from './map-placeholder-screen';
import { useMapContent, type MapContent } from './use-map-content';
import { findMapTarget, type MapTarget, type TargetParameters } from './waypoint';

const BUILDING_ZOOM = 17;

/** The route's parameters hold the selection, so a link and a tap take the same path. */
function selectBuilding(building: Building | null): void {
  router.setParams({ buildingId: building?.id, hallId: undefined });
}

function useUserPosition(): Coordinates | null {
  const [position, setPosition] = useState<Coordinates | null>(null);
  usePositionUpdates(true, { onPosition: setPosition, onError: () => setPosition(null) });
  return useLocationPermission() === 'granted' ? position : null;
}

/** Focuses each new `target`. The returned function focuses another point, or with null leaves the map to the user. */
function useMapFocus(target: MapTarget | null): [MapFocus | null, (point: Coordinates | null) => void] {
  const [override, setOverride] = useState<{ target: MapTarget | null; point: Coordinates | null } | null>(null);
  // "Show on map" can name the selected hall again, so leaving the tab also restores the focus.
  const isScreenFocused = useIsFocused();
  if (override && (override.target !== target || !isScreenFocused)) setOverride(null);
  const point = override ? override.point : target?.waypoint;
  const focus = useMemo(() => (point ? { points: [point], maxZoom: BUILDING_ZOOM } : null), [point]);
  return [focus, (newPoint) => setOverride({ target, point: newPoint })];
}

function OfflineNotice() {
  const isOnline = useIsOnline();
  const storedMap = useStoredMap();
  if (isOnline || storedMap !== null) return null;
  return (
    <Notice icon={WifiOff} tone="warning">
      You’re offline, so the map may be blank. Save the offline map when you’re connected.
    </Notice>
  );
}

function BuildingMap({ content, buildingId, hallId }: TargetParameters & { content: MapContent }) {
  const { BottomSheet } = useAdapters();
  const { campus, buildings, halls } = content;
  const baseMap = useBaseMap();
  const footprints = useFootprints(baseMap.mapInfo?.mapVersion);
  const position = useUserPosition();
  const target = useMemo(
    () => findMapTarget({ buildingId, hallId }, buildings, halls),
    [buildingId, hallId, buildings, halls],
  );
  const [focus, focusPoint] = useMapFocus(target);
  const [isSearching, setIsSearching] = useState(false);
  const [size, onLayout] = useFrameSize();
  const [topHeight, setTopHeight] = useState(0);
  const [sheetHeight, setSheetHeight] = useState(0);
  const bottomHeight = target ? sheetHeight : 0;

  const clearSelection = () => selectBuilding(null);
  useBackButton(target && !isSearching ? clearSelection : null);

  function selectBuildingAt(point: Coordinates): void {
    const building = findBuildingAt(point, buildings, footprints);
    if (building) playHaptic('select');
    selectBuilding(building);
  }

  function showSearchResult(building: Building): void {
    setIsSearching(false);
    selectBuilding(building);
    // The building may be the selected one already, which the user has dragged out of view.
    focusPoint({ lat: building.lat, lon: building.lon });
  }

  return (
    <View className="flex-1 bg-background" onLayout={onLayout}>
      <CampusMap
        {...{ baseMap, content, size, focus }}
        isCovered={isSearching}
        insets={{ top: topHeight, bottom: bottomHeight }}
        pin={target?.waypoint}
        footprint={target?.building && footprints[target.building.id]}
        userPosition={position}
        buttons={<LocateButton campusBounds={campus.bounds} onLocate={focusPoint} />}
        onPress={selectBuildingAt}
        onPan={focus ? () => focusPoint(null) : undefined}
      />
      {isSearching ? (
        <BuildingFinder buildings={buildings} onSelect={showSearchResult} onClose={() => setIsSearching(false)} />
      ) : (
        <>
          <TopOverlay onHeightChange={setTopHeight}>
            <View className="flex-row items-center gap-2">
              <FindBuildingButton onPress={() => setIsSearching(true)} />
              <OfflineMapButton />
            </View>
            <OfflineNotice />
            {!target && Boolean(buildingId ?? hallId) && (
              <Notice icon={SearchX} tone="warning" action={{ label: 'Dismiss', onPress: clearSelection }}>
                That building isn’t in the directory.
              </Notice>
            )}
          </TopOverlay>
          {target && (
            <BottomSheet
              summary={<BuildingDetails {...{ target, halls, position }} onClose={clearSelection} />}
              containerHeight={size.height}
              topInset={topHeight}
              onClose={clearSelection}
              onCollapsedHeightChange={setSheetHeight}
            />
          )}
          <ToastOutlet bottomInset={bottomHeight} />
        </>
      )}
    </View>
  );
}

export function MapScreen(parameters: TargetParameters) {
  const content = useMapContent();
  if (content) return <BuildingMap content={content} {...parameters} />;
  const title = (
    <View className="px-4 pb-3">
      <LargeTitle title="Map" />
    </View>
  );
  return <MapPlaceholderScreen content={content} header={title} />;
}
