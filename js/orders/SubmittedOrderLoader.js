import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useSession} from '../account/session/sessionHooks';
import {ListSkeleton, QueryState, RecordRemoved, Screen} from '../components';
import {useOrder} from './orderQueries';

/**
 * A draft has no frozen specs to show, so an order that is, or becomes, a draft opens in the editor. isStale is set
 * while the order is being read again, as it is straight after a submission.
 */
function DraftRedirect({orderId, isStale}) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (isFocused && !isStale) {
      navigation.replace('OrderEditor', {orderId});
    }
  }, [isFocused, isStale, navigation, orderId]);

  return (
    <Screen>
      <ListSkeleton />
    </Screen>
  );
}

/** Loads a submitted order and renders children(order), or the screen's loading, error or removed state. */
export function SubmittedOrderLoader({orderId, children}) {
  const {t} = useTranslation('orders');
  const {isLab} = useSession();
  const query = useOrder(orderId);

  if (query.data) {
    return query.data.status === 'draft' ? (
      <DraftRedirect orderId={orderId} isStale={query.isFetching} />
    ) : (
      children(query.data)
    );
  }
  const removedKey = isLab ? 'detail.withdrawn' : 'detail.removed';
  return (
    <Screen>
      <QueryState
        query={query}
        removed={<RecordRemoved title={t(`${removedKey}Title`)} message={t(`${removedKey}Message`)} />}
      />
    </Screen>
  );
}
