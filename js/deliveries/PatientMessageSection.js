import {useTranslation} from 'react-i18next';
import {CardList, ListRow, Section, useSnackbar} from '../components';
import {createSmsUrl} from '../utilities/contactLinks';
import {formatTime, formatWeekdayDate} from '../utilities/dates';
import {useServices} from '../utilities/ServicesContext';
import {formatPatientMessage} from './patientMessage';

/** Lists the emails that the server sent about a delivery, and offers the same words as a text message. */
export function PatientMessageSection({delivery, clinic}) {
  const {t} = useTranslation('deliveries');
  const {links, clock} = useServices();
  const {showError} = useSnackbar();
  const {patient, messages, state} = delivery;
  const isCurrent = state === 'scheduled' || state === 'cancelled';
  const canText = isCurrent && patient.phone !== '';
  const hasRows = canText || messages.length > 0;

  if (!isCurrent && !hasRows) {
    return null;
  }
  return (
    <Section
      title={t('messages.title')}
      footnote={isCurrent && !patient.emailOptIn ? t('messages.notOptedIn') : undefined}>
      {hasRows && (
        <CardList>
          {messages.map(({kind, sentAt}) => (
            <ListRow
              key={`${kind}:${sentAt}`}
              icon="email-check-outline"
              tone="neutral"
              title={t(`messages.sent.${kind}`)}
              subtitle={`${formatWeekdayDate(sentAt, clock.now())} · ${formatTime(sentAt)}`}
            />
          ))}
          {canText && (
            <ListRow
              icon="message-outline"
              title={t('messages.textPatient')}
              subtitle={patient.phone}
              onPress={() =>
                links.openUrl(createSmsUrl(patient.phone, formatPatientMessage(delivery, clinic, t))).catch(showError)
              }
            />
          )}
        </CardList>
      )}
    </Section>
  );
}
