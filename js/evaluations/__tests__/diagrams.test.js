import starterCatalog from '../../../server/internal/catalog/starter_catalog.json';
import {BODY_REGIONS} from '../../catalog/bodyRegions';
import {DIAGRAM_WIDTH, DIAGRAMS} from '../diagrams/diagramDefinitions';
import {createDiagramScene, getMarkerLetter} from '../diagrams/diagramScene';
import {createDiagramSvg} from '../diagrams/diagramSvg';
import {LABEL_RADIUS} from '../diagrams/markerGeometry';

const palette = {markers: {idle: {background: 'white'}, focused: {background: 'teal'}, error: {background: 'red'}}};
const devicesByName = starterCatalog.map((device) => [device.name, device]);

function createLabels(options) {
  return createDiagramScene({bodyRegion: 'lowerLeg', side: 'right', palette, ...options}).labels;
}

test('defines a drawing for every body region', () => {
  expect(Object.keys(DIAGRAMS)).toEqual(BODY_REGIONS);
});

test.each(devicesByName)(
  'has a marker for every required measurement of %s',
  (_, {bodyRegion, measurementTemplate}) => {
    expect(Object.keys(DIAGRAMS[bodyRegion].markers)).toEqual(
      expect.arrayContaining(measurementTemplate.map(({key}) => key)),
    );
  },
);

test.each(BODY_REGIONS)('keeps the labels of %s apart when every marker is drawn', (bodyRegion) => {
  const circles = createLabels({bodyRegion, measurementKeys: Object.keys(DIAGRAMS[bodyRegion].markers)}).map(
    ({circle}) => circle,
  );

  const distances = circles.flatMap((circle, index) =>
    circles.slice(0, index).map((other) => Math.hypot(circle.cx - other.cx, circle.cy - other.cy)),
  );

  expect(Math.min(...distances)).toBeGreaterThanOrEqual(2 * LABEL_RADIUS);
});

test('mirrors the labels of a left limb', () => {
  const [rightLabel] = createLabels({measurementKeys: ['calfCircumference']});
  const [leftLabel] = createLabels({measurementKeys: ['calfCircumference'], side: 'left'});

  expect(leftLabel.circle.cx).toBe(DIAGRAM_WIDTH - rightLabel.circle.cx);
});

test('colors labels by focus and error state', () => {
  const measurementKeys = ['calfCircumference', 'footLength', 'ankleWidth'];

  const labels = createLabels({measurementKeys, focusedKey: 'footLength', errorKeys: ['ankleWidth']});

  expect(labels.map(({circle}) => circle.fill)).toEqual(['white', 'teal', 'red']);
});

test('reserves the letter of a key without a marker', () => {
  const svg = createDiagramSvg({bodyRegion: 'lowerLeg', side: 'right', measurementKeys: ['custom', 'footLength']});

  expect(svg.match(/>\w+<\/text>/g)).toEqual(['>B</text>']);
});

test.each([
  [0, 'A'],
  [25, 'Z'],
  [26, 'AA'],
  [52, 'BA'],
])('letters index %d as %s', (index, expectedLetter) => {
  expect(getMarkerLetter(index)).toBe(expectedLetter);
});
