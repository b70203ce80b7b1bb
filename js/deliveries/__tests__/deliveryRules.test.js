import {findDeliveryWindowError} from '../deliveryRules';

test.each([
  ['2027-01-11T14:59:00Z', 'inPast'],
  ['2027-01-11T15:01:00Z', null],
  ['2028-01-11T15:00:00Z', null],
  ['2028-01-11T15:01:00Z', 'tooFar'],
])('findDeliveryWindowError of %s is %p', (scheduledAt, expected) => {
  expect(findDeliveryWindowError(scheduledAt, new Date('2027-01-11T15:00:00Z'))).toBe(expected);
});
