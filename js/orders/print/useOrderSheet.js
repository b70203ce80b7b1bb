import {useTranslation} from 'react-i18next';
import {useRecord} from '../../storage/queryHooks';
import {useOrderTimeline} from '../orderQueries';
import {formatOrderNumber} from '../orderText';
import {createOrderSheetHtml} from './orderSheetHtml';
import {useDocumentOutput} from './useDocumentOutput';

export function useOrderSheet(order) {
  const {t} = useTranslation('orders');
  const {data: timeline = []} = useOrderTimeline(order.id);
  const {data: ownClinic} = useRecord('clinic', order.clinicId);
  const {printDocument, shareDocument} = useDocumentOutput('order', order.id, () => ({
    html: createOrderSheetHtml({order, timeline, practice: order.practice ?? ownClinic}, t),
    name: formatOrderNumber(order, t),
  }));
  return {printSheet: printDocument, shareSheet: shareDocument};
}
