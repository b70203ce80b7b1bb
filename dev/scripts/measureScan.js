/**
 * Slices a mesh file with the app's own loading and slicing code.
 *
 *   echo '[{"point": [0, 0, 0], "normal": [0, 0, 1]}]' | npm run -s scan:measure -- FILE MM_PER_UNIT
 */
const fs = require('fs');
const path = require('path');
const {z} = require('zod');

require('@babel/register')({cwd: path.resolve(__dirname, '../..'), only: ['js']});
const {scaleMesh} = require('../../js/scans/geometry/mesh');
const {sliceMesh} = require('../../js/scans/geometry/sliceMesh');
const {scaleVector} = require('../../js/scans/geometry/vector');
const {checkByteCount} = require('../../js/scans/meshFiles/meshLimits');
const {parseMeshFile} = require('../../js/scans/meshFiles/parseMeshFile');

const STANDARD_INPUT = 0;

const vectorSchema = z.tuple([z.number(), z.number(), z.number()]);
const planesSchema = z.array(
  z.object({point: vectorSchema, normal: vectorSchema.refine((normal) => normal.some(Boolean), 'must not be zero')}),
);

function readPlanes() {
  const result = planesSchema.safeParse(JSON.parse(new TextDecoder().decode(fs.readFileSync(STANDARD_INPUT))));
  if (!result.success) {
    throw new Error(`standard input must be a JSON array of {point, normal}\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}

function measureScan([fileName, scaleText]) {
  const mmPerUnit = Number(scaleText);
  if (!fileName || !Number.isFinite(mmPerUnit) || mmPerUnit <= 0) {
    throw new Error('usage: scan:measure FILE MM_PER_UNIT, with MM_PER_UNIT above 0');
  }
  // npm runs scripts in the project's root and passes the caller's directory in INIT_CWD.
  const filePath = path.resolve(process.env.INIT_CWD ?? '.', fileName);
  checkByteCount(fs.statSync(filePath).size);
  const mesh = scaleMesh(parseMeshFile(filePath, fs.readFileSync(filePath)), mmPerUnit);
  return readPlanes().map(({point, normal}) => {
    const contour = sliceMesh(mesh, scaleVector(point, mmPerUnit), normal);
    return {perimeterMm: contour.perimeter, isClosed: contour.isClosed};
  });
}

try {
  console.log(JSON.stringify(measureScan(process.argv.slice(2))));
} catch (error) {
  console.error(`scan:measure: ${error.message}`);
  process.exitCode = 1;
}
