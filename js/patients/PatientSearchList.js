import groupBy from 'lodash/groupBy';
import {useTranslation} from 'react-i18next';
import {EmptyState, ErrorState, GroupedList, Inset, ListSkeleton, NoResults, SearchField} from '../components';
import {useSyncNow} from '../sync/syncHooks';
import {PatientListItem} from './PatientListItem';

function groupByInitial(patients) {
  const groups = groupBy(patients, ({sortKey}) => (/^\p{L}/u.test(sortKey) ? [...sortKey][0].toUpperCase() : '#'));
  return Object.entries(groups).map(([initial, data]) => ({key: initial, title: initial, data}));
}

/** The search field and the list of the Patients tab and the patient picker. `search` is from usePatientSearch. */
export function PatientSearchList({search, onSelect, onAdd}) {
  const {t} = useTranslation('patients');
  const syncNow = useSyncNow();
  const {searchText, setSearchText, list} = search;

  if (search.hasNoPatients) {
    return (
      <EmptyState
        drawing="patients"
        title={t('list.emptyTitle')}
        message={t('list.emptyMessage')}
        actionLabel={t('add')}
        actionIcon="plus"
        onAction={onAdd}
      />
    );
  }

  function renderList() {
    if (list.isError) {
      return <ErrorState onRetry={list.refetch} />;
    }
    if (search.isLoading) {
      return <ListSkeleton />;
    }
    return (
      <GroupedList
        sections={searchText.trim() ? [{key: 'results', data: list.items}] : groupByInitial(list.items)}
        renderItem={({item}) => <PatientListItem patient={item} onPress={() => onSelect(item)} />}
        onEndReached={list.loadNextPage}
        onRefresh={syncNow}
        empty={<NoResults query={searchText} onClear={() => setSearchText('')} />}
      />
    );
  }

  return (
    <>
      <Inset>
        <SearchField value={searchText} onChangeText={setSearchText} placeholder={t('list.search')} />
      </Inset>
      {renderList()}
    </>
  );
}
