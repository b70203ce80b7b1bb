import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {EmptyState, useSnackbar} from '../components';
import {useCreateId} from '../sync/useWrite';
import {useServices} from '../utilities/ServicesContext';
import {scaleMesh} from './geometry/mesh';
import {UnitConfirmation} from './importing/UnitConfirmation';
import {useImportedMesh} from './importing/useImportedMesh';
import {checkByteCount} from './meshFiles/meshLimits';
import {encodeScanObj} from './meshFiles/scanObj';
import {formatLimb, getMeshErrorMessage} from './scanLabels';
import {useScanSources} from './useScanSources';
import {LoadingMesh, ScanScreenFrame} from './viewer/ScanScreenFrame';

/** Route parameters: evaluationId, side, bodySegment, and the picked file's filePath and fileName. */
export function ScanImportScreen({navigation, route: {params}}) {
  const {t} = useTranslation('scans');
  const {evaluationId, bodySegment, side, fileName} = params;
  const {files} = useServices();
  const {showError} = useSnackbar();
  const createId = useCreateId();
  const {startImport} = useScanSources(params, 'replace');
  const {data: model, error: readError} = useImportedMesh(params);

  const conversion = useMutation({
    mutationFn: async (millimetersPerUnit) => {
      const text = encodeScanObj(scaleMesh(model.mesh, millimetersPerUnit));
      checkByteCount(text.length);
      return files.writeTemporaryFile(`${createId()}.obj`, text);
    },
    onError: (error) => getMeshErrorMessage(t, error) ?? showError(error),
  });
  const openPreview = (filePath) =>
    navigation.replace('ScanPreview', {evaluationId, bodySegment, side, filePath, source: 'import'});
  const errorMessage = readError
    ? (getMeshErrorMessage(t, readError) ?? t('fileErrors.unreadable'))
    : conversion.error && getMeshErrorMessage(t, conversion.error);

  return (
    <ScanScreenFrame title={formatLimb(t, params)} subtitle={fileName} leading="close">
      {errorMessage ? (
        <EmptyState
          icon="file-alert-outline"
          tone="error"
          title={t('import.failedTitle')}
          message={errorMessage}
          actionLabel={t('import.chooseAnother')}
          onAction={startImport}
        />
      ) : null}
      {!errorMessage && !model && <LoadingMesh message={t('import.reading')} />}
      {!errorMessage && model && (
        <UnitConfirmation
          model={model}
          bodySegment={bodySegment}
          isSaving={conversion.isPending}
          onConfirm={(millimetersPerUnit) => conversion.mutate(millimetersPerUnit, {onSuccess: openPreview})}
        />
      )}
    </ScanScreenFrame>
  );
}
