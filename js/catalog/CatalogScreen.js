import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useSession} from '../account/session/sessionHooks';
import {
  EmptyState,
  FloatingButton,
  GroupedList,
  Inset,
  ListRow,
  NoResults,
  QueryState,
  Screen,
  SearchField,
} from '../components';
import {SyncBanner} from '../sync/SyncBanner';
import {PendingMark} from '../sync/PendingMark';
import {useSyncNow} from '../sync/syncHooks';
import {normalizeSearchText, splitSearchTerms} from '../utilities/text';
import {AdminOnlyState} from './AdminOnlyState';
import {getBodyRegionIcon} from './bodyRegions';
import {useCatalogItems} from './catalogQueries';

const SECTION_KEYS = ['orthosis', 'prosthesis', 'archived'];

function getSectionKey(item) {
  return item.archivedAt ? 'archived' : item.category;
}

function matchesQuery(item, query) {
  return splitSearchTerms(query).every((term) => normalizeSearchText(item.name).includes(term));
}

export function CatalogScreen({navigation}) {
  const {t} = useTranslation('catalog');
  const {isAdmin} = useSession();
  const syncNow = useSyncNow();
  const catalogQuery = useCatalogItems();
  const [query, setQuery] = useState('');

  if (!isAdmin) {
    return <AdminOnlyState />;
  }

  function createSections(items) {
    const matches = items.filter((item) => matchesQuery(item, query));
    return SECTION_KEYS.map((key) => ({
      key,
      title: t(`list.sections.${key}`),
      data: matches.filter((item) => getSectionKey(item) === key),
    }));
  }

  function renderItem({item}) {
    const details = [
      t('list.measurementCount', {count: item.measurementTemplate.length}),
      t('list.leadTime', {count: item.leadTimeDays}),
    ];
    return (
      <ListRow
        title={item.name}
        subtitle={details.join(' · ')}
        icon={getBodyRegionIcon(item.bodyRegion)}
        tone={item.archivedAt ? 'neutral' : 'primary'}
        onPress={() => navigation.navigate('CatalogItemForm', {catalogItemId: item.id})}>
        {item.isPending && <PendingMark />}
      </ListRow>
    );
  }

  const emptyState = query.trim() ? (
    <NoResults query={query} onClear={() => setQuery('')} />
  ) : (
    <EmptyState icon="shape-outline" title={t('list.emptyTitle')} message={t('list.emptyMessage')} />
  );

  return (
    <Screen
      title={t('title')}
      floatingButton={
        <FloatingButton label={t('list.add')} onPress={() => navigation.navigate('CatalogItemForm', {})} />
      }>
      <SyncBanner />
      <Inset>
        <SearchField value={query} onChangeText={setQuery} placeholder={t('list.search')} />
      </Inset>
      <QueryState query={catalogQuery}>
        {(items) => (
          <GroupedList
            sections={createSections(items)}
            renderItem={renderItem}
            empty={emptyState}
            onRefresh={syncNow}
            initialNumToRender={20}
          />
        )}
      </QueryState>
    </Screen>
  );
}
