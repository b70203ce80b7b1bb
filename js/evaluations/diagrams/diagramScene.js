import sortBy from 'lodash/sortBy';

import {DIAGRAM_WIDTH, DIAGRAMS} from './diagramDefinitions';
import {
  computeLabelCenters,
  createDimensionPath,
  createLeaderPath,
  createRingPath,
  LABEL_RADIUS,
} from './markerGeometry';

const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';
const LABEL_FONT_SIZE = 11;
const MIRROR_TRANSFORM = `translate(${DIAGRAM_WIDTH} 0) scale(-1 1)`;

/** Returns A to Z for indexes 0 to 25, then AA, AB and so on. */
export function getMarkerLetter(index) {
  const prefix = index < LETTERS.length ? '' : getMarkerLetter(Math.floor(index / LETTERS.length) - 1);
  return prefix + LETTERS[index % LETTERS.length];
}

/** Returns 'error', 'focused' or 'idle'. An error takes precedence over focus. */
export function getMarkerState(key, focusedKey, errorKeys) {
  if (errorKeys.includes(key)) {
    return 'error';
  }
  return key === focusedKey ? 'focused' : 'idle';
}

function createStroke(d, stroke, strokeWidth, attributes) {
  return {d, stroke, strokeWidth, fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round', ...attributes};
}

function createMarkerPaths({marker, center, state, isFocused}, palette) {
  const {stroke} = palette.markers[state];
  const d = marker.shape === 'ring' ? createRingPath(marker, true) : createDimensionPath(marker);
  const guides = createLeaderPath(marker, center) + (marker.guides ?? '');
  return [
    createStroke(guides, state === 'idle' ? palette.guide : stroke, 0.9, {strokeDasharray: '1 2.6'}),
    isFocused && createStroke(d, stroke, 8, {opacity: 0.2}),
    marker.shape === 'ring' && createStroke(createRingPath(marker, false), stroke, 1, {strokeDasharray: '1.5 2.6'}),
    createStroke(d, stroke, state === 'idle' ? 1.6 : 2.4),
  ].filter(Boolean);
}

/**
 * Computes a body drawing for the screen and for print. `paths` hold SVG attributes and are drawn under `transform`,
 * which mirrors a left limb. `labels` are already mirrored, so their letters stay readable. A key's letter comes from
 * its index in measurementKeys; a null entry, or a key that the drawing has no marker for, only reserves its letter.
 */
export function createDiagramScene({bodyRegion, side, measurementKeys, focusedKey, errorKeys = [], palette}) {
  const diagram = DIAGRAMS[bodyRegion];
  const isMirrored = side === 'left';
  const drawnKeys = measurementKeys.filter((key) => Object.hasOwn(diagram.markers, key));
  const centers = computeLabelCenters(drawnKeys.map((key) => diagram.markers[key]));
  const entries = drawnKeys.map((key, index) => ({
    key,
    marker: diagram.markers[key],
    center: centers[index],
    state: getMarkerState(key, focusedKey, errorKeys),
    isFocused: key === focusedKey,
  }));

  return {
    transform: isMirrored ? MIRROR_TRANSFORM : 'scale(1)',
    paths: [
      ...diagram.outlines.map((d) => createStroke(d, palette.outline, 1.3, {fill: palette.skin})),
      ...diagram.details.map((d) => createStroke(d, palette.outline, 0.9, {opacity: 0.45})),
      ...sortBy(entries, 'isFocused').flatMap((entry) => createMarkerPaths(entry, palette)),
    ],
    labels: entries.map(({key, center: [centerX, y], state}) => {
      const x = isMirrored ? DIAGRAM_WIDTH - centerX : centerX;
      const {background, foreground} = palette.markers[state];
      return {
        letter: getMarkerLetter(measurementKeys.indexOf(key)),
        circle: {cx: x, cy: y, r: LABEL_RADIUS, fill: background},
        text: {x, y: y + 4, fill: foreground, fontSize: LABEL_FONT_SIZE, textAnchor: 'middle'},
      };
    }),
  };
}
