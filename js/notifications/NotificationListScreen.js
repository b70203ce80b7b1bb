import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState, ErrorState, GroupedList, ListSkeleton, Screen} from '../components';
import {useSyncNow, useSyncStatus} from '../sync/syncHooks';
import {SyncBanner} from '../sync/SyncBanner';
import {useActivities, useLastReadAt} from './activityHooks';
import {ActivityListItem} from './ActivityListItem';

/** Marks everything up to newestAt as read, and returns the previous mark, so that this visit still shows what is new. */
function useReadMark(newestAt) {
  const isFocused = useIsFocused();
  const [lastReadAt, setLastReadAt] = useLastReadAt();
  const [previousReadAt] = useState(lastReadAt);
  useEffect(() => {
    if (isFocused && newestAt > lastReadAt) {
      setLastReadAt(newestAt);
    }
  }, [isFocused, lastReadAt, newestAt, setLastReadAt]);
  return previousReadAt;
}

function ActivityList({navigation}) {
  const {t} = useTranslation('notifications');
  const {items, isLoading, isError, refetch, loadNextPage} = useActivities();
  const {isFirstSync} = useSyncStatus();
  const syncNow = useSyncNow();
  const previousReadAt = useReadMark(items[0]?.at ?? '');
  const isUnread = ({at}) => at > previousReadAt;

  if (isError) {
    return <ErrorState onRetry={refetch} />;
  }
  if (isLoading || (isFirstSync && items.length === 0)) {
    return <ListSkeleton />;
  }
  return (
    <GroupedList
      sections={[
        {key: 'unread', title: t('sections.unread'), data: items.filter(isUnread)},
        {key: 'read', title: t('sections.read'), data: items.filter((activity) => !isUnread(activity))},
      ]}
      renderItem={({item}) => (
        <ActivityListItem
          activity={item}
          isUnread={isUnread(item)}
          onPress={() => navigation.navigate('OrderDetail', {orderId: item.orderId})}
        />
      )}
      empty={
        <EmptyState
          icon="bell-outline"
          title={t('empty.title')}
          message={t('empty.message')}
          actionLabel={t('empty.action')}
          actionVariant="secondary"
          onAction={navigation.goBack}
        />
      }
      onEndReached={loadNextPage}
      onRefresh={syncNow}
    />
  );
}

export function NotificationListScreen({navigation}) {
  const {t} = useTranslation('notifications');
  return (
    <Screen title={t('title')}>
      <SyncBanner />
      <ActivityList navigation={navigation} />
    </Screen>
  );
}
