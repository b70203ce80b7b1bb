import {useTranslation} from 'react-i18next';
import {Chip} from './Chip';

export const ORDER_STATUS_APPEARANCE = {
  draft: {icon: 'pencil-outline', tone: 'neutral'},
  submitted: {icon: 'send-outline', tone: 'info'},
  in_fabrication: {icon: 'hammer-wrench', tone: 'fabrication'},
  ready: {icon: 'package-variant-closed', tone: 'success'},
  delivery_scheduled: {icon: 'calendar-check-outline', tone: 'primary'},
  delivered: {icon: 'check-circle', tone: 'neutral'},
  on_hold: {icon: 'pause-circle-outline', tone: 'warning'},
  cancelled: {icon: 'close-circle-outline', tone: 'error'},
};

export function StatusChip({status, style}) {
  const {t} = useTranslation('common');
  return <Chip label={t(`status.${status}`)} style={style} {...ORDER_STATUS_APPEARANCE[status]} />;
}
