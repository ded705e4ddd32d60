import type { Coordinates } from '@campus-helper/core/geo/coordinates';
import { Stack } from 'expo-router/stack';
import Navigation from 'lucide-react-native/icons/navigation';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAdapters } from '../../../adapters/adapters';
import { NavigationBar } from '../../../ui/headers';
import { IconButton } from '../../../ui/icon-button';
import { ToastOutlet } from '../../../ui/toast-outlet';
import { CampusMap } from '../base-map/campus-map';
import { TopOverlay, useFrameSize } from '../base-map/map-frame';
import { useBaseMap } from '../base-map/use-base-map';
import { BuildingNotFoundScreen } from '../building-link-screen';
import { GuidanceBanner } from '../guidance/guidance-banner';
import { GuidancePanel } from '../guidance/guidance-panel';
import { getTripScene } from '../guidance/trip-scene';
import { useTrip } from '../guidance/use-trip';
import { MapPlaceholderScreen } from '../map-placeholder-screen';
import { useLocationAccess } from '../use-location-access';
import { useMapContent, type MapContent } from '../use-map-content';
import { findMapTarget, type TargetParameters, type Waypoint } from '../waypoint';
import { EndpointCard } from './endpoint-card';
import { EndpointPicker, PickOnMapPrompt } from './endpoint-picker';
import { getPlanScene } from './plan-scene';
import { RouteSummary } from './route-summary';
import { TurnList, TurnListSkeleton } from './turn-list';
import { useEndpointEditor } from './use-endpoint-editor';
import { useRoutePlan } from './use-route-plan';

function RecenterButton({ onPress }: { onPress: () => void }) {
  return <IconButton icon={Navigation} label="Re-center" variant="floating" color="accent" onPress={onPress} />;
}

/** Planning and guidance share one map view, so that "Start" does not reload it. */
function Directions({ content, destination }: { content: MapContent; destination: Waypoint }) {
  const { BottomSheet } = useAdapters();
  const safeArea = useSafeAreaInsets();
  const baseMap = useBaseMap();
  const ensureLocationAccess = useLocationAccess();
  const plan = useRoutePlan(destination, content.campus.bounds);
  const { edit, openEditor, closeEditor, applyEdit } = useEndpointEditor(plan);
  const { trip, startTrip, endTrip, setIsFollowing } = useTrip(content.campus.bounds);
  const [size, onLayout] = useFrameSize();
  const [topHeight, setTopHeight] = useState(0);
  const [panelHeight, setPanelHeight] = useState(0);

  const { waypoints, directions, request } = plan;
  const route = directions?.kind === 'found' && directions.route.distanceM > 0 ? directions.route : null;
  const scene = useMemo(
    () => (trip ? getTripScene(trip) : getPlanScene(waypoints, directions)),
    [trip, waypoints, directions],
  );
  const isPickingOnMap = edit?.source === 'map';

  async function beginGuidance(): Promise<void> {
    if (route && request && (await ensureLocationAccess())) startTrip(route, request);
  }

  function endGuidance(): void {
    endTrip();
    plan.refreshPosition();
  }

  function pickPoint({ lat, lon }: Coordinates): void {
    applyEdit({ lat, lon, name: 'Point on the map' });
  }

  function renderControls() {
    if (trip) {
      return (
        <>
          <TopOverlay onHeightChange={setTopHeight}>
            <GuidanceBanner trip={trip} destinationName={waypoints.destination?.name} />
          </TopOverlay>
          <GuidancePanel trip={trip} onEnd={endGuidance} onHeightChange={setPanelHeight} />
        </>
      );
    }
    if (edit?.source === 'list') {
      return (
        <EndpointPicker
          name={edit.name}
          buildings={content.buildings}
          position={plan.position}
          onSelect={applyEdit}
          onPickOnMap={baseMap.isAvailable ? () => openEditor(edit.name, 'map') : null}
          onClose={closeEditor}
        />
      );
    }
    if (edit) {
      return (
        <TopOverlay onHeightChange={setTopHeight}>
          <PickOnMapPrompt name={edit.name} onCancel={closeEditor} />
        </TopOverlay>
      );
    }
    const isLoading = !directions && !plan.missingEndpoint;
    return (
      <>
        <TopOverlay onHeightChange={setTopHeight}>
          <EndpointCard plan={plan} onEdit={openEditor} />
        </TopOverlay>
        <BottomSheet
          summary={<RouteSummary plan={plan} onEdit={openEditor} onStart={() => void beginGuidance()} />}
          details={isLoading ? <TurnListSkeleton /> : route && <TurnList steps={route.steps} />}
          containerHeight={size.height}
          topInset={topHeight + 8}
          onCollapsedHeightChange={setPanelHeight}
        />
        <ToastOutlet bottomInset={panelHeight} />
      </>
    );
  }

  return (
    <View className="flex-1 bg-background" onLayout={onLayout}>
      {/* A drag of the map from the screen's edge must not end guidance or discard the plan. */}
      <Stack.Screen options={{ gestureEnabled: !trip && !edit }} />
      <CampusMap
        {...{ baseMap, content, size }}
        {...scene}
        isCovered={edit?.source === 'list'}
        insets={{ top: topHeight, bottom: isPickingOnMap ? safeArea.bottom : panelHeight }}
        buttons={trip?.isFollowing === false && <RecenterButton onPress={() => setIsFollowing(true)} />}
        onPress={isPickingOnMap ? pickPoint : undefined}
        onPan={trip?.isFollowing ? () => setIsFollowing(false) : undefined}
      />
      {renderControls()}
    </View>
  );
}

export function DirectionsScreen(parameters: TargetParameters) {
  const content = useMapContent();
  if (!content) return <MapPlaceholderScreen content={content} header={<NavigationBar title="Directions" />} />;
  const target = findMapTarget(parameters, content.buildings, content.halls);
  if (!target) return <BuildingNotFoundScreen />;
  // A link to another building replaces the plan.
  return <Directions key={JSON.stringify(parameters)} content={content} destination={target.waypoint} />;
}
