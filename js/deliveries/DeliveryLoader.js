import {useSession} from '../account/session/sessionHooks';
import {ListSkeleton, QueryState, Screen} from '../components';
import {useLatestDelivery, useOrder} from '../orders/orderQueries';
import {useRecord} from '../storage/queryHooks';
import {SyncBanner} from '../sync/SyncBanner';

/**
 * Loads an order, its latest delivery and the clinic, and renders children({order, delivery, clinic}). Until then it
 * renders a screen with the loading, error or removed state.
 */
export function DeliveryLoader({orderId, title, children}) {
  const orderQuery = useOrder(orderId);
  const deliveryQuery = useLatestDelivery(orderId);
  const clinicQuery = useRecord('clinic', useSession().clinic.id);
  const unfinishedQuery = [orderQuery, deliveryQuery, clinicQuery].find((query) => query.data === undefined);

  if (unfinishedQuery || !orderQuery.data) {
    return (
      <Screen title={title} leading="close">
        <QueryState query={unfinishedQuery ?? orderQuery} />
      </Screen>
    );
  }
  // The feed is ordered by last change, so the first sync can store an order before its patient or the clinic.
  if (!orderQuery.data.patient || !clinicQuery.data) {
    return (
      <Screen title={title} leading="close">
        <SyncBanner />
        <ListSkeleton />
      </Screen>
    );
  }
  return children({order: orderQuery.data, delivery: deliveryQuery.data, clinic: clinicQuery.data});
}
