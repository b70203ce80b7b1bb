import {getCoveragePercent, getScanHint} from '../captureGuidance';

const FULL_MASK = 0xffffff;

function createProgress(overrides) {
  return {coverageMask: 1, cameraSector: 0, distanceMm: 400, isMovingTooFast: false, isTracking: true, ...overrides};
}

test('getCoveragePercent rounds 17 of 24 sectors to 71', () => {
  expect(getCoveragePercent(2 ** 17 - 1)).toBe(71);
});

describe('getScanHint', () => {
  test.each([
    ['initializing', {isTracking: false}],
    ['moveBack', {distanceMm: 299}],
    ['moveCloser', {distanceMm: 601}],
    ['moveCloser', {distanceMm: 0}],
    ['slowDown', {isMovingTooFast: true}],
    ['holdStill', {coverageMask: 0}],
    ['holdStill', {coverageMask: FULL_MASK - 1}],
    ['complete', {coverageMask: FULL_MASK}],
    ['complete', {coverageMask: FULL_MASK, distanceMm: 1500}],
  ])('returns %s for %j', (expectedName, overrides) => {
    expect(getScanHint(createProgress(overrides), 'right').name).toBe(expectedName);
  });

  test.each([
    ['right', 'medial'],
    ['left', 'lateral'],
    ['na', 'patientLeft'],
  ])('names the aspect a quarter turn to the right for side %s', (side, aspect) => {
    const progress = createProgress({coverageMask: 0b11111, cameraSector: 4});
    expect(getScanHint(progress, side)).toEqual({name: 'moveRight', aspect});
  });

  test('keeps the direction of a clockwise orbit', () => {
    const progress = createProgress({coverageMask: 0xf00001, cameraSector: 20});
    expect(getScanHint(progress, 'right')).toEqual({name: 'moveLeft', aspect: 'lateral'});
  });

  test('points back to a skipped sector', () => {
    const progress = createProgress({coverageMask: FULL_MASK - 2 ** 12, cameraSector: 18});
    expect(getScanHint(progress, 'right')).toEqual({name: 'moveLeft', aspect: 'back'});
  });
});
