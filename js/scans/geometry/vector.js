/** @typedef {[number, number, number]} Vector */

export const addVectors = (a, b) => [a[0] + b[0], a[1] + b[1], a[2] + b[2]];

export const subtractVectors = (a, b) => [a[0] - b[0], a[1] - b[1], a[2] - b[2]];

export const scaleVector = (vector, factor) => [vector[0] * factor, vector[1] * factor, vector[2] * factor];

export const computeDotProduct = (a, b) => a[0] * b[0] + a[1] * b[1] + a[2] * b[2];

export const computeCrossProduct = (a, b) => [
  a[1] * b[2] - a[2] * b[1],
  a[2] * b[0] - a[0] * b[2],
  a[0] * b[1] - a[1] * b[0],
];

export const computeLength = (vector) => Math.sqrt(computeDotProduct(vector, vector));

export const computeDistance = (a, b) => computeLength(subtractVectors(a, b));

export const normalizeVector = (vector) => scaleVector(vector, 1 / computeLength(vector));

export const interpolateVectors = (a, b, fraction) => addVectors(a, scaleVector(subtractVectors(b, a), fraction));

/** Reads element `index` of a flat x, y, z array. */
export const readVector = (values, index) => [values[index * 3], values[index * 3 + 1], values[index * 3 + 2]];

/** Rotates `vector` counterclockwise by `angle` radians about the unit vector `axis` (Rodrigues' formula). */
export function rotateVector(vector, axis, angle) {
  const parallel = scaleVector(axis, computeDotProduct(vector, axis));
  const perpendicular = subtractVectors(vector, parallel);
  const rotated = addVectors(
    scaleVector(perpendicular, Math.cos(angle)),
    scaleVector(computeCrossProduct(axis, perpendicular), Math.sin(angle)),
  );
  return addVectors(parallel, rotated);
}

/** Returns a unit vector at a right angle to the unit vector `direction`. */
export function findPerpendicular(direction) {
  return normalizeVector(computeCrossProduct(direction, Math.abs(direction[0]) < 0.9 ? [1, 0, 0] : [0, 1, 0]));
}
