import {createTube, mergeMeshes} from '../../../../dev/shapes/createTube';
import {estimateLimbAxis} from '../estimateLimbAxis';
import {computeVertexNormals} from '../mesh';
import {computeDotProduct, normalizeVector, readVector, rotateVector} from '../vector';

function computeErrorDegrees(mesh, point, expectedAxis) {
  const axis = estimateLimbAxis(mesh, computeVertexNormals(mesh), point);
  return (Math.acos(Math.min(1, Math.abs(computeDotProduct(axis, expectedAxis)))) * 180) / Math.PI;
}

function rotateMesh(mesh, rotate) {
  const positions = mesh.positions.map(
    (_, offset) => rotate(readVector(mesh.positions, Math.floor(offset / 3)))[offset % 3],
  );
  return {...mesh, positions};
}

test('finds the axis of a tilted, tapered limb', () => {
  const rotate = (vector) => rotateVector(vector, normalizeVector([1, 2, 0]), 0.7);
  const mesh = rotateMesh(createTube({getRadius: (z) => 50 + z * 0.15}), rotate);

  expect(computeErrorDegrees(mesh, rotate([50, 0, 0]), rotate([0, 0, 1]))).toBeLessThan(2);
});

test('finds the axis of a limb that is wider than long', () => {
  expect(computeErrorDegrees(createTube({radius: 90, length: 100}), [90, 0, 0], [0, 0, 1])).toBeLessThan(2);
});

test('ignores another limb that crosses the band', () => {
  const trunk = rotateMesh(createTube({radius: 120, center: [300, 0, 0]}), ([x, y, z]) => [x, z, -y]);

  expect(computeErrorDegrees(mergeMeshes(createTube({radius: 30}), trunk), [-30, 0, 0], [0, 0, 1])).toBeLessThan(2);
});

test('returns null where no vertices are near', () => {
  const mesh = createTube({length: 400, ringCount: 2});

  expect(estimateLimbAxis(mesh, computeVertexNormals(mesh), [50, 0, 0])).toBeNull();
});
