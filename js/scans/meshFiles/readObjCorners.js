/* global TextDecoder */
import {OBJLoader} from 'three/addons/loaders/OBJLoader.js';
import {MeshFileError} from './MeshFileError';
import {checkTriangleCount} from './meshLimits';

const GEOMETRY_LINE = /^[vf](\s|$)/;
const VERTEX_LINE = /^v(\s+[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?){3,7}$/i;
const FACE_LINE = /^f(\s+-?\d+(\/[-\d/]*)?){3,}$/;

/** Returns x, y, z of each triangle corner of an OBJ file, with all its groups merged. */
export function readObjCorners(bytes) {
  // OBJLoader reads "1,5" as 1, and one polyline turns its whole group into lines. So it gets only checked vertices
  // and faces.
  const lines = new TextDecoder()
    .decode(bytes)
    .replace(/\\\r?\n/g, ' ')
    .replace(/#.*/g, '')
    .split(/[\r\n]+/)
    .map((line) => line.trim())
    .filter((line) => GEOMETRY_LINE.test(line));
  const invalidLine = lines.find((line) => !(line[0] === 'v' ? VERTEX_LINE : FACE_LINE).test(line));
  if (invalidLine) {
    throw new MeshFileError('damaged', `OBJ line "${invalidLine.slice(0, 60)}" is not a valid vertex or face`);
  }
  if (lines.length === 0) {
    throw new MeshFileError('damaged', 'OBJ has no vertices');
  }
  checkTriangleCount(lines.reduce((count, line) => count + (line[0] === 'f' ? line.split(/\s+/).length - 3 : 0), 0));
  const surface = new OBJLoader().parse(lines.join('\n')).children.find((child) => child.isMesh);
  return surface?.geometry.attributes.position.array ?? new Float32Array();
}
