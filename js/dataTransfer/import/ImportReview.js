import {useNavigation} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Banner,
  Button,
  EmptyState,
  ErrorBanner,
  Inset,
  Screen,
  ScrollBody,
  Section,
  useDialogs,
  useSnackbar,
} from '../../components';
import {useDatabase} from '../../storage/queryHooks';
import {useWrite} from '../../sync/useWrite';
import {ProgressCard} from '../ProgressCard';
import {useShareCsv} from '../useShareCsv';
import {listMissingFields, matchColumns} from './columnMapping';
import {ColumnMappingCard} from './ColumnMappingCard';
import {importPatients} from './importPatients';
import {formatSkippedRowsCsv} from './importText';
import {PlanRows} from './PlanRows';
import {DateOrderQuestion, PlanCounts} from './PlanSummary';
import {useImportPlan} from './useImportPlan';

function ImportResult({savedCount, skippedCount, onShareSkippedRows}) {
  const {t} = useTranslation('dataTransfer');
  const navigation = useNavigation();
  return (
    <Screen
      title={t('import.title')}
      leading="close"
      footer={<Button label={t('import.viewPatients')} onPress={() => navigation.popTo('Home', {tab: 'patients'})} />}>
      <EmptyState
        icon="account-multiple-check-outline"
        tone="success"
        title={t('import.doneTitle', {count: savedCount})}
        message={t('import.doneMessage', {count: skippedCount})}
        actionLabel={skippedCount > 0 && t('import.shareSkippedRows')}
        actionIcon="export-variant"
        actionVariant="secondary"
        onAction={onShareSkippedRows}
      />
    </Screen>
  );
}

/** Previews a loaded file, imports it after confirmation, and reports the result. */
export function ImportReview({file: {name, table}, onDiscard}) {
  const {t} = useTranslation('dataTransfer');
  const database = useDatabase();
  const write = useWrite();
  const shareCsv = useShareCsv();
  const {confirm} = useDialogs();
  const {showError} = useSnackbar();
  const [mapping, setMapping] = useState(() => matchColumns(table.headers));
  const [fieldOrder, setFieldOrder] = useState(null);
  const [importProgress, setImportProgress] = useState(0);
  const {plan, isChecking, progress, error} = useImportPlan({table, mapping, fieldOrder});
  const importing = useMutation({
    mutationFn: () => importPatients({database, write, newRows: plan.newRows, onProgress: setImportProgress}),
    gcTime: 0,
  });
  const missingFields = listMissingFields(mapping);
  const newCount = plan?.newRows.length ?? 0;
  const skippedCount = table.rows.length - newCount;

  function shareSkippedRows() {
    shareCsv('skipped-rows', formatSkippedRowsCsv(table.headers, plan, t)).catch(showError);
  }

  function handleMappingChange(nextMapping) {
    setMapping(nextMapping);
    if (nextMapping.dob !== mapping.dob) {
      setFieldOrder(null);
    }
  }

  async function handleImport() {
    const title = t('import.confirmTitle', {count: newCount});
    if (
      await confirm({
        title,
        message: t('import.confirmMessage', {count: skippedCount}),
        confirmLabel: t('import.confirmSubmit'),
      })
    ) {
      importing.mutate();
    }
  }

  if (importing.isSuccess) {
    return (
      <ImportResult savedCount={importing.data} skippedCount={skippedCount} onShareSkippedRows={shareSkippedRows} />
    );
  }
  if (importing.isPending) {
    return (
      <Screen title={t('import.title')} subtitle={name} leading="none">
        <Inset>
          <ProgressCard label={t('import.importing', {count: newCount})} value={importProgress} />
        </Inset>
      </Screen>
    );
  }
  return (
    <Screen
      title={t('import.reviewTitle')}
      subtitle={t('import.fileSummary', {name, count: table.rows.length})}
      onLeadingPress={onDiscard}
      footer={
        <Button label={t('import.submit', {count: newCount})} isDisabled={newCount === 0} onPress={handleImport} />
      }>
      <ScrollBody>
        {importing.isError && <Banner tone="error" message={t('import.interrupted')} />}
        <ErrorBanner error={error} />
        {missingFields.length > 0 && (
          <Banner
            tone="warning"
            message={t('import.missingFields', {
              fieldNames: missingFields.map((field) => t(`fields.${field}`)).join(', '),
            })}
          />
        )}
        {isChecking && <ProgressCard label={t('import.checking')} value={progress} />}
        {plan && !plan.isComplete && <Banner message={t('import.dateOrderUnknown')} />}
        {plan?.isComplete && <PlanCounts plan={plan} />}
        {plan?.isComplete && plan.duplicateRows.length === table.rows.length && (
          <Banner tone="success" message={t('import.allImported')} />
        )}
        {plan?.dateQuestion && (
          <DateOrderQuestion question={plan.dateQuestion} value={fieldOrder} onChange={setFieldOrder} />
        )}
        {plan && <PlanRows plan={plan} onShareSkippedRows={shareSkippedRows} />}
        <Section title={t('import.sections.columns')}>
          <ColumnMappingCard table={table} mapping={mapping} onChange={handleMappingChange} />
        </Section>
      </ScrollBody>
    </Screen>
  );
}
