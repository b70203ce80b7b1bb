import {readVector} from '../../js/scans/geometry/vector';

function listVectors(values) {
  return Array.from({length: values.length / 3}, (_, index) => readVector(values, index));
}

export function formatAsciiStl({positions, indices}) {
  const facets = listVectors(indices).flatMap((triangle) => [
    'facet normal 0 0 0',
    'outer loop',
    ...triangle.map((vertex) => `vertex ${readVector(positions, vertex).join(' ')}`),
    'endloop',
    'endfacet',
  ]);
  return ['solid shape', ...facets, 'endsolid shape', ''].join('\n');
}

export function formatAsciiPly({positions, indices}) {
  return [
    'ply',
    'format ascii 1.0',
    `element vertex ${positions.length / 3}`,
    ...['x', 'y', 'z'].map((axis) => `property float ${axis}`),
    `element face ${indices.length / 3}`,
    'property list uchar int vertex_indices',
    'end_header',
    ...listVectors(positions).map((position) => position.join(' ')),
    ...listVectors(indices).map((triangle) => `3 ${triangle.join(' ')}`),
    '',
  ].join('\n');
}
