import {computeBounds, computeVertexNormals, sampleVertices} from '../geometry/mesh';
import {computeDotProduct, readVector, scaleVector, subtractVectors} from '../geometry/vector';

const OUTLINE_SAMPLE_COUNT = 600;
const [X_AXIS, Y_AXIS, Z_AXIS] = [
  [1, 0, 0],
  [0, 1, 0],
  [0, 0, 1],
];

/**
 * A mesh with everything that drawing and measuring need.
 *
 * @typedef {object} ScanModel
 * @property {import('../geometry/mesh').Mesh} mesh
 * @property {Float32Array} normals
 * @property {1|-1} outwardSign -1 for a file whose triangles face inward
 * @property {import('../geometry/vector').Vector} center
 * @property {import('../geometry/vector').Vector} size
 * @property {import('../geometry/vector').Vector[]} samplePoints relative to `center`, for framing the mesh
 * @property {import('../geometry/vector').Vector[]} upDirections the six axis directions, the likeliest first
 */

/** @returns {ScanModel} */
export function createScanModel(mesh, {bodySegment, source}) {
  const normals = computeVertexNormals(mesh);
  const {center, size} = computeBounds(mesh.positions);
  const vertices = sampleVertices(mesh, OUTLINE_SAMPLE_COUNT);
  const samplePoints = vertices.map((vertex) => subtractVectors(readVector(mesh.positions, vertex), center));
  const outwardSum = vertices.reduce(
    (sum, vertex, index) => sum + computeDotProduct(readVector(normals, vertex), samplePoints[index]),
    0,
  );
  const upAxis = source === 'lidar' ? Y_AXIS : guessUpAxis(size, bodySegment);
  const axes = [upAxis, ...[X_AXIS, Y_AXIS, Z_AXIS].filter((axis) => axis !== upAxis)];
  return {
    mesh,
    normals,
    outwardSign: outwardSum < 0 ? -1 : 1,
    center,
    size,
    samplePoints,
    upDirections: axes.flatMap((axis) => [axis, scaleVector(axis, -1)]),
  };
}

/** Other scanners use y or z for up. This only turns the view: the stored mesh keeps its axes. */
function guessUpAxis(size, bodySegment) {
  if (bodySegment === 'head') {
    return Y_AXIS;
  }
  if (bodySegment === 'foot') {
    return size[2] === Math.max(...size) ? Y_AXIS : Z_AXIS;
  }
  return [X_AXIS, Y_AXIS, Z_AXIS][size.indexOf(Math.max(...size))];
}
