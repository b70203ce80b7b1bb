import {
  addVectors,
  computeCrossProduct,
  computeDotProduct,
  computeLength,
  findPerpendicular,
  rotateVector,
  scaleVector,
  subtractVectors,
} from '../geometry/vector';

/** Slightly from above, so that a circumference reads as a ring. */
export const INITIAL_VIEW = {yaw: 0, pitch: 0.18, zoom: 1, panX: 0, panY: 0};

const HALF_TURN_STEP_COUNT = 12;

/**
 * Chooses the starting view for an up direction: the one that shows the mesh widest, such as a foot from the side.
 *
 * @param {import('./scanModel').ScanModel} model
 */
export function computeFraming({samplePoints}, up) {
  const computeExtent = (direction) =>
    Math.max(...samplePoints.map((point) => Math.abs(computeDotProduct(point, direction))));
  const widest = Array.from({length: HALF_TURN_STEP_COUNT}, (_, step) => {
    const right = rotateVector(findHorizontal(up), up, (step * Math.PI) / HALF_TURN_STEP_COUNT);
    return {right, halfWidth: computeExtent(right)};
  }).reduce((best, candidate) => (candidate.halfWidth > best.halfWidth * 1.02 ? candidate : best));
  return {...widest, up, halfHeight: computeExtent(rotateVector(up, widest.right, -INITIAL_VIEW.pitch))};
}

function findHorizontal(up) {
  return computeCrossProduct(findPerpendicular(up), up);
}

/**
 * Creates the orthographic projection that the canvas, the overlay and picking share. Screen coordinates are points
 * from the top left of the viewport.
 *
 * @param {object} options
 * @param {{yaw: number, pitch: number, zoom: number, panX: number, panY: number}} options.view
 * @param {{width: number, height: number}} options.viewport
 * @param {{top: number, bottom: number, side: number}} options.padding kept free at zoom 1
 */
export function createProjection({model, framing, view, viewport, padding}) {
  const right = rotateVector(framing.right, framing.up, -view.yaw);
  const up = rotateVector(framing.up, right, -view.pitch);
  const towardViewer = computeCrossProduct(right, up);
  const fitScale = Math.min(
    Math.max(1, viewport.width / 2 - padding.side) / framing.halfWidth,
    Math.max(1, viewport.height - padding.top - padding.bottom) / 2 / framing.halfHeight,
  );
  const scale = fitScale * view.zoom;
  const offsetX = view.panX;
  const offsetY = view.panY + (padding.top - padding.bottom) / 2;
  const centerX = viewport.width / 2 + offsetX;
  const centerY = viewport.height / 2 + offsetY;
  const transform = (vector) => [right, up, towardViewer].map((axis) => computeDotProduct(vector, axis) * scale);

  return {
    viewport,
    towardViewer,
    limbUp: framing.up,
    /** Column-major, from mesh coordinates to a camera whose unit is one point and whose origin is the center. */
    matrix: [
      ...[...transform([1, 0, 0]), 0],
      ...[...transform([0, 1, 0]), 0],
      ...[...transform([0, 0, 1]), 0],
      ...[...subtractVectors([offsetX, -offsetY, 0], transform(model.center)), 1],
    ],
    projectPoint(point) {
      const offset = subtractVectors(point, model.center);
      return {
        x: centerX + computeDotProduct(offset, right) * scale,
        y: centerY - computeDotProduct(offset, up) * scale,
      };
    },
    createRay({x, y}) {
      const offset = addVectors(scaleVector(right, (x - centerX) / scale), scaleVector(up, (centerY - y) / scale));
      const clearance = scaleVector(towardViewer, computeLength(model.size));
      return {
        origin: addVectors(addVectors(model.center, offset), clearance),
        direction: scaleVector(towardViewer, -1),
      };
    },
  };
}
