import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSession} from '../account/session/sessionHooks';
import {FloatingButton, TabScreen} from '../components';
import {PatientSearchList} from './PatientSearchList';
import {usePatientSearch} from './usePatientSearch';

export function PatientListScreen() {
  const {t} = useTranslation('patients');
  const navigation = useNavigation();
  const {clinic} = useSession();
  const search = usePatientSearch();
  const openPatientForm = () => navigation.navigate('PatientForm', {});

  return (
    <TabScreen
      title={t('list.title')}
      eyebrow={clinic.name}
      floatingButton={!search.hasNoPatients && <FloatingButton label={t('add')} onPress={openPatientForm} />}>
      <PatientSearchList
        search={search}
        onSelect={(patient) => navigation.navigate('PatientDetail', {patientId: patient.id})}
        onAdd={openPatientForm}
      />
    </TabScreen>
  );
}
