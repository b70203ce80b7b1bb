import findLast from 'lodash/findLast';
import moment from 'moment';
import orderTransitions from '../api/generated/orderTransitions.json';
import {countCalendarDays, toCalendarDate} from '../utilities/dates';

/** The statuses in which the fabricator still owes the device, so that a past due date makes the order late. */
export const AWAITING_FABRICATION_STATUSES = ['submitted', 'in_fabrication'];

/** A pull-back or a return clears the fabricator's promise and shipment. */
export const EMPTY_FABRICATION_FIELDS = {promisedDate: null, carrier: '', trackingNumber: ''};

const MEASUREMENT_AGE_LIMIT_DAYS = 90;
const LAST_BUSINESS_WEEKDAY = 5;

/** Returns the transition roles of a member on an order. A practice acts for a fabricator that has no account. */
export function listOrderRoles(order, isLab) {
  if (isLab) {
    return ['technician'];
  }
  return order.fabricatorId ? ['clinician', 'technician'] : ['clinician'];
}

/** Returns the status that the action leads to, or null when none of the roles may perform it on the order now. */
export function findTargetStatus(order, action, roles) {
  const transition = orderTransitions.find(
    (row) => row.action === action && row.from === order.status && roles.includes(row.role),
  );
  return transition ? (transition.to ?? order.statusBeforeHold) : null;
}

/** Returns the status that shows the order's progress, which a hold does not change. */
export function getStageStatus(order) {
  return order.status === 'on_hold' ? order.statusBeforeHold : order.status;
}

export function isOrderOpen(order) {
  return order.status !== 'delivered' && order.status !== 'cancelled';
}

/** Returns whether the order's latest delivery failed, and the device has not been back to the fabricator since. */
export function hasUnresolvedFailure(delivery, timeline) {
  const latestEvent = findLast(timeline, ({action}) => action === 'failDelivery' || action === 'returnOrder');
  return delivery?.state === 'failed' && latestEvent?.action !== 'returnOrder';
}

export function countLateDays(order, now) {
  if (!order.dueDate || !AWAITING_FABRICATION_STATUSES.includes(getStageStatus(order))) {
    return 0;
  }
  return Math.max(0, countCalendarDays(order.dueDate, now));
}

export function isPromisedAfterDueDate({promisedDate, dueDate}) {
  return Boolean(promisedDate && dueDate) && promisedDate > dueDate;
}

/** Returns the date that is leadTimeDays business days after now. */
export function suggestDueDate(leadTimeDays, now) {
  const date = moment(now);
  let remainingDayCount = leadTimeDays;
  while (remainingDayCount > 0) {
    date.add(1, 'day');
    if (date.isoWeekday() <= LAST_BUSINESS_WEEKDAY) {
      remainingDayCount -= 1;
    }
  }
  return toCalendarDate(date);
}

/** Counts whole periods of 24 hours, as the server does. */
export function computeMeasurementAgeDays(evaluation, now) {
  return moment.utc(now).diff(evaluation.completedAt ?? evaluation.createdAt, 'days');
}

/** Returns whether the clinician must confirm that the measurements of a reorder or remake still hold. */
export function needsMeasurementConfirmation(order, evaluation, now) {
  return Boolean(order.sourceOrderId) && computeMeasurementAgeDays(evaluation, now) >= MEASUREMENT_AGE_LIMIT_DAYS;
}
