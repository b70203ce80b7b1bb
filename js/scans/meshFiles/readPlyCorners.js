/* global TextDecoder */
import {PLYLoader} from 'three/addons/loaders/PLYLoader.js';
import {MeshFileError} from './MeshFileError';
import {checkTriangleCount} from './meshLimits';

const MAX_HEADER_BYTE_COUNT = 65536;

/** Returns x, y, z of each triangle corner of a binary or ASCII PLY file. */
export function readPlyCorners(bytes) {
  const {isAscii, faceCount, elementCount} = readHeader(bytes);
  if (elementCount > bytes.length) {
    throw new MeshFileError('damaged', `PLY declares ${elementCount} elements in ${bytes.length} bytes`);
  }
  if (faceCount === 0) {
    return new Float32Array();
  }
  checkTriangleCount(faceCount);
  const geometry = new PLYLoader().parse(isAscii ? decodeAscii(bytes, elementCount) : new Uint8Array(bytes).buffer);
  const corners = listCorners(geometry);
  // PLYLoader skips a face that is cut short.
  if (corners.length / 9 < faceCount) {
    throw new MeshFileError('damaged', `PLY declares ${faceCount} faces, ${corners.length / 9} triangles are readable`);
  }
  return corners;
}

function readHeader(bytes) {
  const header = /^ply\s[^]*?end_header/.exec(new TextDecoder().decode(bytes.subarray(0, MAX_HEADER_BYTE_COUNT)))?.[0];
  if (!header) {
    throw new MeshFileError('damaged', 'PLY header is missing or truncated');
  }
  const elements = Array.from(header.matchAll(/^\s*element\s+(\S+)\s+(\d+)/gm), ([, name, count]) => ({
    name,
    count: Number(count),
  }));
  return {
    isAscii: /^\s*format\s+ascii/m.test(header),
    faceCount: elements.find((element) => element.name === 'face')?.count ?? 0,
    elementCount: elements.reduce((sum, element) => sum + element.count, 0),
  };
}

/** PLYLoader stops silently at the end of a truncated text, reads "1,5" as 1, and misses a padded `end_header`. */
function decodeAscii(bytes, elementCount) {
  const text = new TextDecoder().decode(bytes);
  const body = text.slice(text.indexOf('end_header') + 'end_header'.length);
  const lineCount = body.match(/\S.*/g)?.length ?? 0;
  if (lineCount < elementCount) {
    throw new MeshFileError('damaged', `PLY declares ${elementCount} elements and has ${lineCount} lines`);
  }
  if (body.includes(',')) {
    throw new MeshFileError('damaged', 'PLY has a comma among its numbers, expected decimal points and spaces');
  }
  return text.replace(/end_header[ \t]+/, 'end_header');
}

/** An index with no vertex gives NaN coordinates. */
function listCorners({index, attributes}) {
  const positions = attributes.position.array;
  if (!index) {
    // PLYLoader has already separated the triangles of a file with per-face colors or texture coordinates.
    return positions;
  }
  const corners = new Float32Array(index.count * 3);
  index.array.forEach((vertex, corner) => {
    corners[corner * 3] = positions[vertex * 3];
    corners[corner * 3 + 1] = positions[vertex * 3 + 1];
    corners[corner * 3 + 2] = positions[vertex * 3 + 2];
  });
  return corners;
}
