import {sampleVertices} from './mesh';
import {sliceMesh} from './sliceMesh';
import {
  computeDistance,
  computeDotProduct,
  computeLength,
  normalizeVector,
  readVector,
  scaleVector,
  subtractVectors,
} from './vector';

const SEED_RADIUS_MM = 70;
const BAND_WIDTH_MM = 40;
const BAND_ITERATION_COUNT = 4;
const MAX_SAMPLE_COUNT = 4000;
const MIN_SAMPLE_COUNT = 6;
const SQUARING_COUNT = 12;

/**
 * Estimates the direction of the limb at a point on its surface: the direction that is most nearly at a right angle to
 * the surface normals in a band around the limb. Returns null where the mesh has too few vertices.
 *
 * @param {import('./mesh').Mesh} mesh in millimeters
 * @param {Float32Array} normals the mesh's vertex normals
 */
export function estimateLimbAxis(mesh, normals, point) {
  const samples = sampleVertices(mesh, MAX_SAMPLE_COUNT).map((vertex) => {
    const offset = subtractVectors(readVector(mesh.positions, vertex), point);
    return {vertex, offset, distance: computeLength(offset)};
  });
  const fitAxis = (selection) =>
    selection.length < MIN_SAMPLE_COUNT ? null : findSmallestEigenvector(sumOuterProducts(normals, selection));

  let axis = fitAxis(samples.filter((sample) => sample.distance < SEED_RADIUS_MM));
  if (!axis) {
    return null;
  }
  // The band reaches across this limb and no further, which leaves out a neighboring limb or the trunk.
  const diameter = sliceMesh(mesh, point, axis).segments.reduce(
    (longest, segment) => Math.max(longest, computeDistance(segment[0].point, point)),
    0,
  );
  const nearbySamples = samples.filter((sample) => sample.distance < Math.hypot(diameter, BAND_WIDTH_MM));
  for (let iteration = 0; iteration < BAND_ITERATION_COUNT; iteration++) {
    axis = fitAxis(selectBand(nearbySamples, axis)) ?? axis;
  }
  return axis;
}

function selectBand(samples, axis) {
  return samples.filter((sample) => Math.abs(computeDotProduct(sample.offset, axis)) < BAND_WIDTH_MM / 2);
}

function sumOuterProducts(normals, samples) {
  let [xx, xy, xz, yy, yz, zz] = [0, 0, 0, 0, 0, 0];
  for (const {vertex} of samples) {
    const x = normals[vertex * 3];
    const y = normals[vertex * 3 + 1];
    const z = normals[vertex * 3 + 2];
    xx += x * x;
    xy += x * y;
    xz += x * z;
    yy += y * y;
    yz += y * z;
    zz += z * z;
  }
  return [
    [xx, xy, xz],
    [xy, yy, yz],
    [xz, yz, zz],
  ];
}

const computeTrace = (matrix) => matrix[0][0] + matrix[1][1] + matrix[2][2];

/**
 * The smallest eigenvector of a symmetric `matrix` is the largest of `trace * I - matrix`. Squaring that repeatedly
 * leaves rows that are all multiples of it.
 */
function findSmallestEigenvector(matrix) {
  const trace = computeTrace(matrix) || 1;
  let power = matrix.map((row, rowIndex) => row.map((value, index) => (index === rowIndex ? trace : 0) - value));
  for (let step = 0; step < SQUARING_COUNT; step++) {
    const scale = 1 / computeTrace(power);
    const scaled = power.map((row) => scaleVector(row, scale));
    power = scaled.map((row) => scaled.map((column) => computeDotProduct(row, column)));
  }
  return normalizeVector(power.reduce((longest, row) => (computeLength(row) > computeLength(longest) ? row : longest)));
}
