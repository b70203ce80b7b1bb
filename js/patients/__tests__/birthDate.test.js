import {findBirthDateError, parseBirthDate, parseTypedDate} from '../birthDate';

test.each([
  '03/04/1964',
  '3/4/1964',
  '3-4-1964',
  '03041964',
  '1964-03-04',
  'Mar 4, 1964',
  '4 march 1964',
  ' 3.4.1964 ',
])('parseBirthDate reads %p as March 4, 1964', (text) => {
  expect(parseBirthDate(text)).toBe('1964-03-04');
});

test('parseBirthDate reads the day first when month first is impossible', () => {
  expect(parseBirthDate('25/12/1964')).toBe('1964-12-25');
});

test.each(['3/4/64', '02/30/1964', '1964', '341964', 'soon'])('parseBirthDate returns null for %p', (text) => {
  expect(parseBirthDate(text)).toBeNull();
});

test('parseTypedDate follows the day-first order', () => {
  expect(parseTypedDate('03/04/1964', 'dayFirst')).toBe('1964-04-03');
});

test.each([
  ['2027-06-01', 'dobInFuture'],
  ['1899-12-31', 'dobTooEarly'],
  ['2017-11-01', null],
])('findBirthDateError returns for %p the error %p', (dob, expected) => {
  expect(findBirthDateError(dob, '2027-01-11')).toBe(expected);
});
