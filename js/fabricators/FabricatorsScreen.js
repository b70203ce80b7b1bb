import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import {useTranslation} from 'react-i18next';
import {Button, EmptyState, GroupedList, ListRow, ListSkeleton, QueryState, Screen} from '../components';
import {useSqlQuery} from '../storage/queryHooks';
import {PendingMark} from '../sync/PendingMark';
import {SyncBanner} from '../sync/SyncBanner';
import {useSyncNow} from '../sync/syncHooks';
import {normalizeSearchText} from '../utilities/text';
import {ICONS_BY_FABRICATOR_KIND} from './fabricatorSchema';

function FabricatorRow({fabricator, onPress}) {
  const {t} = useTranslation('fabricators');
  const {name, kind, phone, archivedAt, isPending} = fabricator;
  return (
    <ListRow
      icon={ICONS_BY_FABRICATOR_KIND[kind]}
      tone={archivedAt ? 'neutral' : 'primary'}
      title={name}
      subtitle={[t(`kind.${kind}`), phone].filter(Boolean).join(' · ')}
      onPress={onPress}>
      {isPending && <PendingMark />}
    </ListRow>
  );
}

export function FabricatorsScreen({navigation}) {
  const {t} = useTranslation('fabricators');
  const syncNow = useSyncNow();
  const query = useSqlQuery({types: ['fabricator'], sql: 'SELECT data, is_pending FROM fabricators'});

  function createSections(fabricators) {
    const [archived, active] = partition(
      sortBy(fabricators, ({name}) => normalizeSearchText(name)),
      'archivedAt',
    );
    return [
      {key: 'active', data: active},
      {key: 'archived', title: t('archivedSection'), data: archived},
    ];
  }

  return (
    <Screen
      title={t('title')}
      footer={<Button icon="plus" label={t('add')} onPress={() => navigation.navigate('FabricatorForm')} />}>
      <SyncBanner />
      <QueryState query={query} skeleton={<ListSkeleton rowCount={2} />}>
        {(fabricators) => (
          <GroupedList
            sections={createSections(fabricators)}
            renderItem={({item}) => (
              <FabricatorRow
                fabricator={item}
                onPress={() => navigation.navigate('FabricatorForm', {fabricatorId: item.id})}
              />
            )}
            onRefresh={syncNow}
            empty={<EmptyState icon="hammer-wrench" title={t('emptyTitle')} message={t('emptyMessage')} />}
          />
        )}
      </QueryState>
    </Screen>
  );
}
