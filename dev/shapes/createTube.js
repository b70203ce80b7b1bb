/**
 * Builds an open tube along z with outward winding, as an indexed mesh. Its circumference at a ring is known exactly:
 * see `computePolygonPerimeter`.
 *
 * @param {object} options
 * @param {(z: number) => number} [options.getRadius] replaces the constant `radius`
 * @param {number} [options.arcDegrees] below 360 leaves a gap along the tube
 */
export function createTube({
  radius = 50,
  getRadius = () => radius,
  length = 200,
  sideCount = 120,
  ringCount = 51,
  arcDegrees = 360,
  center = [0, 0, 0],
} = {}) {
  const columnCount = arcDegrees === 360 ? sideCount : sideCount + 1;
  const positions = [];
  const indices = [];
  for (let ring = 0; ring < ringCount; ring++) {
    const z = (ring / (ringCount - 1) - 0.5) * length;
    for (let column = 0; column < columnCount; column++) {
      const angle = (column / sideCount) * arcDegrees * (Math.PI / 180);
      positions.push(center[0] + getRadius(z) * Math.cos(angle), center[1] + getRadius(z) * Math.sin(angle));
      positions.push(center[2] + z);
    }
  }
  for (let ring = 0; ring < ringCount - 1; ring++) {
    for (let side = 0; side < sideCount; side++) {
      const first = ring * columnCount + side;
      const second = ring * columnCount + ((side + 1) % columnCount);
      indices.push(first, second, second + columnCount, first, second + columnCount, first + columnCount);
    }
  }
  return {positions: new Float32Array(positions), indices: new Uint32Array(indices)};
}

export function computePolygonPerimeter(radius, sideCount = 120) {
  return 2 * sideCount * radius * Math.sin(Math.PI / sideCount);
}

export function mergeMeshes(first, second) {
  const vertexOffset = first.positions.length / 3;
  return {
    positions: new Float32Array([...first.positions, ...second.positions]),
    indices: new Uint32Array([...first.indices, ...second.indices.map((index) => index + vertexOffset)]),
  };
}
