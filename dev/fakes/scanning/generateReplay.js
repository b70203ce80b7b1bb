// Rewrites legReplay.json from what fuse-depth makes of a simulated scan: node dev/fakes/scanning/generateReplay.js
const {execFileSync} = require('child_process');
const fs = require('fs');
const os = require('os');
const path = require('path');
const {mean, sortBy, unzip} = require('lodash');

const MODULE_DIRECTORY = path.resolve(__dirname, '../../../modules/limb-scanner');
const UNITS_PER_MM = 10;
const COVERAGE_CELL_SIZE_MM = 6;
const LIVE_VIEW_CELL_SIZE_MM = 8;

function readObjFile(filePath) {
  const lines = fs.readFileSync(filePath, 'utf8').split('\n');
  const readRows = (prefix) =>
    lines.filter((line) => line.startsWith(prefix)).map((line) => line.split(' ').slice(1).map(Number));
  return {vertices: readRows('v '), triangles: readRows('f ').map((face) => face.map((number) => number - 1))};
}

/** Returns the final mesh, and the mesh and progress after every few frames. */
function fuseSimulatedScan(directory) {
  const runTool = (name, ...toolArguments) =>
    execFileSync(path.join(MODULE_DIRECTORY, 'build', name), toolArguments, {cwd: directory});
  execFileSync('make', ['-C', MODULE_DIRECTORY]);
  runTool('simulate-depth', 'leg.limbrec', 'reference.obj', '--noise-seed', '1');
  runTool('fuse-depth', 'leg.limbrec', 'fused.obj', '--snapshots', '.');

  const progressFileNames = fs.readdirSync(directory).filter((fileName) => fileName.endsWith('.json'));
  const frameNumbers = sortBy(progressFileNames.map((fileName) => parseInt(fileName, 10)));
  const snapshots = frameNumbers.map((frameNumber) => ({
    progress: JSON.parse(fs.readFileSync(path.join(directory, `${frameNumber}.json`), 'utf8')),
    mesh: readObjFile(path.join(directory, `${frameNumber}.obj`)),
  }));
  return {mesh: readObjFile(path.join(directory, 'fused.obj')), snapshots};
}

function getCellKey(vertex, cellSizeMm) {
  return vertex.map((coordinate) => Math.floor(coordinate / cellSizeMm)).join();
}

/** Returns the keys of the cells within 2 mm of the mesh, which is how far a vertex moves between snapshots. */
function collectCoveredCells({vertices}) {
  const offsets = [-2, 2].flatMap((x) => [-2, 2].flatMap((y) => [-2, 2].map((z) => [x, y, z])));
  const listKeys = ([x, y, z]) =>
    offsets.map(([dx, dy, dz]) => getCellKey([x + dx, y + dy, z + dz], COVERAGE_CELL_SIZE_MM));
  return new Set(vertices.flatMap(listKeys));
}

/** Merges the vertices in each grid cell. */
function decimateMesh({vertices, triangles}) {
  const clusters = new Map();
  const clusterIndices = vertices.map((vertex) => {
    const key = getCellKey(vertex, LIVE_VIEW_CELL_SIZE_MM);
    if (!clusters.has(key)) {
      clusters.set(key, {index: clusters.size, members: []});
    }
    clusters.get(key).members.push(vertex);
    return clusters.get(key).index;
  });
  return {
    vertices: [...clusters.values()].map(({members}) => unzip(members).map(mean)),
    triangles: triangles
      .map((triangle) => triangle.map((index) => clusterIndices[index]))
      .filter((triangle) => new Set(triangle).size === 3),
  };
}

/** Sorts the mesh by the step at which each part was first fused, so that every step is a prefix of its arrays. */
function encodeGrowingMesh({vertices, triangles}, coveredCellsByStep) {
  const vertexSteps = vertices.map((vertex) => {
    const key = getCellKey(vertex, COVERAGE_CELL_SIZE_MM);
    const step = coveredCellsByStep.findIndex((cells) => cells.has(key));
    return step === -1 ? coveredCellsByStep.length - 1 : step;
  });
  const getTriangleStep = (triangle) => Math.max(...triangle.map((index) => vertexSteps[index]));
  const sortedTriangles = sortBy(triangles, getTriangleStep);
  const sortedVertexIndices = [...new Set(sortedTriangles.flat())];
  const newIndices = new Map(sortedVertexIndices.map((oldIndex, newIndex) => [oldIndex, newIndex]));

  const positions = sortedVertexIndices.flatMap((index) => vertices[index].map((mm) => Math.round(mm * UNITS_PER_MM)));
  const indices = sortedTriangles.flat().map((index) => newIndices.get(index));
  const triangleSteps = sortedTriangles.map(getTriangleStep);
  return {
    triangleCounts: coveredCellsByStep.map((_, step) => triangleSteps.findLastIndex((value) => value <= step) + 1),
    int16Positions: Buffer.from(Int16Array.from(positions).buffer).toString('base64'),
    uint16Indices: Buffer.from(Uint16Array.from(indices).buffer).toString('base64'),
  };
}

const workDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'leg-replay-'));
try {
  const {mesh, snapshots} = fuseSimulatedScan(workDirectory);
  const coveredCellsByStep = snapshots.map((snapshot) => collectCoveredCells(snapshot.mesh));
  const replay = {
    unitsPerMm: UNITS_PER_MM,
    progressSteps: snapshots.map(({progress}) => progress),
    scanMesh: encodeGrowingMesh(mesh, coveredCellsByStep),
    liveViewMesh: encodeGrowingMesh(decimateMesh(mesh), coveredCellsByStep),
  };
  fs.writeFileSync(path.join(__dirname, 'legReplay.json'), JSON.stringify(replay));
} finally {
  fs.rmSync(workDirectory, {recursive: true});
}
