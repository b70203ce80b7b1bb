import moment from 'moment';
import {CALENDAR_DATE_FORMAT, toCalendarDate} from '../utilities/dates';

const EARLIEST_BIRTH_DATE = '1900-01-01';
const UNAMBIGUOUS_FORMATS = ['YYYY M D', 'MMM D YYYY', 'MMMM D YYYY', 'D MMM YYYY', 'D MMMM YYYY'];
const NUMERIC_FORMATS = {
  monthFirst: ['M D YYYY', 'MMDDYYYY'],
  dayFirst: ['D M YYYY', 'DDMMYYYY'],
};

/**
 * Parses a date with a four-digit year, written with any common separator or with a month name.
 * @param {string} text
 * @param {'monthFirst' | 'dayFirst'} fieldOrder Decides how 03/04/1964 is read.
 * @returns {string | null} The calendar date, or null when text is not a date in that order.
 */
export function parseTypedDate(text, fieldOrder) {
  const fields = text.trim().split(/[\s,./-]+/);
  const spacedText = fields.map((field) => field.replace(/^0(\d)$/, '$1')).join(' ');
  const date = moment.utc(spacedText, [...UNAMBIGUOUS_FORMATS, ...NUMERIC_FORMATS[fieldOrder]], true);
  return date.isValid() ? date.format(CALENDAR_DATE_FORMAT) : null;
}

/** Parses the patient form's field, which is month first unless only day first gives a date (25/12/1964). */
export function parseBirthDate(text) {
  return parseTypedDate(text, 'monthFirst') ?? parseTypedDate(text, 'dayFirst');
}

export function formatTypedBirthDate(dob) {
  return moment(dob).format('MM/DD/YYYY');
}

/** @returns {'dobInvalid' | 'dobInFuture' | 'dobTooEarly' | null} A key of `patients:errors`. */
export function findBirthDateError(dob, now) {
  if (dob === null) {
    return 'dobInvalid';
  }
  if (dob > toCalendarDate(now)) {
    return 'dobInFuture';
  }
  return dob < EARLIEST_BIRTH_DATE ? 'dobTooEarly' : null;
}
