import {createTestCatalogItem, createTestEvaluation} from '../../../dev/testing/fixtures';
import {computeCranialIndexes} from '../measurements/cranialIndexes';
import {getEntryText, parseEntry, suggestUnit, toMeasurements} from '../measurements/measurementEntries';
import {createMeasurementGroups} from '../measurements/measurementGroups';
import {describeMeasurements, findMeasurementProblems, findUnusualMeasurements} from '../measurements/measurementRules';
import {listPreviousMeasurements} from '../measurements/previousMeasurements';

const [CALF, FOOT] = createTestCatalogItem().measurementTemplate;
const calfDevice = createTestCatalogItem({measurementTemplate: [CALF], optionalMeasurements: [FOOT]});

function createCalfMeasurement(overrides) {
  return {key: CALF.key, name: CALF.label, side: 'right', value: 335, unit: 'mm', source: 'manual', ...overrides};
}

function createCalfEntry(text, unit = 'mm') {
  return {key: CALF.key, name: CALF.label, side: 'right', text, unit, source: 'manual'};
}

describe('entries', () => {
  test.each([
    ['23,5', 'cm', 235],
    ['1.1', 'cm', 11],
    ['2000', 'mm', 2000],
  ])('parses %s %s as %d mm', (text, unit, expectedMm) => {
    expect(parseEntry(createCalfEntry(text, unit)).valueMm).toBe(expectedMm);
  });

  test.each([
    ['1,234.5', 'mm', 'ambiguousNumber'],
    ['12abc', 'mm', 'invalidNumber'],
    ['0', 'mm', 'outOfBounds'],
    ['-5', 'mm', 'outOfBounds'],
    ['200.1', 'cm', 'outOfBounds'],
  ])('rejects %s %s as %s', (text, unit, expectedError) => {
    expect(parseEntry(createCalfEntry(text, unit)).error).toBe(expectedError);
  });

  test.each([
    ['36', 'mm', 'cm'],
    ['360', 'cm', 'mm'],
    ['360', 'mm', null],
    ['5', 'mm', null],
  ])('for a calf of %s %s suggests the unit %s', (text, unit, expectedUnit) => {
    expect(suggestUnit(CALF, createCalfEntry(text, unit))).toBe(expectedUnit);
  });

  test('converts text to the display unit', () => {
    expect(getEntryText(createCalfEntry('362'), 'cm')).toBe('36.2');
  });

  test('keeps the saved measurement for invalid text', () => {
    expect(toMeasurements([createCalfEntry('12abc')], [createCalfMeasurement()])).toEqual([createCalfMeasurement()]);
  });

  test('drops the saved measurement for blank text', () => {
    expect(toMeasurements([createCalfEntry(' ')], [createCalfMeasurement()])).toEqual([]);
  });
});

describe('submission rules', () => {
  test('reports the missing side of a bilateral order', () => {
    expect(findMeasurementProblems(calfDevice, 'bilateral', [createCalfMeasurement()])).toEqual([
      {key: CALF.key, label: CALF.label, side: 'left', code: 'required'},
    ]);
  });

  test('reports a value above 2000 mm that is recorded in cm', () => {
    const [problem] = findMeasurementProblems(calfDevice, 'right', [createCalfMeasurement({value: 201, unit: 'cm'})]);

    expect(problem.code).toBe('out_of_range');
  });

  test('requires side na for a midline device of a bilateral evaluation', () => {
    const problems = findMeasurementProblems({...calfDevice, bodyRegion: 'torso'}, 'bilateral', []);

    expect(problems.map(({side}) => side)).toEqual(['na']);
  });

  test('describes both sides in millimeters', () => {
    const measurements = [createCalfMeasurement(), createCalfMeasurement({side: 'left', value: 31, unit: 'cm'})];

    expect(describeMeasurements(calfDevice, 'bilateral', measurements)).toMatchObject([
      {side: 'left', valueMm: 310},
      {side: 'right', valueMm: 335},
    ]);
  });
});

test('lists a shared key once, as required when any device requires it', () => {
  const footDevice = createTestCatalogItem({bodyRegion: 'foot', measurementTemplate: [FOOT]});

  expect(createMeasurementGroups([calfDevice, footDevice], 'right')).toMatchObject([
    {bodyRegion: 'lowerLeg', definitions: [{key: CALF.key}]},
    {bodyRegion: 'foot', definitions: [{key: FOOT.key, isRequired: true}]},
  ]);
});

test('takes previous values from the latest earlier complete evaluation', () => {
  const createEvaluation = (createdAt, value, status = 'complete') =>
    createTestEvaluation({createdAt, status, measurements: [createCalfMeasurement({value})]});
  const evaluations = [
    createEvaluation('2027-01-09T00:00:00.000Z', 340),
    createEvaluation('2026-09-01T00:00:00.000Z', 330, 'draft'),
    createEvaluation('2026-06-01T00:00:00.000Z', 320),
    createEvaluation('2025-06-01T00:00:00.000Z', 310),
  ];

  expect(listPreviousMeasurements(evaluations, '2027-01-01T00:00:00.000Z')).toMatchObject([{value: 320}]);
});

test('computes the cephalic index and the asymmetry index', () => {
  const valuesMm = {headWidth: 126, headLength: 140, leftDiagonal: 126, rightDiagonal: 140};

  expect(computeCranialIndexes((key) => valuesMm[key])).toEqual({cephalicIndex: 90, asymmetryIndex: 10});
});

describe('findUnusualMeasurements', () => {
  test('returns only the side whose value is outside the usual range', () => {
    const measurements = [createCalfMeasurement({side: 'left', value: 33.5}), createCalfMeasurement()];

    expect(findUnusualMeasurements(calfDevice, 'bilateral', measurements)).toEqual([
      {definition: CALF, side: 'left', valueMm: 33.5, source: 'manual'},
    ]);
  });

  test('converts centimeters before comparing', () => {
    const measurements = [createCalfMeasurement({value: 33.5, unit: 'cm'})];

    expect(findUnusualMeasurements(calfDevice, 'right', measurements)).toEqual([]);
  });
});
