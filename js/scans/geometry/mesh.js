import {interpolateVectors, subtractVectors} from './vector';

/**
 * An indexed triangle mesh. Loops over all vertices or triangles use scalars and allocate nothing, because Hermes
 * interprets them.
 *
 * @typedef {object} Mesh
 * @property {Float32Array} positions x, y, z of each vertex
 * @property {Uint32Array} indices three vertex indices for each triangle, counterclockwise seen from outside
 */

export const countVertices = (mesh) => mesh.positions.length / 3;

export const countTriangles = (mesh) => mesh.indices.length / 3;

/** Returns the center and the size of the axis-aligned box around `positions`. */
export function computeBounds(positions) {
  const minimum = [];
  const maximum = [];
  for (let axis = 0; axis < 3; axis++) {
    let lowest = Infinity;
    let highest = -Infinity;
    for (let offset = axis, end = positions.length; offset < end; offset += 3) {
      const value = positions[offset];
      lowest = value < lowest ? value : lowest;
      highest = value > highest ? value : highest;
    }
    minimum.push(lowest);
    maximum.push(highest);
  }
  return {center: interpolateVectors(minimum, maximum, 0.5), size: subtractVectors(maximum, minimum)};
}

export function scaleMesh({positions, indices}, factor) {
  return {positions: positions.map((value) => value * factor), indices};
}

/** Returns the area-weighted unit normal of each vertex, as a flat x, y, z array. */
export function computeVertexNormals({positions, indices}) {
  const normals = new Float32Array(positions.length);
  for (let corner = 0, end = indices.length; corner < end; corner += 3) {
    const a = indices[corner] * 3;
    const b = indices[corner + 1] * 3;
    const c = indices[corner + 2] * 3;
    const ax = positions[a];
    const ay = positions[a + 1];
    const az = positions[a + 2];
    const abX = positions[b] - ax;
    const abY = positions[b + 1] - ay;
    const abZ = positions[b + 2] - az;
    const acX = positions[c] - ax;
    const acY = positions[c + 1] - ay;
    const acZ = positions[c + 2] - az;
    const x = abY * acZ - abZ * acY;
    const y = abZ * acX - abX * acZ;
    const z = abX * acY - abY * acX;
    for (let side = 0; side < 3; side++) {
      const offset = indices[corner + side] * 3;
      normals[offset] += x;
      normals[offset + 1] += y;
      normals[offset + 2] += z;
    }
  }
  for (let offset = 0, end = normals.length; offset < end; offset += 3) {
    const x = normals[offset];
    const y = normals[offset + 1];
    const z = normals[offset + 2];
    const length = Math.sqrt(x * x + y * y + z * z) || 1;
    normals[offset] = x / length;
    normals[offset + 1] = y / length;
    normals[offset + 2] = z / length;
  }
  return normals;
}

/** Returns the index of the vertex nearest to the point. */
export function findNearestVertex({positions}, [pointX, pointY, pointZ]) {
  let nearestOffset = 0;
  let nearestSquaredDistance = Infinity;
  for (let offset = 0, end = positions.length; offset < end; offset += 3) {
    const x = positions[offset] - pointX;
    const y = positions[offset + 1] - pointY;
    const z = positions[offset + 2] - pointZ;
    const squaredDistance = x * x + y * y + z * z;
    if (squaredDistance < nearestSquaredDistance) {
      nearestSquaredDistance = squaredDistance;
      nearestOffset = offset;
    }
  }
  return nearestOffset / 3;
}

/** Returns at most `maxCount` evenly spaced vertex indices. */
export function sampleVertices(mesh, maxCount) {
  const stride = Math.max(1, countVertices(mesh) / maxCount);
  return Array.from({length: Math.floor(countVertices(mesh) / stride)}, (_, index) => Math.floor(index * stride));
}
