import moment from 'moment';

/**
 * A calendar date is a YYYY-MM-DD string and never passes through UTC. An instant is an ISO 8601 string or a Date.
 * The format functions accept either, and show instants in the device's time zone.
 */
const CALENDAR_DATE_FORMAT = 'YYYY-MM-DD';

/** Returns the calendar date of an instant in the device's time zone. */
export function toCalendarDate(instant) {
  return moment(instant).format(CALENDAR_DATE_FORMAT);
}

export function addCalendarDays(date, dayCount) {
  return toCalendarDate(moment(date).add(dayCount, 'days'));
}

/** Returns the number of calendar days from startDate to endDate; negative when endDate is earlier. */
export function countCalendarDays(startDate, endDate) {
  return moment.utc(toCalendarDate(endDate)).diff(moment.utc(toCalendarDate(startDate)), 'days');
}

/** Returns the completed months between the date of birth and now. */
export function computeAgeMonths(dob, now) {
  return moment(now).startOf('day').diff(moment(dob), 'months');
}

/** "Mar 4, 1964" */
export function formatDate(date) {
  return moment(date).format('ll');
}

/** "Jan 18", with the year when it differs from the year of now. */
export function formatShortDate(date, now) {
  return moment(date).isSame(now, 'year') ? moment(date).format('MMM D') : formatDate(date);
}

/** "Mon, Jan 18", with the year when it differs from the year of now. */
export function formatWeekdayDate(date, now) {
  return `${moment(date).format('ddd')}, ${formatShortDate(date, now)}`;
}

/** "9:12 AM" */
export function formatTime(instant) {
  return moment(instant).format('LT');
}

/** The time for an instant on the day of now, and the short date for any other. */
export function formatTimeOrDate(instant, now) {
  return moment(instant).isSame(now, 'day') ? formatTime(instant) : formatShortDate(instant, now);
}
