import { expect, test } from 'vitest';
import { getCameraRegion, getRegionZoom } from './map-region';

const VIEW = {
  camera: { center: { lat: 60, lon: 10 }, zoom: 17 },
  size: { width: 400, height: 800 },
  insets: { top: 100, bottom: 300 },
};

test('a region has the zoom of its camera', () => {
  expect(getRegionZoom(getCameraRegion(VIEW), 400)).toBeCloseTo(17);
});

test('a square between the insets spans half as much latitude as longitude at 60° north', () => {
  const { latitudeDelta, longitudeDelta } = getCameraRegion(VIEW);

  expect(latitudeDelta / longitudeDelta).toBeCloseTo(0.5, 4);
});
