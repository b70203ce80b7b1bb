import {createTube} from '../../../../dev/shapes/createTube';
import {computeBounds, countTriangles, scaleMesh} from '../../geometry/mesh';
import {sliceMesh} from '../../geometry/sliceMesh';
import {computeCrossProduct, computeDotProduct, readVector} from '../../geometry/vector';
import {encodeStl} from '../encodeStl';
import {inferUnit, MILLIMETERS_PER_UNIT} from '../meshUnits';
import {parseMeshFile} from '../parseMeshFile';
import {decodeScanObj, encodeScanObj} from '../scanObj';

const ASYMMETRIC_TETRAHEDRON = {
  positions: new Float32Array([0, 0, 0, 250, 0, 0, 0, 90, 0, 0, 0, 60]),
  indices: new Uint32Array([0, 2, 1, 0, 1, 3, 0, 3, 2, 1, 2, 3]),
};

const encodeText = (text) => new TextEncoder().encode(text);
const storeAndReopen = (mesh) => decodeScanObj(encodeText(encodeScanObj(mesh)));

function computeSignedVolume(mesh) {
  return Array.from({length: countTriangles(mesh)}, (_, triangle) => {
    const [a, b, c] = readVector(mesh.indices, triangle).map((vertex) => readVector(mesh.positions, vertex));
    return computeDotProduct(a, computeCrossProduct(b, c)) / 6;
  }).reduce((sum, volume) => sum + volume);
}

describe('a cylinder of radius 0.05, in meters', () => {
  function importCylinder() {
    const mesh = parseMeshFile('limb.stl', encodeStl(createTube({radius: 0.05, length: 0.3})));
    const unit = inferUnit(computeBounds(mesh.positions).size, 'lowerLeg');
    return storeAndReopen(scaleMesh(mesh, MILLIMETERS_PER_UNIT[unit]));
  }

  test('is 314 mm round', () => {
    expect(Math.round(sliceMesh(importCylinder(), [50, 0, 1], [0, 0, 1]).perimeter)).toBe(314);
  });

  test('exports as an STL 100 wide', () => {
    const exported = parseMeshFile('limb.stl', encodeStl(importCylinder()));

    expect(computeBounds(exported.positions).size).toEqual([100, 100, 300]);
  });
});

test.each([
  ['limb.stl', encodeStl],
  ['limb.obj', (mesh) => encodeText(encodeScanObj(mesh))],
])('export to %s does not mirror an asymmetric shape', (name, encode) => {
  const mesh = parseMeshFile(name, encode(storeAndReopen(ASYMMETRIC_TETRAHEDRON)));

  expect(computeBounds(mesh.positions).center).toEqual([125, 45, 30]);
  expect(computeSignedVolume(mesh)).toBe((250 * 90 * 60) / 6);
});

test('a stored scan keeps its coordinates to a micrometer', () => {
  const mesh = createTube({center: [-812.34567, 0.0004, 3]});

  const reopened = storeAndReopen(mesh);

  expect(reopened.indices).toEqual(mesh.indices);
  expect(reopened.positions.every((value, offset) => Math.abs(value - mesh.positions[offset]) < 0.001)).toBe(true);
});

test.each([
  ['a quad', 'v 0 0 0\nv 1 0 0\nv 1 1 0\nv 0 1 0\nf 1 2 3 4\n'],
  ['an exponent', 'v 0 0 1e2\nv 1 0 0\nv 1 1 0\nf 1 2 3\n'],
  ['an unknown vertex', 'v 0 0 0\nv 1 0 0\nv 1 1 0\nf 1 2 4\n'],
  ['a truncated line', 'v 0 0 0\nv 1 0 0\nv 1 1 0\nf 1 2'],
])('decodeScanObj returns null for %s', (_, text) => {
  expect(decodeScanObj(encodeText(text))).toBeNull();
});

test.each([
  [[120, 110, 310], 'transtibial', 'mm'],
  [[25, 9, 8], 'foot', 'cm'],
  [[0.25, 0.09, 0.08], 'foot', 'm'],
  [[6, 7.5, 7], 'head', 'in'],
  [[1.7, 1.8, 0.3], 'lowerLeg', 'dm'],
  [[1700, 1800, 300], 'lowerLeg', 'mm'],
])('infers the unit of a %p box of a %s as %s', (size, bodyRegion, expected) => {
  expect(inferUnit(size, bodyRegion)).toBe(expected);
});
