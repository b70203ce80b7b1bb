import {MeshFileError} from './MeshFileError';

export const MAX_BYTE_COUNT = 64 * 1024 * 1024;
export const MAX_TRIANGLE_COUNT = 1000000;
export const MIN_VERTEX_COUNT = 5000;

export function checkByteCount(byteCount) {
  if (byteCount > MAX_BYTE_COUNT) {
    throw new MeshFileError('tooLarge', `file has ${byteCount} bytes, the limit is ${MAX_BYTE_COUNT}`);
  }
}

export function checkTriangleCount(triangleCount) {
  if (triangleCount > MAX_TRIANGLE_COUNT) {
    throw new MeshFileError(
      'tooManyTriangles',
      `mesh has ${triangleCount} triangles, the limit is ${MAX_TRIANGLE_COUNT}`,
    );
  }
}

export function checkVertexCount(vertexCount) {
  if (vertexCount < MIN_VERTEX_COUNT) {
    throw new MeshFileError('incomplete', `mesh has ${vertexCount} vertices, a scan needs ${MIN_VERTEX_COUNT}`);
  }
}
