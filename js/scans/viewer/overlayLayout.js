import clamp from 'lodash/clamp';
import maxBy from 'lodash/maxBy';
import sortBy from 'lodash/sortBy';
import {computeDotProduct, readVector} from '../geometry/vector';

export const LABEL_WIDTH = 76;
export const LABEL_HEIGHT = 26;
const LABEL_GAP = 14;
const LABEL_SPACING = LABEL_HEIGHT + 4;
const EDGE_MARGIN = 8;
/** The bottom right corner, which the view buttons take. */
const BUTTON_AREA = {width: 60, height: 180};
/** A surface seen exactly edge-on still counts as visible. */
const MIN_FACING_COSINE = -0.15;

export function isFacingViewer(model, projection, vertex) {
  const cosine = computeDotProduct(readVector(model.normals, vertex), projection.towardViewer) * model.outwardSign;
  return cosine > MIN_FACING_COSINE;
}

/** Returns a measurement's screen geometry: SVG paths for the near and far side, its landmarks, and a label anchor. */
export function layOutMeasurement(measurement, model, projection) {
  const handles = measurement.points.map((point, index) => ({
    ...projection.projectPoint(point),
    isFacing: isFacingViewer(model, projection, measurement.nearestVertices[index]),
  }));
  const lines = measurement.contour
    ? measurement.contour.segments.map(([start, end]) => ({
        start: projection.projectPoint(start.point),
        end: projection.projectPoint(end.point),
        isFacing: isFacingViewer(model, projection, start.vertex),
      }))
    : [{start: handles[0], end: handles[handles.length - 1], isFacing: true}];
  const formatPath = (isFacing) =>
    lines
      .filter((line) => line.isFacing === isFacing)
      .map(({start, end}) => `M${start.x.toFixed(1)} ${start.y.toFixed(1)}L${end.x.toFixed(1)} ${end.y.toFixed(1)}`)
      .join('');
  const anchor = measurement.contour
    ? maxBy([...lines.map((line) => line.start), ...handles], 'x')
    : {x: maxBy(handles, 'x').x, y: (lines[0].start.y + lines[0].end.y) / 2};
  return {measurement, handles, anchor, nearPath: formatPath(true), farPath: formatPath(false)};
}

/** Puts each value's label right of its anchor and inside the viewport, moving it down where two would overlap. */
export function layOutLabels(layouts, viewport) {
  const labels = [];
  const visibleLayouts = layouts.filter(
    ({measurement, anchor}) => measurement.valueMm !== null && anchor.y > 0 && anchor.y < viewport.height,
  );
  for (const {measurement, anchor} of sortBy(visibleLayouts, 'anchor.y')) {
    const rightMargin = anchor.y > viewport.height - BUTTON_AREA.height ? BUTTON_AREA.width : EDGE_MARGIN;
    const left = clamp(anchor.x + LABEL_GAP, EDGE_MARGIN, viewport.width - rightMargin - LABEL_WIDTH);
    // With no room on the right, the label would cover the landmark, so it goes above.
    const top = anchor.y - (left < anchor.x + EDGE_MARGIN ? LABEL_HEIGHT + LABEL_GAP : LABEL_HEIGHT / 2);
    const occupiedTops = labels
      .filter((label) => Math.abs(label.left - left) < LABEL_WIDTH)
      .map((label) => label.top + LABEL_SPACING);
    labels.push({measurement, left, top: Math.max(top, ...occupiedTops)});
  }
  return labels;
}
