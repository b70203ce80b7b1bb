import {createTube} from '../../../../dev/shapes/createTube';
import {pickSurfacePoint} from '../../geometry/pickSurfacePoint';
import {computeCrossProduct, computeDotProduct} from '../../geometry/vector';
import {computeFraming, createProjection} from '../projection';
import {createScanModel} from '../scanModel';

const model = createScanModel(createTube({center: [300, -40, 90]}), {bodySegment: 'lowerLeg', source: 'import'});

function createTestProjection(up = model.upDirections[0]) {
  return createProjection({
    model,
    framing: computeFraming(model, up),
    view: {yaw: 0.8, pitch: 0.3, zoom: 2, panX: 15, panY: -25},
    viewport: {width: 400, height: 500},
    padding: {top: 60, bottom: 20, side: 20},
  });
}

test('a picked point projects back to the tapped position', () => {
  const projection = createTestProjection();

  const {x, y} = projection.projectPoint(pickSurfacePoint(model.mesh, projection.createRay({x: 230, y: 180})));

  expect(x).toBeCloseTo(230);
  expect(y).toBeCloseTo(180);
});

test('the canvas matrix and the overlay put a point at the same position', () => {
  const {matrix, projectPoint} = createTestProjection();
  const point = [350, -40, 120];
  const transformRow = (row) =>
    computeDotProduct([matrix[row], matrix[row + 4], matrix[row + 8]], point) + matrix[row + 12];

  expect(200 + transformRow(0)).toBeCloseTo(projectPoint(point).x);
  expect(250 - transformRow(1)).toBeCloseTo(projectPoint(point).y);
});

test.each(model.upDirections.map((up) => [up]))('does not mirror the limb when %j is up', (up) => {
  const {matrix} = createTestProjection(up);
  const [x, y, z] = [0, 4, 8].map((offset) => matrix.slice(offset, offset + 3));

  expect(computeDotProduct(computeCrossProduct(x, y), z)).toBeGreaterThan(0);
});
