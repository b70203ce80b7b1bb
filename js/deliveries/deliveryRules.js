import moment from 'moment';
import {z} from 'zod';
import fieldLimits from '../api/generated/fieldLimits.json';
import {addCalendarDays, toCalendarDate} from '../utilities/dates';

export const DELIVERY_LIMITS = fieldLimits.DeliveryInput;
export const MAX_DAYS_AHEAD = 365;
export const LOCATION_ICONS = {clinic: 'hospital-building', home: 'home-outline', facility: 'office-building-outline'};

const DEFAULT_TIME = '10:00';

/** Returns the instant of a calendar date and an HH:mm time, with the device's UTC offset on that date. */
function combineDateAndTime(date, time) {
  return moment(`${date}T${time}`).toISOString();
}

/** @returns {'inPast' | 'tooFar' | null} */
export function findDeliveryWindowError(scheduledAt, now) {
  if (moment(scheduledAt).isBefore(now)) {
    return 'inPast';
  }
  return moment(scheduledAt).isAfter(moment.utc(now).add(MAX_DAYS_AHEAD, 'days')) ? 'tooFar' : null;
}

/**
 * Returns the schema that converts the form's values into a delivery payload. getNow is read at each validation.
 * bookedInstant, the time that a delivery already has, stays valid after it has passed.
 */
export function createDeliverySchema(getNow, bookedInstant) {
  return z
    .object({
      date: z.string(),
      time: z.string(),
      locationType: z.enum(Object.keys(LOCATION_ICONS)),
      address: z.string().trim(),
      recipient: z.string().trim().min(1, 'deliveries:errors.recipientRequired'),
      note: z.string().trim(),
    })
    .superRefine(({date, time, locationType, address}, context) => {
      const addIssue = (field, key) =>
        context.addIssue({code: 'custom', path: [field], message: `deliveries:errors.${key}`});
      const scheduledAt = combineDateAndTime(date, time);
      const windowError = scheduledAt !== bookedInstant && findDeliveryWindowError(scheduledAt, getNow());
      if (windowError) {
        addIssue(date === toCalendarDate(getNow()) ? 'time' : 'date', windowError);
      }
      if (locationType !== 'clinic' && address === '') {
        addIssue('address', 'addressRequired');
      }
    })
    .transform(({date, time, locationType, address, recipient, note}) => ({
      scheduledAt: combineDateAndTime(date, time),
      locationType,
      address: locationType === 'clinic' ? '' : address,
      recipient,
      note,
    }));
}

export function toDeliveryFormValues({scheduledAt, locationType, address, recipient, note}) {
  return {
    date: toCalendarDate(scheduledAt),
    time: moment(scheduledAt).format('HH:mm'),
    locationType,
    address,
    recipient,
    note,
  };
}

/** Returns the values for a new delivery: tomorrow morning, at the failed delivery's location or at the clinic. */
export function createDeliveryFormValues({recipient, failedDelivery, now}) {
  const details = failedDelivery
    ? toDeliveryFormValues(failedDelivery)
    : {locationType: 'clinic', address: '', recipient, note: ''};
  return {...details, date: addCalendarDays(now, 1), time: DEFAULT_TIME};
}

/** Returns the street address of a delivery, which is the clinic's for a delivery there. */
export function getDeliveryAddress(delivery, clinic) {
  return delivery.locationType === 'clinic' ? clinic.address : delivery.address;
}

/** Returns the fields that the server gives a new delivery, for the local copy. */
export function createLocalDelivery(orderId, fields) {
  return {
    orderId,
    address: '',
    note: '',
    state: 'scheduled',
    fittingNote: '',
    failReason: '',
    completedAt: null,
    proofOfDelivery: null,
    messages: [],
    ...fields,
  };
}
