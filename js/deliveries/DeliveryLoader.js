import {useSession} from '../account/session/sessionHooks';
import {QueryState, Screen} from '../components';
import {useLatestDelivery, useOrder} from '../orders/orderQueries';
import {useRecord} from '../storage/queryHooks';

/**
 * Loads an order, its latest delivery and the clinic, and renders children({order, delivery, clinic}). Until then it
 * renders a screen with the loading, error or removed state.
 */
export function DeliveryLoader({orderId, title, children}) {
  const orderQuery = useOrder(orderId);
  const deliveryQuery = useLatestDelivery(orderId);
  const clinicQuery = useRecord('clinic', useSession().clinic.id);
  const unfinishedQuery = [orderQuery, deliveryQuery, clinicQuery].find((query) => !query.isSuccess);

  if (unfinishedQuery || !orderQuery.data) {
    return (
      <Screen title={title} leading="close">
        <QueryState query={unfinishedQuery ?? orderQuery} />
      </Screen>
    );
  }
  return children({order: orderQuery.data, delivery: deliveryQuery.data, clinic: clinicQuery.data});
}
