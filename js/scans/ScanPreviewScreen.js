import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {Button, EmptyState, RecordRemoved, useSnackbar} from '../components';
import {useWrite} from '../sync/useWrite';
import {useServices} from '../utilities/ServicesContext';
import {countVertices} from './geometry/mesh';
import {LandmarkEditor} from './measuring/LandmarkEditor';
import {toLandmarks} from './measuring/placements';
import {useScanDefinitions} from './measuring/useScanDefinitions';
import {useStoredDraft} from './measuring/useStoredDraft';
import {checkVertexCount} from './meshFiles/meshLimits';
import {useAcceptedValues} from './scanDrafts';
import {formatLimb, getMeshErrorMessage} from './scanLabels';
import {useScanModel} from './useScanModel';
import {useScanSources} from './useScanSources';
import {LoadingMesh, ScanScreenFrame} from './viewer/ScanScreenFrame';

/** Route parameters: evaluationId, side, bodySegment, source, and filePath unless the limb's draft is continued. */
export function ScanPreviewScreen({navigation, route: {params}}) {
  const {t} = useTranslation('scans');
  const {evaluationId, bodySegment, side, source} = params;
  const {haptics} = useServices();
  const {showError, showSnackbar} = useSnackbar();
  const write = useWrite();
  const definitions = useScanDefinitions(evaluationId, bodySegment);
  const {draft, setDraft, error: storageError, retry: retryStorage} = useStoredDraft(params);
  const modelQuery = useScanModel(draft);
  const [, setAcceptedValues] = useAcceptedValues(evaluationId);
  const {startCapture, startImport} = useScanSources(params, 'replace');
  const retake = source === 'lidar' ? startCapture : startImport;
  const title = formatLimb(t, params);

  const acceptance = useMutation({
    mutationFn: async (measurements) => {
      const {id, sha256, byteCount, capturedAt} = draft;
      const measured = measurements.filter(({valueMm}) => valueMm !== null);
      const vertexCount = countVertices(modelQuery.data.mesh);
      checkVertexCount(vertexCount);
      const file = {format: 'obj', vertexCount, byteCount, sha256};
      const payload = {evaluationId, bodySegment, side, source, capturedAt, ...file, landmarks: toLandmarks(measured)};
      await write((batch) => batch.save('scan', {base: null, id, payload}));
      return measured.map(({key, valueMm}) => ({key, side, valueMm}));
    },
    onSuccess: (values) => {
      haptics.notifySuccess();
      navigation.goBack();
      setAcceptedValues(values.length > 0 ? values : null);
      setDraft(null);
    },
    onError: (error) =>
      getMeshErrorMessage(t, error) ? showSnackbar(getMeshErrorMessage(t, error)) : showError(error),
  });

  if (draft && definitions && modelQuery.data) {
    return (
      <LandmarkEditor
        title={title}
        model={modelQuery.data}
        draft={draft}
        definitions={definitions}
        isAccepting={acceptance.isPending}
        onPlacementsChange={(placements) => setDraft({...draft, placements})}
        onAccept={acceptance.mutate}
        onRetake={retake}
      />
    );
  }

  function renderState() {
    if (definitions === null) {
      return <RecordRemoved />;
    }
    if (storageError || modelQuery.isError) {
      return (
        <EmptyState
          icon="cube-off-outline"
          tone="error"
          title={t(storageError ? 'measure.storeFailedTitle' : 'measure.openFailedTitle')}
          message={t(storageError ? 'measure.storeFailedMessage' : 'measure.openFailedMessage')}
          actionLabel={t('common:actions.retry')}
          onAction={() => (storageError ? retryStorage() : modelQuery.refetch())}>
          <Button variant="text" label={t(`measure.retake.${source}`)} onPress={retake} />
        </EmptyState>
      );
    }
    return acceptance.isIdle && <LoadingMesh message={t('opening')} />;
  }

  return <ScanScreenFrame title={title}>{renderState()}</ScanScreenFrame>;
}
