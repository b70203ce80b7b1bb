import {useTranslation} from 'react-i18next';
import {FloatingButton, Screen} from '../components';
import {PatientSearchList} from './PatientSearchList';
import {usePatientSearch} from './usePatientSearch';

/** Replaces itself with the route `nextRoute`, passing the id of the chosen or new patient. */
export function PatientPickerScreen({navigation, route}) {
  const {t} = useTranslation('patients');
  const {nextRoute} = route.params;
  const search = usePatientSearch();
  const openPatientForm = () => navigation.replace('PatientForm', {nextRoute});

  return (
    <Screen
      title={t('picker.title')}
      leading="close"
      floatingButton={!search.hasNoPatients && <FloatingButton label={t('add')} onPress={openPatientForm} />}>
      <PatientSearchList
        search={search}
        onSelect={(patient) => navigation.replace(nextRoute, {patientId: patient.id})}
        onAdd={openPatientForm}
      />
    </Screen>
  );
}
