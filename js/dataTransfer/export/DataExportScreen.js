import {useMutation} from '@tanstack/react-query';
import memoize from 'lodash/memoize';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Banner,
  Button,
  ListSkeleton,
  QueryState,
  RadioList,
  Screen,
  ScrollBody,
  Text,
  useSnackbar,
} from '../../components';
import {useDatabase, useSqlQuery} from '../../storage/queryHooks';
import {SyncBanner} from '../../sync/SyncBanner';
import {useSyncStatus} from '../../sync/syncHooks';
import {ProgressCard} from '../ProgressCard';
import {useShareCsv} from '../useShareCsv';
import {createExportCsv, EXPORT_TABLES} from './exportTables';

const ICONS_BY_TABLE = {patients: 'account-multiple-outline', orders: 'clipboard-text-outline'};

function useRecordCounts() {
  const counts = Object.entries(EXPORT_TABLES).map(
    ([tableName, {idSql}]) => `(SELECT count(*) FROM (${idSql})) AS ${tableName}`,
  );
  return useSqlQuery({types: ['patient', 'order'], sql: `SELECT ${counts.join(', ')}`, select: (rows) => rows[0]});
}

export function DataExportScreen() {
  const {t} = useTranslation('dataTransfer');
  const database = useDatabase();
  const shareCsv = useShareCsv();
  const {showError} = useSnackbar();
  const {isFirstSync} = useSyncStatus();
  const countQuery = useRecordCounts();
  const [tableName, setTableName] = useState('patients');
  const [progress, setProgress] = useState(0);
  const exporting = useMutation({
    async mutationFn() {
      setProgress(0);
      // The cells use few distinct keys, and a translation costs more than the rest of a row.
      const csvText = await createExportCsv({
        database,
        tableName,
        t: memoize(t, (key, values) => `${key} ${values?.label}`),
        onProgress: setProgress,
      });
      await shareCsv(tableName, csvText);
    },
    onError: showError,
  });

  return (
    <Screen
      title={t('export.title')}
      footer={
        <Button
          icon="export-variant"
          label={t(`export.submit.${tableName}`)}
          isLoading={exporting.isPending}
          isDisabled={isFirstSync || !countQuery.data?.[tableName]}
          onPress={() => exporting.mutate()}
        />
      }>
      <SyncBanner />
      <QueryState query={countQuery} skeleton={<ListSkeleton rowCount={2} />}>
        {(counts) => (
          <ScrollBody>
            {isFirstSync && <Banner message={t('firstSyncPending')} />}
            <Text color="secondaryText">{t('export.message')}</Text>
            <RadioList
              aria-label={t('export.title')}
              options={Object.entries(ICONS_BY_TABLE).map(([value, icon]) => ({
                value,
                icon,
                label: t(`export.${value}`, {count: counts[value]}),
                description: t(`export.contents.${value}`),
              }))}
              value={tableName}
              onChange={setTableName}
            />
            <Banner tone="warning" icon="shield-lock-outline" message={t('export.privacyWarning')} />
            {exporting.isPending && <ProgressCard label={t('export.preparing')} value={progress} />}
          </ScrollBody>
        )}
      </QueryState>
    </Screen>
  );
}
