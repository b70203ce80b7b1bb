import {hasLockTimeoutElapsed} from '../lockRules';

test.each([
  ['15:04:59', false],
  ['15:05:00', true],
  ['14:59:00', true],
])('an app backgrounded at 15:00:00 and opened at %s locks: %s', (time, expected) => {
  expect(hasLockTimeoutElapsed(new Date('2027-01-11T15:00:00Z'), new Date(`2027-01-11T${time}Z`))).toBe(expected);
});
