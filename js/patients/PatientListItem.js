import {useTranslation} from 'react-i18next';
import {Avatar, ListRow} from '../components';
import {PendingMark} from '../sync/PendingMark';
import {formatDate} from '../utilities/dates';
import {formatPatientName, getPatientInitials} from './patientText';

export function PatientListItem({patient, onPress}) {
  const {t} = useTranslation('patients');
  const details = [formatDate(patient.dob), patient.mrn && t('mrnValue', {mrn: patient.mrn})];
  return (
    <ListRow
      title={formatPatientName(patient)}
      subtitle={details.filter(Boolean).join(' · ')}
      leading={<Avatar initials={getPatientInitials(patient)} />}
      onPress={onPress}>
      {patient.isPending && <PendingMark />}
    </ListRow>
  );
}
