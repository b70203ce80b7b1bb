import chunk from 'lodash/chunk';
import once from 'lodash/once';
import replay from './legReplay.json';

export const PROGRESS_STEPS = replay.progressSteps;

function decodeTriples(base64, ArrayType) {
  const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
  return chunk(new ArrayType(bytes.buffer), 3);
}

function decodeMesh({int16Positions, uint16Indices, triangleCounts}) {
  return {
    vertices: decodeTriples(int16Positions, Int16Array).map((vertex) => vertex.map((unit) => unit / replay.unitsPerMm)),
    triangles: decodeTriples(uint16Indices, Uint16Array),
    triangleCounts,
  };
}

/** A coarse copy of the leg. At step n, its first `triangleCounts[n]` triangles have been scanned. */
export const getLiveViewMesh = once(() => decodeMesh(replay.liveViewMesh));

/** Returns the part of the leg that has been scanned at `stepIndex`, as OBJ text in millimetres. */
export function formatScanAsObj(stepIndex) {
  const mesh = decodeMesh(replay.scanMesh);
  const triangles = mesh.triangles.slice(0, mesh.triangleCounts[stepIndex]);
  const vertexCount = new Set(triangles.flat()).size;
  const lines = [
    ...mesh.vertices.slice(0, vertexCount).map((vertex) => `v ${vertex.join(' ')}`),
    ...triangles.map(([a, b, c]) => `f ${a + 1} ${b + 1} ${c + 1}`),
  ];
  return {objText: `${lines.join('\n')}\n`, vertexCount};
}
