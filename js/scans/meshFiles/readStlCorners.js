/* global TextDecoder */
import {STLLoader} from 'three/addons/loaders/STLLoader.js';
import {STL_COUNT_OFFSET, STL_HEADER_BYTE_COUNT, STL_TRIANGLE_BYTE_COUNT} from './encodeStl';
import {MeshFileError} from './MeshFileError';
import {checkTriangleCount} from './meshLimits';

/** Returns x, y, z of each triangle corner of a binary or ASCII STL file. */
export function readStlCorners(bytes) {
  if (bytes.length < STL_HEADER_BYTE_COUNT) {
    throw new MeshFileError(
      'damaged',
      `STL has ${bytes.length} bytes, its header alone takes ${STL_HEADER_BYTE_COUNT}`,
    );
  }
  // Binary files may also start with "solid", so the size decides: text at the count's offset reads as gigabytes.
  const triangleCount = new DataView(bytes.buffer, bytes.byteOffset, bytes.length).getUint32(STL_COUNT_OFFSET, true);
  const binaryByteCount = STL_HEADER_BYTE_COUNT + triangleCount * STL_TRIANGLE_BYTE_COUNT;
  return binaryByteCount <= bytes.length ? readBinary(bytes, triangleCount, binaryByteCount) : readAscii(bytes);
}

function readBinary(bytes, triangleCount, byteCount) {
  checkTriangleCount(triangleCount);
  const trailer = bytes.subarray(byteCount);
  if (trailer.length >= STL_TRIANGLE_BYTE_COUNT && trailer.some((byte) => byte !== 0)) {
    throw new MeshFileError('damaged', `STL has ${trailer.length} bytes after its ${triangleCount} triangles`);
  }
  return new STLLoader().parse(new Uint8Array(bytes.subarray(0, byteCount)).buffer).attributes.position.array;
}

function readAscii(bytes) {
  const text = new TextDecoder().decode(bytes).trim().toLowerCase();
  if (!text.startsWith('solid') || !text.includes('endsolid')) {
    throw new MeshFileError('damaged', 'STL is truncated, or is not an STL file');
  }
  if (/^\s*vertex\s.*[^\d\s.e+-]/m.test(text)) {
    throw new MeshFileError('damaged', 'STL has a vertex coordinate that is not a number with a decimal point');
  }
  const facetCount = text.match(/\bfacet\s+normal\b/g)?.length ?? 0;
  const corners = new STLLoader().parse(text).attributes.position.array;
  if (corners.length !== facetCount * 9) {
    throw new MeshFileError('damaged', `STL has ${facetCount} facets and ${corners.length / 3} readable vertices`);
  }
  return corners;
}
