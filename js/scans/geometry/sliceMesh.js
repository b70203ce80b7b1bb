import {findCrossingTriangles} from './findCrossingTriangles';
import {countVertices} from './mesh';
import {computeDistance, computeDotProduct, readVector, scaleVector} from './vector';

/**
 * @typedef {object} ContourNode where the plane crosses a mesh edge
 * @property {import('./vector').Vector} point
 * @property {number} vertex one end of that edge
 * @property {ContourNode[]} neighbors
 *
 * @typedef {object} Contour
 * @property {[ContourNode, ContourNode][]} segments
 * @property {number} perimeter the sum of the segments' lengths; an open contour gets no closing chord
 * @property {boolean} isClosed false when the contour ends at a hole or at the rim of the mesh
 */

/**
 * Cuts a welded mesh with the plane through `point` and returns the one contour nearest to `point`. Other contours
 * (the second leg, toes, bones) are left out. A plane that misses the mesh gives an open contour with no segments.
 *
 * @param {import('./mesh').Mesh} mesh
 * @returns {Contour}
 */
export function sliceMesh(mesh, point, normal) {
  let segments = findSegments(mesh, point, normal);
  if (segments.length === 0) {
    // A plane along the lowest ring of vertices has nothing below it; seen from the other side it crosses that ring.
    segments = findSegments(mesh, point, scaleVector(normal, -1));
  }
  if (segments.length === 0) {
    return {segments, perimeter: 0, isClosed: false};
  }
  const nodes = collectConnectedNodes(findNearestSegment(segments, point)[0]);
  const contourSegments = segments.filter((segment) => nodes.has(segment[0]));
  return {
    segments: contourSegments,
    perimeter: contourSegments.reduce((sum, segment) => sum + computeDistance(segment[0].point, segment[1].point), 0),
    isClosed: Array.from(nodes).every((node) => node.neighbors.length > 1),
  };
}

/** Nodes are keyed by mesh edge and not by position, so a plane through vertices still gives connected segments. */
function findSegments(mesh, point, normal) {
  const {triangles, isAbove} = findCrossingTriangles(mesh, point, normal);
  const vertexCount = countVertices(mesh);
  const planeOffset = computeDotProduct(point, normal);
  const nodesByEdge = new Map();

  function getNode(first, second) {
    const edgeKey = first < second ? first * vertexCount + second : second * vertexCount + first;
    let node = nodesByEdge.get(edgeKey);
    if (!node) {
      const start = readVector(mesh.positions, first);
      const end = readVector(mesh.positions, second);
      node = {point: intersectEdge(start, end, normal, planeOffset), vertex: first, neighbors: []};
      nodesByEdge.set(edgeKey, node);
    }
    return node;
  }

  const segments = [];
  for (const triangle of triangles) {
    const a = mesh.indices[triangle * 3];
    const b = mesh.indices[triangle * 3 + 1];
    const c = mesh.indices[triangle * 3 + 2];
    const start = isAbove[a] !== isAbove[b] ? getNode(a, b) : getNode(b, c);
    const end = isAbove[a] !== isAbove[c] ? getNode(a, c) : getNode(b, c);
    const isDuplicateTriangle = start.neighbors.includes(end);
    if (!isDuplicateTriangle) {
      start.neighbors.push(end);
      end.neighbors.push(start);
      segments.push([start, end]);
    }
  }
  return segments;
}

function intersectEdge(start, end, normal, planeOffset) {
  const startHeight = computeDotProduct(start, normal) - planeOffset;
  const endHeight = computeDotProduct(end, normal) - planeOffset;
  const fraction = startHeight / (startHeight - endHeight);
  return [
    start[0] + (end[0] - start[0]) * fraction,
    start[1] + (end[1] - start[1]) * fraction,
    start[2] + (end[2] - start[2]) * fraction,
  ];
}

function findNearestSegment(segments, point) {
  let nearest = segments[0];
  let nearestSquaredDistance = Infinity;
  for (const segment of segments) {
    const squaredDistance = computeSquaredDistanceToSegment(point, segment[0].point, segment[1].point);
    if (squaredDistance < nearestSquaredDistance) {
      nearest = segment;
      nearestSquaredDistance = squaredDistance;
    }
  }
  return nearest;
}

function computeSquaredDistanceToSegment(point, start, end) {
  const direction = [end[0] - start[0], end[1] - start[1], end[2] - start[2]];
  const offset = [point[0] - start[0], point[1] - start[1], point[2] - start[2]];
  const projection = computeDotProduct(offset, direction) / (computeDotProduct(direction, direction) || 1);
  const fraction = Math.min(1, Math.max(0, projection));
  const x = offset[0] - direction[0] * fraction;
  const y = offset[1] - direction[1] * fraction;
  const z = offset[2] - direction[2] * fraction;
  return x * x + y * y + z * z;
}

function collectConnectedNodes(firstNode) {
  const nodes = new Set([firstNode]);
  // Iterating a Set also visits the elements added meanwhile.
  nodes.forEach((node) => node.neighbors.forEach((neighbor) => nodes.add(neighbor)));
  return nodes;
}
