import {parseDecimal} from '../numbers';

describe('parseDecimal', () => {
  test.each([
    ['23.5', 23.5],
    ['23,5', 23.5],
    [' 362 ', 362],
    ['.5', 0.5],
    ['0,125', 0.125],
    ['-5', -5],
  ])('parses %p as %p', (text, expected) => {
    expect(parseDecimal(text)).toEqual({value: expected, error: null});
  });

  test('returns null for blank text', () => {
    expect(parseDecimal('  ')).toEqual({value: null, error: null});
  });

  test.each(['1,234.5', '1.234,5', '1,234'])('rejects %p as ambiguous', (text) => {
    expect(parseDecimal(text)).toEqual({value: null, error: 'ambiguousNumber'});
  });

  test.each(['12abc', '1e3', '-', '1 2'])('rejects %p as invalid', (text) => {
    expect(parseDecimal(text)).toEqual({value: null, error: 'invalidNumber'});
  });
});
