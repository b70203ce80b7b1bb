import {computePolygonPerimeter, createTube, mergeMeshes} from '../../../../dev/shapes/createTube';
import {sliceMesh} from '../sliceMesh';

const Z_AXIS = [0, 0, 1];

test('measures the perimeter of a cylinder', () => {
  const contour = sliceMesh(createTube({radius: 50}), [50, 0, 1.3], Z_AXIS);

  expect(contour.perimeter).toBeCloseTo(computePolygonPerimeter(50), 3);
  expect(contour.isClosed).toBe(true);
});

test('measures an ellipse on a tilted plane', () => {
  const [minor, major] = [50, 50 / Math.cos(Math.PI / 6)];
  const ramanujanPerimeter = Math.PI * (3 * (minor + major) - Math.sqrt((3 * minor + major) * (minor + 3 * major)));

  const contour = sliceMesh(createTube({sideCount: 720}), [50, 0, 0], [0, 0.5, Math.cos(Math.PI / 6)]);

  expect(contour.perimeter).toBeCloseTo(ramanujanPerimeter, 2);
});

test.each([0, 1e-9, -1e-9])('gives one closed contour at %p from a ring of vertices', (z) => {
  const contour = sliceMesh(createTube(), [50, 0, z], Z_AXIS);

  expect(contour.perimeter).toBeCloseTo(computePolygonPerimeter(50), 3);
  expect(contour.isClosed).toBe(true);
});

test.each([-100, 100])('follows the rim of the mesh at z = %p', (z) => {
  expect(sliceMesh(createTube(), [50, 0, z], Z_AXIS).perimeter).toBeCloseTo(computePolygonPerimeter(50), 3);
});

test('reports a cylinder with 90 degrees missing as open, without a closing chord', () => {
  const contour = sliceMesh(createTube({arcDegrees: 270, sideCount: 90}), [50, 0, 1], Z_AXIS);

  expect(contour.isClosed).toBe(false);
  expect(contour.perimeter).toBeCloseTo(computePolygonPerimeter(50) * 0.75, 3);
});

test('ignores the contour of a second limb', () => {
  const mesh = mergeMeshes(createTube({radius: 50}), createTube({radius: 30, center: [100, 0, 0]}));

  expect(sliceMesh(mesh, [70, 0, 1], Z_AXIS).perimeter).toBeCloseTo(computePolygonPerimeter(30), 3);
});

test('ignores a contour nested inside the skin', () => {
  const mesh = mergeMeshes(createTube({radius: 15}), createTube({radius: 50}));

  expect(sliceMesh(mesh, [0, 50, 1], Z_AXIS).perimeter).toBeCloseTo(computePolygonPerimeter(50), 3);
});

test('counts a duplicated triangle once', () => {
  const {positions, indices} = createTube();
  const mesh = {positions, indices: new Uint32Array([...indices, ...indices])};

  expect(sliceMesh(mesh, [50, 0, 1], Z_AXIS).perimeter).toBeCloseTo(computePolygonPerimeter(50), 3);
});

test('returns no segments for a plane that misses the mesh', () => {
  expect(sliceMesh(createTube(), [0, 0, 500], Z_AXIS)).toEqual({segments: [], perimeter: 0, isClosed: false});
});
