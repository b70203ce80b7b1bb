import {createTube} from '../../../../dev/shapes/createTube';
import {pickSurfacePoint} from '../pickSurfacePoint';
import {computeDistance} from '../vector';

test('returns the nearer of two hits', () => {
  const point = pickSurfacePoint(createTube(), {origin: [500, 30, 13], direction: [-1, 0, 0]});

  expect(computeDistance(point, [40, 30, 13])).toBeLessThan(0.05);
});

test('hits when the ray passes exactly through a vertex', () => {
  const point = pickSurfacePoint(createTube(), {origin: [500, 0, 0], direction: [-1, 0, 0]});

  expect(computeDistance(point, [50, 0, 0])).toBeLessThan(1e-6);
});

test('returns null when the ray passes beside the mesh', () => {
  expect(pickSurfacePoint(createTube(), {origin: [500, 51, 0], direction: [-1, 0, 0]})).toBeNull();
});
