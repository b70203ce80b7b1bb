import {useTranslation} from 'react-i18next';
import {EmptyState, ErrorState, getErrorMessage, RecordRemoved} from '../components';
import {useRecord} from '../storage/queryHooks';
import {useSyncStatus} from '../sync/syncHooks';
import {formatDate} from '../utilities/dates';
import {ExportButtons} from './exporting/ExportButtons';
import {useScanDefinitions} from './measuring/useScanDefinitions';
import {formatLimb} from './scanLabels';
import {useScanModel} from './useScanModel';
import {SavedScan} from './viewer/SavedScan';
import {LoadingMesh, ScanScreenFrame} from './viewer/ScanScreenFrame';

/** Route parameters: scanId, and orderId when opened from an order, whose number then names the exported file. */
export function ScanViewerScreen({route: {params}}) {
  const {t} = useTranslation('scans');
  const scanQuery = useRecord('scan', params.scanId);
  const {data: order} = useRecord('order', params.orderId);
  const scan = scanQuery.data;
  const subtitle = [order?.number, scan && formatDate(scan.capturedAt)].filter(Boolean).join(' · ');
  return (
    <ScanScreenFrame title={scan ? formatLimb(t, scan) : t('scan')} subtitle={subtitle}>
      {scanQuery.isError && <ErrorState error={scanQuery.error} onRetry={scanQuery.refetch} />}
      {scan === null && <RecordRemoved title={t('viewer.removedTitle')} message={t('viewer.removedMessage')} />}
      {scan && <ScanContent scan={scan} order={order} />}
    </ScanScreenFrame>
  );
}

function ScanContent({scan, order}) {
  const {t} = useTranslation('scans');
  const {isOnline} = useSyncStatus();
  const isViewable = scan.format === 'obj';
  const {data: model, error, isFetching, refetch} = useScanModel(scan, {enabled: isViewable});
  // A lab has no evaluation or catalog of the practice: its labels come from the order's snapshot.
  const definitions = useScanDefinitions(scan.evaluationId, scan.bodySegment);
  const labels = [...(order?.snapshot?.measurements ?? []), ...(definitions ?? [])];

  if (model) {
    return <SavedScan scan={scan} model={model} labels={labels} orderNumber={order?.number} />;
  }
  if (!isViewable || error?.name === 'MeshFileError') {
    return (
      <EmptyState icon="cube-outline" title={t('viewer.notViewableTitle')} message={t('viewer.notViewableMessage')}>
        <ExportButtons scan={scan} orderNumber={order?.number} />
      </EmptyState>
    );
  }
  if (!error || isFetching) {
    return <LoadingMesh message={t('opening')} />;
  }
  if (scan.uploadState !== 'done') {
    return (
      <EmptyState
        icon="cloud-upload-outline"
        title={t('viewer.notUploadedTitle')}
        message={t('viewer.notUploadedMessage')}
      />
    );
  }
  return (
    <EmptyState
      icon={isOnline ? 'cloud-alert' : 'cloud-off-outline'}
      tone={isOnline ? 'error' : 'neutral'}
      title={t('viewer.downloadFailedTitle')}
      message={isOnline ? getErrorMessage(error) : t('viewer.offlineMessage')}
      actionLabel={t('common:actions.retry')}
      onAction={() => refetch()}
    />
  );
}
