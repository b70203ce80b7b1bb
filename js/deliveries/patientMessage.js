import {getDeliveryAddress} from './deliveryRules';

function getMessageKind({state, version}) {
  if (state === 'cancelled') {
    return 'cancelled';
  }
  return version > 1 ? 'rescheduled' : 'scheduled';
}

function formatInTimeZone(instant, timeZone, options) {
  return new Intl.DateTimeFormat('en-US', {...options, timeZone}).format(new Date(instant)).replace(/\s/g, ' ');
}

/** Returns the words of the patient's email: clinic, time in the clinic's zone and place, with no diagnosis or device. */
export function formatPatientMessage(delivery, clinic, t) {
  const kind = getMessageKind(delivery);
  const address = getDeliveryAddress(delivery, clinic);
  return [
    t(`deliveries:messages.text.${kind}`, {
      clinicName: clinic.name,
      date: formatInTimeZone(delivery.scheduledAt, clinic.timeZone, {weekday: 'long', month: 'long', day: 'numeric'}),
      time: formatInTimeZone(delivery.scheduledAt, clinic.timeZone, {hour: 'numeric', minute: '2-digit'}),
    }),
    kind !== 'cancelled' && t('deliveries:messages.text.place', {place: address || clinic.name}),
    clinic.phone && t('deliveries:messages.text.questions', {phone: clinic.phone}),
  ]
    .filter(Boolean)
    .join(' ');
}
