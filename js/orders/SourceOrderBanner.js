import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Banner} from '../components';
import {useRecord} from '../storage/queryHooks';
import {formatOrderNumber} from './orderText';

/** Names the order that a reorder or remake repeats. Renders nothing for other orders. */
export function SourceOrderBanner({order}) {
  const {t} = useTranslation('orders');
  const navigation = useNavigation();
  const {data: sourceOrder} = useRecord('order', order.sourceOrderId);

  if (!order.sourceKind) {
    return null;
  }
  const title = sourceOrder
    ? t(`source.${order.sourceKind}Of`, {number: formatOrderNumber(sourceOrder, t)})
    : t(`source.${order.sourceKind}`);
  return (
    <Banner
      tone="neutral"
      icon="repeat"
      message={order.remakeReason ? `${title}: ${order.remakeReason}` : title}
      actionLabel={sourceOrder ? t('source.view') : undefined}
      onAction={() => navigation.push('OrderDetail', {orderId: sourceOrder.id})}
    />
  );
}
