const DECIMAL_PATTERN = /^-?(\d+[.,]?\d*|[.,]\d+)$/;
// "1,234" is 1234 with a thousands separator and 1.234 with a decimal comma.
const THOUSANDS_PATTERN = /^-?[1-9]\d{0,2},\d{3}$/;
const MULTIPLE_SEPARATORS_PATTERN = /^-?\d*([.,]\d*){2,}$/;

/**
 * Parses a number typed with a decimal point or a decimal comma.
 * @param {string} text
 * @returns {{value: number | null, error: 'ambiguousNumber' | 'invalidNumber' | null}} Both are null for blank text.
 */
export function parseDecimal(text) {
  const trimmedText = text.trim();
  if (trimmedText === '') {
    return {value: null, error: null};
  }
  if (THOUSANDS_PATTERN.test(trimmedText) || MULTIPLE_SEPARATORS_PATTERN.test(trimmedText)) {
    return {value: null, error: 'ambiguousNumber'};
  }
  if (!DECIMAL_PATTERN.test(trimmedText)) {
    return {value: null, error: 'invalidNumber'};
  }
  return {value: Number(trimmedText.replace(',', '.')), error: null};
}
