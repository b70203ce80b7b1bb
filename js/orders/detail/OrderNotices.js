import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Banner, Button, Row} from '../../components';
import {formatHoldReason} from '../orderText';

/** Explains a hold or a failed delivery, with the actions that answer it. */
export function OrderNotices({order, failedDelivery, actions}) {
  const {t} = useTranslation('orders');

  if (order.status === 'on_hold') {
    const scanAction = order.problem === 'rescanNeeded' ? actions.addScan : undefined;
    return (
      <Banner
        tone="warning"
        icon={order.problem ? 'flag-outline' : 'pause-circle-outline'}
        message={formatHoldReason(order, t)}
        actionLabel={scanAction?.label}
        onAction={scanAction?.onPress}
      />
    );
  }
  if (order.status === 'ready' && failedDelivery) {
    return (
      <>
        <Banner tone="error" title={t('delivery.failedTitle')} message={failedDelivery.failReason} />
        <Row style={styles.actions}>
          {[actions.returnToLab, actions.remake].map((action) => (
            <Button key={action.label} {...action} variant="outline" size="small" style={styles.action} />
          ))}
        </Row>
      </>
    );
  }
  return null;
}

const styles = StyleSheet.create({actions: {flexWrap: 'wrap'}, action: {flexGrow: 1}});
