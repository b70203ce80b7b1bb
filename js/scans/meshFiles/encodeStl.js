import {countTriangles} from '../geometry/mesh';
import {computeCrossProduct, computeLength, readVector, scaleVector, subtractVectors} from '../geometry/vector';

export const STL_COUNT_OFFSET = 80;
export const STL_HEADER_BYTE_COUNT = 84;
export const STL_TRIANGLE_BYTE_COUNT = 50;

const TITLE = 'Trimline scan, UNITS=mm';

/** Encodes a mesh in millimeters as binary STL, with its axes and winding unchanged. */
export function encodeStl(mesh) {
  const {positions, indices} = mesh;
  const bytes = new Uint8Array(STL_HEADER_BYTE_COUNT + countTriangles(mesh) * STL_TRIANGLE_BYTE_COUNT);
  const view = new DataView(bytes.buffer);
  bytes.set(Array.from(TITLE.padEnd(STL_COUNT_OFFSET), (character) => character.charCodeAt(0)));
  view.setUint32(STL_COUNT_OFFSET, countTriangles(mesh), true);

  function writeVector(offset, vector) {
    view.setFloat32(offset, vector[0], true);
    view.setFloat32(offset + 4, vector[1], true);
    view.setFloat32(offset + 8, vector[2], true);
  }

  for (let corner = 0, offset = STL_HEADER_BYTE_COUNT; corner < indices.length; corner += 3) {
    const a = readVector(positions, indices[corner]);
    const b = readVector(positions, indices[corner + 1]);
    const c = readVector(positions, indices[corner + 2]);
    const normal = computeCrossProduct(subtractVectors(b, a), subtractVectors(c, a));
    writeVector(offset, scaleVector(normal, 1 / (computeLength(normal) || 1)));
    writeVector(offset + 12, a);
    writeVector(offset + 24, b);
    writeVector(offset + 36, c);
    offset += STL_TRIANGLE_BYTE_COUNT;
  }
  return bytes;
}
