import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useDialogs, useSnackbar} from '../components';
import {useDatabase} from '../storage/queryHooks';
import {useWrite} from '../sync/useWrite';
import {hasNonDraftOrders} from './patientQueries';
import {formatPatientName} from './patientText';

export const RETENTION_DAYS = 30;

/** Returns a function that asks for confirmation, deletes the patient and leaves the screen. */
export function useDeletePatient() {
  const {t} = useTranslation('patients');
  const navigation = useNavigation();
  const database = useDatabase();
  const write = useWrite();
  const {confirm} = useDialogs();
  const {showSnackbar} = useSnackbar();

  return async function deletePatient(patient) {
    const name = formatPatientName(patient);
    if (await hasNonDraftOrders(database, patient.id)) {
      showSnackbar(t('deletion.blocked', {name}));
      return;
    }
    const isConfirmed = await confirm({
      title: t('deletion.title', {name}),
      message: t('deletion.message', {count: RETENTION_DAYS}),
      confirmLabel: t('deletion.action'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await write((batch) => batch.remove('patient', patient));
      navigation.goBack();
      showSnackbar(t('deletion.done', {name}));
    }
  };
}
