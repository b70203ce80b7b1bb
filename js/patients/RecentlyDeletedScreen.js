import {useTranslation} from 'react-i18next';
import {Avatar, Button, EmptyState, GroupedList, ListRow, QueryState, Screen, useSnackbar} from '../components';
import {PendingMark} from '../sync/PendingMark';
import {useSyncNow} from '../sync/syncHooks';
import {useWrite} from '../sync/useWrite';
import {countCalendarDays} from '../utilities/dates';
import {useServices} from '../utilities/ServicesContext';
import {useAsyncAction} from '../utilities/useAsyncAction';
import {useDeletedPatients} from './patientQueries';
import {formatPatientName, getPatientInitials} from './patientText';
import {RETENTION_DAYS} from './useDeletePatient';

function DeletedPatientItem({patient}) {
  const {t} = useTranslation('patients');
  const {clock} = useServices();
  const write = useWrite();
  const {showSnackbar, showError} = useSnackbar();
  const runAction = useAsyncAction(showError);
  const name = formatPatientName(patient);
  const remainingDayCount = RETENTION_DAYS - countCalendarDays(patient.deletedAt, clock.now());

  async function restorePatient() {
    await write((batch) => batch.restore('patient', patient));
    showSnackbar(t('recentlyDeleted.restored', {name}));
  }

  return (
    <ListRow
      title={name}
      subtitle={t('recentlyDeleted.remaining', {count: Math.max(0, remainingDayCount)})}
      leading={<Avatar initials={getPatientInitials(patient)} />}
      trailing={
        <Button
          label={t('recentlyDeleted.restore')}
          variant="secondary"
          size="small"
          onPress={() => runAction(restorePatient)}
        />
      }>
      {patient.isPending && <PendingMark />}
    </ListRow>
  );
}

export function RecentlyDeletedScreen() {
  const {t} = useTranslation('patients');
  const query = useDeletedPatients();
  const syncNow = useSyncNow();
  return (
    <Screen title={t('recentlyDeleted.title')}>
      <QueryState query={query}>
        {(patients) => (
          <GroupedList
            sections={[{key: 'patients', data: patients}]}
            renderItem={({item}) => <DeletedPatientItem patient={item} />}
            onRefresh={syncNow}
            empty={
              <EmptyState
                icon="delete-restore"
                title={t('recentlyDeleted.emptyTitle')}
                message={t('recentlyDeleted.emptyMessage', {count: RETENTION_DAYS})}
              />
            }
          />
        )}
      </QueryState>
    </Screen>
  );
}
