import {sanitizeFileName, toFilePath, toFileUri} from '../fileUris';

test('toFileUri escapes the characters that end a URI path', () => {
  expect(toFileUri('/cache/Rx #2 100%?.pdf')).toBe('file:///cache/Rx%20%232%20100%25%3F.pdf');
});

test('toFilePath reverses toFileUri', () => {
  expect(toFilePath(toFileUri('/cache/Muñoz #2.pdf'))).toBe('/cache/Muñoz #2.pdf');
});

test.each([
  ['../../database.sqlite', '__.._database.sqlite'],
  ['Rx #12 100%?.pdf', 'Rx _12 100__.pdf'],
  ['WHO / WHFO.pdf', 'WHO _ WHFO.pdf'],
  ['NO-2027-00042-left.stl', 'NO-2027-00042-left.stl'],
])('sanitizeFileName turns %s into one path segment', (name, expected) => {
  expect(sanitizeFileName(name)).toBe(expected);
});
