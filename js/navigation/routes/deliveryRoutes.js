import {DeliveryCompletionScreen} from '../../deliveries/DeliveryCompletionScreen';
import {DeliveryDetailScreen} from '../../deliveries/DeliveryDetailScreen';
import {DeliveryFormScreen} from '../../deliveries/DeliveryFormScreen';

/** Stack screens by route name. */
export const deliveryRoutes = {
  DeliveryCompletion: DeliveryCompletionScreen,
  DeliveryDetail: DeliveryDetailScreen,
  DeliveryForm: DeliveryFormScreen,
};
