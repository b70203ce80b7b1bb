import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSession} from '../account/session/sessionHooks';
import {
  EmptyState,
  ErrorState,
  FloatingButton,
  GroupedList,
  Inset,
  ListSkeleton,
  NoResults,
  SearchField,
  TabScreen,
} from '../components';
import {useSqlQuery} from '../storage/queryHooks';
import {useSyncNow, useSyncStatus} from '../sync/syncHooks';
import {PracticeFilter, StatusFilter} from './list/OrderFilters';
import {FIRST_ORDER_QUERY} from './list/orderListQueries';
import {ACTIVE_FILTER, useOrderSections} from './list/useOrderSections';
import {OrderListItem} from './OrderListItem';

function OrderBrowser({isAwaitingOrders}) {
  const {t} = useTranslation('orders');
  const {isLab} = useSession();
  const syncNow = useSyncNow();
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState(ACTIVE_FILTER);
  const [practiceId, setPracticeId] = useState(null);
  const list = useOrderSections({searchText, filter, practiceId});
  const isSearching = searchText.trim() !== '';

  function renderList() {
    if (list.isError) {
      return <ErrorState onRetry={list.refetch} />;
    }
    if (list.isLoading || isAwaitingOrders) {
      return <ListSkeleton />;
    }
    return (
      <GroupedList
        sections={list.sections}
        renderItem={({item}) => <OrderListItem order={item} />}
        onEndReached={list.loadNextPage}
        onRefresh={syncNow}
        empty={
          isSearching ? (
            <NoResults query={searchText} onClear={() => setSearchText('')} />
          ) : (
            <EmptyState
              icon="clipboard-check-outline"
              title={t('list.noMatchTitle')}
              message={t(`list.noMatch.${filter}`)}
            />
          )
        }
      />
    );
  }

  return (
    <>
      <Inset>
        <SearchField
          value={searchText}
          onChangeText={setSearchText}
          placeholder={isLab ? t('list.searchByNumber') : t('list.searchByNumberOrPatient')}
        />
      </Inset>
      {!isSearching && !isAwaitingOrders && (
        <>
          <StatusFilter value={filter} onChange={setFilter} practiceId={practiceId} />
          {isLab && <PracticeFilter value={practiceId} onChange={setPracticeId} />}
        </>
      )}
      {renderList()}
    </>
  );
}

export function OrderListScreen({headerAction}) {
  const {t} = useTranslation('orders');
  const navigation = useNavigation();
  const {clinic, isLab} = useSession();
  const {isFirstSync} = useSyncStatus();
  const {data: hasOrders} = useSqlQuery({...FIRST_ORDER_QUERY, select: (rows) => rows.length > 0});
  const isEmpty = hasOrders === false && !isFirstSync;
  const startOrder = () => navigation.navigate('PatientPicker', {nextRoute: 'OrderStart'});
  const showLabCode = () => navigation.popTo('Home', {tab: 'settings'});
  const emptyStateProps = isLab
    ? {message: t('list.labEmptyMessage'), actionLabel: t('list.showLabCode'), onAction: showLabCode}
    : {message: t('list.emptyMessage'), actionLabel: t('newOrder'), actionIcon: 'plus', onAction: startOrder};

  return (
    <TabScreen
      title={t('list.title')}
      eyebrow={clinic.name}
      action={headerAction}
      floatingButton={!isLab && hasOrders && <FloatingButton label={t('newOrder')} onPress={startOrder} />}>
      {isEmpty ? (
        <EmptyState drawing="orders" title={t('list.emptyTitle')} {...emptyStateProps} />
      ) : (
        <OrderBrowser isAwaitingOrders={hasOrders === false} />
      )}
    </TabScreen>
  );
}
