import {findCrossingTriangles} from './findCrossingTriangles';
import {
  addVectors,
  computeCrossProduct,
  computeDotProduct,
  findPerpendicular,
  readVector,
  scaleVector,
  subtractVectors,
} from './vector';

/** Barycentric margin, so that a ray along an edge between two triangles hits at least one of them. */
const EDGE_TOLERANCE = 1e-9;

/**
 * Returns the first point where a ray meets the mesh, from either side of the surface, or null.
 *
 * @param {import('./mesh').Mesh} mesh
 * @param {{origin: import('./vector').Vector, direction: import('./vector').Vector}} ray with a unit direction
 */
export function pickSurfacePoint(mesh, ray) {
  // Only a triangle that crosses a plane containing the ray can be hit.
  const {triangles} = findCrossingTriangles(mesh, ray.origin, findPerpendicular(ray.direction));
  const distance = triangles.reduce(
    (nearest, triangle) => Math.min(nearest, intersectTriangle(mesh, triangle, ray)),
    Infinity,
  );
  return distance === Infinity ? null : addVectors(ray.origin, scaleVector(ray.direction, distance));
}

/** Returns the distance along the ray to the triangle, or Infinity (Möller-Trumbore). */
function intersectTriangle({positions, indices}, triangle, {origin, direction}) {
  const a = readVector(positions, indices[triangle * 3]);
  const ab = subtractVectors(readVector(positions, indices[triangle * 3 + 1]), a);
  const ac = subtractVectors(readVector(positions, indices[triangle * 3 + 2]), a);
  const offset = subtractVectors(origin, a);
  const directionCrossAc = computeCrossProduct(direction, ac);
  const offsetCrossAb = computeCrossProduct(offset, ab);
  const determinant = computeDotProduct(ab, directionCrossAc);
  const u = computeDotProduct(offset, directionCrossAc) / determinant;
  const v = computeDotProduct(direction, offsetCrossAb) / determinant;
  const distance = computeDotProduct(ac, offsetCrossAb) / determinant;
  const isHit = u >= -EDGE_TOLERANCE && v >= -EDGE_TOLERANCE && u + v <= 1 + EDGE_TOLERANCE && distance >= 0;
  return isHit ? distance : Infinity;
}
