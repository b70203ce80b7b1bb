import {parseTypedDate} from '../../patients/birthDate';

const TIME_OF_DAY = /[T\s]+\d{1,2}:\d{2}.*$/;
const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*[.,\s]+/i;
const ORDINAL_SUFFIX = /(\d)(st|nd|rd|th)\b/i;
const COMPACT_ISO_DATE = /^(19\d\d|20\d\d)(0[1-9]|1[0-2])(\d\d)$/;
const TWO_DIGIT_YEAR_DATE = /^((?:\d{1,2}|[a-z]+)[\s,./-]+(?:\d{1,2}|[a-z]+)[\s,./-]+)'?(\d\d)$/i;

function parseInBothOrders(text) {
  return {monthFirst: parseTypedDate(text, 'monthFirst'), dayFirst: parseTypedDate(text, 'dayFirst')};
}

/**
 * Reads a date of birth as exported by another system. A time of day is dropped, never converted between zones.
 * A two-digit year is the latest one that does not put the date after today (YYYY-MM-DD).
 * @returns {{monthFirst: string | null, dayFirst: string | null, hasTwoDigitYear: boolean}}
 */
export function parseDateCell(cell, today) {
  const text = cell
    .replace(TIME_OF_DAY, '')
    .replace(WEEKDAY, '')
    .replace(ORDINAL_SUFFIX, '$1')
    .replace(COMPACT_ISO_DATE, '$1-$2-$3');
  const [, dayAndMonth, shortYear] = text.match(TWO_DIGIT_YEAR_DATE) ?? [];
  if (!shortYear) {
    return {...parseInBothOrders(text), hasTwoDigitYear: false};
  }
  const century = Number(today.slice(0, 2));
  const recent = parseInBothOrders(`${dayAndMonth}${century}${shortYear}`);
  const earlier = parseInBothOrders(`${dayAndMonth}${century - 1}${shortYear}`);
  const selectDate = (order) => (recent[order] !== null && recent[order] <= today ? recent[order] : earlier[order]);
  return {monthFirst: selectDate('monthFirst'), dayFirst: selectDate('dayFirst'), hasTwoDigitYear: true};
}

export function isAmbiguousDate({monthFirst, dayFirst}) {
  return monthFirst !== null && dayFirst !== null && monthFirst !== dayFirst;
}

/** Returns the order that the dates prove, or null when none of them does or when they disagree. */
export function inferFieldOrder(dates) {
  const hasMonthFirstOnly = dates.some(({monthFirst, dayFirst}) => monthFirst !== null && dayFirst === null);
  const hasDayFirstOnly = dates.some(({monthFirst, dayFirst}) => dayFirst !== null && monthFirst === null);
  if (hasMonthFirstOnly === hasDayFirstOnly) {
    return null;
  }
  return hasMonthFirstOnly ? 'monthFirst' : 'dayFirst';
}
