import {weldVertices} from '../geometry/weldVertices';
import {MeshFileError} from './MeshFileError';
import {checkByteCount, checkTriangleCount} from './meshLimits';
import {readObjCorners} from './readObjCorners';
import {readPlyCorners} from './readPlyCorners';
import {readStlCorners} from './readStlCorners';

const READERS_BY_EXTENSION = new Map([
  ['obj', readObjCorners],
  ['ply', readPlyCorners],
  ['stl', readStlCorners],
]);

/**
 * Parses an STL, OBJ or PLY file from another scanner into a welded mesh, in the file's own unit. Importing this
 * module loads three.
 *
 * @param {string} fileName its extension selects the format
 * @param {Uint8Array} bytes
 * @returns {import('../geometry/mesh').Mesh}
 * @throws {MeshFileError}
 */
export function parseMeshFile(fileName, bytes) {
  const extension = fileName.split('.').pop().toLowerCase();
  if (!READERS_BY_EXTENSION.has(extension)) {
    throw new MeshFileError('unsupportedFormat', 'file extension is not stl, obj or ply');
  }
  checkByteCount(bytes.length);
  const corners = readCorners(extension, bytes);
  checkTriangleCount(corners.length / 9);
  if (!corners.every(Number.isFinite)) {
    throw new MeshFileError('damaged', 'a triangle has a missing vertex or a coordinate that is not a finite number');
  }
  const mesh = weldVertices(corners);
  if (mesh.indices.length === 0) {
    throw new MeshFileError('noSurface', 'file has no triangles');
  }
  return mesh;
}

function readCorners(extension, bytes) {
  try {
    return READERS_BY_EXTENSION.get(extension)(bytes);
  } catch (error) {
    throw error instanceof MeshFileError
      ? error
      : new MeshFileError('damaged', `parse ${extension} file: ${error.message}`);
  }
}
