import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Banner, Inset, ProgressBar, Stack, Text} from '../components';
import {useSyncNow, useSyncStatus} from './syncHooks';

function ConnectionBanner({isConnected, pendingCount}) {
  const {t} = useTranslation('sync');
  const syncNow = useSyncNow();
  return isConnected ? (
    <Banner
      tone="neutral"
      icon="cloud-alert"
      message={t('banner.unreachable', {count: pendingCount})}
      actionLabel={t('common:actions.retry')}
      onAction={syncNow}
    />
  ) : (
    <Banner tone="neutral" icon="cloud-off-outline" message={t('banner.offline', {count: pendingCount})} />
  );
}

function DownloadProgress({receivedCount, totalCount}) {
  const {t} = useTranslation('sync');
  return (
    <Stack gap={6}>
      <Text variant="caption" color="secondaryText">
        {t('banner.progress', {received: receivedCount.toLocaleString(), total: totalCount.toLocaleString()})}
      </Text>
      <ProgressBar value={receivedCount / totalCount} label={t('banner.progressLabel')} />
    </Stack>
  );
}

/** Shows a lost connection, a long download and rejected changes. Renders nothing while sync is healthy. */
export function SyncBanner() {
  const {t} = useTranslation('sync');
  const navigation = useNavigation();
  const {isOnline, isConnected, pendingCount, rejectedCount, progress} = useSyncStatus();
  if (isOnline && rejectedCount === 0 && !progress) {
    return null;
  }

  return (
    <Inset gap={8}>
      {!isOnline && <ConnectionBanner isConnected={isConnected} pendingCount={pendingCount} />}
      {progress && <DownloadProgress {...progress} />}
      {rejectedCount > 0 && (
        <Banner
          tone="warning"
          icon="sync-alert"
          message={t('banner.rejected', {count: rejectedCount})}
          actionLabel={t('banner.review')}
          onAction={() => navigation.navigate('RejectedChanges')}
        />
      )}
    </Inset>
  );
}
