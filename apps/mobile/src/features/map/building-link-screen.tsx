import { router } from 'expo-router';
import { useEffect } from 'react';
import { NotFoundScreen } from '../../components/not-found-screen';
import { NavigationBar } from '../../ui/headers';
import { MapPlaceholderScreen } from './map-placeholder-screen';
import { useMapContent } from './use-map-content';

export function BuildingNotFoundScreen() {
  return (
    <NotFoundScreen
      title="Building not found"
      message="It may have been renamed or removed from the directory."
      action={{ label: 'Open the map', onPress: () => router.dismissTo('/map') }}
    />
  );
}

/** The destination of a link to a building. It continues to the Map tab with that building selected. */
export function BuildingLinkScreen({ buildingId }: { buildingId: string | undefined }) {
  const content = useMapContent();
  const isFound = content?.buildings.some(({ id }) => id === buildingId) ?? false;
  useEffect(() => {
    if (isFound) router.dismissTo({ pathname: '/map', params: { buildingId } });
  }, [isFound, buildingId]);

  if (!content) return <MapPlaceholderScreen content={content} header={<NavigationBar />} />;
  return isFound ? null : <BuildingNotFoundScreen />;
}
