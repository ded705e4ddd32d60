import { projectToWorld, unprojectFromWorld } from '@campus-helper/core/geo/tiles';
import { WORLD_SIZE_AT_ZOOM_0, type MapViewProps } from '../adapters/map-view';

/** Apple Maps has no zoom level, so the camera is given as the region that fills the area between the insets. */
export function getCameraRegion({ camera, size, insets }: Pick<MapViewProps, 'camera' | 'size' | 'insets'>) {
  const worldSize = WORLD_SIZE_AT_ZOOM_0 * 2 ** camera.zoom;
  const { x, y } = projectToWorld(camera.center);
  const halfHeight = Math.max(1, size.height - insets.top - insets.bottom) / 2 / worldSize;
  return {
    latitude: camera.center.lat,
    longitude: camera.center.lon,
    latitudeDelta: unprojectFromWorld({ x, y: y - halfHeight }).lat - unprojectFromWorld({ x, y: y + halfHeight }).lat,
    longitudeDelta: (360 * size.width) / worldSize,
  };
}

export function getRegionZoom({ longitudeDelta }: { longitudeDelta: number }, viewWidth: number): number {
  return Math.log2((360 * viewWidth) / (longitudeDelta * WORLD_SIZE_AT_ZOOM_0));
}
