import {OrderDetailScreen} from '../../orders/detail/OrderDetailScreen';
import {OrderScanScreen} from '../../orders/detail/OrderScanScreen';
import {OrderSpecsScreen} from '../../orders/detail/OrderSpecsScreen';
import {OrderTimelineScreen} from '../../orders/detail/OrderTimelineScreen';
import {OrderEditorScreen} from '../../orders/editor/OrderEditorScreen';
import {OrderStartScreen} from '../../orders/OrderStartScreen';

/** Stack screens by route name. */
export const orderRoutes = {
  OrderStart: OrderStartScreen,
  OrderEditor: OrderEditorScreen,
  OrderDetail: OrderDetailScreen,
  OrderSpecs: OrderSpecsScreen,
  OrderTimeline: OrderTimelineScreen,
  OrderScan: OrderScanScreen,
};
