import moment from 'moment';
import {DEVICE_NAME_SQL} from '../orders/orderQueries';
import {useSqlQuery} from '../storage/queryHooks';
import {toCalendarDate} from '../utilities/dates';

const DELIVERY_ROW_TYPES = ['delivery', 'order', 'patient'];

/** Selects deliveries with their `order`, `patient` and `deviceName`. */
const DELIVERY_ROWS_SQL = `
  SELECT d.data, d.is_pending, o.data AS order_data, p.data AS patient_data, ${DEVICE_NAME_SQL} AS device_name
  FROM deliveries d
  JOIN orders o ON o.id = d.order_id
  JOIN patients p ON p.id = o.patient_id
  LEFT JOIN catalog_items c ON c.id = o.catalog_item_id`;

function getStartOfDay(date) {
  return moment(date).startOf('day').toISOString();
}

export function useDelivery(deliveryId) {
  return useSqlQuery({
    types: DELIVERY_ROW_TYPES,
    sql: `${DELIVERY_ROWS_SQL} WHERE d.id = ?`,
    params: [deliveryId ?? null],
    select: (rows) => rows[0] ?? null,
  });
}

/** Returns the query for the deliveries from the start of a local day onward, without the cancelled ones. */
export function createAgendaQuery(startDate) {
  return {
    types: DELIVERY_ROW_TYPES,
    sql: `${DELIVERY_ROWS_SQL} WHERE d.scheduled_at >= ? AND d.state <> 'cancelled' ORDER BY d.scheduled_at`,
    params: [getStartOfDay(startDate)],
  };
}

/** Returns the deliveries of earlier days that nobody marked delivered, failed or cancelled. */
export function useOverdueDeliveries(today) {
  return useSqlQuery({
    types: DELIVERY_ROW_TYPES,
    sql: `${DELIVERY_ROWS_SQL} WHERE d.state = 'scheduled' AND d.scheduled_at < ? ORDER BY d.scheduled_at`,
    params: [getStartOfDay(today)],
  });
}

/** The result's data lists the local dates, from startDate up to but not including endDate, that have a delivery. */
export function useBookedDates(startDate, endDate) {
  return useSqlQuery({
    types: ['delivery'],
    sql: "SELECT scheduled_at FROM deliveries WHERE scheduled_at >= ? AND scheduled_at < ? AND state <> 'cancelled'",
    params: [getStartOfDay(startDate), getStartOfDay(endDate)],
    select: (rows) => rows.map(({scheduledAt}) => toCalendarDate(scheduledAt)),
  });
}
