import { projectToWorld } from '@campus-helper/core/geo/tiles';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { fitCamera } from './camera';

const SIZE = { width: 390, height: 360 };

test('shows a single point at the maximum zoom', () => {
  expect(fitCamera({ points: [{ lat: 40, lon: -78 }], maxZoom: 17 }, SIZE).zoom).toBe(17);
});

test('uses the minimum zoom when the controls leave no room', () => {
  const points = [
    { lat: 40, lon: -78 },
    { lat: 40.01, lon: -78 },
  ];

  expect(fitCamera({ points, maxZoom: 17 }, { width: 320, height: -20 }).zoom).toBe(13);
});

test('keeps every point of a campus-sized route in view', () => {
  const offset = fc.integer({ min: 0, max: 20_000 }).map((microdegrees) => microdegrees / 1e6);
  const point = fc.tuple(offset, offset).map(([north, east]) => ({ lat: 40 + north, lon: -78 + east }));

  fc.assert(
    fc.property(fc.array(point, { minLength: 1 }), (points) => {
      const { center, zoom } = fitCamera({ points, maxZoom: 18 }, SIZE);

      for (const { x, y } of points.map(projectToWorld)) {
        expect(Math.abs(x - projectToWorld(center).x) * 256 * 2 ** zoom).toBeLessThan(SIZE.width / 2);
        expect(Math.abs(y - projectToWorld(center).y) * 256 * 2 ** zoom).toBeLessThan(SIZE.height / 2);
      }
    }),
  );
});
