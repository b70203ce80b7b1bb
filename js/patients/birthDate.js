import moment from 'moment';

const EARLIEST_BIRTH_DATE = '1900-01-01';
const MONTH_NAMES = 'january february march april may june july august september october november december'.split(' ');
const COMPACT_DATE = /^(\d\d)(\d\d)(\d{4})$/;

/** Returns the month number of a month's name or of its first three or more letters, else 0. */
function findMonthNumber(field) {
  return field.length < 3 ? 0 : MONTH_NAMES.findIndex((name) => name.startsWith(field)) + 1;
}

/** Returns the fields of a date as [year, month, day], with a month name replaced by its number. */
function orderDateFields([first, second, third], fieldOrder) {
  if (first.length === 4 && /^\d+$/.test(first)) {
    return [first, findMonthNumber(second) || second, third];
  }
  if (findMonthNumber(first)) {
    return [third, findMonthNumber(first), second];
  }
  if (findMonthNumber(second)) {
    return [third, findMonthNumber(second), first];
  }
  return fieldOrder === 'monthFirst' ? [third, first, second] : [third, second, first];
}

/**
 * Parses a date with a four-digit year, written with any common separator or with a month name.
 * It avoids moment's format lists, which are too slow for an import of 20,000 rows.
 * @param {string} text
 * @param {'monthFirst' | 'dayFirst'} fieldOrder Decides how 03/04/1964 is read.
 * @returns {string | null} The calendar date, or null when text is not a date in that order.
 */
export function parseTypedDate(text, fieldOrder) {
  const fields = text
    .trim()
    .toLowerCase()
    .replace(COMPACT_DATE, '$1 $2 $3')
    .split(/[\s,./-]+/);
  if (fields.length !== 3) {
    return null;
  }
  const [year, month, day] = orderDateFields(fields, fieldOrder).map((field) => String(field).padStart(2, '0'));
  const date = `${year}-${month}-${day}`;
  // Date.UTC rolls an impossible day or month over into another month.
  const isValid =
    /^\d{4}-\d\d-\d\d$/.test(date) && new Date(Date.UTC(year, month - 1, day)).getUTCMonth() === month - 1;
  return isValid ? date : null;
}

/** Parses the patient form's field, which is month first unless only day first gives a date (25/12/1964). */
export function parseBirthDate(text) {
  return parseTypedDate(text, 'monthFirst') ?? parseTypedDate(text, 'dayFirst');
}

export function formatTypedBirthDate(dob) {
  return moment(dob).format('MM/DD/YYYY');
}

/** @returns {'dobInvalid' | 'dobInFuture' | 'dobTooEarly' | null} A key of `patients:errors`. */
export function findBirthDateError(dob, today) {
  if (dob === null) {
    return 'dobInvalid';
  }
  if (dob > today) {
    return 'dobInFuture';
  }
  return dob < EARLIEST_BIRTH_DATE ? 'dobTooEarly' : null;
}
