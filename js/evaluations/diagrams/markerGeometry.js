import clamp from 'lodash/clamp';
import range from 'lodash/range';
import round from 'lodash/round';

import {DIAGRAM_HEIGHT, DIAGRAM_WIDTH} from './diagramDefinitions';

export const LABEL_RADIUS = 10;

const MIN_LABEL_DISTANCE = 2 * LABEL_RADIUS + 1;
const LABEL_OFFSETS = range(0, DIAGRAM_HEIGHT, 3).flatMap((offset) => [offset, -offset]);
const RING_FLATTENING = 0.24;
const MAX_RING_MINOR_RADIUS = 6;
const TICK_HALF_LENGTH = 3;

function computeDistance([x1, y1], [x2, y2]) {
  return Math.hypot(x2 - x1, y2 - y1);
}

function formatPoint([x, y]) {
  return `${round(x, 1)} ${round(y, 1)}`;
}

function findNearestPoint({from, to}, [x, y]) {
  const [deltaX, deltaY] = [to[0] - from[0], to[1] - from[1]];
  const ratio = clamp(((x - from[0]) * deltaX + (y - from[1]) * deltaY) / (deltaX ** 2 + deltaY ** 2), 0, 1);
  return [from[0] + ratio * deltaX, from[1] + ratio * deltaY];
}

function isInsideDiagram([x, y]) {
  return Math.min(x, y, DIAGRAM_WIDTH - x, DIAGRAM_HEIGHT - y) >= LABEL_RADIUS;
}

/** Returns the near half (isNear) or the far half of a ring's ellipse as an SVG path. */
export function createRingPath({from, to}, isNear) {
  const majorRadius = computeDistance(from, to) / 2;
  const minorRadius = Math.min(majorRadius * RING_FLATTENING, MAX_RING_MINOR_RADIUS);
  const angleDegrees = round((Math.atan2(to[1] - from[1], to[0] - from[0]) * 180) / Math.PI, 1);
  const radii = `${round(majorRadius, 3)} ${round(minorRadius, 1)}`;
  return `M${formatPoint(from)}A${radii} ${angleDegrees} 0 ${isNear ? 0 : 1} ${formatPoint(to)}`;
}

/** Returns a dimension line with a perpendicular tick at each end as an SVG path. */
export function createDimensionPath({from, to}) {
  const scale = TICK_HALF_LENGTH / computeDistance(from, to);
  const [tickX, tickY] = [(from[1] - to[1]) * scale, (to[0] - from[0]) * scale];
  const createTick = ([x, y]) => `M${formatPoint([x - tickX, y - tickY])}L${formatPoint([x + tickX, y + tickY])}`;
  return `M${formatPoint(from)}L${formatPoint(to)}${createTick(from)}${createTick(to)}`;
}

export function createLeaderPath(marker, labelCenter) {
  return `M${formatPoint(findNearestPoint(marker, marker.label))}L${formatPoint(labelCenter)}`;
}

/** Returns each marker's label center. A label that would overlap an earlier one moves across its leader line. */
export function computeLabelCenters(markers) {
  const centers = [];
  for (const marker of markers) {
    const [x, y] = marker.label;
    const [anchorX, anchorY] = findNearestPoint(marker, marker.label);
    const isLeaderVertical = Math.abs(anchorY - y) > Math.abs(anchorX - x);
    const freeCenter = LABEL_OFFSETS.map((offset) => (isLeaderVertical ? [x + offset, y] : [x, y + offset])).find(
      (candidate) =>
        isInsideDiagram(candidate) &&
        centers.every((center) => computeDistance(center, candidate) >= MIN_LABEL_DISTANCE),
    );
    centers.push(freeCenter ?? marker.label);
  }
  return centers;
}
