import {getDeliveryAddress} from './deliveryRules';

/** An edit of the note also raises the version, so only the server's email shows that the delivery has moved. */
function getMessageKind({state, messages}) {
  if (state === 'cancelled') {
    return 'cancelled';
  }
  return messages.some(({kind}) => kind === 'rescheduled') ? 'rescheduled' : 'scheduled';
}

function formatInTimeZone(instant, timeZone, options) {
  return new Intl.DateTimeFormat('en-US', {...options, timeZone}).format(new Date(instant)).replace(/\s/g, ' ');
}

/** Returns the words of the patient's email: clinic, time in the clinic's zone and location, with no diagnosis or device. */
export function formatPatientMessage(delivery, clinic, t) {
  const kind = getMessageKind(delivery);
  const address = getDeliveryAddress(delivery, clinic);
  return [
    t(`deliveries:messages.text.${kind}`, {
      clinicName: clinic.name,
      date: formatInTimeZone(delivery.scheduledAt, clinic.timeZone, {weekday: 'long', month: 'long', day: 'numeric'}),
      time: formatInTimeZone(delivery.scheduledAt, clinic.timeZone, {hour: 'numeric', minute: '2-digit'}),
    }),
    kind !== 'cancelled' && t('deliveries:messages.text.location', {location: address || clinic.name}),
    clinic.phone && t('deliveries:messages.text.questions', {phone: clinic.phone}),
  ]
    .filter(Boolean)
    .join(' ');
}
