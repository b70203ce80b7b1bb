import {useTranslation} from 'react-i18next';
import {useSession} from '../account/session/sessionHooks';
import {Button, OverflowMenu, QueryState, RecordRemoved, Screen, ScrollBody, useSnackbar} from '../components';
import {SyncBanner} from '../sync/SyncBanner';
import {useSyncNow} from '../sync/syncHooks';
import {PatientProfile} from './PatientProfile';
import {usePatient} from './patientQueries';
import {useDeletePatient} from './useDeletePatient';

/** `children` are the sections of higher subjects, which the navigator passes in. */
export function PatientDetailScreen({navigation, route, children}) {
  const {t} = useTranslation('patients');
  const {patientId} = route.params;
  const {isAdmin} = useSession();
  const query = usePatient(patientId);
  const deletePatient = useDeletePatient();
  const syncNow = useSyncNow();
  const {showError} = useSnackbar();
  const menuItems = [
    isAdmin && {
      label: t('detail.auditLog'),
      icon: 'history',
      onPress: () => navigation.navigate('AuditLog', {recordId: patientId}),
    },
    {
      label: t('deletion.action'),
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: () => deletePatient(query.data).catch(showError),
    },
  ];

  return (
    <Screen
      actions={query.data && <OverflowMenu items={menuItems} />}
      footer={
        query.data && (
          <Button
            label={t('detail.newEvaluation')}
            icon="plus"
            onPress={() => navigation.navigate('Evaluation', {patientId})}
          />
        )
      }>
      <SyncBanner />
      <QueryState query={query} removed={<RecordRemoved title={t('detail.removedTitle')} />}>
        {(patient) => (
          <ScrollBody onRefresh={syncNow}>
            <PatientProfile patient={patient} />
            {children}
          </ScrollBody>
        )}
      </QueryState>
    </Screen>
  );
}
