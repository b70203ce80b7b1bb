import {createTube} from '../../../../dev/shapes/createTube';
import {formatAsciiPly, formatAsciiStl} from '../../../../dev/shapes/meshText';
import {computeBounds, countTriangles, countVertices} from '../../geometry/mesh';
import {encodeStl} from '../encodeStl';
import {MAX_BYTE_COUNT, MAX_TRIANGLE_COUNT} from '../meshLimits';
import {parseMeshFile} from '../parseMeshFile';
import {encodeScanObj} from '../scanObj';

const TUBE = createTube({sideCount: 8, ringCount: 3});
const SQUARE = 'v 0 0 0\nv 1 0 0\nv 1 1 0\nv 0 1 0\n';

const encodeText = (text) => new TextEncoder().encode(text);
const concatBytes = (...parts) => new Uint8Array(parts.flatMap((part) => Array.from(part)));
const parseContent = (name, content) =>
  parseMeshFile(name, typeof content === 'string' ? encodeText(content) : content);

function encodeBinaryPly(mesh) {
  const header = formatAsciiPly(mesh)
    .replace('ascii', 'binary_little_endian')
    .replace(/end_header\n[^]*/, 'end_header\n');
  const faces = Array.from({length: countTriangles(mesh)}, (_, index) =>
    concatBytes([3], new Uint8Array(mesh.indices.buffer, index * 12, 12)),
  );
  return concatBytes(encodeText(header), new Uint8Array(mesh.positions.buffer), ...faces);
}

const STL_WITH_SOLID_HEADER = concatBytes(encodeText('solid'), encodeStl(TUBE).subarray(5));

test.each([
  ['binary STL', 'limb.stl', encodeStl(TUBE)],
  ['binary STL that starts with "solid"', 'limb.stl', STL_WITH_SOLID_HEADER],
  ['padded binary STL that starts with "solid"', 'limb.stl', concatBytes(STL_WITH_SOLID_HEADER, new Uint8Array(100))],
  ['ASCII STL', 'limb.stl', formatAsciiStl(TUBE)],
  ['uppercase ASCII STL', 'LIMB.STL', formatAsciiStl(TUBE).toUpperCase()],
  ['OBJ', 'limb.obj', encodeScanObj(TUBE)],
  ['OBJ with a byte order mark and CRLF', 'limb.obj', `\uFEFF${encodeScanObj(TUBE).replace(/\n/g, '\r\n')}`],
  ['OBJ with a polyline among its faces', 'limb.obj', `${encodeScanObj(TUBE)}l 1 2\n`],
  ['ASCII PLY', 'limb.ply', formatAsciiPly(TUBE)],
  ['ASCII PLY with trailing spaces', 'limb.ply', formatAsciiPly(TUBE).replace(/\n/g, '  \n')],
  ['binary PLY', 'limb.ply', encodeBinaryPly(TUBE)],
])('loads and welds every triangle of a %s', (_, name, content) => {
  const mesh = parseContent(name, content);

  expect(countTriangles(mesh)).toBe(32);
  expect(countVertices(mesh)).toBe(24);
  expect(computeBounds(mesh.positions).size).toEqual([100, 100, 200]);
});

test('splits an OBJ quad with texture and relative indices', () => {
  const mesh = parseContent('limb.obj', `${SQUARE}vt 0 0\ng skin\nf -4/1 -3/1 -2/1 -1/1 # quad\n`);

  expect(Array.from(mesh.indices)).toEqual([0, 1, 2, 0, 2, 3]);
});

test('welds vertices that differ by rounding only', () => {
  expect(countVertices(parseContent('limb.obj', `${SQUARE}v -2e-16 0 0\nf 1 2 3\nf 5 3 4\n`))).toBe(4);
});

test.each([
  ['an unknown extension', 'unsupportedFormat', 'limb.glb', 'glTF'],
  ['an empty file', 'damaged', 'limb.stl', ''],
  ['text that is not a mesh', 'damaged', 'limb.obj', '<html>Not found</html>'],
  ['a truncated binary STL', 'damaged', 'limb.stl', encodeStl(TUBE).subarray(0, 900)],
  ['a truncated binary STL that starts with "solid"', 'damaged', 'limb.stl', STL_WITH_SOLID_HEADER.subarray(0, 900)],
  ['an STL with more triangles than declared', 'damaged', 'limb.stl', concatBytes(encodeStl(TUBE), Array(50).fill(1))],
  ['a truncated ASCII STL', 'damaged', 'limb.stl', formatAsciiStl(TUBE).slice(0, 900)],
  ['an STL with decimal commas', 'damaged', 'limb.stl', formatAsciiStl(TUBE).replace(/\./g, ',')],
  ['an OBJ with decimal commas', 'damaged', 'limb.obj', encodeScanObj(TUBE).replace(/\./g, ',')],
  ['an OBJ that ends inside a face', 'damaged', 'limb.obj', `${SQUARE}f 1 2 3\nf 1 3`],
  ['an OBJ face with an unknown vertex', 'damaged', 'limb.obj', `${SQUARE}f 1 2 9\n`],
  ['a truncated ASCII PLY', 'damaged', 'limb.ply', formatAsciiPly(TUBE).slice(0, -40)],
  ['a truncated binary PLY', 'damaged', 'limb.ply', encodeBinaryPly(TUBE).subarray(0, 600)],
  ['a PLY face with an unknown vertex', 'damaged', 'limb.ply', formatAsciiPly(TUBE).replace('3 0 1 9', '3 0 1 99')],
  ['an OBJ point cloud', 'noSurface', 'limb.obj', SQUARE],
  ['a PLY point cloud', 'noSurface', 'limb.ply', formatAsciiPly({...TUBE, indices: []})],
])('rejects %s as %s', (_, code, name, content) => {
  expect(() => parseContent(name, content)).toThrow(expect.objectContaining({code}));
});

test('loads a PLY pentagon beside a quad', () => {
  const content = `ply
format ascii 1.0
element vertex 6
property float x
property float y
property float z
element face 2
property list uchar int vertex_indices
end_header
0 0 0\n1 0 0\n2 1 0\n1 2 0\n0 1 0\n0 0 1
5 0 1 2 3 4
4 0 1 2 5
`;

  expect(countTriangles(parseContent('limb.ply', content))).toBe(5);
});

test('rejects a file over 64 MB', () => {
  expect(() => parseMeshFile('limb.obj', new Uint8Array(MAX_BYTE_COUNT + 1))).toThrow(
    expect.objectContaining({code: 'tooLarge'}),
  );
});

test('rejects more than 1,000,000 triangles', () => {
  const bytes = new Uint8Array(84 + (MAX_TRIANGLE_COUNT + 1) * 50);
  new DataView(bytes.buffer).setUint32(80, MAX_TRIANGLE_COUNT + 1, true);

  expect(() => parseMeshFile('limb.stl', bytes)).toThrow(expect.objectContaining({code: 'tooManyTriangles'}));
});
