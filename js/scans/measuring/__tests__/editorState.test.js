import {createTube} from '../../../../dev/shapes/createTube';
import {createScanModel} from '../../viewer/scanModel';
import {createEditorState, reduceEditorState} from '../editorState';

const UP = [0, 0.6, 0.8];
const MODEL = createScanModel(createTube(), {bodySegment: 'lowerLeg', source: 'import'});
const DEFINITIONS = [
  {key: 'length', kind: 'length', isRequired: true},
  {key: 'calf', kind: 'circumference', isRequired: true},
  {key: 'instep', kind: 'circumference', isRequired: false},
];

const createTap = (z) => ({type: 'tap', point: [50, 0, z], up: UP});
const createDrag = (z) => ({...createTap(z), type: 'drag', key: 'calf', pointIndex: 0});

function applyActions(actions, bodySegment = 'lowerLeg') {
  const scan = {model: MODEL, bodySegment, definitions: DEFINITIONS};
  return actions.reduce(reduceEditorState, createEditorState({scan, placements: {}}));
}

test('guides through the required measurements, circumferences first, and then stops', () => {
  const taps = [createTap(0), createTap(10), createTap(60)];

  const activeKeys = [0, 1, 2, 3].map((tapCount) => applyActions(taps.slice(0, tapCount)).activeKey);

  expect(activeKeys).toEqual(['calf', 'length', 'length', null]);
});

test('a tap on a finished length moves its nearest point', () => {
  const select = {type: 'select', key: 'length'};

  const {placements} = applyActions([select, createTap(-50), createTap(50), select, createTap(70)]);

  expect(placements.length.points.map(([, , z]) => z)).toEqual([-50, 70]);
});

test('a whole drag is one undo step', () => {
  const drag = [{type: 'startDrag', key: 'calf'}, createDrag(10), createDrag(20)];

  const {placements} = applyActions([createTap(0), ...drag, {type: 'undo'}]);

  expect(placements.calf.points).toEqual([[50, 0, 0]]);
});

test('a tilted plane keeps its normal when its landmark moves', () => {
  const tilting = [createTap(0), {type: 'tilt', towardViewer: [1, 0, 0], angle: 0.2}];

  const {placements} = applyActions([...tilting, createDrag(30)]);

  expect(placements.calf.normal).toEqual(applyActions(tilting).placements.calf.normal);
});

test('a head circumference starts level', () => {
  expect(applyActions([createTap(0)], 'head').placements.calf.normal).toEqual(UP);
});

test('removing a measurement makes it the next one to place', () => {
  const {placements, activeKey} = applyActions([createTap(0), {type: 'remove'}]);

  expect({placements, activeKey}).toEqual({placements: {}, activeKey: 'calf'});
});
