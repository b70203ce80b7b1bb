import {countCalendarDays, formatShortDate} from '../utilities/dates';
import {countLateDays, isOrderOpen} from './orderRules';

/** "Solid AFO · Right", or the device alone when it has no side. The dot wraps with the side. */
export function formatDeviceTitle({deviceName, side}, t) {
  const name = deviceName ?? t('orders:noDevice');
  return side === 'na' ? name : `${name} ·\u00a0${t(`common:side.${side}`)}`;
}

export function formatOrderNumber(order, t) {
  return order.number ?? t('orders:numberPending');
}

/** "Due tomorrow", "2 days late" or "Due Jan 18"; for a closed order, the date of its last change. */
export function formatDueText(order, now, t) {
  if (!isOrderOpen(order)) {
    return formatShortDate(order.updatedAt, now);
  }
  if (!order.dueDate) {
    return '';
  }
  const lateDayCount = countLateDays(order, now);
  if (lateDayCount > 0) {
    return t('orders:due.late', {count: lateDayCount});
  }
  const relativeKey = {0: 'today', 1: 'tomorrow'}[countCalendarDays(now, order.dueDate)];
  return t(`orders:due.${relativeKey ?? 'date'}`, {date: formatShortDate(order.dueDate, now)});
}

/** "Rescan needed: the heel is missing", from the lab's problem, the typed reason or both. */
export function formatHoldReason({problem, holdReason}, t) {
  return [problem && t(`orders:problems.${problem}`), holdReason].filter(Boolean).join(': ');
}

/** Returns the i18next options that select a text's `_ownFabricator` form when no lab on Trimline has the order. */
export function getFabricatorContext(order) {
  return {context: order.fabricatorId ? 'ownFabricator' : undefined};
}

/** "M.A." */
export function formatDottedInitials(initials) {
  return Array.from(initials, (letter) => `${letter}.`).join('');
}

/** "Polypropylene", or "Trim lines, left" style labels for the values that differ by side. */
export function formatSidedLabel({label, side}, t) {
  return side === 'left' || side === 'right' ? t(`orders:sidedLabel.${side}`, {label}) : label;
}
