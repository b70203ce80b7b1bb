import {escapeLikePattern, getDisplayNameInitials, normalizeSearchText, splitSearchTerms} from '../text';

test.each([
  ['Muñoz', 'munoz'],
  ['Nguyễn', 'nguyen'],
  ['Søren', 'soren'],
  ['O’Connor', 'oconnor'],
  ["O'Connor", 'oconnor'],
])('normalizeSearchText converts %p to %p', (text, expected) => {
  expect(normalizeSearchText(text)).toBe(expected);
});

test('splitSearchTerms splits on spaces and commas', () => {
  expect(splitSearchTerms('  Cruz,  María ')).toEqual(['cruz', 'maria']);
});

test('escapeLikePattern escapes both wildcards and the escape character', () => {
  expect(escapeLikePattern('5%_\\')).toBe('5\\%\\_\\\\');
});

test('getDisplayNameInitials ignores credentials after a comma', () => {
  expect(getDisplayNameInitials('Dana Lee Whitfield, CPO')).toBe('DW');
});
