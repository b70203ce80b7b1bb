import {useTranslation} from 'react-i18next';
import {ListRow} from '../components';
import {useSyncStatus} from '../sync/syncHooks';
import {formatTimeOrDate} from '../utilities/dates';
import {useServices} from '../utilities/ServicesContext';

export function SyncStatusRow() {
  const {t} = useTranslation('settings');
  const {clock} = useServices();
  const {isOnline, pendingCount, lastSyncAt} = useSyncStatus();
  const subtitle = lastSyncAt
    ? t('sync.lastSync', {when: formatTimeOrDate(lastSyncAt, clock.now())})
    : t('sync.neverSynced');

  if (pendingCount > 0) {
    return (
      <ListRow
        icon="cloud-upload-outline"
        tone="info"
        title={t('sync.pending', {count: pendingCount})}
        subtitle={subtitle}
      />
    );
  }
  if (!isOnline) {
    return <ListRow icon="cloud-off-outline" tone="neutral" title={t('sync.offline')} subtitle={subtitle} />;
  }
  return <ListRow icon="cloud-check-outline" tone="success" title={t('sync.allSent')} subtitle={subtitle} />;
}
