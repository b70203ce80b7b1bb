import groupBy from 'lodash/groupBy';
import {countCalendarDays, formatWeekdayDate, toCalendarDate} from '../../utilities/dates';

const RELATIVE_DAY_KEYS = {'-1': 'yesterday', 0: 'today', 1: 'tomorrow'};

/** "Today · Mon, Jan 11", or the date alone when it is more than a day away. */
export function formatAgendaDate(date, now, t) {
  const relativeKey = RELATIVE_DAY_KEYS[countCalendarDays(now, date)];
  const dateText = formatWeekdayDate(date, now);
  return relativeKey ? `${t(`common:dates.${relativeKey}`)} · ${dateText}` : dateText;
}

/** Groups deliveries, which are in time order, by their day in the device's time zone. */
export function groupDeliveriesByDay(deliveries) {
  return Object.entries(groupBy(deliveries, ({scheduledAt}) => toCalendarDate(scheduledAt))).map(([date, data]) => ({
    date,
    data,
  }));
}
