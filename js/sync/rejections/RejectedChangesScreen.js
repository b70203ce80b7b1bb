import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  Banner,
  Button,
  EmptyState,
  ErrorState,
  GroupedList,
  ListSkeleton,
  Row,
  Screen,
  Stack,
  useDialogs,
  useSnackbar,
} from '../../components';
import {useDatabase, usePagedQuery} from '../../storage/queryHooks';
import {dismissRejection} from '../rejectedChanges';
import {RejectedItem} from './RejectedItem';
import {describeCause, hasCopyableText, useCopyRejection, useRejection} from './useRejection';

function RejectionCard({rejectionId}) {
  const {t} = useTranslation('sync');
  const database = useDatabase();
  const {confirm} = useDialogs();
  const {showError} = useSnackbar();
  const copyRejection = useCopyRejection();
  const {data: rejection} = useRejection(rejectionId);
  if (!rejection) {
    return null;
  }

  async function discardRejection() {
    const isConfirmed = await confirm({
      title: t('list.discardTitle'),
      message: t('list.discardMessage'),
      confirmLabel: t('list.discardConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await dismissRejection(database, rejectionId);
    }
  }

  return (
    <Stack gap={16} style={styles.card}>
      {rejection.items.map((item) => (
        <RejectedItem key={item.id} item={item} />
      ))}
      <Banner tone="warning" message={describeCause(rejection, t)} />
      <Row>
        <Button
          label={t('common:actions.discard')}
          variant="outline"
          size="small"
          style={styles.button}
          onPress={() => discardRejection().catch(showError)}
        />
        {hasCopyableText(rejection) && (
          <Button
            label={t('common:actions.copy')}
            icon="content-copy"
            variant="secondary"
            size="small"
            style={styles.button}
            onPress={() => copyRejection(rejection).catch(showError)}
          />
        )}
      </Row>
    </Stack>
  );
}

function RejectionList() {
  const {t} = useTranslation('sync');
  const {items, isLoading, isError, refetch, loadNextPage} = usePagedQuery({
    types: ['rejectedChange'],
    sql: 'SELECT rejection_id AS id FROM rejected_changes GROUP BY rejection_id ORDER BY min(rowid) DESC',
    pageSize: 10,
  });
  if (isLoading) {
    return <ListSkeleton />;
  }
  if (isError) {
    return <ErrorState onRetry={refetch} />;
  }
  return (
    <GroupedList
      sections={items.map((item) => ({key: item.id, data: [item]}))}
      renderItem={({item}) => <RejectionCard rejectionId={item.id} />}
      onEndReached={loadNextPage}
      empty={<EmptyState icon="cloud-check-outline" title={t('list.emptyTitle')} message={t('list.emptyMessage')} />}
    />
  );
}

/** Lists what the server rejected, readable and copyable, until the user discards it. */
export function RejectedChangesScreen() {
  const {t} = useTranslation('sync');
  return (
    <Screen title={t('list.title')}>
      <RejectionList />
    </Screen>
  );
}

const styles = StyleSheet.create({card: {padding: 16}, button: {flex: 1}});
