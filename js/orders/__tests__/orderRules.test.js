import {createBillingLines} from '../billing/billingLines';
import {
  countLateDays,
  findTargetStatus,
  listOrderRoles,
  needsMeasurementConfirmation,
  suggestDueDate,
} from '../orderRules';

const MONDAY = new Date(2027, 0, 11, 9);

describe('findTargetStatus', () => {
  test('returns null for a technician who cancels', () => {
    expect(findTargetStatus({status: 'submitted'}, 'cancelOrder', ['technician'])).toBeNull();
  });

  test('returns the status before the hold for resumeOrder', () => {
    const order = {status: 'on_hold', statusBeforeHold: 'ready'};

    expect(findTargetStatus(order, 'resumeOrder', ['clinician'])).toBe('ready');
  });

  test('lets a practice advance an order that has its own fabricator', () => {
    const order = {status: 'submitted', fabricatorId: 'workshop'};

    expect(findTargetStatus(order, 'advanceOrder', listOrderRoles(order, false))).toBe('in_fabrication');
  });
});

test.each([
  [{status: 'in_fabrication'}, 2],
  [{status: 'on_hold', statusBeforeHold: 'submitted'}, 2],
  [{status: 'ready'}, 0],
  [{status: 'draft'}, 0],
])('countLateDays of %j, due two days ago, is %i', (order, expected) => {
  expect(countLateDays({...order, dueDate: '2027-01-09'}, MONDAY)).toBe(expected);
});

test('suggestDueDate skips weekends', () => {
  expect(suggestDueDate(7, MONDAY)).toBe('2027-01-20');
});

test.each([
  ['2026-10-13T15:01:00Z', false],
  ['2026-10-13T14:59:00Z', true],
])('needsMeasurementConfirmation for a reorder measured at %s is %p', (completedAt, expected) => {
  const now = new Date('2027-01-11T15:00:00Z');

  expect(needsMeasurementConfirmation({sourceOrderId: 'source'}, {completedAt}, now)).toBe(expected);
});

test('createBillingLines gives a bilateral item an RT and an LT line', () => {
  const lines = createBillingLines({code: 'L1960', description: 'AFO'}, ['left', 'right']);

  expect(lines.map(({side}) => side)).toEqual(['right', 'left']);
});
