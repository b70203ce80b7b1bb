import {computeDotProduct} from './vector';

/**
 * Finds the triangles that have vertices on both sides of a plane. A vertex on the plane counts as above it, so every
 * crossing triangle has exactly two crossing edges.
 *
 * @param {import('./mesh').Mesh} mesh
 * @returns {{triangles: number[], isAbove: Uint8Array}} triangle indices, and 1 or 0 for each vertex
 */
export function findCrossingTriangles({positions, indices}, point, normal) {
  const [normalX, normalY, normalZ] = normal;
  const planeOffset = computeDotProduct(point, normal);
  const isAbove = new Uint8Array(positions.length / 3);
  for (let vertex = 0, offset = 0, end = positions.length; offset < end; vertex++, offset += 3) {
    if (
      positions[offset] * normalX + positions[offset + 1] * normalY + positions[offset + 2] * normalZ >=
      planeOffset
    ) {
      isAbove[vertex] = 1;
    }
  }
  const triangles = [];
  for (let corner = 0, end = indices.length; corner < end; corner += 3) {
    const side = isAbove[indices[corner]];
    if (side !== isAbove[indices[corner + 1]] || side !== isAbove[indices[corner + 2]]) {
      triangles.push(corner / 3);
    }
  }
  return {triangles, isAbove};
}
