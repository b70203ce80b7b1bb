import {createTube} from '../../../../dev/shapes/createTube';
import {listScanDefinitions, measurePlacement, toLandmarks, toPlacements} from '../placements';

const define = (key) => ({key, label: key, hint: '', kind: 'length'});
const listKeys = (items) => listScanDefinitions(items, 'lowerLeg').map(({key}) => key);
const createItem = (requiredKeys, optionalKeys = [], bodyRegion = 'lowerLeg') => ({
  bodyRegion,
  measurementTemplate: requiredKeys.map(define),
  optionalMeasurements: optionalKeys.map(define),
});

test('lists each measurement of the scanned region once, required ones first', () => {
  const items = [createItem(['a'], ['b', 'c']), createItem(['c']), createItem(['d'], [], 'hand')];

  expect(listKeys(items)).toEqual(['a', 'c', 'b']);
});

test('leaves out heights from the floor and sound-side values', () => {
  expect(listKeys([createItem(['finishedHeight', 'footLength', 'soundFootLength'])])).toEqual(['footLength']);
});

test('rounds the distance between two landmarks to 1 mm', () => {
  const points = [
    [0, 0, 0],
    [30, 40, 120.4],
  ];

  expect(measurePlacement(createTube(), {points, normal: null}).valueMm).toBe(130);
});

test('gives no value for two landmarks at the same position', () => {
  const point = [50, 0, 0];

  expect(measurePlacement(createTube(), {points: [point, point], normal: null})).toMatchObject({
    valueMm: null,
    problem: 'outOfRange',
  });
});

test('landmarks convert back to the placements that they came from', () => {
  const calf = {points: [[1, 2, 3]], normal: [0, 1, 0]};
  const foot = {
    points: [
      [4, 5, 6],
      [7, 8, 9],
    ],
    normal: null,
  };

  expect(
    toPlacements(
      toLandmarks([
        {key: 'calf', ...calf},
        {key: 'foot', ...foot},
      ]),
    ),
  ).toEqual({calf, foot});
});
