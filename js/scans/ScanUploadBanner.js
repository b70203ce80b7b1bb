import meanBy from 'lodash/meanBy';
import {useTranslation} from 'react-i18next';
import {Banner} from '../components';
import {useSyncStatus} from '../sync/syncHooks';

/** Says why an order cannot be submitted yet. `scans` come from `useScansById` or `useEvaluationScans`. */
export function ScanUploadBanner({scans}) {
  const {t} = useTranslation('scans');
  const {isOnline} = useSyncStatus();
  const uploads = scans.map((scan) => scan.upload).filter(({state}) => state !== 'done');
  const failedUploads = uploads.filter(({state}) => state === 'failed');
  const count = uploads.length;

  if (count === 0) {
    return null;
  }
  if (failedUploads.length > 0) {
    return (
      <Banner
        tone="error"
        message={t('banner.failed', {count: failedUploads.length})}
        actionLabel={t('common:actions.retry')}
        onAction={() => failedUploads.forEach((upload) => upload.retry())}
      />
    );
  }
  if (!isOnline) {
    return <Banner icon="cloud-off-outline" message={t('banner.offline', {count})} />;
  }
  const message = uploads.some(({state}) => state === 'uploading')
    ? t('banner.uploading', {count, percent: Math.round(meanBy(uploads, 'progress') * 100)})
    : t('banner.waiting', {count});
  return <Banner icon="cloud-upload-outline" message={message} />;
}
