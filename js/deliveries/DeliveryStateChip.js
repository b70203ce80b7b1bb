import {useTranslation} from 'react-i18next';
import {Chip, StatusChip} from '../components';

const STATE_APPEARANCE = {
  scheduled: {icon: 'calendar-check-outline', tone: 'primary'},
  delivered: {icon: 'check-circle', tone: 'neutral'},
  failed: {icon: 'calendar-alert', tone: 'error'},
  cancelled: {icon: 'close-circle-outline', tone: 'error'},
};

export function isDeliveryOnHold(delivery) {
  return delivery.state === 'scheduled' && delivery.order.status === 'on_hold';
}

export function DeliveryStateChip({delivery}) {
  const {t} = useTranslation('deliveries');
  return isDeliveryOnHold(delivery) ? (
    <StatusChip status="on_hold" />
  ) : (
    <Chip label={t(`states.${delivery.state}`)} {...STATE_APPEARANCE[delivery.state]} />
  );
}
