import {computeBounds} from './mesh';

/** Grid cell size as a fraction of the mesh's longest side: above float32 rounding, far below any scanner's detail. */
const RELATIVE_CELL_SIZE = 1e-6;
const EMPTY_SLOT = -1;

/**
 * Builds an indexed mesh from separate triangles. Corners at the same position become one vertex, and triangles that
 * collapse are dropped.
 *
 * @param {ArrayLike<number>} corners x, y, z of three corners for each triangle
 * @returns {import('./mesh').Mesh}
 */
export function weldVertices(corners) {
  const cornerCount = corners.length / 3;
  const cellsPerUnit = 1 / (Math.max(...computeBounds(corners).size) * RELATIVE_CELL_SIZE);
  // An open-addressing hash table from grid cell to vertex index: a Map with string keys is many times slower.
  const slots = new Int32Array(2 ** Math.ceil(Math.log2(cornerCount + 1))).fill(EMPTY_SLOT);
  const slotMask = slots.length - 1;
  const cells = new Int32Array(corners.length);
  const positions = new Float32Array(corners.length);
  let vertexCount = 0;

  function findOrAddVertex(offset) {
    const x = Math.round(corners[offset] * cellsPerUnit) | 0;
    const y = Math.round(corners[offset + 1] * cellsPerUnit) | 0;
    const z = Math.round(corners[offset + 2] * cellsPerUnit) | 0;
    const hash = Math.imul(x, 73856093) ^ Math.imul(y, 19349663) ^ Math.imul(z, 83492791);
    let slot = (hash ^ (hash >>> 15)) & slotMask;
    for (; slots[slot] !== EMPTY_SLOT; slot = (slot + 1) & slotMask) {
      const cellOffset = slots[slot] * 3;
      if (cells[cellOffset] === x && cells[cellOffset + 1] === y && cells[cellOffset + 2] === z) {
        return slots[slot];
      }
    }
    slots[slot] = vertexCount;
    cells.set([x, y, z], vertexCount * 3);
    positions.set([corners[offset], corners[offset + 1], corners[offset + 2]], vertexCount * 3);
    return vertexCount++;
  }

  const indices = new Uint32Array(cornerCount);
  let indexCount = 0;
  for (let offset = 0; offset < corners.length; offset += 9) {
    const a = findOrAddVertex(offset);
    const b = findOrAddVertex(offset + 3);
    const c = findOrAddVertex(offset + 6);
    if (a !== b && b !== c && a !== c) {
      indices[indexCount++] = a;
      indices[indexCount++] = b;
      indices[indexCount++] = c;
    }
  }
  return {positions: positions.slice(0, vertexCount * 3), indices: indices.slice(0, indexCount)};
}
